"""The worker's delivery of sent mail to outside addresses."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

import structlog
from aiosmtplib import SMTPDataError, SMTPException, SMTPRecipientsRefused, SMTPSenderRefused
from obstore.exceptions import BaseError as ObjectStoreError
from sqlalchemy import func, select

from crewday.core.clock import get_current_time
from crewday.core.context import ServerContext
from crewday.core.frames import Resource
from crewday.core.rich_text import build_preview
from crewday.core.session import ServiceSession
from crewday.core.smtp import MIN_PERMANENT_SMTP_CODE, create_smtp_client
from crewday.mail.models import DeliveryState, Mail, MailDelivery
from crewday.mail.service import delete_unreferenced_mail
from crewday.mail.smtp_message import build_message, get_envelope_sender
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType

logger = structlog.get_logger()

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=2)
# With these delays, the attempts span two days.
MAX_ATTEMPT_COUNT = 31
TRY_DELIVERY_LOCK = select(func.pg_try_advisory_xact_lock(func.hashtext("mail_deliveries")))


@dataclass(frozen=True)
class DeliveryFailure:
    is_permanent: bool
    server_reply: str = ""


def parse_reply(code: int, message: str) -> DeliveryFailure:
    # A reply can hold NUL and undecodable bytes, which PostgreSQL cannot store.
    text = "".join(filter(str.isprintable, build_preview(message)))
    return DeliveryFailure(is_permanent=code >= MIN_PERMANENT_SMTP_CODE, server_reply=text)


async def deliver_outside_mails(context: ServerContext) -> None:
    is_due = MailDelivery.next_attempt_at <= get_current_time()
    next_due_mail = select(Mail).join(MailDelivery).where(is_due).order_by(MailDelivery.next_attempt_at).limit(1)
    while True:
        async with context.begin_transaction() as session:
            # One run sends at a time, so a stalled SMTP server cannot take the threads that scheduled mail needs.
            mail = await session.scalar(next_due_mail) if await session.scalar(TRY_DELIVERY_LOCK) else None
            if mail is None:
                return
            deliveries = await session.scalars(select(MailDelivery).where(MailDelivery.mail_id == mail.id, is_due))
            await attempt_deliveries(session, mail, deliveries.all())


async def attempt_deliveries(session: ServiceSession, mail: Mail, deliveries: Sequence[MailDelivery]) -> None:
    failures = await transmit_mail(session, mail, [delivery.address for delivery in deliveries])
    await session.refresh(mail, with_for_update=True)
    for delivery in deliveries:
        record_attempt(delivery, failures.get(delivery.address))
    if any(delivery.state in {DeliveryState.REFUSED, DeliveryState.EXPIRED} for delivery in deliveries):
        notice = Notice(NotificationType.MAIL, mail.target, "notice_mail_undelivered", preview=mail.subject)
        await notify_members(session, [mail.from_id], notice)
    session.queue_change([mail.from_id], Resource.MAIL)
    await session.flush()
    await delete_unreferenced_mail(session, mail)


async def transmit_mail(session: ServiceSession, mail: Mail, addresses: list[str]) -> dict[str, DeliveryFailure]:
    """Return the failures by address. The SMTP server has accepted the mail for every other address."""
    settings = session.context.settings
    if settings.smtp_url is None:
        return dict.fromkeys(addresses, DeliveryFailure(is_permanent=False))
    try:
        message = await build_message(session, mail)
        async with create_smtp_client(settings.smtp_url) as client:
            refusals, _ = await client.sendmail(get_envelope_sender(settings), addresses, message)
    except SMTPRecipientsRefused as error:
        return {refusal.recipient: parse_reply(refusal.code, refusal.message) for refusal in error.recipients}
    except (SMTPSenderRefused, SMTPDataError) as error:
        return dict.fromkeys(addresses, parse_reply(error.code, error.message))
    except (SMTPException, OSError, ObjectStoreError) as error:
        # An operator can repair the connection, the credentials or the storage before the attempts run out.
        logger.warning("mail_delivery_failed", mail_id=str(mail.id), cause=str(error))
        return dict.fromkeys(addresses, DeliveryFailure(is_permanent=False))
    except Exception:
        # Without a recorded attempt, this mail would stay the next one due and block all others.
        logger.exception("mail_delivery_crashed", mail_id=str(mail.id))
        return dict.fromkeys(addresses, DeliveryFailure(is_permanent=False))
    return {address: parse_reply(reply.code, reply.message) for address, reply in refusals.items()}


def record_attempt(delivery: MailDelivery, failure: DeliveryFailure | None) -> None:
    delivery.attempt_count += 1
    delivery.next_attempt_at = None
    delivery.server_reply = failure.server_reply if failure else ""
    if failure is None:
        delivery.state = DeliveryState.DELIVERED
    elif failure.is_permanent:
        delivery.state = DeliveryState.REFUSED
    elif delivery.attempt_count >= MAX_ATTEMPT_COUNT:
        delivery.state = DeliveryState.EXPIRED
    else:
        delay = min(FIRST_RETRY_DELAY * 2 ** (delivery.attempt_count - 1), MAX_RETRY_DELAY)
        delivery.next_attempt_at = get_current_time() + delay
