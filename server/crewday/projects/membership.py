"""A project's members and owner. Every change holds the lock on the project's row."""

from collections.abc import Collection, Set
from uuid import UUID

from sqlalchemy import select, update

from crewday.core.errors import ConflictError, ForbiddenError, InvalidInputError
from crewday.core.frames import Resource
from crewday.core.limits import MAX_RECIPIENT_COUNT
from crewday.core.members import CurrentMember
from crewday.core.queries import lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.notifications.delivery import Notice, delete_notifications, match_source, match_sources, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.audit import record_audit_entry
from crewday.organization.models import Member
from crewday.organization.queries import require_active_members, select_active_member_ids
from crewday.projects.access import require_active_project, select_project_member_ids, select_visible_projects
from crewday.projects.models import Project, ProjectMember, Task, TaskStatus, Todo
from crewday.projects.signals import ProjectChanged

DEPENDENT_RESOURCES = (Resource.PROJECTS, Resource.CHAT, Resource.CALENDAR, Resource.DOCUMENTS, Resource.SEARCH)


async def lock_visible_project(session: ServiceSession, member: CurrentMember, project_id: UUID) -> Project:
    return await lock_record_or_404(session, select_visible_projects(member).where(Project.id == project_id))


def require_owner(project: Project, member: CurrentMember) -> None:
    if project.owner_id != member.id:
        raise ForbiddenError("project_not_owner", project_id=project.id, member_id=member.id)


async def fetch_member_ids(session: ServiceSession, project_id: UUID) -> set[UUID]:
    return set(await session.scalars(select_project_member_ids(project_id)))


async def publish_project_change(
    session: ServiceSession,
    actor: CurrentMember,
    project: Project,
    *,
    added_ids: Set[UUID] = frozenset(),
    removed_ids: Set[UUID] = frozenset(),
) -> None:
    member_ids = await fetch_member_ids(session, project.id)
    await session.dispatch_signal(ProjectChanged(project, actor, member_ids, added_ids, removed_ids))
    for resource in DEPENDENT_RESOURCES:
        session.queue_change(member_ids | removed_ids, resource)


async def notify_about_project(
    session: ServiceSession, actor: CurrentMember, project: Project, member_ids: Set[UUID], title_key: str
) -> None:
    source = Target(TargetType.PROJECT, project.id)
    notice = Notice(NotificationType.TASK, source, title_key, {"name": actor.name}, preview=project.name)
    await notify_members(session, member_ids - {actor.id}, notice)


async def insert_members(
    session: ServiceSession, actor: CurrentMember, project: Project, member_ids: Collection[UUID]
) -> None:
    current_ids = await fetch_member_ids(session, project.id)
    added_ids = set(member_ids) - current_ids
    if not added_ids:
        return
    if len(current_ids | added_ids) > MAX_RECIPIENT_COUNT:
        raise InvalidInputError("project_too_many_members", field="memberIds", max_count=MAX_RECIPIENT_COUNT)
    await require_active_members(session, org_id=project.org_id, member_ids=added_ids, field="memberIds")
    session.add_all(ProjectMember(project_id=project.id, member_id=member_id) for member_id in added_ids)
    await notify_about_project(session, actor, project, added_ids - {project.owner_id}, "notice_project_joined")
    await publish_project_change(session, actor, project, added_ids=added_ids)


async def add_project_members(
    session: ServiceSession, *, member: CurrentMember, project_id: UUID, member_ids: Collection[UUID]
) -> None:
    project = await lock_visible_project(session, member, project_id)
    require_owner(project, member)
    require_active_project(project)
    await insert_members(session, member, project, member_ids)


async def remove_project_member(
    session: ServiceSession, *, member: CurrentMember, project_id: UUID, member_id: UUID
) -> None:
    """Remove `member_id` from the project. The owner removes anyone else; other members only themselves."""
    project = await lock_visible_project(session, member, project_id)
    if member_id != member.id:
        require_owner(project, member)
    require_active_project(project)
    if member_id == project.owner_id:
        raise ConflictError("project_owner_cannot_leave", project_id=project_id)
    if membership := await session.get(ProjectMember, (project_id, member_id)):
        await session.delete(membership)
        await detach_member_records(session, project_id, member_id)
        await publish_project_change(session, member, project, removed_ids={member_id})


async def detach_member_records(session: ServiceSession, project_id: UUID, member_id: UUID) -> None:
    """Unassign a former member's open tasks, unfile their to-dos and delete their notifications about the project."""
    await session.execute(
        update(Task)
        .where(Task.project_id == project_id, Task.assignee_id == member_id, Task.status != TaskStatus.DONE)
        .values(assignee_id=None)
    )
    await session.execute(
        update(Todo).where(Todo.project_id == project_id, Todo.member_id == member_id).values(project_id=None)
    )
    task_ids = select(Task.id).where(Task.project_id == project_id)
    is_about_project = match_source(Target(TargetType.PROJECT, project_id)) | match_sources(TargetType.TASK, task_ids)
    await delete_notifications(session, is_about_project, [member_id])


async def transfer_project(
    session: ServiceSession, *, member: CurrentMember, project_id: UUID, owner_id: UUID
) -> Project:
    """Make `owner_id` the owner. A closed project can be transferred too, since only its owner can reopen it."""
    if member.is_admin:
        statement = select(Project).where(Project.id == project_id, Project.org_id == member.org_id)
        project = await lock_record_or_404(session, statement)
    else:
        project = await lock_visible_project(session, member, project_id)
    # Precedes `require_owner`, because the sender of a replay is no longer the owner.
    if owner_id == project.owner_id:
        return project
    if not member.is_admin:
        require_owner(project, member)
    await require_eligible_owner(session, project, owner_id)
    if member.id != project.owner_id:
        owner = await session.get_one(Member, owner_id)
        names = {"project": project.name, "name": owner.name}
        record_audit_entry(session, "audit_project_transferred", org_id=member.org_id, actor_id=member.id, **names)
    project.owner_id = owner_id
    await insert_members(session, member, project, [owner_id])
    await notify_about_project(session, member, project, {owner_id}, "notice_project_transferred")
    await publish_project_change(session, member, project)
    return project


async def require_eligible_owner(session: ServiceSession, project: Project, owner_id: UUID) -> None:
    """Accept a non-member only when no active member remains. Otherwise an admin could join any project chat."""
    await require_active_members(session, org_id=project.org_id, member_ids=[owner_id], field="ownerId")
    active_members = select_active_member_ids(project.org_id).where(
        Member.id.in_(select_project_member_ids(project.id))
    )
    active_ids = set(await session.scalars(active_members))
    if active_ids and owner_id not in active_ids:
        raise InvalidInputError("project_member_required", field="ownerId")
