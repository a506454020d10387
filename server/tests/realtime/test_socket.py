from uuid import uuid4

import pytest

from crewday.core.event_bus import MAX_PENDING_EVENT_COUNT, RESYNC_EVENT, Event, Subscription
from crewday.core.frames import Resource
from tests.support.notifications import send_notice
from tests.support.sockets import connect_socket, receive_frame, record_frames, send_frame


async def test_ping_is_answered(server_address, member_client):
    async with connect_socket(server_address, member_client.token) as socket:
        await send_frame(socket, "ping")

        assert "versions" in await receive_frame(socket, "pong")


async def test_pong_has_the_unread_notification_count(context, server_address, member_client):
    await send_notice(context, member_client)
    async with connect_socket(server_address, member_client.token) as socket:
        await send_frame(socket, "ping")

        assert (await receive_frame(socket, "pong"))["versions"]["unreadNotifications"] == 1


async def test_invalid_token_closes_with_4401(server_address):
    async with connect_socket(server_address, "not-a-token") as socket:
        await socket.wait_closed()

    assert (socket.close_code, socket.close_reason) == (4401, "session_expired")


async def test_event_from_another_process_reaches_the_socket(server_address, company, admin_client, member_client):
    async with connect_socket(server_address, admin_client.token) as socket:
        device = await company.request_device(member_client)

        assert (await receive_frame(socket, "notification.new"))["sourceId"] == device["id"]


async def test_revocation_closes_the_open_socket(server_address, company, member_client):
    async with connect_socket(server_address, member_client.token) as socket:
        await company.revoke_device(member_client)

        assert await receive_frame(socket, "device.revoked") == {"code": "device_revoked"}
        await socket.wait_closed()
        assert socket.close_code == 4401


async def test_revocation_keeps_the_members_other_socket_open(server_address, company, member_client):
    second_client = await company.add_device(member_client)
    async with connect_socket(server_address, second_client.token) as socket:
        await company.revoke_device(member_client)
        await receive_frame(socket, "records.changed")
        await send_frame(socket, "ping")

        assert "versions" in await receive_frame(socket, "pong")


@pytest.mark.parametrize("frame", ["not json", b"", "[]", '{"type": "unknown"}', '{"type": "ping", "data": 1}'])
async def test_malformed_frame_gets_an_error_frame(server_address, member_client, frame):
    async with connect_socket(server_address, member_client.token) as socket:
        await socket.send(frame)

        assert (await receive_frame(socket, "error"))["code"] in ("invalid_input", "invalid_request")


@pytest.mark.parametrize("text", ["a\0", "a\ud800"], ids=["NUL", "lone surrogate"])
async def test_frame_with_text_that_cannot_be_stored_gets_an_error_frame(server_address, member_client, text):
    async with connect_socket(server_address, member_client.token) as socket:
        await send_frame(socket, "message.send", {"roomId": str(uuid4()), "text": text})

        assert (await receive_frame(socket, "error"))["code"] == "invalid_input"


async def test_rolled_back_transaction_publishes_nothing(context, company, member_client):
    async def fail_after_queueing():
        async with context.begin_transaction() as session:
            session.queue_change([company.id], Resource.REPORTS)
            raise RuntimeError

    with record_frames(context, member_client) as frames, pytest.raises(RuntimeError):
        await fail_after_queueing()

    assert frames == []


def test_backlog_of_a_slow_client_is_replaced_by_a_resync():
    subscription = Subscription()

    for _ in range(MAX_PENDING_EVENT_COUNT + 1):
        subscription.add_event(Event(recipient_ids=[], frame_json="{}"))

    assert subscription.events.qsize() == 2
    assert subscription.events.get_nowait() == RESYNC_EVENT
