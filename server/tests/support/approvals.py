from uuid import uuid4

CONTENT_FIELDS = ("formType", "title", "body", "approverIds", "fileIds", "state")


def build_approval(*approvers, **fields):
    return {
        "formType": "general",
        "title": "Forklift batteries",
        "body": "<p>Two batteries no longer last a shift.</p>",
        "approverIds": [approver.member_id for approver in approvers],
        "state": "inProgress",
        **fields,
    }


def build_approval_update(approval, **fields):
    content = {name: approval[name] for name in CONTENT_FIELDS}
    return {**content, "baseRevision": approval["revision"], "mutationId": str(uuid4()), **fields}


async def create_approval(drafter, *approvers, **fields):
    return await drafter.post_json("/approvals", build_approval(*approvers, **fields))


async def get_approval(client, approval):
    return await client.get_json(f"/approvals/{approval['id']}")


async def post_action(client, approval, action, **fields):
    return await client.post(f"/approvals/{approval['id']}/act", json={"action": action, **fields})


async def apply_action(client, approval, action, **fields):
    return await client.post_json(f"/approvals/{approval['id']}/act", {"action": action, **fields})


async def list_box_ids(client, box):
    return [approval["id"] for approval in await client.get_items("/approvals", box=box)]


async def list_unread_titles(client):
    return [item["title"] for item in await client.get_items("/notifications") if not item["read"]]


async def search_approval_ids(client, text):
    return [item["sourceId"] for item in await client.get_items("/search", q=text, scope="approval")]


async def disable_member(admin_client, client):
    await admin_client.post_json(f"/members/{client.member_id}/disable")


def get_step_states(approval):
    return [step["state"] for step in approval["steps"]]
