import re
from uuid import UUID

from sqlalchemy import exists, select

from crewday.auth.models import SessionEndReason
from crewday.auth.passwords import hash_password
from crewday.auth.service import reset_password
from crewday.auth.sessions import end_member_sessions
from crewday.core.errors import ConflictError
from crewday.core.members import CurrentMember
from crewday.core.queries import lock_record_or_404
from crewday.core.replay import detect_replay
from crewday.core.session import ServiceSession
from crewday.organization.access import lock_organization, queue_access_change
from crewday.organization.audit import record_directory_change
from crewday.organization.fields import build_phone_columns
from crewday.organization.models import Department, Member, MemberRole, MemberStatus
from crewday.organization.queries import require_department, select_active_member_ids, select_visible_members
from crewday.organization.schemas import MemberCreate, MemberUpdate
from crewday.organization.signals import MemberOrDepartmentCreated

# `.internal` is reserved for private use, so this domain cannot collide with a real address.
IN_APP_MAIL_DOMAIN = "crewday.internal"
MAIL_LOCAL_PART_PATTERN = re.compile(r"[a-z0-9_-]{1,30}(\.[a-z0-9_-]{1,30})?")


def build_mail_address(*, member_id: UUID, login_id: str, email: str | None) -> str:
    if email:
        return email
    local_part = login_id if MAIL_LOCAL_PART_PATTERN.fullmatch(login_id) else member_id.hex
    return f"{local_part}@{IN_APP_MAIL_DOMAIN}"


async def lock_member(session: ServiceSession, *, admin: CurrentMember, member_id: UUID) -> Member:
    return await lock_record_or_404(session, select_visible_members(admin).where(Member.id == member_id))


async def require_unique_identifiers(session: ServiceSession, member: Member) -> None:
    """The caller holds `lock_organization`."""
    others = exists().where(Member.org_id == member.org_id, Member.id != member.id)
    with session.no_autoflush:
        if await session.scalar(select(others.where(Member.login_id == member.login_id))):
            raise ConflictError("login_id_taken", field="loginId")
        if await session.scalar(select(others.where(Member.mail_address == member.mail_address))):
            raise ConflictError("email_taken", field="email")


async def require_another_admin(session: ServiceSession, member: Member) -> None:
    """The caller holds `lock_organization`."""
    others = select_active_member_ids(member.org_id).where(Member.role == MemberRole.ADMIN, Member.id != member.id)
    if not await session.scalar(select(others.exists())):
        raise ConflictError("last_admin", name=member.name)


async def insert_member(session: ServiceSession, *, org_id: UUID, body: MemberCreate, password_hash: str) -> Member:
    organization = await lock_organization(session, org_id)
    await require_department(session, org_id=org_id, dept_id=body.dept_id, field="deptId")
    member = Member(
        **body.model_dump(exclude={"password", "phones"}, by_alias=False),
        **build_phone_columns(body.phones, organization.phone_region),
        org_id=org_id,
        mail_address=build_mail_address(member_id=body.id, login_id=body.login_id, email=body.email),
        password_hash=password_hash,
        must_change_password=True,
    )
    await require_unique_identifiers(session, member)
    session.add(member)
    await session.flush()
    return member


async def create_member(session: ServiceSession, *, admin: CurrentMember, body: MemberCreate) -> Member:
    # Hashing precedes the first statement, so it holds neither a connection nor a lock.
    password_hash = await hash_password(body.password, session.context.settings)
    if await detect_replay(session, record_id=body.id, owner_column=Member.org_id, owner_id=admin.org_id):
        return await session.get_one(Member, body.id)
    member = await insert_member(session, org_id=admin.org_id, body=body, password_hash=password_hash)
    await session.dispatch_signal(MemberOrDepartmentCreated(member.id))
    message_key = "audit_admin_added" if member.role is MemberRole.ADMIN else "audit_member_added"
    record_directory_change(session, admin, message_key, name=member.name)
    return member


async def update_member(
    session: ServiceSession, *, admin: CurrentMember, member_id: UUID, body: MemberUpdate
) -> Member:
    organization = await lock_organization(session, admin.org_id)
    member = await lock_member(session, admin=admin, member_id=member_id)
    details = body.model_dump(include={"login_id", "name", "title", "email"}, exclude_unset=True, by_alias=False)
    if "phones" in body.model_fields_set:
        details |= build_phone_columns(body.phones, organization.phone_region)
    for column_name, value in details.items():
        setattr(member, column_name, value)
    if session.is_modified(member):
        member.mail_address = build_mail_address(member_id=member.id, login_id=member.login_id, email=member.email)
        await require_unique_identifiers(session, member)
        record_directory_change(session, admin, "audit_member_edited", name=member.name)
    if "dept_id" in body.model_fields_set and body.dept_id != member.dept_id:
        await move_member(session, admin=admin, member=member, dept_id=body.dept_id)
    if "role" in body.model_fields_set and body.role is not member.role:
        await change_role(session, admin=admin, member=member, role=body.role)
    return member


async def move_member(session: ServiceSession, *, admin: CurrentMember, member: Member, dept_id: UUID | None) -> None:
    await require_department(session, org_id=admin.org_id, dept_id=dept_id, field="deptId")
    member.dept_id = dept_id
    if dept_id:
        department = await session.get_one(Department, dept_id)
        record_directory_change(session, admin, "audit_member_moved", name=member.name, department=department.name)
    else:
        record_directory_change(session, admin, "audit_member_unassigned", name=member.name)
    queue_access_change(session, [member.id])


async def change_role(session: ServiceSession, *, admin: CurrentMember, member: Member, role: MemberRole) -> None:
    if role is MemberRole.MEMBER:
        await require_another_admin(session, member)
    member.role = role
    message_key = "audit_admin_granted" if role is MemberRole.ADMIN else "audit_admin_removed"
    record_directory_change(session, admin, message_key, name=member.name)
    queue_access_change(session, [member.id])


async def set_member_status(
    session: ServiceSession, *, admin: CurrentMember, member_id: UUID, status: MemberStatus
) -> None:
    await lock_organization(session, admin.org_id)
    member = await lock_member(session, admin=admin, member_id=member_id)
    if member.status is status:
        return
    if status is MemberStatus.DISABLED:
        await require_another_admin(session, member)
        await end_member_sessions(session, member_id=member.id, reason=SessionEndReason.MEMBER_DISABLED)
    member.status = status
    message_key = "audit_member_disabled" if status is MemberStatus.DISABLED else "audit_member_enabled"
    record_directory_change(session, admin, message_key, name=member.name)


async def reset_member_password(
    session: ServiceSession, *, admin: CurrentMember, member_id: UUID, password: str
) -> None:
    password_hash = await hash_password(password, session.context.settings)
    member = await lock_member(session, admin=admin, member_id=member_id)
    await reset_password(session, member=member, password_hash=password_hash, actor_id=admin.id)
