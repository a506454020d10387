import asyncio
import shutil
from collections.abc import AsyncIterator
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import NonNegativeInt, ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from crewday.auth.dependencies import MemberDep, SessionlessMemberDep
from crewday.core.dependencies import ContextDep, SessionDep
from crewday.core.errors import InvalidInputError
from crewday.core.frames import Resource
from crewday.core.limits import MAX_FILE_BYTES
from crewday.files import chunks, downloads, service
from crewday.files.schemas import FileCreate, FileView, UploadCreate, UploadView
from crewday.files.storage import Variant, reserve_temporary_path, translate_storage_errors

MULTIPART_OVERHEAD_BYTES = 16 * 1024

BINARY_SCHEMA = {"type": "string", "format": "binary"}
BINARY_CONTENT = {"content": {"application/octet-stream": {"schema": BINARY_SCHEMA}}}
RANGE_RESPONSES: dict[int | str, dict[str, Any]] = {200: BINARY_CONTENT, 206: BINARY_CONTENT, 416: {}}
JPEG_CONTENT = {"content": {"image/jpeg": {"schema": BINARY_SCHEMA}}}
FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": BINARY_SCHEMA, **FileCreate.model_json_schema()["properties"]},
}
FORM_CONTENT = {"content": {"multipart/form-data": {"schema": FORM_SCHEMA}}}


async def handle_transfer_errors() -> AsyncIterator[None]:
    try:
        with translate_storage_errors():
            yield
    except ClientDisconnect as error:
        raise InvalidInputError("upload_incomplete") from error


router = APIRouter(tags=[Resource.FILES], dependencies=[Depends(handle_transfer_errors, scope="function")])


def parse_file_form(form: FormData) -> tuple[UploadFile, FileCreate]:
    part = form.get("file")
    if not isinstance(part, UploadFile):
        raise InvalidInputError("file_required", field="file")
    service.require_allowed_size(part.size or 0)
    try:
        return part, FileCreate.model_validate({"name": part.filename, **form})
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


def save_part(part: UploadFile, destination: Path) -> None:
    with destination.open("wb") as output:
        shutil.copyfileobj(part.file, output)


# FastAPI reads a declared body before it authenticates, so the routes that take file content read the request instead.
@router.post(
    "/files",
    status_code=201,
    max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra={"requestBody": {"required": True, **FORM_CONTENT}},
)
async def create_file(request: Request, session: SessionDep, member: SessionlessMemberDep) -> FileView:
    async with reserve_temporary_path() as source:
        async with request.form(max_files=1, max_fields=16) as form:
            part, body = parse_file_form(form)
            await asyncio.to_thread(save_part, part, source)
        return FileView.model_validate(await service.store_file(session, member=member, source=source, body=body))


# The second path is for players whose cache needs an extension. Content-Type gives the real format.
@router.get("/files/{id}", response_class=Response, responses=RANGE_RESPONSES)
@router.get("/files/{id}/stream.mp4", name="stream_file", response_class=Response, responses=RANGE_RESPONSES)
async def download_file(
    session: SessionDep, member: MemberDep, id: UUID, range_header: Annotated[str | None, Header(alias="Range")] = None
) -> Response:
    return await downloads.build_download_response(session, member=member, file_id=id, range_header=range_header)


@router.get("/files/{id}/thumbnail", response_class=Response, responses={200: JPEG_CONTENT})
async def get_thumbnail(session: SessionDep, member: MemberDep, id: UUID) -> Response:
    return await downloads.build_preview_response(session, member=member, file_id=id, variant=Variant.THUMBNAIL)


@router.get("/files/{id}/display", response_class=Response, responses={200: JPEG_CONTENT})
async def get_display_image(session: SessionDep, member: MemberDep, id: UUID) -> Response:
    return await downloads.build_preview_response(session, member=member, file_id=id, variant=Variant.DISPLAY)


@router.post("/uploads", status_code=201)
async def start_upload(context: ContextDep, member: SessionlessMemberDep, body: UploadCreate) -> UploadView:
    """Start a chunked upload. Repeating the request resumes it: the response lists the chunks still to send."""
    return await chunks.start_upload(context, member=member, body=body)


@router.put(
    "/uploads/{id}/chunks/{index}",
    status_code=204,
    max_body_size=chunks.CHUNK_BYTES,
    openapi_extra={"requestBody": {"required": True, **BINARY_CONTENT}},
)
async def store_chunk(
    request: Request, context: ContextDep, member: SessionlessMemberDep, id: UUID, index: NonNegativeInt
) -> None:
    upload = await chunks.get_upload(context, member=member, upload_id=id)
    await chunks.store_chunk(context.storage, upload=upload, index=index, stream=request.stream())


@router.post("/uploads/{id}/complete", status_code=201)
async def complete_upload(context: ContextDep, member: SessionlessMemberDep, id: UUID) -> FileView:
    return FileView.model_validate(await chunks.complete_upload(context, member=member, upload_id=id))
