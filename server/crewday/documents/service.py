from uuid import UUID

from crewday.core.errors import InvalidInputError
from crewday.core.members import CurrentMember
from crewday.core.replay import detect_replay
from crewday.core.session import ServiceSession
from crewday.documents import tree
from crewday.documents.locks import (
    lock_manageable_entry,
    lock_writable_entry,
    lock_writable_folder,
    require_manageable_entry,
)
from crewday.documents.models import FolderEntry, FolderScope
from crewday.documents.publishing import notify_project_members, queue_root_change, update_search_access
from crewday.documents.queries import get_folder
from crewday.documents.schemas import FolderCreate, FolderView
from crewday.documents.versions import rename_latest_file


def get_default_parent_id(member: CurrentMember, scope: FolderScope) -> UUID:
    root_ids = {
        FolderScope.COMPANY: member.org_id,
        FolderScope.DEPARTMENT: member.dept_id,
        FolderScope.PERSONAL: member.id,
    }
    if (root_id := root_ids.get(scope)) is None:
        raise InvalidInputError("folder_parent_required", field="parentId", scope=scope)
    return root_id


async def create_folder(session: ServiceSession, *, member: CurrentMember, body: FolderCreate) -> FolderView:
    if not await detect_replay(session, record_id=body.id, owner_column=FolderEntry.creator_id, owner_id=member.id):
        await insert_folder(session, member, body)
    return await get_folder(session, member=member, folder_id=body.id)


async def insert_folder(session: ServiceSession, member: CurrentMember, body: FolderCreate) -> None:
    parent = await lock_writable_folder(session, member, body.parent_id or get_default_parent_id(member, body.scope))
    if body.scope is not parent.scope:
        raise InvalidInputError("folder_scope_mismatch", field="scope", scope=body.scope, parent_scope=parent.scope)
    await tree.require_unused_name(session, parent, body.name, is_folder=True)
    folder = tree.build_entry(member, parent, entry_id=body.id, name=body.name, is_folder=True)
    tree.require_allowed_depth(len(folder.ancestor_ids) + 1)
    session.add(folder)
    await session.flush()
    await tree.require_unique_folder_id(session, folder.id)
    await queue_root_change(session, folder)


async def rename_entry(session: ServiceSession, *, member: CurrentMember, entry_id: UUID, name: str) -> None:
    entry = (await lock_manageable_entry(session, member, entry_id)).entry
    if name == entry.name:
        return
    parent = await get_folder(session, member=member, folder_id=entry.parent_id)
    await tree.require_unused_name(session, parent, name, is_folder=entry.is_folder)
    entry.set_name(name)
    if entry.file_id:
        await rename_latest_file(session, entry, entry.file_id)
    await queue_root_change(session, entry)


async def move_entry(session: ServiceSession, *, member: CurrentMember, entry_id: UUID, parent_id: UUID) -> None:
    locked = await lock_writable_entry(session, member, entry_id)
    entry = locked.entry
    # Precedes `require_manageable_entry`, because the sender of a replay may not manage the entry in its new root.
    if parent_id == entry.parent_id:
        return
    require_manageable_entry(locked, member)
    parent = await lock_writable_folder(session, member, parent_id)
    changes_root = parent.root_id != entry.root_id
    if changes_root:
        # For the readers of the current root folder, this is a deletion.
        await tree.require_removable_contents(session, member, locked)
        await queue_root_change(session, entry)
    await tree.attach_subtree(session, entry, parent)
    await queue_root_change(session, entry)
    if changes_root:
        await update_search_access(session, entry)
        if entry.scope is FolderScope.PROJECT and not entry.is_folder:
            await notify_project_members(session, member, entry)
