from sqlalchemy import exists, select

from crewday.auth.passwords import hash_password
from crewday.core.errors import ConflictError
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.organization.access import lock_organization, queue_access_change
from crewday.organization.audit import record_directory_change
from crewday.organization.members import insert_member
from crewday.organization.models import Member, MemberRole, Organization
from crewday.organization.schemas import (
    OrganizationCreate,
    OrganizationUpdate,
)

AUDIT_KEYS_BY_SETTING = {
    "name": "audit_company_renamed",
    "time_zone": "audit_time_zone_changed",
    "phone_region": "audit_phone_region_changed",
}


async def create_organization(session: ServiceSession, body: OrganizationCreate) -> Member:
    """Create an organization and return its first admin."""
    password_hash = await hash_password(body.admin.password, session.context.settings)
    if await session.scalar(select(exists().where(Organization.company_code == body.company_code))):
        raise ConflictError("company_code_taken", company_code=body.company_code)
    organization = Organization(**body.model_dump(exclude={"admin"}, by_alias=False))
    session.add(organization)
    await session.flush()
    admin = await insert_member(session, org_id=organization.id, body=body.admin, password_hash=password_hash)
    admin.role = MemberRole.ADMIN
    admin.must_change_password = False
    return admin


async def update_organization(
    session: ServiceSession, *, admin: CurrentMember, body: OrganizationUpdate
) -> Organization:
    organization = await lock_organization(session, admin.org_id)
    for setting, value in body:
        if getattr(organization, setting) != value:
            setattr(organization, setting, value)
            record_directory_change(session, admin, AUDIT_KEYS_BY_SETTING[setting], value=value)
    if session.is_modified(organization):
        queue_access_change(session, [admin.org_id])
    return organization
