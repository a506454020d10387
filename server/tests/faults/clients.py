"""Clients that retry and catch up by the same rules as the app."""

import asyncio
import json
from contextlib import suppress
from itertools import count, cycle

from httpx import TransportError
from websockets.exceptions import WebSocketException

from tests.support.processes import PROCESS_TIMEOUT_SECONDS
from tests.support.sockets import connect_socket, send_frame

RETRY_DELAY_SECONDS = 0.1
HEARTBEAT_INTERVAL_SECONDS = 1


class RetryingClient:
    """Alternates between the API processes like a load balancer, and repeats a request after a temporary failure."""

    def __init__(self, http_clients):
        self.http_clients = cycle(http_clients)

    async def request_json(self, method, path, **options):
        async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
            while True:
                with suppress(TransportError):
                    response = await next(self.http_clients).request(method, path, **options)
                    # The app retries a 500 too. Here it fails the test, because no fault should cause one.
                    if response.status_code != 503:
                        return response.raise_for_status().json()
                await asyncio.sleep(RETRY_DELAY_SECONDS)


class RoomSubscriber:
    """Collects a room's messages from the socket. It fetches only after a connection, a resync or a new version."""

    def __init__(self, client, *, addresses, token, room):
        self.client = client
        self.addresses = addresses
        self.token = token
        self.room = room
        self.message_ids_by_sequence = {}
        self.chat_version = None

    async def receive_messages(self):
        for address in cycle(self.addresses):
            with suppress(OSError, WebSocketException):
                async with connect_socket(address, self.token) as socket:
                    await self.fetch_missed_messages()
                    while True:
                        await self.handle_next_frame(socket)
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def handle_next_frame(self, socket):
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                frame = json.loads(await socket.recv())
        except TimeoutError:
            await send_frame(socket, "ping")
            return
        match frame:
            case {"type": "message.new", "data": message}:
                self.message_ids_by_sequence[message["sequence"]] = message["id"]
            case {"type": "resync"}:
                await self.fetch_missed_messages()
            case {"type": "pong", "data": {"versions": {"chat": version}}} if version != self.chat_version:
                self.chat_version = version
                await self.fetch_missed_messages()

    async def fetch_missed_messages(self):
        cursor = next(sequence for sequence in count() if sequence + 1 not in self.message_ids_by_sequence)
        while cursor is not None:
            page = await self.client.request_json("GET", f"/rooms/{self.room['id']}/changes?cursor={cursor}")
            self.message_ids_by_sequence |= {message["sequence"]: message["id"] for message in page["items"]}
            cursor = page["nextCursor"]
