from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from crewday.auth.dependencies import MemberDep
from crewday.core.dependencies import LanguageDep, SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.core.schemas import CalendarDate
from crewday.core.workbooks import WORKBOOK_MEDIA_TYPE
from crewday.reports import export, queries, service
from crewday.reports.models import ReportType
from crewday.reports.schemas import (
    ReportBox,
    ReportCreate,
    ReportFilter,
    ReportReadMark,
    ReportSummary,
    ReportUpdate,
    ReportVersionView,
    ReportView,
)

router = APIRouter(tags=[Resource.REPORTS])


async def get_report_filter(
    box: ReportBox = ReportBox.MINE,
    unread: bool = False,
    type: ReportType | None = None,
    author_id: Annotated[UUID | None, Query(alias="authorId")] = None,
    dept_id: Annotated[UUID | None, Query(alias="deptId")] = None,
    start: CalendarDate | None = None,
    end: CalendarDate | None = None,
) -> ReportFilter:
    return ReportFilter(box=box, unread=unread, type=type, author_id=author_id, dept_id=dept_id, start=start, end=end)


ReportFilterDep = Annotated[ReportFilter, Depends(get_report_filter)]


@router.get("/reports")
async def list_reports(
    session: SessionDep, member: MemberDep, report_filter: ReportFilterDep, page: PageDep
) -> Page[ReportSummary]:
    return await queries.list_reports(session, member=member, report_filter=report_filter, page=page)


@router.get("/reports/unread")
async def list_unread_reports(session: SessionDep, member: MemberDep, page: PageDep) -> Page[ReportView]:
    """List the caller's unread reports with their whole content, newest first, for reading offline."""
    return await queries.list_unread_reports(session, member=member, page=page)


@router.get("/reports/export", responses={200: {"content": {WORKBOOK_MEDIA_TYPE: {}}}}, response_class=Response)
async def export_reports(
    session: SessionDep, member: MemberDep, report_filter: ReportFilterDep, language: LanguageDep
) -> Response:
    workbook = await export.export_reports(session, member=member, report_filter=report_filter, language=language)
    headers = {"Content-Disposition": 'attachment; filename="reports.xlsx"'}
    return Response(workbook, media_type=WORKBOOK_MEDIA_TYPE, headers=headers)


@router.post("/reports", status_code=201)
async def create_report(session: SessionDep, member: MemberDep, body: ReportCreate) -> ReportView:
    return await service.create_report(session, member=member, body=body)


@router.get("/reports/{id}")
async def get_report(session: SessionDep, member: MemberDep, id: UUID) -> ReportView:
    return await queries.get_report(session, member=member, report_id=id)


@router.put("/reports/{id}")
async def update_report(session: SessionDep, member: MemberDep, id: UUID, body: ReportUpdate) -> ReportView:
    return await service.update_report(session, member=member, report_id=id, body=body)


@router.delete("/reports/{id}", status_code=204)
async def delete_report(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await service.delete_draft(session, member=member, report_id=id)


@router.post("/reports/{id}/read", status_code=204)
async def mark_report_read(session: SessionDep, member: MemberDep, id: UUID, body: ReportReadMark) -> None:
    await service.mark_report_read(session, member=member, report_id=id, version=body.version)


@router.get("/reports/{id}/versions")
async def list_report_versions(
    session: SessionDep, member: MemberDep, id: UUID, page: PageDep
) -> Page[ReportVersionView]:
    return await queries.list_report_versions(session, member=member, report_id=id, page=page)
