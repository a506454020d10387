from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from crewday.core.errors import ConflictError, InvalidInputError, NotFoundError
from crewday.core.limits import MAX_TREE_DEPTH
from crewday.core.members import CurrentMember
from crewday.core.replay import delete_record, detect_replay
from crewday.core.session import ServiceSession
from crewday.organization.access import lock_organization, queue_access_change
from crewday.organization.audit import record_directory_change
from crewday.organization.models import Department, Member, MemberStatus
from crewday.organization.queries import select_departments, select_visible_members
from crewday.organization.schemas import DepartmentCreate, DepartmentUpdate
from crewday.organization.signals import DepartmentDeleting, MemberOrDepartmentCreated


class DepartmentTree:
    """The departments of one organization, in display order."""

    def __init__(self, departments: Sequence[Department]) -> None:
        self._departments = {department.id: department for department in departments}

    def get_or_404(self, dept_id: UUID) -> Department:
        if dept_id not in self._departments:
            raise NotFoundError("not_found", dept_id=dept_id)
        return self._departments[dept_id]

    def list_children(self, parent_id: UUID | None) -> list[Department]:
        return [department for department in self._departments.values() if department.parent_id == parent_id]

    def list_siblings(self, department: Department) -> list[Department]:
        return [sibling for sibling in self.list_children(department.parent_id) if sibling is not department]

    def list_path_ids(self, dept_id: UUID | None) -> list[UUID]:
        return [*self.list_path_ids(self._departments[dept_id].parent_id), dept_id] if dept_id else []

    def count_levels(self, dept_id: UUID) -> int:
        return 1 + max((self.count_levels(child.id) for child in self.list_children(dept_id)), default=0)

    def require_unique_name(self, department: Department) -> None:
        if department.name.casefold() in (sibling.name.casefold() for sibling in self.list_siblings(department)):
            raise ConflictError("department_name_taken", field="name", name=department.name)

    def append_child(self, parent_id: UUID | None, department: Department) -> None:
        if parent_id and parent_id not in self._departments:
            raise InvalidInputError("department_unavailable", field="parentId", dept_id=parent_id)
        path_ids = self.list_path_ids(parent_id)
        if department.id in path_ids:
            raise ConflictError("department_cycle", field="parentId")
        if len(path_ids) + self.count_levels(department.id) > MAX_TREE_DEPTH:
            raise InvalidInputError("department_too_deep", field="parentId", max_depth=MAX_TREE_DEPTH)
        department.parent_id = parent_id
        self.move_to_index(department, len(self.list_siblings(department)))

    def move_to_index(self, department: Department, index: int) -> None:
        siblings = self.list_siblings(department)
        for sort, sibling in enumerate([*siblings[:index], department, *siblings[index:]]):
            sibling.sort = sort


async def lock_department_tree(session: ServiceSession, org_id: UUID) -> DepartmentTree:
    await lock_organization(session, org_id)
    return DepartmentTree((await session.scalars(select_departments(org_id))).all())


async def create_department(session: ServiceSession, *, admin: CurrentMember, body: DepartmentCreate) -> Department:
    if await detect_replay(session, record_id=body.id, owner_column=Department.org_id, owner_id=admin.org_id):
        return await session.get_one(Department, body.id)
    tree = await lock_department_tree(session, admin.org_id)
    department = Department(id=body.id, org_id=admin.org_id, name=body.name)
    tree.append_child(body.parent_id, department)
    tree.require_unique_name(department)
    session.add(department)
    await session.flush()
    await session.dispatch_signal(MemberOrDepartmentCreated(department.id))
    record_directory_change(session, admin, "audit_department_added", name=body.name)
    return department


async def update_department(
    session: ServiceSession, *, admin: CurrentMember, dept_id: UUID, body: DepartmentUpdate
) -> Department:
    tree = await lock_department_tree(session, admin.org_id)
    department = tree.get_or_404(dept_id)
    if "name" in body.model_fields_set and body.name != department.name:
        record_directory_change(session, admin, "audit_department_renamed", old_name=department.name, name=body.name)
        department.name = body.name
    if "parent_id" in body.model_fields_set and body.parent_id != department.parent_id:
        tree.append_child(body.parent_id, department)
        path = " / ".join(tree.get_or_404(path_id).name for path_id in tree.list_path_ids(dept_id))
        record_directory_change(session, admin, "audit_department_moved", name=department.name, path=path)
    if session.is_modified(department):
        tree.require_unique_name(department)
        queue_access_change(session, [admin.org_id])
    if "sort" in body.model_fields_set:
        tree.move_to_index(department, body.sort)
        record_directory_change(session, admin, "audit_department_reordered", name=department.name)
    return department


async def delete_department(session: ServiceSession, *, admin: CurrentMember, dept_id: UUID) -> None:
    tree = await lock_department_tree(session, admin.org_id)
    department = tree.get_or_404(dept_id)
    if tree.list_children(dept_id):
        raise ConflictError("department_has_children", name=department.name)
    members = (await session.scalars(select_visible_members(admin).where(Member.dept_id == dept_id))).all()
    if any(member.status is MemberStatus.ACTIVE for member in members):
        raise ConflictError("department_has_members", name=department.name)
    for disabled_member in members:
        disabled_member.dept_id = department.parent_id
    record_directory_change(session, admin, "audit_department_deleted", name=department.name)
    queue_access_change(session, [admin.org_id])
    await session.flush()
    await session.dispatch_signal(DepartmentDeleting(department))
    try:
        await delete_record(session, department)
        await session.flush()
    except IntegrityError as error:
        raise ConflictError("department_in_use") from error
