"""Giving an undecided step to another member, by its approver or by an admin."""

from uuid import UUID

from sqlalchemy import Select, func, select

from crewday.approvals.access import lock_visible_approval
from crewday.approvals.models import (
    ApprovalDoc,
    ApprovalEvent,
    ApprovalEventKind,
    ApprovalState,
    ApprovalStep,
    ApprovalStepState,
)
from crewday.approvals.publishing import index_approval, notify_reader, record_event, request_decision
from crewday.approvals.queries import get_approval
from crewday.approvals.schemas import (
    ApprovalView,
    ApproverWorkload,
    StepHandover,
    StepReassignment,
    StepReassignmentResult,
)
from crewday.approvals.validation import require_in_progress, validate_line
from crewday.core.errors import ForbiddenError
from crewday.core.members import CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import fetch_scalar_or_404
from crewday.core.session import ServiceSession
from crewday.notifications.delivery import mark_source_read
from crewday.organization.audit import record_audit_entry
from crewday.organization.models import Member, MemberStatus
from crewday.organization.queries import build_member_summary, require_active_members, select_visible_members


def select_open_steps(org_id: UUID) -> Select[ApprovalStep]:
    """Select the pending and waiting steps of the documents in progress."""
    return (
        select(ApprovalStep)
        .join_from(ApprovalStep, ApprovalDoc)
        .where(
            ApprovalDoc.org_id == org_id,
            ApprovalDoc.state == ApprovalState.IN_PROGRESS,
            ApprovalStep.acted_at.is_(None),
        )
    )


async def find_open_step(session: ServiceSession, approval: ApprovalDoc, approver_id: UUID) -> ApprovalStep | None:
    statement = select_open_steps(approval.org_id).where(
        ApprovalStep.doc_id == approval.id, ApprovalStep.approver_id == approver_id
    )
    return (await session.scalars(statement)).one_or_none()


async def load_approver_ids(session: ServiceSession, approval: ApprovalDoc) -> list[UUID]:
    return list(await session.scalars(select(ApprovalStep.approver_id).where(ApprovalStep.doc_id == approval.id)))


async def load_new_approver(session: ServiceSession, org_id: UUID, member_id: UUID) -> Member:
    await require_active_members(session, org_id=org_id, member_ids=[member_id], field="approverId")
    return await session.get_one(Member, member_id)


async def transfer_step(
    session: ServiceSession, approval: ApprovalDoc, step: ApprovalStep, new_approver: Member, event: ApprovalEvent
) -> None:
    """Give `step` to `new_approver` and record that as `event`. The previous approver remains a reader."""
    await mark_source_read(session, [step.approver_id], approval.target)
    event.step_order = step.order
    event.previous_approver_id = step.approver_id
    event.new_approver_id = step.approver_id = new_approver.id
    if new_approver.id not in approval.reader_ids:
        approval.reader_ids = [*approval.reader_ids, new_approver.id]
    record_event(session, approval, event)
    await index_approval(session, approval)
    await notify_reader(session, approval, approval.drafter_id, "notice_approver_changed", name=new_approver.name)
    if step.state is ApprovalStepState.PENDING:
        await request_decision(session, approval, new_approver.id)


async def pass_step(
    session: ServiceSession, *, member: CurrentMember, approval_id: UUID, body: StepHandover
) -> ApprovalView:
    approval = await lock_visible_approval(session, member, approval_id)
    require_in_progress(approval)
    step = await find_open_step(session, approval, member.id)
    if step is None:
        raise ForbiddenError("approval_no_open_step", approval_id=approval_id, member_id=member.id)
    new_approver = await load_new_approver(session, member.org_id, body.approver_id)
    approver_ids = [*await load_approver_ids(session, approval), new_approver.id]
    validate_line(approver_ids, drafter_id=approval.drafter_id, field="approverId")
    event = ApprovalEvent(kind=ApprovalEventKind.PASSED, actor_id=member.id, comment=body.comment or None)
    await transfer_step(session, approval, step, new_approver, event)
    return await get_approval(session, member=member, approval_id=approval_id)


async def reassign_steps(
    session: ServiceSession, *, admin: CurrentMember, approver_id: UUID, body: StepReassignment
) -> StepReassignmentResult:
    """Transfer the open steps of `approver_id`. Skip a document that the new approver drafted or has a step in."""
    approver = await fetch_scalar_or_404(session, select_visible_members(admin).where(Member.id == approver_id))
    if body.approver_id == admin.id:
        # Otherwise an admin could read any document in progress by taking one of its steps.
        raise ForbiddenError("approval_reassigned_to_self", field="approverId")
    new_approver = await load_new_approver(session, admin.org_id, body.approver_id)

    result = StepReassignmentResult(reassigned_count=0, skipped_count=0)
    for approval in await lock_open_approvals(session, approver):
        step = await find_open_step(session, approval, approver.id)
        if step is None:
            # It was decided or transferred while this request waited for the lock.
            continue
        if new_approver.id in [approval.drafter_id, *await load_approver_ids(session, approval)]:
            result.skipped_count += 1
            continue
        event = ApprovalEvent(kind=ApprovalEventKind.REASSIGNED, actor_id=admin.id)
        await transfer_step(session, approval, step, new_approver, event)
        result.reassigned_count += 1

    if result.reassigned_count:
        names = {"name": approver.name, "new_name": new_approver.name}
        record_audit_entry(session, "audit_approvals_reassigned", org_id=admin.org_id, actor_id=admin.id, **names)
    return result


async def lock_open_approvals(session: ServiceSession, approver: Member) -> list[ApprovalDoc]:
    open_steps = select_open_steps(approver.org_id).where(ApprovalStep.approver_id == approver.id)
    statement = (
        select(ApprovalDoc)
        .where(ApprovalDoc.id.in_(open_steps.with_only_columns(ApprovalStep.doc_id)))
        # Concurrent reassignments lock rows in the same order, so they cannot deadlock.
        .order_by(ApprovalDoc.id)
        .with_for_update(key_share=True)
    )
    return list(await session.scalars(statement))


async def list_workloads(session: ServiceSession, *, admin: CurrentMember, page: PageRequest) -> Page[ApproverWorkload]:
    """List the members who have open steps, disabled ones first. It reveals nothing about the documents."""
    statement = (
        select_open_steps(admin.org_id)
        .join(Member, Member.id == ApprovalStep.approver_id)
        .with_only_columns(
            build_member_summary().label("approver"),
            Member.status,
            func.count().filter(ApprovalStep.state == ApprovalStepState.PENDING).label("pending_count"),
            func.count().filter(ApprovalStep.state == ApprovalStepState.WAITING).label("waiting_count"),
        )
        .group_by(Member.id)
    )
    is_active = Member.status == MemberStatus.ACTIVE
    query = PagedQuery(ApproverWorkload, statement, sort_keys=[is_active, Member.name, Member.id], is_descending=False)
    return await query.fetch_page(session, page)
