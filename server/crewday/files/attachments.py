"""What other domains call to attach files to their records and to list them."""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    delete,
    func,
    insert,
    select,
)

from crewday.core.errors import ForbiddenError, InvalidInputError
from crewday.core.members import CurrentMember
from crewday.core.queries import build_json_array, build_view_object
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.files.access import FileAccess, get_file_access
from crewday.files.models import Attachment, FileKind, FileRecord
from crewday.files.schemas import AttachmentsInput, AttachmentView


def match_target(target_type: TargetType, target_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return and_(Attachment.target_type == target_type, Attachment.target_id == target_id)


def build_attachment_view() -> ColumnElement[Any]:
    """Return an `AttachmentView` as JSON. It describes the copy that readers download: HEIC reaches them as JPEG."""
    return build_view_object(
        FileRecord,
        AttachmentView,
        name=func.coalesce(FileRecord.shared_name, FileRecord.name),
        mime=func.coalesce(FileRecord.shared_mime, FileRecord.mime),
        size=func.coalesce(FileRecord.shared_size, FileRecord.size),
        caption=Attachment.caption,
    )


def select_attachments(
    target_type: TargetType, target_id: SQLColumnExpression[UUID], *, preview_limit: int | None = None
) -> ScalarSelect[Any]:
    """Return a subquery for `list[AttachmentView]`. With `preview_limit`, only the first files that have a preview."""
    statement = (
        select(build_attachment_view().label("item"), Attachment.position)
        .where(match_target(target_type, target_id), FileRecord.id == Attachment.file_id)
        .correlate_except(Attachment, FileRecord)
    )
    if preview_limit is not None:
        statement = statement.where(FileRecord.has_preview).order_by(Attachment.position).limit(preview_limit)
    rows = statement.subquery()
    return select(build_json_array(rows.c.item, rows.c.position)).scalar_subquery()


def select_attachment_count(
    target_type: TargetType, target_id: SQLColumnExpression[UUID], *, kind: FileKind | None = None
) -> ScalarSelect[int]:
    statement = select(func.count()).where(match_target(target_type, target_id))
    if kind is not None:
        statement = statement.where(FileRecord.id == Attachment.file_id, FileRecord.kind == kind)
    return statement.correlate_except(Attachment, FileRecord).scalar_subquery()


async def require_attachable_files(
    session: ServiceSession, *, member: CurrentMember, file_ids: Collection[UUID], target_type: TargetType
) -> None:
    """Attaching a file requires the right to download it, and must not reveal where it was taken."""
    if not file_ids:
        return
    # The lock keeps the clean-up job from deleting a file before its attachment is inserted.
    statement = select(FileRecord).where(FileRecord.id.in_(file_ids)).with_for_update(read=True, key_share=True)
    files = (await session.scalars(statement)).all()
    access_by_file_id = await get_file_access(session, member=member, file_ids=file_ids)
    if missing_ids := [file_id for file_id in file_ids if file_id not in access_by_file_id]:
        raise InvalidInputError("file_missing", field="fileIds", details={"fileIds": missing_ids})
    if FileAccess.VIEW_ONLY in access_by_file_id.values():
        raise ForbiddenError("file_view_only", field="fileIds")
    for file in files:
        # A document is stored byte for byte, location included.
        if file.has_unremovable_location and target_type is not TargetType.DOCUMENT:
            details = {"fileIds": [file.id]}
            raise InvalidInputError("file_location_unremovable", field="fileIds", details=details, name=file.name)


async def insert_attachments(session: ServiceSession, target: Target, body: AttachmentsInput) -> None:
    rows = [
        {
            "target_type": target.type,
            "target_id": target.id,
            "file_id": file_id,
            "position": position,
            "caption": body.captions.get(file_id, ""),
        }
        for position, file_id in enumerate(body.file_ids)
    ]
    if rows:
        await session.execute(insert(Attachment), rows)


async def add_attachments(
    session: ServiceSession, *, member: CurrentMember, target: Target, body: AttachmentsInput
) -> None:
    """Attach files to a new record."""
    await require_attachable_files(session, member=member, file_ids=body.file_ids, target_type=target.type)
    await insert_attachments(session, target, body)


async def replace_attachments(
    session: ServiceSession, *, member: CurrentMember, target: Target, body: AttachmentsInput
) -> None:
    """Make `body` the attachments of an existing record, whose row the caller has locked."""
    current_ids = set(await session.scalars(select(Attachment.file_id).where(match_target(target.type, target.id))))
    added_ids = set(body.file_ids) - current_ids
    await require_attachable_files(session, member=member, file_ids=added_ids, target_type=target.type)
    if current_ids:
        await delete_attachments(session, target)
    await insert_attachments(session, target, body)


async def delete_attachments(session: ServiceSession, target: Target) -> None:
    await session.execute(delete(Attachment).where(match_target(target.type, target.id)))


@cache
def build_text_statement(target_type: TargetType) -> Select[str]:
    return (
        select(func.concat_ws(" ", FileRecord.name, Attachment.caption))
        .where(match_target(target_type, bindparam("target_id")), FileRecord.id == Attachment.file_id)
        .order_by(Attachment.position)
    )


async def fetch_attachment_text(session: ServiceSession, target: Target) -> str:
    """Return the names and captions of the files attached to `target`, for the search index."""
    return "\n".join(await session.scalars(build_text_statement(target.type), {"target_id": target.id}))
