import signal

from redis import Redis

from crewday.core.event_bus import Event
from tests.support.chat import send_message
from tests.support.files import upload_file
from tests.support.sockets import connect_socket, receive_frame, send_frame


async def test_reads_and_writes_work_while_redis_is_down(cluster, http_client, room):
    await cluster.redis.kill()

    file = await upload_file(http_client)
    message = await send_message(http_client, room, kind="file", fileIds=[file["id"]])

    [stored_message] = (await http_client.get(f"/rooms/{room['id']}/messages")).json()["items"]
    assert stored_message["id"] == message["id"]
    assert (await http_client.get("/ready")).status_code == 200


async def test_write_succeeds_while_redis_is_unresponsive(cluster, http_client, room):
    cluster.redis.process.send_signal(signal.SIGSTOP)
    try:
        message = await send_message(http_client, room)
    finally:
        cluster.redis.process.send_signal(signal.SIGCONT)

    assert message["sequence"] == 1


async def test_heartbeat_detects_a_revocation_while_redis_is_down(cluster, company, member_client):
    async with connect_socket(cluster.apis[0].address, member_client.token) as socket:
        await cluster.redis.kill()
        await company.revoke_device(member_client)

        await send_frame(socket, "ping")

        assert await receive_frame(socket, "device.revoked") == {"code": "device_revoked"}


async def test_open_socket_gets_a_resync_and_the_first_event_after_a_restart(cluster, http_client, member_client, room):
    await send_message(http_client, room, "This leaves a connection in the publisher's pool")
    async with connect_socket(cluster.apis[1].address, member_client.token) as socket:
        await cluster.redis.kill()
        await cluster.redis.start()
        await receive_frame(socket, "resync")

        message = await send_message(http_client, room)

        assert (await receive_frame(socket, "message.new"))["id"] == message["id"]


async def test_publish_is_repeated_when_its_connection_turns_out_to_be_closed(cluster, context, member_client):
    event = Event(recipient_ids=[member_client.member_id], frame_json='{"type": "probe", "data": 1}')
    async with connect_socket(cluster.apis[0].address, member_client.token) as socket:
        # The synchronous client blocks the event loop, so the pool cannot notice the closure before it publishes.
        with Redis.from_url(context.settings.redis_url) as redis:
            redis.client_kill_filter(_type="normal")

        await context.event_bus.publish_events([event])

        assert await receive_frame(socket, "probe") == 1
