from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewday.comments.models import Comment
from crewday.core.models import Base, DraftableRecord, Record
from crewday.core.targets import Target, TargetType
from crewday.organization.models import Member, Organization


class BoardType(StrEnum):
    NOTICE = "notice"
    GENERAL = "general"
    GALLERY = "gallery"
    QA = "qa"


class WriterRole(StrEnum):
    ALL = "all"
    ADMIN = "admin"


class Board(Record):
    __tablename__ = "boards"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id), index=True)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    name: Mapped[str]
    description: Mapped[str]
    type: Mapped[BoardType]
    writer_role: Mapped[WriterRole]
    sort: Mapped[int]
    is_archived: Mapped[bool] = mapped_column(default=False)


class Post(DraftableRecord):
    __tablename__ = "posts"
    __table_args__ = (Index(None, "board_id", "pinned", "published_at", "id"), Index(None, "board_id", "published_at"))

    board_id: Mapped[UUID] = mapped_column(ForeignKey(Board.id))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    title: Mapped[str]
    body: Mapped[str]
    preview: Mapped[str]
    pinned: Mapped[bool] = mapped_column(default=False)
    accepted_comment_id: Mapped[UUID | None] = mapped_column(ForeignKey(Comment.id, ondelete="SET NULL"), index=True)
    # None for a draft.
    published_at: Mapped[datetime | None]
    edited_at: Mapped[datetime | None]

    @property
    def target(self) -> Target:
        return Target(TargetType.POST, self.id)


class PostRead(Base):
    __tablename__ = "post_reads"

    post_id: Mapped[UUID] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True)
    read_at: Mapped[datetime]
