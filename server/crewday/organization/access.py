from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select

from crewday.core.frames import Resource
from crewday.core.members import MemberScope
from crewday.core.queries import lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetPolicy
from crewday.organization.models import Member, Organization
from crewday.organization.queries import select_visible_members

# What a member sees of these depends on their department or role.
ACCESS_DEPENDENT_RESOURCES = (Resource.REPORTS, Resource.CALENDAR, Resource.BOARDS, Resource.DOCUMENTS)


class MemberPolicy(TargetPolicy):
    """A profile photo is visible to the whole organization."""

    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_members(member).with_only_columns(Member.id)


async def lock_organization(session: ServiceSession, org_id: UUID) -> Organization:
    """Serialize admin writes, whose rules span rows: unique identifiers, the last admin and an acyclic tree."""
    return await lock_record_or_404(session, select(Organization).where(Organization.id == org_id))


def queue_access_change(session: ServiceSession, recipient_ids: Collection[UUID]) -> None:
    for resource in ACCESS_DEPENDENT_RESOURCES:
        session.queue_change(recipient_ids, resource)
