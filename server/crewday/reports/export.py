"""Export of a filtered report list as an Excel workbook."""

import asyncio
import datetime as dt

from crewday.core.errors import InvalidInputError
from crewday.core.members import CurrentMember
from crewday.core.queries import fetch_models, get_view_columns
from crewday.core.rich_text import extract_plain_text
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.core.translations import Language, translate_message
from crewday.core.workbooks import CellValue, write_workbook
from crewday.files.attachments import select_attachment_count
from crewday.organization.queries import select_department_name, select_member_summary
from crewday.organization.schemas import MemberSummary
from crewday.reports.models import Report, ReportType
from crewday.reports.queries import SORT_KEYS, get_filter_values, select_filtered_reports
from crewday.reports.schemas import ReportFilter

MAX_EXPORT_ROW_COUNT = 10_000
# An Excel cell holds 32,767 UTF-16 code units, and one character can take two.
MAX_CELL_LENGTH = 16_000
COLUMN_WIDTHS = {"date": 12, "type": 10, "author": 20, "department": 20, "title": 40, "attachments": 12, "body": 100}


class ExportedReport(ApiModel):
    date: dt.date
    type: ReportType
    author: MemberSummary
    department_name: str | None
    title: str
    attachment_count: int
    body: str


async def export_reports(
    session: ServiceSession, *, member: CurrentMember, report_filter: ReportFilter, language: Language
) -> bytes:
    filter_values = get_filter_values(report_filter)
    statement = (
        select_filtered_reports(report_filter.box, tuple(filter_values))
        .with_only_columns(
            *get_view_columns(Report, ExportedReport),
            select_member_summary(Report.author_id).label("author"),
            select_department_name(Report.author_id).label("department_name"),
            select_attachment_count(TargetType.REPORT, Report.id).label("attachment_count"),
        )
        .order_by(*(key.desc() for key in SORT_KEYS[report_filter.box]))
        .limit(MAX_EXPORT_ROW_COUNT + 1)
    )
    reports = await fetch_models(session, ExportedReport, statement, member.bind_values | filter_values)
    if len(reports) > MAX_EXPORT_ROW_COUNT:
        raise InvalidInputError("report_export_too_large", max_row_count=MAX_EXPORT_ROW_COUNT)
    widths = {translate_message(f"report_column_{name}", language): width for name, width in COLUMN_WIDTHS.items()}
    rows = (build_cells(report, language) for report in reports)
    sheet_name = translate_message("report_export_sheet", language)
    return await asyncio.to_thread(write_workbook, widths, rows, sheet_name=sheet_name)


def build_cells(report: ExportedReport, language: Language) -> list[CellValue]:
    """Return one row in the order of `COLUMN_WIDTHS`. A body that exceeds a cell continues in further columns."""
    text = extract_plain_text(report.body)
    return [
        report.date,
        translate_message(f"report_type_{report.type}", language),
        report.author.name,
        report.department_name or "",
        report.title,
        report.attachment_count,
        *(text[start : start + MAX_CELL_LENGTH] for start in range(0, len(text), MAX_CELL_LENGTH)),
    ]
