"""Invitations. A change to the attendees of a series, or a response to it, also applies to its overrides."""

from collections.abc import Collection, Set
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Select, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from crewday.calendar.access import select_visible_events
from crewday.calendar.models import AttendeeResponse, Event, EventAttendee, EventLayer
from crewday.calendar.notices import get_event_target, notify_about_event, queue_event_change
from crewday.calendar.schedule import Schedule
from crewday.core.errors import ConflictError, ForbiddenError
from crewday.core.members import CurrentMember
from crewday.core.queries import get_table, lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType, filter_visible_ids
from crewday.notifications.delivery import mark_source_read
from crewday.organization.models import Member
from crewday.organization.queries import build_current_member, require_active_members
from crewday.projects.access import require_active_project
from crewday.projects.models import Project

RESPONSE_TITLE_KEYS = {
    AttendeeResponse.ACCEPTED: "notice_event_accepted",
    AttendeeResponse.DECLINED: "notice_event_declined",
}


def select_ids_with_overrides(event: Event) -> Select[UUID]:
    return select(Event.id).where((Event.id == event.id) | (Event.series_id == event.id))


async def fetch_attendee_ids(session: ServiceSession, event_ids: Collection[UUID] | Select[UUID]) -> set[UUID]:
    return set(await session.scalars(select(EventAttendee.member_id).where(EventAttendee.event_id.in_(event_ids))))


async def add_attendees(session: ServiceSession, actor: CurrentMember, event: Event, member_ids: Set[UUID]) -> None:
    if not member_ids:
        return
    await require_active_members(session, org_id=actor.org_id, member_ids=member_ids, field="attendeeIds")
    rows = [
        {
            "event_id": event_id,
            "member_id": member_id,
            "response": AttendeeResponse.ACCEPTED if member_id == actor.id else AttendeeResponse.PENDING,
        }
        for event_id in await session.scalars(select_ids_with_overrides(event))
        for member_id in member_ids
    ]
    await session.execute(insert(get_table(EventAttendee)).on_conflict_do_nothing(), rows)
    await notify_about_event(session, actor, event, member_ids, "notice_event_invited")


async def remove_attendees(session: ServiceSession, actor: CurrentMember, event: Event, member_ids: Set[UUID]) -> None:
    if not member_ids:
        return
    await session.execute(
        delete(EventAttendee).where(
            EventAttendee.event_id.in_(select_ids_with_overrides(event)), EventAttendee.member_id.in_(member_ids)
        )
    )
    await notify_about_event(session, actor, event, member_ids, "notice_event_uninvited")


async def reset_responses(session: ServiceSession, actor: CurrentMember, event: Event) -> None:
    await session.execute(
        update(EventAttendee)
        .where(EventAttendee.event_id == event.id, EventAttendee.member_id != actor.id)
        .values(response=AttendeeResponse.PENDING)
    )


async def respond_to_event(
    session: ServiceSession,
    *,
    member: CurrentMember,
    event_id: UUID,
    response: AttendeeResponse,
    expected_start: datetime | date | None = None,
) -> None:
    """Record the response. Only a changed response notifies the organizer, so a replay has no second effect."""
    event = await lock_record_or_404(session, select_visible_events(member).where(Event.id == event_id))
    attendee_ids = await fetch_attendee_ids(session, [event_id])
    if member.id not in attendee_ids:
        raise ForbiddenError("event_not_invited", event_id=event_id, member_id=member.id)
    if event.layer is EventLayer.PROJECT:
        require_active_project(await session.get_one(Project, event.owner_ref))
    if expected_start and not Schedule.from_event(event).has_start(expected_start):
        raise ConflictError("event_moved", event_id=event_id, start=expected_start)
    changed_ids = await session.scalars(
        update(EventAttendee)
        .where(
            EventAttendee.event_id.in_(select_ids_with_overrides(event)),
            EventAttendee.member_id == member.id,
            EventAttendee.response != response,
        )
        .values(response=response)
        .returning(EventAttendee.event_id)
    )
    if not changed_ids.all():
        return
    await mark_source_read(session, [member.id], get_event_target(event_id))
    await queue_event_change(session, event, attendee_ids)
    organizer = build_current_member(await session.get_one(Member, event.creator_id))
    if await filter_visible_ids(session, member=organizer, target_type=TargetType.EVENT, target_ids=[event_id]):
        await notify_about_event(session, member, event, {organizer.id}, RESPONSE_TITLE_KEYS[response])
