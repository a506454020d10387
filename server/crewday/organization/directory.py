from typing import Any

from sqlalchemy import ColumnElement, Text, cast, select

from crewday.core.members import CurrentMember
from crewday.core.models import Base
from crewday.core.queries import build_json_array, build_json_object, get_table
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession
from crewday.organization.models import Department, Member
from crewday.organization.queries import select_departments, select_visible_members
from crewday.organization.schemas import CompanyDirectory, DepartmentView, MemberView


def build_camel_case_object(entity: type[Base], view: type[ApiModel]) -> ColumnElement[Any]:
    columns = get_table(entity).columns
    return build_json_object(**{field.alias or name: columns[name] for name, field in view.model_fields.items()})


async def fetch_directory_json(session: ServiceSession, *, member: CurrentMember) -> str:
    """Return a serialized `CompanyDirectory`.

    PostgreSQL builds it, because creating a model for each of 10,000 members would block the event loop.
    """
    departments = (
        select_departments(member.org_id)
        .order_by(None)
        .with_only_columns(
            build_json_array(build_camel_case_object(Department, DepartmentView), Department.sort, Department.name)
        )
    )
    members = select_visible_members(member).with_only_columns(
        build_json_array(build_camel_case_object(Member, MemberView), Member.name, Member.id)
    )
    directory = build_json_object(departments=departments.scalar_subquery(), members=members.scalar_subquery())
    return (await session.execute(select(cast(directory, Text)))).scalar_one()


async def get_directory(session: ServiceSession, *, member: CurrentMember) -> CompanyDirectory:
    return CompanyDirectory.model_validate_json(await fetch_directory_json(session, member=member))
