from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from crewday.core.clock import get_current_time
from crewday.core.frames import SocketFrame
from crewday.core.schemas import ApiModel, Instant
from crewday.core.targets import TargetType
from crewday.notifications.models import NotificationType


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


class NotificationNewFrame(SocketFrame):
    type: Literal["notification.new"] = "notification.new"
    data: NotificationSource
