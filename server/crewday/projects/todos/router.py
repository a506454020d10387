from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewday.auth.dependencies import MemberDep
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.projects.todos import queries, service
from crewday.projects.todos.schemas import TodoCreate, TodoUpdate, TodoView

router = APIRouter(tags=[Resource.PROJECTS])


@router.get("/todos")
async def list_todos(
    session: SessionDep,
    member: MemberDep,
    page: PageDep,
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None,
) -> Page[TodoView]:
    """List the caller's open to-dos by due date, and then the finished ones from the most recent."""
    return await queries.list_todos(session, member=member, project_id=project_id, page=page)


@router.post("/todos", status_code=201)
async def create_todo(session: SessionDep, member: MemberDep, body: TodoCreate) -> TodoView:
    return await service.create_todo(session, member=member, body=body)


@router.patch("/todos/{id}")
async def update_todo(session: SessionDep, member: MemberDep, id: UUID, body: TodoUpdate) -> TodoView:
    return await service.update_todo(session, member=member, todo_id=id, body=body)


@router.delete("/todos/{id}", status_code=204)
async def delete_todo(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await service.delete_todo(session, member=member, todo_id=id)
