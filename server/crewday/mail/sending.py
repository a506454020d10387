"""State changes of a submitted mail. Each caller holds the lock on its row."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import insert, select

from crewday.core.clock import get_current_time
from crewday.core.context import ServerContext
from crewday.core.frames import Resource
from crewday.core.queries import execute_without_orm
from crewday.core.rich_text import extract_plain_text
from crewday.core.session import ServiceSession
from crewday.files.attachments import fetch_attachment_text
from crewday.mail.models import Mail, MailCopy, MailDelivery, MailState
from crewday.mail.recipients import list_recipients
from crewday.notifications.delivery import Notice, delete_notifications, match_source, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.models import Member, MemberStatus
from crewday.search.index import SearchDocument, index_document
from crewday.search.models import SearchScope


def change_state(session: ServiceSession, mail: Mail, state: MailState) -> None:
    mail.state = state
    mail.updated_at = get_current_time()
    session.queue_change([mail.from_id, *mail.approver_ids], Resource.MAIL)


async def return_to_drafts(session: ServiceSession, mail: Mail) -> None:
    change_state(session, mail, MailState.DRAFT)
    await delete_notifications(session, match_source(mail.target), mail.approver_ids)


async def send_or_schedule_mail(session: ServiceSession, mail: Mail, *, sender_name: str) -> None:
    if mail.send_at and mail.send_at > get_current_time():
        change_state(session, mail, MailState.SCHEDULED)
        await index_mail(session, mail)
    else:
        await send_mail(session, mail, sender_name=sender_name)


async def send_mail(session: ServiceSession, mail: Mail, *, sender_name: str) -> None:
    """Create everything through which a recipient learns of `mail`: copies, deliveries, notifications and search."""
    change_state(session, mail, MailState.SENT)
    mail.sent_at = mail.updated_at
    recipients = await list_recipients(session, mail.id)
    recipient_ids = {recipient.member_id for recipient in recipients if recipient.member_id}
    copies = [
        {
            "mail_id": mail.id,
            "member_id": member_id,
            "is_in_inbox": member_id in recipient_ids,
            "is_in_sent": member_id == mail.from_id,
            "is_unread": member_id in recipient_ids,
            "sent_at": mail.sent_at,
        }
        for member_id in {mail.from_id, *recipient_ids, *mail.approver_ids}
    ]
    await execute_without_orm(session, insert(MailCopy), copies)
    session.add_all(
        MailDelivery(mail_id=mail.id, address=recipient.address, next_attempt_at=mail.sent_at)
        for recipient in recipients
        if recipient.member_id is None
    )
    await index_mail(session, mail, recipient_ids)
    title_key = "notice_secure_mail" if mail.secure else "notice_mail"
    notice = Notice(NotificationType.MAIL, mail.target, title_key, {"name": sender_name}, preview=mail.subject)
    await notify_members(session, recipient_ids, notice)
    session.queue_change(recipient_ids, Resource.MAIL)


async def index_mail(session: ServiceSession, mail: Mail, recipient_ids: Collection[UUID] = ()) -> None:
    document = SearchDocument(
        source=mail.target,
        scope=SearchScope.MAIL,
        title=mail.subject,
        text="" if mail.secure else await build_search_text(session, mail),
        author_id=mail.from_id,
        occurred_at=mail.updated_at,
        access_ids={mail.from_id, *recipient_ids, *mail.approver_ids},
    )
    await index_document(session, document)


async def build_search_text(session: ServiceSession, mail: Mail) -> str:
    return f"{extract_plain_text(mail.body)}\n{await fetch_attachment_text(session, mail.target)}"


async def send_due_mails(context: ServerContext) -> None:
    # One transaction claims a mail and sends it, so a worker that dies in between leaves it scheduled.
    next_due_mail = (
        select(Mail)
        .where(Mail.sent_at.is_(None), Mail.state == MailState.SCHEDULED, Mail.send_at <= get_current_time())
        .order_by(Mail.send_at)
        .limit(1)
        .with_for_update(skip_locked=True, key_share=True)
    )
    while True:
        async with context.begin_transaction() as session:
            mail = await session.scalar(next_due_mail)
            if mail is None:
                return
            sender = await session.get_one(Member, mail.from_id)
            if sender.status is MemberStatus.ACTIVE:
                await send_mail(session, mail, sender_name=sender.name)
            else:
                await return_to_drafts(session, mail)
