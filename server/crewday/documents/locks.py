"""Every write starts with one of these functions, which lock the tree and then check the member's rights."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, or_

from crewday.core.errors import ForbiddenError, NotFoundError
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.queries import AnySelect, acquire_advisory_lock
from crewday.core.session import ServiceSession
from crewday.documents.access import select_entries_with_rights, select_visible_entries
from crewday.documents.models import FolderEntry, FolderScope
from crewday.documents.queries import get_folder
from crewday.documents.schemas import FolderView
from crewday.projects.access import lock_active_project


@dataclass(frozen=True)
class LockedEntry:
    entry: FolderEntry
    can_manage: bool
    is_moderator: bool


async def lock_tree(session: ServiceSession, org_id: UUID) -> None:
    """Serialize the organization's document writes, whose rules span rows: unique names, versions and no cycles."""
    await acquire_advisory_lock(session, org_id)


async def lock_writable_folder(session: ServiceSession, member: CurrentMember, folder_id: UUID) -> FolderView:
    await lock_tree(session, member.org_id)
    folder = await get_folder(session, member=member, folder_id=folder_id)
    if folder.scope is FolderScope.PROJECT:
        await lock_active_project(session, member=member, project_id=folder.root_id)
    return folder


@cache
def build_entry_statement(*, includes_trash: bool) -> AnySelect:
    if includes_trash:
        is_addressable = or_(FolderEntry.trashed_at.is_(None), FolderEntry.trashed_by_id.is_not(None))
        entries = select_entries_with_rights(BOUND_MEMBER).where(is_addressable)
    else:
        entries = select_visible_entries(BOUND_MEMBER)
    return entries.where(FolderEntry.id == bindparam("entry_id")).execution_options(populate_existing=True)


async def lock_writable_entry(
    session: ServiceSession, member: CurrentMember, entry_id: UUID, *, includes_trash: bool = False
) -> LockedEntry:
    await lock_tree(session, member.org_id)
    statement = build_entry_statement(includes_trash=includes_trash)
    row = (await session.execute(statement, {**member.bind_values, "entry_id": entry_id})).one_or_none()
    if row is None:
        raise NotFoundError("not_found", entry_id=entry_id)
    if row.FolderEntry.scope is FolderScope.PROJECT:
        await lock_active_project(session, member=member, project_id=row.FolderEntry.root_id)
    return LockedEntry(row.FolderEntry, row.can_manage, row.is_moderator)


def require_manageable_entry(locked: LockedEntry, member: CurrentMember) -> None:
    if not locked.can_manage:
        raise ForbiddenError("folder_entry_not_manageable", entry_id=locked.entry.id, member_id=member.id)


async def lock_manageable_entry(
    session: ServiceSession, member: CurrentMember, entry_id: UUID, *, includes_trash: bool = False
) -> LockedEntry:
    locked = await lock_writable_entry(session, member, entry_id, includes_trash=includes_trash)
    require_manageable_entry(locked, member)
    return locked
