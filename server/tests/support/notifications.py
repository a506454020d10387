from uuid import UUID, uuid4

from crewday.core.targets import Target, TargetType
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType

SETTINGS_PATH = "/notifications/settings"
ALWAYS_QUIET = {"quietHoursEnabled": True, "quietStart": "00:00", "quietEnd": "00:00"}


async def send_notice(context, client, notification_type="mention", **fields):
    source = Target(TargetType.REPORT, uuid4())
    notice = Notice(NotificationType(notification_type), source, "notice_device_pending", {"name": "Leo"}, **fields)
    async with context.begin_transaction() as session:
        await notify_members(session, [UUID(client.member_id)], notice)
