from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, any_, bindparam, case, func, literal_column, select
from sqlalchemy.orm import aliased

from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import (
    AnySelect,
    build_json_object,
    build_view_object,
    execute_without_orm,
    fetch_model_or_404,
    get_view_columns,
)
from crewday.core.session import ServiceSession
from crewday.documents.access import select_entries_with_rights, select_visible_entries, select_visible_roots
from crewday.documents.models import DocumentVersion, FolderEntry, FolderScope
from crewday.documents.schemas import (
    DocumentVersionView,
    DocumentView,
    FolderEntryView,
    FolderSort,
    FolderView,
    RootFolderView,
    TrashedEntryView,
)
from crewday.files.models import FileRecord
from crewday.files.schemas import AttachmentView
from crewday.organization.queries import select_member_summary

RelatedEntry = aliased(FolderEntry, name="related_entry")

# Folders come first in every order. Only NEWEST is descending.
SORT_KEYS: dict[FolderSort, list[SQLColumnExpression[Any]]] = {
    FolderSort.NAME: [FolderEntry.file_id.is_not(None), FolderEntry.sort_name, FolderEntry.id],
    FolderSort.NEWEST: [FolderEntry.is_folder, FolderEntry.updated_at, FolderEntry.id],
    FolderSort.LARGEST: [FolderEntry.file_id.is_not(None), -FolderEntry.size, FolderEntry.sort_name, FolderEntry.id],
}


def build_file_column(file_id: SQLColumnExpression[Any]) -> Label[Any]:
    file = build_view_object(FileRecord, AttachmentView, caption=literal_column("''"))
    return select(file).where(FileRecord.id == file_id).label("file")


def build_count_columns(folder_id: SQLColumnExpression[UUID]) -> list[Label[int]]:
    children = select(func.count()).where(RelatedEntry.parent_id == folder_id, RelatedEntry.trashed_at.is_(None))
    return [
        children.where(RelatedEntry.is_folder).label("folder_count"),
        children.where(~RelatedEntry.is_folder).label("document_count"),
    ]


def select_entry_views(entries: AnySelect) -> AnySelect:
    return entries.with_only_columns(
        *get_view_columns(FolderEntry, FolderEntryView),
        *build_count_columns(FolderEntry.id),
        entries.selected_columns.root_name,
        entries.selected_columns.is_read_only,
        entries.selected_columns.can_manage,
        build_file_column(FolderEntry.file_id),
        select_member_summary(FolderEntry.updated_by_id).label("updated_by"),
    )


@cache
def build_root_list_query() -> PagedQuery[RootFolderView]:
    roots = select_visible_roots(BOUND_MEMBER)
    section_index = case(
        (roots.c.scope == FolderScope.COMPANY, 0),
        (roots.c.scope == FolderScope.PERSONAL, 1),
        (roots.c.scope == FolderScope.PROJECT, 3),
        (roots.c.is_member, 2),
        else_=4,
    )
    sort_keys = [section_index, roots.c.is_read_only, func.lower(roots.c.name, type_=roots.c.name.type), roots.c.id]
    statement = select(roots, *build_count_columns(roots.c.id))
    return PagedQuery(RootFolderView, statement, sort_keys=sort_keys, is_descending=False)


@cache
def build_root_statement() -> AnySelect:
    roots = select_visible_roots(BOUND_MEMBER)
    return select(roots).where(roots.c.id == bindparam("entry_id"))


@cache
def build_detail_statement(*, is_folder: bool) -> AnySelect:
    views = select_entry_views(select_visible_entries(BOUND_MEMBER))
    root_link = build_json_object(id=FolderEntry.root_id, name=views.selected_columns.root_name)
    ancestor_links = (
        select(build_json_object(id=RelatedEntry.id, name=RelatedEntry.name))
        .where(RelatedEntry.id == any_(FolderEntry.ancestor_ids))
        .order_by(func.cardinality(RelatedEntry.ancestor_ids))
    )
    path = func.to_json(func.array_prepend(root_link, func.array(ancestor_links.scalar_subquery())))
    return views.add_columns(path.label("path")).where(
        FolderEntry.id == bindparam("entry_id"), FolderEntry.is_folder == is_folder
    )


@cache
def build_entry_list_query(sort: FolderSort) -> PagedQuery[FolderEntryView]:
    entries = select_visible_entries(BOUND_MEMBER).where(FolderEntry.parent_id == bindparam("folder_id"))
    return PagedQuery(
        FolderEntryView,
        select_entry_views(entries),
        sort_keys=SORT_KEYS[sort],
        is_descending=sort is FolderSort.NEWEST,
        prefers_index_order=True,
    )


@cache
def build_recent_query() -> PagedQuery[FolderEntryView]:
    statement = select_entry_views(select_visible_entries(BOUND_MEMBER).where(~FolderEntry.is_folder))
    return PagedQuery(FolderEntryView, statement, sort_keys=[FolderEntry.updated_at, FolderEntry.id])


@cache
def build_trash_query() -> PagedQuery[TrashedEntryView]:
    views = select_entry_views(select_entries_with_rights(BOUND_MEMBER))
    trashed_by = select_member_summary(FolderEntry.trashed_by_id).label("trashed_by")
    statement = views.add_columns(FolderEntry.trashed_at, trashed_by).where(
        FolderEntry.trashed_by_id.is_not(None), views.selected_columns.can_manage
    )
    return PagedQuery(TrashedEntryView, statement, sort_keys=[FolderEntry.trashed_at, FolderEntry.id])


@cache
def build_version_list_query() -> PagedQuery[DocumentVersionView]:
    statement = select(
        *get_view_columns(DocumentVersion, DocumentVersionView),
        build_file_column(DocumentVersion.file_id),
        select_member_summary(DocumentVersion.uploader_id).label("uploader"),
    ).where(DocumentVersion.document_id == bindparam("document_id"))
    return PagedQuery(DocumentVersionView, statement, sort_keys=[DocumentVersion.version])


async def list_root_folders(
    session: ServiceSession, *, member: CurrentMember, page: PageRequest
) -> Page[RootFolderView]:
    return await build_root_list_query().fetch_page(session, page, member.bind_values)


async def get_folder(session: ServiceSession, *, member: CurrentMember, folder_id: UUID) -> FolderView:
    parameters = {**member.bind_values, "entry_id": folder_id}
    if root := (await execute_without_orm(session, build_root_statement(), parameters)).one_or_none():
        return FolderView(**root._asdict(), root_id=root.id, parent_id=None, can_manage=False, path=[])
    return await fetch_model_or_404(session, FolderView, build_detail_statement(is_folder=True), parameters)


async def list_folder_entries(
    session: ServiceSession, *, member: CurrentMember, folder_id: UUID, sort: FolderSort, page: PageRequest
) -> Page[FolderEntryView]:
    parameters = {**member.bind_values, "folder_id": folder_id}
    entries = await build_entry_list_query(sort).fetch_page(session, page, parameters)
    if not entries.items:
        # Raises 404 if the folder is inaccessible rather than empty.
        await get_folder(session, member=member, folder_id=folder_id)
    return entries


async def list_recent_documents(
    session: ServiceSession, *, member: CurrentMember, page: PageRequest
) -> Page[FolderEntryView]:
    return await build_recent_query().fetch_page(session, page, member.bind_values)


async def list_trashed_entries(
    session: ServiceSession, *, member: CurrentMember, page: PageRequest
) -> Page[TrashedEntryView]:
    return await build_trash_query().fetch_page(session, page, member.bind_values)


async def get_document(session: ServiceSession, *, member: CurrentMember, document_id: UUID) -> DocumentView:
    parameters = {**member.bind_values, "entry_id": document_id}
    return await fetch_model_or_404(session, DocumentView, build_detail_statement(is_folder=False), parameters)


async def list_versions(
    session: ServiceSession, *, member: CurrentMember, document_id: UUID, page: PageRequest
) -> Page[DocumentVersionView]:
    document = await get_document(session, member=member, document_id=document_id)
    return await build_version_list_query().fetch_page(session, page, {"document_id": document.id})
