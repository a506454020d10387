from typing import Any

from sqlalchemy import ColumnElement, Text, cast, func, select

from crewday.core.members import CurrentMember
from crewday.core.queries import AnySelect, build_json_object
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession
from crewday.organization.models import Member
from crewday.organization.queries import select_departments, select_visible_members
from crewday.organization.schemas import CompanyDirectory, DepartmentView, MemberView


def select_serialized_views(statement: AnySelect, view: type[ApiModel]) -> ColumnElement[Any]:
    """Return the rows of `statement`, in its order, as a JSON array of `view`."""
    columns = (statement.selected_columns[name].label(field.alias) for name, field in view.model_fields.items())
    rows = statement.with_only_columns(*columns).subquery()
    return func.array_to_json(func.array(select(rows.table_valued()).scalar_subquery()))


async def fetch_directory_json(session: ServiceSession, *, member: CurrentMember) -> str:
    """Return a serialized `CompanyDirectory`.

    PostgreSQL builds it, because creating a model for each of 10,000 members would block the event loop.
    """
    directory = build_json_object(
        departments=select_serialized_views(select_departments(member.org_id), DepartmentView),
        members=select_serialized_views(select_visible_members(member).order_by(Member.name, Member.id), MemberView),
    )
    return (await session.execute(select(cast(directory, Text)))).scalar_one()


async def get_directory(session: ServiceSession, *, member: CurrentMember) -> CompanyDirectory:
    return CompanyDirectory.model_validate_json(await fetch_directory_json(session, member=member))
