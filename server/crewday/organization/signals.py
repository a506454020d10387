from dataclasses import dataclass
from uuid import UUID

from crewday.organization.models import Department


@dataclass(frozen=True)
class DepartmentDeleting:
    """Dispatched before the row is deleted. A handler refuses with `ConflictError("department_in_use")`."""

    department: Department


@dataclass(frozen=True)
class MemberOrDepartmentCreated:
    """Dispatched after the row is flushed. A handler refuses its client-generated id with `ConflictError`."""

    record_id: UUID
