from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from crewday.auth.dependencies import MemberDep
from crewday.chat import editing, message_queries, reading, room_queries, rooms, sending
from crewday.chat.schemas import (
    MAX_SEQUENCE,
    MessageCreate,
    MessagePage,
    MessageUpdate,
    MessageView,
    RoomCreate,
    RoomDetail,
    RoomFilter,
    RoomMembersAdd,
    RoomMute,
    RoomRead,
    RoomRename,
    RoomView,
    SharedFile,
    SharedFileFilter,
)
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import MAX_PAGE_SIZE, Page, PageDep

HISTORY_PAGE_SIZE = 50

MessageId = Annotated[UUID, Path(alias="messageId")]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]

router = APIRouter(tags=[Resource.CHAT])


@router.get("/rooms/{id}/messages")
async def list_messages(
    session: SessionDep,
    member: MemberDep,
    id: UUID,
    cursor: Annotated[int | None, Query(ge=1, le=MAX_SEQUENCE, description="List before this `sequence`.")] = None,
    around: Annotated[UUID | None, Query(description="Center the page on this message.")] = None,
    limit: PageSize = HISTORY_PAGE_SIZE,
) -> MessagePage:
    return await message_queries.list_messages(
        session, member=member, room_id=id, limit=limit, before_sequence=cursor, anchor_id=around
    )


@router.post("/rooms/{id}/messages", status_code=201)
async def send_message(session: SessionDep, member: MemberDep, id: UUID, body: MessageCreate) -> MessageView:
    return await sending.send_message(session, member=member, room_id=id, body=body)


@router.get("/rooms")
async def list_rooms(
    session: SessionDep,
    member: MemberDep,
    page: PageDep,
    room_filter: Annotated[RoomFilter, Query(alias="filter")] = RoomFilter.ALL,
) -> Page[RoomView]:
    return await room_queries.list_rooms(session, member=member, room_filter=room_filter, page=page)


@router.post("/rooms", status_code=201)
async def create_room(session: SessionDep, member: MemberDep, body: RoomCreate) -> RoomDetail:
    return await rooms.create_room(session, member=member, body=body)


@router.get("/rooms/{id}")
async def get_room(session: SessionDep, member: MemberDep, id: UUID) -> RoomDetail:
    return await room_queries.fetch_room(session, member=member, room_id=id)


@router.patch("/rooms/{id}")
async def rename_room(session: SessionDep, member: MemberDep, id: UUID, body: RoomRename) -> RoomDetail:
    return await rooms.rename_room(session, member=member, room_id=id, name=body.name)


@router.post("/rooms/{id}/members")
async def add_room_members(session: SessionDep, member: MemberDep, id: UUID, body: RoomMembersAdd) -> RoomDetail:
    return await rooms.add_room_members(session, member=member, room_id=id, member_ids=body.member_ids)


@router.post("/rooms/{id}/leave", status_code=204)
async def leave_room(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await rooms.leave_room(session, member=member, room_id=id)


@router.put("/rooms/{id}/mute")
async def set_room_muted(session: SessionDep, member: MemberDep, id: UUID, body: RoomMute) -> RoomDetail:
    return await rooms.set_room_muted(session, member=member, room_id=id, is_muted=body.is_muted)


@router.post("/rooms/{id}/read", status_code=204)
async def mark_room_read(session: SessionDep, member: MemberDep, id: UUID, body: RoomRead) -> None:
    await reading.mark_room_read(session, member=member, room_id=id, body=body)


@router.get("/rooms/{id}/changes")
async def list_message_changes(
    session: SessionDep,
    member: MemberDep,
    id: UUID,
    cursor: Annotated[int, Query(ge=0, le=MAX_SEQUENCE, description="List after this `changeSequence`.")],
    limit: PageSize = MAX_PAGE_SIZE,
) -> MessagePage:
    return await message_queries.list_message_changes(
        session, member=member, room_id=id, after_change_sequence=cursor, limit=limit
    )


@router.patch("/rooms/{id}/messages/{messageId}")
async def update_message(
    session: SessionDep, member: MemberDep, id: UUID, message_id: MessageId, body: MessageUpdate
) -> MessageView:
    return await editing.update_message(session, member=member, room_id=id, message_id=message_id, body=body)


@router.delete("/rooms/{id}/messages/{messageId}")
async def delete_message(session: SessionDep, member: MemberDep, id: UUID, message_id: MessageId) -> MessageView:
    return await editing.delete_message(session, member=member, room_id=id, message_id=message_id)


@router.get("/rooms/{id}/files")
async def list_shared_files(
    session: SessionDep,
    member: MemberDep,
    id: UUID,
    page: PageDep,
    file_filter: Annotated[SharedFileFilter, Query(alias="filter")],
) -> Page[SharedFile]:
    return await message_queries.list_shared_files(
        session, member=member, room_id=id, file_filter=file_filter, page=page
    )
