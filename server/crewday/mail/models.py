from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Base, DraftableRecord
from crewday.core.targets import Target, TargetType
from crewday.organization.models import Member, Organization


class MailState(StrEnum):
    DRAFT = "draft"
    AWAITING_APPROVAL = "awaitingApproval"
    SCHEDULED = "scheduled"
    SENT = "sent"
    REJECTED = "rejected"


class DeliveryState(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"
    # The SMTP server answered with a permanent error.
    REFUSED = "refused"
    # Temporary errors lasted for the whole retry period.
    EXPIRED = "expired"


class Mail(DraftableRecord):
    __tablename__ = "mails"
    __table_args__ = (
        Index("ix_mails_unsent", "from_id", postgresql_where=text("sent_at IS NULL")),
        Index("ix_mails_unsent_by_approver", "approver_id", postgresql_where=text("sent_at IS NULL")),
        Index("ix_mails_unsent_by_time", "send_at", postgresql_where=text("sent_at IS NULL")),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    from_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    # As typed. Those of a draft need not be valid.
    to: Mapped[list[str]]
    cc: Mapped[list[str]]
    subject: Mapped[str]
    body: Mapped[str]
    # Empty for secure mail.
    preview: Mapped[str]
    secure: Mapped[bool]
    send_at: Mapped[datetime | None]
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id))
    forwarded_mail_id: Mapped[UUID | None]
    state: Mapped[MailState]
    # Kept while the sender revises a rejected mail.
    rejection_reason: Mapped[str | None]
    sent_at: Mapped[datetime | None]

    @property
    def target(self) -> Target:
        return Target(TargetType.MAIL, self.id)

    @property
    def is_editable(self) -> bool:
        return self.state in {MailState.DRAFT, MailState.REJECTED}

    @property
    def approver_ids(self) -> list[UUID]:
        return [self.approver_id] if self.approver_id else []


class MailRecipient(Base):
    """An entry of To or Cc, resolved when the mail was last saved. It gives no access to the mail."""

    __tablename__ = "mail_recipients"

    mail_id: Mapped[UUID] = mapped_column(ForeignKey(Mail.id, ondelete="CASCADE"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    is_cc: Mapped[bool]
    address: Mapped[str]
    # None for an outside address.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id))


class MailCopy(Base):
    """A member's access to a sent mail. The copy of an approver who is not a recipient is in neither box."""

    __tablename__ = "mail_copies"
    __table_args__ = (
        Index("ix_mail_copies_inbox", "member_id", "sent_at", "mail_id", postgresql_where=text("is_in_inbox")),
        Index("ix_mail_copies_sent", "member_id", "sent_at", "mail_id", postgresql_where=text("is_in_sent")),
        Index("ix_mail_copies_unread", "member_id", postgresql_where=text("is_unread")),
    )

    mail_id: Mapped[UUID] = mapped_column(ForeignKey(Mail.id, ondelete="CASCADE"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True)
    is_in_inbox: Mapped[bool]
    is_in_sent: Mapped[bool]
    is_unread: Mapped[bool]
    # Repeats the mail's sort key, so that one index serves a box.
    sent_at: Mapped[datetime]


class MailDelivery(Base):
    """The SMTP delivery of a sent mail to one outside address."""

    __tablename__ = "mail_deliveries"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),)

    mail_id: Mapped[UUID] = mapped_column(ForeignKey(Mail.id, ondelete="CASCADE"), primary_key=True)
    address: Mapped[str] = mapped_column(primary_key=True)
    state: Mapped[DeliveryState] = mapped_column(default=DeliveryState.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # None once the state is final.
    next_attempt_at: Mapped[datetime | None]
    server_reply: Mapped[str] = mapped_column(default="")
