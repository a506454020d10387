"""When an event takes place: the expansion of repeats, and the conversion between API values and stored times."""

from collections.abc import Collection, Iterator, Mapping
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from dateutil.rrule import DAILY, MONTHLY, WEEKLY, YEARLY, rrule

from crewday.calendar.models import Event, EventRepeat
from crewday.core.schemas import MAX_YEAR

LAST_DATE = date(MAX_YEAR, 12, 31)
ONE_DAY = timedelta(days=1)
MONDAY_TO_FRIDAY = range(5)


def convert_to_instant(value: datetime | date, zone: tzinfo = UTC) -> datetime:
    """Return `value` in UTC. A date becomes its midnight in `zone`."""
    return (value if isinstance(value, datetime) else datetime.combine(value, time(), zone)).astimezone(UTC)


class Occurrence(NamedTuple):
    start: datetime | date
    end: datetime | date


@dataclass(frozen=True)
class Period:
    """A range of time for timed events (`end_at` exclusive), and its dates for all-day events (both inclusive)."""

    start_at: datetime
    end_at: datetime
    first_date: date
    last_date: date

    @classmethod
    def from_bounds(cls, start: datetime | date, end: datetime | date, zone: tzinfo = UTC) -> "Period":
        """A date bound is a whole day in `zone`. An instant has the date of its own UTC offset."""
        return cls(
            start_at=convert_to_instant(start, zone),
            end_at=convert_to_instant(end if isinstance(end, datetime) else end + ONE_DAY, zone),
            first_date=start.date() if isinstance(start, datetime) else start,
            last_date=(end - timedelta.resolution).date() if isinstance(end, datetime) else end,
        )

    def includes_occurrence(self, occurrence: Occurrence) -> bool:
        start, end = occurrence
        if not isinstance(start, datetime):
            return start <= self.last_date and end >= self.first_date
        # The last comparison keeps an event without duration that is at the start of the period.
        return start < self.end_at and (end > self.start_at or start == self.start_at)


class Schedule(NamedTuple):
    """The columns of `Event` that determine its occurrences."""

    all_day: bool
    start_at: datetime
    end_at: datetime
    time_zone: str
    repeat: EventRepeat | None
    repeat_until: date | None
    excluded_dates: Collection[date]

    @classmethod
    def from_event(cls, event: Event) -> "Schedule":
        return cls._make(getattr(event, name) for name in cls._fields)

    @classmethod
    def from_row(cls, row: Mapping[str, Any]) -> "Schedule":
        return cls._make(row[name] for name in cls._fields)

    @property
    def zone(self) -> tzinfo:
        return UTC if self.all_day else ZoneInfo(self.time_zone)

    @property
    def start_date(self) -> date:
        return self.get_local_date(self.start_at)

    def get_local_date(self, value: datetime | date) -> date:
        return value.astimezone(self.zone).date() if isinstance(value, datetime) else value

    def get_first_occurrence(self) -> Occurrence:
        if self.all_day:
            return Occurrence(self.start_at.date(), self.end_at.date())
        return Occurrence(self.start_at, self.end_at)

    def get_occurrence(self, occurrence_date: date) -> Occurrence:
        offset = occurrence_date - self.start_date
        if self.all_day or not offset:
            first_start, first_end = self.get_first_occurrence()
            return Occurrence(first_start + offset, first_end + offset)
        # Arithmetic on a zoned datetime keeps its wall-clock time across a DST change.
        start = (self.start_at.astimezone(self.zone) + offset).astimezone(UTC)
        end = (self.end_at.astimezone(self.zone) + offset).astimezone(UTC)
        # A start inside a DST gap moves forward, possibly past the end.
        return Occurrence(start, max(start, end))

    def get_last_end(self) -> datetime:
        if self.repeat is None:
            return self.end_at
        return convert_to_instant(self.get_occurrence(self.repeat_until or LAST_DATE).end)

    def generate_dates(self, first_date: date = date.min, last_date: date = LAST_DATE) -> Iterator[date]:
        """Yield the dates in the range on which the repeat starts an occurrence, excluded ones too."""
        if self.repeat is None:
            return
        start_date = self.start_date
        # The earlier of that day and the month's last day, so that a repeat on the 31st skips no month.
        month_day = {"bymonthday": (start_date.day, -1), "bysetpos": 1}
        rules: dict[EventRepeat, dict[str, Any]] = {
            EventRepeat.DAILY: {"freq": DAILY},
            EventRepeat.WEEKDAYS: {"freq": WEEKLY, "byweekday": MONDAY_TO_FRIDAY},
            EventRepeat.WEEKLY: {"freq": WEEKLY, "byweekday": start_date.weekday()},
            EventRepeat.MONTHLY: {"freq": MONTHLY, **month_day},
            EventRepeat.YEARLY: {"freq": YEARLY, "bymonth": start_date.month, **month_day},
        }
        # No rule depends on `dtstart`, so the cost follows the length of the range and not the age of the series.
        dtstart = max(start_date, first_date)
        for midnight in rrule(
            dtstart=dtstart, until=min(self.repeat_until or LAST_DATE, last_date), **rules[self.repeat]
        ):
            yield midnight.date()

    def repeats_on(self, occurrence_date: date) -> bool:
        return occurrence_date in self.generate_dates(occurrence_date, occurrence_date)

    def has_occurrence(self, occurrence_date: date) -> bool:
        return self.repeats_on(occurrence_date) and occurrence_date not in self.excluded_dates

    def has_start(self, start: datetime | date) -> bool:
        """Return whether an occurrence, excluded or not, begins exactly at `start`."""
        local_date = self.get_local_date(start)
        is_scheduled = local_date == self.start_date or self.repeats_on(local_date)
        return is_scheduled and self.get_occurrence(local_date).start == start

    def generate_occurrences(self, period: Period) -> Iterator[Occurrence]:
        """Yield the occurrences that overlap `period`, in order."""
        if self.repeat is None:
            return filter(period.includes_occurrence, [self.get_first_occurrence()])
        first_date = self.get_local_date(period.start_at - (self.end_at - self.start_at)) - ONE_DAY
        dates = self.generate_dates(first_date, self.get_local_date(period.end_at) + ONE_DAY)
        occurrences = (self.get_occurrence(day) for day in dates if day not in self.excluded_dates)
        return filter(period.includes_occurrence, occurrences)
