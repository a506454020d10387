import pytest

from tests.support.approvals import apply_action, create_approval

BOXES = ["toApprove", "drafted", "inProgress", "completed", "rejected"]


async def create_one_of_each_state(drafter, approver):
    await create_approval(drafter, approver, title="Draft", state="draft")
    await create_approval(drafter, approver, title="Pending")
    await apply_action(drafter, await create_approval(drafter, approver, title="Withdrawn"), "withdraw")
    await apply_action(approver, await create_approval(drafter, approver, title="Approved"), "approve")
    await apply_action(approver, await create_approval(drafter, approver, title="Rejected"), "reject", comment="No.")


async def list_titles_by_box(client):
    return {box: [item["title"] for item in await client.get_items("/approvals", box=box)] for box in BOXES}


async def test_boxes_of_the_drafter(drafter, first_approver):
    await create_one_of_each_state(drafter, first_approver)

    assert await list_titles_by_box(drafter) == {
        "toApprove": [],
        "drafted": ["Withdrawn", "Draft"],
        "inProgress": ["Pending"],
        "completed": ["Approved"],
        "rejected": ["Rejected"],
    }


async def test_boxes_of_the_approver(drafter, first_approver):
    await create_one_of_each_state(drafter, first_approver)

    assert await list_titles_by_box(first_approver) == {
        "toApprove": ["Pending"],
        "drafted": [],
        "inProgress": ["Pending"],
        "completed": ["Approved"],
        "rejected": ["Rejected"],
    }


async def test_waiting_approver_has_nothing_to_approve(approval, second_approver):
    assert await second_approver.get_items("/approvals", box="toApprove") == []


async def test_list_names_the_current_approver(approval, drafter, first_approver):
    await apply_action(first_approver, approval, "approve")
    await create_approval(drafter, first_approver)

    items = await drafter.get_items("/approvals", box="inProgress")

    assert [item["currentApprover"]["name"] for item in items] == ["Mina Kim", "Omar Haddad"]


async def test_overview_counts_each_box(drafter, first_approver):
    await create_one_of_each_state(drafter, first_approver)
    await create_approval(first_approver, drafter)

    overview = await drafter.get_json("/approvals/overview")

    assert overview["counts"] == {"toApprove": 1, "drafted": 2, "inProgress": 2, "completed": 1, "rejected": 1}


async def test_overview_has_the_last_submitted_line_of_each_form(approval, drafter, first_approver, second_approver):
    await create_approval(drafter, second_approver, formType="expense", amount="9000", currency="KRW")
    await create_approval(drafter, second_approver, first_approver)
    await create_approval(drafter, first_approver, state="draft")

    overview = await drafter.get_json("/approvals/overview")

    assert overview["lastCurrency"] == "KRW"
    assert overview["lastApproverIds"] == {
        "general": [second_approver.member_id, first_approver.member_id],
        "leave": None,
        "expense": [second_approver.member_id],
        "purchase": None,
    }


@pytest.mark.parametrize("box", BOXES)
async def test_list_query_count_is_constant(drafter, first_approver, count_queries, box):
    initial_count = await count_queries(drafter, "/approvals", box=box)
    await create_one_of_each_state(drafter, first_approver)
    await create_approval(first_approver, drafter)

    assert await count_queries(drafter, "/approvals", box=box) == initial_count
