from datetime import timedelta

from sqlalchemy import select

from crewday.core.clock import get_current_time
from crewday.core.errors import ConflictError, InvalidInputError
from crewday.core.queries import acquire_advisory_lock
from crewday.core.session import ServiceSession
from crewday.organization.queries import require_active_members
from crewday.reports.models import Report, ReportState, ReportType
from crewday.reports.schemas import ReportContent

# The server does not know the author's time zone. A date is in the future when it is so in every zone.
MAX_UTC_OFFSET = timedelta(hours=14)


async def validate_content(session: ServiceSession, report: Report, content: ReportContent) -> None:
    """Refuse `content` as the next content of `report`, which may be new."""
    is_submitted = report.state is ReportState.SUBMITTED
    if is_submitted and content.state is ReportState.DRAFT:
        raise ConflictError("report_already_submitted", report_id=report.id)
    if content.date > (get_current_time() + MAX_UTC_OFFSET).date():
        raise InvalidInputError("report_date_in_future", field="date", date=content.date)
    if content.state is ReportState.SUBMITTED and not content.title:
        raise InvalidInputError("report_title_required", field="title")

    # A recipient who is disabled later blocks neither a draft save nor an edit, only the submission.
    is_submission = content.state is ReportState.SUBMITTED and not is_submitted
    unchecked_ids = set(content.recipient_ids) - set([] if is_submission else report.recipient_ids)
    await require_active_members(session, org_id=report.org_id, member_ids=unchecked_ids, field="recipientIds")
    if content.type is ReportType.DAILY:
        await require_no_other_daily_report(session, report, content)


async def require_no_other_daily_report(session: ServiceSession, report: Report, content: ReportContent) -> None:
    # The unique index enforces the rule. The lock lets a concurrent request get this refusal instead of its violation.
    await acquire_advisory_lock(session, report.author_id)
    statement = select(Report.id, Report.state).where(
        Report.author_id == report.author_id,
        Report.type == ReportType.DAILY,
        Report.date == content.date,
        Report.id != report.id,
    )
    if existing := (await session.execute(statement)).first():
        raise ConflictError(
            "daily_report_exists", details={"reportId": existing.id, "state": existing.state, "date": content.date}
        )
