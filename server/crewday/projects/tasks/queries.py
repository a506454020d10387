from datetime import date, datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func

from crewday.comments.queries import select_comment_count
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import AnySelect, build_json_object, fetch_model_or_404, fetch_scalar_or_404, get_view_columns
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.organization.queries import select_member_summary
from crewday.projects.access import select_project_member_ids, select_visible_projects, select_visible_tasks
from crewday.projects.models import Project, ProjectStatus, Task, TaskStatus
from crewday.projects.tasks.schemas import TaskDetail, TaskView

DATE_ORDER = (Task.date_rank, Task.created_at, Task.id)


def select_task_views() -> AnySelect:
    statement = select_visible_tasks(BOUND_MEMBER).with_only_columns(
        *get_view_columns(Task, TaskView),
        build_json_object(name=Project.name, status=Project.status, owner_id=Project.owner_id).label("project"),
        select_member_summary(Task.assignee_id).label("assignee"),
        select_member_summary(Task.creator_id).label("creator"),
        select_comment_count(TargetType.TASK, Task.id).label("comment_count"),
    )
    return statement.join_from(Task, Project)


@cache
def build_detail_statement() -> AnySelect:
    member_ids = func.array(select_project_member_ids(Task.project_id).scalar_subquery()).label("project_member_ids")
    return select_task_views().add_columns(member_ids).where(Task.id == bindparam("task_id"))


@cache
def build_project_query(*, filters_by_assignee: bool, filters_by_due: bool) -> PagedQuery[TaskView]:
    # A generic plan assumes a project of average size, and would sort every matching task of a large one.
    project_id = bindparam("project_id", type_=Uuid(), literal_execute=filters_by_assignee or filters_by_due)
    statement = select_task_views().where(Task.project_id == project_id)
    if filters_by_assignee:
        statement = statement.where(Task.assignee_id == bindparam("assignee_id"))
    if filters_by_due:
        statement = statement.where(Task.due <= bindparam("due_by"), Task.status != TaskStatus.DONE)
    return PagedQuery(TaskView, statement, sort_keys=[Task.status_rank, *DATE_ORDER], is_descending=False)


@cache
def build_assigned_query() -> PagedQuery[TaskView]:
    statement = select_task_views().where(
        Task.assignee_id == BOUND_MEMBER.id, Task.status != TaskStatus.DONE, Project.status == ProjectStatus.ACTIVE
    )
    return PagedQuery(TaskView, statement, sort_keys=DATE_ORDER, is_descending=False)


@cache
def build_finished_query() -> PagedQuery[TaskView]:
    statement = select_task_views().where(
        Task.assignee_id == BOUND_MEMBER.id,
        Task.completed_at >= bindparam("start"),
        Task.completed_at < bindparam("end"),
    )
    return PagedQuery(TaskView, statement, sort_keys=DATE_ORDER, is_descending=False)


async def get_task(session: ServiceSession, *, member: CurrentMember, task_id: UUID) -> TaskDetail:
    parameters = {**member.bind_values, "task_id": task_id}
    return await fetch_model_or_404(session, TaskDetail, build_detail_statement(), parameters)


async def list_project_tasks(
    session: ServiceSession,
    *,
    member: CurrentMember,
    project_id: UUID,
    assignee_id: UUID | None,
    due_by: date | None,
    page: PageRequest,
) -> Page[TaskView]:
    query = build_project_query(filters_by_assignee=assignee_id is not None, filters_by_due=due_by is not None)
    filters = {"project_id": project_id, "assignee_id": assignee_id, "due_by": due_by}
    result = await query.fetch_page(session, page, {**member.bind_values, **filters})
    if not result.items:
        await fetch_scalar_or_404(session, select_visible_projects(member).where(Project.id == project_id))
    return result


async def list_assigned_tasks(session: ServiceSession, *, member: CurrentMember, page: PageRequest) -> Page[TaskView]:
    return await build_assigned_query().fetch_page(session, page, member.bind_values)


async def list_finished_tasks(
    session: ServiceSession, *, member: CurrentMember, start: datetime, end: datetime, page: PageRequest
) -> Page[TaskView]:
    return await build_finished_query().fetch_page(session, page, {**member.bind_values, "start": start, "end": end})
