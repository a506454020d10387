from uuid import UUID

from fastapi import APIRouter

from crewday.auth.dependencies import MemberDep
from crewday.core.dependencies import LanguageDep, SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.notifications import service
from crewday.notifications.models import NotificationType
from crewday.notifications.schemas import NotificationView, ReadAllRequest, UnreadNotificationCount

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


@router.post("/notifications/read-all", status_code=204)
async def mark_notifications_read(session: SessionDep, member: MemberDep, body: ReadAllRequest) -> None:
    await service.mark_notifications_read(session, member=member, until=body.until)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(session: SessionDep, member: MemberDep, id: UUID) -> None:
    await service.mark_notification_read(session, member=member, notification_id=id)
