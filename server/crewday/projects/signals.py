from collections.abc import Set
from dataclasses import dataclass
from uuid import UUID

from crewday.core.members import CurrentMember
from crewday.projects.models import Project


@dataclass(frozen=True)
class ProjectChanged:
    """A project was created, edited, closed, reopened or transferred, or its members changed.

    Handlers run after the change is flushed, while the project's row is locked. `member_ids` are the members after the
    change. For a new project, all of them are also in `added_ids`.
    """

    project: Project
    actor: CurrentMember
    member_ids: Set[UUID]
    added_ids: Set[UUID]
    removed_ids: Set[UUID]
