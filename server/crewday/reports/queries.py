from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, and_, bindparam, func, select
from sqlalchemy.orm import aliased

from crewday.comments.queries import select_comment_count
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import (
    AnySelect,
    build_json_array,
    build_json_object,
    fetch_model_or_404,
    fetch_scalar_or_404,
    get_view_columns,
)
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.files.attachments import select_attachment_count, select_attachments
from crewday.files.models import FileKind
from crewday.organization.models import Member
from crewday.organization.queries import (
    select_department_name,
    select_descendant_department_ids,
    select_member_summary,
)
from crewday.reports.access import select_visible_reports, select_visible_versions
from crewday.reports.models import Report, ReportDelivery, ReportVersion
from crewday.reports.schemas import ReportBox, ReportFilter, ReportHeader, ReportSummary, ReportVersionView, ReportView

THUMBNAIL_COUNT = 3

# `ReportDelivery` is the caller's own delivery in these statements. This alias is any recipient's.
AnyDelivery = aliased(ReportDelivery)

IS_RECEIVED = ReportDelivery.recipient_id == BOUND_MEMBER.id
IS_UNREAD = and_(IS_RECEIVED, ReportDelivery.read_at.is_(None))

BOX_CONDITIONS = {ReportBox.MINE: Report.author_id == BOUND_MEMBER.id, ReportBox.RECEIVED: IS_RECEIVED}
SORT_KEYS: dict[ReportBox, list[SQLColumnExpression[Any]]] = {
    ReportBox.MINE: [Report.date, Report.created_at, Report.id],
    ReportBox.RECEIVED: [ReportDelivery.date, ReportDelivery.submitted_at, ReportDelivery.report_id],
}
# By field of `ReportFilter`. Each parameter has the name of its field.
FILTER_CONDITIONS = {
    "unread": IS_UNREAD,
    "type": Report.type == bindparam("type"),
    "author_id": Report.author_id == bindparam("author_id"),
    "dept_id": Report.author_id.in_(
        select(Member.id).where(Member.dept_id.in_(select_descendant_department_ids(bindparam("dept_id"))))
    ),
    "start": Report.date >= bindparam("start"),
    "end": Report.date <= bindparam("end"),
}


def get_filter_values(report_filter: ReportFilter) -> dict[str, object]:
    return report_filter.model_dump(exclude={"box"}, exclude_defaults=True, by_alias=False)


def select_filtered_reports(box: ReportBox, filter_names: tuple[str, ...]) -> Select[Report]:
    conditions = [FILTER_CONDITIONS[name] for name in filter_names]
    return select_visible_reports(BOUND_MEMBER).where(BOX_CONDITIONS[box], *conditions)


def select_header_columns(reports: Select[Report]) -> AnySelect:
    return reports.with_only_columns(
        *get_view_columns(Report, ReportHeader),
        select_member_summary(Report.author_id).label("author"),
        IS_UNREAD.is_(True).label("is_unread"),
        select_comment_count(TargetType.REPORT, Report.id).label("comment_count"),
    )


@cache
def build_list_query(box: ReportBox, filter_names: tuple[str, ...]) -> PagedQuery[ReportSummary]:
    read_count = select(func.count(AnyDelivery.read_at)).where(AnyDelivery.report_id == Report.id)
    statement = select_header_columns(select_filtered_reports(box, filter_names)).add_columns(
        Report.preview,
        func.cardinality(Report.recipient_ids).label("recipient_count"),
        read_count.scalar_subquery().label("read_count"),
        select_attachment_count(TargetType.REPORT, Report.id).label("attachment_count"),
        select_attachment_count(TargetType.REPORT, Report.id, kind=FileKind.IMAGE).label("photo_count"),
        select_attachment_count(TargetType.REPORT, Report.id, kind=FileKind.VIDEO).label("video_count"),
        select_attachments(TargetType.REPORT, Report.id, preview_limit=THUMBNAIL_COUNT).label("thumbnails"),
    )
    return PagedQuery(ReportSummary, statement, sort_keys=SORT_KEYS[box])


def select_detail_columns(reports: Select[Report]) -> AnySelect:
    recipient = build_json_object(member=select_member_summary(AnyDelivery.recipient_id), read_at=AnyDelivery.read_at)
    position = func.array_position(Report.recipient_ids, AnyDelivery.recipient_id)
    recipients = select(build_json_array(recipient, position)).where(AnyDelivery.report_id == Report.id)
    return select_header_columns(reports).add_columns(
        Report.body,
        Report.recipient_ids,
        select_department_name(Report.author_id).label("department_name"),
        recipients.scalar_subquery().label("recipients"),
        select_attachments(TargetType.REPORT, Report.id).label("attachments"),
    )


@cache
def build_detail_statement() -> AnySelect:
    return select_detail_columns(select_visible_reports(BOUND_MEMBER).where(Report.id == bindparam("report_id")))


@cache
def build_unread_query() -> PagedQuery[ReportView]:
    statement = select_detail_columns(select_filtered_reports(ReportBox.RECEIVED, ("unread",)))
    return PagedQuery(ReportView, statement, sort_keys=SORT_KEYS[ReportBox.RECEIVED])


async def list_reports(
    session: ServiceSession, *, member: CurrentMember, report_filter: ReportFilter, page: PageRequest
) -> Page[ReportSummary]:
    filter_values = get_filter_values(report_filter)
    query = build_list_query(report_filter.box, tuple(filter_values))
    return await query.fetch_page(session, page, member.bind_values | filter_values)


async def list_unread_reports(session: ServiceSession, *, member: CurrentMember, page: PageRequest) -> Page[ReportView]:
    return await build_unread_query().fetch_page(session, page, member.bind_values)


async def get_report(session: ServiceSession, *, member: CurrentMember, report_id: UUID) -> ReportView:
    parameters = member.bind_values | {"report_id": report_id}
    return await fetch_model_or_404(session, ReportView, build_detail_statement(), parameters)


async def list_report_versions(
    session: ServiceSession, *, member: CurrentMember, report_id: UUID, page: PageRequest
) -> Page[ReportVersionView]:
    """List the earlier versions of a report, newest first."""
    await fetch_scalar_or_404(session, select_visible_reports(member).where(Report.id == report_id))
    statement = (
        select_visible_versions(member)
        .where(ReportVersion.report_id == report_id)
        .with_only_columns(
            *get_view_columns(ReportVersion, ReportVersionView),
            select_attachments(TargetType.REPORT_VERSION, ReportVersion.id).label("attachments"),
        )
    )
    query = PagedQuery(ReportVersionView, statement, sort_keys=[ReportVersion.created_at, ReportVersion.id])
    return await query.fetch_page(session, page)
