from datetime import datetime, time
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, PlainSerializer

from crewday.core.clock import get_current_time
from crewday.core.frames import SocketFrame
from crewday.core.schemas import ApiModel, Instant, TimeZoneName
from crewday.core.targets import TargetType
from crewday.core.translations import Language
from crewday.notifications.models import NotificationType

# A wall-clock time, written `HH:MM`. Seconds and a UTC offset are dropped.
MinuteOfDay = Annotated[
    time,
    AfterValidator(lambda value: time(value.hour, value.minute)),
    PlainSerializer(lambda value: value.isoformat("minutes"), return_type=str, when_used="json"),
]


class NotificationSource(ApiModel):
    type: NotificationType
    source_type: TargetType
    source_id: UUID
    parent_id: UUID | None


class NotificationView(NotificationSource):
    id: UUID
    member_id: UUID
    title: str = ""
    preview: str
    read: bool
    created_at: datetime
    group_size: int
    title_key: str = Field(exclude=True)
    title_parameters: dict[str, str] = Field(exclude=True)


class UnreadNotificationCount(ApiModel):
    count: int


class ReadAllRequest(ApiModel):
    # A request that waited in an offline queue must not mark later notifications.
    until: Instant = Field(default_factory=get_current_time)


class AlertBatch(ApiModel):
    items: list[NotificationView]
    # The `since` of the next request.
    until: datetime


class NotificationPreferences(ApiModel):
    """What may interrupt the member. The notification list itself always has every notification."""

    muted_types: list[NotificationType] = Field(default_factory=list)
    quiet_hours_enabled: bool = False
    quiet_start: MinuteOfDay = time(22)
    quiet_end: MinuteOfDay = time(7)
    email_enabled: bool = True
    time_zone: str = "UTC"
    language: Language = Language.ENGLISH

    def is_quiet_at(self, instant: datetime) -> bool:
        if not self.quiet_hours_enabled:
            return False
        local_time = instant.astimezone(ZoneInfo(self.time_zone)).time()
        if self.quiet_start < self.quiet_end:
            return self.quiet_start <= local_time < self.quiet_end
        return local_time >= self.quiet_start or local_time < self.quiet_end


class NotificationSettingsView(NotificationPreferences):
    # False when the server has no SMTP address.
    is_email_available: bool


class NotificationSettingsUpdate(ApiModel):
    muted_types: Annotated[list[NotificationType], Field(max_length=len(NotificationType))] | None = None
    quiet_hours_enabled: bool | None = None
    quiet_start: MinuteOfDay | None = None
    quiet_end: MinuteOfDay | None = None
    email_enabled: bool | None = None
    time_zone: TimeZoneName | None = None
    language: Language | None = None


class NotificationNewFrame(SocketFrame):
    type: Literal["notification.new"] = "notification.new"
    data: NotificationSource
