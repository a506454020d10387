from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from crewday.core.limits import MAX_ATTACHMENT_COUNT
from crewday.core.schemas import ApiModel, Line, remove_duplicates
from crewday.files.models import FileKind

FileIds = Annotated[list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT), AfterValidator(remove_duplicates)]


class AttachmentsInput(ApiModel):
    """The attachment fields of a request body."""

    file_ids: FileIds = []
    captions: dict[UUID, Line] = Field(default={}, max_length=MAX_ATTACHMENT_COUNT)


class AttachmentView(ApiModel):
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
    caption: str
