"""Resumable uploads. Each chunk is its own object, and the storage is the only record of which ones arrived."""

import asyncio
from collections.abc import AsyncIterable, AsyncIterator
from uuid import UUID

from obstore.store import ObjectStore
from sqlalchemy import select

from crewday.core.clock import get_current_time
from crewday.core.context import ServerContext
from crewday.core.errors import ConflictError, InvalidInputError
from crewday.core.members import CurrentMember
from crewday.core.queries import fetch_scalar_or_404
from crewday.core.replay import detect_replay
from crewday.files.models import ChunkedUpload, FileRecord
from crewday.files.schemas import FileCreate, UploadCreate, UploadView
from crewday.files.service import require_allowed_size, store_file
from crewday.files.storage import (
    append_stream,
    delete_objects,
    has_object,
    reserve_temporary_path,
    write_object,
)

CHUNK_BYTES = 4 * 1024 * 1024
READ_RANGE_BYTES = CHUNK_BYTES // 4


def list_chunk_keys(upload: ChunkedUpload) -> list[str]:
    return [f"chunks/{upload.chunk_set_id}.{offset}" for offset in range(0, upload.size, CHUNK_BYTES)]


async def start_upload(context: ServerContext, *, member: CurrentMember, body: UploadCreate) -> UploadView:
    """Create the upload, or resume the one with the same id."""
    require_allowed_size(body.size)
    async with context.begin_transaction() as session:
        if await detect_replay(session, record_id=body.id, owner_column=FileRecord.uploader_id, owner_id=member.id):
            return UploadView(id=body.id, chunk_size=CHUNK_BYTES, missing_chunk_indexes=[])
        upload = await session.get(ChunkedUpload, body.id, with_for_update=True)
        if upload is None:
            upload = ChunkedUpload(uploader_id=member.id, **body.model_dump(by_alias=False))
            session.add(upload)
        elif upload.uploader_id != member.id or upload.size != body.size:
            raise ConflictError("id_conflict", upload_id=body.id)
        upload.resumed_at = get_current_time()
    missing_indexes = await _find_missing_indexes(context.storage, upload)
    return UploadView(id=upload.id, chunk_size=CHUNK_BYTES, missing_chunk_indexes=missing_indexes)


async def get_upload(context: ServerContext, *, member: CurrentMember, upload_id: UUID) -> ChunkedUpload:
    async with context.open_read_session() as session:
        return await fetch_scalar_or_404(session, select(ChunkedUpload).filter_by(id=upload_id, uploader_id=member.id))


async def store_chunk(storage: ObjectStore, *, upload: ChunkedUpload, index: int, stream: AsyncIterable[bytes]) -> None:
    expected_size = min(CHUNK_BYTES, upload.size - index * CHUNK_BYTES)
    async with reserve_temporary_path() as chunk_path:
        size = await append_stream(chunk_path, stream)
        if size == 0 or size != expected_size:
            raise InvalidInputError("chunk_invalid", index=index, size=size, expected_size=expected_size)
        await write_object(storage, list_chunk_keys(upload)[index], chunk_path)


async def complete_upload(context: ServerContext, *, member: CurrentMember, upload_id: UUID) -> FileRecord:
    """Join the chunks into a file. The upload's row stays until it expires, so a late chunk is cleaned up too."""
    async with context.open_read_session() as session:
        if stored_file := await session.scalar(select(FileRecord).filter_by(id=upload_id, uploader_id=member.id)):
            return stored_file

    upload = await get_upload(context, member=member, upload_id=upload_id)
    if missing_indexes := await _find_missing_indexes(context.storage, upload):
        raise ConflictError("upload_incomplete", details={"missingChunkIndexes": missing_indexes})

    async with reserve_temporary_path() as source, context.begin_transaction() as session:
        await append_stream(source, _read_chunks(context.storage, upload))
        file = await store_file(session, member=member, source=source, body=FileCreate.model_validate(upload))
    await delete_objects(context.storage, list_chunk_keys(upload))
    return file


async def _find_missing_indexes(storage: ObjectStore, upload: ChunkedUpload) -> list[int]:
    stored_flags = await asyncio.gather(*(has_object(storage, key) for key in list_chunk_keys(upload)))
    return [index for index, is_stored in enumerate(stored_flags) if not is_stored]


async def _read_chunks(storage: ObjectStore, upload: ChunkedUpload) -> AsyncIterator[bytes]:
    # From a directory, obstore reads ranges eight times faster than it streams.
    keys = list_chunk_keys(upload)
    for offset in range(0, upload.size, READ_RANGE_BYTES):
        index, start = divmod(offset, CHUNK_BYTES)
        length = min(READ_RANGE_BYTES, upload.size - offset)
        yield bytes(await storage.get_range_async(keys[index], start=start, length=length))
