"""Four concurrent writers and a subscriber keep working while one part of the cluster fails."""

import asyncio
from collections import defaultdict
from uuid import uuid4

import pytest

from tests.faults.clients import RetryingClient, RoomSubscriber
from tests.faults.mail import list_notified_ids, make_mails_due
from tests.support.mail import build_mail, get_address, get_future_time
from tests.support.processes import PROCESS_TIMEOUT_SECONDS
from tests.support.reports import build_report
from tests.support.sockets import wait_until

WRITES_PER_KIND = 12
WRITES_BEFORE_FAULT = 8


async def kill_api(cluster):
    await cluster.apis[0].kill()


async def kill_worker(cluster):
    await cluster.workers[0].kill()


async def restart_redis(cluster):
    await cluster.redis.kill()
    await cluster.redis.start()


async def crash_postgresql(cluster):
    await cluster.postgresql.crash()
    await cluster.postgresql.start()


class MixedLoad:
    def __init__(self, client, room, recipient):
        self.client = client
        self.room = room
        self.recipient = recipient
        self.acknowledged_ids = defaultdict(list)

    def build_request(self, kind, record_id):
        match kind:
            case "message":
                return f"/rooms/{self.room['id']}/messages", {"json": {"id": record_id, "text": "Dock 3 is clear"}}
            case "report":
                return "/reports", {"json": build_report(self.recipient, id=record_id)}
            case "file":
                return "/files", {"data": {"id": record_id}, "files": {"file": ("id.txt", record_id.encode())}}
            case "mail":
                addresses = [get_address(self.recipient), f"{record_id}@outside.example.com"]
                return "/mails", {"json": build_mail(id=record_id, to=addresses, sendAt=get_future_time(60))}

    async def write_records(self, kind):
        for _ in range(WRITES_PER_KIND):
            path, options = self.build_request(kind, str(uuid4()))
            record = await self.client.request_json("POST", path, **options)
            self.acknowledged_ids[kind].append(record["id"])

    async def check_progress(self):
        return sum(map(len, self.acknowledged_ids.values())) >= WRITES_BEFORE_FAULT

    async def run_with_fault(self, inject_fault):
        async with asyncio.TaskGroup() as group:
            for kind in ("message", "report", "file", "mail"):
                group.create_task(self.write_records(kind))
            await wait_until(self.check_progress, PROCESS_TIMEOUT_SECONDS)
            await inject_fault()
        return self.acknowledged_ids


@pytest.fixture
async def room_subscriber(cluster, http_clients, member_client, room):
    addresses = [api.address for api in cluster.apis]
    room_subscriber = RoomSubscriber(
        RetryingClient(http_clients), addresses=addresses, token=member_client.token, room=room
    )
    task = asyncio.create_task(room_subscriber.receive_messages())
    yield room_subscriber
    task.cancel()
    with pytest.raises(asyncio.CancelledError):
        await task


async def assert_stored_once(acknowledged_ids, *, author, recipient, room):
    messages = await recipient.get_items(f"/rooms/{room['id']}/changes", cursor=0)
    assert [message["id"] for message in messages] == acknowledged_ids["message"]
    reports = await recipient.get_items("/reports", box="received")
    assert sorted(report["id"] for report in reports) == sorted(acknowledged_ids["report"])
    for kind in ("report", "mail"):
        assert sorted(await list_notified_ids(recipient, kind)) == sorted(acknowledged_ids[kind])
    for file_id in acknowledged_ids["file"]:
        assert (await author.get(f"/files/{file_id}")).text == file_id


@pytest.mark.parametrize("inject_fault", [kill_api, kill_worker, restart_redis, crash_postgresql])
async def test_every_acknowledged_write_is_delivered_once(
    inject_fault, cluster, context, http_clients, member_client, colleague_client, room, room_subscriber, smtp_inbox
):
    async def check_deliveries():
        return min(len(smtp_inbox.recipients), len(room_subscriber.message_ids_by_sequence)) >= WRITES_PER_KIND

    smtp_inbox.recipients.clear()
    load = MixedLoad(RetryingClient(http_clients), room, colleague_client)

    acknowledged_ids = await load.run_with_fault(lambda: inject_fault(cluster))
    await make_mails_due(context, acknowledged_ids["mail"])
    await wait_until(check_deliveries, PROCESS_TIMEOUT_SECONDS)

    await assert_stored_once(acknowledged_ids, author=member_client, recipient=colleague_client, room=room)
    assert room_subscriber.message_ids_by_sequence == dict(enumerate(acknowledged_ids["message"], start=1))
    assert sorted(address.partition("@")[0] for address in smtp_inbox.recipients) == sorted(acknowledged_ids["mail"])
