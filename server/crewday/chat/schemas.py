import datetime as dt
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from crewday.chat.models import MessageKind, RoomKind
from crewday.comments.mentions import MentionsView
from crewday.core.pagination import Page
from crewday.core.schemas import ApiModel, CalendarDate, Instant, Line, MemberIds, PlainText, RequiredLine
from crewday.core.targets import TargetType
from crewday.files.schemas import AttachmentsInput, AttachmentView
from crewday.organization.schemas import MemberSummary

MAX_SEQUENCE = 2**31 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class RoomFilter(StrEnum):
    ALL = "all"
    UNREAD = "unread"
    DIRECT = "direct"
    GROUP = "group"
    PROJECT = "project"


class SharedFileFilter(StrEnum):
    MEDIA = "media"
    DOCUMENTS = "documents"


class ItemLinkInput(ApiModel):
    source_type: TargetType
    source_id: UUID
    parent_id: UUID | None = None
    title: RequiredLine
    description: Line = ""
    starts_at: Instant | None = None
    date: CalendarDate | None = None


class ItemLink(ApiModel):
    """A card that opens another item. It gives no access to that item."""

    source_type: TargetType
    source_id: UUID
    parent_id: UUID | None
    title: str
    description: str
    starts_at: datetime | None
    date: dt.date | None


class RoomChange(ApiModel):
    """What the sender of a system message did. `names` holds the room's new name or the added members' names."""

    action: Literal["renamed", "added", "left"]
    names: list[str] = []


class MessageUpdate(ApiModel):
    text: PlainText
    # The members that the sender selected from the suggestions.
    mentions: MemberIds = []


class MessageCreate(AttachmentsInput):
    id: UUID = Field(default_factory=uuid4)
    kind: Literal["text", "file", "image", "video", "voice"] = "text"
    text: PlainText = ""
    mentions: MemberIds = []
    file_id: UUID | None = Field(default=None, description="The short form of `fileIds` with one file.")
    reply_to_id: UUID | None = None
    link: ItemLinkInput | None = None

    @model_validator(mode="after")
    def expand_file_id(self) -> Self:
        if self.file_id and not self.file_ids:
            self.file_ids = [self.file_id]
        return self


class MessagePreview(ApiModel):
    """A message in one line: a room's last message, or the one that a reply quotes. `text` is its start."""

    id: UUID
    sender: MemberSummary
    kind: MessageKind
    text: str
    attachment_count: int
    file_name: str | None
    duration_sec: float | None
    room_change: RoomChange | None
    deleted_at: datetime | None


class MessageView(MentionsView):
    id: UUID
    room_id: UUID
    sender_id: UUID
    sender: MemberSummary
    sequence: int
    change_sequence: int
    kind: MessageKind
    text: str
    attachments: list[AttachmentView]
    file_id: UUID | None
    duration_sec: float | None
    reply_to: MessagePreview | None
    link: ItemLink | None
    room_change: RoomChange | None
    read_by: list[str] = Field(default_factory=list, description="Ids of the readers. Filled in pages of messages.")
    state: Literal["sent"] = "sent"
    created_at: datetime
    edited_at: datetime | None
    deleted_at: datetime | None


class ReadPosition(ApiModel):
    member_id: str
    joined_sequence: int
    read_sequence: int


class MessagePage(Page[MessageView]):
    """Messages as they were when the room had these sequences."""

    last_sequence: int
    change_sequence: int
    read_positions: list[ReadPosition] = Field(exclude=True)


class SharedFile(ApiModel):
    attachment: AttachmentView
    message_id: UUID
    sender: MemberSummary
    created_at: datetime


class RoomCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    kind: RoomKind
    member_ids: MemberIds = []
    name: Line | None = None
    project_id: UUID | None = None


class RoomRename(ApiModel):
    name: RequiredLine


class RoomMembersAdd(ApiModel):
    member_ids: MemberIds


class RoomMute(ApiModel):
    is_muted: bool


class RoomRead(ApiModel):
    """The newest message that the member has seen. With neither field, it is the room's last message."""

    sequence: SequenceNumber = MAX_SEQUENCE
    message_id: UUID | None = None


class RoomView(ApiModel):
    id: UUID
    kind: RoomKind
    name: str
    creator_id: UUID
    project_id: UUID | None
    member_ids: list[str]
    title_members: list[MemberSummary] = Field(description="In a room without a name, up to three other members.")
    last_message: MessagePreview | None
    last_message_at: datetime
    last_sequence: int
    change_sequence: int
    read_sequence: int
    unread_count: int
    is_muted: bool
    is_read_only: bool


class RoomMemberView(MemberSummary):
    title: str
    is_active: bool
    joined_sequence: int
    read_sequence: int


class RoomDetail(RoomView):
    members: list[RoomMemberView]
