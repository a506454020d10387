from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select

from crewday.core.members import CurrentMember, MemberScope
from crewday.core.queries import lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetPolicy
from crewday.mail.models import Mail, MailCopy, MailState


def match_visible_unsent_mail(member: MemberScope) -> ColumnElement[bool]:
    is_approver = and_(Mail.approver_id == member.id, Mail.state != MailState.DRAFT)
    return and_(Mail.sent_at.is_(None), or_(Mail.from_id == member.id, is_approver))


def select_visible_mails(member: MemberScope) -> Select[Mail]:
    """Select the unsent mail that the member writes or approves, and sent mail joined with the member's copy."""
    return (
        select(Mail)
        .outerjoin(MailCopy, and_(MailCopy.mail_id == Mail.id, MailCopy.member_id == member.id))
        .where(Mail.org_id == member.org_id, or_(MailCopy.mail_id.is_not(None), match_visible_unsent_mail(member)))
    )


async def lock_visible_mail(session: ServiceSession, member: CurrentMember, mail_id: UUID) -> Mail:
    # The lock comes first: a statement that waits for a concurrent send does not see the copies that it inserts.
    await lock_record_or_404(session, select(Mail.id).where(Mail.id == mail_id, Mail.org_id == member.org_id))
    return await lock_record_or_404(session, select_visible_mails(member).where(Mail.id == mail_id))


class MailPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_mails(member).with_only_columns(Mail.id)

    async def can_download(self, session: ServiceSession, member: CurrentMember, target_id: UUID) -> bool:
        mail = await session.get_one(Mail, target_id)
        return not mail.secure or (mail.is_editable and mail.from_id == member.id)
