from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from crewday.core.schemas import ApiModel, CalendarDate, Instant, RequiredLine


class TodoCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    project_id: UUID | None = None
    text: RequiredLine
    due: CalendarDate | None = None
    done: bool = False


class TodoUpdate(ApiModel):
    """Only the fields that are sent change. Null clears `due`, and leaves other fields as they are."""

    text: RequiredLine | None = None
    due: CalendarDate | None = None
    done: bool | None = None
    completed_at: Instant | None = None


class TodoView(ApiModel):
    id: UUID
    member_id: UUID
    project_id: UUID | None
    project_name: str | None
    text: str
    done: bool
    due: date | None
    created_at: datetime
    completed_at: datetime | None
