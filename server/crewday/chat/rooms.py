from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from crewday.chat.access import lock_visible_room
from crewday.chat.append import append_room_change
from crewday.chat.models import Message, MessageKind, Room, RoomKind, RoomMember
from crewday.chat.notices import delete_room_notices
from crewday.chat.room_queries import fetch_room
from crewday.chat.schemas import RoomChange, RoomCreate, RoomDetail
from crewday.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from crewday.core.frames import Resource
from crewday.core.limits import MAX_RECIPIENT_COUNT
from crewday.core.members import CurrentMember
from crewday.core.replay import detect_replay
from crewday.core.session import ServiceSession
from crewday.organization.models import Member
from crewday.organization.queries import require_active_members


async def create_room(session: ServiceSession, *, member: CurrentMember, body: RoomCreate) -> RoomDetail:
    """Create a group, or return the one room of a pair of members or of a project."""
    if body.kind is RoomKind.DIRECT:
        room_id = await ensure_direct_room(session, member, body)
    elif body.kind is RoomKind.GROUP:
        room_id = await create_group(session, member, body)
    elif body.project_id:
        room_id = body.project_id
    else:
        raise InvalidInputError("field_missing", field="projectId")
    return await fetch_room(session, member=member, room_id=room_id)


async def ensure_direct_room(session: ServiceSession, member: CurrentMember, body: RoomCreate) -> UUID:
    if await detect_replay(session, record_id=body.id, owner_column=Room.creator_id, owner_id=member.id):
        return body.id
    other_ids = set(body.member_ids) - {member.id}
    if len(other_ids) != 1:
        raise InvalidInputError("direct_room_members", field="memberIds", member_count=len(other_ids))
    await require_active_members(session, org_id=member.org_id, member_ids=other_ids, field="memberIds")
    member_ids = sorted([member.id, *other_ids])
    # The unique constraint makes a concurrent request for the same pair wait here, and then find this room.
    room_id = await session.scalar(
        insert(Room)
        .values(id=body.id, org_id=member.org_id, creator_id=member.id, kind=body.kind, direct_member_ids=member_ids)
        .on_conflict_do_nothing(index_elements=[Room.direct_member_ids])
        .returning(Room.id)
    )
    if room_id is None:
        return (await session.execute(select(Room.id).where(Room.direct_member_ids == member_ids))).scalar_one()
    await insert_room_members(session, room_id, member_ids, last_sequence=0)
    return room_id


async def create_group(session: ServiceSession, member: CurrentMember, body: RoomCreate) -> UUID:
    if await detect_replay(session, record_id=body.id, owner_column=Room.creator_id, owner_id=member.id):
        return body.id
    member_ids = {member.id, *body.member_ids}
    if member_ids == {member.id}:
        raise InvalidInputError("group_without_members", field="memberIds")
    require_group_size(len(member_ids))
    await require_active_members(session, org_id=member.org_id, member_ids=member_ids, field="memberIds")
    session.add(Room(id=body.id, org_id=member.org_id, creator_id=member.id, kind=body.kind, name=body.name or ""))
    await session.flush()
    await insert_room_members(session, body.id, member_ids, last_sequence=0)
    session.queue_change(member_ids, Resource.CHAT)
    return body.id


def require_group_size(member_count: int) -> None:
    if member_count > MAX_RECIPIENT_COUNT:
        raise InvalidInputError("group_too_large", field="memberIds", limit=MAX_RECIPIENT_COUNT)


async def lock_group(session: ServiceSession, member: CurrentMember, room_id: UUID) -> tuple[Room, set[UUID]]:
    room, member_ids = await lock_visible_room(session, member, room_id)
    if room.kind is not RoomKind.GROUP:
        raise ForbiddenError("room_not_group", room_id=room_id, kind=room.kind)
    return room, member_ids


async def rename_room(session: ServiceSession, *, member: CurrentMember, room_id: UUID, name: str) -> RoomDetail:
    room, member_ids = await lock_group(session, member, room_id)
    if name != room.name:
        room.name = name
        await session.flush()
        await append_room_change(session, member, room_id, RoomChange(action="renamed", names=[name]))
        session.queue_change(member_ids, Resource.CHAT)
    return await fetch_room(session, member=member, room_id=room_id)


async def add_room_members(
    session: ServiceSession, *, member: CurrentMember, room_id: UUID, member_ids: Collection[UUID]
) -> RoomDetail:
    room, current_ids = await lock_group(session, member, room_id)
    if added_ids := set(member_ids) - current_ids:
        require_group_size(len(current_ids | added_ids))
        await require_active_members(session, org_id=member.org_id, member_ids=added_ids, field="memberIds")
        await insert_room_members(session, room_id, added_ids, last_sequence=room.last_sequence)
        names = await session.scalars(select(Member.name).where(Member.id.in_(added_ids)).order_by(Member.name))
        await append_room_change(session, member, room_id, RoomChange(action="added", names=list(names)))
        session.queue_change(current_ids | added_ids, Resource.CHAT)
    return await fetch_room(session, member=member, room_id=room_id)


async def has_left_room(session: ServiceSession, member: CurrentMember, room_id: UUID) -> bool:
    changes = select(Message.id).filter_by(room_id=room_id, sender_id=member.id, kind=MessageKind.SYSTEM)
    return await session.scalar(changes.where(Message.room_change["action"].as_string() == "left").limit(1)) is not None


async def leave_room(session: ServiceSession, *, member: CurrentMember, room_id: UUID) -> None:
    try:
        _, member_ids = await lock_group(session, member, room_id)
    except NotFoundError:
        # A replay no longer sees the room.
        if await has_left_room(session, member, room_id):
            return
        raise
    await delete_room_members(session, room_id, [member.id])
    await append_room_change(session, member, room_id, RoomChange(action="left"))
    session.queue_change(member_ids, Resource.CHAT)


async def set_room_muted(
    session: ServiceSession, *, member: CurrentMember, room_id: UUID, is_muted: bool
) -> RoomDetail:
    await session.execute(
        update(RoomMember)
        .where(RoomMember.room_id == room_id, RoomMember.member_id == member.id)
        .values(is_muted=is_muted)
    )
    session.queue_change([member.id], Resource.CHAT)
    return await fetch_room(session, member=member, room_id=room_id)


async def insert_room_members(
    session: ServiceSession, room_id: UUID, member_ids: Collection[UUID], *, last_sequence: int
) -> None:
    """Add members. They can read the earlier messages, which are neither unread nor read by them."""
    positions = {"joined_sequence": last_sequence, "read_sequence": last_sequence}
    await session.execute(
        insert(RoomMember), [{"room_id": room_id, "member_id": member_id, **positions} for member_id in member_ids]
    )


async def delete_room_members(session: ServiceSession, room_id: UUID, member_ids: Collection[UUID]) -> None:
    await session.execute(delete(RoomMember).where(RoomMember.room_id == room_id, RoomMember.member_id.in_(member_ids)))
    await delete_room_notices(session, room_id, member_ids)
