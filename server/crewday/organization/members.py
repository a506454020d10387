import re

from sqlalchemy import exists, select

from crewday.auth.passwords import hash_password
from crewday.core.errors import ConflictError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import lock_record_or_404
from crewday.core.replay import detect_replay
from crewday.core.session import ServiceSession
from crewday.organization.audit import record_audit_entry
from crewday.organization.fields import normalize_phone
from crewday.organization.models import Member, Organization
from crewday.organization.queries import require_department
from crewday.organization.schemas import MemberCreate

# `.internal` is reserved for private use, so this domain cannot collide with a real address.
IN_APP_MAIL_DOMAIN = "crewday.internal"
MAIL_LOCAL_PART_PATTERN = re.compile(r"[a-z0-9_-]{1,30}(\.[a-z0-9_-]{1,30})?")


def build_mail_address(member: Member) -> str:
    if member.email:
        return member.email
    local_part = member.login_id if MAIL_LOCAL_PART_PATTERN.fullmatch(member.login_id) else member.id.hex
    return f"{local_part}@{IN_APP_MAIL_DOMAIN}"


async def require_unique_identifiers(session: ServiceSession, member: Member) -> None:
    """The caller holds the lock on the organization's row, which serializes these checks."""
    others = exists().where(Member.org_id == member.org_id, Member.id != member.id)
    with session.no_autoflush:
        if await session.scalar(select(others.where(Member.login_id == member.login_id))):
            raise ConflictError("login_id_taken", field="loginId")
        if await session.scalar(select(others.where(Member.mail_address == member.mail_address))):
            raise ConflictError("email_taken", field="email")


async def insert_member(session: ServiceSession, *, organization: Organization, body: MemberCreate) -> Member:
    await require_department(session, org_id=organization.id, dept_id=body.dept_id, field="deptId")
    member = Member(
        **body.model_dump(exclude={"password", "phones"}, by_alias=False),
        org_id=organization.id,
        phones=[normalize_phone(phone, organization.phone_region) for phone in body.phones],
        password_hash=await hash_password(body.password, session.context.settings),
        must_change_password=True,
    )
    member.mail_address = build_mail_address(member)
    await require_unique_identifiers(session, member)
    session.add(member)
    await session.flush()
    return member


async def create_member(session: ServiceSession, *, admin: CurrentMember, body: MemberCreate) -> Member:
    if await detect_replay(session, record_id=body.id, owner_column=Member.org_id, owner_id=admin.org_id):
        return await session.get_one(Member, body.id)
    organization = await lock_record_or_404(session, select(Organization).where(Organization.id == admin.org_id))
    member = await insert_member(session, organization=organization, body=body)
    record_audit_entry(session, "audit_member_added", org_id=admin.org_id, actor_id=admin.id, name=member.name)
    session.queue_change([admin.org_id], Resource.ORGANIZATION)
    return member
