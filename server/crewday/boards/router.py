from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewday.auth.dependencies import AdminDep, MemberDep
from crewday.boards import administration, posts, queries, reading
from crewday.boards.schemas import (
    AcceptedAnswer,
    BoardCreate,
    BoardOrder,
    BoardRead,
    BoardUpdate,
    BoardView,
    PostCreate,
    PostFilter,
    PostPin,
    PostReader,
    PostSummary,
    PostUpdate,
    PostView,
)
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep

router = APIRouter(tags=[Resource.BOARDS])


@router.get("/boards")
async def list_boards(session: SessionDep, member: MemberDep) -> Page[BoardView]:
    """List every board, archived ones included, on one page."""
    return await queries.list_boards(session, member=member)


@router.post("/boards", status_code=201)
async def create_board(session: SessionDep, admin: AdminDep, body: BoardCreate) -> BoardView:
    return await administration.create_board(session, admin=admin, body=body)


@router.put("/boards/order", status_code=204)
async def reorder_boards(session: SessionDep, admin: AdminDep, body: BoardOrder) -> None:
    await administration.reorder_boards(session, admin=admin, board_ids=body.board_ids)


@router.get("/boards/{id}")
async def get_board(session: SessionDep, member: MemberDep, id: UUID) -> BoardView:
    return await queries.get_board(session, member=member, board_id=id)


@router.put("/boards/{id}")
async def update_board(session: SessionDep, admin: AdminDep, id: UUID, body: BoardUpdate) -> BoardView:
    return await administration.update_board(session, admin=admin, board_id=id, body=body)


@router.post("/boards/{id}/archive")
async def archive_board(session: SessionDep, admin: AdminDep, id: UUID) -> BoardView:
    return await administration.set_board_archived(session, admin=admin, board_id=id, is_archived=True)


@router.post("/boards/{id}/restore")
async def restore_board(session: SessionDep, admin: AdminDep, id: UUID) -> BoardView:
    return await administration.set_board_archived(session, admin=admin, board_id=id, is_archived=False)


@router.post("/boards/{id}/read", status_code=204)
async def mark_board_read(session: SessionDep, member: MemberDep, id: UUID, body: BoardRead | None = None) -> None:
    published_until = body.published_until if body else None
    await reading.mark_board_read(session, member=member, board_id=id, published_until=published_until)


@router.get("/boards/{id}/posts")
async def list_posts(
    session: SessionDep, member: MemberDep, id: UUID, page: PageDep, filter: PostFilter = PostFilter.ALL
) -> Page[PostSummary]:
    return await queries.list_posts(session, member=member, board_id=id, post_filter=filter, page=page)


@router.post("/boards/{id}/posts", status_code=201)
async def create_post(session: SessionDep, member: MemberDep, id: UUID, body: PostCreate) -> PostView:
    return await posts.create_post(session, member=member, board_id=id, body=body)


@router.get("/posts/{id}")
async def get_post(session: SessionDep, member: MemberDep, id: UUID) -> PostView:
    return await queries.get_post(session, member=member, post_id=id)


@router.put("/posts/{id}")
async def update_post(session: SessionDep, member: MemberDep, id: UUID, body: PostUpdate) -> PostView:
    return await posts.update_post(session, member=member, post_id=id, body=body)


@router.delete("/posts/{id}", status_code=204)
async def delete_post(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await posts.delete_post(session, member=member, post_id=id)


@router.delete("/posts/{id}/draft", status_code=204)
async def delete_post_draft(session: SessionDep, member: MemberDep, id: UUID) -> None:
    """Delete the post unless another device has published it meanwhile."""
    await posts.delete_draft(session, member=member, post_id=id)


@router.put("/posts/{id}/pin")
async def pin_post(session: SessionDep, admin: AdminDep, id: UUID, body: PostPin) -> PostView:
    return await posts.pin_post(session, admin=admin, post_id=id, pinned=body.pinned)


@router.put("/posts/{id}/accepted-answer")
async def accept_answer(session: SessionDep, member: MemberDep, id: UUID, body: AcceptedAnswer) -> PostView:
    return await posts.accept_answer(session, member=member, post_id=id, comment_id=body.comment_id)


@router.post("/posts/{id}/read", status_code=204)
async def mark_post_read(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await reading.mark_post_read(session, member=member, post_id=id)


@router.get("/posts/{id}/readers")
async def list_post_readers(
    session: SessionDep,
    member: MemberDep,
    id: UUID,
    page: PageDep,
    has_read: Annotated[bool, Query(alias="hasRead")] = True,
) -> Page[PostReader]:
    return await reading.list_post_readers(session, member=member, post_id=id, has_read=has_read, page=page)
