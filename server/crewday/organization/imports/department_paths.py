"""Maps the department cells of a member list to existing and new departments."""

import re
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from crewday.core.errors import InvalidInputError
from crewday.core.limits import MAX_TITLE_LENGTH, MAX_TREE_DEPTH
from crewday.organization.imports.parsing import MAX_QUOTED_LENGTH
from crewday.organization.schemas import DepartmentView

# A slash without spaces can belong to a name, such as "UI/UX".
SEPARATOR_PATTERN = re.compile(r" / |>")

DepartmentPath = tuple[str, ...]


def split_path(text: str) -> DepartmentPath:
    return tuple(name.strip() for name in SEPARATOR_PATTERN.split(text) if name.strip())


def join_path(path: DepartmentPath) -> str:
    return " / ".join(path)


def normalize_name(text: str) -> str:
    return " ".join(text.casefold().split())


class DepartmentPaths:
    def __init__(self, departments: Sequence[DepartmentView]) -> None:
        # Each parent precedes its children.
        self.new_departments: list[DepartmentView] = []
        self._departments = {department.id: department for department in departments}
        self._ids_by_path: dict[str, UUID] = {}
        self._ids_by_name: dict[str, list[UUID]] = defaultdict(list)
        self._next_sort: dict[UUID | None, int] = defaultdict(int)
        for department in departments:
            self._index_department(department)

    def format_path(self, dept_id: UUID | None) -> str:
        return join_path(self._get_path(dept_id))

    def resolve_path(self, text: str) -> UUID | None:
        """Return the id of the department that `text` names, adding the missing levels to `new_departments`."""
        names = split_path(text)
        if not names or any(len(name) > MAX_TITLE_LENGTH for name in names):
            raise InvalidInputError("import_value_invalid", value=text[:MAX_QUOTED_LENGTH])
        if dept_id := self._ids_by_path.get(normalize_name(join_path(names))):
            return dept_id
        path = (*self._expand_name(names[0]), *names[1:])
        if len(path) > MAX_TREE_DEPTH:
            raise InvalidInputError("department_too_deep", max_depth=MAX_TREE_DEPTH)
        return self._ensure_department(path)

    def _get_path(self, dept_id: UUID | None) -> DepartmentPath:
        if dept_id is None:
            return ()
        department = self._departments[dept_id]
        return (*self._get_path(department.parent_id), *split_path(department.name))

    def _index_department(self, department: DepartmentView) -> None:
        self._ids_by_path[normalize_name(self.format_path(department.id))] = department.id
        self._ids_by_name[normalize_name(department.name)].append(department.id)
        self._next_sort[department.parent_id] = max(self._next_sort[department.parent_id], department.sort + 1)

    def _expand_name(self, name: str) -> DepartmentPath:
        """Return the path that `name` stands for: a top-level department, or else the only one with that name."""
        if normalize_name(name) in self._ids_by_path:
            return (name,)
        dept_ids = self._ids_by_name.get(normalize_name(name), [])
        if len(dept_ids) > 1:
            first_path, second_path = map(self.format_path, dept_ids[:2])
            raise InvalidInputError("import_department_ambiguous", name=name, first=first_path, second=second_path)
        if dept_ids:
            return self._get_path(dept_ids[0])
        slash_parts = tuple(part.strip() for part in name.split("/"))
        if normalize_name(slash_parts[0]) in self._ids_by_name:
            raise InvalidInputError("import_department_slash", name=name, path=join_path(slash_parts))
        return (name,)

    def _ensure_department(self, path: DepartmentPath) -> UUID | None:
        if not path:
            return None
        if dept_id := self._ids_by_path.get(normalize_name(join_path(path))):
            return dept_id
        parent_id = self._ensure_department(path[:-1])
        department = DepartmentView(id=uuid4(), name=path[-1], parent_id=parent_id, sort=self._next_sort[parent_id])
        self._departments[department.id] = department
        self._index_department(department)
        self.new_departments.append(department)
        return department.id
