from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query

from crewday.auth.dependencies import MemberDep
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.search import service
from crewday.search.models import SearchScope
from crewday.search.schemas import SearchPage, SearchText

MAX_PAGE_NUMBER = 10_000

router = APIRouter(tags=[Resource.SEARCH])


@router.get("/search")
async def search_records(
    session: SessionDep,
    member: MemberDep,
    q: SearchText,
    scope: SearchScope | Literal["all", ""] = "all",
    page: Annotated[int, Query(ge=1, le=MAX_PAGE_NUMBER)] = 1,
    parent_id: Annotated[UUID | None, Query(alias="parentId", description="Search only in this chat room.")] = None,
) -> SearchPage:
    selected_scope = scope if isinstance(scope, SearchScope) else None
    return await service.search_records(
        session, member=member, query=q, scope=selected_scope, parent_id=parent_id, page_number=page
    )
