from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, and_, bindparam, func, select
from sqlalchemy.orm import aliased

from crewday.approvals.access import select_visible_approvals
from crewday.approvals.models import ApprovalDoc, ApprovalEvent, ApprovalFormType, ApprovalState, ApprovalStep
from crewday.approvals.schemas import (
    ApprovalBox,
    ApprovalEventView,
    ApprovalHeader,
    ApprovalOverview,
    ApprovalStepView,
    ApprovalSummary,
    ApprovalView,
)
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import (
    AnySelect,
    build_json_array,
    build_json_object,
    build_view_object,
    fetch_model_or_404,
    get_view_columns,
)
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.files.attachments import select_attachments
from crewday.organization.queries import select_department_name, select_member_summary

OwnSubmission = aliased(ApprovalDoc, name="own_submission")

CURRENT_APPROVER_ID = (
    select(ApprovalStep.approver_id)
    .where(ApprovalStep.doc_id == ApprovalDoc.id, ApprovalStep.order == ApprovalDoc.current_step)
    .correlate(ApprovalDoc)
    .scalar_subquery()
)
IS_IN_PROGRESS = ApprovalDoc.state == ApprovalState.IN_PROGRESS

BOX_CONDITIONS = {
    ApprovalBox.TO_APPROVE: and_(IS_IN_PROGRESS, BOUND_MEMBER.id == CURRENT_APPROVER_ID),
    ApprovalBox.DRAFTED: and_(
        ApprovalDoc.drafter_id == BOUND_MEMBER.id, ApprovalDoc.state.in_([ApprovalState.DRAFT, ApprovalState.WITHDRAWN])
    ),
    ApprovalBox.IN_PROGRESS: IS_IN_PROGRESS,
    ApprovalBox.COMPLETED: ApprovalDoc.state == ApprovalState.APPROVED,
    ApprovalBox.REJECTED: ApprovalDoc.state == ApprovalState.REJECTED,
}


def select_headers() -> AnySelect:
    return select_visible_approvals(BOUND_MEMBER).with_only_columns(
        *get_view_columns(ApprovalDoc, ApprovalHeader), select_member_summary(ApprovalDoc.drafter_id).label("drafter")
    )


@cache
def build_list_query(box: ApprovalBox) -> PagedQuery[ApprovalSummary]:
    current_approver = select_member_summary(CURRENT_APPROVER_ID).label("current_approver")
    statement = select_headers().add_columns(current_approver).where(BOX_CONDITIONS[box])
    return PagedQuery(ApprovalSummary, statement, sort_keys=[ApprovalDoc.updated_at, ApprovalDoc.id])


def select_steps() -> ScalarSelect[Any]:
    step = build_view_object(
        ApprovalStep,
        ApprovalStepView,
        approver=select_member_summary(ApprovalStep.approver_id),
    )
    steps = build_json_array(step, ApprovalStep.order)
    return select(steps).where(ApprovalStep.doc_id == ApprovalDoc.id).scalar_subquery()


def select_history() -> ScalarSelect[Any]:
    event = build_view_object(
        ApprovalEvent,
        ApprovalEventView,
        actor=select_member_summary(ApprovalEvent.actor_id),
        previous_approver=select_member_summary(ApprovalEvent.previous_approver_id),
        new_approver=select_member_summary(ApprovalEvent.new_approver_id),
    )
    events = build_json_array(event, ApprovalEvent.created_at)
    return select(events).where(ApprovalEvent.doc_id == ApprovalDoc.id).scalar_subquery()


@cache
def build_detail_statement() -> AnySelect:
    return (
        select_headers()
        .where(ApprovalDoc.id == bindparam("approval_id"))
        .add_columns(
            ApprovalDoc.body,
            ApprovalDoc.reader_ids,
            select_department_name(ApprovalDoc.drafter_id).label("department_name"),
            select_attachments(TargetType.APPROVAL, ApprovalDoc.id).label("attachments"),
            select_steps().label("steps"),
            select_history().label("history"),
        )
    )


def select_last_submitted(column: SQLColumnExpression[Any], condition: ColumnElement[bool]) -> ScalarSelect[Any]:
    """Select `column` of the member's latest `OwnSubmission` that meets `condition`."""
    return (
        select(column)
        .where(OwnSubmission.drafter_id == BOUND_MEMBER.id, OwnSubmission.submitted_at.is_not(None), condition)
        .order_by(OwnSubmission.submitted_at.desc())
        .limit(1)
        .scalar_subquery()
    )


@cache
def build_overview_statement() -> AnySelect:
    counts = {box.value: func.count(ApprovalDoc.id).filter(condition) for box, condition in BOX_CONDITIONS.items()}
    last_approver_ids = {
        form_type.value: select_last_submitted(OwnSubmission.approver_ids, OwnSubmission.form_type == form_type)
        for form_type in ApprovalFormType
    }
    return select_visible_approvals(BOUND_MEMBER).with_only_columns(
        build_json_object(**counts).label("counts"),
        build_json_object(**last_approver_ids).label("last_approver_ids"),
        select_last_submitted(OwnSubmission.currency, OwnSubmission.currency.is_not(None)).label("last_currency"),
    )


async def list_approvals(
    session: ServiceSession, *, member: CurrentMember, box: ApprovalBox, page: PageRequest
) -> Page[ApprovalSummary]:
    return await build_list_query(box).fetch_page(session, page, member.bind_values)


async def get_approval(session: ServiceSession, *, member: CurrentMember, approval_id: UUID) -> ApprovalView:
    parameters = member.bind_values | {"approval_id": approval_id}
    return await fetch_model_or_404(session, ApprovalView, build_detail_statement(), parameters)


async def get_overview(session: ServiceSession, *, member: CurrentMember) -> ApprovalOverview:
    return await fetch_model_or_404(session, ApprovalOverview, build_overview_statement(), member.bind_values)
