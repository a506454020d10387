"""The effects of a change to a document: its history, notifications and search entry."""

from uuid import UUID

from crewday.approvals.models import ApprovalDoc, ApprovalEvent
from crewday.comments.mentions import find_mentioned_ids, notify_mentioned_members
from crewday.core.clock import get_current_time
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.rich_text import extract_plain_text
from crewday.core.session import ServiceSession
from crewday.files.attachments import fetch_attachment_text
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType
from crewday.search.index import SearchDocument, index_document
from crewday.search.models import SearchScope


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
    member_ids = await find_mentioned_ids(session, approval.body, approval.reader_ids)
    await notify_mentioned_members(
        session, author=drafter, member_ids=member_ids, source=approval.target, text=approval.title
    )


async def index_approval(session: ServiceSession, approval: ApprovalDoc) -> None:
    attachment_text = await fetch_attachment_text(session, approval.target)
    document = SearchDocument(
        source=approval.target,
        scope=SearchScope.APPROVAL,
        title=approval.title,
        text="\n".join([extract_plain_text(approval.body), attachment_text, approval.number or ""]),
        author_id=approval.drafter_id,
        occurred_at=approval.submitted_at or approval.created_at,
        access_ids=approval.reader_ids,
    )
    await index_document(session, document)
