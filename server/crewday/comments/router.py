from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewday.auth.dependencies import MemberDep
from crewday.comments import service
from crewday.comments.schemas import CommentCreate, CommentUpdate, CommentView
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.core.targets import Target, TargetType

router = APIRouter(tags=[Resource.COMMENTS])


@router.get("/comments")
async def list_comments(
    session: SessionDep,
    member: MemberDep,
    page: PageDep,
    target_type: Annotated[TargetType, Query(alias="targetType")],
    target_id: Annotated[UUID, Query(alias="targetId")],
) -> Page[CommentView]:
    return await service.list_comments(session, member=member, target=Target(target_type, target_id), page=page)


@router.post("/comments", status_code=201)
async def create_comment(session: SessionDep, member: MemberDep, body: CommentCreate) -> CommentView:
    return await service.create_comment(session, member=member, body=body)


@router.patch("/comments/{id}")
async def update_comment(session: SessionDep, member: MemberDep, id: UUID, body: CommentUpdate) -> CommentView:
    return await service.update_comment(session, member=member, comment_id=id, body=body)


@router.delete("/comments/{id}", status_code=204)
async def delete_comment(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await service.delete_comment(session, member=member, comment_id=id)
