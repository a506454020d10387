from urllib.parse import quote
from uuid import UUID

from fastapi import Response
from fastapi.responses import StreamingResponse
from obstore.store import ObjectStore
from werkzeug.http import parse_range_header

from crewday.core.errors import ForbiddenError, NotFoundError
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.files.access import FileAccess, get_file_access
from crewday.files.contents import FileContent, get_original_content, get_shared_content
from crewday.files.media.mime import UNKNOWN_MIME
from crewday.files.models import FileRecord
from crewday.files.storage import STREAM_CHUNK_BYTES, Variant, get_content_key, read_object

# HTML, SVG and other XML, and JavaScript.
ACTIVE_MIME_SUFFIXES = ("html", "xml", "script")
PREVIEW_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}


async def build_preview_response(
    session: ServiceSession, *, member: CurrentMember, file_id: UUID, variant: Variant
) -> Response:
    file, _ = await _get_downloadable_file(session, member=member, file_id=file_id)
    if not file.has_preview:
        raise NotFoundError("preview_unavailable", file_id=file_id)
    content = await read_object(session.context.storage, get_content_key(file.content_id, variant))
    return Response(content, media_type="image/jpeg", headers=PREVIEW_HEADERS)


async def build_download_response(
    session: ServiceSession, *, member: CurrentMember, file_id: UUID, range_header: str | None
) -> Response:
    file, access = await _get_downloadable_file(session, member=member, file_id=file_id)
    content = get_original_content(file) if access is FileAccess.ORIGINAL else get_shared_content(file)
    return await _stream_content(session.context.storage, content, range_header)


async def _get_downloadable_file(
    session: ServiceSession, *, member: CurrentMember, file_id: UUID
) -> tuple[FileRecord, FileAccess]:
    access = (await get_file_access(session, member=member, file_ids=[file_id])).get(file_id)
    if access is None:
        raise NotFoundError("not_found", file_id=file_id)
    if access is FileAccess.VIEW_ONLY:
        raise ForbiddenError("file_view_only", file_id=file_id)
    return await session.get_one(FileRecord, file_id), access


def _build_headers(*, name: str, mime: str) -> dict[str, str]:
    return {
        "Accept-Ranges": "bytes",
        "Content-Disposition": f"attachment; filename*=utf-8''{quote(name, safe='')}",
        "Content-Security-Policy": "sandbox; default-src 'none'",
        "Content-Type": UNKNOWN_MIME if mime.endswith(ACTIVE_MIME_SUFFIXES) else mime,
    }


def _parse_byte_range(range_header: str | None, size: int) -> range | None:
    """Return None to send the whole file, which HTTP allows for a malformed header or several ranges."""
    requested = parse_range_header(range_header)
    if requested is None or requested.units != "bytes" or len(requested.ranges) != 1:
        return None
    start, stop = requested.ranges[0]
    return range(size)[start:stop]


async def _stream_content(storage: ObjectStore, content: FileContent, range_header: str | None) -> Response:
    key, name, mime, size = content
    headers = _build_headers(name=name, mime=mime)
    byte_range = _parse_byte_range(range_header, size)
    if byte_range is None:
        result = await storage.get_async(key)
        return StreamingResponse(result.stream(STREAM_CHUNK_BYTES), 200, headers | {"Content-Length": str(size)})
    if len(byte_range) == 0:
        return Response(status_code=416, headers={"Content-Range": f"bytes */{size}"})
    result = await storage.get_async(key, options={"range": (byte_range.start, byte_range.stop)})
    range_headers = {
        "Content-Length": str(len(byte_range)),
        "Content-Range": f"bytes {byte_range[0]}-{byte_range[-1]}/{size}",
    }
    return StreamingResponse(result.stream(STREAM_CHUNK_BYTES), 206, headers | range_headers)
