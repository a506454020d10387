from sqlalchemy import delete, exists, select

from crewday.calendar.models import Event, EventAttendee
from crewday.core.clock import get_current_time
from crewday.core.errors import ConflictError
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.notifications.delivery import delete_notifications, match_sources
from crewday.organization.signals import DepartmentDeleting
from crewday.projects.signals import ProjectChanged


async def remove_former_project_members(session: ServiceSession, signal: ProjectChanged) -> None:
    """Withdraw the invitations that would keep a project's events visible to its removed members."""
    if not signal.removed_ids:
        return
    event_ids = select(Event.id).where(Event.owner_ref == signal.project.id)
    await session.execute(
        delete(EventAttendee).where(
            EventAttendee.event_id.in_(event_ids), EventAttendee.member_id.in_(signal.removed_ids)
        )
    )
    await delete_notifications(session, match_sources(TargetType.EVENT, event_ids), signal.removed_ids)


async def require_no_upcoming_events(session: ServiceSession, signal: DepartmentDeleting) -> None:
    """Past events do not prevent the deletion. They stay visible to their attendees."""
    has_events = exists().where(Event.owner_ref == signal.department.id, Event.last_end_at >= get_current_time())
    if await session.scalar(select(has_events)):
        raise ConflictError("department_in_use", dept_id=signal.department.id)
