"""How shared domains (files, comments, search) reach the access rules of feature domains."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import TYPE_CHECKING, Any, Protocol
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, Uuid, bindparam, false, literal, select

from crewday.core.members import BOUND_MEMBER, CurrentMember, MemberScope
from crewday.core.queries import execute_without_orm
from crewday.core.session import ServiceSession

if TYPE_CHECKING:
    from crewday.core.context import ServerContext


class TargetType(StrEnum):
    REPORT = "report"
    REPORT_REMINDER = "reportReminder"
    REPORT_VERSION = "reportVersion"
    ROOM = "room"
    MESSAGE = "message"
    APPROVAL = "approval"
    MAIL = "mail"
    POST = "post"
    DOCUMENT = "document"
    PROJECT = "project"
    TASK = "task"
    EVENT = "event"
    DEVICE = "device"
    MEMBER = "member"


@dataclass(frozen=True, slots=True)
class Target:
    """A reference to a record of any type. `parent_id` is what the app also needs to open it: a message's room."""

    type: TargetType
    id: UUID
    parent_id: UUID | None = None


@dataclass(frozen=True)
class Discussion:
    """What comments need to know about their record.

    `reader_ids` selects every member who can see the record; only they can be mentioned.
    `subscriber_ids` are notified of each new comment, as are earlier commenters.
    """

    title: str
    reader_ids: Select[UUID]
    subscriber_ids: Collection[UUID]
    is_moderated_by_admins: bool = False


class TargetPolicy(Protocol):
    """The access rules of one target type. The async methods are called only for a record that is visible."""

    def select_visible_ids(self, member: MemberScope) -> Select[UUID]: ...

    async def can_download(self, session: ServiceSession, member: CurrentMember, target_id: UUID) -> bool:
        return True

    async def can_comment(self, session: ServiceSession, member: CurrentMember, target_id: UUID) -> bool:
        return False

    async def get_discussion(self, session: ServiceSession, target_id: UUID) -> Discussion | None:
        """Required when `can_comment` can be true."""
        return None

    def select_access_ids(self, member: MemberScope) -> Select[UUID] | None:
        """Select the member's rooms or projects, if search entries of this type name those in their `access_ids`."""
        return None

    def select_container_name(self, target_id: SQLColumnExpression[UUID]) -> Select[Any] | None:
        """Select the name of the room, project, board or folder that a search result shows for the record."""
        return None


class DenyAllPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select(literal(None, Uuid())).where(false())


@cache
def build_visible_id_statement(context: "ServerContext", target_type: TargetType) -> Select[UUID]:
    visible_id = context.get_policy(target_type).select_visible_ids(BOUND_MEMBER).subquery().c[0]
    return select(visible_id).where(visible_id.in_(bindparam("target_ids", expanding=True)))


async def filter_visible_ids(
    session: ServiceSession, *, member: CurrentMember, target_type: TargetType, target_ids: Collection[UUID]
) -> set[UUID]:
    statement = build_visible_id_statement(session.context, target_type)
    result = await execute_without_orm(session, statement, member.bind_values | {"target_ids": list(target_ids)})
    return set(result.scalars())
