from tests.support.records import list_notification_titles


def build_event(**fields):
    return {
        "layer": "personal",
        "title": "Safety walk",
        "start": "2027-03-08T09:00:00Z",
        "end": "2027-03-08T10:00:00Z",
        "allDay": False,
        "attendeeIds": [],
        **fields,
    }


async def create_event(client, *attendee_clients, **fields):
    attendee_ids = [attendee.member_id for attendee in attendee_clients]
    return await client.post_json("/events", build_event(attendeeIds=attendee_ids, **fields))


def get_event_path(event, occurrence=None):
    return f"/events/{event['id']}" + (f"?occurrence={occurrence}" if occurrence else "")


async def list_event_values(client, field, start="2027-03-01", end="2027-03-31"):
    return [event[field] for event in await client.get_items("/events", start=start, end=end)]


async def respond_to_event(client, event, response):
    await client.put_json(f"/events/{event['id']}/response", {"response": response})


async def list_event_notice_titles(client):
    """Return the titles of the member's event notifications, oldest first."""
    return list(reversed(await list_notification_titles(client, type="event")))
