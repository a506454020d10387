import pytest

from tests.support.approvals import apply_action, get_approval, get_step_states, post_action
from tests.support.records import get_refusal, list_notification_titles


async def test_approval_advances_to_the_next_step(approval, first_approver):
    result = await apply_action(first_approver, approval, "approve")

    assert (result["state"], result["currentStep"]) == ("inProgress", 2)
    assert get_step_states(result) == ["approved", "pending"]


async def test_step_stores_its_comment_and_time(approval, first_approver):
    step = (await apply_action(first_approver, approval, "approve", comment="Needed soon."))["steps"][0]

    assert step["comment"] == "Needed soon."
    assert step["actedAt"] > approval["submittedAt"]


async def test_approval_moves_the_request_to_the_next_approver(approval, drafter, first_approver, second_approver):
    await apply_action(first_approver, approval, "approve")

    assert await list_notification_titles(first_approver, unread=True) == []
    assert await list_notification_titles(second_approver, unread=True) == ["Your approval is needed"]
    assert await list_notification_titles(drafter, unread=True) == []


async def test_last_approval_completes_the_document(approval, drafter, first_approver, second_approver):
    await apply_action(first_approver, approval, "approve")

    result = await apply_action(second_approver, approval, "approve")

    assert result["state"] == "approved"
    assert await list_notification_titles(drafter, unread=True) == ["Your document was approved"]


async def test_rejection_ends_the_document(approval, drafter, first_approver):
    result = await apply_action(first_approver, approval, "reject", comment="Get a second quote.")

    assert (result["state"], get_step_states(result)) == ("rejected", ["rejected", "waiting"])
    assert await list_notification_titles(drafter, unread=True) == ["Mina Kim rejected your document"]


@pytest.mark.parametrize("comment", [None, "", " \n\u3000"])
async def test_rejection_with_a_blank_comment_returns_422(approval, first_approver, comment):
    response = await post_action(first_approver, approval, "reject", comment=comment)

    assert get_refusal(response) == (422, "approval_comment_required")
    assert await get_approval(first_approver, approval) == approval


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_only_the_pending_approver_can_decide(approval, drafter, second_approver, action):
    responses = [await post_action(client, approval, action, comment="No.") for client in (drafter, second_approver)]

    assert [response.status_code for response in responses] == [403, 403]


async def test_action_on_a_rejected_document_returns_409(approval, first_approver):
    await apply_action(first_approver, approval, "reject", comment="No.")

    assert (await post_action(first_approver, approval, "approve")).status_code == 409


async def test_withdrawal_leaves_no_pending_step(approval, drafter):
    result = await apply_action(drafter, approval, "withdraw")

    assert (result["state"], get_step_states(result)) == ("withdrawn", ["waiting", "waiting"])


async def test_withdrawal_replaces_the_unread_request(approval, drafter, first_approver):
    await apply_action(drafter, approval, "withdraw")

    assert await list_notification_titles(first_approver, unread=True) == ["Jun Park withdrew a document"]


async def test_withdrawal_after_step_1_returns_409(approval, drafter, first_approver):
    await apply_action(first_approver, approval, "approve")

    response = await post_action(drafter, approval, "withdraw")

    assert get_refusal(response) == (409, "approval_not_withdrawable")


async def test_withdrawal_by_an_approver_returns_403(approval, first_approver):
    assert (await post_action(first_approver, approval, "withdraw")).status_code == 403
