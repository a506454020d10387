from uuid import uuid4

from tests.support.chat import get_message_path, mark_room_read, send_message
from tests.support.sockets import connect_socket, receive_frame, send_frame


async def get_chat_version(socket):
    await send_frame(socket, "ping")
    return (await receive_frame(socket, "pong"))["versions"]["chat"]


async def test_replayed_frame_is_acknowledged_again(server_address, member_client, room):
    data = {"id": str(uuid4()), "roomId": room["id"], "kind": "text", "text": "Hello"}
    async with connect_socket(server_address, member_client.token) as socket:
        await send_frame(socket, "message.send", data)
        message = await receive_frame(socket, "message.new")

        await send_frame(socket, "message.send", data)

        assert await receive_frame(socket, "message.new") == message


async def test_refused_frame_is_identified_by_its_id(server_address, unrelated_client, room):
    data = {"id": str(uuid4()), "roomId": room["id"], "kind": "text", "text": "Hello"}
    async with connect_socket(server_address, unrelated_client.token) as socket:
        await send_frame(socket, "message.send", data)

        error = await receive_frame(socket, "error")

    assert (error["code"], error["id"]) == ("not_found", data["id"])


async def test_read_frame_reaches_the_sender(server_address, member_client, colleague_client, room):
    await send_message(member_client, room)
    async with (
        connect_socket(server_address, member_client.token) as sender_socket,
        connect_socket(server_address, colleague_client.token) as reader_socket,
    ):
        await send_frame(reader_socket, "message.read", {"roomId": room["id"], "sequence": 1})

        assert (await receive_frame(sender_socket, "message.read"))["memberId"] == colleague_client.member_id


async def test_typing_reaches_the_other_members(server_address, member_client, colleague_client, room):
    async with (
        connect_socket(server_address, member_client.token) as typing_socket,
        connect_socket(server_address, colleague_client.token) as other_socket,
    ):
        await send_frame(typing_socket, "typing", {"roomId": room["id"]})

        assert (await receive_frame(other_socket, "typing"))["name"] == "Jun Park"


async def test_typing_outside_ones_rooms_is_refused(server_address, unrelated_client, room):
    async with connect_socket(server_address, unrelated_client.token) as socket:
        await send_frame(socket, "typing", {"roomId": room["id"]})

        assert (await receive_frame(socket, "error"))["code"] == "not_found"


async def test_heartbeat_version_grows_by_one_for_each_event(server_address, member_client, colleague_client, room):
    async with connect_socket(server_address, colleague_client.token) as socket:
        initial_version = await get_chat_version(socket)

        message = await send_message(member_client, room)
        await member_client.patch_json(get_message_path(message), {"text": "Edited"})
        await mark_room_read(colleague_client, room)

        assert await get_chat_version(socket) == initial_version + 3
