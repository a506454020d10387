from uuid import UUID

from sqlalchemy import Select, select

from crewday.auth.devices import register_device
from crewday.auth.models import Device, DeviceState, SessionEndReason, SignInFailure
from crewday.auth.passwords import hash_password, verify_password
from crewday.auth.rate_limit import build_attempt_key, enforce_failure_limit
from crewday.auth.schemas import (
    Account,
    ApprovedSignIn,
    DeviceStateRequest,
    PasswordChange,
    PendingSignIn,
    SignInRequest,
)
from crewday.auth.sessions import Identity, end_member_sessions, start_session
from crewday.core.context import ServerContext
from crewday.core.errors import InvalidInputError, UnauthorizedError
from crewday.core.queries import acquire_advisory_lock, lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.audit import record_audit_entry
from crewday.organization.models import Member, MemberStatus, Organization
from crewday.organization.schemas import MemberAccount, OrganizationView


def select_member_by_login(company_code: str, login_id: str) -> Select[Member]:
    return (
        select(Member).join(Organization).where(Organization.company_code == company_code, Member.login_id == login_id)
    )


async def get_account(session: ServiceSession, member_id: UUID) -> Account:
    statement = select(Member, Organization).join(Organization).where(Member.id == member_id)
    member, organization = (await session.execute(statement)).one()
    return Account(
        member=MemberAccount.model_validate(member),
        organization=OrganizationView.model_validate(organization),
        must_change_password=member.must_change_password,
    )


async def verify_credentials(context: ServerContext, body: SignInRequest, attempt_key: UUID) -> Member | None:
    """Return the member that the credentials belong to. No connection is held while the password is hashed."""
    async with context.open_read_session() as session:
        await enforce_failure_limit(session, attempt_key)
        member = await session.scalar(select_member_by_login(body.company_code, body.login_id))
    if member is None or member.password_seed:
        # An unknown account, and an imported one with its fast hash, must take as long as any other.
        await hash_password(body.password, context.settings)
    return member if member and await verify_password(body.password, member.password_hash) else None


async def sign_in(
    context: ServerContext, *, body: SignInRequest, client_address: str
) -> ApprovedSignIn | PendingSignIn:
    """Sign in. This owns its transaction, because a failed attempt is committed and then reported as an error."""
    attempt_key = build_attempt_key(body.company_code, body.login_id, client_address)
    verified_member = await verify_credentials(context, body, attempt_key)
    async with context.begin_transaction() as session:
        # Concurrent attempts all pass the first check of the limit. The lock makes this one exact.
        await acquire_advisory_lock(session, attempt_key)
        await enforce_failure_limit(session, attempt_key)
        if verified_member:
            return await complete_sign_in(session, verified_member=verified_member, body=body)
        session.add(SignInFailure(attempt_key=attempt_key))
    raise UnauthorizedError("invalid_credentials")


async def complete_sign_in(
    session: ServiceSession, *, verified_member: Member, body: SignInRequest
) -> ApprovedSignIn | PendingSignIn:
    # The row lock serializes the first-device rule, and orders this sign-in with a password reset.
    member = await lock_record_or_404(session, select(Member).where(Member.id == verified_member.id))
    if member.password_hash != verified_member.password_hash:
        raise UnauthorizedError("invalid_credentials")
    if member.status is MemberStatus.DISABLED:
        raise UnauthorizedError(SessionEndReason.MEMBER_DISABLED)
    device = await register_device(session, member=member, body=body)
    if device.state is not DeviceState.APPROVED:
        return PendingSignIn()
    account = await get_account(session, member.id)
    return ApprovedSignIn(**dict(account), token=await start_session(session, device))


async def get_device_state(session: ServiceSession, body: DeviceStateRequest) -> DeviceState:
    """Return the state of a device. An unknown account or device reads as revoked, which reveals neither."""
    statement = (
        select_member_by_login(body.company_code, body.login_id)
        .join(Device)
        .where(Device.device_id == body.device_id)
        .with_only_columns(Device.state)
    )
    return await session.scalar(statement) or DeviceState.REVOKED


async def change_password(session: ServiceSession, *, identity: Identity, body: PasswordChange) -> None:
    member = await lock_record_or_404(session, select(Member).where(Member.id == identity.member.id))
    if not await verify_password(body.current_password, member.password_hash):
        raise InvalidInputError("current_password_wrong", field="currentPassword")
    if body.new_password == body.current_password:
        raise InvalidInputError("password_unchanged", field="newPassword")
    member.password_hash = await hash_password(body.new_password, session.context.settings)
    member.password_seed = None
    member.must_change_password = False
    await end_member_sessions(
        session, member_id=member.id, reason=SessionEndReason.EXPIRED, except_session_id=identity.session_id
    )


async def reset_password(session: ServiceSession, *, member: Member, password_hash: str, actor_id: UUID | None) -> None:
    """Give `member` a temporary password, end their sessions and tell them."""
    member.password_hash = password_hash
    member.password_seed = None
    member.must_change_password = True
    await end_member_sessions(session, member_id=member.id, reason=SessionEndReason.EXPIRED)
    record_audit_entry(session, "audit_password_reset", org_id=member.org_id, actor_id=actor_id, name=member.name)
    notice = Notice(NotificationType.ACCOUNT, Target(TargetType.MEMBER, member.id), "notice_password_reset")
    await notify_members(session, [member.id], notice)
