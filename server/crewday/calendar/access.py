"""A member sees the events of their calendars and those that they are invited to. A calendar is an `owner_ref`."""

from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, CompoundSelect, Select, Uuid, cast, or_, select, union_all

from crewday.calendar.models import AttendeeResponse, CalendarShare, Event, EventAttendee, EventLayer
from crewday.core.errors import ForbiddenError, InvalidInputError
from crewday.core.members import CurrentMember, MemberScope
from crewday.core.queries import fetch_scalar_or_404, lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetPolicy
from crewday.organization.models import Department
from crewday.organization.queries import require_department, select_ancestor_department_ids
from crewday.projects.access import lock_active_project, select_visible_project_ids, select_visible_projects
from crewday.projects.models import Project, ProjectStatus

ADMIN_LAYERS = (EventLayer.COMPANY, EventLayer.DEPARTMENT)


def select_own_calendars(member: MemberScope) -> CompoundSelect[UUID]:
    return union_all(
        select(cast(member.org_id, Uuid())),
        select(cast(member.id, Uuid())),
        select_ancestor_department_ids(member.dept_id),
        select_visible_project_ids(member),
    )


def select_visible_calendars(member: MemberScope) -> CompoundSelect[UUID]:
    return union_all(
        select_own_calendars(member),
        select(CalendarShare.owner_id).where(CalendarShare.viewer_id == member.id),
        select(Department.id).where(Department.org_id == member.org_id, cast(member.is_admin, Boolean())),
    )


def select_invited_event_ids(member: MemberScope) -> Select[UUID]:
    return select(EventAttendee.event_id).where(EventAttendee.member_id == member.id).correlate(None)


def select_visible_events(member: MemberScope) -> Select[Event]:
    return select(Event).where(
        Event.org_id == member.org_id,
        Event.owner_ref.in_(select_visible_calendars(member)) | Event.id.in_(select_invited_event_ids(member)),
    )


def build_participation_condition(member: MemberScope) -> ColumnElement[bool]:
    """Exclude the visible events that the member only observes, or has declined."""
    invited_ids = select_invited_event_ids(member)
    is_involved = or_(
        Event.owner_ref.in_(select_own_calendars(member)), Event.creator_id == member.id, Event.id.in_(invited_ids)
    )
    return is_involved & Event.id.not_in(invited_ids.where(EventAttendee.response == AttendeeResponse.DECLINED))


def build_edit_condition(member: MemberScope) -> ColumnElement[bool]:
    """Tell whether `require_write_access` would accept the member."""
    active_projects = select_visible_projects(member).where(Project.status == ProjectStatus.ACTIVE)
    return or_(
        Event.owner_ref == member.id,
        Event.layer.in_(ADMIN_LAYERS) & cast(member.is_admin, Boolean()),
        Event.owner_ref.in_(active_projects.with_only_columns(Project.id)),
    )


async def resolve_writable_calendar(
    session: ServiceSession, member: CurrentMember, layer: EventLayer, owner_ref: UUID | None
) -> UUID:
    """Return the `owner_ref` of an event that the member puts on `layer`, or refuse."""
    if layer is EventLayer.PERSONAL:
        return member.id
    if layer in ADMIN_LAYERS and not member.is_admin:
        raise ForbiddenError("event_layer_admin_only", layer=layer)
    if layer is EventLayer.COMPANY:
        return member.org_id
    if layer is EventLayer.DEPARTMENT:
        owner_ref = owner_ref or member.dept_id
    if owner_ref is None:
        raise InvalidInputError("event_owner_required", field="ownerRef")
    if layer is EventLayer.DEPARTMENT:
        await require_department(session, org_id=member.org_id, dept_id=owner_ref, field="ownerRef")
    else:
        await lock_active_project(session, member=member, project_id=owner_ref)
    return owner_ref


async def require_write_access(session: ServiceSession, member: CurrentMember, event: Event) -> None:
    if event.layer in ADMIN_LAYERS:
        if not member.is_admin:
            raise ForbiddenError("event_layer_admin_only", layer=event.layer)
    elif event.owner_ref != member.id:
        if event.owner_ref not in set(await session.scalars(select_visible_project_ids(member))):
            raise ForbiddenError("event_not_editable", event_id=event.id, member_id=member.id)
        await lock_active_project(session, member=member, project_id=event.owner_ref)


async def lock_editable_event(session: ServiceSession, member: CurrentMember, event_id: UUID) -> Event:
    """Lock the event's project and then the event, in the same order as the removal of a project member."""
    statement = select_visible_events(member).where(Event.id == event_id)
    event = await fetch_scalar_or_404(session, statement)
    checked_owner_ref = event.owner_ref
    await require_write_access(session, member, event)
    event = await lock_record_or_404(session, select(Event).where(Event.id == event_id))
    if event.owner_ref != checked_owner_ref:
        await require_write_access(session, member, event)
    return event


class EventPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_events(member).with_only_columns(Event.id)
