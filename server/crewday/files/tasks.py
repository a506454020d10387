from datetime import timedelta

from sqlalchemy import Select, exists, select

from crewday.core.clock import get_current_time
from crewday.core.context import ServerContext
from crewday.core.queries import ValueT
from crewday.core.session import ServiceSession
from crewday.files.chunks import list_chunk_keys
from crewday.files.models import Attachment, ChunkedUpload, FileRecord, UnreferencedContent
from crewday.files.storage import delete_content, delete_objects

UPLOAD_RETENTION = timedelta(days=7)
# Longer than any request, so that content is never deleted while its upload is being stored.
UNREFERENCED_CONTENT_RETENTION = timedelta(hours=6)
BATCH_SIZE = 200


async def delete_abandoned_uploads(context: ServerContext) -> None:
    for delete_batch in (_delete_unattached_files, _delete_expired_chunks, _delete_unreferenced_content):
        row_count = BATCH_SIZE
        while row_count == BATCH_SIZE:
            async with context.begin_transaction() as session:
                row_count = await delete_batch(session)


async def _claim_batch(session: ServiceSession, statement: Select[ValueT]) -> list[ValueT]:
    return list(await session.scalars(statement.limit(BATCH_SIZE).with_for_update(skip_locked=True)))


async def _delete_unattached_files(session: ServiceSession) -> int:
    """No tombstone is written: a phone that still has the file uploads it again under the same id."""
    is_expired = FileRecord.created_at < get_current_time() - UPLOAD_RETENTION
    is_attached = exists().where(Attachment.file_id == FileRecord.id)
    files = await _claim_batch(session, select(FileRecord).where(is_expired, ~is_attached))
    for file in files:
        await session.merge(UnreferencedContent(id=file.content_id, created_at=file.created_at))
        await session.delete(file)
    return len(files)


async def _delete_expired_chunks(session: ServiceSession) -> int:
    is_expired = ChunkedUpload.resumed_at < get_current_time() - UPLOAD_RETENTION
    uploads = await _claim_batch(session, select(ChunkedUpload).where(is_expired))
    for upload in uploads:
        await delete_objects(session.context.storage, list_chunk_keys(upload))
        await session.delete(upload)
    return len(uploads)


async def _delete_unreferenced_content(session: ServiceSession) -> int:
    is_expired = UnreferencedContent.created_at < get_current_time() - UNREFERENCED_CONTENT_RETENTION
    contents = await _claim_batch(session, select(UnreferencedContent).where(is_expired))
    for content in contents:
        # A copy of the deleted file may still use the content.
        if not await session.scalar(select(exists().where(FileRecord.content_id == content.id))):
            await delete_content(session.context.storage, content.id)
        await session.delete(content)
    return len(contents)
