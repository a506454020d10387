from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field

from crewday.boards.models import BoardType, WriterRole
from crewday.comments.schemas import CommentView
from crewday.core.replay import RevisionInput
from crewday.core.rich_text import RichText
from crewday.core.schemas import ApiModel, Instant, Line, RequiredLine
from crewday.files.schemas import AttachmentsInput, AttachmentsView, AttachmentView
from crewday.organization.schemas import MemberSummary

MAX_BOARD_COUNT = 200


class BoardUpdate(ApiModel):
    name: RequiredLine
    description: Line = ""
    writer_role: WriterRole


class BoardCreate(BoardUpdate):
    id: UUID = Field(default_factory=uuid4)
    type: BoardType
    writer_role: WriterRole = WriterRole.ALL


class BoardRead(ApiModel):
    """Posts published after `publishedUntil` stay new, so that a queued request does not mark them unseen."""

    published_until: Instant | None = None


class BoardOrder(ApiModel):
    board_ids: list[UUID] = Field(max_length=MAX_BOARD_COUNT, description="Boards that are left out follow these.")


class BoardSummary(ApiModel):
    id: UUID
    name: str
    type: BoardType
    is_archived: bool
    can_write: bool


class BoardView(BoardSummary):
    description: str
    writer_role: WriterRole
    new_post_count: int
    new_post_ids: list[UUID] = Field(description="The latest 100 of the new posts.")
    latest_post_title: str | None
    latest_post_at: datetime | None


class PostFilter(StrEnum):
    ALL = "all"
    OPEN = "open"
    ANSWERED = "answered"
    DRAFTS = "drafts"


class PostContent(AttachmentsInput):
    title: Line = ""
    body: RichText = ""
    pinned: bool | None = Field(default=None, description="Only an admin can change it. Null leaves it unchanged.")
    is_draft: bool = False


class PostCreate(PostContent):
    id: UUID = Field(default_factory=uuid4)


class PostUpdate(PostContent, RevisionInput):
    pass


class PostPin(ApiModel):
    pinned: bool


class AcceptedAnswer(ApiModel):
    comment_id: UUID | None = Field(description="Null reopens the question.")


class PostHeader(ApiModel):
    id: UUID
    board_id: UUID
    author_id: UUID
    author: MemberSummary
    title: str
    pinned: bool
    accepted_comment_id: UUID | None
    is_draft: bool
    created_at: datetime
    updated_at: datetime
    published_at: datetime | None
    edited_at: datetime | None
    comment_count: int


class PostSummary(PostHeader):
    preview: str
    is_new: bool
    attachment_count: int
    media_count: int
    thumbnails: list[AttachmentView] = Field(description="Every photo and video on a gallery board, else the first 3.")


class ReadStatistics(ApiModel):
    read_count: int
    audience_count: int


class PostView(AttachmentsView, PostHeader):
    board: BoardSummary
    revision: int
    body: str
    department_name: str | None
    is_unread: bool
    accepted_answer: CommentView | None
    read_statistics: ReadStatistics | None = Field(description="Set on a notice, for its author and for admins.")


class PostReader(ApiModel):
    member: MemberSummary
    department_name: str | None
    read_at: datetime | None
