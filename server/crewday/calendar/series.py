"""The overrides and excluded dates of a series. Every function expects the series to be locked."""

from collections.abc import Mapping
from datetime import date

from sqlalchemy import insert, literal, select

from crewday.calendar.content import INHERITED_COLUMNS, get_column_values, map_occurrence_date
from crewday.calendar.models import Event, EventAttendee
from crewday.calendar.schedule import Occurrence, Schedule, convert_to_instant
from crewday.core.queries import lock_record_or_404
from crewday.core.session import ServiceSession


def set_override_times(override: Event, series: Event, occurrence: Occurrence) -> None:
    override.all_day = series.all_day
    override.start_at = convert_to_instant(occurrence.start)
    override.end_at = override.last_end_at = convert_to_instant(occurrence.end)


async def get_or_create_override(session: ServiceSession, series: Event, occurrence_date: date) -> Event:
    """Return the locked row that stands for one occurrence. 404 if the series has no such occurrence."""
    schedule = Schedule.from_event(series)
    if not schedule.has_occurrence(occurrence_date):
        statement = select(Event).where(Event.series_id == series.id, Event.original_date == occurrence_date)
        return await lock_record_or_404(session, statement)
    series.excluded_dates = [*series.excluded_dates, occurrence_date]
    copied_values = get_column_values(series, (*INHERITED_COLUMNS, "org_id", "creator_id", "time_zone"))
    override = Event(**copied_values, series_id=series.id, original_date=occurrence_date)
    set_override_times(override, series, schedule.get_occurrence(occurrence_date))
    session.add(override)
    await session.flush()
    attendees = select(literal(override.id), EventAttendee.member_id, EventAttendee.response).where(
        EventAttendee.event_id == series.id
    )
    await session.execute(insert(EventAttendee).from_select(["event_id", "member_id", "response"], attendees))
    return override


async def update_overrides(
    session: ServiceSession, series: Event, *, before: Schedule, changed_values: Mapping[str, object]
) -> None:
    """Carry a change of the series to its excluded dates and overrides. `before` is its schedule before the change."""
    after = Schedule.from_event(series)
    new_dates = {day: map_occurrence_date(day, before=before, after=after) for day in series.excluded_dates}
    series.excluded_dates = list(new_dates.values()) if series.repeat else []
    overrides = await session.scalars(select(Event).where(Event.series_id == series.id).with_for_update(key_share=True))
    for override in overrides:
        for name in changed_values.keys() & INHERITED_COLUMNS:
            setattr(override, name, changed_values[name])
        if series.repeat is None or override.original_date is None:
            # The event no longer repeats, so the override becomes an event of its own.
            override.series_id = override.original_date = None
            continue
        has_own_times = Schedule.from_event(override).get_first_occurrence() != before.get_occurrence(
            override.original_date
        )
        override.original_date = new_dates[override.original_date]
        if not has_own_times:
            set_override_times(override, series, after.get_occurrence(override.original_date))
