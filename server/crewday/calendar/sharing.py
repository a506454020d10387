"""A member lets chosen colleagues read their personal layer."""

from uuid import UUID

from sqlalchemy import Select, delete, select

from crewday.calendar.models import CalendarShare
from crewday.calendar.schemas import CalendarSharing, CalendarSharingUpdate
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import acquire_advisory_lock, fetch_models, get_view_columns
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.models import Member
from crewday.organization.queries import require_active_members
from crewday.organization.schemas import MemberSummary


def select_viewer_ids(owner_id: UUID) -> Select[UUID]:
    return select(CalendarShare.viewer_id).where(CalendarShare.owner_id == owner_id)


async def fetch_members(session: ServiceSession, member_ids: Select[UUID]) -> list[MemberSummary]:
    statement = select(*get_view_columns(Member, MemberSummary)).where(Member.id.in_(member_ids))
    return await fetch_models(session, MemberSummary, statement.order_by(Member.name, Member.id))


async def get_sharing(session: ServiceSession, *, member: CurrentMember) -> CalendarSharing:
    return CalendarSharing(
        viewers=await fetch_members(session, select_viewer_ids(member.id)),
        owners=await fetch_members(session, select(CalendarShare.owner_id).where(CalendarShare.viewer_id == member.id)),
    )


async def update_sharing(
    session: ServiceSession, *, member: CurrentMember, body: CalendarSharingUpdate
) -> CalendarSharing:
    await acquire_advisory_lock(session, member.id)
    old_ids = set(await session.scalars(select_viewer_ids(member.id)))
    new_ids = set(body.viewer_ids) - {member.id}
    added_ids = new_ids - old_ids
    await require_active_members(session, org_id=member.org_id, member_ids=added_ids, field="viewerIds")
    await session.execute(
        delete(CalendarShare).where(CalendarShare.owner_id == member.id, CalendarShare.viewer_id.not_in(new_ids))
    )
    session.add_all(CalendarShare(owner_id=member.id, viewer_id=viewer_id) for viewer_id in added_ids)
    await session.flush()
    source = Target(TargetType.MEMBER, member.id)
    notice = Notice(NotificationType.EVENT, source, "notice_calendar_shared", {"name": member.name})
    await notify_members(session, added_ids, notice)
    session.queue_change((old_ids ^ new_ids) | {member.id}, Resource.CALENDAR)
    return await get_sharing(session, member=member)
