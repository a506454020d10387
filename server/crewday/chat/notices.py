"""A member has one unread `chat` notification per room, and one `mention` for each mention."""

from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Integer, bindparam, exists, or_, update

from crewday.chat.message_queries import ROOM_ID
from crewday.chat.models import Message, MessageKind, Room, RoomKind
from crewday.chat.schemas import MessageView
from crewday.chat.search import build_message_target
from crewday.comments.mentions import notify_mentioned_members
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import get_table
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.notifications.delivery import (
    GroupMode,
    Notice,
    delete_notifications,
    erase_previews,
    match_source,
    notify_members,
)
from crewday.notifications.models import Notification, NotificationType

DIRECT_TITLE_KEYS = {
    MessageKind.TEXT: "notice_direct_text",
    MessageKind.IMAGE: "notice_direct_image",
    MessageKind.VIDEO: "notice_direct_video",
    MessageKind.VOICE: "notice_direct_voice",
    MessageKind.FILE: "notice_direct_file",
}


def get_preview_text(message: MessageView) -> str:
    if message.text:
        return message.text
    if message.link:
        return message.link.title
    return message.attachments[0].name if message.kind is MessageKind.FILE else ""


async def notify_room_members(
    session: ServiceSession,
    sender: CurrentMember,
    message: MessageView,
    *,
    room_kind: RoomKind,
    room_name: str,
    unmuted_ids: Collection[UUID],
) -> None:
    """Notify of a new message. A mention reaches a member who has muted the room."""
    mentioned_ids = {mention.member_id for mention in message.mention_labels}
    await notify_mentioned_members(
        session, author=sender, member_ids=mentioned_ids, source=build_message_target(message), text=message.text
    )
    if room_kind is RoomKind.DIRECT:
        title_key = DIRECT_TITLE_KEYS[message.kind]
    else:
        title_key = "notice_room_message" if room_name else "notice_group_message"
    notice = Notice(
        NotificationType.CHAT,
        Target(TargetType.ROOM, message.room_id),
        title_key,
        {"name": sender.name, "room": room_name},
        preview=get_preview_text(message),
        group_key=f"room:{message.room_id}",
        group_mode=GroupMode.KEEP_UNREAD,
    )
    await notify_members(session, set(unmuted_ids) - mentioned_ids - {sender.id}, notice)


@cache
def build_mark_read_statement() -> Executable:
    notifications = get_table(Notification)
    sequence = bindparam("read_sequence", type_=Integer())
    is_room_read = exists().where(Room.id == ROOM_ID, Room.last_sequence <= sequence)
    is_mention_read = exists().where(Message.id == notifications.c.source_id, Message.sequence <= sequence)
    return (
        update(notifications)
        .where(notifications.c.member_id == bindparam("reader_id"), ~notifications.c.read)
        .where(
            or_(
                (notifications.c.source_type == TargetType.ROOM)
                & (notifications.c.source_id == ROOM_ID)
                & is_room_read,
                (notifications.c.parent_id == ROOM_ID) & is_mention_read,
            )
        )
        .values(read=True)
        .returning(notifications.c.member_id)
    )


async def mark_notices_read(session: ServiceSession, *, member_id: UUID, room_id: UUID, sequence: int) -> None:
    """Mark read the member's notifications about the room's messages up to `sequence`."""
    values = {"reader_id": member_id, ROOM_ID.key: room_id, "read_sequence": sequence}
    session.queue_change(await session.scalars(build_mark_read_statement(), values), Resource.NOTIFICATIONS)


async def erase_message_previews(session: ServiceSession, message: MessageView) -> None:
    """Remove from notifications the text that `message` had before it was edited or deleted."""
    await erase_previews(session, build_message_target(message))
    await erase_previews(session, Target(TargetType.ROOM, message.room_id), get_preview_text(message))


async def delete_room_notices(session: ServiceSession, room_id: UUID, member_ids: Collection[UUID]) -> None:
    is_about_room = match_source(Target(TargetType.ROOM, room_id))
    is_about_message = (Notification.source_type == TargetType.MESSAGE) & (Notification.parent_id == room_id)
    await delete_notifications(session, is_about_room | is_about_message, member_ids)
