from uuid import UUID

from crewday.comments.service import delete_comments, lock_comments
from crewday.core.errors import ForbiddenError, InvalidInputError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import fetch_scalar_or_404, lock_record_or_404
from crewday.core.replay import delete_record, detect_replay
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.notifications.delivery import Notice, delete_notifications, match_source, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.queries import require_active_members
from crewday.projects.access import lock_active_project, select_visible_tasks
from crewday.projects.membership import fetch_member_ids
from crewday.projects.models import Project, Task, TaskStatus
from crewday.projects.tasks.queries import get_task
from crewday.projects.tasks.schemas import TaskCreate, TaskUpdate, TaskView
from crewday.search.index import SearchDocument, index_document, remove_document
from crewday.search.models import SearchScope


async def create_task(session: ServiceSession, *, member: CurrentMember, body: TaskCreate) -> TaskView:
    if await detect_replay(session, record_id=body.id, owner_column=Task.creator_id, owner_id=member.id):
        return await get_task(session, member=member, task_id=body.id)
    project = await lock_active_project(session, member=member, project_id=body.project_id)
    member_ids = await fetch_member_ids(session, project.id)
    task = Task(**body.model_dump(exclude={"assignee_id", "completed_at"}, by_alias=False), creator_id=member.id)
    task.set_completion_time(is_done=body.status is TaskStatus.DONE, reported_at=body.completed_at)
    await assign_task(session, member, task, assignee_id=body.assignee_id, member_ids=member_ids)
    session.add(task)
    await session.flush()
    await index_document(session, build_search_document(task))
    queue_task_change(session, member_ids)
    return await get_task(session, member=member, task_id=task.id)


async def update_task(session: ServiceSession, *, member: CurrentMember, task_id: UUID, body: TaskUpdate) -> TaskView:
    """Apply `body`. Only a changed assignee or status notifies anyone, so a replay has no second effect."""
    task, project = await lock_task(session, member, task_id)
    member_ids = await fetch_member_ids(session, project.id)
    if body.title is not None:
        task.title = body.title
    if body.description is not None:
        task.description = body.description
    if "due" in body.model_fields_set:
        task.due = body.due
    if "assignee_id" in body.model_fields_set and body.assignee_id != task.assignee_id:
        await assign_task(session, member, task, assignee_id=body.assignee_id, member_ids=member_ids)
    if body.status is not None and body.status is not task.status:
        task.status = body.status
        task.set_completion_time(is_done=body.status is TaskStatus.DONE, reported_at=body.completed_at)
        if body.status is TaskStatus.DONE:
            recipient_ids = member_ids & {project.owner_id, task.creator_id, task.assignee_id}
            await notify_about_task(session, member, task, recipient_ids, "notice_task_completed")
    if body.model_fields_set & {"title", "description"}:
        await index_document(session, build_search_document(task))
    queue_task_change(session, member_ids)
    await session.flush()
    return await get_task(session, member=member, task_id=task_id)


async def delete_task(session: ServiceSession, *, member: CurrentMember, task_id: UUID) -> None:
    await lock_comments(session, task_id)
    task, project = await lock_task(session, member, task_id)
    if member.id not in (task.creator_id, project.owner_id):
        raise ForbiddenError("task_not_deletable", task_id=task_id, member_id=member.id)
    member_ids = await fetch_member_ids(session, project.id)
    target = Target(TargetType.TASK, task_id)
    await delete_comments(session, target)
    await remove_document(session, target)
    await delete_notifications(session, match_source(target))
    await delete_record(session, task)
    queue_task_change(session, member_ids)


async def lock_task(session: ServiceSession, member: CurrentMember, task_id: UUID) -> tuple[Task, Project]:
    """Lock the project and then the task, in the same order as the removal of a project member."""
    statement = select_visible_tasks(member).where(Task.id == task_id)
    project_id = await fetch_scalar_or_404(session, statement.with_only_columns(Task.project_id))
    project = await lock_active_project(session, member=member, project_id=project_id)
    return await lock_record_or_404(session, statement), project


async def assign_task(
    session: ServiceSession, actor: CurrentMember, task: Task, *, assignee_id: UUID | None, member_ids: set[UUID]
) -> None:
    if assignee_id is not None:
        if assignee_id not in member_ids:
            raise InvalidInputError("project_member_required", field="assigneeId")
        await require_active_members(session, org_id=actor.org_id, member_ids=[assignee_id], field="assigneeId")
        await notify_about_task(session, actor, task, {assignee_id}, "notice_task_assigned")
    task.assignee_id = assignee_id


async def notify_about_task(
    session: ServiceSession, actor: CurrentMember, task: Task, member_ids: set[UUID], title_key: str
) -> None:
    source = Target(TargetType.TASK, task.id)
    notice = Notice(NotificationType.TASK, source, title_key, {"name": actor.name}, preview=task.title)
    await notify_members(session, member_ids - {actor.id}, notice)


def build_search_document(task: Task) -> SearchDocument:
    return SearchDocument(
        source=Target(TargetType.TASK, task.id),
        scope=SearchScope.TASK,
        title=task.title,
        text=task.description,
        author_id=task.creator_id,
        occurred_at=task.created_at,
        access_ids=[task.project_id],
    )


def queue_task_change(session: ServiceSession, member_ids: set[UUID]) -> None:
    session.queue_change(member_ids, Resource.PROJECTS)
    session.queue_change(member_ids, Resource.CALENDAR)
