"""What a sender does with a mail, and what any member does with their copy."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update

from crewday.core.errors import ConflictError, ForbiddenError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import fetch_scalar_or_404
from crewday.core.replay import advance_revision, delete_record, detect_replay
from crewday.core.rich_text import build_preview, extract_plain_text
from crewday.core.session import ServiceSession
from crewday.files.attachments import delete_attachments, replace_attachments
from crewday.mail.access import lock_visible_mail, select_visible_mails
from crewday.mail.approval import request_approval
from crewday.mail.models import DeliveryState, Mail, MailCopy, MailDelivery, MailRecipient, MailState
from crewday.mail.queries import get_mail
from crewday.mail.recipients import store_recipients
from crewday.mail.schemas import MailContent, MailCreate, MailUpdate, MailView
from crewday.mail.sending import index_mail, return_to_drafts, send_or_schedule_mail
from crewday.mail.validation import validate_references, validate_submission
from crewday.notifications.delivery import delete_notifications, mark_source_read, match_source
from crewday.search.index import remove_document


async def create_mail(session: ServiceSession, *, member: CurrentMember, body: MailCreate) -> MailView:
    if not await detect_replay(session, record_id=body.id, owner_column=Mail.from_id, owner_id=member.id):
        await save_mail(session, member, Mail(id=body.id, org_id=member.org_id, from_id=member.id), body)
    return await get_mail(session, member=member, mail_id=body.id)


async def update_mail(session: ServiceSession, *, member: CurrentMember, mail_id: UUID, body: MailUpdate) -> MailView:
    mail = await lock_visible_mail(session, member, mail_id)
    require_sender(mail, member)
    if advance_revision(mail, body):
        require_editable_mail(mail)
        await session.execute(delete(MailRecipient).filter_by(mail_id=mail_id))
        await save_mail(session, member, mail, body)
    return await get_mail(session, member=member, mail_id=mail_id)


async def save_mail(session: ServiceSession, sender: CurrentMember, mail: Mail, content: MailContent) -> None:
    await validate_references(session, sender, content)
    await store_content(session, mail, content)
    recipients = await store_recipients(session, mail, is_draft=content.is_draft)
    await replace_attachments(session, member=sender, target=mail.target, body=content)
    if content.is_draft:
        await index_mail(session, mail)
        return
    await validate_submission(session, mail, recipients)
    mail.rejection_reason = None
    if mail.approver_id:
        await request_approval(session, mail, sender)
    else:
        await send_or_schedule_mail(session, mail, sender_name=sender.name)


async def store_content(session: ServiceSession, mail: Mail, content: MailContent) -> None:
    mail.to = content.to
    mail.cc = content.cc
    mail.subject = content.subject
    mail.body = content.body
    mail.preview = "" if content.secure else build_preview(extract_plain_text(content.body))
    mail.secure = content.secure
    mail.send_at = content.send_at
    mail.approver_id = content.approver_id
    mail.forwarded_mail_id = content.forwarded_mail_id
    mail.state = MailState.DRAFT
    session.add(mail)
    await session.flush()
    session.queue_change([mail.from_id], Resource.MAIL)


async def cancel_mail(session: ServiceSession, *, member: CurrentMember, mail_id: UUID) -> MailView:
    """Take a scheduled mail, or one that awaits approval, back to Drafts."""
    # The row lock serializes this with the worker and with the approver's decision.
    mail = await lock_visible_mail(session, member, mail_id)
    require_sender(mail, member)
    if mail.state is MailState.SENT:
        raise ConflictError("mail_already_sent", mail_id=mail_id)
    if not mail.is_editable:
        await return_to_drafts(session, mail)
    return await get_mail(session, member=member, mail_id=mail_id)


async def mark_mail_read(session: ServiceSession, *, member: CurrentMember, mail_id: UUID, is_read: bool) -> None:
    mail = await fetch_scalar_or_404(session, select_visible_mails(member).where(Mail.id == mail_id))
    await session.execute(
        update(MailCopy).filter_by(mail_id=mail_id, member_id=member.id, is_in_inbox=True).values(is_unread=not is_read)
    )
    if is_read:
        await mark_source_read(session, [member.id], mail.target)
    session.queue_change([member.id], Resource.MAIL)


async def delete_mail(session: ServiceSession, *, member: CurrentMember, mail_id: UUID, is_draft: bool) -> None:
    """Delete a draft or the member's copy. With `is_draft`, a mail that was sent in the meantime is kept."""
    mail = await lock_visible_mail(session, member, mail_id)
    if is_draft or mail.state is not MailState.SENT:
        require_sender(mail, member)
        require_editable_mail(mail)
    await session.execute(delete(MailCopy).filter_by(mail_id=mail_id, member_id=member.id))
    await delete_notifications(session, match_source(mail.target), [member.id])
    await delete_unreferenced_mail(session, mail)
    session.queue_change([member.id], Resource.MAIL)


async def delete_unreferenced_mail(session: ServiceSession, mail: Mail) -> None:
    """Delete the locked `mail` unless it is in someone's Inbox or Sent, or an SMTP delivery still needs it."""
    is_in_box = exists().where(MailCopy.mail_id == mail.id, or_(MailCopy.is_in_inbox, MailCopy.is_in_sent))
    is_pending = exists().where(MailDelivery.mail_id == mail.id, MailDelivery.state == DeliveryState.PENDING)
    if await session.scalar(select(or_(is_in_box, is_pending))):
        return
    await delete_notifications(session, match_source(mail.target), mail.approver_ids)
    await delete_attachments(session, mail.target)
    await remove_document(session, mail.target)
    await delete_record(session, mail)


def require_sender(mail: Mail, member: CurrentMember) -> None:
    if mail.from_id != member.id:
        raise ForbiddenError("mail_not_sender", mail_id=mail.id, member_id=member.id)


def require_editable_mail(mail: Mail) -> None:
    if mail.state is MailState.SENT:
        raise ConflictError("mail_already_sent", mail_id=mail.id)
    if not mail.is_editable:
        raise ConflictError("mail_not_editable", mail_id=mail.id, state=mail.state)
