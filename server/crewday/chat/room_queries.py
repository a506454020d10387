from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, Select, case, func, literal_column, select

from crewday.chat.access import select_visible_room_ids, select_visible_rooms
from crewday.chat.message_queries import ROOM_ID, OtherRoomMember, PreviewedMessage, select_message_preview
from crewday.chat.models import IS_EXCLUDED_FROM_UNREAD, Message, Room, RoomKind, RoomMember
from crewday.chat.schemas import RoomDetail, RoomFilter, RoomView
from crewday.core.errors import NotFoundError
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import (
    AnySelect,
    build_json_array,
    build_json_object,
    execute_without_orm,
    fetch_model_or_404,
    get_view_columns,
)
from crewday.core.session import ServiceSession
from crewday.organization.models import Member, MemberStatus
from crewday.organization.queries import build_member_summary

TITLE_MEMBER_COUNT = 3


def select_unread_count() -> ColumnElement[int]:
    """Count unread messages without reading them. None is the member's own, because sending marks the room read."""
    excluded_count = (
        select(func.count())
        .where(Message.room_id == Room.id, Message.sequence > RoomMember.read_sequence, IS_EXCLUDED_FROM_UNREAD)
        .correlate_except(Message)
        .scalar_subquery()
    )
    later_count = Room.last_sequence - RoomMember.read_sequence
    return case((later_count > 0, later_count - excluded_count), else_=0)


def select_title_members() -> ColumnElement[Any]:
    rows = (
        select(build_member_summary().label("item"), Member.name)
        .where(OtherRoomMember.room_id == Room.id, Member.id == OtherRoomMember.member_id, Member.id != BOUND_MEMBER.id)
        .order_by(Member.name)
        .limit(TITLE_MEMBER_COUNT)
        .correlate_except(Member, OtherRoomMember)
        .subquery()
    )
    members = select(build_json_array(rows.c.item, rows.c.name)).scalar_subquery()
    return case((Room.name == "", members), else_=literal_column("'[]'"))


def select_room_views() -> AnySelect:
    member_ids = select(func.json_agg(OtherRoomMember.member_id, type_=JSON)).where(OtherRoomMember.room_id == Room.id)
    last_message = select_message_preview(
        PreviewedMessage.room_id == Room.id, PreviewedMessage.sequence == Room.last_sequence
    )
    return select_visible_rooms(BOUND_MEMBER).with_only_columns(
        *get_view_columns(Room, RoomView),
        *get_view_columns(RoomMember, RoomView),
        case((Room.kind == RoomKind.PROJECT, Room.id)).label("project_id"),
        member_ids.scalar_subquery().label("member_ids"),
        select_title_members().label("title_members"),
        last_message.label("last_message"),
        select_unread_count().label("unread_count"),
    )


@cache
def build_room_list_query(room_filter: RoomFilter) -> PagedQuery[RoomView]:
    statement = select_room_views()
    if room_filter is RoomFilter.UNREAD:
        statement = statement.where(select_unread_count() > 0)
    elif room_filter is not RoomFilter.ALL:
        statement = statement.where(Room.kind == RoomKind(room_filter))
    return PagedQuery(RoomView, statement, sort_keys=[Room.last_message_at, Room.id])


async def list_rooms(
    session: ServiceSession, *, member: CurrentMember, room_filter: RoomFilter, page: PageRequest
) -> Page[RoomView]:
    return await build_room_list_query(room_filter).fetch_page(session, page, member.bind_values)


@cache
def build_room_detail_statement() -> AnySelect:
    room_member = build_json_object(
        id=Member.id,
        name=Member.name,
        photo_file_id=Member.photo_file_id,
        title=Member.title,
        is_active=Member.status == MemberStatus.ACTIVE,
        joined_sequence=OtherRoomMember.joined_sequence,
        read_sequence=OtherRoomMember.read_sequence,
    )
    members = select(build_json_array(room_member, Member.name, Member.id)).where(
        OtherRoomMember.room_id == ROOM_ID, Member.id == OtherRoomMember.member_id
    )
    return select_room_views().add_columns(members.scalar_subquery().label("members")).where(Room.id == ROOM_ID)


async def fetch_room(session: ServiceSession, *, member: CurrentMember, room_id: UUID) -> RoomDetail:
    values = member.bind_values | {ROOM_ID.key: room_id}
    return await fetch_model_or_404(session, RoomDetail, build_room_detail_statement(), values)


@cache
def build_visible_member_ids_statement() -> Select[UUID]:
    visible_room_id = select_visible_room_ids(BOUND_MEMBER).where(Room.id == ROOM_ID).scalar_subquery()
    return select(OtherRoomMember.member_id).where(OtherRoomMember.room_id == visible_room_id)


async def fetch_visible_member_ids(session: ServiceSession, *, member: CurrentMember, room_id: UUID) -> set[UUID]:
    """Return the ids of the members of a room that `member` is in."""
    values = member.bind_values | {ROOM_ID.key: room_id}
    member_ids = set(await session.scalars(build_visible_member_ids_statement(), values))
    if not member_ids:
        raise NotFoundError("not_found", room_id=room_id)
    return member_ids


@cache
def build_version_statement() -> Select[int]:
    event_count = func.sum(Room.change_sequence + RoomMember.read_event_count)
    return select_visible_rooms(BOUND_MEMBER).with_only_columns(func.coalesce(event_count, 0))


async def fetch_chat_version(session: ServiceSession, member: CurrentMember) -> int:
    """Return a number that grows by one for each `message.new`, `message.changed` and own `message.read` event."""
    return int((await execute_without_orm(session, build_version_statement(), member.bind_values)).scalar_one())
