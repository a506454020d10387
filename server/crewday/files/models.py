from datetime import datetime
from enum import StrEnum
from uuid import UUID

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


class Attachment(Base):
    __tablename__ = "attachments"

    target_id: Mapped[UUID] = mapped_column(primary_key=True)
    target_type: Mapped[TargetType] = mapped_column(primary_key=True)
    file_id: Mapped[UUID] = mapped_column(ForeignKey(FileRecord.id), primary_key=True, index=True)
    position: Mapped[int]
    caption: Mapped[str] = mapped_column(default="")
