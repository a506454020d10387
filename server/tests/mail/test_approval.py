import asyncio

import pytest

from tests.support.clock import advance_clock
from tests.support.mail import (
    build_mail_update,
    create_mail,
    get_future_time,
    get_mail,
    list_mail_ids,
    post_mail,
    update_mail,
)
from tests.support.records import get_refusal, list_notification_titles


@pytest.fixture
def request_approval(member_client, colleague_client, approver_client):
    async def create_waiting_mail(**fields):
        return await create_mail(member_client, colleague_client, approverId=approver_client.member_id, **fields)

    return create_waiting_mail


@pytest.fixture
async def waiting_mail(request_approval):
    return await request_approval()


async def post_action(client, mail, action, **fields):
    return await client.post(f"/mails/{mail['id']}/{action}", json={"revision": mail["revision"], **fields})


async def test_waiting_mail_is_listed_for_sender_and_approver(member_client, approver_client, waiting_mail):
    assert await list_mail_ids(member_client, "awaitingApproval") == [waiting_mail["id"]]
    assert await list_mail_ids(approver_client, "awaitingApproval") == [waiting_mail["id"]]


@pytest.mark.usefixtures("waiting_mail")
async def test_request_notifies_approver(approver_client):
    assert await list_notification_titles(approver_client) == ["Jun Park asks you to approve a mail"]


async def test_approver_cannot_see_draft(approver_client, request_approval):
    draft = await request_approval(isDraft=True)

    assert (await approver_client.get(f"/mails/{draft['id']}")).status_code == 404


async def test_approval_sends_mail(member_client, colleague_client, approver_client, waiting_mail):
    await post_action(approver_client, waiting_mail, "approve")

    assert await list_mail_ids(colleague_client, "inbox") == [waiting_mail["id"]]
    assert await list_notification_titles(member_client) == ["Omar Haddad approved your mail"]


@pytest.mark.parametrize(("elapsed_minutes", "expected_state"), [(8, "scheduled"), (11, "sent")])
async def test_approval_respects_send_time(approver_client, request_approval, elapsed_minutes, expected_state):
    mail = await request_approval(sendAt=get_future_time(10))

    with advance_clock(elapsed_minutes):
        response = await post_action(approver_client, mail, "approve")

    assert response.json()["state"] == expected_state


async def test_rejected_mail_is_in_drafts_with_reason(member_client, approver_client, waiting_mail):
    await post_action(approver_client, waiting_mail, "reject", reason="Wrong price")

    drafts = await member_client.get_items("/mails", box="drafts")
    assert [(draft["state"], draft["rejectionReason"]) for draft in drafts] == [("rejected", "Wrong price")]


async def test_blank_reason_returns_422(approver_client, waiting_mail):
    assert (await post_action(approver_client, waiting_mail, "reject", reason=" \n")).status_code == 422


async def test_rejected_mail_can_be_submitted_again(member_client, approver_client, waiting_mail):
    await post_action(approver_client, waiting_mail, "reject", reason="Wrong price")

    revised_mail = await update_mail(member_client, waiting_mail, body="<p>Corrected</p>")

    assert (revised_mail["state"], revised_mail["rejectionReason"]) == ("awaitingApproval", None)


async def test_sender_cannot_approve(member_client, waiting_mail):
    assert get_refusal(await post_action(member_client, waiting_mail, "approve")) == (403, "mail_not_approver")


async def test_sender_cannot_be_approver(member_client, colleague_client):
    response = await post_mail(member_client, colleague_client, approverId=member_client.member_id)

    assert get_refusal(response) == (422, "mail_approver_is_sender")


async def test_approver_of_other_organization_returns_422(member_client, other_company):
    response = await post_mail(member_client, approverId=other_company.admin_client.member_id, isDraft=True)

    assert get_refusal(response) == (422, "member_unavailable")


async def test_waiting_mail_cannot_be_edited(member_client, waiting_mail):
    response = await member_client.put(
        f"/mails/{waiting_mail['id']}", json=build_mail_update(waiting_mail, approverId=None)
    )

    assert get_refusal(response) == (409, "mail_not_editable")


async def test_cancel_withdraws_request(member_client, approver_client, waiting_mail):
    await post_action(member_client, waiting_mail, "cancel")

    assert await list_mail_ids(approver_client, "awaitingApproval") == []
    assert await list_notification_titles(approver_client) == []


async def test_approval_of_earlier_revision_returns_409(member_client, approver_client, waiting_mail):
    await post_action(member_client, waiting_mail, "cancel")
    await update_mail(member_client, waiting_mail, body="<p>Other terms</p>")

    assert get_refusal(await post_action(approver_client, waiting_mail, "approve")) == (409, "mail_changed")


async def test_double_approval_sends_once(colleague_client, approver_client, waiting_mail):
    responses = await asyncio.gather(*(post_action(approver_client, waiting_mail, "approve") for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert await list_notification_titles(colleague_client) == ["Mail from Jun Park"]


async def test_approval_against_cancel_ends_in_one_state(member_client, approver_client, waiting_mail):
    responses = await asyncio.gather(
        post_action(approver_client, waiting_mail, "approve"), post_action(member_client, waiting_mail, "cancel")
    )

    outcome = (
        *(response.status_code for response in responses),
        (await get_mail(member_client, waiting_mail))["state"],
    )
    assert outcome in [(200, 409, "sent"), (404, 200, "draft")]
