"""A member sees everything under the root folders of their company, departments and projects, and under their own.

An admin also sees every department's folder, but no other project's or member's.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    Select,
    SQLColumnExpression,
    Subquery,
    and_,
    cast,
    func,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from crewday.core.members import MemberScope
from crewday.core.queries import AnySelect
from crewday.core.targets import TargetPolicy
from crewday.documents.models import FolderEntry, FolderScope
from crewday.organization.models import Department, Member, MemberRole, Organization
from crewday.organization.queries import (
    select_active_member_ids,
    select_ancestor_department_ids,
    select_descendant_department_ids,
)
from crewday.projects.access import select_project_member_ids, select_visible_project_ids
from crewday.projects.models import Project, ProjectStatus

Condition = bool | SQLColumnExpression[bool]

ROOT_ENTITIES: dict[FolderScope, type[Organization | Department | Project | Member]] = {
    FolderScope.COMPANY: Organization,
    FolderScope.DEPARTMENT: Department,
    FolderScope.PROJECT: Project,
    FolderScope.PERSONAL: Member,
}


def select_roots(
    scope: FolderScope, *, is_moderator: Condition, is_member: Condition = True, is_read_only: Condition = False
) -> AnySelect:
    """Select the root folders of `scope`. A moderator may also manage what other members put there."""
    entity = ROOT_ENTITIES[scope]
    return select(
        entity.id,
        entity.name,
        literal(scope, FolderEntry.scope.type).label("scope"),
        cast(is_moderator, Boolean).label("is_moderator"),
        cast(is_member, Boolean).label("is_member"),
        cast(is_read_only, Boolean).label("is_read_only"),
    )


def select_visible_roots(member: MemberScope) -> Subquery:
    is_admin = cast(member.is_admin, Boolean)
    is_in_department = Department.id.in_(select_ancestor_department_ids(member.dept_id))
    departments = select_roots(FolderScope.DEPARTMENT, is_moderator=is_admin, is_member=is_in_department)
    projects = select_roots(
        FolderScope.PROJECT,
        is_moderator=or_(is_admin, Project.owner_id == member.id),
        is_read_only=Project.status == ProjectStatus.CLOSED,
    )
    return union_all(
        select_roots(FolderScope.COMPANY, is_moderator=is_admin).where(Organization.id == member.org_id),
        select_roots(FolderScope.PERSONAL, is_moderator=True).where(Member.id == member.id),
        departments.where(Department.org_id == member.org_id, or_(is_admin, is_in_department)),
        projects.where(Project.id.in_(select_visible_project_ids(member))),
    ).subquery()


def select_entries_with_rights(member: MemberScope) -> AnySelect:
    """Select every entry under the member's root folders, trashed ones included, with what they may do to it."""
    roots = select_visible_roots(member)
    can_manage = and_(~roots.c.is_read_only, or_(roots.c.is_moderator, FolderEntry.creator_id == member.id))
    return (
        select(
            FolderEntry,
            roots.c.name.label("root_name"),
            roots.c.is_read_only,
            roots.c.is_moderator,
            can_manage.label("can_manage"),
        )
        .join_from(FolderEntry, roots, roots.c.id == FolderEntry.root_id)
        .where(FolderEntry.org_id == member.org_id)
    )


def select_visible_entries(member: MemberScope) -> AnySelect:
    return select_entries_with_rights(member).where(FolderEntry.trashed_at.is_(None))


def select_reader_ids(entry: FolderEntry) -> Select[UUID]:
    """Select the members who can see the root folder of `entry`."""
    members = select_active_member_ids(entry.org_id)
    match entry.scope:
        case FolderScope.COMPANY:
            return members
        case FolderScope.DEPARTMENT:
            is_in_department = Member.dept_id.in_(select_descendant_department_ids(entry.root_id))
            return members.where(or_(is_in_department, Member.role == MemberRole.ADMIN))
        case FolderScope.PROJECT:
            return members.where(Member.id.in_(select_project_member_ids(entry.root_id)))
        case FolderScope.PERSONAL:
            return members.where(Member.id == entry.root_id)


class DocumentPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_entries(member).where(~FolderEntry.is_folder).with_only_columns(FolderEntry.id)

    def select_access_ids(self, member: MemberScope) -> Select[UUID]:
        return select(select_visible_roots(member).c.id)

    def select_container_name(self, target_id: SQLColumnExpression[UUID]) -> Select[Any]:
        parent_entities = (aliased(FolderEntry), Department, Project, Organization)
        names = (select(entity.name).where(entity.id == FolderEntry.parent_id) for entity in parent_entities)
        name = func.coalesce(*(statement.scalar_subquery() for statement in names))
        return select(name).select_from(FolderEntry).where(FolderEntry.id == target_id)
