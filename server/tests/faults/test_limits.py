"""Each input limit, on a real API process, under a cap on its memory and CPU time."""

import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import psutil
import pytest
from PIL import Image
from websockets.exceptions import ConnectionClosedError

from tests.support.approvals import build_approval
from tests.support.calendar import build_event
from tests.support.chat import post_message
from tests.support.files import post_file, upload_file
from tests.support.media import build_voice_clip, encode_image
from tests.support.reports import build_report
from tests.support.sockets import connect_socket, receive_frame

MEGABYTE = 1024 * 1024
SAMPLE_INTERVAL_SECONDS = 0.01


def build_ids(id_count):
    return [str(uuid4()) for _ in range(id_count)]


OVERSIZED_REQUESTS = {
    "attachments": ("/reports", build_report(fileIds=build_ids(51)), "50"),
    "title": ("/reports", build_report(title="a" * 256), "255"),
    "file name": ("/uploads", {"name": "a" * 256, "size": 1}, "255"),
    "chunked file": ("/uploads", {"name": "a", "size": 100 * MEGABYTE + 1}, "100 MB"),
    "rich text": ("/reports", build_report(body="a" * 100_001), "100,000"),
    "message": (f"/rooms/{uuid4()}/messages", {"text": "a" * 10_001}, "10,000"),
    "comment": ("/comments", {"targetType": "report", "targetId": str(uuid4()), "text": "a" * 10_001}, "10,000"),
    "recipients": ("/reports", build_report(recipientIds=build_ids(501)), "500"),
    "attendees": ("/events", build_event(attendeeIds=build_ids(501)), "500"),
    "approval line": ("/approvals", build_approval(approverIds=build_ids(21)), "20"),
    "JSON request": ("/reports", build_report(body="a" * MEGABYTE), "1 MB"),
}


@pytest.fixture
def cap_resources(cluster):
    """Return a context manager that fails when the API process exceeds a cap. Other load does not change CPU time."""
    process = psutil.Process(cluster.apis[0].process.pid)

    async def sample_memory(samples):
        while True:
            await asyncio.sleep(SAMPLE_INTERVAL_SECONDS)
            samples.append(process.memory_info().rss)

    @asynccontextmanager
    async def check_caps(*, added_megabytes=50, cpu_seconds=3):
        samples = [process.memory_info().rss]
        initial_cpu_seconds = sum(process.cpu_times()[:2])
        sampling_task = asyncio.create_task(sample_memory(samples))
        try:
            yield
        finally:
            sampling_task.cancel()
        assert (max(samples) - samples[0]) / MEGABYTE < added_megabytes
        assert sum(process.cpu_times()[:2]) - initial_cpu_seconds < cpu_seconds

    return check_caps


def assert_names_limit(response, limit):
    assert response.is_client_error
    assert limit in response.json()["message"]


@pytest.mark.parametrize(("path", "body", "limit"), OVERSIZED_REQUESTS.values(), ids=OVERSIZED_REQUESTS)
async def test_oversized_field_is_refused(http_client, cap_resources, path, body, limit):
    async with cap_resources():
        assert_names_limit(await http_client.post(path, json=body), limit)


async def test_file_one_byte_above_100_megabytes_is_refused(http_client, cap_resources):
    async with cap_resources(cpu_seconds=10):
        assert_names_limit(await post_file(http_client, bytes(100 * MEGABYTE + 1)), "100 MB")


async def test_json_request_of_undeclared_length_is_not_buffered(http_client, cap_resources):
    async def stream_body():
        for _ in range(100):
            yield b" " * MEGABYTE

    async with cap_resources():
        response = await http_client.post(
            "/reports", content=stream_body(), headers={"Content-Type": "application/json"}
        )

    assert_names_limit(response, "1 MB")


async def test_socket_frame_above_one_megabyte_closes_the_socket(cluster, member_client, cap_resources):
    async def send_oversized_frame():
        await socket.send('{"type": "ping"}'.ljust(MEGABYTE + 1))
        await receive_frame(socket, "pong")

    async with cap_resources(), connect_socket(cluster.apis[0].address, member_client.token) as socket:
        with pytest.raises(ConnectionClosedError):
            await send_oversized_frame()


async def test_voice_message_above_five_minutes_is_refused(http_client, room, cap_resources):
    clip = build_voice_clip(duration_sec=305)

    async with cap_resources():
        file = await upload_file(http_client, clip, "voice.m4a")
        assert_names_limit(await post_message(http_client, room, "", kind="voice", fileId=file["id"]), "5 minutes")


@pytest.mark.parametrize(("path", "fields"), [("/departments", {}), ("/folders", {"scope": "company"})])
async def test_level_21_of_a_tree_is_refused(http_client, admin_client, cap_resources, path, fields):
    body = {"name": "Level", **fields}
    for _ in range(20):
        body["parentId"] = (await admin_client.post_json(path, body))["id"]

    async with cap_resources():
        assert_names_limit(await http_client.post(path, json=body, headers=admin_client.headers), "20")


async def test_sign_in_after_ten_failures_is_refused(http_client, company, member_client, cap_resources):
    body = company.build_sign_in(member_client.login_id, password="an incorrect password")

    async with cap_resources():
        responses = [await http_client.post("/auth/sign-in", json=body) for _ in range(11)]

    assert [response.status_code for response in responses] == [401] * 10 + [429]


@pytest.mark.parametrize(("image_format", "size"), [("JPEG", (25_001, 10_000)), ("PNG", (10_001, 10_000))])
async def test_image_above_the_pixel_limit_is_stored_undecoded(http_client, cap_resources, image_format, size):
    content = encode_image(Image.new("1", size), image_format)

    async with cap_resources():
        assert (await upload_file(http_client, content, "image"))["hasPreview"] is False


async def test_images_above_50_megapixels_are_decoded_one_at_a_time(http_client, cap_resources):
    content = encode_image(Image.new("RGB", (8000, 6400)), "JPEG")

    # One decoded image takes 195 MB.
    async with cap_resources(added_megabytes=350, cpu_seconds=20):
        files = await asyncio.gather(*(upload_file(http_client, content, "photo.jpg") for _ in range(2)))

    assert [file["hasPreview"] for file in files] == [True, True]


@pytest.mark.parametrize("markup", ["<ul><li>", "<blockquote>", "<ul><li><!-- </ul> -->"])
async def test_deeply_nested_rich_text_is_refused(http_client, cap_resources, markup):
    body = build_report(state="draft", body=markup * (100_000 // len(markup)))

    async with cap_resources():
        assert_names_limit(await http_client.post("/reports", json=body), "50 levels")
