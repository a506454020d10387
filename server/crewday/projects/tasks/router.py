from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewday.auth.dependencies import MemberDep
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.core.schemas import CalendarDate, Instant
from crewday.projects.tasks import queries, service
from crewday.projects.tasks.schemas import TaskCreate, TaskDetail, TaskUpdate, TaskView

router = APIRouter(tags=[Resource.PROJECTS])


@router.get("/projects/{id}/tasks")
async def list_project_tasks(
    session: SessionDep,
    member: MemberDep,
    page: PageDep,
    id: UUID,
    assignee_id: Annotated[UUID | None, Query(alias="assigneeId")] = None,
    due_by: Annotated[CalendarDate | None, Query(alias="dueBy")] = None,
) -> Page[TaskView]:
    """List tasks in the order doing, todo, done. `dueBy` keeps the unfinished ones due on or before that date."""
    return await queries.list_project_tasks(
        session, member=member, project_id=id, assignee_id=assignee_id, due_by=due_by, page=page
    )


@router.get("/tasks/assigned")
async def list_assigned_tasks(session: SessionDep, member: MemberDep, page: PageDep) -> Page[TaskView]:
    """List the caller's unfinished tasks in active projects, by due date."""
    return await queries.list_assigned_tasks(session, member=member, page=page)


@router.get("/tasks/finished")
async def list_finished_tasks(
    session: SessionDep, member: MemberDep, page: PageDep, start: Instant, end: Instant
) -> Page[TaskView]:
    """List the caller's tasks that were finished from `start` up to but not including `end`."""
    return await queries.list_finished_tasks(session, member=member, start=start, end=end, page=page)


@router.post("/tasks", status_code=201)
async def create_task(session: SessionDep, member: MemberDep, body: TaskCreate) -> TaskView:
    return await service.create_task(session, member=member, body=body)


@router.get("/tasks/{id}")
async def get_task(session: SessionDep, member: MemberDep, id: UUID) -> TaskDetail:
    return await queries.get_task(session, member=member, task_id=id)


@router.patch("/tasks/{id}")
async def update_task(session: SessionDep, member: MemberDep, id: UUID, body: TaskUpdate) -> TaskView:
    return await service.update_task(session, member=member, task_id=id, body=body)


@router.delete("/tasks/{id}", status_code=204)
async def delete_task(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await service.delete_task(session, member=member, task_id=id)
