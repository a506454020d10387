import asyncio
from datetime import datetime

import pytest

from crewday.notifications.schemas import NotificationPreferences
from tests.support.notifications import SETTINGS_PATH


async def test_defaults_mute_nothing(member_client):
    settings = await member_client.get_json(SETTINGS_PATH)

    assert (settings["mutedTypes"], settings["quietHoursEnabled"], settings["emailEnabled"]) == ([], False, True)


async def test_concurrent_changes_to_different_fields_merge(member_client):
    await asyncio.gather(
        member_client.patch_json(SETTINGS_PATH, {"mutedTypes": ["chat"]}),
        member_client.patch_json(SETTINGS_PATH, {"quietStart": "21:30"}),
    )

    settings = await member_client.get_json(SETTINGS_PATH)
    assert (settings["mutedTypes"], settings["quietStart"]) == (["chat"], "21:30")


async def test_settings_belong_to_one_member(member_client, colleague_client):
    await member_client.patch_json(SETTINGS_PATH, {"emailEnabled": False})

    assert (await colleague_client.get_json(SETTINGS_PATH))["emailEnabled"] is True


@pytest.mark.parametrize("body", [{"timeZone": "Mars/Olympus"}, {"quietStart": "25:00"}, {"mutedTypes": ["fax"]}])
async def test_invalid_setting_returns_422(member_client, body):
    assert (await member_client.patch(SETTINGS_PATH, json=body)).status_code == 422


@pytest.mark.parametrize(
    ("start", "end", "utc_time", "expected"),
    [
        ("22:00", "07:00", "12:59", False),
        ("22:00", "07:00", "13:00", True),
        ("22:00", "07:00", "21:59", True),
        ("22:00", "07:00", "22:00", False),
        ("12:00", "13:00", "03:30", True),
        ("12:00", "13:00", "12:30", False),
    ],
)
def test_quiet_hours_follow_the_members_time_zone(start, end, utc_time, expected):
    preferences = NotificationPreferences(
        quiet_hours_enabled=True, quiet_start=start, quiet_end=end, time_zone="Asia/Seoul"
    )

    assert preferences.is_quiet_at(datetime.fromisoformat(f"2027-01-08T{utc_time}Z")) is expected
