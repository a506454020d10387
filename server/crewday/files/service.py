"""Turns received bytes into a stored file. Whole and chunked uploads both end in `store_file`."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import delete

from crewday.core.context import ServerContext
from crewday.core.errors import ContentTooLargeError, NotFoundError
from crewday.core.limits import MAX_FILE_BYTES
from crewday.core.members import CurrentMember
from crewday.core.replay import detect_replay
from crewday.core.session import ServiceSession
from crewday.files.copies import replace_extension
from crewday.files.media.processing import process_media
from crewday.files.media.results import ProcessedMedia
from crewday.files.models import FileKind, FileRecord, UnreferencedContent
from crewday.files.schemas import FileCreate
from crewday.files.signals import FileUploadedToFolder
from crewday.files.storage import Variant, delete_content, get_content_key, reserve_temporary_path, write_object

# Bounds the memory of concurrent decodes, and keeps them from occupying the threads that hash passwords.
_media_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")


def require_allowed_size(size: int) -> None:
    if size > MAX_FILE_BYTES:
        raise ContentTooLargeError("request_too_large", limit_megabytes=MAX_FILE_BYTES // 1024**2)


async def store_file(session: ServiceSession, *, member: CurrentMember, source: Path, body: FileCreate) -> FileRecord:
    """Store `source` with its previews. `session` takes a connection only after the slow work is done."""
    async with reserve_temporary_path() as copy_path:
        media = await asyncio.get_running_loop().run_in_executor(
            _media_executor, partial(process_media, source, name=body.name, copy_path=copy_path)
        )
        file = _build_record(member=member, source=source, body=body, media=media)
        await _write_content(session.context, content_id=file.content_id, source=source, media=media)

    if await detect_replay(session, record_id=file.id, owner_column=FileRecord.uploader_id, owner_id=member.id):
        return await session.get_one(FileRecord, file.id)
    session.add(file)
    await session.execute(delete(UnreferencedContent).where(UnreferencedContent.id == file.content_id))
    if body.folder_id:
        signal = FileUploadedToFolder(member=member, folder_id=body.folder_id, file=file)
        await session.dispatch_signal(signal)
        if signal.version is None:
            raise NotFoundError("not_found", folder_id=body.folder_id)
        file.version = signal.version
    return file


def _build_record(*, member: CurrentMember, source: Path, body: FileCreate, media: ProcessedMedia) -> FileRecord:
    copy = media.stripped_copy
    return FileRecord(
        id=body.id,
        org_id=member.org_id,
        uploader_id=member.id,
        content_id=uuid4(),
        folder_id=body.folder_id,
        name=body.name,
        mime=media.mime,
        size=source.stat().st_size,
        kind=_get_kind(media),
        width=media.width,
        height=media.height,
        duration_sec=media.duration_sec,
        waveform=media.waveform,
        blurhash=media.previews.blurhash if media.previews else None,
        has_preview=media.previews is not None,
        captured_at=media.captured_at or body.captured_at,
        shared_name=replace_extension(body.name, copy.mime) if copy and copy.mime != media.mime else None,
        shared_mime=copy.mime if copy else None,
        shared_size=copy.path.stat().st_size if copy else None,
        has_unremovable_location=media.has_unremovable_location,
    )


def _get_kind(media: ProcessedMedia) -> FileKind:
    """A file that could not be decoded is OTHER, so that the app offers a download instead of a broken player."""
    if media.duration_sec is None:
        return FileKind.IMAGE if media.previews else FileKind.OTHER
    return FileKind.VIDEO if media.previews else FileKind.AUDIO


async def _write_content(context: ServerContext, *, content_id: UUID, source: Path, media: ProcessedMedia) -> None:
    contents: dict[Variant, Path | bytes] = {Variant.ORIGINAL: source}
    if media.stripped_copy:
        contents[Variant.SHARED_COPY] = media.stripped_copy.path
    if media.previews:
        contents[Variant.THUMBNAIL] = media.previews.thumbnail
        contents[Variant.DISPLAY] = media.previews.display

    async with context.begin_transaction() as session:
        session.add(UnreferencedContent(id=content_id))
    try:
        for variant, content in contents.items():
            await write_object(context.storage, get_content_key(content_id, variant), content)
    except Exception:
        # On a full disk, the space is needed before the clean-up job runs.
        await delete_content(context.storage, content_id)
        raise
