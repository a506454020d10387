from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field

from crewday.calendar.models import AttendeeResponse, EventLayer, EventRepeat
from crewday.core.schemas import (
    ApiModel,
    CalendarDate,
    Line,
    MemberIds,
    PlainText,
    RequiredLine,
    TimeZoneName,
    validate_year,
)
from crewday.organization.schemas import MemberSummary
from crewday.projects.models import TaskStatus

MAX_REMINDER_MINUTES = 7 * 24 * 60

# `AwareDatetime` is first because `date` also accepts an instant at midnight.
DateOrInstant = Annotated[AwareDatetime | date, AfterValidator(validate_year)]
ReminderMinutes = Annotated[int, Field(ge=0, le=MAX_REMINDER_MINUTES)]


class EventContent(ApiModel):
    """An all-day event has dates for `start` and `end`, with `end` inclusive. Any other event has instants."""

    layer: EventLayer
    # The department or project. The company and personal layers ignore it.
    owner_ref: UUID | None = None
    title: RequiredLine
    start: DateOrInstant
    end: DateOrInstant
    all_day: bool = False
    attendee_ids: MemberIds = []
    location: Line | None = None
    description: PlainText = ""
    reminder_minutes: ReminderMinutes | None = None
    repeat: EventRepeat | None = None
    repeat_until: CalendarDate | None = None


class EventCreate(EventContent):
    """`timeZone` is the zone in which a repeat keeps its local time. It defaults to the organization's."""

    id: UUID = Field(default_factory=uuid4)
    time_zone: TimeZoneName | None = None


class EventUpdate(ApiModel):
    """Only the fields that are sent change. Null clears `location`, `reminderMinutes`, `repeat` and `repeatUntil`."""

    layer: EventLayer | None = None
    owner_ref: UUID | None = None
    title: RequiredLine | None = None
    start: DateOrInstant | None = None
    end: DateOrInstant | None = None
    all_day: bool | None = None
    attendee_ids: MemberIds | None = None
    location: Line | None = None
    description: PlainText | None = None
    reminder_minutes: ReminderMinutes | None = None
    repeat: EventRepeat | None = None
    repeat_until: CalendarDate | None = None

    def merge_into(self, content: EventContent) -> EventContent:
        cleared_names = self.model_fields_set & {"location", "reminder_minutes", "repeat", "repeat_until"}
        changes = {name: value for name, value in self if value is not None or name in cleared_names}
        return content.model_copy(update=changes)


class InvitationReply(ApiModel):
    response: Literal[AttendeeResponse.ACCEPTED, AttendeeResponse.DECLINED]
    start: DateOrInstant | None = Field(
        default=None, description="The `start` that the caller saw. The reply is refused if the event has moved since."
    )


class EventSummary(ApiModel):
    """One occurrence. The occurrences of a series share `id` and differ in `start` and `end`."""

    id: UUID
    layer: EventLayer
    owner_ref: UUID
    # The name of the department, project or member.
    owner_name: str | None
    title: str
    start: datetime | date
    end: datetime | date
    all_day: bool
    attendee_ids: list[UUID]
    location: str
    reminder_minutes: int | None
    repeat: EventRepeat | None
    # Set on an occurrence that was changed on its own.
    series_id: UUID | None = None
    # The caller's response, if they are an attendee.
    response: AttendeeResponse | None


class AttendeeView(ApiModel):
    member: MemberSummary
    response: AttendeeResponse


class EventView(EventSummary):
    description: str
    creator: MemberSummary
    attendees: list[AttendeeView]
    time_zone: str
    repeat_until: date | None
    # The values that an update of the whole series changes.
    first_start: datetime | date
    first_end: datetime | date
    can_edit: bool


class DueTask(ApiModel):
    id: UUID
    title: str
    due: date
    status: TaskStatus


class CalendarSharing(ApiModel):
    # The members who can see the caller's personal layer.
    viewers: list[MemberSummary]
    # The members whose personal layer the caller can see.
    owners: list[MemberSummary]


class CalendarSharingUpdate(ApiModel):
    viewer_ids: MemberIds
