from uuid import UUID, uuid4

from sqlalchemy import select, update

from crewday.core.clock import get_current_time
from crewday.core.errors import ConflictError
from crewday.core.members import CurrentMember
from crewday.core.queries import fetch_scalar_or_404
from crewday.core.replay import detect_replay
from crewday.core.session import ServiceSession
from crewday.documents.locks import lock_writable_entry, lock_writable_folder
from crewday.documents.models import DocumentVersion, FolderEntry, FolderScope
from crewday.documents.publishing import (
    build_search_document,
    get_target,
    notify_earlier_uploaders,
    notify_project_members,
    queue_root_change,
)
from crewday.documents.schemas import DocumentVersionRestore
from crewday.documents.tree import build_entry, find_child
from crewday.files.attachments import insert_attachments
from crewday.files.copies import copy_file_record
from crewday.files.models import FileRecord
from crewday.files.schemas import AttachmentsInput
from crewday.files.signals import FileUploadedToFolder
from crewday.search.index import index_document


async def store_uploaded_document(session: ServiceSession, signal: FileUploadedToFolder) -> None:
    """Make the file the next version of the folder's document of the same name, or else a new document."""
    member, file = signal.member, signal.file
    folder = await lock_writable_folder(session, member, signal.folder_id)
    document = await find_child(session, folder, file.name, is_folder=False)
    if document is None:
        document = build_entry(member, folder, entry_id=uuid4(), name=file.name, is_folder=False)
        session.add(document)
    await append_version(session, member, document, file, version_id=uuid4())
    signal.version = document.version


async def restore_version(
    session: ServiceSession, *, member: CurrentMember, document_id: UUID, body: DocumentVersionRestore
) -> None:
    """Add an earlier version again as the latest one, so that the history loses nothing."""
    if await detect_replay(session, record_id=body.id, owner_column=DocumentVersion.uploader_id, owner_id=member.id):
        return
    document = (await lock_writable_entry(session, member, document_id)).entry
    statement = select(DocumentVersion).filter_by(id=body.source_version_id, document_id=document_id)
    source = await fetch_scalar_or_404(session, statement)
    if source.version == document.version:
        raise ConflictError("document_version_is_latest", version=source.version)
    if body.base_version not in (None, document.version) and document.updated_by_id != member.id:
        raise ConflictError("document_has_newer_version", version=document.version)
    file = await copy_file_record(session, source.file_id, name=document.name)
    await append_version(session, member, document, file, version_id=body.id, restored_from_version=source.version)


async def append_version(
    session: ServiceSession,
    member: CurrentMember,
    document: FolderEntry,
    file: FileRecord,
    *,
    version_id: UUID,
    restored_from_version: int | None = None,
) -> None:
    document.version += 1
    document.updated_by_id = member.id
    document.updated_at = get_current_time()
    await set_latest_file(session, document, file)
    session.add(
        DocumentVersion(
            id=version_id,
            document_id=document.id,
            version=document.version,
            file_id=file.id,
            uploader_id=member.id,
            restored_from_version=restored_from_version,
        )
    )
    if document.version > 1:
        await notify_earlier_uploaders(session, member, document)
    elif document.scope is FolderScope.PROJECT:
        await notify_project_members(session, member, document)
    await queue_root_change(session, document)


async def rename_latest_file(session: ServiceSession, document: FolderEntry, file_id: UUID) -> None:
    """Replace the file with a copy under the document's name. Records that it was shared to keep the old name."""
    file = await copy_file_record(session, file_id, name=document.name)
    await set_latest_file(session, document, file)
    latest_version = update(DocumentVersion).filter_by(document_id=document.id, version=document.version)
    await session.execute(latest_version.values(file_id=file.id))


async def set_latest_file(session: ServiceSession, document: FolderEntry, file: FileRecord) -> None:
    document.file_id = file.id
    document.size = file.size
    await session.flush()
    await insert_attachments(session, get_target(document), AttachmentsInput(file_ids=[file.id]))
    await index_document(session, build_search_document(document))
