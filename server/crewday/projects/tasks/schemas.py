from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from crewday.core.schemas import ApiModel, CalendarDate, Instant, PlainText, RequiredLine
from crewday.organization.schemas import MemberSummary
from crewday.projects.models import ProjectStatus, TaskStatus


class TaskCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    project_id: UUID
    title: RequiredLine
    description: PlainText = ""
    assignee_id: UUID | None = None
    due: CalendarDate | None = None
    status: TaskStatus = TaskStatus.TODO
    completed_at: Instant | None = None


class TaskUpdate(ApiModel):
    """Only the fields that are sent change. Null clears `assigneeId` and `due`, and leaves other fields as they are."""

    title: RequiredLine | None = None
    description: PlainText | None = None
    assignee_id: UUID | None = None
    due: CalendarDate | None = None
    status: TaskStatus | None = None
    completed_at: Instant | None = None


class TaskProject(ApiModel):
    name: str
    status: ProjectStatus
    owner_id: UUID


class TaskView(ApiModel):
    id: UUID
    project_id: UUID
    project: TaskProject
    title: str
    description: str
    assignee_id: UUID | None
    assignee: MemberSummary | None
    creator: MemberSummary
    due: date | None
    status: TaskStatus
    comment_count: int
    created_at: datetime
    completed_at: datetime | None


class TaskDetail(TaskView):
    # Who can be assigned or mentioned.
    project_member_ids: list[UUID]
