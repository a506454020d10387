from functools import cache
from uuid import UUID

from sqlalchemy import exists, select

from crewday.chat.access import require_writable_room, select_visible_rooms
from crewday.chat.append import MessageContent, append_message
from crewday.chat.frames import MessageNewFrame
from crewday.chat.message_queries import MESSAGE_ID, ROOM_ID, fetch_message_view
from crewday.chat.models import Message, MessageKind, Room, RoomMember
from crewday.chat.notices import mark_notices_read, notify_room_members
from crewday.chat.schemas import ItemLinkInput, MessageCreate, MessageView
from crewday.chat.search import index_message
from crewday.comments.mentions import resolve_mentions
from crewday.core.errors import ConflictError, InvalidInputError, NotFoundError
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.queries import AnySelect, execute_without_orm
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType, filter_visible_ids
from crewday.files.attachments import add_attachments
from crewday.files.models import FileKind

MAX_VOICE_MINUTES = 5
# A recorder that stops at the limit still writes its last buffers.
VOICE_TOLERANCE_SECONDS = 2


@cache
def build_lock_statement() -> AnySelect:
    return (
        select_visible_rooms(BOUND_MEMBER)
        .where(Room.id == ROOM_ID)
        .with_only_columns(
            Room.kind,
            Room.name,
            Room.is_read_only,
            (RoomMember.read_sequence < Room.last_sequence).label("has_unread_messages"),
            exists().where(Message.id == MESSAGE_ID).label("is_replay"),
        )
        .with_for_update(of=Room, key_share=True)
    )


async def send_message(
    session: ServiceSession, *, member: CurrentMember, room_id: UUID, body: MessageCreate
) -> MessageView:
    values = member.bind_values | {ROOM_ID.key: room_id, MESSAGE_ID.key: body.id}
    room = (await execute_without_orm(session, build_lock_statement(), values)).first()
    if room is None:
        raise NotFoundError("not_found", room_id=room_id)
    if room.is_replay:
        return await fetch_replayed_message(session, member, room_id, body.id)
    require_writable_room(room_id=room_id, is_read_only=room.is_read_only)

    appended = await append_message(session, room_id, await build_content(session, member, room_id, body))
    # The locking statement does not see a replay or a removal by the transaction that it waited for.
    if appended is None:
        return await fetch_replayed_message(session, member, room_id, body.id)
    if member.id not in appended.member_ids:
        raise NotFoundError("not_found", room_id=room_id)

    message = await attach_files(session, member, body) if body.file_ids else appended.view
    session.queue_frame(appended.member_ids, MessageNewFrame(data=message))
    await index_message(session, message)
    if room.has_unread_messages:
        await mark_notices_read(session, member_id=member.id, room_id=room_id, sequence=message.sequence)
    await notify_room_members(
        session, member, message, room_kind=room.kind, room_name=room.name, unmuted_ids=appended.unmuted_member_ids
    )
    return message


async def fetch_replayed_message(
    session: ServiceSession, member: CurrentMember, room_id: UUID, message_id: UUID
) -> MessageView:
    message = await fetch_message_view(session, message_id)
    if (message.sender_id, message.room_id) != (member.id, room_id):
        raise ConflictError("id_conflict", record_id=message_id)
    return message


async def build_content(
    session: ServiceSession, member: CurrentMember, room_id: UUID, body: MessageCreate
) -> MessageContent:
    kind = MessageKind(body.kind)
    if not (body.text or body.file_ids or body.link):
        raise InvalidInputError("message_empty", field="text")
    if (kind is MessageKind.TEXT) == bool(body.file_ids):
        raise InvalidInputError("message_kind_mismatch", field="fileIds", kind=kind)
    if body.reply_to_id:
        await require_room_message(session, room_id, body.reply_to_id)
    if body.link:
        await require_visible_link(session, member, body.link)
    reader_ids = select(RoomMember.member_id).where(RoomMember.room_id == room_id)
    mentions = await resolve_mentions(session, text=body.text, reader_ids=reader_ids, selected_ids=body.mentions)
    return MessageContent(
        id=body.id,
        sender_id=member.id,
        kind=kind,
        text=body.text,
        mention_labels=mentions,
        reply_to_id=body.reply_to_id,
        link=body.link,
    )


async def require_room_message(session: ServiceSession, room_id: UUID, message_id: UUID) -> None:
    if not await session.scalar(select(exists().where(Message.id == message_id, Message.room_id == room_id))):
        raise InvalidInputError("reply_target_missing", field="replyToId", message_id=message_id)


async def require_visible_link(session: ServiceSession, member: CurrentMember, link: ItemLinkInput) -> None:
    if not await filter_visible_ids(session, member=member, target_type=link.source_type, target_ids=[link.source_id]):
        raise InvalidInputError("linked_item_missing", field="link", source_id=link.source_id)


async def attach_files(session: ServiceSession, member: CurrentMember, body: MessageCreate) -> MessageView:
    """Attach the files of a stored message, and return it with them."""
    await add_attachments(session, member=member, target=Target(TargetType.MESSAGE, body.id), body=body)
    message = await fetch_message_view(session, body.id)
    if message.kind is MessageKind.VOICE:
        if [attachment.kind for attachment in message.attachments] != [FileKind.AUDIO] or not message.duration_sec:
            raise InvalidInputError("voice_unreadable", field="fileIds")
        if message.duration_sec > MAX_VOICE_MINUTES * 60 + VOICE_TOLERANCE_SECONDS:
            raise InvalidInputError("voice_too_long", field="fileIds", limit_minutes=MAX_VOICE_MINUTES)
    return message
