from dataclasses import dataclass

from crewday.organization.models import Department


@dataclass(frozen=True)
class DepartmentDeleting:
    """Dispatched before the row is deleted. A handler refuses with `ConflictError("department_in_use")`."""

    department: Department
