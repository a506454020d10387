import pytest

from tests.support.notifications import ALWAYS_QUIET, SETTINGS_PATH, send_notice

ALERTS_PATH = "/notifications/alerts"


@pytest.fixture
async def poll_previews(member_client):
    """Return a function that polls as a phone does, each time from where the previous poll ended."""
    batch = await member_client.get_json(ALERTS_PATH)

    async def poll_next_batch():
        nonlocal batch
        batch = await member_client.get_json(ALERTS_PATH, since=batch["until"])
        return [alert["preview"] for alert in batch["items"]]

    return poll_next_batch


async def test_first_poll_has_no_alerts(context, member_client):
    await send_notice(context, member_client)

    assert await member_client.get_items(ALERTS_PATH) == []


async def test_each_notification_is_returned_once_in_order(context, member_client, poll_previews):
    await send_notice(context, member_client, preview="first")
    await send_notice(context, member_client, preview="second")

    assert [await poll_previews(), await poll_previews()] == [["first", "second"], []]


async def test_alerts_exclude_other_members_notifications(context, colleague_client, poll_previews):
    await send_notice(context, colleague_client)

    assert await poll_previews() == []


async def test_read_notification_is_no_alert(context, member_client, poll_previews):
    await send_notice(context, member_client)
    await member_client.post_json("/notifications/read-all", {})

    assert await poll_previews() == []


async def test_muted_type_is_listed_but_is_no_alert(context, member_client, poll_previews):
    await member_client.patch_json(SETTINGS_PATH, {"mutedTypes": ["chat"]})
    await send_notice(context, member_client, "chat", preview="muted")
    await send_notice(context, member_client, "mail", preview="audible")

    assert await poll_previews() == ["audible"]
    assert len(await member_client.get_items("/notifications")) == 2


async def test_alert_suppressed_by_quiet_hours_does_not_follow_later(context, member_client, poll_previews):
    await member_client.patch_json(SETTINGS_PATH, ALWAYS_QUIET)
    await send_notice(context, member_client)

    during_quiet_hours = await poll_previews()
    await member_client.patch_json(SETTINGS_PATH, {"quietHoursEnabled": False})

    assert [during_quiet_hours, await poll_previews()] == [[], []]


async def test_query_count_does_not_grow_with_alerts(context, member_client, count_queries):
    await send_notice(context, member_client)
    initial_count = await count_queries(member_client, ALERTS_PATH, since="2020-01-01T00:00:00Z")
    await send_notice(context, member_client)

    assert await count_queries(member_client, ALERTS_PATH, since="2020-01-01T00:00:00Z") == initial_count
