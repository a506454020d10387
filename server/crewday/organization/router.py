from uuid import UUID

from fastapi import APIRouter, Response

from crewday.auth.dependencies import AdminDep, MemberDep, SessionlessAdminDep
from crewday.core.dependencies import LanguageDep, SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.organization import audit, departments, directory, members, profile, service, time_zones
from crewday.organization.models import MemberStatus
from crewday.organization.schemas import (
    AuditEntryView,
    CompanyDirectory,
    DepartmentCreate,
    DepartmentUpdate,
    DepartmentView,
    MemberAccount,
    MemberCreate,
    MemberUpdate,
    OrganizationUpdate,
    OrganizationView,
    PasswordReset,
    ProfilePhones,
    ProfilePhoto,
)

router = APIRouter(tags=[Resource.ORGANIZATION])


@router.get("/directory", response_model=CompanyDirectory)
async def get_directory(session: SessionDep, member: MemberDep) -> Response:
    return Response(await directory.fetch_directory_json(session, member=member), media_type="application/json")


@router.put("/me/phones", status_code=204)
async def set_profile_phones(session: SessionDep, member: MemberDep, body: ProfilePhones) -> None:
    await profile.set_phones(session, member=member, phones=body.phones)


@router.put("/me/photo", status_code=204)
async def set_profile_photo(session: SessionDep, member: MemberDep, body: ProfilePhoto) -> None:
    await profile.set_photo(session, member=member, file_id=body.file_id)


@router.put("/organization")
async def update_organization(session: SessionDep, admin: AdminDep, body: OrganizationUpdate) -> OrganizationView:
    return OrganizationView.model_validate(await service.update_organization(session, admin=admin, body=body))


@router.get("/time-zones")
async def list_time_zones(admin: AdminDep) -> Page[time_zones.TimeZoneView]:
    return time_zones.list_time_zones()


@router.get("/audit-entries")
async def list_audit_entries(
    session: SessionDep, admin: AdminDep, page: PageDep, language: LanguageDep
) -> Page[AuditEntryView]:
    return await audit.list_audit_entries(session, admin=admin, page=page, language=language)


@router.post("/members", status_code=201)
async def create_member(session: SessionDep, admin: SessionlessAdminDep, body: MemberCreate) -> MemberAccount:
    return MemberAccount.model_validate(await members.create_member(session, admin=admin, body=body))


@router.patch("/members/{id}")
async def update_member(session: SessionDep, admin: AdminDep, id: UUID, body: MemberUpdate) -> MemberAccount:
    return MemberAccount.model_validate(await members.update_member(session, admin=admin, member_id=id, body=body))


@router.post("/members/{id}/disable", status_code=204)
async def disable_member(session: SessionDep, admin: AdminDep, id: UUID) -> None:
    await members.set_member_status(session, admin=admin, member_id=id, status=MemberStatus.DISABLED)


@router.post("/members/{id}/enable", status_code=204)
async def enable_member(session: SessionDep, admin: AdminDep, id: UUID) -> None:
    await members.set_member_status(session, admin=admin, member_id=id, status=MemberStatus.ACTIVE)


@router.post("/members/{id}/reset-password", status_code=204)
async def reset_member_password(session: SessionDep, admin: SessionlessAdminDep, id: UUID, body: PasswordReset) -> None:
    await members.reset_member_password(session, admin=admin, member_id=id, password=body.password)


@router.post("/departments", status_code=201)
async def create_department(session: SessionDep, admin: AdminDep, body: DepartmentCreate) -> DepartmentView:
    return DepartmentView.model_validate(await departments.create_department(session, admin=admin, body=body))


@router.patch("/departments/{id}")
async def update_department(session: SessionDep, admin: AdminDep, id: UUID, body: DepartmentUpdate) -> DepartmentView:
    department = await departments.update_department(session, admin=admin, dept_id=id, body=body)
    return DepartmentView.model_validate(department)


@router.delete("/departments/{id}", status_code=204)
async def delete_department(session: SessionDep, admin: AdminDep, id: UUID) -> None:
    await departments.delete_department(session, admin=admin, dept_id=id)
