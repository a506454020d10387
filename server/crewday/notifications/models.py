from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Record
from crewday.core.targets import TargetType
from crewday.organization.models import Member

IS_GROUPED = text("group_key IS NOT NULL")


class NotificationType(StrEnum):
    CHAT = "chat"
    MENTION = "mention"
    TASK = "task"
    REPORT = "report"
    EVENT = "event"
    APPROVAL = "approval"
    MAIL = "mail"
    BOARD = "board"
    DOCUMENT = "document"
    DEVICE = "device"
    ACCOUNT = "account"


class Notification(Record):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "member_id", "created_at", "id"),
        Index("ix_notifications_unread", "member_id", "created_at", "id", postgresql_where=text("NOT read")),
        Index(None, "group_key", "member_id", unique=True, postgresql_where=IS_GROUPED),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    type: Mapped[NotificationType]
    source_type: Mapped[TargetType]
    source_id: Mapped[UUID] = mapped_column(index=True)
    parent_id: Mapped[UUID | None]
    # The title is stored as a message key, so that each reader gets it in their own language.
    title_key: Mapped[str]
    title_parameters: Mapped[dict[str, str]] = mapped_column(JSONB)
    preview: Mapped[str]
    group_key: Mapped[str | None]
    group_size: Mapped[int] = mapped_column(server_default="1")
    read: Mapped[bool] = mapped_column(server_default="false")
