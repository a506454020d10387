"""Emails about notifications that stay unread. They hold counts only, never a title, a name or a preview."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from uuid import UUID

import structlog
from aiosmtplib import SMTPException, SMTPRecipientsRefused
from sqlalchemy import select, update

from crewday.core.clock import get_current_time
from crewday.core.context import ServerContext
from crewday.core.session import ServiceSession
from crewday.core.smtp import MIN_PERMANENT_SMTP_CODE, create_smtp_client
from crewday.core.translations import Language, translate_message
from crewday.notifications.models import Notification, NotificationType
from crewday.notifications.preferences import get_preferences
from crewday.organization.models import Member, MemberStatus

logger = structlog.get_logger()

RETRY_DELAY = timedelta(minutes=10)
# Every other notification with an `email_due_at` is an approval request.
COUNT_MESSAGE_KEYS = {
    NotificationType.MENTION: "unread_email_mentions",
    NotificationType.DEVICE: "unread_email_devices",
}


@dataclass(frozen=True)
class UnreadEmail:
    recipient: str
    language: Language
    notifications: Sequence[Notification]


async def send_unread_emails(context: ServerContext) -> None:
    due_member_ids = select(Notification.member_id).where(Notification.email_due_at <= get_current_time()).distinct()
    async with context.open_read_session() as session:
        member_ids = (await session.scalars(due_member_ids)).all()
    for member_id in member_ids:
        # The claim commits first, so that a slow SMTP server holds no lock that a read mark would wait for.
        async with context.begin_transaction() as session:
            email = await claim_unread_email(session, member_id)
        if email and context.settings.smtp_url:
            error = await deliver_email(context, context.settings.smtp_url, email)
            # Runs that keep waiting for a stalled server would overlap and take the threads of scheduled mail.
            if isinstance(error, TimeoutError):
                return


async def claim_unread_email(session: ServiceSession, member_id: UUID) -> UnreadEmail | None:
    """Clear the member's due notifications, and return the email for them if one is to be sent."""
    now = get_current_time()
    preferences = await get_preferences(session, member_id)
    if preferences.is_quiet_at(now):
        return None
    statement = select(Notification).where(Notification.member_id == member_id, Notification.email_due_at.is_not(None))
    scheduled = (await session.scalars(statement.with_for_update(skip_locked=True))).all()
    due = {item for item in scheduled if item.email_due_at and item.email_due_at <= now}
    unread = [item for item in scheduled if not item.read and item.type not in preferences.muted_types]
    is_email_due = not due.isdisjoint(unread)
    # An email also covers the notifications that are not due yet, so a member gets at most one per delay.
    for notification in scheduled if is_email_due else due:
        notification.email_due_at = None
    member = await session.get_one(Member, member_id)
    if is_email_due and preferences.email_enabled and member.email and member.status is MemberStatus.ACTIVE:
        return UnreadEmail(member.email, preferences.language, unread)
    return None


def build_message(email: UnreadEmail, sender: str) -> EmailMessage:
    counts = Counter(COUNT_MESSAGE_KEYS.get(item.type, "unread_email_approvals") for item in email.notifications)
    lines = [translate_message(key, email.language, {"count": count}) for key, count in sorted(counts.items())]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.recipient
    message["Subject"] = translate_message("unread_email_subject", email.language, {"count": counts.total()})
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(translate_message("unread_email_body", email.language, {"counts": "\n".join(lines)}))
    return message


def is_permanent_refusal(error: Exception) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and error.recipients[0].code >= MIN_PERMANENT_SMTP_CODE


async def deliver_email(context: ServerContext, smtp_url: str, email: UnreadEmail) -> Exception | None:
    """Return the failure, if any, after scheduling its retry."""
    try:
        async with create_smtp_client(smtp_url) as client:
            await client.send_message(build_message(email, context.settings.mail_from))
    except (SMTPException, OSError) as error:
        logger.warning("unread_email_failed", member_id=str(email.notifications[0].member_id), cause=str(error))
        if not is_permanent_refusal(error):
            await reschedule_email(context, email)
        return error
    return None


async def reschedule_email(context: ServerContext, email: UnreadEmail) -> None:
    async with context.begin_transaction() as session:
        await session.execute(
            update(Notification)
            .where(Notification.id.in_([notification.id for notification in email.notifications]))
            .values(email_due_at=get_current_time() + RETRY_DELAY)
        )
