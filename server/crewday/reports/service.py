from uuid import UUID

from sqlalchemy import update

from crewday.core.clock import get_current_time
from crewday.core.errors import ConflictError, ForbiddenError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import lock_record_or_404
from crewday.core.replay import advance_revision, delete_record, detect_replay
from crewday.core.rich_text import build_preview, extract_plain_text, remove_headings
from crewday.core.session import ServiceSession
from crewday.files.attachments import add_attachments, delete_attachments, replace_attachments
from crewday.notifications.delivery import mark_source_read
from crewday.reports.access import select_visible_reports
from crewday.reports.delivery import deliver_report, index_report, redeliver_report
from crewday.reports.models import Report, ReportDelivery, ReportState
from crewday.reports.queries import get_report
from crewday.reports.schemas import ReportContent, ReportCreate, ReportUpdate, ReportView
from crewday.reports.validation import validate_content
from crewday.reports.versions import archive_version, replaces_content
from crewday.search.index import remove_document


async def create_report(session: ServiceSession, *, member: CurrentMember, body: ReportCreate) -> ReportView:
    if not await detect_replay(session, record_id=body.id, owner_column=Report.author_id, owner_id=member.id):
        report = Report(
            id=body.id, org_id=member.org_id, author_id=member.id, state=ReportState.DRAFT, recipient_ids=[]
        )
        await validate_content(session, report, body)
        await store_content(session, report, body)
        await add_attachments(session, member=member, target=report.target, body=body)
        if report.state is ReportState.SUBMITTED:
            await deliver_report(session, author=member, report=report, content=body)
        else:
            await index_report(session, report, body)
    return await get_report(session, member=member, report_id=body.id)


async def update_report(
    session: ServiceSession, *, member: CurrentMember, report_id: UUID, body: ReportUpdate
) -> ReportView:
    report = await lock_own_report(session, member, report_id)
    if advance_revision(report, body):
        await validate_content(session, report, body)
        if report.state is ReportState.DRAFT:
            await update_draft(session, member, report, body)
        else:
            await update_submitted_report(session, member, report, body)
    return await get_report(session, member=member, report_id=report_id)


async def update_draft(session: ServiceSession, author: CurrentMember, report: Report, content: ReportContent) -> None:
    await store_content(session, report, content)
    await replace_attachments(session, member=author, target=report.target, body=content)
    if report.state is ReportState.SUBMITTED:
        await deliver_report(session, author=author, report=report, content=content)
    else:
        await index_report(session, report, content)


async def update_submitted_report(
    session: ServiceSession, author: CurrentMember, report: Report, content: ReportContent
) -> None:
    previous = await get_report(session, member=author, report_id=report.id)
    is_edit = replaces_content(previous, content)
    if is_edit:
        await archive_version(session, report, previous)
    await store_content(session, report, content)
    await replace_attachments(session, member=author, target=report.target, body=content)
    has_new_content = is_edit or len(content.file_ids) > len(previous.attachments)
    if has_new_content or set(report.recipient_ids) != set(previous.recipient_ids):
        await redeliver_report(
            session, author=author, report=report, content=content, previous=previous, has_new_content=has_new_content
        )


async def store_content(session: ServiceSession, report: Report, content: ReportContent) -> None:
    report.type = content.type
    report.date = content.date
    report.title = content.title
    report.body = content.body
    # Template headings are the same in every report, so a preview omits them.
    report.preview = build_preview(extract_plain_text(remove_headings(content.body)).replace("\n", " · "))
    report.recipient_ids = [member_id for member_id in content.recipient_ids if member_id != report.author_id]
    report.state = content.state
    if report.state is ReportState.SUBMITTED and report.submitted_at is None:
        report.submitted_at = get_current_time()
    session.add(report)
    await session.flush()
    session.queue_change([report.author_id], Resource.REPORTS)


async def delete_draft(session: ServiceSession, *, member: CurrentMember, report_id: UUID) -> None:
    report = await lock_own_report(session, member, report_id)
    if report.state is not ReportState.DRAFT:
        raise ConflictError("report_already_submitted", report_id=report_id)
    await delete_attachments(session, report.target)
    await remove_document(session, report.target)
    await delete_record(session, report)
    session.queue_change([member.id], Resource.REPORTS)


async def mark_report_read(session: ServiceSession, *, member: CurrentMember, report_id: UUID, version: int) -> None:
    # The row lock orders this with an edit, which makes the report unread again.
    report = await lock_visible_report(session, member, report_id)
    if version != report.version:
        return
    reader_id = await session.scalar(
        update(ReportDelivery)
        .filter_by(report_id=report_id, recipient_id=member.id, read_at=None)
        .values(read_at=get_current_time())
        .returning(ReportDelivery.recipient_id)
    )
    if reader_id:
        session.queue_change([reader_id, report.author_id], Resource.REPORTS)
    await mark_source_read(session, [member.id], report.target)


async def lock_visible_report(session: ServiceSession, member: CurrentMember, report_id: UUID) -> Report:
    return await lock_record_or_404(session, select_visible_reports(member).where(Report.id == report_id))


async def lock_own_report(session: ServiceSession, member: CurrentMember, report_id: UUID) -> Report:
    report = await lock_visible_report(session, member, report_id)
    if report.author_id != member.id:
        raise ForbiddenError("report_not_author", report_id=report_id, member_id=member.id)
    return report
