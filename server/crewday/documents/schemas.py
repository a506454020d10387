from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field

from crewday.core.schemas import ApiModel, RequiredLine
from crewday.documents.models import FolderScope
from crewday.files.schemas import AttachmentView
from crewday.organization.schemas import MemberSummary


class FolderSort(StrEnum):
    NAME = "name"
    NEWEST = "newest"
    LARGEST = "largest"


class FolderCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: RequiredLine
    scope: FolderScope
    parent_id: UUID | None = Field(
        default=None,
        description="Defaults to the member's root folder of `scope`. A project's root folder has the project's id.",
    )


class FolderEntryRename(ApiModel):
    name: RequiredLine


class FolderEntryMove(ApiModel):
    parent_id: UUID


class DocumentVersionRestore(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    source_version_id: UUID
    base_version: int | None = Field(
        default=None,
        ge=1,
        description="The latest version that the caller saw. The restore is refused if another member has replaced it.",
    )


class FolderLink(ApiModel):
    id: UUID
    name: str


class RootFolderView(FolderLink):
    scope: FolderScope
    is_read_only: bool
    is_member: bool = Field(description="False for a department that the member sees only as an admin.")
    folder_count: int
    document_count: int


class FolderView(FolderLink):
    parent_id: UUID | None
    root_id: UUID
    scope: FolderScope
    is_read_only: bool
    can_manage: bool
    path: list[FolderLink] = Field(description="The folders above this one, starting with the root folder.")


class FolderEntryView(ApiModel):
    id: UUID
    parent_id: UUID
    root_id: UUID
    root_name: str
    scope: FolderScope
    name: str
    file: AttachmentView | None = Field(description="The latest version of a document. Null for a folder.")
    version: int
    updated_at: datetime
    updated_by: MemberSummary
    folder_count: int
    document_count: int
    is_read_only: bool
    can_manage: bool = Field(description="The member may rename, move and delete the entry.")


class DocumentView(FolderEntryView):
    file: AttachmentView
    path: list[FolderLink]


class TrashedEntryView(FolderEntryView):
    trashed_at: datetime
    trashed_by: MemberSummary


class DocumentVersionView(ApiModel):
    id: UUID
    version: int
    file: AttachmentView
    uploader: MemberSummary
    created_at: datetime
    restored_from_version: int | None
