from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from crewday.core.clock import get_current_time
from crewday.core.context import ServerContext
from crewday.core.errors import ConflictError
from crewday.core.members import CurrentMember
from crewday.core.models import Tombstone
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.documents import tree
from crewday.documents.locks import lock_manageable_entry, lock_tree
from crewday.documents.models import FolderEntry
from crewday.documents.names import build_numbered_name
from crewday.documents.publishing import queue_root_change
from crewday.documents.queries import get_folder
from crewday.documents.schemas import FolderView
from crewday.documents.versions import rename_latest_file
from crewday.files.models import Attachment
from crewday.notifications.delivery import delete_notifications, match_sources
from crewday.search.models import SearchEntry

TRASH_RETENTION = timedelta(days=30)


def select_trash_items() -> Select[FolderEntry]:
    return select(FolderEntry).where(FolderEntry.trashed_by_id.is_not(None))


async def trash_entry(session: ServiceSession, *, member: CurrentMember, entry_id: UUID) -> None:
    locked = await lock_manageable_entry(session, member, entry_id, includes_trash=True)
    entry = locked.entry
    if entry.trashed_at:
        return
    await tree.require_removable_contents(session, member, locked)
    entry.trashed_by_id = member.id
    await tree.update_subtree(session, entry, ancestor_ids=[], trashed_at=get_current_time())
    await queue_root_change(session, entry)


async def restore_entry(session: ServiceSession, *, member: CurrentMember, entry_id: UUID) -> FolderView:
    """Return the folder that the entry is restored to: its former one, or the root if that has left the root."""
    entry = (await lock_manageable_entry(session, member, entry_id, includes_trash=True)).entry
    former_parent = select(FolderEntry.id).filter_by(id=entry.parent_id, root_id=entry.root_id, trashed_at=None)
    parent = await get_folder(session, member=member, folder_id=await session.scalar(former_parent) or entry.root_id)
    if entry.trashed_at:
        await assign_unused_name(session, entry, parent)
        await tree.attach_subtree(session, entry, parent)
        await queue_root_change(session, entry)
    return parent


async def assign_unused_name(session: ServiceSession, entry: FolderEntry, parent: FolderView) -> None:
    original_name, copy_number = entry.name, 1
    while await tree.find_child(session, parent, entry.name, is_folder=entry.is_folder):
        copy_number += 1
        entry.set_name(build_numbered_name(original_name, copy_number, has_extension=not entry.is_folder))
    if entry.file_id and entry.name != original_name:
        await rename_latest_file(session, entry, entry.file_id)


async def delete_entry(session: ServiceSession, *, member: CurrentMember, entry_id: UUID) -> None:
    locked = await lock_manageable_entry(session, member, entry_id, includes_trash=True)
    if locked.entry.trashed_at is None:
        raise ConflictError("folder_entry_not_trashed", entry_id=entry_id)
    await tree.require_removable_contents(session, member, locked)
    await delete_subtree(session, locked.entry)


async def delete_subtree(session: ServiceSession, entry: FolderEntry) -> None:
    """Delete `entry` and its descendants. The file clean-up job frees the files that no other record holds."""
    await queue_root_change(session, entry)
    subtree_ids = select(FolderEntry.id).where(tree.match_subtree(entry))
    await session.execute(
        delete(Attachment).filter_by(target_type=TargetType.DOCUMENT).where(Attachment.target_id.in_(subtree_ids))
    )
    await session.execute(
        delete(SearchEntry).filter_by(source_type=TargetType.DOCUMENT).where(SearchEntry.source_id.in_(subtree_ids))
    )
    await delete_notifications(session, match_sources(TargetType.DOCUMENT, subtree_ids))
    folder_ids = subtree_ids.where(FolderEntry.is_folder)
    await session.execute(insert(Tombstone).from_select(["record_id"], folder_ids).on_conflict_do_nothing())
    await session.execute(delete(FolderEntry).where(tree.match_subtree(entry)))


async def delete_expired_trash(context: ServerContext) -> None:
    expired_items = select_trash_items().where(FolderEntry.trashed_at < get_current_time() - TRASH_RETENTION)
    async with context.open_read_session() as session:
        candidates = (await session.scalars(expired_items)).all()
    for candidate in candidates:
        async with context.begin_transaction() as session:
            await lock_tree(session, candidate.org_id)
            # A member or another run may have restored or deleted the item since it was listed.
            if entry := await session.scalar(expired_items.where(FolderEntry.id == candidate.id)):
                await delete_subtree(session, entry)
