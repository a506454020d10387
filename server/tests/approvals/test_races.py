from asyncio import gather

from tests.support.approvals import create_approval, get_approval, get_step_states, post_action
from tests.support.records import list_notification_titles


def get_event_kinds(approval):
    return [event["kind"] for event in approval["history"]]


async def test_approve_against_withdraw_applies_exactly_one(approval, drafter, first_approver):
    responses = await gather(
        post_action(first_approver, approval, "approve"), post_action(drafter, approval, "withdraw")
    )

    result = await get_approval(drafter, approval)
    assert ([response.status_code for response in responses], result["state"], get_step_states(result)) in [
        ([200, 409], "inProgress", ["approved", "pending"]),
        ([409, 200], "withdrawn", ["waiting", "waiting"]),
    ]


async def test_concurrent_approvals_advance_one_step(approval, first_approver, second_approver):
    responses = await gather(*(post_action(first_approver, approval, "approve") for _ in range(4)))

    result = await get_approval(first_approver, approval)
    assert sum(response.is_success for response in responses) == 1
    assert get_step_states(result) == ["approved", "pending"]
    assert get_event_kinds(result) == ["submitted", "approved"]
    assert await list_notification_titles(second_approver, unread=True) == ["Your approval is needed"]


async def test_approve_against_reassign_applies_exactly_one(approval, admin_client, first_approver, unrelated_client):
    reassignment = {"approverId": unrelated_client.member_id}

    await gather(
        admin_client.post_json(f"/approvers/{first_approver.member_id}/reassign", reassignment),
        post_action(first_approver, approval, "approve"),
    )

    result = await get_approval(first_approver, approval)
    assert (get_event_kinds(result), result["steps"][0]["approverId"], result["currentStep"]) in [
        (["submitted", "approved"], first_approver.member_id, 2),
        (["submitted", "reassigned"], unrelated_client.member_id, 1),
    ]


async def test_concurrent_submissions_get_consecutive_numbers(drafter, first_approver):
    approvals = await gather(*(create_approval(drafter, first_approver) for _ in range(4)))

    assert sorted(approval["number"][-4:] for approval in approvals) == ["0001", "0002", "0003", "0004"]
