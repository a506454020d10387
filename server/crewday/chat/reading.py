from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Integer, bindparam, func, select, update

from crewday.chat.frames import MessageReadData, MessageReadFrame
from crewday.chat.message_queries import MESSAGE_ID, ROOM_ID
from crewday.chat.models import Message, Room, RoomMember
from crewday.chat.notices import mark_notices_read
from crewday.chat.room_queries import fetch_visible_member_ids
from crewday.chat.schemas import RoomRead
from crewday.core.members import CurrentMember
from crewday.core.queries import fetch_scalar_or_404, get_table
from crewday.core.session import ServiceSession


@cache
def build_advance_statement() -> Executable:
    room_members = get_table(RoomMember)
    sequence = func.least(
        bindparam("requested_sequence", type_=Integer()),
        select(Room.last_sequence).where(Room.id == ROOM_ID).scalar_subquery(),
        select(Message.sequence).where(Message.id == MESSAGE_ID, Message.room_id == ROOM_ID).scalar_subquery(),
    )
    return (
        update(room_members)
        .where(room_members.c.room_id == ROOM_ID, room_members.c.member_id == bindparam("reader_id"))
        .where(room_members.c.read_sequence < sequence)
        .values(read_sequence=sequence, read_event_count=room_members.c.read_event_count + 1)
        .returning(room_members.c.read_sequence)
    )


async def mark_room_read(session: ServiceSession, *, member: CurrentMember, room_id: UUID, body: RoomRead) -> None:
    """Advance the member's read position. It never moves back, so a late or repeated request changes nothing."""
    member_ids = await fetch_visible_member_ids(session, member=member, room_id=room_id)
    if body.message_id:
        await fetch_scalar_or_404(session, select(Message.id).filter_by(id=body.message_id, room_id=room_id))
    values = {
        ROOM_ID.key: room_id,
        MESSAGE_ID.key: body.message_id,
        "reader_id": member.id,
        "requested_sequence": body.sequence,
    }
    if sequence := await session.scalar(build_advance_statement(), values):
        data = MessageReadData(room_id=room_id, member_id=member.id, sequence=sequence)
        session.queue_frame(member_ids, MessageReadFrame(data=data))
        await mark_notices_read(session, member_id=member.id, room_id=room_id, sequence=sequence)
