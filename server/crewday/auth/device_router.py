from uuid import UUID

from fastapi import APIRouter, Depends

from crewday.auth import devices
from crewday.auth.dependencies import AdminDep, IdentityDep, MemberDep, get_admin
from crewday.auth.models import DeviceState
from crewday.auth.schemas import DeviceCounts, DeviceView
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.core.schemas import Line

router = APIRouter(tags=[Resource.DEVICES])


@router.get("/devices", dependencies=[Depends(get_admin)])
async def list_devices(
    session: SessionDep, identity: IdentityDep, page: PageDep, state: DeviceState | None = None, q: Line = ""
) -> Page[DeviceView]:
    return await devices.list_devices(session, identity=identity, page=page, state=state, query=q)


@router.get("/devices/counts")
async def count_devices(session: SessionDep, admin: AdminDep) -> DeviceCounts:
    return await devices.count_devices(session, admin=admin)


@router.post("/devices/{id}/approve", status_code=204)
async def approve_device(session: SessionDep, admin: AdminDep, id: UUID) -> None:
    await devices.approve_device(session, admin=admin, device_record_id=id)


@router.post("/devices/{id}/revoke", status_code=204)
async def revoke_device(session: SessionDep, admin: AdminDep, id: UUID) -> None:
    await devices.revoke_device(session, member=admin, device_record_id=id)


@router.get("/me/devices")
async def list_own_devices(session: SessionDep, identity: IdentityDep, page: PageDep) -> Page[DeviceView]:
    return await devices.list_devices(session, identity=identity, page=page, member_id=identity.member.id)


@router.post("/me/devices/{id}/revoke", status_code=204)
async def revoke_own_device(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await devices.revoke_device(session, member=member, device_record_id=id)
