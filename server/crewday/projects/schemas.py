from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from crewday.core.schemas import ApiModel, MemberIds, PlainText, RequiredLine
from crewday.organization.models import MemberStatus
from crewday.organization.schemas import MemberSummary
from crewday.projects.models import ProjectStatus


class ProjectUpdate(ApiModel):
    name: RequiredLine
    description: PlainText = ""


class ProjectCreate(ProjectUpdate):
    id: UUID = Field(default_factory=uuid4)
    member_ids: MemberIds = []


class ProjectMembersAdd(ApiModel):
    member_ids: MemberIds


class ProjectTransfer(ApiModel):
    owner_id: UUID


class ProjectOwner(MemberSummary):
    status: MemberStatus


class TaskCounts(ApiModel):
    todo: int
    doing: int
    done: int


class ProjectOwnership(ApiModel):
    """What an admin sees of any project: enough to transfer it, and none of its content."""

    id: UUID
    name: str
    status: ProjectStatus
    owner_id: UUID
    owner: ProjectOwner
    member_ids: list[UUID]


class ProjectView(ProjectOwnership):
    description: str
    # The owner and a few other members, for a row of avatars.
    first_members: list[MemberSummary]
    task_counts: TaskCounts
    next_due: date | None
    created_at: datetime
