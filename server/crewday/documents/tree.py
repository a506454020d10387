"""The invariants of the folder tree. Callers hold the tree lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, literal, or_, select, union_all, update

from crewday.core.errors import ConflictError, ForbiddenError, InvalidInputError
from crewday.core.limits import MAX_TREE_DEPTH
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.documents.access import ROOT_ENTITIES
from crewday.documents.locks import LockedEntry
from crewday.documents.models import FolderEntry
from crewday.documents.schemas import FolderView


def match_descendants(entry: FolderEntry) -> ColumnElement[bool]:
    return FolderEntry.ancestor_ids.contains([entry.id])


def match_subtree(entry: FolderEntry) -> ColumnElement[bool]:
    return or_(FolderEntry.id == entry.id, match_descendants(entry))


def get_child_ancestor_ids(folder: FolderView) -> list[UUID]:
    """Return the `ancestor_ids` of an entry in `folder`."""
    return [link.id for link in [*folder.path, folder][1:]]


def build_entry(
    member: CurrentMember, parent: FolderView, *, entry_id: UUID, name: str, is_folder: bool
) -> FolderEntry:
    entry = FolderEntry(
        id=entry_id,
        org_id=member.org_id,
        scope=parent.scope,
        root_id=parent.root_id,
        parent_id=parent.id,
        ancestor_ids=get_child_ancestor_ids(parent),
        is_folder=is_folder,
        version=0,
        creator_id=member.id,
        updated_by_id=member.id,
    )
    entry.set_name(name)
    return entry


async def find_child(session: ServiceSession, parent: FolderView, name: str, *, is_folder: bool) -> FolderEntry | None:
    children = select(FolderEntry).filter_by(parent_id=parent.id, scope=parent.scope, trashed_at=None)
    return (await session.scalars(children.filter_by(name=name, is_folder=is_folder))).one_or_none()


async def require_unused_name(session: ServiceSession, parent: FolderView, name: str, *, is_folder: bool) -> None:
    if await find_child(session, parent, name, is_folder=is_folder):
        raise ConflictError("folder_entry_name_taken", field="name", name=name)


async def require_unique_folder_id(session: ServiceSession, folder_id: UUID) -> None:
    """Refuse a client-generated id that another folder, organization, department, project or member has.

    The id alone identifies a folder or a calendar, so a record with the same id would give access to it.
    """
    id_columns = [FolderEntry.id, *(entity.id for entity in ROOT_ENTITIES.values())]
    matches = await session.scalars(union_all(*(select(column).where(column == folder_id) for column in id_columns)))
    if len(matches.all()) > 1:
        raise ConflictError("id_conflict", record_id=folder_id)


def require_allowed_depth(depth: int) -> None:
    if depth > MAX_TREE_DEPTH:
        raise InvalidInputError("folder_too_deep", field="parentId", max_depth=MAX_TREE_DEPTH)


async def require_removable_contents(session: ServiceSession, member: CurrentMember, locked: LockedEntry) -> None:
    """Creating a folder gives no right to take away what other members put in it."""
    has_foreign_entry = exists().where(match_descendants(locked.entry), FolderEntry.creator_id != member.id)
    if not locked.is_moderator and await session.scalar(select(has_foreign_entry)):
        raise ForbiddenError("folder_has_foreign_entries", entry_id=locked.entry.id, member_id=member.id)


async def count_folder_levels(session: ServiceSession, entry: FolderEntry) -> int:
    """Return 0 for a document, 1 for a folder without subfolders, and so on."""
    depth = func.max(func.cardinality(FolderEntry.ancestor_ids)) + 1
    max_depth: int | None = await session.scalar(select(depth).where(match_subtree(entry), FolderEntry.is_folder))
    return max_depth - len(entry.ancestor_ids) if max_depth else 0


async def update_subtree(
    session: ServiceSession, entry: FolderEntry, *, ancestor_ids: list[UUID], **values: object
) -> None:
    """Give `entry` the new `ancestor_ids`, rewrite those of its descendants to match, and set `values` on all."""
    inner_ids = FolderEntry.ancestor_ids[len(entry.ancestor_ids) + 1 : MAX_TREE_DEPTH]
    new_ids = func.array_cat(literal(ancestor_ids, FolderEntry.ancestor_ids.type), inner_ids)
    statement = update(FolderEntry).where(match_subtree(entry)).values(ancestor_ids=new_ids, **values)
    await session.execute(statement.execution_options(synchronize_session=False))
    await session.refresh(entry)


async def attach_subtree(session: ServiceSession, entry: FolderEntry, parent: FolderView) -> None:
    """Put `entry` and its descendants in `parent`, from another folder or from the trash."""
    ancestor_ids = get_child_ancestor_ids(parent)
    if entry.id in ancestor_ids:
        raise ConflictError("folder_cycle", field="parentId")
    require_allowed_depth(len(ancestor_ids) + await count_folder_levels(session, entry))
    await require_unused_name(session, parent, entry.name, is_folder=entry.is_folder)
    entry.parent_id = parent.id
    entry.trashed_by_id = None
    await update_subtree(
        session, entry, ancestor_ids=ancestor_ids, scope=parent.scope, root_id=parent.root_id, trashed_at=None
    )
