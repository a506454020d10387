from uuid import UUID

from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import lock_record_or_404
from crewday.core.replay import delete_record, detect_replay
from crewday.core.session import ServiceSession
from crewday.projects.access import lock_active_project, select_visible_todos
from crewday.projects.models import Todo
from crewday.projects.todos.queries import get_todo
from crewday.projects.todos.schemas import TodoCreate, TodoUpdate, TodoView


async def create_todo(session: ServiceSession, *, member: CurrentMember, body: TodoCreate) -> TodoView:
    if not await detect_replay(session, record_id=body.id, owner_column=Todo.member_id, owner_id=member.id):
        if body.project_id is not None:
            await lock_active_project(session, member=member, project_id=body.project_id)
        todo = Todo(**body.model_dump(by_alias=False), member_id=member.id)
        todo.set_completion_time(is_done=body.done, reported_at=None)
        session.add(todo)
        await publish_todo_change(session, member)
    return await get_todo(session, member=member, todo_id=body.id)


async def update_todo(session: ServiceSession, *, member: CurrentMember, todo_id: UUID, body: TodoUpdate) -> TodoView:
    todo = await lock_todo(session, member, todo_id)
    if body.text is not None:
        todo.text = body.text
    if "due" in body.model_fields_set:
        todo.due = body.due
    if body.done is not None and body.done != todo.done:
        todo.done = body.done
        todo.set_completion_time(is_done=body.done, reported_at=body.completed_at)
    await publish_todo_change(session, member)
    return await get_todo(session, member=member, todo_id=todo_id)


async def delete_todo(session: ServiceSession, *, member: CurrentMember, todo_id: UUID) -> None:
    await delete_record(session, await lock_todo(session, member, todo_id))
    await publish_todo_change(session, member)


async def lock_todo(session: ServiceSession, member: CurrentMember, todo_id: UUID) -> Todo:
    return await lock_record_or_404(session, select_visible_todos(member).where(Todo.id == todo_id))


async def publish_todo_change(session: ServiceSession, member: CurrentMember) -> None:
    await session.flush()
    session.queue_change([member.id], Resource.PROJECTS)
    session.queue_change([member.id], Resource.CALENDAR)
