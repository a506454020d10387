from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import update

from crewday.organization.models import Organization
from tests.support.approvals import build_approval, build_approval_update, create_approval, get_step_states
from tests.support.company import disable_member
from tests.support.records import get_refusal, list_notification_titles

EXPENSE = {"formType": "expense", "currency": "USD"}


async def test_submission_makes_step_1_pending(approval):
    assert (approval["state"], approval["currentStep"]) == ("inProgress", 1)
    assert get_step_states(approval) == ["pending", "waiting"]


async def test_submission_notifies_only_the_first_approver(approval, first_approver, second_approver):
    assert await list_notification_titles(first_approver, unread=True) == ["Your approval is needed"]
    assert await list_notification_titles(second_approver, unread=True) == []


async def test_mention_in_the_body_notifies_a_waiting_approver(drafter, first_approver, second_approver):
    await create_approval(drafter, first_approver, second_approver, body="<p>@Omar has the quote.</p>")

    assert [item["type"] for item in await second_approver.get_items("/notifications")] == ["mention"]


async def test_draft_gets_its_number_on_submission(drafter, first_approver):
    draft = await create_approval(drafter, first_approver, state="draft")
    await create_approval(drafter, first_approver)

    submitted = await drafter.put_json(f"/approvals/{draft['id']}", build_approval_update(draft, state="inProgress"))

    assert draft["number"] is None
    assert submitted["number"].endswith("-0002")


async def test_numbers_restart_each_year_in_the_company_time_zone(context, company, drafter, first_approver):
    async with context.begin_transaction() as session:
        await session.execute(update(Organization).filter_by(id=company.id).values(time_zone="Asia/Seoul"))

    with time_machine.travel("2025-12-31T14:30Z"):
        last_of_year = await create_approval(drafter, first_approver)
    with time_machine.travel("2025-12-31T15:30Z"):
        first_of_year = await create_approval(drafter, first_approver)

    assert (last_of_year["number"], first_of_year["number"]) == ("2025-0001", "2026-0001")


async def test_replayed_create_has_no_second_effect(drafter, first_approver):
    body = build_approval(first_approver, id=str(uuid4()))
    created = await drafter.post_json("/approvals", body)

    assert await drafter.post_json("/approvals", body) == created
    assert len(await list_notification_titles(first_approver, unread=True)) == 1


async def test_replayed_submission_of_a_draft_succeeds(drafter, first_approver):
    draft = await create_approval(drafter, first_approver, state="draft")
    body = build_approval_update(draft, state="inProgress")
    submitted = await drafter.put_json(f"/approvals/{draft['id']}", body)

    assert await drafter.put_json(f"/approvals/{draft['id']}", body) == submitted


async def test_stale_draft_update_returns_409(drafter):
    draft = await create_approval(drafter, state="draft")
    await drafter.put_json(f"/approvals/{draft['id']}", build_approval_update(draft, title="First"))

    response = await drafter.put(f"/approvals/{draft['id']}", json=build_approval_update(draft, title="Second"))

    assert get_refusal(response) == (409, "revision_conflict")


async def test_replayed_create_does_not_restore_a_deleted_draft(drafter):
    body = build_approval(id=str(uuid4()), state="draft")
    await drafter.post_json("/approvals", body)
    await drafter.delete_json(f"/approvals/{body['id']}")

    assert (await drafter.post("/approvals", json=body)).status_code == 404


async def test_submitted_document_cannot_be_updated(drafter, approval):
    response = await drafter.put(f"/approvals/{approval['id']}", json=build_approval_update(approval, title="Changed"))

    assert get_refusal(response) == (409, "approval_already_submitted")


async def test_submitted_document_cannot_be_deleted(drafter, approval):
    assert (await drafter.delete(f"/approvals/{approval['id']}")).status_code == 409


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": " "}, "title"),
        ({"approverIds": []}, "approverIds"),
        ({"formType": "leave"}, "startDate"),
        ({"formType": "leave", "startDate": "2027-02-02"}, "endDate"),
        ({"formType": "leave", "startDate": "2027-02-02", "endDate": "2027-02-01"}, "endDate"),
        (EXPENSE, "amount"),
        ({"formType": "purchase", "amount": "5"}, "currency"),
    ],
)
async def test_incomplete_submission_returns_422(drafter, first_approver, fields, expected_field):
    response = await drafter.post("/approvals", json=build_approval(first_approver, **fields))

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [expected_field]


async def test_fields_of_another_form_type_are_dropped(drafter, first_approver):
    approval = await create_approval(
        drafter, first_approver, formType="leave", startDate="2027-02-01", endDate="2027-02-01", amount="5"
    )

    assert (approval["endDate"], approval["amount"]) == ("2027-02-01", None)


@pytest.mark.parametrize("amount", ["1250.50", "0.10", "10000", "999999999999.999"])
async def test_amount_round_trips_exactly(drafter, first_approver, amount):
    assert (await create_approval(drafter, first_approver, **EXPENSE, amount=amount))["amount"] == amount


@pytest.mark.parametrize(
    ("amount", "expected_text"),
    [
        ("1,250.50", "digits and a decimal point only"),
        ("0", "greater than 0"),
        ("-5", "greater than 0"),
        ("1.2345", "3 decimal places"),
        ("1000000000000", "12 digits"),
    ],
)
async def test_invalid_amount_message_names_the_cause(drafter, first_approver, amount, expected_text):
    response = await drafter.post("/approvals", json=build_approval(first_approver, **EXPENSE, amount=amount))

    assert expected_text in response.json()["fieldErrors"]["amount"]


async def test_drafter_in_the_line_returns_422(drafter, first_approver):
    response = await drafter.post("/approvals", json=build_approval(first_approver, drafter))

    assert get_refusal(response) == (422, "approval_line_has_drafter")


async def test_duplicate_approver_returns_422(drafter, first_approver):
    response = await drafter.post("/approvals", json=build_approval(first_approver, first_approver))

    assert get_refusal(response) == (422, "approval_line_has_duplicate")


async def test_line_of_21_steps_is_refused_with_the_limit(drafter):
    response = await drafter.post("/approvals", json=build_approval(approverIds=[str(uuid4()) for _ in range(21)]))

    assert "20" in response.json()["fieldErrors"]["approverIds"]


async def test_approver_of_another_organization_returns_422(drafter, other_company):
    response = await drafter.post("/approvals", json=build_approval(other_company.admin_client))

    assert get_refusal(response) == (422, "member_unavailable")


@pytest.mark.parametrize(("state", "expected_status"), [("draft", 200), ("inProgress", 422)])
async def test_disabled_approver_blocks_only_submission(admin_client, drafter, first_approver, state, expected_status):
    draft = await create_approval(drafter, first_approver, state="draft")
    await disable_member(admin_client, first_approver)

    response = await drafter.put(f"/approvals/{draft['id']}", json=build_approval_update(draft, state=state))

    assert response.status_code == expected_status
