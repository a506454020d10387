from datetime import timedelta
from uuid import uuid4

from crewday.core.clock import get_current_time
from tests.support.records import build_revision

CONTENT_FIELDS = ("to", "cc", "subject", "body", "fileIds", "secure", "sendAt", "approverId")


def get_address(client):
    return client.member["mailAddress"]


def get_future_time(minutes):
    return (get_current_time() + timedelta(minutes=minutes)).isoformat()


def build_mail(*recipients, **fields):
    return {
        "id": str(uuid4()),
        "to": [get_address(recipient) for recipient in recipients],
        "cc": [],
        "subject": "Lease terms",
        "body": "<p>The landlord agreed.</p>",
        "fileIds": [],
        "secure": False,
        "isDraft": False,
        **fields,
    }


def build_mail_update(mail, **fields):
    content = {name: mail[name] for name in CONTENT_FIELDS}
    return {**content, "isDraft": False, **build_revision(mail), **fields}


async def post_mail(sender, *recipients, **fields):
    return await sender.post("/mails", json=build_mail(*recipients, **fields))


async def create_mail(sender, *recipients, **fields):
    return await sender.post_json("/mails", build_mail(*recipients, **fields))


async def update_mail(sender, mail, **fields):
    return await sender.put_json(f"/mails/{mail['id']}", build_mail_update(mail, **fields))


async def get_mail(client, mail):
    return await client.get_json(f"/mails/{mail['id']}")


async def list_mail_ids(client, box):
    return [mail["id"] for mail in await client.get_items("/mails", box=box)]
