from sqlalchemy import func, select

from crewday.core.errors import InvalidInputError
from crewday.core.frames import Resource
from crewday.core.limits import MAX_TREE_DEPTH
from crewday.core.members import CurrentMember
from crewday.core.replay import detect_replay
from crewday.core.session import ServiceSession
from crewday.organization.audit import record_audit_entry
from crewday.organization.models import Department
from crewday.organization.queries import require_department, select_ancestor_department_ids
from crewday.organization.schemas import DepartmentCreate


async def create_department(session: ServiceSession, *, admin: CurrentMember, body: DepartmentCreate) -> Department:
    if await detect_replay(session, record_id=body.id, owner_column=Department.org_id, owner_id=admin.org_id):
        return await session.get_one(Department, body.id)
    await require_department(session, org_id=admin.org_id, dept_id=body.parent_id, field="parentId")
    ancestor_ids = (await session.scalars(select_ancestor_department_ids(body.parent_id))).all()
    if len(ancestor_ids) >= MAX_TREE_DEPTH:
        raise InvalidInputError("department_too_deep", field="parentId", max_depth=MAX_TREE_DEPTH)
    next_sort = await session.scalar(
        select(func.coalesce(func.max(Department.sort) + 1, 0)).where(
            Department.org_id == admin.org_id, Department.parent_id == body.parent_id
        )
    )
    department = Department(id=body.id, org_id=admin.org_id, parent_id=body.parent_id, name=body.name, sort=next_sort)
    session.add(department)
    await session.flush()
    record_audit_entry(session, "audit_department_added", org_id=admin.org_id, actor_id=admin.id, name=body.name)
    session.queue_change([admin.org_id], Resource.ORGANIZATION)
    return department
