from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Record
from crewday.core.targets import Target, TargetType
from crewday.organization.models import Member


class Comment(Record):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "target_id", "target_type", "created_at", "id"),)

    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    text: Mapped[str]
    mention_labels: Mapped[list[Any]] = mapped_column(JSONB)
    edited_at: Mapped[datetime | None]

    @property
    def target(self) -> Target:
        return Target(self.target_type, self.target_id)
