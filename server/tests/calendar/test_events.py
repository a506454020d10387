import asyncio
from uuid import uuid4

import pytest

from crewday.calendar import queries
from tests.support.calendar import (
    build_event,
    create_event,
    get_event_path,
    list_event_notice_titles,
    list_event_values,
)
from tests.support.records import get_refusal


async def test_created_event_has_the_submitted_fields(member_client, colleague_client):
    body = build_event(attendeeIds=[colleague_client.member_id], location="Dock 3", reminderMinutes=10)

    event = await member_client.post_json("/events", body)

    assert event.items() >= (body | {"ownerRef": member_client.member_id, "canEdit": True}).items()


async def test_instant_at_midnight_stays_an_instant(member_client):
    await create_event(member_client, start="2027-03-08T00:00:00Z")

    assert await list_event_values(member_client, "start") == ["2027-03-08T00:00:00Z"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"end": "2027-03-08T08:59:00Z"}, "event_end_before_start"),
        ({"allDay": True, "start": "2027-03-08", "end": "2027-03-07"}, "event_end_before_start"),
        ({"allDay": True}, "event_time_mismatch"),
        ({"start": "2027-03-08"}, "event_time_mismatch"),
        ({"end": "2028-06-01T00:00:00Z"}, "event_too_long"),
        ({"repeat": "daily", "repeatUntil": "2027-03-07"}, "event_repeat_ends_before_start"),
        ({"layer": "project"}, "event_owner_required"),
        ({"start": "2027-03-08T09:00:00"}, "invalid_input"),
        ({"start": "0001-01-01T00:00:00+09:00"}, "invalid_input"),
        ({"title": " "}, "invalid_input"),
    ],
)
async def test_invalid_event_is_refused(member_client, fields, expected_code):
    response = await member_client.post("/events", json=build_event(**fields))

    assert get_refusal(response) == (422, expected_code)


async def test_update_changes_only_the_sent_fields(member_client):
    event = await create_event(member_client, location="Dock 3", reminderMinutes=10)
    changes = {"title": "Fire drill", "reminderMinutes": None}

    assert await member_client.patch_json(get_event_path(event), changes) == event | changes


async def test_update_cannot_move_the_start_past_the_end(member_client):
    event = await create_event(member_client)

    response = await member_client.patch(get_event_path(event), json={"start": "2027-03-08T11:00:00Z"})

    assert response.json()["fieldErrors"] == {"end": "The end can’t be before the start."}


async def test_concurrent_replays_create_one_event_and_one_invitation(member_client, colleague_client):
    event_id = str(uuid4())

    await asyncio.gather(*(create_event(member_client, colleague_client, id=event_id) for _ in range(5)))

    assert await list_event_values(member_client, "id") == [event_id]
    assert await list_event_notice_titles(colleague_client) == ["Jun Park invited you"]


async def test_replay_does_not_restore_a_deleted_event(member_client):
    event = await create_event(member_client)
    await member_client.delete_json(get_event_path(event))

    response = await member_client.post("/events", json=build_event(id=event["id"]))

    assert response.status_code == 404


@pytest.mark.parametrize("utc_offset", ["+09:00", "-08:00"], ids=["Seoul", "Los Angeles"])
async def test_all_day_event_has_the_same_date_in_every_time_zone(member_client, utc_offset):
    await create_event(member_client, allDay=True, start="2027-03-08", end="2027-03-08")

    starts_by_day = {
        day: await list_event_values(
            member_client, "start", f"2027-03-{day:02}T00:00{utc_offset}", f"2027-03-{day + 1:02}T00:00{utc_offset}"
        )
        for day in (7, 8, 9)
    }

    assert starts_by_day == {7: [], 8: ["2027-03-08"], 9: []}


@pytest.mark.parametrize(
    ("start", "end", "expected_count"),
    [
        ("2027-03-08", "2027-03-08", 1),
        ("2027-03-09", "2027-03-09", 0),
        ("2027-03-08T09:30:00Z", "2027-03-08T09:45:00Z", 1),
        ("2027-03-08T08:00:00Z", "2027-03-08T09:00:00Z", 0),
        ("2027-03-08T10:00:00Z", "2027-03-08", 0),
    ],
)
async def test_range_lists_the_events_that_overlap_it(member_client, start, end, expected_count):
    await create_event(member_client)

    assert len(await list_event_values(member_client, "id", start, end)) == expected_count


async def test_event_without_duration_is_listed_at_the_start_of_the_range(member_client):
    event = await create_event(member_client, start="2027-03-01T00:00:00Z", end="2027-03-01T00:00:00Z")

    assert await list_event_values(member_client, "id") == [event["id"]]


async def test_multi_day_event_is_listed_on_its_last_date(member_client):
    await create_event(member_client, allDay=True, start="2027-02-25", end="2027-03-01")

    assert await list_event_values(member_client, "end") == ["2027-03-01"]


@pytest.mark.parametrize("path", ["/events", "/calendar/tasks"])
@pytest.mark.parametrize("end", ["2027-02-28", "2029-01-01"])
async def test_reversed_or_oversized_range_is_refused(member_client, path, end):
    response = await member_client.get(path, params={"start": "2027-03-01", "end": end})

    assert get_refusal(response) == (422, "calendar_range_invalid")


async def test_range_with_too_many_occurrences_is_refused(member_client, monkeypatch):
    monkeypatch.setattr(queries, "MAX_OCCURRENCE_COUNT", 5)
    await create_event(member_client, repeat="daily")

    response = await member_client.get("/events", params={"start": "2027-03-08", "end": "2027-03-13"})

    assert response.json()["code"] == "calendar_too_many_events"


@pytest.mark.parametrize("path", ["/events?start=2027-03-01&end=2027-03-31", "/events/upcoming"])
async def test_query_count_is_independent_of_row_count(member_client, colleague_client, count_queries, path):
    times = {"start": "2020-01-06T09:00:00Z", "end": "2020-01-06T10:00:00Z"}
    query_counts = []
    for _ in range(2):
        await create_event(member_client, colleague_client, repeat="monthly", **times)
        query_counts.append(await count_queries(member_client, path))

    assert query_counts[0] == query_counts[1]
