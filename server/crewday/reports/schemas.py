import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field, computed_field

from crewday.core.replay import RevisionInput
from crewday.core.rich_text import RichText
from crewday.core.schemas import ApiModel, CalendarDate, Line, MemberIds
from crewday.files.schemas import AttachmentsInput, AttachmentsView, AttachmentView
from crewday.organization.schemas import MemberSummary
from crewday.reports.models import ReportState, ReportType


class ReportBox(StrEnum):
    MINE = "mine"
    RECEIVED = "received"


class ReportContent(AttachmentsInput):
    type: ReportType
    date: CalendarDate
    title: Line = ""
    body: RichText = ""
    recipient_ids: MemberIds = []
    state: ReportState


class ReportCreate(ReportContent):
    id: UUID = Field(default_factory=uuid4)


class ReportUpdate(ReportContent, RevisionInput):
    pass


class ReportFilter(ApiModel):
    box: ReportBox = ReportBox.MINE
    unread: bool = False
    type: ReportType | None = None
    author_id: UUID | None = None
    dept_id: UUID | None = None
    start: CalendarDate | None = None
    end: CalendarDate | None = None


class ReportHeader(ApiModel):
    id: UUID
    author_id: UUID
    author: MemberSummary
    type: ReportType
    date: dt.date
    title: str
    state: ReportState
    revision: int
    version: int
    created_at: dt.datetime
    updated_at: dt.datetime
    submitted_at: dt.datetime | None
    edited_at: dt.datetime | None
    is_unread: bool
    comment_count: int


class ReportSummary(ReportHeader):
    preview: str
    recipient_count: int
    read_count: int
    attachment_count: int
    photo_count: int
    video_count: int
    thumbnails: list[AttachmentView]


class ReportRecipient(ApiModel):
    member: MemberSummary
    read_at: dt.datetime | None


class ReportView(AttachmentsView, ReportHeader):
    body: str
    department_name: str | None
    recipient_ids: list[UUID]
    # Empty for a draft.
    recipients: list[ReportRecipient]

    @computed_field
    def read_by(self) -> list[UUID]:
        return [recipient.member.id for recipient in self.recipients if recipient.read_at]


class ReportReadMark(ApiModel):
    # The version that the recipient read. A mark that waited in an offline queue does not cover a later edit.
    version: int = Field(ge=1)


class ReportVersionView(ApiModel):
    id: UUID
    version: int
    date: dt.date
    title: str
    body: str
    created_at: dt.datetime
    attachments: list[AttachmentView]
