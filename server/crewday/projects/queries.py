from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, ScalarSelect, bindparam, func, select

from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import AnySelect, build_json_object, build_view_object, fetch_model_or_404, get_view_columns
from crewday.core.session import ServiceSession
from crewday.organization.models import Member, MemberStatus
from crewday.organization.queries import build_member_summary
from crewday.projects.access import select_project_member_ids, select_visible_projects
from crewday.projects.models import Project, ProjectMember, ProjectStatus, Task, TaskStatus
from crewday.projects.schemas import ProjectOwner, ProjectOwnership, ProjectView

FIRST_MEMBER_COUNT = 3
NAME_ORDER = (func.lower(Project.name, type_=Project.name.type), Project.id)


def build_ownership_columns() -> list[Label[Any]]:
    owner = select(build_view_object(Member, ProjectOwner)).where(Member.id == Project.owner_id)
    member_ids = func.array(select_project_member_ids(Project.id).scalar_subquery())
    return [owner.scalar_subquery().label("owner"), member_ids.label("member_ids")]


def build_first_members() -> ColumnElement[Any]:
    members = (
        select(build_member_summary())
        .where(Member.id == ProjectMember.member_id, ProjectMember.project_id == Project.id)
        .order_by(Member.id != Project.owner_id, Member.name, Member.id)
        .limit(FIRST_MEMBER_COUNT)
    )
    return func.to_json(func.array(members.scalar_subquery()))


def select_task_count(status: TaskStatus) -> ScalarSelect[int]:
    return select(func.count()).where(Task.project_id == Project.id, Task.status == status).scalar_subquery()


def select_earliest_due(status: TaskStatus) -> ScalarSelect[Any]:
    return select(func.min(Task.due)).where(Task.project_id == Project.id, Task.status == status).scalar_subquery()


def select_project_views() -> AnySelect:
    return select_visible_projects(BOUND_MEMBER).with_only_columns(
        *get_view_columns(Project, ProjectView),
        *build_ownership_columns(),
        build_first_members().label("first_members"),
        build_json_object(**{status.value: select_task_count(status) for status in TaskStatus}).label("task_counts"),
        func.least(select_earliest_due(TaskStatus.TODO), select_earliest_due(TaskStatus.DOING)).label("next_due"),
    )


def select_ownerships(org_id: UUID) -> AnySelect:
    columns = [*get_view_columns(Project, ProjectOwnership), *build_ownership_columns()]
    return select(*columns).where(Project.org_id == org_id)


@cache
def build_list_query() -> PagedQuery[ProjectView]:
    statement = select_project_views().where(Project.status == bindparam("project_status"))
    return PagedQuery(ProjectView, statement, sort_keys=NAME_ORDER, is_descending=False)


@cache
def build_detail_statement() -> AnySelect:
    return select_project_views().where(Project.id == bindparam("project_id"))


async def list_projects(
    session: ServiceSession, *, member: CurrentMember, status: ProjectStatus, page: PageRequest
) -> Page[ProjectView]:
    return await build_list_query().fetch_page(session, page, {**member.bind_values, "project_status": status})


async def get_project(session: ServiceSession, *, member: CurrentMember, project_id: UUID) -> ProjectView:
    parameters = {**member.bind_values, "project_id": project_id}
    return await fetch_model_or_404(session, ProjectView, build_detail_statement(), parameters)


async def list_ownerships(
    session: ServiceSession, *, admin: CurrentMember, page: PageRequest
) -> Page[ProjectOwnership]:
    """List every project of the organization, starting with those whose owner is disabled."""
    has_active_owner = select(Member.status == MemberStatus.ACTIVE).where(Member.id == Project.owner_id)
    sort_keys = [has_active_owner.scalar_subquery(), *NAME_ORDER]
    query = PagedQuery(ProjectOwnership, select_ownerships(admin.org_id), sort_keys=sort_keys, is_descending=False)
    return await query.fetch_page(session, page)


async def get_ownership(session: ServiceSession, project: Project) -> ProjectOwnership:
    statement = select_ownerships(project.org_id).where(Project.id == project.id)
    return await fetch_model_or_404(session, ProjectOwnership, statement)
