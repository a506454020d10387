"""What the real processes write, library messages and tracebacks included."""

import json
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text

from tests.faults.mail import make_mails_due
from tests.support.chat import post_message, send_message
from tests.support.company import PASSWORD
from tests.support.mail import create_mail, get_future_time
from tests.support.processes import PROCESS_TIMEOUT_SECONDS
from tests.support.sockets import connect_socket, send_frame, wait_until

PRIVATE_TEXT = "Confidential"


async def find_log_entry(processes, *fragments):
    """Wait for a line that has all of `fragments`, and return it parsed."""

    async def find_line():
        lines = [line for process in processes for line in process.log_path.read_text().splitlines()]
        return next((line for line in lines if all(fragment in line for fragment in fragments)), None)

    await wait_until(find_line, PROCESS_TIMEOUT_SECONDS)
    return json.loads(await find_line())


def read_logs(cluster):
    return "".join(process.log_path.read_text() for process in [*cluster.apis, *cluster.workers])


@pytest.fixture
def reject_inserts(context):
    """Return a context manager that causes an unexpected error, in whose message PostgreSQL quotes the row."""

    @asynccontextmanager
    async def add_constraint(table_name, constraint_name):
        async with context.begin_transaction() as session:
            await session.execute(
                text(f"ALTER TABLE {table_name} ADD CONSTRAINT {constraint_name} CHECK (false) NOT VALID")
            )
        try:
            yield
        finally:
            async with context.begin_transaction() as session:
                await session.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT {constraint_name}"))

    return add_constraint


async def test_request_is_logged_with_the_id_of_its_response(cluster, http_client):
    response = await http_client.get("/rooms")

    entry = await find_log_entry(cluster.apis, response.headers["X-Request-Id"])
    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/rooms", 200)


async def test_logs_have_no_token_password_or_text(cluster, company, http_client, member_client, room):
    await http_client.post("/auth/sign-in", json=company.build_sign_in(member_client.login_id))
    async with connect_socket(cluster.apis[0].address, member_client.token):
        await send_message(http_client, room, PRIVATE_TEXT)
    await http_client.get("/search", params={"q": PRIVATE_TEXT})

    logs = read_logs(cluster)
    assert "/ws?[redacted]" in logs
    assert [secret for secret in (member_client.token, PASSWORD, PRIVATE_TEXT) if secret in logs] == []


async def test_request_traceback_has_the_request_id_and_no_text(cluster, http_client, room, reject_inserts):
    async with reject_inserts("messages", "request_failure"):
        response = await post_message(http_client, room, PRIVATE_TEXT)

    entry = await find_log_entry(cluster.apis, "request_failure", response.headers["X-Request-Id"])
    assert "in append_message" in entry["exception"]
    assert PRIVATE_TEXT not in read_logs(cluster) + response.text


async def test_socket_traceback_has_no_token_or_text(cluster, member_client, room, reject_inserts):
    async with (
        reject_inserts("messages", "socket_failure"),
        connect_socket(cluster.apis[0].address, member_client.token) as socket,
    ):
        await send_frame(socket, "message.send", {"roomId": room["id"], "text": PRIVATE_TEXT})
        await find_log_entry(cluster.apis, "socket_failure")

    assert [secret for secret in (member_client.token, PRIVATE_TEXT) if secret in read_logs(cluster)] == []


async def test_job_traceback_has_no_text(cluster, context, member_client, colleague_client, reject_inserts):
    mail = await create_mail(member_client, colleague_client, subject=PRIVATE_TEXT, sendAt=get_future_time(60))

    async with reject_inserts("notifications", "job_failure"):
        await make_mails_due(context, [mail["id"]])
        entry = await find_log_entry(cluster.workers, "job_failure")

    assert entry["job"] == "send_due_mails"
    assert PRIVATE_TEXT not in read_logs(cluster)
