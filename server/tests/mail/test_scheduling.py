import asyncio
from unittest.mock import patch

import pytest

from crewday.mail.sending import send_due_mails
from tests.support.clock import advance_clock
from tests.support.company import disable_member
from tests.support.mail import build_mail, create_mail, get_future_time, get_mail, list_mail_ids, post_mail
from tests.support.records import get_refusal, list_notification_titles


@pytest.fixture
async def scheduled_mail(member_client, colleague_client):
    return await create_mail(member_client, colleague_client, sendAt=get_future_time(10))


async def run_workers(context, *, minutes, worker_count=1):
    with advance_clock(minutes):
        await asyncio.gather(*(send_due_mails(context) for _ in range(worker_count)))


async def test_time_two_minutes_ahead_returns_422(member_client, colleague_client):
    response = await post_mail(member_client, colleague_client, sendAt=get_future_time(2))

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"sendAt": "Choose a time at least 5 minutes from now."}


async def test_replay_succeeds_when_time_has_become_too_near(member_client, colleague_client):
    body = build_mail(colleague_client, sendAt=get_future_time(10))
    await member_client.post_json("/mails", body)

    with advance_clock(8):
        assert (await member_client.post_json("/mails", body))["state"] == "scheduled"


async def test_mail_stays_scheduled_before_its_time(context, member_client, scheduled_mail):
    await run_workers(context, minutes=9)

    assert await list_mail_ids(member_client, "scheduled") == [scheduled_mail["id"]]


async def test_concurrent_workers_send_due_mail_once(context, colleague_client, scheduled_mail):
    await run_workers(context, minutes=10, worker_count=3)

    assert await list_mail_ids(colleague_client, "inbox") == [scheduled_mail["id"]]
    assert await list_notification_titles(colleague_client) == ["Mail from Jun Park"]


@pytest.mark.usefixtures("scheduled_mail")
async def test_run_after_interrupted_run_sends_once(context, colleague_client):
    with patch("crewday.mail.sending.notify_members", side_effect=ConnectionError), pytest.raises(ConnectionError):
        await run_workers(context, minutes=10)

    await run_workers(context, minutes=10)

    assert await list_notification_titles(colleague_client) == ["Mail from Jun Park"]


async def test_cancelled_mail_stays_in_drafts(context, member_client, colleague_client, scheduled_mail):
    await member_client.post_json(f"/mails/{scheduled_mail['id']}/cancel")

    await run_workers(context, minutes=10)

    assert await list_mail_ids(member_client, "drafts") == [scheduled_mail["id"]]
    assert await list_mail_ids(colleague_client, "inbox") == []


async def test_cancel_after_sending_returns_409(context, member_client, scheduled_mail):
    await run_workers(context, minutes=10)

    assert get_refusal(await member_client.post(f"/mails/{scheduled_mail['id']}/cancel")) == (409, "mail_already_sent")


async def test_cancel_against_send_ends_in_one_state(context, member_client, colleague_client, scheduled_mail):
    with advance_clock(10):
        response, _ = await asyncio.gather(
            member_client.post(f"/mails/{scheduled_mail['id']}/cancel"), send_due_mails(context)
        )

    state = (await get_mail(member_client, scheduled_mail))["state"]
    inbox_ids = await list_mail_ids(colleague_client, "inbox")
    assert (response.status_code, state, inbox_ids) in [(200, "draft", []), (409, "sent", [scheduled_mail["id"]])]


async def test_scheduled_mail_cannot_be_deleted(member_client, scheduled_mail):
    assert get_refusal(await member_client.delete(f"/mails/{scheduled_mail['id']}")) == (409, "mail_not_editable")


@pytest.mark.usefixtures("scheduled_mail")
async def test_mail_of_disabled_sender_is_not_sent(context, member_client, colleague_client, admin_client):
    await disable_member(admin_client, member_client)

    await run_workers(context, minutes=10)

    assert await list_mail_ids(colleague_client, "inbox") == []
