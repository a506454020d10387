from fastapi import APIRouter, Request, Response

from crewday.auth.dependencies import AdminDep, SessionlessAdminDep
from crewday.core.dependencies import ContextDep, LanguageDep, SessionDep
from crewday.core.frames import Resource
from crewday.core.workbooks import WORKBOOK_MEDIA_TYPE
from crewday.files.router import BINARY_CONTENT
from crewday.organization.imports import exports, service
from crewday.organization.imports.schemas import ImportReport, TemporaryPasswordCount

MAX_IMPORT_BYTES = 10 * 1024 * 1024
FILE_BODY = {"requestBody": {"required": True, **BINARY_CONTENT}}

router = APIRouter(prefix="/member-import", tags=[Resource.ORGANIZATION])


@router.post("/preview", max_body_size=MAX_IMPORT_BYTES, openapi_extra=FILE_BODY)
async def preview_member_import(
    context: ContextDep, admin: SessionlessAdminDep, language: LanguageDep, request: Request
) -> ImportReport:
    return await service.preview_import(context, admin=admin, content=await request.body(), language=language)


@router.post("", max_body_size=MAX_IMPORT_BYTES, openapi_extra=FILE_BODY)
async def import_members(
    context: ContextDep, admin: SessionlessAdminDep, language: LanguageDep, request: Request
) -> ImportReport:
    return await service.import_members(context, admin=admin, content=await request.body(), language=language)


@router.get("/template", response_class=Response, responses={200: {"content": {WORKBOOK_MEDIA_TYPE: {}}}})
async def export_member_template(session: SessionDep, admin: AdminDep, language: LanguageDep) -> Response:
    workbook = await exports.export_template(session, admin=admin, language=language)
    return Response(workbook, media_type=WORKBOOK_MEDIA_TYPE)


@router.get("/passwords", response_class=Response, responses={200: {"content": {WORKBOOK_MEDIA_TYPE: {}}}})
async def export_temporary_passwords(
    context: ContextDep, admin: SessionlessAdminDep, language: LanguageDep
) -> Response:
    workbook = await exports.export_temporary_passwords(context, admin=admin, language=language)
    return Response(workbook, media_type=WORKBOOK_MEDIA_TYPE)


@router.get("/passwords/count")
async def count_temporary_passwords(session: SessionDep, admin: AdminDep) -> TemporaryPasswordCount:
    return TemporaryPasswordCount(count=await exports.count_temporary_passwords(session, admin=admin))
