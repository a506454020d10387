import asyncio
from unittest.mock import patch
from uuid import uuid4

import pytest

from crewday.notifications.emails import send_unread_emails
from tests.support.clock import advance_clock
from tests.support.notifications import ALWAYS_QUIET, SETTINGS_PATH, send_notice
from tests.support.smtp import serve_smtp


@pytest.fixture
async def recipient_client(company):
    return await company.add_member("Jun Park", email=f"{uuid4().hex}@example.com")


@pytest.fixture
async def smtp_inbox(settings):
    async with serve_smtp(settings) as smtp_inbox:
        yield smtp_inbox


@pytest.fixture
def run_job(smtp_inbox, recipient_client):
    """Return a function that runs the job `minutes` from now and returns all emails to `recipient_client`."""

    async def run_job_after(minutes, worker_count=1):
        with advance_clock(minutes):
            await asyncio.gather(*(send_unread_emails(smtp_inbox.context) for _ in range(worker_count)))
        return [message for message in smtp_inbox.messages if message["To"] == recipient_client.member["email"]]

    return run_job_after


async def test_mention_is_emailed_once_after_ten_minutes(context, recipient_client, run_job):
    await send_notice(context, recipient_client)

    assert [len(await run_job(minutes)) for minutes in (9, 10, 30)] == [0, 1, 1]


async def test_concurrent_workers_send_one_email(context, recipient_client, run_job):
    await send_notice(context, recipient_client)

    assert len(await run_job(10, worker_count=3)) == 1


async def test_later_notifications_join_the_email_that_is_due(context, recipient_client, run_job):
    await send_notice(context, recipient_client)
    with advance_clock(5):
        await send_notice(context, recipient_client)
        await send_notice(context, recipient_client, "approval", is_approval_request=True)
        await send_notice(context, recipient_client, "device")

    await run_job(10)
    [message] = await run_job(20)

    count_lines = [line for line in message.get_content().splitlines() if line.startswith("-")]
    assert count_lines == ["- Approval requests: 1", "- Devices to approve: 1", "- Mentions: 2"]


async def test_email_has_no_content_of_the_notification(context, recipient_client, run_job):
    await send_notice(context, recipient_client, preview="Salary review")

    [message] = await run_job(10)

    text = message["Subject"] + message.get_content()
    assert "Salary" not in text
    assert "Leo" not in text


async def test_email_is_in_the_members_language(context, recipient_client, run_job):
    await recipient_client.patch_json(SETTINGS_PATH, {"language": "ko"})
    await send_notice(context, recipient_client)

    [message] = await run_job(10)

    assert "멘션 1건" in message.get_content()


async def test_read_mention_is_not_emailed(context, recipient_client, run_job):
    await send_notice(context, recipient_client)
    await recipient_client.post_json("/notifications/read-all", {})

    assert await run_job(10) == []


@pytest.mark.parametrize("notification_type", ["chat", "report", "approval"])
async def test_notification_that_asks_for_nothing_is_not_emailed(context, recipient_client, run_job, notification_type):
    await send_notice(context, recipient_client, notification_type)

    assert await run_job(10) == []


@pytest.mark.parametrize("change", [{"emailEnabled": False}, {"mutedTypes": ["mention"]}])
async def test_member_can_turn_the_email_off(context, recipient_client, run_job, change):
    await recipient_client.patch_json(SETTINGS_PATH, change)
    await send_notice(context, recipient_client)

    assert await run_job(10) == []


async def test_email_waits_until_quiet_hours_end(context, recipient_client, run_job):
    await recipient_client.patch_json(SETTINGS_PATH, ALWAYS_QUIET)
    await send_notice(context, recipient_client)
    assert await run_job(10) == []

    await recipient_client.patch_json(SETTINGS_PATH, {"quietHoursEnabled": False})

    assert len(await run_job(11)) == 1


@pytest.mark.parametrize(("refusal", "expected_count"), [("451 Try later", 1), ("550 No such user", 0)])
async def test_only_a_temporary_refusal_is_retried(recipient_client, smtp_inbox, run_job, refusal, expected_count):
    await send_notice(smtp_inbox.context, recipient_client)
    smtp_inbox.refusal = refusal
    await run_job(10)

    smtp_inbox.refusal = None

    assert len(await run_job(21)) == expected_count


async def test_notifications_from_before_smtp_was_configured_are_not_emailed(context, recipient_client, run_job):
    await send_notice(context, recipient_client)
    with advance_clock(10):
        await send_unread_emails(context)

    assert await run_job(11) == []


async def test_run_stops_at_first_timeout(context, recipient_client, colleague_client, run_job):
    await send_notice(context, recipient_client)
    await send_notice(context, colleague_client)

    with patch("crewday.notifications.emails.create_smtp_client", side_effect=TimeoutError) as create_client:
        await run_job(10)

    assert create_client.call_count == 1
