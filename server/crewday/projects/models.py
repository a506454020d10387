from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, Double, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.clock import get_current_time
from crewday.core.models import Base, Record
from crewday.organization.models import Member, Organization


class ProjectStatus(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"


class TaskStatus(StrEnum):
    TODO = "todo"
    DOING = "doing"
    DONE = "done"


class Project(Record):
    __tablename__ = "projects"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id), index=True)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    # The owner always has a `ProjectMember` row.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.ACTIVE)


class ProjectMember(Base):
    __tablename__ = "project_members"

    project_id: Mapped[UUID] = mapped_column(ForeignKey(Project.id), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True, index=True)


class WorkItem(Record):
    """The columns that tasks and to-dos share."""

    __abstract__ = True

    due: Mapped[date | None]
    completed_at: Mapped[datetime | None]
    # In ascending order: finished items from the most recent, and open items by due date with undated ones last.
    date_rank: Mapped[float] = mapped_column(
        Double,
        Computed(
            "coalesce(-date_part('epoch', timezone('UTC', completed_at)), due - '1970-01-01', 1e6)", persisted=True
        ),
    )

    def set_completion_time(self, *, is_done: bool, reported_at: datetime | None) -> None:
        """`reported_at` is when the member finished the item, which precedes the request if the phone was offline."""
        now = get_current_time()
        self.completed_at = min(reported_at or now, now) if is_done else None


class Task(WorkItem):
    __tablename__ = "tasks"
    __table_args__ = (
        Index("ix_tasks_project_order", "project_id", "status_rank", "date_rank", "created_at", "id"),
        Index("ix_tasks_assignee_order", "assignee_id", "date_rank", "created_at", "id"),
        Index(None, "project_id", "status", "due"),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey(Project.id))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.TODO)
    status_rank: Mapped[int] = mapped_column(
        Computed("CASE status WHEN 'doing' THEN 0 WHEN 'todo' THEN 1 ELSE 2 END", persisted=True)
    )


class Todo(WorkItem):
    """A private checklist item. `project_id` only files it under a project; it shares it with nobody."""

    __tablename__ = "todos"
    __table_args__ = (Index("ix_todos_member_order", "member_id", "done", "date_rank", "created_at", "id"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey(Project.id))
    text: Mapped[str]
    done: Mapped[bool] = mapped_column(default=False)
