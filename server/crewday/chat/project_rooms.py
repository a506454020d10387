from sqlalchemy.dialects.postgresql import insert

from crewday.chat.models import Room, RoomKind
from crewday.chat.rooms import delete_room_members, insert_room_members
from crewday.core.errors import ConflictError
from crewday.core.session import ServiceSession
from crewday.projects.models import ProjectStatus
from crewday.projects.signals import ProjectChanged


async def sync_project_room(session: ServiceSession, signal: ProjectChanged) -> None:
    """Create or update the room of a project. The upsert holds the room's lock while its members change."""
    project = signal.project
    followed_values = {"name": project.name, "is_read_only": project.status is ProjectStatus.CLOSED}
    last_sequence = await session.scalar(
        insert(Room)
        .values(id=project.id, org_id=project.org_id, creator_id=signal.actor.id, kind=RoomKind.PROJECT)
        .values(followed_values)
        .on_conflict_do_update(index_elements=[Room.id], set_=followed_values, where=Room.kind == RoomKind.PROJECT)
        .returning(Room.last_sequence)
    )
    # Clients choose project ids, so this one can belong to a direct or group room.
    if last_sequence is None:
        raise ConflictError("id_conflict", record_id=project.id)
    if signal.added_ids:
        await insert_room_members(session, project.id, signal.added_ids, last_sequence=last_sequence)
    if signal.removed_ids:
        await delete_room_members(session, project.id, signal.removed_ids)
