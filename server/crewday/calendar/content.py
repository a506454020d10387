"""Conversion between an event's row and the fields that clients send."""

from datetime import date, datetime

from crewday.calendar.models import Event
from crewday.calendar.schedule import Schedule, convert_to_instant
from crewday.calendar.schemas import EventContent
from crewday.core.errors import InvalidInputError

MAX_DURATION_DAYS = 366

# The columns that an override takes from its series, at its creation and whenever they change on the series.
INHERITED_COLUMNS = ("layer", "owner_ref", "title", "location", "description", "reminder_minutes")
TIME_COLUMNS = ("all_day", "start_at", "end_at", "repeat")


def get_column_values(event: Event, names: tuple[str, ...]) -> dict[str, object]:
    return {name: getattr(event, name) for name in names}


def read_content(event: Event) -> EventContent:
    """Return the content of `event` without its attendees."""
    start, end = Schedule.from_event(event).get_first_occurrence()
    values = get_column_values(event, (*INHERITED_COLUMNS, "all_day", "repeat", "repeat_until"))
    return EventContent.model_validate(values | {"start": start, "end": end})


def write_content(event: Event, content: EventContent) -> None:
    """Store `content`, except its calendar and attendees, or refuse its times."""
    for field, value in {"start": content.start, "end": content.end}.items():
        if isinstance(value, datetime) == content.all_day:
            raise InvalidInputError("event_time_mismatch", field=field)
    event.title = content.title
    event.location = content.location or ""
    event.description = content.description
    event.reminder_minutes = content.reminder_minutes
    event.all_day = content.all_day
    event.start_at = convert_to_instant(content.start)
    event.end_at = convert_to_instant(content.end)
    event.repeat = content.repeat
    event.repeat_until = content.repeat_until if content.repeat else None
    schedule = Schedule.from_event(event)
    validate_schedule(schedule)
    event.last_end_at = schedule.get_last_end()


def validate_schedule(schedule: Schedule) -> None:
    if schedule.end_at < schedule.start_at:
        raise InvalidInputError("event_end_before_start", field="end")
    if (schedule.end_at - schedule.start_at).days >= MAX_DURATION_DAYS:
        raise InvalidInputError("event_too_long", field="end", max_days=MAX_DURATION_DAYS)
    if schedule.repeat and next(schedule.generate_dates(), None) is None:
        raise InvalidInputError("event_repeat_ends_before_start", field="repeatUntil")


def map_occurrence_date(occurrence_date: date, *, before: Schedule, after: Schedule) -> date:
    """Follow an occurrence through a change of its series, such as a weekly meeting moving from Monday to Tuesday."""
    if after._replace(repeat_until=None).repeats_on(occurrence_date):
        return occurrence_date
    if before._replace(repeat_until=None).repeats_on(after.start_date):
        # The series only starts later, so the occurrence has dropped out of it.
        return occurrence_date
    return occurrence_date + (after.start_date - before.start_date)
