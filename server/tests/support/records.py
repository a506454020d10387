"""Requests and responses that are the same for every kind of record."""

from uuid import uuid4


def build_revision(record):
    return {"baseRevision": record["revision"], "mutationId": str(uuid4())}


def build_comment(target_type, record, text="Ask the IT desk."):
    return {"targetType": target_type, "targetId": record["id"], "text": text}


def get_refusal(response):
    return response.status_code, response.json()["code"]


async def search_source_ids(client, query, scope):
    return [item["sourceId"] for item in await client.get_items("/search", q=query, scope=scope)]


async def list_notification_titles(client, **filters):
    return [item["title"] for item in await client.get_items("/notifications", **filters)]
