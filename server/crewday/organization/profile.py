"""What members change about themselves. Admins maintain their name, title, email and department."""

from uuid import UUID

from sqlalchemy import select, update

from crewday.core.errors import InvalidInputError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.files.attachments import replace_attachments
from crewday.files.models import FileKind, FileRecord
from crewday.files.schemas import AttachmentsInput
from crewday.organization.fields import build_phone_columns
from crewday.organization.models import Member, Organization


async def set_phones(session: ServiceSession, *, member: CurrentMember, phones: list[str]) -> None:
    organization = await session.get_one(Organization, member.org_id)
    columns = build_phone_columns(phones, organization.phone_region)
    await session.execute(update(Member).where(Member.id == member.id).values(columns))
    session.queue_change([member.org_id], Resource.ORGANIZATION)


async def set_photo(session: ServiceSession, *, member: CurrentMember, file_id: UUID | None) -> None:
    record = await lock_record_or_404(session, select(Member).where(Member.id == member.id))
    attachments = AttachmentsInput(file_ids=[file_id] if file_id else [])
    await replace_attachments(session, member=member, target=Target(TargetType.MEMBER, member.id), body=attachments)
    if file_id:
        file = await session.get_one(FileRecord, file_id)
        if file.kind is not FileKind.IMAGE or not file.has_preview:
            raise InvalidInputError("profile_photo_invalid", field="fileId")
    record.photo_file_id = file_id
    session.queue_change([member.org_id], Resource.ORGANIZATION)
