import asyncio

import pytest

from tests.support.calendar import create_event, get_event_path, list_event_notice_titles, list_event_values

MOVED_TIMES = {"start": "2027-03-17T14:00:00Z", "end": "2027-03-17T15:00:00Z"}


@pytest.fixture
async def weekly_series(member_client, colleague_client):
    """Mondays at 09:00 UTC: March 8, 15 and 22."""
    return await create_event(member_client, colleague_client, repeat="weekly", repeatUntil="2027-03-28")


async def list_march_times(client):
    """Return each start as day and time, such as "08T09:00"."""
    return [start[8:16] for start in await list_event_values(client, "start")]


@pytest.mark.parametrize(
    ("repeat", "expected_dates"),
    [
        ("daily", ["2027-03-05", "2027-03-06", "2027-03-07"]),
        ("weekdays", ["2027-03-05", "2027-03-08", "2027-03-09"]),
        ("weekly", ["2027-03-05", "2027-03-12", "2027-03-19"]),
        ("monthly", ["2027-01-30", "2027-02-28", "2027-03-30"]),
        ("monthly", ["2027-03-31", "2027-04-30", "2027-05-31"]),
        ("yearly", ["2028-02-29", "2029-02-28"]),
    ],
)
async def test_repeat_is_expanded(member_client, repeat, expected_dates):
    first_date, last_date = expected_dates[0], expected_dates[-1]
    await create_event(member_client, allDay=True, start=first_date, end=first_date, repeat=repeat)

    assert await list_event_values(member_client, "start", first_date, last_date) == expected_dates


@pytest.mark.parametrize("repeat", ["monthly", "yearly"])
async def test_range_after_the_repeat_day_has_no_occurrence(member_client, repeat):
    await create_event(member_client, allDay=True, start="1990-03-08", end="1990-03-08", repeat=repeat)

    assert await list_event_values(member_client, "start", "2027-03-20", "2027-04-02") == []


async def test_repeat_keeps_its_local_time_across_a_dst_change(member_client):
    times = {"start": "2027-03-08T09:00:00-08:00", "end": "2027-03-08T10:00:00-08:00"}
    await create_event(
        member_client, repeat="weekly", repeatUntil="2027-03-15", timeZone="America/Los_Angeles", **times
    )

    assert await list_march_times(member_client) == ["08T17:00", "15T16:00"]


async def test_repeat_follows_the_weekdays_of_its_time_zone(member_client):
    friday = {"start": "2027-03-12T08:00:00+09:00", "end": "2027-03-12T08:30:00+09:00"}
    await create_event(member_client, repeat="weekdays", repeatUntil="2027-03-15", timeZone="Asia/Seoul", **friday)

    assert await list_march_times(member_client) == ["11T23:00", "14T23:00"]


async def test_occurrence_that_starts_before_the_range_is_listed(member_client):
    await create_event(member_client, allDay=True, start="2027-01-25", end="2027-01-30", repeat="monthly")

    assert await list_event_values(member_client, "start") == ["2027-02-25", "2027-03-25"]


@pytest.mark.parametrize("occurrence", ["2027-03-15", "2027-03-15T09:00:00Z"])
async def test_detail_shows_the_requested_occurrence(member_client, weekly_series, occurrence):
    event = await member_client.get_json(get_event_path(weekly_series, occurrence))

    assert (event["start"], event["firstStart"]) == ("2027-03-15T09:00:00Z", "2027-03-08T09:00:00Z")


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_date_without_an_occurrence_returns_404(member_client, weekly_series, method):
    response = await member_client.request(method, get_event_path(weekly_series, "2027-03-16"), json={})

    assert response.status_code == 404


async def test_changing_one_occurrence_leaves_the_others(member_client, colleague_client, weekly_series):
    await member_client.patch_json(get_event_path(weekly_series, "2027-03-15"), MOVED_TIMES)

    assert await list_march_times(colleague_client) == ["08T09:00", "17T14:00", "22T09:00"]


async def test_moved_occurrence_is_found_by_its_original_date(member_client, weekly_series):
    path = get_event_path(weekly_series, "2027-03-15")
    override = await member_client.patch_json(path, MOVED_TIMES)

    assert await member_client.get_json(path) == override


async def test_concurrent_replays_change_an_occurrence_once(member_client, colleague_client, weekly_series):
    path = get_event_path(weekly_series, "2027-03-15")

    await asyncio.gather(*(member_client.patch_json(path, MOVED_TIMES) for _ in range(3)))

    assert await list_march_times(member_client) == ["08T09:00", "17T14:00", "22T09:00"]
    assert await list_event_notice_titles(colleague_client) == ["Jun Park invited you", "Jun Park moved an event"]


async def test_deleting_one_occurrence_leaves_the_others(member_client, weekly_series):
    await member_client.delete_json(get_event_path(weekly_series, "2027-03-15"))

    assert await list_march_times(member_client) == ["08T09:00", "22T09:00"]


async def test_deleting_the_series_deletes_its_changed_occurrences(member_client, weekly_series):
    await member_client.patch_json(get_event_path(weekly_series, "2027-03-15"), MOVED_TIMES)

    await member_client.delete_json(get_event_path(weekly_series))

    assert await list_march_times(member_client) == []


async def test_series_change_keeps_the_other_fields_of_a_changed_occurrence(member_client, weekly_series):
    override = await member_client.patch_json(get_event_path(weekly_series, "2027-03-15"), {"location": "Dock 3"})

    await member_client.patch_json(get_event_path(weekly_series), {"title": "Fire drill"})

    assert await member_client.get_json(get_event_path(override)) == override | {"title": "Fire drill"}


async def test_deleted_and_renamed_occurrences_follow_the_series_to_another_weekday(member_client, weekly_series):
    await member_client.delete_json(get_event_path(weekly_series, "2027-03-15"))
    await member_client.patch_json(get_event_path(weekly_series, "2027-03-22"), {"title": "Fire drill"})

    tuesday = {"start": "2027-03-09T11:00:00Z", "end": "2027-03-09T12:00:00Z"}
    await member_client.patch_json(get_event_path(weekly_series), tuesday)

    assert await list_march_times(member_client) == ["09T11:00", "23T11:00"]


async def test_starting_the_series_later_deletes_no_further_occurrence(member_client, weekly_series):
    await member_client.delete_json(get_event_path(weekly_series, "2027-03-08"))

    next_monday = {"start": "2027-03-15T09:00:00Z", "end": "2027-03-15T10:00:00Z"}
    await member_client.patch_json(get_event_path(weekly_series), next_monday)

    assert await list_march_times(member_client) == ["15T09:00", "22T09:00"]


async def test_attendee_removed_from_the_series_loses_its_changed_occurrences(
    member_client, colleague_client, weekly_series
):
    await member_client.patch_json(get_event_path(weekly_series, "2027-03-15"), MOVED_TIMES)

    await member_client.patch_json(get_event_path(weekly_series), {"attendeeIds": []})

    assert await list_march_times(colleague_client) == []


async def test_removing_the_repeat_keeps_a_changed_occurrence(member_client, weekly_series):
    await member_client.patch_json(get_event_path(weekly_series, "2027-03-15"), MOVED_TIMES)

    await member_client.patch_json(get_event_path(weekly_series), {"repeat": None})

    assert await list_march_times(member_client) == ["08T09:00", "17T14:00"]


@pytest.mark.parametrize("changes", [{"repeat": "daily"}, {"layer": "company"}])
async def test_occurrence_cannot_change_series_fields(member_client, weekly_series, changes):
    response = await member_client.patch(get_event_path(weekly_series, "2027-03-15"), json=changes)

    assert response.json()["code"] == "event_series_field"


async def test_late_deletion_of_an_occurrence_keeps_an_event_that_stopped_repeating(member_client, weekly_series):
    await member_client.patch_json(get_event_path(weekly_series), {"repeat": None})

    await member_client.delete(get_event_path(weekly_series, "2027-03-15"))

    assert await list_march_times(member_client) == ["08T09:00"]


async def test_replayed_deletion_of_an_occurrence_notifies_once(member_client, colleague_client, weekly_series):
    await member_client.delete_json(get_event_path(weekly_series, "2027-03-15"))
    titles = await list_event_notice_titles(colleague_client)

    await member_client.delete(get_event_path(weekly_series, "2027-03-15"))

    assert await list_event_notice_titles(colleague_client) == titles


async def test_listed_override_names_its_series(member_client, weekly_series):
    await member_client.patch_json(get_event_path(weekly_series, "2027-03-15"), MOVED_TIMES)

    assert await list_event_values(member_client, "seriesId") == [None, weekly_series["id"], None]
