"""Publication of a submitted report to its recipients: deliveries, notifications and the search entry."""

from functools import cache

from sqlalchemy import Executable, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from crewday.comments.mentions import find_mentioned_ids, notify_mentioned_members
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import execute_without_orm, get_table
from crewday.core.rich_text import extract_plain_text, remove_blank_sections
from crewday.core.session import ServiceSession
from crewday.files.attachments import fetch_attachment_text
from crewday.notifications.delivery import (
    GroupMode,
    Notice,
    delete_notifications,
    match_source,
    notify_members,
)
from crewday.notifications.models import NotificationType
from crewday.reports.models import Report, ReportDelivery, ReportState, ReportType
from crewday.reports.schemas import ReportContent, ReportView
from crewday.search.index import SearchDocument, index_document
from crewday.search.models import SearchScope


async def deliver_report(
    session: ServiceSession, *, author: CurrentMember, report: Report, content: ReportContent
) -> None:
    await publish_content(session, report, content)
    await notify_members(session, report.recipient_ids, build_submission_notice(author, report))
    mentioned_ids = await find_mentioned_ids(session, report.body, report.recipient_ids)
    await notify_mentioned_members(
        session, author=author, member_ids=mentioned_ids, source=report.target, text=report.title
    )


async def redeliver_report(
    session: ServiceSession,
    *,
    author: CurrentMember,
    report: Report,
    content: ReportContent,
    previous: ReportView,
    has_new_content: bool,
) -> None:
    """Deliver the changed `report`. New content makes it unread again for the recipients who already had it."""
    recipient_ids, previous_ids = set(report.recipient_ids), set(previous.recipient_ids)
    removed_ids = previous_ids - recipient_ids
    updated_ids = previous_ids & recipient_ids if has_new_content else set()

    await delete_notifications(session, match_source(report.target), removed_ids)
    await session.execute(
        delete(ReportDelivery).where(
            ReportDelivery.report_id == report.id, ReportDelivery.recipient_id.in_(removed_ids | updated_ids)
        )
    )
    await publish_content(session, report, content)
    await notify_members(session, recipient_ids - previous_ids, build_submission_notice(author, report))
    await notify_members(session, updated_ids, build_update_notice(author, report))
    session.queue_change(removed_ids, Resource.REPORTS)

    mentioned_ids = await find_mentioned_ids(session, report.body, recipient_ids)
    mentioned_ids -= await find_mentioned_ids(session, previous.body, previous_ids)
    await notify_mentioned_members(
        session, author=author, member_ids=mentioned_ids, source=report.target, text=report.title
    )


@cache
def build_delivery_statement() -> Executable:
    deliveries = select(Report.id, func.unnest(Report.recipient_ids), Report.date, Report.submitted_at).where(
        Report.id == bindparam("delivered_id")
    )
    column_names = ["report_id", "recipient_id", "date", "submitted_at"]
    return insert(get_table(ReportDelivery)).from_select(column_names, deliveries).on_conflict_do_nothing()


async def publish_content(session: ServiceSession, report: Report, content: ReportContent) -> None:
    await execute_without_orm(session, build_delivery_statement(), {"delivered_id": report.id})
    await index_report(session, report, content)
    session.queue_change(report.recipient_ids, Resource.REPORTS)


async def index_report(session: ServiceSession, report: Report, content: ReportContent) -> None:
    recipient_ids = report.recipient_ids if report.state is ReportState.SUBMITTED else []
    attachment_text = await fetch_attachment_text(session, report.target) if content.file_ids else ""
    document = SearchDocument(
        source=report.target,
        scope=SearchScope.REPORT,
        title=report.title,
        text=f"{extract_plain_text(remove_blank_sections(report.body))}\n{attachment_text}",
        author_id=report.author_id,
        occurred_at=report.submitted_at or report.created_at,
        access_ids=[report.author_id, *recipient_ids],
    )
    await index_document(session, document)


def build_submission_notice(author: CurrentMember, report: Report) -> Notice:
    is_daily = report.type is ReportType.DAILY
    return Notice(
        NotificationType.REPORT,
        report.target,
        "notice_daily_report" if is_daily else "notice_report",
        {"name": author.name},
        preview=report.title,
        group_key=f"daily-reports:{report.date}" if is_daily else None,
    )


def build_update_notice(author: CurrentMember, report: Report) -> Notice:
    return Notice(
        NotificationType.REPORT,
        report.target,
        "notice_report_updated",
        {"name": author.name},
        preview=report.title,
        group_key=f"report-updates:{report.id}",
        group_mode=GroupMode.KEEP_UNREAD,
    )
