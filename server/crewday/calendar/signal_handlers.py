from sqlalchemy import delete, exists, select

from crewday.calendar.models import Event, EventAttendee
from crewday.calendar.notices import get_event_target
from crewday.core.clock import get_current_time
from crewday.core.errors import ConflictError
from crewday.core.session import ServiceSession
from crewday.notifications.delivery import delete_notifications
from crewday.organization.signals import DepartmentDeleting
from crewday.projects.signals import ProjectChanged


async def remove_former_project_members(session: ServiceSession, signal: ProjectChanged) -> None:
    """Withdraw the invitations that would keep a project's events visible to its removed members."""
    if not signal.removed_ids:
        return
    project_event_ids = select(Event.id).where(Event.owner_ref == signal.project.id)
    event_ids = await session.scalars(
        delete(EventAttendee)
        .where(EventAttendee.event_id.in_(project_event_ids), EventAttendee.member_id.in_(signal.removed_ids))
        .returning(EventAttendee.event_id)
    )
    for event_id in set(event_ids):
        await delete_notifications(session, get_event_target(event_id), signal.removed_ids)


async def require_no_upcoming_events(session: ServiceSession, signal: DepartmentDeleting) -> None:
    """Past events do not prevent the deletion. They stay visible to admins and attendees."""
    has_events = exists().where(Event.owner_ref == signal.department.id, Event.last_end_at >= get_current_time())
    if await session.scalar(select(has_events)):
        raise ConflictError("department_in_use", dept_id=signal.department.id)
