from fastapi import APIRouter

from crewday.auth.dependencies import AdminDep, MemberDep
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page
from crewday.organization import departments, members, service, time_zones
from crewday.organization.schemas import (
    CompanyDirectory,
    DepartmentCreate,
    DepartmentView,
    MemberAccount,
    MemberCreate,
)

router = APIRouter(tags=[Resource.ORGANIZATION])


@router.get("/directory")
async def get_directory(session: SessionDep, member: MemberDep) -> CompanyDirectory:
    return await service.get_directory(session, member=member)


@router.get("/time-zones")
async def list_time_zones(admin: AdminDep) -> Page[time_zones.TimeZoneView]:
    return time_zones.list_time_zones()


@router.post("/members", status_code=201)
async def create_member(session: SessionDep, admin: AdminDep, body: MemberCreate) -> MemberAccount:
    return MemberAccount.model_validate(await members.create_member(session, admin=admin, body=body))


@router.post("/departments", status_code=201)
async def create_department(session: SessionDep, admin: AdminDep, body: DepartmentCreate) -> DepartmentView:
    return DepartmentView.model_validate(await departments.create_department(session, admin=admin, body=body))
