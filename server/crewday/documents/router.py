from uuid import UUID

from fastapi import APIRouter

from crewday.auth.dependencies import MemberDep
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.documents import queries, service, trash, versions
from crewday.documents.schemas import (
    DocumentVersionRestore,
    DocumentVersionView,
    DocumentView,
    FolderCreate,
    FolderEntryMove,
    FolderEntryRename,
    FolderEntryView,
    FolderSort,
    FolderView,
    RootFolderView,
    TrashedEntryView,
)

router = APIRouter(tags=[Resource.DOCUMENTS])


@router.get("/folders")
async def list_root_folders(session: SessionDep, member: MemberDep, page: PageDep) -> Page[RootFolderView]:
    return await queries.list_root_folders(session, member=member, page=page)


@router.post("/folders", status_code=201)
async def create_folder(session: SessionDep, member: MemberDep, body: FolderCreate) -> FolderView:
    return await service.create_folder(session, member=member, body=body)


@router.get("/folders/{id}")
async def get_folder(session: SessionDep, member: MemberDep, id: UUID) -> FolderView:
    return await queries.get_folder(session, member=member, folder_id=id)


@router.get("/folders/{id}/entries")
async def list_folder_entries(
    session: SessionDep, member: MemberDep, id: UUID, page: PageDep, sort: FolderSort = FolderSort.NAME
) -> Page[FolderEntryView]:
    return await queries.list_folder_entries(session, member=member, folder_id=id, sort=sort, page=page)


@router.get("/folder-entries/trashed")
async def list_trashed_entries(session: SessionDep, member: MemberDep, page: PageDep) -> Page[TrashedEntryView]:
    return await queries.list_trashed_entries(session, member=member, page=page)


@router.post("/folder-entries/{id}/rename", status_code=204)
async def rename_folder_entry(session: SessionDep, member: MemberDep, id: UUID, body: FolderEntryRename) -> None:
    await service.rename_entry(session, member=member, entry_id=id, name=body.name)


@router.post("/folder-entries/{id}/move", status_code=204)
async def move_folder_entry(session: SessionDep, member: MemberDep, id: UUID, body: FolderEntryMove) -> None:
    await service.move_entry(session, member=member, entry_id=id, parent_id=body.parent_id)


@router.post("/folder-entries/{id}/trash", status_code=204)
async def trash_folder_entry(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await trash.trash_entry(session, member=member, entry_id=id)


@router.post("/folder-entries/{id}/restore")
async def restore_folder_entry(session: SessionDep, member: MemberDep, id: UUID) -> FolderView:
    """Take the entry out of the trash, and return the folder that it is in."""
    return await trash.restore_entry(session, member=member, entry_id=id)


@router.delete("/folder-entries/{id}", status_code=204)
async def delete_folder_entry(session: SessionDep, member: MemberDep, id: UUID) -> None:
    """Permanently delete an entry that is in the trash."""
    await trash.delete_entry(session, member=member, entry_id=id)


@router.get("/documents")
async def list_recent_documents(session: SessionDep, member: MemberDep, page: PageDep) -> Page[FolderEntryView]:
    return await queries.list_recent_documents(session, member=member, page=page)


@router.get("/documents/{id}")
async def get_document(session: SessionDep, member: MemberDep, id: UUID) -> DocumentView:
    return await queries.get_document(session, member=member, document_id=id)


@router.get("/documents/{id}/versions")
async def list_document_versions(
    session: SessionDep, member: MemberDep, id: UUID, page: PageDep
) -> Page[DocumentVersionView]:
    return await queries.list_versions(session, member=member, document_id=id, page=page)


@router.post("/documents/{id}/versions", status_code=201)
async def restore_document_version(
    session: SessionDep, member: MemberDep, id: UUID, body: DocumentVersionRestore
) -> DocumentView:
    await versions.restore_version(session, member=member, document_id=id, body=body)
    return await queries.get_document(session, member=member, document_id=id)
