from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Base
from crewday.core.targets import TargetType


class SearchScope(StrEnum):
    CHAT = "chat"
    MAIL = "mail"
    BOARD = "board"
    DOCUMENT = "document"
    REPORT = "report"
    APPROVAL = "approval"
    TASK = "task"


class SearchEntry(Base):
    """One row per searchable record, written in the same transaction as the record."""

    __tablename__ = "search_entries"
    __table_args__ = (
        # A pending list would make the time of a search depend on the writes before it.
        Index(None, "tokens", "access_keys", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    source_id: Mapped[UUID] = mapped_column(primary_key=True)
    source_type: Mapped[TargetType] = mapped_column(primary_key=True)
    parent_id: Mapped[UUID | None]
    scope: Mapped[SearchScope]
    author_id: Mapped[UUID]
    occurred_at: Mapped[datetime]
    title: Mapped[str]
    text: Mapped[str]
    comment_text: Mapped[str] = mapped_column(server_default="")
    comment_tokens: Mapped[list[str]] = mapped_column(server_default="{}")
    # The record's own tokens followed by `comment_tokens`.
    tokens: Mapped[list[str]]
    access_keys: Mapped[list[str]]
