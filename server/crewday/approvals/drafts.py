from uuid import UUID

from crewday.approvals.access import lock_visible_approval
from crewday.approvals.models import ApprovalDoc, ApprovalState
from crewday.approvals.publishing import index_approval
from crewday.approvals.queries import get_approval
from crewday.approvals.schemas import ApprovalContent, ApprovalCreate, ApprovalUpdate, ApprovalView
from crewday.approvals.validation import require_draft, require_drafter, validate_content
from crewday.approvals.workflow import submit_approval
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.replay import advance_revision, delete_record, detect_replay
from crewday.core.session import ServiceSession
from crewday.files.attachments import add_attachments, delete_attachments, replace_attachments
from crewday.search.index import remove_document


async def create_approval(session: ServiceSession, *, member: CurrentMember, body: ApprovalCreate) -> ApprovalView:
    if not await detect_replay(session, record_id=body.id, owner_column=ApprovalDoc.drafter_id, owner_id=member.id):
        approval = ApprovalDoc(
            id=body.id,
            org_id=member.org_id,
            drafter_id=member.id,
            approver_ids=[],
            reader_ids=[member.id],
            state=ApprovalState.DRAFT,
        )
        await apply_content(session, approval, body)
        await add_attachments(session, member=member, target=approval.target, body=body)
        await save_approval(session, member, approval, body.state)
    return await get_approval(session, member=member, approval_id=body.id)


async def update_draft(
    session: ServiceSession, *, member: CurrentMember, approval_id: UUID, body: ApprovalUpdate
) -> ApprovalView:
    approval = await lock_visible_approval(session, member, approval_id)
    require_drafter(approval, member)
    # A replay of the update that submitted the document must succeed.
    if body.mutation_id not in approval.recent_mutation_ids:
        require_draft(approval)
        advance_revision(approval, body)
        await apply_content(session, approval, body)
        await replace_attachments(session, member=member, target=approval.target, body=body)
        await save_approval(session, member, approval, body.state)
    return await get_approval(session, member=member, approval_id=approval_id)


async def delete_draft(session: ServiceSession, *, member: CurrentMember, approval_id: UUID) -> None:
    approval = await lock_visible_approval(session, member, approval_id)
    require_drafter(approval, member)
    require_draft(approval)
    await delete_attachments(session, approval.target)
    await remove_document(session, approval.target)
    await delete_record(session, approval)
    session.queue_change([member.id], Resource.APPROVALS)


async def apply_content(session: ServiceSession, approval: ApprovalDoc, content: ApprovalContent) -> None:
    """Validate `content` and copy the fields that its form type has to `approval`."""
    await validate_content(session, approval, content)
    form_type = content.form_type
    approval.form_type = form_type
    approval.title = content.title
    approval.body = content.body
    approval.start_date = content.start_date if form_type.has_dates else None
    approval.end_date = content.end_date if form_type.has_dates else None
    approval.amount = content.amount if form_type.has_amount else None
    approval.currency = content.currency if form_type.has_amount else None
    approval.approver_ids = content.approver_ids


async def save_approval(
    session: ServiceSession, drafter: CurrentMember, approval: ApprovalDoc, new_state: ApprovalState
) -> None:
    if new_state is ApprovalState.DRAFT:
        session.add(approval)
        await session.flush()
        await index_approval(session, approval)
        session.queue_change([drafter.id], Resource.APPROVALS)
    else:
        await submit_approval(session, drafter, approval)
