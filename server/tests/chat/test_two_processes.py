import asyncio

import pytest

from tests.support.chat import create_group, send_numbered_messages
from tests.support.processes import ApiProcess, HttpClient, run_processes
from tests.support.sockets import connect_socket, receive_frame

MESSAGES_PER_SENDER = 20
TOTAL_MESSAGE_COUNT = 2 * MESSAGES_PER_SENDER


@pytest.fixture
async def process_addresses(settings, tmp_path):
    apis = [ApiProcess(settings, tmp_path / f"api-{index}.log") for index in range(2)]
    async with run_processes(*apis):
        yield [api.address for api in apis]


async def send_through(address, member_client, room):
    async with HttpClient(address, member_client.token) as client:
        await send_numbered_messages(client, room, MESSAGES_PER_SENDER)


async def receive_messages(member_socket, message_count):
    return [await receive_frame(member_socket, "message.new") for _ in range(message_count)]


async def receive_across_reconnect(member_socket, next_address, member_client, room):
    """Receive five messages, move to another process, catch up and receive the rest."""
    messages = {message["sequence"]: message for message in await receive_messages(member_socket, 5)}
    await member_socket.close()
    last_contiguous_sequence = next(sequence for sequence in range(6) if sequence + 1 not in messages)
    async with connect_socket(next_address, member_client.token) as next_socket:
        changes = await member_client.get_items(f"/rooms/{room['id']}/changes", cursor=last_contiguous_sequence)
        messages |= {message["sequence"]: message for message in changes}
        while len(messages) < TOTAL_MESSAGE_COUNT:
            message = await receive_frame(next_socket, "message.new")
            messages[message["sequence"]] = message
    return list(messages.values())


async def test_members_on_two_processes_see_one_order_across_a_reconnect(
    process_addresses, member_client, colleague_client, admin_client
):
    first_address, second_address = process_addresses
    room = await create_group(member_client, colleague_client, admin_client)
    async with (
        connect_socket(first_address, member_client.token) as first_socket,
        connect_socket(second_address, colleague_client.token) as second_socket,
        connect_socket(first_address, admin_client.token) as reconnecting_socket,
    ):
        _, _, *received_lists = await asyncio.gather(
            send_through(first_address, member_client, room),
            send_through(second_address, colleague_client, room),
            receive_messages(first_socket, TOTAL_MESSAGE_COUNT),
            receive_messages(second_socket, TOTAL_MESSAGE_COUNT),
            receive_across_reconnect(reconnecting_socket, second_address, admin_client, room),
        )

    stored_messages = await member_client.get_items(f"/rooms/{room['id']}/changes", cursor=0)
    expected_order = list(enumerate((message["id"] for message in stored_messages), start=1))
    assert len(expected_order) == TOTAL_MESSAGE_COUNT
    for messages in received_lists:
        assert sorted((message["sequence"], message["id"]) for message in messages) == expected_order
