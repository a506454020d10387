import asyncio
import json
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import uvicorn
from websockets.asyncio.client import connect

from crewday.api import build_app
from crewday.composition import FEATURES
from crewday.core.context import ServerContext
from crewday.core.limits import MAX_JSON_BYTES

FRAME_TIMEOUT_SECONDS = 20


async def wait_until(check_condition, timeout_seconds=FRAME_TIMEOUT_SECONDS):
    async with asyncio.timeout(timeout_seconds):
        while not await check_condition():  # noqa: ASYNC110 - there is no event to wait on
            await asyncio.sleep(0.02)


async def count_subscribers(context):
    """Return the number of servers that receive events through Redis."""
    [(_, subscriber_count)] = await context.event_bus.redis.pubsub_numsub(f"{context.settings.redis_namespace}:events")
    return subscriber_count


@asynccontextmanager
async def serve_on_loopback(settings):
    """Yield the `host:port` of a server with its own context. Like another process, it gets events through Redis."""
    context = ServerContext(settings, FEATURES)

    async def is_ready():
        return server.started and await count_subscribers(context) > initial_subscriber_count

    initial_subscriber_count = await count_subscribers(context)
    server = uvicorn.Server(uvicorn.Config(build_app(context), port=0, log_config=None, ws_max_size=MAX_JSON_BYTES))
    server_task = asyncio.create_task(server.serve())
    await wait_until(is_ready)
    try:
        yield f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await server_task


def connect_socket(server_address, token):
    return connect(f"ws://{server_address}/ws?token={token}", proxy=None)


async def send_frame(socket, frame_type, data=None):
    await socket.send(json.dumps({"type": frame_type, "data": data or {}}))


async def receive_frame(socket, frame_type):
    """Return the data of the next frame of `frame_type`, skipping frames of other types."""
    async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
        while True:
            frame = json.loads(await socket.recv())
            if frame["type"] == frame_type:
                return frame["data"]


@contextmanager
def record_frames(context, client):
    """Yield a list that, after the block, holds the frames published to the member of `client`."""
    frames = []
    with context.event_bus.open_subscription(UUID(client.member_id), UUID(client.member["orgId"])) as subscription:
        yield frames
    while not subscription.events.empty():
        if frame_json := subscription.events.get_nowait().frame_json:
            frames.append(json.loads(frame_json))
