from collections import defaultdict
from collections.abc import Collection
from enum import IntEnum
from uuid import UUID

from sqlalchemy import bindparam, select

from crewday.core.members import CurrentMember
from crewday.core.queries import execute_without_orm
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType, filter_visible_ids
from crewday.files.models import Attachment, FileRecord

FILE_TARGETS = (
    select(FileRecord.id, FileRecord.uploader_id, Attachment.target_type, Attachment.target_id)
    .outerjoin(Attachment)
    .where(FileRecord.id.in_(bindparam("file_ids", expanding=True)), FileRecord.org_id == bindparam("org_id"))
)


class FileAccess(IntEnum):
    """What a member may do with a file. A higher value includes the lower ones."""

    # The member can see a record that holds the file, but that record forbids downloads.
    VIEW_ONLY = 1
    # The copy without location tags.
    SHARED_COPY = 2
    # The uploaded bytes.
    ORIGINAL = 3


async def get_target_access(
    session: ServiceSession, *, member: CurrentMember, target_type: TargetType, target_id: UUID
) -> FileAccess:
    if not await session.context.get_policy(target_type).can_download(session, member, target_id):
        return FileAccess.VIEW_ONLY
    return FileAccess.ORIGINAL if target_type is TargetType.DOCUMENT else FileAccess.SHARED_COPY


async def get_file_access(
    session: ServiceSession, *, member: CurrentMember, file_ids: Collection[UUID]
) -> dict[UUID, FileAccess]:
    """Return the member's access by file id. A file that does not exist or that they cannot see is left out.

    An unattached file belongs to its uploader alone. An attached one follows the records that hold it.
    """
    rows = await execute_without_orm(session, FILE_TARGETS, {"file_ids": list(file_ids), "org_id": member.org_id})
    access_by_file_id: dict[UUID, FileAccess] = {}
    held_file_ids: dict[TargetType, dict[UUID, list[UUID]]] = defaultdict(lambda: defaultdict(list))
    for file_id, uploader_id, target_type, target_id in rows:
        if target_id is not None:
            held_file_ids[target_type][target_id].append(file_id)
        elif uploader_id == member.id:
            access_by_file_id[file_id] = FileAccess.ORIGINAL

    for target_type, file_ids_by_target in held_file_ids.items():
        visible_ids = await filter_visible_ids(
            session, member=member, target_type=target_type, target_ids=list(file_ids_by_target)
        )
        for target_id in visible_ids:
            access = await get_target_access(session, member=member, target_type=target_type, target_id=target_id)
            for file_id in file_ids_by_target[target_id]:
                access_by_file_id[file_id] = max(access, access_by_file_id.get(file_id, access))
    return access_by_file_id
