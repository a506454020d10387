"""Everyone has read their notifications from before today."""

from crewday.notifications.service import mark_notifications_read
from dev.demo.support.demo import Demo


async def load_demo(demo: Demo) -> None:
    midnight = demo.get_time(demo.today, "00:00")
    for login_id in demo.members:
        async with demo.act_as(login_id, at=demo.now) as (session, member):
            await mark_notifications_read(session, member=member, until=midnight)
