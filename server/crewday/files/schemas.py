from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, computed_field

from crewday.core.limits import MAX_ATTACHMENT_COUNT
from crewday.core.schemas import ApiModel, Instant, Line, RequiredLine, remove_duplicates
from crewday.files.models import FileKind

FileIds = Annotated[list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT), AfterValidator(remove_duplicates)]


class AttachmentsInput(ApiModel):
    """The attachment fields of a request body."""

    file_ids: FileIds = []
    captions: dict[UUID, Line] = Field(default={}, max_length=MAX_ATTACHMENT_COUNT)


class FileCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: RequiredLine
    folder_id: UUID | None = None
    captured_at: Instant | None = Field(default=None, description="Used if the file records no capture time.")


class UploadCreate(FileCreate):
    size: int = Field(ge=1)


class UploadView(ApiModel):
    id: UUID
    chunk_size: int
    missing_chunk_indexes: list[int]


class FileSummary(ApiModel):
    id: UUID
    name: str
    mime: str
    size: int
    kind: FileKind
    width: int | None
    height: int | None
    duration_sec: float | None
    blurhash: str | None
    has_preview: bool
    captured_at: datetime | None
    waveform: list[int] | None = Field(description="Levels from 0 to 100 across a short audio file.")


class AttachmentView(FileSummary):
    caption: str


class AttachmentsView(ApiModel):
    """The attachment fields of a response."""

    attachments: list[AttachmentView]

    @computed_field
    def file_ids(self) -> list[UUID]:
        return [attachment.id for attachment in self.attachments]


class FileView(FileSummary):
    folder_id: UUID | None
    version: int
    uploader_id: UUID
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def storage_url(self) -> str:
        return f"/files/{self.id}"
