from uuid import UUID

from fastapi import APIRouter

from crewday.auth.dependencies import MemberDep
from crewday.core.dependencies import LanguageDep, SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.core.schemas import Instant
from crewday.notifications import preferences, service
from crewday.notifications.models import NotificationType
from crewday.notifications.schemas import (
    AlertBatch,
    NotificationSettingsUpdate,
    NotificationSettingsView,
    NotificationView,
    ReadAllRequest,
    UnreadNotificationCount,
)

router = APIRouter(tags=[Resource.NOTIFICATIONS])


@router.get("/notifications")
async def list_notifications(
    session: SessionDep,
    member: MemberDep,
    page: PageDep,
    language: LanguageDep,
    type: NotificationType | None = None,
    unread: bool = False,
) -> Page[NotificationView]:
    return await service.list_notifications(
        session, member=member, page=page, language=language, notification_type=type, is_unread_only=unread
    )


@router.get("/notifications/unread-count")
async def count_unread_notifications(session: SessionDep, member: MemberDep) -> UnreadNotificationCount:
    return UnreadNotificationCount(count=await service.count_unread_notifications(session, member=member))


@router.get("/notifications/alerts")
async def list_alerts(
    session: SessionDep, member: MemberDep, language: LanguageDep, since: Instant | None = None
) -> AlertBatch:
    return await service.list_alerts(session, member=member, language=language, since=since)


@router.get("/notifications/settings")
async def get_notification_settings(session: SessionDep, member: MemberDep) -> NotificationSettingsView:
    return await preferences.get_settings_view(session, member=member)


@router.patch("/notifications/settings", status_code=204)
async def update_notification_settings(
    session: SessionDep, member: MemberDep, body: NotificationSettingsUpdate
) -> None:
    await preferences.update_preferences(session, member=member, body=body)


@router.post("/notifications/read-all", status_code=204)
async def mark_notifications_read(session: SessionDep, member: MemberDep, body: ReadAllRequest) -> None:
    await service.mark_notifications_read(session, member=member, until=body.until)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await service.mark_notification_read(session, member=member, notification_id=id)
