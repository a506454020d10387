"""Only its members see a project and its tasks; being an admin gives no access. Only its author sees a to-do."""

from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select

from crewday.core.errors import ConflictError
from crewday.core.members import CurrentMember, MemberScope
from crewday.core.queries import fetch_scalar_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import Discussion, TargetPolicy
from crewday.projects.models import Project, ProjectMember, ProjectStatus, Task, Todo


def select_visible_project_ids(member: MemberScope) -> Select[UUID]:
    # A membership exists only within one organization, so this also scopes by organization.
    return select(ProjectMember.project_id).where(ProjectMember.member_id == member.id).correlate(None)


def select_visible_projects(member: MemberScope) -> Select[Project]:
    return select(Project).where(Project.id.in_(select_visible_project_ids(member)))


def select_visible_tasks(member: MemberScope) -> Select[Task]:
    return select(Task).where(Task.project_id.in_(select_visible_project_ids(member)))


def select_visible_todos(member: MemberScope) -> Select[Todo]:
    return select(Todo).where(Todo.member_id == member.id)


def select_project_member_ids(project_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID]:
    return select(ProjectMember.member_id).where(ProjectMember.project_id == project_id)


def require_active_project(project: Project) -> None:
    if project.status is ProjectStatus.CLOSED:
        raise ConflictError("project_closed", project_id=project.id)


async def lock_active_project(session: ServiceSession, *, member: CurrentMember, project_id: UUID) -> Project:
    """Check that the member may write inside the project: 404 if it is not visible, 409 if it is closed.

    The shared lock makes closing the project and changing its members wait for this transaction.
    """
    statement = select_visible_projects(member).where(Project.id == project_id).with_for_update(of=Project, read=True)
    project = await fetch_scalar_or_404(session, statement.execution_options(populate_existing=True))
    require_active_project(project)
    return project


class ProjectPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_project_ids(member)


class TaskPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_tasks(member).with_only_columns(Task.id)

    async def can_comment(self, session: ServiceSession, member: CurrentMember, target_id: UUID) -> bool:
        status = await session.scalar(select(Project.status).join(Task).where(Task.id == target_id))
        return status is ProjectStatus.ACTIVE

    async def get_discussion(self, session: ServiceSession, target_id: UUID) -> Discussion | None:
        task = await session.get_one(Task, target_id)
        subscriber_ids = {task.creator_id, task.assignee_id or task.creator_id}
        return Discussion(task.title, select_project_member_ids(task.project_id), subscriber_ids)

    def select_access_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_project_ids(member)

    def select_container_name(self, target_id: SQLColumnExpression[UUID]) -> Select[str]:
        return select(Project.name).join(Task).where(Task.id == target_id)
