"""Who learns of a change to an event: notifications for attendees, and a refetch for everyone who sees it."""

from collections.abc import Collection, Set
from uuid import UUID

from crewday.calendar.models import Event, EventLayer
from crewday.calendar.sharing import select_viewer_ids
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType
from crewday.projects.access import select_project_member_ids


def get_event_target(event_id: UUID) -> Target:
    return Target(TargetType.EVENT, event_id)


async def notify_about_event(
    session: ServiceSession,
    actor: CurrentMember,
    event: Event,
    member_ids: Set[UUID],
    title_key: str,
    **parameters: str,
) -> None:
    preview = " · ".join(filter(None, [event.title, event.location]))
    title_parameters = {"name": actor.name, **parameters}
    notice = Notice(NotificationType.EVENT, get_event_target(event.id), title_key, title_parameters, preview)
    await notify_members(session, member_ids - {actor.id}, notice)


async def queue_event_change(session: ServiceSession, event: Event, attendee_ids: Collection[UUID]) -> None:
    if event.layer is EventLayer.PROJECT:
        recipient_ids = list(await session.scalars(select_project_member_ids(event.owner_ref)))
    elif event.layer is EventLayer.PERSONAL:
        recipient_ids = [event.owner_ref, *await session.scalars(select_viewer_ids(event.owner_ref))]
    else:
        session.queue_change([event.org_id], Resource.CALENDAR)
        return
    session.queue_change([*recipient_ids, *attendee_ids], Resource.CALENDAR)
