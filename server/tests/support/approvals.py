from tests.support.records import build_revision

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
    return {**content, **build_revision(approval), **fields}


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


def get_step_states(approval):
    return [step["state"] for step in approval["steps"]]
