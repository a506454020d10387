from tests.support.chat import (
    get_message_path,
    get_room,
    list_messages,
    mark_room_read,
    send_message,
    send_numbered_messages,
)
from tests.support.sockets import record_frames


async def get_unread_count(client, room):
    return (await get_room(client, room))["unreadCount"]


async def test_messages_after_the_read_position_are_unread(member_client, colleague_client, room):
    first, _, _ = await send_numbered_messages(member_client, room, 3)

    await mark_room_read(colleague_client, room, messageId=first["id"])

    assert await get_unread_count(colleague_client, room) == 2


async def test_sending_marks_the_room_read(member_client, colleague_client, room):
    await send_message(member_client, room)

    await send_message(colleague_client, room)

    assert await get_unread_count(colleague_client, room) == 0
    assert [item["read"] for item in await colleague_client.get_items("/notifications")] == [True]


async def test_deleted_and_system_messages_are_not_unread(member_client, colleague_client, room):
    first, _ = await send_numbered_messages(member_client, room, 2)

    await member_client.delete_json(get_message_path(first))
    await member_client.patch_json(f"/rooms/{room['id']}", {"name": "Night shift"})

    assert await get_unread_count(colleague_client, room) == 1


async def test_read_position_never_moves_back(member_client, colleague_client, room):
    await send_numbered_messages(member_client, room, 2)
    await mark_room_read(colleague_client, room, sequence=2)

    await mark_room_read(colleague_client, room, sequence=1)

    assert await get_unread_count(colleague_client, room) == 0


async def test_read_position_does_not_cover_future_messages(member_client, colleague_client, room):
    await mark_room_read(colleague_client, room, sequence=100)

    await send_message(member_client, room)

    assert await get_unread_count(colleague_client, room) == 1


async def test_read_by_lists_the_readers_without_the_sender(member_client, colleague_client, room):
    await send_numbered_messages(member_client, room, 2)

    await mark_room_read(colleague_client, room, sequence=1)

    assert [message["readBy"] for message in await list_messages(member_client, room)] == [
        [],
        [colleague_client.member_id],
    ]


async def test_read_is_published_to_the_readers_other_devices(context, member_client, colleague_client, room):
    await send_message(member_client, room)

    with record_frames(context, colleague_client) as frames:
        await mark_room_read(colleague_client, room)

    data = {"roomId": room["id"], "memberId": colleague_client.member_id, "sequence": 1}
    assert {"type": "message.read", "data": data} in frames
