from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select, update

from crewday.core.clock import get_current_time
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import fetch_models, fetch_scalar_or_404, get_view_columns
from crewday.core.session import ServiceSession
from crewday.core.translations import Language, translate_message
from crewday.notifications.models import Notification, NotificationType
from crewday.notifications.preferences import get_preferences
from crewday.notifications.schemas import AlertBatch, NotificationView

MAX_ALERT_COUNT = 10


def select_visible_notifications(member: CurrentMember) -> Select[Notification]:
    return select(Notification).where(Notification.member_id == member.id)


def translate_title(notification: NotificationView, language: Language) -> str:
    key = f"{notification.title_key}_grouped" if notification.group_size > 1 else notification.title_key
    return translate_message(key, language, {**notification.title_parameters, "group_size": notification.group_size})


async def list_notifications(
    session: ServiceSession,
    *,
    member: CurrentMember,
    page: PageRequest,
    language: Language,
    notification_type: NotificationType | None,
    is_unread_only: bool,
) -> Page[NotificationView]:
    columns = get_view_columns(Notification, NotificationView)
    statement = select_visible_notifications(member).with_only_columns(*columns)
    if notification_type:
        statement = statement.where(Notification.type == notification_type)
    if is_unread_only:
        statement = statement.where(~Notification.read)
    query = PagedQuery(NotificationView, statement, sort_keys=[Notification.created_at, Notification.id])
    result = await query.fetch_page(session, page)
    for notification in result.items:
        notification.title = translate_title(notification, language)
    return result


async def list_alerts(
    session: ServiceSession, *, member: CurrentMember, language: Language, since: datetime | None
) -> AlertBatch:
    """Return the newest unread notifications after `since` that the member's settings let a phone announce.

    Without `since` there are none, and `until` is where a device starts.
    """
    now = get_current_time()
    preferences = await get_preferences(session, member.id)
    if since is None or preferences.is_quiet_at(now):
        return AlertBatch(items=[], until=now)
    statement = (
        select_visible_notifications(member)
        .with_only_columns(*get_view_columns(Notification, NotificationView))
        .where(~Notification.read, Notification.created_at > since, Notification.type.not_in(preferences.muted_types))
        .order_by(Notification.created_at.desc())
        .limit(MAX_ALERT_COUNT)
    )
    alerts = await fetch_models(session, NotificationView, statement)
    for alert in alerts:
        alert.title = translate_title(alert, language)
    return AlertBatch(items=alerts[::-1], until=alerts[0].created_at if alerts else since)


async def count_unread_notifications(session: ServiceSession, member: CurrentMember) -> int:
    statement = select_visible_notifications(member).where(~Notification.read).with_only_columns(func.count())
    return (await session.execute(statement)).scalar_one()


async def mark_notification_read(session: ServiceSession, *, member: CurrentMember, notification_id: UUID) -> None:
    statement = select_visible_notifications(member).where(Notification.id == notification_id)
    notification = await fetch_scalar_or_404(session, statement)
    notification.read = True
    session.queue_change([member.id], Resource.NOTIFICATIONS)


async def mark_notifications_read(session: ServiceSession, *, member: CurrentMember, until: datetime) -> None:
    unread_ids = (
        select_visible_notifications(member)
        .where(~Notification.read, Notification.created_at <= until)
        .with_only_columns(Notification.id)
    )
    await session.execute(update(Notification).where(Notification.id.in_(unread_ids)).values(read=True))
    session.queue_change([member.id], Resource.NOTIFICATIONS)
