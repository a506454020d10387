"""The one statement that adds a message to a room."""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from crewday.chat.frames import MessageNewFrame
from crewday.chat.message_queries import ROOM_ID, OtherRoomMember, select_message_views
from crewday.chat.models import Message, MessageKind, Room, RoomMember
from crewday.chat.schemas import ItemLinkInput, MessageView, RoomChange
from crewday.comments.mentions import MentionLabel
from crewday.core.clock import get_current_time
from crewday.core.members import CurrentMember
from crewday.core.queries import AnySelect, execute_without_orm, get_table
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession


class MessageContent(ApiModel):
    id: UUID
    sender_id: UUID
    kind: MessageKind
    text: str = ""
    mention_labels: list[MentionLabel] = []
    reply_to_id: UUID | None = None
    link: ItemLinkInput | None = None
    room_change: RoomChange | None = None


@dataclass(frozen=True)
class AppendedMessage:
    view: MessageView
    member_ids: list[UUID]
    unmuted_member_ids: list[UUID]


def select_room_member_ids(*conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    statement = select(func.array_agg(OtherRoomMember.member_id))
    return statement.where(OtherRoomMember.room_id == ROOM_ID, *conditions).scalar_subquery()


@cache
def build_append_statement() -> AnySelect:
    messages, rooms, room_members = get_table(Message), get_table(Room), get_table(RoomMember)
    names = [*MessageContent.model_fields, "created_at"]
    new_row = select(
        rooms.c.id,
        rooms.c.last_sequence + 1,
        rooms.c.change_sequence + 1,
        *(bindparam(f"new_{name}", type_=messages.c[name].type) for name in names),
    ).where(rooms.c.id == ROOM_ID)
    inserted = (
        insert(messages)
        .from_select(["room_id", "sequence", "change_sequence", *names], new_row)
        .on_conflict_do_nothing(index_elements=[messages.c.id])
        .returning(messages)
        .cte("inserted_message")
    )
    room_update = (
        update(rooms)
        .where(rooms.c.id == inserted.c.room_id)
        .values(
            last_sequence=inserted.c.sequence,
            change_sequence=inserted.c.change_sequence,
            last_message_at=inserted.c.created_at,
        )
    )
    sender_update = (
        update(room_members)
        .where(room_members.c.room_id == inserted.c.room_id, room_members.c.member_id == inserted.c.sender_id)
        .values(read_sequence=inserted.c.sequence)
    )
    return (
        select_message_views(aliased(Message, inserted))
        .add_columns(
            select_room_member_ids().label("member_ids"),
            select_room_member_ids(~OtherRoomMember.is_muted).label("unmuted_member_ids"),
        )
        .add_cte(room_update.cte("room_update"), sender_update.cte("sender_update"))
    )


async def append_message(session: ServiceSession, room_id: UUID, content: MessageContent) -> AppendedMessage | None:
    """Store a message in a room that the caller has locked, and mark the room read for its sender.

    Return None, with nothing changed, if a message with the same id exists.
    """
    values = {f"new_{name}": value for name, value in content}
    result = await execute_without_orm(
        session, build_append_statement(), values | {ROOM_ID.key: room_id, "new_created_at": get_current_time()}
    )
    row = result.first()
    if row is None:
        return None
    return AppendedMessage(
        MessageView.model_validate(row._asdict()), row.member_ids or [], row.unmuted_member_ids or []
    )


async def append_room_change(session: ServiceSession, member: CurrentMember, room_id: UUID, change: RoomChange) -> None:
    content = MessageContent(id=uuid4(), sender_id=member.id, kind=MessageKind.SYSTEM, room_change=change)
    if appended := await append_message(session, room_id, content):
        session.queue_frame(appended.member_ids, MessageNewFrame(data=appended.view))
