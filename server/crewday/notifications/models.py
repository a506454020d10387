from datetime import datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Base, Record
from crewday.core.targets import TargetType
from crewday.core.translations import Language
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
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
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
    # When to send an email if it is still unread. None once handled, and for the kinds that are never emailed.
    email_due_at: Mapped[datetime | None]


class NotificationSettings(Base):
    """A member without a row has the defaults of `NotificationPreferences`."""

    __tablename__ = "notification_settings"

    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True)
    muted_types: Mapped[list[str]]
    quiet_hours_enabled: Mapped[bool]
    quiet_start: Mapped[time]
    quiet_end: Mapped[time]
    email_enabled: Mapped[bool]
    time_zone: Mapped[str]
    language: Mapped[Language]
