"""Statements about members and departments that other domains build on."""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, SQLColumnExpression, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from crewday.core.errors import InvalidInputError
from crewday.core.members import CurrentMember, MemberScope
from crewday.core.queries import build_json_object
from crewday.core.session import ServiceSession
from crewday.organization.models import Department, Member, MemberRole, MemberStatus, Organization

# The aliases keep a subquery independent of a `members` or `departments` table in the enclosing statement.
ReferencedMember = aliased(Member, name="referenced_member")
ReferencedDepartment = aliased(Department, name="referenced_department")


def build_current_member(member: Member) -> CurrentMember:
    return CurrentMember(member.id, member.org_id, member.dept_id, member.name, member.role is MemberRole.ADMIN)


def select_visible_members(member: MemberScope) -> Select[Member]:
    return select(Member).where(Member.org_id == member.org_id)


def select_departments(org_id: UUID) -> Select[Department]:
    return select(Department).where(Department.org_id == org_id).order_by(Department.sort, Department.name)


def select_active_member_ids(org_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID]:
    return select(Member.id).where(Member.org_id == org_id, Member.status == MemberStatus.ACTIVE)


def build_member_summary(member: type[Member] = Member) -> ColumnElement[Any]:
    """Return a `MemberSummary` as JSON, for a statement that already joins `member`."""
    return build_json_object(id=member.id, name=member.name, photo_file_id=member.photo_file_id)


def select_member_summary(member_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    """Return a subquery for the `MemberSummary` of the member in the column `member_id`."""
    statement = select(build_member_summary(ReferencedMember)).where(ReferencedMember.id == member_id)
    return statement.correlate_except(ReferencedMember).scalar_subquery()


def select_department_name(member_id: SQLColumnExpression[Any]) -> ScalarSelect[str]:
    return (
        select(ReferencedDepartment.name)
        .where(ReferencedDepartment.id == ReferencedMember.dept_id, ReferencedMember.id == member_id)
        .correlate_except(ReferencedMember, ReferencedDepartment)
        .scalar_subquery()
    )


def select_ancestor_department_ids(dept_id: UUID | SQLColumnExpression[UUID] | None) -> Select[UUID]:
    """Select `dept_id` and every department above it. A member belongs to all of them."""
    ancestors = select(Department.id).where(Department.id == dept_id).cte(recursive=True)
    # A subquery reads each parent by its primary key, where a join scans every department for each level.
    parent_id = select(Department.parent_id).where(Department.id == ancestors.c.id).scalar_subquery()
    ancestors = ancestors.union(select(parent_id).select_from(ancestors))
    return select(ancestors.c.id).where(ancestors.c.id.is_not(None))


def select_descendant_department_ids(dept_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID]:
    """Select `dept_id` and every department below it."""
    descendants = select(Department.id).where(Department.id == dept_id).cte(recursive=True)
    descendants = descendants.union(select(Department.id).where(Department.parent_id == descendants.c.id))
    return select(descendants.c.id)


async def fetch_time_zone(session: ServiceSession, org_id: UUID) -> str:
    return (await session.get_one(Organization, org_id)).time_zone


@cache
def build_active_member_lookup() -> Select[UUID]:
    member_ids = bindparam("member_ids", type_=ARRAY(Uuid))
    return select_active_member_ids(bindparam("org_id")).where(Member.id == any_(member_ids))


async def filter_active_member_ids(session: ServiceSession, *, org_id: UUID, member_ids: Collection[UUID]) -> set[UUID]:
    if not member_ids:
        return set()
    return set(await session.scalars(build_active_member_lookup(), {"org_id": org_id, "member_ids": list(member_ids)}))


async def require_active_members(
    session: ServiceSession, *, org_id: UUID, member_ids: Collection[UUID], field: str
) -> None:
    """Refuse the input `field` unless each of `member_ids` is an active member of the organization."""
    active_ids = await filter_active_member_ids(session, org_id=org_id, member_ids=member_ids)
    if invalid_ids := [member_id for member_id in member_ids if member_id not in active_ids]:
        raise InvalidInputError("member_unavailable", field=field, details={"memberIds": invalid_ids})


async def require_department(session: ServiceSession, *, org_id: UUID, dept_id: UUID | None, field: str) -> None:
    """Refuse the input `field` unless `dept_id` is None or a department of the organization."""
    statement = select(Department.id).where(Department.id == dept_id, Department.org_id == org_id)
    if dept_id is not None and await session.scalar(statement) is None:
        raise InvalidInputError("department_unavailable", field=field, dept_id=dept_id)
