"""Login sessions. A token names a session row, and that row decides whether the token is still valid."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select, update

from crewday.auth.models import Device, DeviceState, LoginSession, SessionEndReason
from crewday.core.clock import get_current_time
from crewday.core.errors import UnauthorizedError
from crewday.core.members import CurrentMember
from crewday.core.queries import execute_without_orm
from crewday.core.session import ServiceSession
from crewday.core.settings import Settings
from crewday.organization.models import Member, MemberRole, MemberStatus

SESSION_IDLE_TIMEOUT = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(minutes=5)
TOKEN_ALGORITHM = "HS256"

SESSION_LOOKUP = (
    select(
        Member.id,
        Member.org_id,
        Member.dept_id,
        Member.name,
        Member.role,
        Member.status,
        Device.state,
        LoginSession.device_record_id,
        LoginSession.renewed_at,
        LoginSession.end_reason,
    )
    .join_from(LoginSession, Device)
    .join(Member)
    .where(LoginSession.id == bindparam("session_id"))
)


@dataclass(frozen=True, slots=True)
class Identity:
    member: CurrentMember
    session_id: UUID
    device_record_id: UUID


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def start_session(session: ServiceSession, device: Device) -> str:
    """Start a session on `device` and return its token."""
    login_session = LoginSession(device_record_id=device.id)
    session.add(login_session)
    await session.flush()
    signing_key = load_signing_key(session.context.settings.secret_key)
    return jwt.encode({"sub": str(login_session.id)}, signing_key, TOKEN_ALGORITHM)


def decode_session_id(token: str, settings: Settings) -> UUID:
    try:
        claims = jwt.decode(token, load_signing_key(settings.secret_key), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(SessionEndReason.EXPIRED) from error
    return UUID(claims["sub"])


async def authenticate_token(session: ServiceSession, token: str) -> Identity:
    """Check the session, device and member of `token`. A renewal commits, so call this first in a transaction."""
    session_id = decode_session_id(token, session.context.settings)
    row = (await execute_without_orm(session, SESSION_LOOKUP, {"session_id": session_id})).one_or_none()
    if row is None:
        raise UnauthorizedError(SessionEndReason.EXPIRED)
    # Revocation is reported before expiry, because only revocation makes the app erase its data.
    if row.status is MemberStatus.DISABLED:
        raise UnauthorizedError(SessionEndReason.MEMBER_DISABLED)
    if row.state is not DeviceState.APPROVED:
        raise UnauthorizedError(SessionEndReason.DEVICE_REVOKED)
    idle_time = get_current_time() - row.renewed_at
    if row.end_reason or idle_time > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError(row.end_reason or SessionEndReason.EXPIRED)

    member = CurrentMember(row.id, row.org_id, row.dept_id, row.name, is_admin=row.role is MemberRole.ADMIN)
    identity = Identity(member, session_id, row.device_record_id)
    if idle_time > RENEWAL_INTERVAL:
        await renew_session(session, identity)
    return identity


async def renew_session(session: ServiceSession, identity: Identity) -> None:
    now = get_current_time()
    await session.execute(update(Device).where(Device.id == identity.device_record_id).values(last_seen=now))
    await session.execute(update(LoginSession).where(LoginSession.id == identity.session_id).values(renewed_at=now))
    # A sign-in or a password reset locks the member and then these rows. A request that still held them when it
    # locked the member would deadlock with it.
    await session.commit()


async def end_session(session: ServiceSession, identity: Identity) -> None:
    await session.execute(
        update(LoginSession).where(LoginSession.id == identity.session_id).values(end_reason=SessionEndReason.EXPIRED)
    )
    session.queue_session_check(identity.member.id)


async def end_device_sessions(session: ServiceSession, device: Device) -> None:
    await session.execute(
        update(LoginSession)
        .where(LoginSession.device_record_id == device.id)
        .values(end_reason=SessionEndReason.DEVICE_REVOKED)
    )
    session.queue_session_check(device.member_id)


async def end_member_sessions(
    session: ServiceSession, *, member_id: UUID, reason: SessionEndReason, except_session_id: UUID | None = None
) -> None:
    await session.execute(
        update(LoginSession)
        .where(
            LoginSession.device_record_id.in_(select(Device.id).where(Device.member_id == member_id)),
            LoginSession.end_reason.is_(None),
            LoginSession.id.is_distinct_from(except_session_id),
        )
        .values(end_reason=reason)
    )
    session.queue_session_check(member_id)
