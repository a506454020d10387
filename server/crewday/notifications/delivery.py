"""What other domains call to create, resolve and remove notifications."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from enum import Enum, auto
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    delete,
    exists,
    false,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert

from crewday.core.clock import get_current_time
from crewday.core.frames import Resource
from crewday.core.queries import get_table
from crewday.core.rich_text import build_preview
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.notifications.models import IS_GROUPED, Notification, NotificationType
from crewday.notifications.schemas import NotificationNewFrame, NotificationSource
from crewday.organization.models import Member, MemberStatus

UNREAD_EMAIL_DELAY = timedelta(minutes=10)

CONTENT_COLUMNS = (
    "type",
    "source_type",
    "source_id",
    "parent_id",
    "title_key",
    "title_parameters",
    "preview",
    "group_key",
    "created_at",
    "email_due_at",
)


class GroupMode(Enum):
    """What a notice does to a member's existing notification with the same `group_key`."""

    # Replace its content, count the notice and mark it unread. The title becomes `<title_key>_grouped`.
    ACCUMULATE = auto()
    # Leave it as it is while it is unread; replace it once it has been read.
    KEEP_UNREAD = auto()


@dataclass(frozen=True)
class Notice:
    """The content of a notification. `title_key` is a key in a `messages.toml`; `preview` is users' text."""

    type: NotificationType
    source: Target
    title_key: str
    title_parameters: Mapping[str, str] = field(default_factory=dict)
    preview: str = ""
    group_key: str | None = None
    group_mode: GroupMode = GroupMode.ACCUMULATE
    # The recipient is asked to approve or reject something.
    is_approval_request: bool = False

    @property
    def is_emailed_when_unread(self) -> bool:
        return self.is_approval_request or self.type in {NotificationType.MENTION, NotificationType.DEVICE}


@cache
def build_fan_out_statement(group_mode: GroupMode) -> Executable:
    table = get_table(Notification)
    values = {name: bindparam(f"new_{name}", type_=table.c[name].type) for name in CONTENT_COLUMNS}
    rows = (
        select(func.gen_random_uuid(), Member.id, *values.values())
        .where(Member.id == any_(bindparam("member_ids", type_=ARRAY(Uuid))), Member.status == MemberStatus.ACTIVE)
        # Concurrent fan-outs lock grouped rows in the same order, so they cannot deadlock.
        .order_by(Member.id)
    )
    if group_mode is GroupMode.KEEP_UNREAD:
        rows = rows.where(
            ~exists().where(table.c.member_id == Member.id, table.c.group_key == values["group_key"], ~table.c.read)
        )
    statement = insert(table).from_select(["id", "member_id", *CONTENT_COLUMNS], rows)
    group_size = table.c.group_size + 1 if group_mode is GroupMode.ACCUMULATE else table.c.group_size
    return statement.on_conflict_do_update(
        index_elements=["group_key", "member_id"],
        index_where=IS_GROUPED,
        set_={
            **{name: statement.excluded[name] for name in CONTENT_COLUMNS},
            "read": false(),
            "group_size": group_size,
        },
    ).returning(table.c.member_id)


async def notify_members(session: ServiceSession, member_ids: Collection[UUID], notice: Notice) -> None:
    """Give `notice` to each active member in `member_ids`, with one statement."""
    if not member_ids:
        return
    source = notice.source
    now = get_current_time()
    notified_ids = await session.scalars(
        build_fan_out_statement(notice.group_mode),
        {
            "member_ids": list(member_ids),
            "new_type": notice.type,
            "new_source_type": source.type,
            "new_source_id": source.id,
            "new_parent_id": source.parent_id,
            "new_title_key": notice.title_key,
            "new_title_parameters": notice.title_parameters,
            "new_preview": build_preview(notice.preview),
            "new_group_key": notice.group_key,
            "new_created_at": now,
            "new_email_due_at": now + UNREAD_EMAIL_DELAY if notice.is_emailed_when_unread else None,
        },
    )
    data = NotificationSource(
        type=notice.type, source_type=source.type, source_id=source.id, parent_id=source.parent_id
    )
    session.queue_frame(notified_ids, NotificationNewFrame(data=data))


def match_source(source: Target) -> ColumnElement[bool]:
    return and_(Notification.source_type == source.type, Notification.source_id == source.id)


def match_sources(source_type: TargetType, source_ids: Select[UUID]) -> ColumnElement[bool]:
    return and_(Notification.source_type == source_type, Notification.source_id.in_(source_ids))


async def mark_source_read(session: ServiceSession, member_ids: Collection[UUID], source: Target) -> None:
    """Mark the members' notifications about `source` as read, because they have seen it or need not act on it."""
    changed_ids = await session.scalars(
        update(Notification)
        .where(match_source(source), Notification.member_id.in_(member_ids), ~Notification.read)
        .values(read=True)
        .returning(Notification.member_id)
    )
    session.queue_change(changed_ids, Resource.NOTIFICATIONS)


async def delete_notifications(
    session: ServiceSession, source_condition: ColumnElement[bool], member_ids: Collection[UUID] | None = None
) -> None:
    """Remove notifications whose text `member_ids` may no longer see. Without `member_ids`, remove everyone's."""
    statement = delete(Notification).where(source_condition)
    if member_ids is not None:
        statement = statement.where(Notification.member_id.in_(member_ids))
    changed_ids = await session.scalars(statement.returning(Notification.member_id))
    session.queue_change(changed_ids, Resource.NOTIFICATIONS)


async def erase_previews(session: ServiceSession, source: Target, text: str | None = None) -> None:
    """Remove deleted text from the notifications about `source`: every preview, or only those of `text`."""
    statement = update(Notification).where(match_source(source))
    if text is not None:
        statement = statement.where(Notification.preview == build_preview(text))
    changed_ids = await session.scalars(statement.values(preview="").returning(Notification.member_id))
    session.queue_change(changed_ids, Resource.NOTIFICATIONS)
