from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.clock import get_current_time
from crewday.core.models import Record
from crewday.documents.names import build_sort_name
from crewday.files.models import FileRecord
from crewday.organization.models import Member, Organization

HAS_FILE = text("(file_id IS NOT NULL)")
IS_NOT_TRASHED = text("trashed_at IS NULL")


class FolderScope(StrEnum):
    COMPANY = "company"
    DEPARTMENT = "department"
    PROJECT = "project"
    PERSONAL = "personal"


class FolderEntry(Record):
    """A folder or a document.

    A root folder has no row: its id is that of the organization, department, project or member that `scope` names.
    """

    __tablename__ = "folder_entries"
    __table_args__ = (
        Index(None, "parent_id", "is_folder", "name", "scope", unique=True, postgresql_where=IS_NOT_TRASHED),
        # One index for each sort order of a folder.
        Index("ix_folder_entries_by_name", "parent_id", HAS_FILE, "sort_name", "id", postgresql_where=IS_NOT_TRASHED),
        Index(
            "ix_folder_entries_by_time", "parent_id", "is_folder", "updated_at", "id", postgresql_where=IS_NOT_TRASHED
        ),
        Index(
            "ix_folder_entries_by_size",
            "parent_id",
            HAS_FILE,
            text("(-size)"),
            "sort_name",
            "id",
            postgresql_where=IS_NOT_TRASHED,
        ),
        Index(None, "ancestor_ids", postgresql_using="gin"),
        Index(None, "org_id", "updated_at", "id"),
        Index(None, "trashed_at", "id", postgresql_where=text("trashed_by_id IS NOT NULL")),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    scope: Mapped[FolderScope]
    root_id: Mapped[UUID] = mapped_column(index=True)
    # A folder entry or the root folder. For an item of the trash, the folder to restore it to.
    parent_id: Mapped[UUID]
    # The folder entries above this one, outermost first. An item of the trash has none: it has left the tree.
    ancestor_ids: Mapped[list[UUID]]
    is_folder: Mapped[bool]
    name: Mapped[str]
    sort_name: Mapped[str]
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))

    # The latest version of a document. A folder has no file, and keeps its creator and creation time here.
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey(FileRecord.id), index=True)
    version: Mapped[int] = mapped_column(default=0)
    size: Mapped[int] = mapped_column(default=0)
    updated_by_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Set on an item of the trash and on all of its descendants.
    trashed_at: Mapped[datetime | None]
    # Set only on the item itself.
    trashed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id))

    def set_name(self, name: str) -> None:
        self.name = name
        self.sort_name = build_sort_name(name)


class DocumentVersion(Record):
    __tablename__ = "document_versions"
    __table_args__ = (UniqueConstraint("document_id", "version"),)

    document_id: Mapped[UUID] = mapped_column(ForeignKey(FolderEntry.id, ondelete="CASCADE"))
    version: Mapped[int]
    file_id: Mapped[UUID] = mapped_column(ForeignKey(FileRecord.id), index=True)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    restored_from_version: Mapped[int | None]
