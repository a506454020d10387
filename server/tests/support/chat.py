async def create_group(client, *member_clients, **fields):
    member_ids = [member_client.member_id for member_client in member_clients]
    return await client.post_json("/rooms", {"kind": "group", "memberIds": member_ids, "name": "Shift leads", **fields})


async def open_direct_room(client, other_client):
    return await client.post_json("/rooms", {"kind": "direct", "memberIds": [other_client.member_id]})


async def post_message(client, room, text="Dock 3 is clear", **fields):
    return await client.post(f"/rooms/{room['id']}/messages", json={"kind": "text", "text": text, **fields})


async def send_message(client, room, text="Dock 3 is clear", **fields):
    response = await post_message(client, room, text, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def send_numbered_messages(client, room, message_count):
    return [await send_message(client, room, f"Message {number}") for number in range(1, message_count + 1)]


async def get_room(client, room):
    return await client.get_json(f"/rooms/{room['id']}")


async def list_messages(client, room, **query):
    return await client.get_items(f"/rooms/{room['id']}/messages", **query)


async def mark_room_read(client, room, **fields):
    await client.post_json(f"/rooms/{room['id']}/read", fields)


def get_message_path(message):
    return f"/rooms/{message['roomId']}/messages/{message['id']}"
