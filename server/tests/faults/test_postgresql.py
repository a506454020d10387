from tests.support.chat import post_message, send_message
from tests.support.sockets import connect_socket, receive_frame, send_frame


async def test_requests_get_503_while_postgresql_is_down(cluster, http_client, room):
    await cluster.postgresql.stop()

    for response in (await post_message(http_client, room), await http_client.get("/rooms")):
        assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_process_is_live_but_not_ready_while_postgresql_is_down(cluster, http_client):
    await cluster.postgresql.stop()

    assert (await http_client.get("/health")).status_code == 200
    assert (await http_client.get("/ready")).status_code == 503


async def test_heartbeat_closes_the_socket_with_1013_while_postgresql_is_down(cluster, member_client):
    async with connect_socket(cluster.apis[0].address, member_client.token) as socket:
        await cluster.postgresql.stop()

        await send_frame(socket, "ping")
        await socket.wait_closed()

    assert socket.close_code == 1013


async def test_first_write_after_a_restart_reaches_a_socket_that_stayed_open(cluster, http_client, member_client, room):
    await send_message(http_client, room, "This leaves a connection in the pool")
    async with connect_socket(cluster.apis[0].address, member_client.token) as socket:
        await cluster.postgresql.stop()
        await cluster.postgresql.start()

        message = await send_message(http_client, room)

        assert (await receive_frame(socket, "message.new"))["id"] == message["id"]
