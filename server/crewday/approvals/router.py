from uuid import UUID

from fastapi import APIRouter

from crewday.approvals import drafts, handover, queries, workflow
from crewday.approvals.schemas import (
    ApprovalAction,
    ApprovalBox,
    ApprovalCreate,
    ApprovalOverview,
    ApprovalSummary,
    ApprovalUpdate,
    ApprovalView,
    ApproverWorkload,
    StepHandover,
    StepReassignment,
    StepReassignmentResult,
)
from crewday.auth.dependencies import AdminDep, MemberDep
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep

router = APIRouter(tags=[Resource.APPROVALS])


@router.get("/approvals")
async def list_approvals(
    session: SessionDep, member: MemberDep, page: PageDep, box: ApprovalBox = ApprovalBox.TO_APPROVE
) -> Page[ApprovalSummary]:
    return await queries.list_approvals(session, member=member, box=box, page=page)


@router.get("/approvals/overview")
async def get_approval_overview(session: SessionDep, member: MemberDep) -> ApprovalOverview:
    return await queries.get_overview(session, member=member)


@router.post("/approvals", status_code=201)
async def create_approval(session: SessionDep, member: MemberDep, body: ApprovalCreate) -> ApprovalView:
    return await drafts.create_approval(session, member=member, body=body)


@router.get("/approvals/{id}")
async def get_approval(session: SessionDep, member: MemberDep, id: UUID) -> ApprovalView:
    return await queries.get_approval(session, member=member, approval_id=id)


@router.put("/approvals/{id}")
async def update_approval(session: SessionDep, member: MemberDep, id: UUID, body: ApprovalUpdate) -> ApprovalView:
    return await drafts.update_draft(session, member=member, approval_id=id, body=body)


@router.delete("/approvals/{id}", status_code=204)
async def delete_approval(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await drafts.delete_draft(session, member=member, approval_id=id)


@router.post("/approvals/{id}/act")
async def act_on_approval(session: SessionDep, member: MemberDep, id: UUID, body: ApprovalAction) -> ApprovalView:
    return await workflow.act_on_approval(session, member=member, approval_id=id, body=body)


@router.post("/approvals/{id}/pass")
async def pass_approval_step(session: SessionDep, member: MemberDep, id: UUID, body: StepHandover) -> ApprovalView:
    return await handover.pass_step(session, member=member, approval_id=id, body=body)


@router.get("/approvers")
async def list_approver_workloads(session: SessionDep, admin: AdminDep, page: PageDep) -> Page[ApproverWorkload]:
    return await handover.list_workloads(session, admin=admin, page=page)


@router.post("/approvers/{id}/reassign")
async def reassign_approval_steps(
    session: SessionDep, admin: AdminDep, id: UUID, body: StepReassignment
) -> StepReassignmentResult:
    return await handover.reassign_steps(session, admin=admin, approver_id=id, body=body)
