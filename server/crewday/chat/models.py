from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.clock import get_current_time
from crewday.core.models import Base, Record
from crewday.organization.models import Member, Organization

# These are literal SQL because a partial index does not match a predicate with bound parameters.
IS_EXCLUDED_FROM_UNREAD = text("(messages.deleted_at IS NOT NULL OR messages.kind = 'system')")
HAS_SHARED_FILES = text("messages.kind IN ('image', 'video', 'file')")


class RoomKind(StrEnum):
    DIRECT = "direct"
    GROUP = "group"
    PROJECT = "project"


class MessageKind(StrEnum):
    TEXT = "text"
    FILE = "file"
    IMAGE = "image"
    VIDEO = "video"
    VOICE = "voice"
    SYSTEM = "system"


class Room(Record):
    """A conversation. A project's room has the id of the project.

    Every change to its messages or members holds its row lock, so its sequences follow commit order.
    """

    __tablename__ = "rooms"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    kind: Mapped[RoomKind]
    name: Mapped[str] = mapped_column(default="")
    # The two members of a direct room, sorted.
    direct_member_ids: Mapped[list[UUID] | None] = mapped_column(unique=True)
    is_read_only: Mapped[bool] = mapped_column(default=False)
    # Messages are numbered from 1 without gaps: a deleted message keeps its row.
    last_sequence: Mapped[int] = mapped_column(default=0)
    # Advances by one for each created, edited or deleted message.
    change_sequence: Mapped[int] = mapped_column(default=0)
    # The creation time while the room has no message.
    last_message_at: Mapped[datetime] = mapped_column(default=get_current_time)


class RoomMember(Base):
    """A member has read the messages after `joined_sequence`, up to and including `read_sequence`."""

    __tablename__ = "room_members"

    room_id: Mapped[UUID] = mapped_column(ForeignKey(Room.id), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True, index=True)
    joined_sequence: Mapped[int] = mapped_column(server_default="0")
    read_sequence: Mapped[int] = mapped_column(server_default="0")
    # The number of `message.read` events published for this member.
    read_event_count: Mapped[int] = mapped_column(server_default="0")
    is_muted: Mapped[bool] = mapped_column(server_default="false")


class Message(Record):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("room_id", "sequence"),
        Index(None, "room_id", "change_sequence"),
        Index("ix_messages_excluded_from_unread", "room_id", "sequence", postgresql_where=IS_EXCLUDED_FROM_UNREAD),
        Index("ix_messages_with_shared_files", "room_id", "sequence", postgresql_where=HAS_SHARED_FILES),
    )

    room_id: Mapped[UUID] = mapped_column(ForeignKey(Room.id))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    sequence: Mapped[int]
    # The room's `change_sequence` at the latest change of this message.
    change_sequence: Mapped[int]
    kind: Mapped[MessageKind]
    text: Mapped[str]
    mention_labels: Mapped[list[Any]] = mapped_column(JSONB, server_default="[]")
    reply_to_id: Mapped[UUID | None]
    link: Mapped[Any] = mapped_column(JSONB(none_as_null=True), nullable=True)
    room_change: Mapped[Any] = mapped_column(JSONB(none_as_null=True), nullable=True)
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
