import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Base, DraftableRecord, Record
from crewday.core.targets import Target, TargetType
from crewday.organization.models import Member, Organization


class ApprovalFormType(StrEnum):
    GENERAL = "general"
    LEAVE = "leave"
    EXPENSE = "expense"
    PURCHASE = "purchase"

    @property
    def has_dates(self) -> bool:
        return self is ApprovalFormType.LEAVE

    @property
    def has_amount(self) -> bool:
        return self in {ApprovalFormType.EXPENSE, ApprovalFormType.PURCHASE}


class ApprovalState(StrEnum):
    DRAFT = "draft"
    IN_PROGRESS = "inProgress"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class ApprovalStepState(StrEnum):
    WAITING = "waiting"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class ApprovalEventKind(StrEnum):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    PASSED = "passed"
    REASSIGNED = "reassigned"


class ApprovalDoc(DraftableRecord):
    """Its row lock also guards its steps and events."""

    __tablename__ = "approval_docs"
    __table_args__ = (
        Index(None, "reader_ids", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(None, "drafter_id", "form_type", "submitted_at"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    drafter_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    number: Mapped[str | None]
    form_type: Mapped[ApprovalFormType]
    title: Mapped[str]
    body: Mapped[str]
    start_date: Mapped[dt.date | None]
    end_date: Mapped[dt.date | None]
    amount: Mapped[Decimal | None]
    currency: Mapped[str | None]
    # The line as the drafter built it. Passing or reassigning a step changes only the step.
    approver_ids: Mapped[list[UUID]]
    # The drafter and, once it is submitted, everyone who holds or has held a step.
    reader_ids: Mapped[list[UUID]]
    state: Mapped[ApprovalState]
    # The `order` of the last step that the document reached; 0 for a draft.
    current_step: Mapped[int] = mapped_column(default=0)
    submitted_at: Mapped[dt.datetime | None]

    @property
    def target(self) -> Target:
        return Target(TargetType.APPROVAL, self.id)


class ApprovalStep(Base):
    """A draft has no steps. `order` starts at 1."""

    __tablename__ = "approval_steps"
    __table_args__ = (Index("ix_approval_steps_undecided", "approver_id", postgresql_where=text("acted_at IS NULL")),)

    doc_id: Mapped[UUID] = mapped_column(ForeignKey(ApprovalDoc.id), primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    approver_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    state: Mapped[ApprovalStepState]
    comment: Mapped[str | None]
    acted_at: Mapped[dt.datetime | None]


class ApprovalEvent(Record):
    """An entry in the history of a document. The approvers are set only when a step is passed or reassigned."""

    __tablename__ = "approval_events"

    doc_id: Mapped[UUID] = mapped_column(ForeignKey(ApprovalDoc.id), index=True)
    kind: Mapped[ApprovalEventKind]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    step_order: Mapped[int | None]
    previous_approver_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id))
    new_approver_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id))
    comment: Mapped[str | None]


class ApprovalCounter(Base):
    """The last document number that an organization issued in a year."""

    __tablename__ = "approval_counters"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id), primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    last_number: Mapped[int]
