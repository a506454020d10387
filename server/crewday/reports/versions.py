"""Edit history of submitted reports."""

from crewday.core.clock import get_current_time
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.files.attachments import insert_attachments
from crewday.files.schemas import AttachmentsInput
from crewday.reports.models import Report, ReportVersion
from crewday.reports.schemas import ReportContent, ReportView


def get_attachments_input(report: ReportView) -> AttachmentsInput:
    captions = {attachment.id: attachment.caption for attachment in report.attachments}
    return AttachmentsInput(file_ids=list(captions), captions=captions)


def replaces_content(previous: ReportView, content: ReportContent) -> bool:
    """Return whether `content` changes or removes something that recipients have been sent.

    Adding attachments does not count, because slow uploads follow a report that was sent without them.
    """
    has_same_text = all(getattr(previous, name) == getattr(content, name) for name in ("type", "date", "title", "body"))
    keeps_attachments = all(
        attachment.id in content.file_ids and attachment.caption == content.captions.get(attachment.id, "")
        for attachment in previous.attachments
    )
    return not (has_same_text and keeps_attachments)


async def archive_version(session: ServiceSession, report: Report, previous: ReportView) -> None:
    """Keep `previous` readable, and mark `report` as edited."""
    version = ReportVersion(
        report_id=report.id,
        version=previous.version,
        date=previous.date,
        title=previous.title,
        body=previous.body,
        recipient_ids=previous.recipient_ids,
        created_at=previous.edited_at or previous.submitted_at,
    )
    session.add(version)
    await session.flush()
    await insert_attachments(session, Target(TargetType.REPORT_VERSION, version.id), get_attachments_input(previous))
    report.version += 1
    report.edited_at = get_current_time()
