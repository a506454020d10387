import heapq
from collections.abc import Iterable, Iterator
from datetime import date, datetime, timedelta
from functools import cache
from itertools import chain, islice
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Executable, Uuid, bindparam, case, func, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from crewday.calendar.access import build_edit_condition, build_participation_condition, select_visible_events
from crewday.calendar.models import Event, EventAttendee, EventLayer
from crewday.calendar.schedule import LAST_DATE, ONE_DAY, Occurrence, Period, Schedule, convert_to_instant
from crewday.calendar.schemas import DueTask, EventSummary, EventView
from crewday.core.clock import get_current_time
from crewday.core.errors import InvalidInputError, NotFoundError
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page
from crewday.core.queries import (
    AnySelect,
    bind_row_count,
    build_json_array,
    build_json_object,
    convert_to_dicts,
    execute_without_orm,
    fetch_models,
    fetch_scalar_or_404,
    get_view_columns,
)
from crewday.core.session import ServiceSession
from crewday.organization.models import Department, Member
from crewday.organization.queries import build_member_summary, fetch_time_zone, select_member_summary
from crewday.projects.access import select_visible_tasks
from crewday.projects.models import Project, ProjectStatus, Task

MAX_RANGE_DAYS = 400
MAX_OCCURRENCE_COUNT = 20_000
UPCOMING_LENGTH = timedelta(days=60)
UPCOMING_EVENT_COUNT = 10
# iOS keeps 64 scheduled notifications per app, and the report reminders need some of them.
UPCOMING_REMINDER_COUNT = 40

EventRow = dict[str, Any]


def select_event_summaries() -> AnySelect:
    attendees = select(EventAttendee.member_id).where(EventAttendee.event_id == Event.id)
    response = attendees.with_only_columns(EventAttendee.response).where(EventAttendee.member_id == BOUND_MEMBER.id)
    owner_names = {
        EventLayer.DEPARTMENT: select(Department.name).where(Department.id == Event.owner_ref),
        EventLayer.PROJECT: select(Project.name).where(Project.id == Event.owner_ref),
        EventLayer.PERSONAL: select(Member.name).where(Member.id == Event.owner_ref),
    }
    owner_name = case(*((Event.layer == layer, name.scalar_subquery()) for layer, name in owner_names.items()))
    return select_visible_events(BOUND_MEMBER).with_only_columns(
        *get_view_columns(Event, EventSummary),
        *(getattr(Event, name) for name in Schedule._fields if name not in EventSummary.model_fields),
        owner_name.label("owner_name"),
        func.array(attendees.scalar_subquery(), type_=ARRAY(Uuid)).label("attendee_ids"),
        response.scalar_subquery().label("response"),
    )


@cache
def build_range_statement() -> AnySelect:
    return select_event_summaries().where(
        Event.last_end_at >= bindparam("earliest_end"), Event.start_at <= bindparam("latest_start")
    )


@cache
def build_upcoming_statement(*, requires_reminder: bool) -> Executable:
    statement = build_range_statement().where(
        build_participation_condition(BOUND_MEMBER), Event.all_day | (Event.last_end_at >= bindparam("now"))
    )
    if requires_reminder:
        statement = statement.where(Event.reminder_minutes.is_not(None))
    is_future_single_event = Event.repeat.is_(None) & (Event.start_at > bindparam("now"))
    next_single_events = statement.where(is_future_single_event).order_by(Event.start_at)
    return union_all(next_single_events.limit(bind_row_count("row_limit")), statement.where(~is_future_single_event))


@cache
def build_detail_statement() -> AnySelect:
    attendee = build_json_object(member=build_member_summary(), response=EventAttendee.response)
    attendees = select(build_json_array(attendee, Member.name, Member.id)).where(
        EventAttendee.event_id == Event.id, Member.id == EventAttendee.member_id
    )
    statement = select_event_summaries().add_columns(
        Event.description,
        select_member_summary(Event.creator_id).label("creator"),
        attendees.scalar_subquery().label("attendees"),
        build_edit_condition(BOUND_MEMBER).label("can_edit"),
    )
    return statement.where(Event.id == bindparam("event_id"))


@cache
def build_due_task_statement() -> AnySelect:
    statement = select_visible_tasks(BOUND_MEMBER).with_only_columns(*get_view_columns(Task, DueTask))
    return (
        statement.join_from(Task, Project)
        .where(
            func.coalesce(Task.assignee_id, Task.creator_id) == BOUND_MEMBER.id,
            Task.due.between(bindparam("start"), bindparam("end")),
            Project.status == ProjectStatus.ACTIVE,
        )
        .order_by(Task.due, Task.created_at, Task.id)
    )


async def fetch_event_rows(
    session: ServiceSession, member: CurrentMember, statement: Executable, **parameters: object
) -> list[EventRow]:
    result = await execute_without_orm(session, statement, member.bind_values | parameters)
    return convert_to_dicts(result.all())


def get_range_parameters(period: Period) -> dict[str, datetime]:
    return {
        "earliest_end": min(period.start_at, convert_to_instant(period.first_date)),
        "latest_start": max(period.end_at, convert_to_instant(period.last_date)),
    }


def validate_period(period: Period) -> None:
    if period.end_at <= period.start_at or (period.last_date - period.first_date).days >= MAX_RANGE_DAYS:
        raise InvalidInputError("calendar_range_invalid", field="end", max_days=MAX_RANGE_DAYS)


def expand_row(row: EventRow, period: Period) -> Iterator[EventSummary]:
    for start, end in Schedule.from_row(row).generate_occurrences(period):
        yield EventSummary.model_validate(row | {"start": start, "end": end})


def get_sort_key(event: EventSummary) -> tuple[datetime, str]:
    return convert_to_instant(event.start), event.title


def build_single_page(events: Iterable[EventSummary]) -> Page[EventSummary]:
    return Page[EventSummary](items=sorted(events, key=get_sort_key), next_cursor=None)


async def list_events(
    session: ServiceSession, *, member: CurrentMember, start: datetime | date, end: datetime | date
) -> Page[EventSummary]:
    if isinstance(start, datetime) and isinstance(end, datetime):
        period = Period.from_bounds(start, end)
    else:
        period = Period.from_bounds(start, end, ZoneInfo(await fetch_time_zone(session, member.org_id)))
    validate_period(period)
    rows = await fetch_event_rows(session, member, build_range_statement(), **get_range_parameters(period))
    occurrences = chain.from_iterable(expand_row(row, period) for row in rows)
    events = list(islice(occurrences, MAX_OCCURRENCE_COUNT + 1))
    if len(events) > MAX_OCCURRENCE_COUNT:
        raise InvalidInputError("calendar_too_many_events", field="end", max_count=MAX_OCCURRENCE_COUNT)
    return build_single_page(events)


async def list_upcoming_events(
    session: ServiceSession, *, member: CurrentMember, requires_reminder: bool
) -> Page[EventSummary]:
    now = get_current_time()
    end_at = now + UPCOMING_LENGTH
    # West of UTC, the member's date can still be the previous one.
    period = Period(now, end_at, now.date() - ONE_DAY, end_at.date())
    limit = UPCOMING_REMINDER_COUNT if requires_reminder else UPCOMING_EVENT_COUNT
    statement = build_upcoming_statement(requires_reminder=requires_reminder)
    rows = await fetch_event_rows(session, member, statement, now=now, row_limit=limit, **get_range_parameters(period))
    occurrences = heapq.merge(*(expand_row(row, period) for row in rows), key=get_sort_key)
    return build_single_page(islice(occurrences, limit))


def find_next_occurrence(schedule: Schedule) -> Occurrence:
    """Return the occurrence that is in progress or comes next, or the first one if the series has ended."""
    occurrences = schedule.generate_occurrences(Period.from_bounds(get_current_time(), LAST_DATE))
    return next(occurrences, schedule.get_first_occurrence())


async def get_event(
    session: ServiceSession, *, member: CurrentMember, event_id: UUID, occurrence: datetime | date | None = None
) -> EventView:
    rows = await fetch_event_rows(session, member, build_detail_statement(), event_id=event_id)
    if not rows:
        raise NotFoundError("not_found", event_id=event_id)
    schedule = Schedule.from_row(rows[0])
    if occurrence is None or schedule.repeat is None:
        start, end = find_next_occurrence(schedule)
    elif schedule.has_occurrence(occurrence_date := schedule.get_local_date(occurrence)):
        start, end = schedule.get_occurrence(occurrence_date)
    else:
        override = select(Event.id).where(Event.series_id == event_id, Event.original_date == occurrence_date)
        return await get_event(session, member=member, event_id=await fetch_scalar_or_404(session, override))
    first_start, first_end = schedule.get_first_occurrence()
    times = {"start": start, "end": end, "first_start": first_start, "first_end": first_end}
    return EventView.model_validate(rows[0] | times)


async def list_due_tasks(session: ServiceSession, *, member: CurrentMember, start: date, end: date) -> Page[DueTask]:
    validate_period(Period.from_bounds(start, end))
    parameters = member.bind_values | {"start": start, "end": end}
    return Page(items=await fetch_models(session, DueTask, build_due_task_statement(), parameters), next_cursor=None)
