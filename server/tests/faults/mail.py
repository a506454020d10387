from sqlalchemy import update

from crewday.core.clock import get_current_time
from crewday.mail.models import Mail
from tests.support.mail import create_mail, get_future_time, list_mail_ids
from tests.support.processes import PROCESS_TIMEOUT_SECONDS
from tests.support.sockets import wait_until


async def make_mails_due(context, mail_ids):
    """The API accepts only a time five minutes ahead, and a test cannot set the clock of a worker process."""
    async with context.begin_transaction() as session:
        await session.execute(update(Mail).where(Mail.id.in_(mail_ids)).values(send_at=get_current_time()))


async def schedule_mail(sender, recipient):
    return (await create_mail(sender, recipient, sendAt=get_future_time(60)))["id"]


async def wait_for_mails(recipient, mail_ids):
    async def check_inbox():
        return set(mail_ids) <= set(await list_mail_ids(recipient, "inbox"))

    await wait_until(check_inbox, PROCESS_TIMEOUT_SECONDS)


async def list_notified_ids(client, notification_type):
    return [item["sourceId"] for item in await client.get_items("/notifications", type=notification_type, limit=100)]
