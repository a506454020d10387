from uuid import UUID

from crewday.chat.access import lock_visible_room, require_writable_room, select_visible_messages
from crewday.chat.frames import MessageChangedFrame
from crewday.chat.message_queries import fetch_message_view
from crewday.chat.models import Message, MessageKind, Room
from crewday.chat.notices import erase_message_previews
from crewday.chat.schemas import MessageUpdate, MessageView
from crewday.chat.search import build_message_target, index_message
from crewday.comments.mentions import notify_mentioned_members, resolve_mentions
from crewday.core.clock import get_current_time
from crewday.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from crewday.core.members import CurrentMember
from crewday.core.queries import fetch_scalar_or_404
from crewday.core.session import ServiceSession
from crewday.files.attachments import delete_attachments
from crewday.search.index import remove_document


async def fetch_own_message(session: ServiceSession, member: CurrentMember, room: Room, message_id: UUID) -> Message:
    statement = select_visible_messages(member).where(Message.id == message_id, Message.room_id == room.id)
    message = await fetch_scalar_or_404(session, statement)
    if message.sender_id != member.id or message.kind is MessageKind.SYSTEM:
        raise ForbiddenError("message_not_sender", message_id=message_id, member_id=member.id)
    require_writable_room(room_id=room.id, is_read_only=room.is_read_only)
    return message


async def publish_change(session: ServiceSession, room: Room, member_ids: set[UUID], message: Message) -> MessageView:
    room.change_sequence += 1
    message.change_sequence = room.change_sequence
    await session.flush()
    view = await fetch_message_view(session, message.id)
    session.queue_frame(member_ids, MessageChangedFrame(data=view))
    return view


async def update_message(
    session: ServiceSession, *, member: CurrentMember, room_id: UUID, message_id: UUID, body: MessageUpdate
) -> MessageView:
    room, member_ids = await lock_visible_room(session, member, room_id)
    message = await fetch_own_message(session, member, room, message_id)
    if message.deleted_at:
        raise NotFoundError("not_found", message_id=message_id)
    previous = await fetch_message_view(session, message_id)
    if body.text == previous.text:
        return previous
    if not (body.text or previous.attachments or previous.link):
        raise InvalidInputError("message_empty", field="text")

    earlier_ids = {mention.member_id for mention in previous.mention_labels}
    mentions = await resolve_mentions(
        session, text=body.text, reader_ids=member_ids, selected_ids=body.mentions or earlier_ids
    )
    message.text = body.text
    message.mention_labels = mentions
    message.edited_at = get_current_time()
    view = await publish_change(session, room, member_ids, message)
    await index_message(session, view)
    await erase_message_previews(session, previous)
    new_ids = {mention.member_id for mention in mentions} - earlier_ids
    await notify_mentioned_members(
        session, author=member, member_ids=new_ids, source=build_message_target(view), text=view.text
    )
    return view


async def delete_message(
    session: ServiceSession, *, member: CurrentMember, room_id: UUID, message_id: UUID
) -> MessageView:
    """Erase the content of a message. Its row stays, so that catch-up reports it and a replay cannot restore it."""
    room, member_ids = await lock_visible_room(session, member, room_id)
    message = await fetch_own_message(session, member, room, message_id)
    previous = await fetch_message_view(session, message_id)
    if message.deleted_at:
        return previous

    message.kind = MessageKind.TEXT
    message.text = ""
    message.mention_labels = []
    message.reply_to_id = None
    message.link = None
    message.deleted_at = get_current_time()
    target = build_message_target(previous)
    await delete_attachments(session, target)
    await remove_document(session, target)
    await erase_message_previews(session, previous)
    return await publish_change(session, room, member_ids, message)
