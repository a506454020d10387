import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, PlainSerializer, StringConstraints

from crewday.approvals.models import ApprovalEventKind, ApprovalFormType, ApprovalState, ApprovalStepState
from crewday.core.replay import RevisionInput
from crewday.core.rich_text import RichText
from crewday.core.schemas import ApiModel, CalendarDate, Line, PlainText
from crewday.files.schemas import AttachmentsInput, AttachmentsView
from crewday.organization.models import MemberStatus
from crewday.organization.schemas import MemberSummary

MAX_STEP_COUNT = 20


def format_amount(amount: Decimal) -> str:
    """Avoid the exponent that `str` writes for some values, such as 1E+4."""
    return f"{amount:f}"


# 15 digits survive conversion to a double, which is how clients pass an amount to a number formatter.
AmountInput = Annotated[Decimal, Field(gt=0, max_digits=15, decimal_places=3)]
AmountOutput = Annotated[Decimal, PlainSerializer(format_amount, when_used="json")]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$", max_length=3)]


class ApprovalBox(StrEnum):
    TO_APPROVE = "toApprove"
    DRAFTED = "drafted"
    IN_PROGRESS = "inProgress"
    COMPLETED = "completed"
    REJECTED = "rejected"


class ApprovalContent(AttachmentsInput):
    form_type: ApprovalFormType
    title: Line = ""
    body: RichText = ""
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    amount: AmountInput | None = None
    currency: CurrencyCode | None = None
    approver_ids: list[UUID] = Field(default=[], max_length=MAX_STEP_COUNT)
    state: Literal[ApprovalState.DRAFT, ApprovalState.IN_PROGRESS]


class ApprovalCreate(ApprovalContent):
    id: UUID = Field(default_factory=uuid4)


class ApprovalUpdate(ApprovalContent, RevisionInput):
    pass


class ApprovalAction(ApiModel):
    action: Literal["approve", "reject", "withdraw"]
    comment: PlainText | None = None


class StepReassignment(ApiModel):
    approver_id: UUID


class StepHandover(StepReassignment):
    comment: PlainText | None = None


class StepReassignmentResult(ApiModel):
    reassigned_count: int
    skipped_count: int


class ApproverWorkload(ApiModel):
    approver: MemberSummary
    status: MemberStatus
    pending_count: int
    waiting_count: int


class ApprovalHeader(ApiModel):
    id: UUID
    number: str | None
    form_type: ApprovalFormType
    title: str
    drafter_id: UUID
    drafter: MemberSummary
    start_date: dt.date | None
    end_date: dt.date | None
    amount: AmountOutput | None
    currency: str | None
    approver_ids: list[UUID]
    state: ApprovalState
    current_step: int
    revision: int
    created_at: dt.datetime
    updated_at: dt.datetime
    submitted_at: dt.datetime | None


class ApprovalSummary(ApprovalHeader):
    current_approver: MemberSummary | None


class ApprovalStepView(ApiModel):
    doc_id: UUID
    order: int
    approver_id: UUID
    approver: MemberSummary
    state: ApprovalStepState
    comment: str | None
    acted_at: dt.datetime | None


class ApprovalEventView(ApiModel):
    id: UUID
    kind: ApprovalEventKind
    actor: MemberSummary
    step_order: int | None
    previous_approver: MemberSummary | None
    new_approver: MemberSummary | None
    comment: str | None
    created_at: dt.datetime


class ApprovalView(AttachmentsView, ApprovalHeader):
    body: str
    department_name: str | None
    reader_ids: list[UUID]
    steps: list[ApprovalStepView]
    history: list[ApprovalEventView]


class ApprovalBoxCounts(ApiModel):
    to_approve: int
    drafted: int
    in_progress: int
    completed: int
    rejected: int


class ApprovalOverview(ApiModel):
    counts: ApprovalBoxCounts
    # From the member's latest submissions.
    last_approver_ids: dict[ApprovalFormType, list[UUID] | None]
    last_currency: str | None
