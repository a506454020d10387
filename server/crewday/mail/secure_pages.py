"""The attachments of secure mail, served only as page images that name the viewer."""

import asyncio
import threading
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from io import BytesIO
from pathlib import Path
from uuid import UUID

from obstore.store import ObjectStore
from PIL import Image, ImageOps
from pypdfium2 import PdfDocument, PdfiumError

from crewday.core.clock import get_current_date
from crewday.core.context import ServerContext
from crewday.core.errors import NotFoundError
from crewday.core.members import CurrentMember
from crewday.core.queries import fetch_scalar_or_404
from crewday.core.session import ServiceSession
from crewday.files.models import FileKind, FileRecord
from crewday.files.storage import (
    STREAM_CHUNK_BYTES,
    Variant,
    append_stream,
    get_content_key,
    read_object,
    reserve_temporary_path,
)
from crewday.mail.access import select_visible_mails
from crewday.mail.models import Mail, MailState
from crewday.mail.queries import select_attached_files
from crewday.mail.schemas import PageSize, SecurePageList
from crewday.mail.watermark import draw_watermark
from crewday.organization.models import Member
from crewday.organization.queries import fetch_time_zone

PDF_MIME = "application/pdf"
PAGE_EDGE = 2000
THUMBNAIL_EDGE = 240
JPEG_QUALITY = 82
# PDFium is not thread-safe, even across documents. Hold this from opening a document until it is closed.
PDFIUM_LOCK = threading.Lock()


async def list_secure_pages(
    context: ServerContext, *, member: CurrentMember, mail_id: UUID, file_id: UUID
) -> SecurePageList:
    async with context.open_read_session() as session:
        file = await get_secure_file(session, member, mail_id, file_id)
    return SecurePageList(pages=await measure_pages(context.storage, file))


async def render_secure_page(
    context: ServerContext, *, member: CurrentMember, mail_id: UUID, file_id: UUID, page_index: int, is_thumbnail: bool
) -> bytes:
    async with context.open_read_session() as session:
        file = await get_secure_file(session, member, mail_id, file_id)
        watermark_text = await build_watermark_text(session, member)
    long_edge = THUMBNAIL_EDGE if is_thumbnail else PAGE_EDGE
    if file.mime == PDF_MIME:
        async with download_original(context.storage, file) as path:
            page = await asyncio.to_thread(render_pdf_page, path, page_index, long_edge)
    elif page_index == 0:
        content = await read_object(context.storage, get_content_key(file.content_id, Variant.DISPLAY))
        page = await asyncio.to_thread(ImageOps.contain, Image.open(BytesIO(content)), (long_edge, long_edge))
    else:
        raise NotFoundError("not_found", page_index=page_index)
    return await asyncio.to_thread(encode_watermarked_page, page, watermark_text)


async def get_secure_file(session: ServiceSession, member: CurrentMember, mail_id: UUID, file_id: UUID) -> FileRecord:
    # Submission has checked that each file has pages. A draft can hold any file.
    mail = select_visible_mails(member).where(Mail.id == mail_id, Mail.secure, Mail.state != MailState.DRAFT)
    statement = select_attached_files(mail_id).where(FileRecord.id == file_id, mail.exists())
    return await fetch_scalar_or_404(session, statement)


async def build_watermark_text(session: ServiceSession, member: CurrentMember) -> str:
    viewer = await session.get_one(Member, member.id)
    time_zone = await fetch_time_zone(session, member.org_id)
    # The login ID tells members with the same name apart.
    return f"{viewer.name} ({viewer.login_id}) · {get_current_date(time_zone)}"


async def measure_pages(storage: ObjectStore, file: FileRecord) -> list[PageSize]:
    """Return no pages for a file that is neither a decodable image nor a PDF that opens without a password."""
    if file.mime == PDF_MIME:
        async with download_original(storage, file) as path:
            return await asyncio.to_thread(measure_pdf_pages, path)
    if file.kind is FileKind.IMAGE and file.has_preview and file.width and file.height:
        return [PageSize(width=file.width, height=file.height)]
    return []


@asynccontextmanager
async def download_original(storage: ObjectStore, file: FileRecord) -> AsyncIterator[Path]:
    async with reserve_temporary_path() as path:
        result = await storage.get_async(get_content_key(file.content_id, Variant.ORIGINAL))
        await append_stream(path, result.stream(STREAM_CHUNK_BYTES))
        yield path


def measure_pdf_pages(path: Path) -> list[PageSize]:
    try:
        with PDFIUM_LOCK, closing(PdfDocument(path)) as document:
            sizes = [document.get_page_size(page_index) for page_index in range(len(document))]
    except PdfiumError:
        return []
    return [PageSize(width=width, height=height) for width, height in sizes]


def render_pdf_page(path: Path, page_index: int, long_edge: int) -> Image.Image:
    with PDFIUM_LOCK, closing(PdfDocument(path)) as document:
        # Without this, filled-in form fields are blank.
        document.init_forms()
        if page_index >= len(document):
            raise NotFoundError("not_found", page_index=page_index)
        page = document[page_index]
        with closing(page.render(scale=long_edge / max(page.get_size()))) as bitmap:
            image: Image.Image = bitmap.to_pil().convert("RGB")
    return image


def encode_watermarked_page(page: Image.Image, watermark_text: str) -> bytes:
    draw_watermark(page, watermark_text)
    buffer = BytesIO()
    page.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
