import pytest

from tests.support.approvals import apply_action, create_approval, get_approval, list_box_ids, post_action
from tests.support.company import disable_member
from tests.support.records import list_notification_titles, search_source_ids


@pytest.fixture
def new_approver(unrelated_client):
    return unrelated_client


async def pass_step(approver, approval, new_approver, **fields):
    body = {"approverId": new_approver.member_id, **fields}
    return await approver.post(f"/approvals/{approval['id']}/pass", json=body)


async def reassign_steps(admin, approver, new_approver):
    return await admin.post(f"/approvers/{approver.member_id}/reassign", json={"approverId": new_approver.member_id})


def describe_last_event(approval):
    event = approval["history"][-1]
    return (event["kind"], event["actor"]["name"], event["previousApprover"]["name"], event["newApprover"]["name"])


async def test_passed_step_reaches_the_substitute(approval, first_approver, new_approver):
    await pass_step(first_approver, approval, new_approver)

    assert await list_box_ids(new_approver, "toApprove") == [approval["id"]]
    assert await list_notification_titles(new_approver, unread=True) == ["Your approval is needed"]
    assert await search_source_ids(new_approver, "forklift", scope="approval") == [approval["id"]]


async def test_previous_approver_can_no_longer_decide(approval, first_approver, new_approver):
    await pass_step(first_approver, approval, new_approver)

    assert (await post_action(first_approver, approval, "approve")).status_code == 403


async def test_history_records_a_passed_step(approval, first_approver, new_approver):
    result = (await pass_step(first_approver, approval, new_approver, comment="Away this week.")).json()

    assert describe_last_event(result) == ("passed", "Mina Kim", "Mina Kim", "Leo Rossi")
    assert result["history"][-1]["comment"] == "Away this week."


async def test_substitute_for_a_waiting_step_is_asked_in_turn(approval, first_approver, second_approver, new_approver):
    await pass_step(second_approver, approval, new_approver)
    titles_while_waiting = await list_notification_titles(new_approver, unread=True)

    await apply_action(first_approver, approval, "approve")

    assert titles_while_waiting == []
    assert await list_notification_titles(new_approver, unread=True) == ["Your approval is needed"]


async def test_passing_a_decided_step_returns_403(approval, first_approver, new_approver):
    await apply_action(first_approver, approval, "approve")

    assert (await pass_step(first_approver, approval, new_approver)).status_code == 403


async def test_passing_to_the_drafter_is_refused(approval, drafter, first_approver):
    assert (await pass_step(first_approver, approval, drafter)).json()["code"] == "approval_line_has_drafter"


async def test_passing_to_another_approver_is_refused(approval, first_approver, second_approver):
    assert (await pass_step(first_approver, approval, second_approver)).json()["code"] == "approval_line_has_duplicate"


async def test_passing_to_a_disabled_member_is_refused(approval, admin_client, first_approver, new_approver):
    await disable_member(admin_client, new_approver)

    assert (await pass_step(first_approver, approval, new_approver)).json()["code"] == "member_unavailable"


async def test_admin_reassigns_the_steps_of_a_disabled_approver(approval, admin_client, first_approver, new_approver):
    await disable_member(admin_client, first_approver)

    await reassign_steps(admin_client, first_approver, new_approver)

    result = await get_approval(new_approver, approval)
    assert await list_box_ids(new_approver, "toApprove") == [approval["id"]]
    assert describe_last_event(result) == ("reassigned", "Ada Admin", "Mina Kim", "Leo Rossi")


async def test_reassignment_gives_the_admin_no_access(approval, admin_client, first_approver, new_approver):
    response = await reassign_steps(admin_client, first_approver, new_approver)

    assert response.json() == {"reassignedCount": 1, "skippedCount": 0}
    assert (await admin_client.get(f"/approvals/{approval['id']}")).status_code == 404


async def test_reassignment_is_audited(approval, admin_client, first_approver, new_approver):
    await reassign_steps(admin_client, first_approver, new_approver)

    entries = await admin_client.get_items("/audit-entries")
    assert entries[0]["message"] == "Reassigned approvals from Mina Kim to Leo Rossi"


async def test_reassignment_skips_documents_the_substitute_is_on(admin_client, drafter, first_approver, new_approver):
    await create_approval(drafter, first_approver)
    await create_approval(drafter, first_approver, new_approver)
    await create_approval(new_approver, first_approver)

    response = await reassign_steps(admin_client, first_approver, new_approver)

    assert response.json() == {"reassignedCount": 1, "skippedCount": 2}


async def test_reassignment_keeps_a_decided_step(approval, admin_client, first_approver, new_approver):
    await apply_action(first_approver, approval, "approve")

    assert (await reassign_steps(admin_client, first_approver, new_approver)).json()["reassignedCount"] == 0


async def test_reassignment_to_the_admin_returns_403(approval, admin_client, first_approver):
    assert (await reassign_steps(admin_client, first_approver, admin_client)).status_code == 403


async def test_admin_routes_return_403_to_a_member(drafter, first_approver, new_approver):
    assert (await drafter.get("/approvers")).status_code == 403
    assert (await reassign_steps(drafter, first_approver, new_approver)).status_code == 403


async def test_admin_routes_exclude_another_organization(approval, other_company, first_approver, new_approver):
    assert await other_company.admin_client.get_items("/approvers") == []
    assert (await reassign_steps(other_company.admin_client, first_approver, new_approver)).status_code == 404


async def test_workload_pages_start_with_disabled_approvers(approval, admin_client, second_approver):
    await disable_member(admin_client, second_approver)

    first_page = await admin_client.get_json("/approvers", limit=1)
    items = first_page["items"] + await admin_client.get_items("/approvers", cursor=first_page["nextCursor"])

    assert [(item["approver"]["name"], item["pendingCount"], item["waitingCount"]) for item in items] == [
        ("Omar Haddad", 0, 1),
        ("Mina Kim", 1, 0),
    ]


async def test_workloads_omit_a_withdrawn_document(approval, admin_client, drafter):
    await apply_action(drafter, approval, "withdraw")

    assert await admin_client.get_items("/approvers") == []


async def test_workload_query_count_is_constant(admin_client, drafter, first_approver, second_approver, count_queries):
    initial_count = await count_queries(admin_client, "/approvers")
    await create_approval(drafter, first_approver, second_approver)

    assert await count_queries(admin_client, "/approvers") == initial_count
