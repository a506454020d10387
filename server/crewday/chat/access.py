from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select

from crewday.chat.models import Message, Room, RoomMember
from crewday.core.errors import ConflictError, NotFoundError
from crewday.core.members import CurrentMember, MemberScope
from crewday.core.queries import lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetPolicy


def select_visible_rooms(member: MemberScope) -> Select[Room]:
    """Select the member's rooms, joined to their own `RoomMember` row."""
    return (
        select(Room).join_from(Room, RoomMember).where(RoomMember.member_id == member.id, Room.org_id == member.org_id)
    )


def select_visible_room_ids(member: MemberScope) -> Select[UUID]:
    return select_visible_rooms(member).with_only_columns(Room.id).correlate(None)


def select_visible_messages(member: MemberScope) -> Select[Message]:
    return select(Message).where(Message.room_id.in_(select_visible_room_ids(member)))


async def lock_visible_room(session: ServiceSession, member: CurrentMember, room_id: UUID) -> tuple[Room, set[UUID]]:
    """Lock the room, and return it with the ids of its members."""
    room = await lock_record_or_404(session, select_visible_rooms(member).where(Room.id == room_id))
    # The member may have been removed by the transaction that this one waited for.
    member_ids = await fetch_member_ids(session, room_id)
    if member.id not in member_ids:
        raise NotFoundError("not_found", room_id=room_id)
    return room, member_ids


async def fetch_member_ids(session: ServiceSession, room_id: UUID) -> set[UUID]:
    return set(await session.scalars(select(RoomMember.member_id).where(RoomMember.room_id == room_id)))


def require_writable_room(*, room_id: UUID, is_read_only: bool) -> None:
    if is_read_only:
        raise ConflictError("room_read_only", room_id=room_id)


class RoomPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_room_ids(member)


class MessagePolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_messages(member).where(Message.deleted_at.is_(None)).with_only_columns(Message.id)

    def select_access_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_room_ids(member)

    def select_container_name(self, target_id: SQLColumnExpression[UUID]) -> Select[Any]:
        return select(Room.name).where(Room.id == Message.room_id, Message.id == target_id, Room.name != "")
