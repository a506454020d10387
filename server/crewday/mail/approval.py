"""Approval before sending."""

from uuid import UUID

from crewday.core.errors import ConflictError, ForbiddenError
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.mail.access import lock_visible_mail
from crewday.mail.models import Mail, MailState
from crewday.mail.queries import get_mail
from crewday.mail.schemas import MailDecision, MailRejection, MailView
from crewday.mail.sending import change_state, index_mail, send_or_schedule_mail
from crewday.notifications.delivery import Notice, mark_source_read, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.models import Member, MemberStatus


async def request_approval(session: ServiceSession, mail: Mail, sender: CurrentMember) -> None:
    change_state(session, mail, MailState.AWAITING_APPROVAL)
    await index_mail(session, mail)
    notice = Notice(
        NotificationType.MAIL,
        mail.target,
        "notice_mail_approval_requested",
        {"name": sender.name},
        preview=mail.subject,
        is_approval_request=True,
    )
    await notify_members(session, mail.approver_ids, notice)


async def approve_mail(
    session: ServiceSession, *, member: CurrentMember, mail_id: UUID, body: MailDecision
) -> MailView:
    mail = await lock_mail_for_decision(session, member, mail_id, body)
    sender = await session.get_one(Member, mail.from_id)
    if sender.status is MemberStatus.DISABLED:
        raise ConflictError("mail_sender_disabled", name=sender.name)
    await notify_about_decision(session, mail, member, "notice_mail_approved")
    await send_or_schedule_mail(session, mail, sender_name=sender.name)
    return await get_mail(session, member=member, mail_id=mail_id)


async def reject_mail(
    session: ServiceSession, *, member: CurrentMember, mail_id: UUID, body: MailRejection
) -> MailView:
    mail = await lock_mail_for_decision(session, member, mail_id, body)
    mail.rejection_reason = body.reason
    change_state(session, mail, MailState.REJECTED)
    await notify_about_decision(session, mail, member, "notice_mail_rejected")
    return await get_mail(session, member=member, mail_id=mail_id)


async def lock_mail_for_decision(
    session: ServiceSession, member: CurrentMember, mail_id: UUID, decision: MailDecision
) -> Mail:
    mail = await lock_visible_mail(session, member, mail_id)
    if mail.approver_id != member.id:
        raise ForbiddenError("mail_not_approver", mail_id=mail_id, member_id=member.id)
    if mail.state is not MailState.AWAITING_APPROVAL:
        raise ConflictError("mail_already_decided", mail_id=mail_id, state=mail.state)
    # The sender can cancel, edit and submit again while the approver still reads the earlier text.
    if decision.revision not in (None, mail.revision):
        raise ConflictError("mail_changed", mail_id=mail_id, revision=mail.revision)
    return mail


async def notify_about_decision(session: ServiceSession, mail: Mail, approver: CurrentMember, title_key: str) -> None:
    await mark_source_read(session, [approver.id], mail.target)
    notice = Notice(NotificationType.MAIL, mail.target, title_key, {"name": approver.name}, preview=mail.subject)
    await notify_members(session, [mail.from_id], notice)
