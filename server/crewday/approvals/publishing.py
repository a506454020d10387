"""The effects of a change to a submitted document: its history, notifications and search entry."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from crewday.approvals.models import ApprovalDoc, ApprovalEvent
from crewday.comments.mentions import notify_mentioned_members, resolve_mentions
from crewday.core.clock import get_current_time
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.rich_text import extract_plain_text
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.files.attachments import match_target
from crewday.files.models import Attachment, FileRecord
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType
from crewday.search.index import SearchDocument, index_document
from crewday.search.models import SearchScope

ATTACHMENT_TEXTS = select(func.concat_ws(" ", FileRecord.name, Attachment.caption)).where(
    match_target(TargetType.APPROVAL, bindparam("approval_id")), FileRecord.id == Attachment.file_id
)


def record_event(session: ServiceSession, approval: ApprovalDoc, event: ApprovalEvent) -> None:
    """Append `event` to the history of `approval` and update its readers' devices."""
    event.doc_id = approval.id
    event.created_at = approval.updated_at = get_current_time()
    session.add(event)
    session.queue_change(approval.reader_ids, Resource.APPROVALS)


async def request_decision(session: ServiceSession, approval: ApprovalDoc, approver_id: UUID) -> None:
    notice = Notice(
        NotificationType.APPROVAL,
        approval.target,
        "notice_approval_requested",
        preview=approval.title,
        is_approval_request=True,
    )
    await notify_members(session, [approver_id], notice)


async def notify_reader(
    session: ServiceSession, approval: ApprovalDoc, reader_id: UUID, title_key: str, **title_parameters: str
) -> None:
    notice = Notice(NotificationType.APPROVAL, approval.target, title_key, title_parameters, preview=approval.title)
    await notify_members(session, [reader_id], notice)


async def notify_mentioned_readers(session: ServiceSession, drafter: CurrentMember, approval: ApprovalDoc) -> None:
    mentions = await resolve_mentions(session, text=extract_plain_text(approval.body), reader_ids=approval.reader_ids)
    member_ids = {mention.member_id for mention in mentions}
    await notify_mentioned_members(
        session, author=drafter, member_ids=member_ids, source=approval.target, text=approval.title
    )


async def index_approval(session: ServiceSession, approval: ApprovalDoc) -> None:
    attachment_texts = await session.scalars(ATTACHMENT_TEXTS, {"approval_id": approval.id})
    document = SearchDocument(
        source=approval.target,
        scope=SearchScope.APPROVAL,
        title=approval.title,
        text="\n".join([extract_plain_text(approval.body), *attachment_texts, approval.number or ""]),
        author_id=approval.drafter_id,
        occurred_at=approval.submitted_at or approval.created_at,
        access_ids=approval.reader_ids,
    )
    await index_document(session, document)
