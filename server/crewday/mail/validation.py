from collections.abc import Sequence
from datetime import timedelta

from crewday.core.clock import get_current_time
from crewday.core.errors import ForbiddenError, InvalidInputError
from crewday.core.limits import MAX_RECIPIENT_COUNT
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.files.contents import get_shared_content
from crewday.mail.access import select_visible_mails
from crewday.mail.models import Mail
from crewday.mail.queries import select_attached_files
from crewday.mail.recipients import Recipient
from crewday.mail.schemas import MailContent
from crewday.mail.secure_pages import measure_pages
from crewday.organization.models import Member
from crewday.organization.queries import require_active_members, select_visible_members

MIN_SCHEDULE_MINUTES = 5
# Most mail providers refuse more, and the worker builds each message in memory.
MAX_OUTSIDE_MEGABYTES = 25


async def validate_references(session: ServiceSession, sender: CurrentMember, content: MailContent) -> None:
    """Apply the rules that also hold for a draft."""
    if content.forwarded_mail_id:
        forwarded_mail = select_visible_mails(sender).where(Mail.id == content.forwarded_mail_id)
        if await session.scalar(forwarded_mail.with_only_columns(Mail.secure)):
            raise ForbiddenError("mail_secure_not_forwardable", mail_id=content.forwarded_mail_id)
    if content.approver_id:
        approver = await session.scalar(select_visible_members(sender).where(Member.id == content.approver_id))
        if approver is None:
            raise InvalidInputError("member_unavailable", field="approverId")


async def validate_submission(session: ServiceSession, mail: Mail, recipients: Sequence[Recipient]) -> None:
    """Apply the rules that a draft is exempt from to `mail`, whose attachments are stored."""
    if not mail.to:
        raise InvalidInputError("mail_recipient_required", field="to")
    if len(recipients) > MAX_RECIPIENT_COUNT:
        raise InvalidInputError("field_too_long", field="to", max_length=MAX_RECIPIENT_COUNT)
    if not mail.subject:
        raise InvalidInputError("mail_subject_required", field="subject")
    if mail.send_at and mail.send_at < get_current_time() + timedelta(minutes=MIN_SCHEDULE_MINUTES):
        raise InvalidInputError("mail_send_time_too_soon", field="sendAt", minutes=MIN_SCHEDULE_MINUTES)
    if mail.approver_id == mail.from_id:
        raise InvalidInputError("mail_approver_is_sender", field="approverId")
    await require_active_members(session, org_id=mail.org_id, member_ids=mail.approver_ids, field="approverId")
    await validate_attachments(session, mail, recipients)


async def validate_attachments(session: ServiceSession, mail: Mail, recipients: Sequence[Recipient]) -> None:
    if mail.secure:
        for file in await session.scalars(select_attached_files(mail.id)):
            if not await measure_pages(session.context.storage, file):
                details = {"fileIds": [file.id]}
                raise InvalidInputError(
                    "mail_secure_file_unsupported", field="fileIds", details=details, name=file.name
                )
    elif any(recipient.member_id is None for recipient in recipients):
        files = await session.scalars(select_attached_files(mail.id))
        if sum(get_shared_content(file).size for file in files) > MAX_OUTSIDE_MEGABYTES * 1024 * 1024:
            raise InvalidInputError("mail_outside_too_large", field="fileIds", limit_megabytes=MAX_OUTSIDE_MEGABYTES)
