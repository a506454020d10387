from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.notifications.models import NotificationSettings
from crewday.notifications.schemas import NotificationPreferences, NotificationSettingsUpdate, NotificationSettingsView


async def get_preferences(session: ServiceSession, member_id: UUID) -> NotificationPreferences:
    return NotificationPreferences.model_validate(await session.get(NotificationSettings, member_id) or {})


async def get_settings_view(session: ServiceSession, *, member: CurrentMember) -> NotificationSettingsView:
    preferences = await get_preferences(session, member.id)
    return NotificationSettingsView(
        **preferences.model_dump(), is_email_available=session.context.settings.smtp_url is not None
    )


async def update_preferences(
    session: ServiceSession, *, member: CurrentMember, body: NotificationSettingsUpdate
) -> None:
    """Change only the fields that `body` has, so that changes from two devices merge."""
    changes = body.model_dump(exclude_none=True, by_alias=False)
    if not changes:
        return
    defaults = NotificationPreferences().model_dump(by_alias=False)
    await session.execute(
        insert(NotificationSettings)
        .values(member_id=member.id, **(defaults | changes))
        .on_conflict_do_update(index_elements=[NotificationSettings.member_id], set_=changes)
    )
    session.queue_change([member.id], Resource.NOTIFICATIONS)
