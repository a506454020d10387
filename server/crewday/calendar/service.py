from datetime import date, datetime
from uuid import UUID

from crewday.calendar import attendees
from crewday.calendar.access import lock_editable_event, resolve_writable_calendar
from crewday.calendar.content import INHERITED_COLUMNS, TIME_COLUMNS, get_column_values, read_content, write_content
from crewday.calendar.models import Event
from crewday.calendar.notices import get_event_target, notify_about_event, queue_event_change
from crewday.calendar.queries import get_event
from crewday.calendar.schedule import Schedule
from crewday.calendar.schemas import EventCreate, EventUpdate, EventView
from crewday.calendar.series import get_or_create_override, update_overrides
from crewday.core.errors import InvalidInputError, NotFoundError
from crewday.core.members import CurrentMember
from crewday.core.replay import delete_record, detect_replay
from crewday.core.session import ServiceSession
from crewday.notifications.delivery import delete_notifications, match_source
from crewday.organization.queries import fetch_time_zone


async def create_event(session: ServiceSession, *, member: CurrentMember, body: EventCreate) -> EventView:
    if await detect_replay(session, record_id=body.id, owner_column=Event.creator_id, owner_id=member.id):
        return await get_saved_event(session, member, body.id)
    event = Event(
        id=body.id,
        org_id=member.org_id,
        creator_id=member.id,
        layer=body.layer,
        owner_ref=await resolve_writable_calendar(session, member, body.layer, body.owner_ref),
        time_zone=body.time_zone or await fetch_time_zone(session, member.org_id),
        excluded_dates=[],
    )
    write_content(event, body)
    session.add(event)
    await session.flush()
    await attendees.add_attendees(session, member, event, set(body.attendee_ids))
    await queue_event_change(session, event, body.attendee_ids)
    return await get_saved_event(session, member, event.id)


async def update_event(
    session: ServiceSession,
    *,
    member: CurrentMember,
    event_id: UUID,
    occurrence: datetime | date | None = None,
    body: EventUpdate,
) -> EventView:
    """Apply `body`. Attendees are notified only of values that differ, so a replay has no second effect."""
    event = await lock_event_or_occurrence(session, member, event_id, occurrence)
    old_ids = await attendees.fetch_attendee_ids(session, [event.id])
    new_ids = old_ids if body.attendee_ids is None else set(body.attendee_ids)
    # Precedes the update, so that the notice to removed attendees has only text that they could already see.
    await attendees.remove_attendees(session, member, event, old_ids - new_ids)
    changed_names = await apply_update(session, member, event, body)
    await attendees.add_attendees(session, member, event, new_ids - old_ids)
    if changed_names.intersection(TIME_COLUMNS):
        await attendees.reset_responses(session, member, event)
        await notify_about_event(session, member, event, old_ids & new_ids, "notice_event_moved")
    elif changed_names:
        await notify_about_event(session, member, event, old_ids & new_ids, "notice_event_changed")
    current_ids = await attendees.fetch_attendee_ids(session, attendees.select_ids_with_overrides(event))
    await queue_event_change(session, event, old_ids | current_ids)
    return await get_saved_event(session, member, event.id)


async def delete_event(
    session: ServiceSession, *, member: CurrentMember, event_id: UUID, occurrence: datetime | date | None
) -> None:
    event = await lock_event_or_occurrence(session, member, event_id, occurrence)
    attendee_ids = await attendees.fetch_attendee_ids(session, attendees.select_ids_with_overrides(event))
    await delete_notifications(session, match_source(get_event_target(event.id)), attendee_ids | {event.creator_id})
    title_key = "notice_series_cancelled" if event.repeat else "notice_event_cancelled"
    start_date = Schedule.from_event(event).start_date
    date_parameters = {"month": str(start_date.month), "day": str(start_date.day)}
    await notify_about_event(session, member, event, attendee_ids, title_key, **date_parameters)
    await queue_event_change(session, event, attendee_ids)
    await delete_record(session, event)


async def lock_event_or_occurrence(
    session: ServiceSession, member: CurrentMember, event_id: UUID, occurrence: datetime | date | None
) -> Event:
    event = await lock_editable_event(session, member, event_id)
    if occurrence is None or event.series_id:
        return event
    schedule = Schedule.from_event(event)
    occurrence_date = schedule.get_local_date(occurrence)
    if event.repeat:
        return await get_or_create_override(session, event, occurrence_date)
    # A queued write can name an occurrence of a series that has since stopped repeating.
    if occurrence_date != schedule.start_date:
        raise NotFoundError("not_found", event_id=event_id, occurrence=occurrence)
    return event


async def apply_update(session: ServiceSession, member: CurrentMember, event: Event, body: EventUpdate) -> set[str]:
    """Store `body`, except its attendees, and return the names of the columns that changed."""
    old_schedule = Schedule.from_event(event)
    old_values = get_column_values(event, (*INHERITED_COLUMNS, *TIME_COLUMNS, "repeat_until"))
    content = body.merge_into(read_content(event))
    changes_calendar = (content.layer, content.owner_ref) != (event.layer, event.owner_ref)
    if event.series_id and (changes_calendar or content.repeat):
        raise InvalidInputError("event_series_field")
    if changes_calendar:
        await queue_event_change(session, event, [])
        event.owner_ref = await resolve_writable_calendar(session, member, content.layer, body.owner_ref)
        event.layer = content.layer
    write_content(event, content)
    changed_values = {name: getattr(event, name) for name, value in old_values.items() if getattr(event, name) != value}
    if old_schedule.repeat:
        await update_overrides(session, event, before=old_schedule, changed_values=changed_values)
    await session.flush()
    return set(changed_values)


async def get_saved_event(session: ServiceSession, member: CurrentMember, event_id: UUID) -> EventView:
    """Return the event with the `start` and `end` that were saved, which for a series are not the next occurrence."""
    event = await get_event(session, member=member, event_id=event_id)
    return event.model_copy(update={"start": event.first_start, "end": event.first_end})
