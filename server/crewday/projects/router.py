from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from crewday.auth.dependencies import AdminDep, MemberDep
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.projects import membership, queries, service
from crewday.projects.models import ProjectStatus
from crewday.projects.schemas import (
    ProjectCreate,
    ProjectMembersAdd,
    ProjectOwnership,
    ProjectTransfer,
    ProjectUpdate,
    ProjectView,
)

router = APIRouter(tags=[Resource.PROJECTS])


@router.get("/projects")
async def list_projects(
    session: SessionDep, member: MemberDep, page: PageDep, status: ProjectStatus = ProjectStatus.ACTIVE
) -> Page[ProjectView]:
    return await queries.list_projects(session, member=member, status=status, page=page)


@router.post("/projects", status_code=201)
async def create_project(session: SessionDep, member: MemberDep, body: ProjectCreate) -> ProjectView:
    return await service.create_project(session, member=member, body=body)


@router.get("/projects/{id}")
async def get_project(session: SessionDep, member: MemberDep, id: UUID) -> ProjectView:
    return await queries.get_project(session, member=member, project_id=id)


@router.put("/projects/{id}")
async def update_project(session: SessionDep, member: MemberDep, id: UUID, body: ProjectUpdate) -> ProjectView:
    return await service.update_project(session, member=member, project_id=id, body=body)


@router.post("/projects/{id}/close")
async def close_project(session: SessionDep, member: MemberDep, id: UUID) -> ProjectView:
    return await service.set_project_status(session, member=member, project_id=id, status=ProjectStatus.CLOSED)


@router.post("/projects/{id}/reopen")
async def reopen_project(session: SessionDep, member: MemberDep, id: UUID) -> ProjectView:
    return await service.set_project_status(session, member=member, project_id=id, status=ProjectStatus.ACTIVE)


@router.post("/projects/{id}/members")
async def add_project_members(session: SessionDep, member: MemberDep, id: UUID, body: ProjectMembersAdd) -> ProjectView:
    await membership.add_project_members(session, member=member, project_id=id, member_ids=body.member_ids)
    return await queries.get_project(session, member=member, project_id=id)


@router.delete("/projects/{id}/members/{memberId}", status_code=204)
async def remove_project_member(
    session: SessionDep, member: MemberDep, id: UUID, member_id: Annotated[UUID, Path(alias="memberId")]
) -> None:
    await membership.remove_project_member(session, member=member, project_id=id, member_id=member_id)


@router.post("/projects/{id}/transfer")
async def transfer_project(session: SessionDep, member: MemberDep, id: UUID, body: ProjectTransfer) -> ProjectOwnership:
    project = await membership.transfer_project(session, member=member, project_id=id, owner_id=body.owner_id)
    return await queries.get_ownership(session, project)


@router.get("/project-ownerships")
async def list_project_ownerships(session: SessionDep, admin: AdminDep, page: PageDep) -> Page[ProjectOwnership]:
    return await queries.list_ownerships(session, admin=admin, page=page)
