from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from crewday.core.schemas import ApiModel, normalize_text
from crewday.core.targets import TargetType
from crewday.organization.schemas import MemberSummary
from crewday.search.models import SearchScope

SearchText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=2, max_length=200), AfterValidator(normalize_text)
]


class TextSegment(ApiModel):
    text: str
    is_match: bool


class SearchResult(ApiModel):
    scope: SearchScope
    source_type: TargetType
    source_id: UUID
    parent_id: UUID | None
    title: list[TextSegment]
    snippet: list[TextSegment]
    author: MemberSummary
    # The room, project, board or folder of the record.
    container_name: str | None
    occurred_at: datetime


class SearchPage(ApiModel):
    items: list[SearchResult]
    has_more: bool
