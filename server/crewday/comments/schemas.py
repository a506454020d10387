from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from crewday.comments.mentions import MentionsView
from crewday.core.schemas import ApiModel, MemberIds, RequiredPlainText
from crewday.core.targets import TargetType
from crewday.organization.schemas import MemberSummary


class CommentUpdate(ApiModel):
    text: RequiredPlainText
    # The members that the author selected from the suggestions.
    mentions: MemberIds = []


class CommentCreate(CommentUpdate):
    id: UUID = Field(default_factory=uuid4)
    target_type: TargetType
    target_id: UUID


class CommentView(MentionsView):
    id: UUID
    target_type: TargetType
    target_id: UUID
    author_id: UUID
    author: MemberSummary
    text: str
    created_at: datetime
    edited_at: datetime | None
