from sqlalchemy import exists, select

from crewday.core.errors import ConflictError
from crewday.core.members import CurrentMember
from crewday.core.queries import fetch_models, get_view_columns
from crewday.core.session import ServiceSession
from crewday.organization.members import insert_member
from crewday.organization.models import Department, Member, MemberRole, Organization
from crewday.organization.queries import select_visible_members
from crewday.organization.schemas import CompanyDirectory, DepartmentView, MemberView, OrganizationCreate


async def create_organization(session: ServiceSession, body: OrganizationCreate) -> Member:
    """Create an organization and return its first admin."""
    if await session.scalar(select(exists().where(Organization.company_code == body.company_code))):
        raise ConflictError("company_code_taken", company_code=body.company_code)
    organization = Organization(**body.model_dump(exclude={"admin"}, by_alias=False))
    session.add(organization)
    await session.flush()
    admin = await insert_member(session, organization=organization, body=body.admin)
    admin.role = MemberRole.ADMIN
    admin.must_change_password = False
    return admin


async def get_directory(session: ServiceSession, *, member: CurrentMember) -> CompanyDirectory:
    departments = (
        select(*get_view_columns(Department, DepartmentView))
        .where(Department.org_id == member.org_id)
        .order_by(Department.sort, Department.name)
    )
    members = select_visible_members(member).with_only_columns(*get_view_columns(Member, MemberView))
    return CompanyDirectory(
        departments=await fetch_models(session, DepartmentView, departments),
        members=await fetch_models(session, MemberView, members.order_by(Member.name, Member.id)),
    )
