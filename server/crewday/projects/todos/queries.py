from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, select

from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import AnySelect, fetch_model_or_404, get_view_columns
from crewday.core.session import ServiceSession
from crewday.projects.access import select_visible_todos
from crewday.projects.models import Project, Todo
from crewday.projects.todos.schemas import TodoView


def select_todo_views() -> AnySelect:
    project_name = select(Project.name).where(Project.id == Todo.project_id).scalar_subquery()
    columns = [*get_view_columns(Todo, TodoView), project_name.label("project_name")]
    return select_visible_todos(BOUND_MEMBER).with_only_columns(*columns)


@cache
def build_detail_statement() -> AnySelect:
    return select_todo_views().where(Todo.id == bindparam("todo_id"))


@cache
def build_list_query(*, filters_by_project: bool) -> PagedQuery[TodoView]:
    statement = select_todo_views()
    if filters_by_project:
        statement = statement.where(Todo.project_id == bindparam("project_id"))
    sort_keys = (Todo.done, Todo.date_rank, Todo.created_at, Todo.id)
    return PagedQuery(TodoView, statement, sort_keys=sort_keys, is_descending=False)


async def get_todo(session: ServiceSession, *, member: CurrentMember, todo_id: UUID) -> TodoView:
    parameters = {**member.bind_values, "todo_id": todo_id}
    return await fetch_model_or_404(session, TodoView, build_detail_statement(), parameters)


async def list_todos(
    session: ServiceSession, *, member: CurrentMember, project_id: UUID | None, page: PageRequest
) -> Page[TodoView]:
    query = build_list_query(filters_by_project=project_id is not None)
    return await query.fetch_page(session, page, {**member.bind_values, "project_id": project_id})
