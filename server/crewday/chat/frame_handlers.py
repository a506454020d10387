from crewday.chat.frames import (
    MessageNewFrame,
    SendMessageFrame,
    SendReadFrame,
    SendTypingFrame,
    TypingData,
    TypingFrame,
)
from crewday.chat.reading import mark_room_read
from crewday.chat.room_queries import fetch_visible_member_ids
from crewday.chat.sending import send_message
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession


async def handle_send(
    session: ServiceSession, member: CurrentMember, frame: SendMessageFrame
) -> MessageNewFrame | None:
    """The published `message.new` acknowledges the frame. A replay publishes nothing, so it is answered directly."""
    message = await send_message(session, member=member, room_id=frame.data.room_id, body=frame.data)
    return None if session.pending_events else MessageNewFrame(data=message)


async def handle_read(session: ServiceSession, member: CurrentMember, frame: SendReadFrame) -> None:
    await mark_room_read(session, member=member, room_id=frame.data.room_id, body=frame.data)


async def handle_typing(session: ServiceSession, member: CurrentMember, frame: SendTypingFrame) -> None:
    member_ids = await fetch_visible_member_ids(session, member=member, room_id=frame.data.room_id)
    data = TypingData(room_id=frame.data.room_id, member_id=member.id, name=member.name)
    session.queue_frame(member_ids - {member.id}, TypingFrame(data=data))
