from datetime import timedelta

import pytest

from crewday.core.clock import get_current_time
from tests.support.calendar import (
    build_event,
    create_event,
    get_event_path,
    list_event_notice_titles,
    list_event_values,
    respond_to_event,
)


@pytest.fixture
async def event(member_client, colleague_client):
    return await create_event(member_client, colleague_client)


def build_times(hours_from_now):
    start = get_current_time() + timedelta(hours=hours_from_now)
    return {"start": start.isoformat(), "end": (start + timedelta(hours=1)).isoformat()}


async def list_upcoming_titles(client, **query):
    return [item["title"] for item in await client.get_items("/events/upcoming", **query)]


@pytest.mark.usefixtures("event")
async def test_attendee_sees_the_event_as_pending(colleague_client):
    assert await list_event_values(colleague_client, "response") == ["pending"]


async def test_attendee_cannot_delete_the_event(event, colleague_client):
    assert (await colleague_client.delete(get_event_path(event))).status_code == 403


async def test_member_of_another_organization_cannot_be_invited(member_client, other_company):
    response = await member_client.post("/events", json=build_event(attendeeIds=[other_company.admin_client.member_id]))

    assert response.json()["code"] == "member_unavailable"


@pytest.mark.parametrize("response", ["accepted", "declined"])
async def test_organizer_sees_the_response(event, member_client, colleague_client, response):
    await respond_to_event(colleague_client, event, response)

    [attendee] = (await member_client.get_json(get_event_path(event)))["attendees"]
    assert (attendee["member"]["name"], attendee["response"]) == ("Mina Kim", response)


async def test_replayed_response_notifies_the_organizer_once(event, member_client, colleague_client):
    await respond_to_event(colleague_client, event, "declined")
    await respond_to_event(colleague_client, event, "declined")

    assert await list_event_notice_titles(member_client) == ["Mina Kim declined your invitation"]


async def test_reader_who_is_not_invited_cannot_respond(admin_client, member_client):
    event = await create_event(admin_client, layer="company")

    response = await member_client.put(f"/events/{event['id']}/response", json={"response": "accepted"})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("changes", "expected_notices"),
    [
        ({"end": "2027-03-08T11:00:00Z"}, ["Jun Park moved an event"]),
        ({"location": "Dock 3"}, ["Jun Park updated an event"]),
        ({"attendeeIds": []}, ["Jun Park withdrew your invitation"]),
        ({"title": "Safety walk"}, []),
    ],
)
async def test_attendee_is_told_of_a_change(event, member_client, colleague_client, changes, expected_notices):
    await member_client.patch_json(get_event_path(event), changes)

    assert await list_event_notice_titles(colleague_client) == ["Jun Park invited you", *expected_notices]


async def test_cancellation_replaces_the_invitation_notice(event, member_client, colleague_client):
    await member_client.delete_json(get_event_path(event))

    assert await list_event_notice_titles(colleague_client) == ["Jun Park cancelled an event on 3/8"]


@pytest.mark.parametrize(
    ("changes", "expected_response"),
    [({"start": "2027-03-08T08:00:00Z"}, "pending"), ({"location": "Dock 3"}, "accepted")],
)
async def test_only_a_new_time_resets_responses(event, member_client, colleague_client, changes, expected_response):
    await respond_to_event(colleague_client, event, "accepted")

    await member_client.patch_json(get_event_path(event), changes)

    assert await list_event_values(colleague_client, "response") == [expected_response]


async def test_upcoming_events_merge_series_and_single_events_in_order(member_client):
    await create_event(member_client, title="Finished", **build_times(-3))
    await create_event(member_client, title="Single", **build_times(12))
    await create_event(member_client, title="Daily", repeat="daily", **build_times(-46))

    assert await list_upcoming_titles(member_client) == ["Daily", "Single", *["Daily"] * 8]


async def test_upcoming_events_include_an_event_in_progress(member_client):
    await create_event(member_client, title="Next", **build_times(2))
    await create_event(member_client, title="In progress", **build_times(-0.25))

    assert await list_upcoming_titles(member_client) == ["In progress", "Next"]


async def test_upcoming_events_omit_declined_and_shared_events(member_client, colleague_client):
    await member_client.put_json("/calendar/sharing", {"viewerIds": [colleague_client.member_id]})
    await create_event(member_client, title="Shared", **build_times(1))
    await create_event(member_client, colleague_client, title="Invited", **build_times(2))
    declined_event = await create_event(member_client, colleague_client, title="Declined", **build_times(3))
    await respond_to_event(colleague_client, declined_event, "declined")

    assert await list_upcoming_titles(colleague_client) == ["Invited"]


async def test_upcoming_events_can_require_a_reminder(member_client):
    await create_event(member_client, title="Without reminder", **build_times(1))
    await create_event(member_client, title="With reminder", reminderMinutes=0, **build_times(2))

    assert await list_upcoming_titles(member_client, requiresReminder=True) == ["With reminder"]


async def test_response_to_a_time_that_has_changed_is_refused(event, member_client, colleague_client):
    await member_client.patch_json(get_event_path(event), build_times(48))

    reply = {"response": "accepted", "start": event["start"]}
    response = await colleague_client.put(f"/events/{event['id']}/response", json=reply)

    assert (response.status_code, response.json()["code"]) == (409, "event_moved")


@pytest.mark.parametrize(
    "fields",
    [{}, {"repeat": "weekly"}, {"repeat": "daily", "allDay": True, "start": "2027-03-08", "end": "2027-03-08"}],
)
async def test_response_to_a_current_start_is_recorded(member_client, colleague_client, fields):
    event = await create_event(member_client, colleague_client, timeZone="America/New_York", **fields)
    last_start = (await list_event_values(colleague_client, "start"))[-1]

    await colleague_client.put_json(f"/events/{event['id']}/response", {"response": "accepted", "start": last_start})

    assert set(await list_event_values(colleague_client, "response")) == {"accepted"}


async def test_replayed_move_keeps_a_later_response(event, member_client, colleague_client):
    times = {"start": "2027-03-17T14:00:00Z", "end": "2027-03-17T15:00:00Z"}
    await member_client.patch_json(get_event_path(event), times)
    await respond_to_event(colleague_client, event, "accepted")

    await member_client.patch_json(get_event_path(event), times)

    assert await list_event_values(colleague_client, "response") == ["accepted"]
