import asyncio

from tests.support.chat import get_message_path, get_room, list_messages, send_message
from tests.support.records import list_notification_titles


async def list_room_actions(client, room):
    return [message["roomChange"]["action"] for message in await list_messages(client, room)]


async def test_concurrent_replays_of_leaving_succeed_and_are_announced_once(member_client, colleague_client, room):
    await asyncio.gather(*(member_client.post_json(f"/rooms/{room['id']}/leave") for _ in range(3)))

    assert await list_room_actions(colleague_client, room) == ["left"]


async def test_leaving_a_room_that_was_never_joined_returns_404(unrelated_client, room):
    assert (await unrelated_client.post(f"/rooms/{room['id']}/leave")).status_code == 404


async def test_replayed_rename_is_announced_once(member_client, room):
    for _ in range(2):
        await member_client.patch_json(f"/rooms/{room['id']}", {"name": "Night shift"})

    assert await list_room_actions(member_client, room) == ["renamed"]


async def test_replayed_addition_is_announced_once(member_client, unrelated_client, room):
    for _ in range(2):
        await member_client.post_json(f"/rooms/{room['id']}/members", {"memberIds": [unrelated_client.member_id]})

    assert await list_room_actions(member_client, room) == ["added"]


async def test_replayed_edit_mentions_once(member_client, colleague_client, room):
    message = await send_message(member_client, room)

    for _ in range(2):
        await member_client.patch_json(get_message_path(message), {"text": "@Mina dock 3 is clear"})

    assert len(await list_notification_titles(colleague_client, type="mention")) == 1


async def test_replayed_deletion_is_not_a_second_change(member_client, room):
    deleted_message = await member_client.delete_json(get_message_path(await send_message(member_client, room)))

    await member_client.delete_json(get_message_path(deleted_message))

    assert (await get_room(member_client, room))["changeSequence"] == deleted_message["changeSequence"]
