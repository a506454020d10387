from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewday.auth.dependencies import MemberDep
from crewday.calendar import attendees, queries, service, sharing
from crewday.calendar.schemas import (
    CalendarSharing,
    CalendarSharingUpdate,
    DateOrInstant,
    DueTask,
    EventCreate,
    EventSummary,
    EventUpdate,
    EventView,
    InvitationReply,
)
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page
from crewday.core.schemas import CalendarDate

router = APIRouter(tags=[Resource.CALENDAR])

OccurrenceQuery = Annotated[
    DateOrInstant | None,
    Query(description="Selects one occurrence of a series by its `start`, or by its date in the event's time zone."),
]


@router.get("/events")
async def list_events(
    session: SessionDep, member: MemberDep, start: DateOrInstant, end: DateOrInstant
) -> Page[EventSummary]:
    """List the occurrences that overlap the range, in one page.

    A date is a whole day in the organization's time zone, so `end` includes it. An instant as `end` is exclusive.
    """
    return await queries.list_events(session, member=member, start=start, end=end)


@router.get("/events/upcoming")
async def list_upcoming_events(
    session: SessionDep, member: MemberDep, requires_reminder: Annotated[bool, Query(alias="requiresReminder")] = False
) -> Page[EventSummary]:
    """List the next occurrences that the caller takes part in, starting with those in progress."""
    return await queries.list_upcoming_events(session, member=member, requires_reminder=requires_reminder)


@router.post("/events", status_code=201)
async def create_event(session: SessionDep, member: MemberDep, body: EventCreate) -> EventView:
    return await service.create_event(session, member=member, body=body)


@router.get("/events/{id}")
async def get_event(session: SessionDep, member: MemberDep, id: UUID, occurrence: OccurrenceQuery = None) -> EventView:
    """Without `occurrence`, a series gives its next occurrence."""
    return await queries.get_event(session, member=member, event_id=id, occurrence=occurrence)


@router.patch("/events/{id}")
async def update_event(
    session: SessionDep, member: MemberDep, id: UUID, body: EventUpdate, occurrence: OccurrenceQuery = None
) -> EventView:
    """Without `occurrence`, the whole series changes. A changed occurrence gets an id of its own."""
    return await service.update_event(session, member=member, event_id=id, occurrence=occurrence, body=body)


@router.delete("/events/{id}", status_code=204)
async def delete_event(session: SessionDep, member: MemberDep, id: UUID, occurrence: OccurrenceQuery = None) -> None:
    """Without `occurrence`, the whole series is deleted."""
    await service.delete_event(session, member=member, event_id=id, occurrence=occurrence)


@router.put("/events/{id}/response", status_code=204)
async def respond_to_event(session: SessionDep, member: MemberDep, id: UUID, body: InvitationReply) -> None:
    await attendees.respond_to_event(
        session, member=member, event_id=id, response=body.response, expected_start=body.start
    )


@router.get("/calendar/tasks")
async def list_due_tasks(
    session: SessionDep, member: MemberDep, start: CalendarDate, end: CalendarDate
) -> Page[DueTask]:
    """List, in one page, the tasks of active projects that are assigned to the caller, or theirs and unassigned."""
    return await queries.list_due_tasks(session, member=member, start=start, end=end)


@router.get("/calendar/sharing")
async def get_calendar_sharing(session: SessionDep, member: MemberDep) -> CalendarSharing:
    return await sharing.get_sharing(session, member=member)


@router.put("/calendar/sharing")
async def update_calendar_sharing(
    session: SessionDep, member: MemberDep, body: CalendarSharingUpdate
) -> CalendarSharing:
    return await sharing.update_sharing(session, member=member, body=body)
