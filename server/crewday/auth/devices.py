from uuid import UUID

from sqlalchemy import Select, exists, func, or_, select

from crewday.auth.models import Device, DeviceState
from crewday.auth.schemas import DeviceCounts, DeviceView, SignInRequest
from crewday.auth.sessions import Identity, end_device_sessions
from crewday.core.clock import get_current_time
from crewday.core.errors import ConflictError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import get_view_columns, lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.notifications.delivery import Notice, mark_source_read, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.audit import record_audit_entry
from crewday.organization.models import Member, MemberRole
from crewday.organization.queries import build_member_summary, select_active_member_ids

AUDIT_MESSAGE_KEYS = {
    DeviceState.PENDING: "audit_device_requested",
    DeviceState.APPROVED: "audit_device_approved",
    DeviceState.REVOKED: "audit_device_revoked",
}


def select_visible_devices(member: CurrentMember) -> Select[Device]:
    statement = select(Device).join(Member).where(Member.org_id == member.org_id)
    return statement if member.is_admin else statement.where(Device.member_id == member.id)


async def list_devices(
    session: ServiceSession,
    *,
    identity: Identity,
    page: PageRequest,
    member_id: UUID | None = None,
    state: DeviceState | None = None,
    query: str = "",
) -> Page[DeviceView]:
    """List devices, pending ones first and then the newest."""
    statement = select_visible_devices(identity.member).with_only_columns(
        *get_view_columns(Device, DeviceView),
        build_member_summary().label("member"),
        (Device.id == identity.device_record_id).label("is_current"),
    )
    if member_id:
        statement = statement.where(Device.member_id == member_id)
    if state:
        statement = statement.where(Device.state == state)
    if query:
        statement = statement.where(
            or_(Member.name.icontains(query, autoescape=True), Device.device_name.icontains(query, autoescape=True))
        )
    sort_keys = [
        Device.state == DeviceState.PENDING,
        Device.state == DeviceState.APPROVED,
        Device.created_at,
        Device.id,
    ]
    return await PagedQuery(DeviceView, statement, sort_keys=sort_keys).fetch_page(session, page)


async def count_devices(session: ServiceSession, *, admin: CurrentMember) -> DeviceCounts:
    statement = select_visible_devices(admin).with_only_columns(Device.state, func.count()).group_by(Device.state)
    return DeviceCounts(**{state.value: count for state, count in await session.execute(statement)})


async def register_device(session: ServiceSession, *, member: Member, body: SignInRequest) -> Device:
    """Return the device of a sign-in, creating it if it is unknown. The caller holds the lock on `member`."""
    device = await session.scalar(
        select(Device).where(Device.member_id == member.id, Device.device_id == body.device_id).with_for_update()
    )
    if device is None:
        has_had_device = await session.scalar(select(exists().where(Device.member_id == member.id)))
        device = Device(
            member_id=member.id,
            device_id=body.device_id,
            device_name=body.device_name or body.platform,
            platform=body.platform,
            state=DeviceState.PENDING if has_had_device else DeviceState.APPROVED,
        )
        session.add(device)
        await session.flush()
        await publish_device_state(session, device=device, actor_id=member.id)
    elif device.state is DeviceState.REVOKED:
        await set_device_state(session, device=device, state=DeviceState.PENDING, actor_id=member.id)
    device.last_seen = get_current_time()
    return device


async def approve_device(session: ServiceSession, *, admin: CurrentMember, device_record_id: UUID) -> None:
    device = await lock_record_or_404(session, select_visible_devices(admin).where(Device.id == device_record_id))
    if device.state is DeviceState.REVOKED:
        raise ConflictError("device_not_pending", device_record_id=device_record_id)
    await set_device_state(session, device=device, state=DeviceState.APPROVED, actor_id=admin.id)


async def revoke_device(session: ServiceSession, *, member: CurrentMember, device_record_id: UUID) -> None:
    device = await lock_record_or_404(session, select_visible_devices(member).where(Device.id == device_record_id))
    await set_device_state(session, device=device, state=DeviceState.REVOKED, actor_id=member.id)
    await end_device_sessions(session, device)


async def set_device_state(
    session: ServiceSession, *, device: Device, state: DeviceState, actor_id: UUID | None
) -> None:
    if device.state is not state:
        device.state = state
        await publish_device_state(session, device=device, actor_id=actor_id)


async def publish_device_state(session: ServiceSession, *, device: Device, actor_id: UUID | None) -> None:
    """Audit the new state of `device`, and open or close the admins' request to approve it."""
    owner = await session.get_one(Member, device.member_id)
    record_audit_entry(
        session,
        AUDIT_MESSAGE_KEYS[device.state],
        org_id=owner.org_id,
        actor_id=actor_id,
        name=owner.name,
        device_name=device.device_name,
    )
    admins = select_active_member_ids(owner.org_id).where(Member.role == MemberRole.ADMIN)
    admin_ids = (await session.scalars(admins)).all()
    source = Target(TargetType.DEVICE, device.id)
    if device.state is DeviceState.PENDING:
        notice = Notice(
            NotificationType.DEVICE, source, "notice_device_pending", {"name": owner.name}, preview=device.device_name
        )
        await notify_members(session, admin_ids, notice)
    else:
        await mark_source_read(session, admin_ids, source)
    session.queue_change([*admin_ids, owner.id], Resource.DEVICES)
