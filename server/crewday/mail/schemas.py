from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from crewday.core.limits import MAX_RECIPIENT_COUNT
from crewday.core.replay import RevisionInput
from crewday.core.rich_text import RichText
from crewday.core.schemas import ApiModel, Instant, Line, RequiredLine, RequiredPlainText
from crewday.files.schemas import AttachmentsInput, AttachmentsView
from crewday.mail.models import DeliveryState, MailState
from crewday.organization.schemas import MemberSummary

Addresses = Annotated[list[RequiredLine], Field(max_length=MAX_RECIPIENT_COUNT)]


class MailBox(StrEnum):
    INBOX = "inbox"
    SENT = "sent"
    SCHEDULED = "scheduled"
    AWAITING_APPROVAL = "awaitingApproval"
    DRAFTS = "drafts"


class MailContent(AttachmentsInput):
    to: Addresses = []
    cc: Addresses = []
    subject: Line = ""
    body: RichText = ""
    secure: bool = False
    send_at: Instant | None = None
    approver_id: UUID | None = None
    forwarded_mail_id: UUID | None = None
    is_draft: bool


class MailCreate(MailContent):
    id: UUID = Field(default_factory=uuid4)


class MailUpdate(MailContent, RevisionInput):
    pass


class MailDecision(ApiModel):
    revision: int | None = Field(default=None, ge=1, description="The revision that the approver has read.")


class MailRejection(MailDecision):
    reason: RequiredPlainText


class MailReadMark(ApiModel):
    is_read: bool


class MailHeader(ApiModel):
    id: UUID
    from_id: UUID
    sender: MemberSummary
    to: list[str]
    cc: list[str]
    subject: str
    secure: bool
    send_at: datetime | None
    approver_id: UUID | None
    approver: MemberSummary | None
    state: MailState
    rejection_reason: str | None
    revision: int
    updated_at: datetime
    sent_at: datetime | None
    is_unread: bool


class MailSummary(MailHeader):
    preview: str
    recipient_names: list[str] = Field(description="The first few. An outside recipient is named by address.")
    attachment_count: int
    has_failed_delivery: bool


class MailRecipientView(ApiModel):
    address: str
    is_cc: bool
    member: MemberSummary | None


class MailDeliveryView(ApiModel):
    address: str
    state: DeliveryState
    attempt_count: int
    server_reply: str


class MailView(AttachmentsView, MailHeader):
    body: str
    from_address: str
    forwarded_mail_id: UUID | None
    is_in_inbox: bool
    is_in_sent: bool
    recipients: list[MailRecipientView]
    deliveries: list[MailDeliveryView] = Field(description="Empty for everyone but the sender.")


class MailOverview(ApiModel):
    unread_count: int
    scheduled_count: int
    awaiting_approval_count: int
    to_approve_count: int
    draft_count: int
    can_send_outside: bool


class PageSize(ApiModel):
    width: float
    height: float


class SecurePageList(ApiModel):
    pages: list[PageSize]
