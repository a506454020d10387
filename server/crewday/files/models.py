from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Base, Record
from crewday.core.targets import TargetType
from crewday.organization.models import Member, Organization


class FileKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    AUDIO = "audio"
    OTHER = "other"


class FileRecord(Record):
    """One uploaded file. Its content never changes."""

    __tablename__ = "files"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    # Names the stored objects. `id` comes from the client, so two requests can use it at once.
    content_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    # Where the upload was filed. These do not follow a document that is moved later.
    folder_id: Mapped[UUID | None]
    version: Mapped[int] = mapped_column(server_default="1", default=1)
    name: Mapped[str]
    mime: Mapped[str]
    size: Mapped[int]
    kind: Mapped[FileKind]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_sec: Mapped[float | None]
    blurhash: Mapped[str | None]
    has_preview: Mapped[bool] = mapped_column(default=False)
    captured_at: Mapped[datetime | None]
    waveform: Mapped[list[int] | None]
    # The copy without location tags, if there is one. It has its own name only if its type differs.
    shared_name: Mapped[str | None]
    shared_mime: Mapped[str | None]
    shared_size: Mapped[int | None]
    has_unremovable_location: Mapped[bool] = mapped_column(server_default="false", default=False)


class UnreferencedContent(Record):
    """A `content_id` whose objects no file refers to, and which the clean-up job deletes.

    The row is committed before the objects are written and deleted with the insert of their file, so neither a crash
    nor a rollback leaves objects behind.
    """

    __tablename__ = "unreferenced_contents"


class ChunkedUpload(Record):
    """A resumable upload. `id` becomes the id of its file."""

    __tablename__ = "chunked_uploads"

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    chunk_set_id: Mapped[UUID] = mapped_column(default=uuid4)
    name: Mapped[str]
    size: Mapped[int]
    folder_id: Mapped[UUID | None]
    captured_at: Mapped[datetime | None]
    resumed_at: Mapped[datetime]


class Attachment(Base):
    __tablename__ = "attachments"

    target_id: Mapped[UUID] = mapped_column(primary_key=True)
    target_type: Mapped[TargetType] = mapped_column(primary_key=True)
    file_id: Mapped[UUID] = mapped_column(ForeignKey(FileRecord.id), primary_key=True, index=True)
    position: Mapped[int]
    caption: Mapped[str] = mapped_column(default="")
