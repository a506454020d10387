import asyncio
import errno
import os
import unicodedata
from urllib.parse import unquote
from uuid import uuid4

import pytest

from crewday.core.limits import MAX_FILE_BYTES
from tests.support.files import post_file, upload_file, upload_photo
from tests.support.media import build_photo, build_video, build_voice_clip, draw_scene, encode_image
from tests.support.records import get_refusal


class TrackedBody:
    def __init__(self):
        self.was_read = False

    async def __aiter__(self):
        self.was_read = True
        yield b"--boundary--"


async def post_tracked_body(client, body, *, content_length):
    headers = {"Content-Type": "multipart/form-data; boundary=boundary", "Content-Length": str(content_length)}
    return await client.post("/files", content=body, headers=headers)


async def test_photo_upload_returns_its_record(member_client):
    content = build_photo(size=(600, 400))

    file = await upload_file(member_client, content, "dock.png")

    expected = {
        "name": "dock.png",
        "mime": "image/jpeg",
        "kind": "image",
        "size": len(content),
        "width": 600,
        "height": 400,
        "hasPreview": True,
        "version": 1,
        "uploaderId": member_client.member_id,
        "storageUrl": f"/files/{file['id']}",
    }
    assert file.items() >= expected.items()


async def test_video_upload_has_poster_and_duration(member_client):
    file = await upload_file(member_client, build_video(duration_sec=2), "dock.mp4")

    assert (file["kind"], file["hasPreview"], file["durationSec"]) == ("video", True, 2)


async def test_voice_upload_has_waveform(member_client):
    file = await upload_file(member_client, build_voice_clip(), "voice.m4a")

    assert (file["kind"], max(file["waveform"])) == ("audio", 100)


async def test_undecodable_photo_is_kept_without_preview(member_client):
    content = build_photo()[:1500]

    file = await upload_file(member_client, content, "damaged.jpg")

    assert (await member_client.get(f"/files/{file['id']}")).content == content
    assert (await member_client.get(f"/files/{file['id']}/thumbnail")).status_code == 404


async def test_capture_time_from_phone_is_used_when_photo_has_none(member_client):
    content = encode_image(draw_scene((60, 40)), "JPEG")

    file = await upload_file(member_client, content, capturedAt="2027-01-08T09:30:00+09:00")

    assert file["capturedAt"] == "2027-01-08T00:30:00Z"


@pytest.mark.parametrize("name", ["현장 📷 100%.jpg", "a b.docx", "a%20b.docx", '../../"minutes".txt'])
async def test_name_round_trips(member_client, name):
    file = await upload_file(member_client, name=name)

    response = await member_client.get(f"/files/{file['id']}")

    assert file["name"] == name
    assert unquote(response.headers["content-disposition"]) == f"attachment; filename*=utf-8''{name}"


async def test_decomposed_name_is_stored_composed(member_client):
    file = await upload_file(member_client, name=unicodedata.normalize("NFD", "회의록.pdf"))

    assert file["name"] == "회의록.pdf"


async def test_name_defaults_to_name_of_part(member_client):
    response = await member_client.post("/files", files={"file": ("회의록.txt", b"Minutes")})

    assert response.json()["name"] == "회의록.txt"


async def test_name_above_limit_returns_422(member_client):
    response = await post_file(member_client, name="a" * 256)

    assert response.status_code == 422
    assert "255" in response.json()["fieldErrors"]["name"]


async def test_form_without_file_returns_422(member_client):
    response = await member_client.post("/files", data={"name": "minutes.txt"})

    assert get_refusal(response) == (422, "file_required")


async def test_concurrent_replays_store_one_file(member_client):
    file_id = str(uuid4())

    files = await asyncio.gather(*(upload_photo(member_client, id=file_id) for _ in range(12)))

    assert files == [files[0]] * 12


async def test_id_of_another_members_file_cannot_replace_it(member_client, colleague_client):
    file = await upload_file(member_client, b"Original")

    response = await post_file(colleague_client, b"Replacement", id=file["id"])

    assert response.status_code == 409
    assert (await member_client.get(f"/files/{file['id']}")).content == b"Original"


async def test_unauthenticated_upload_is_not_read(anonymous_client):
    body = TrackedBody()

    response = await post_tracked_body(anonymous_client, body, content_length=50_000_000)

    assert (response.status_code, body.was_read) == (401, False)


async def test_oversized_upload_is_not_read(member_client):
    body = TrackedBody()

    response = await post_tracked_body(member_client, body, content_length=120_000_000)

    assert (response.status_code, body.was_read) == (413, False)
    assert "100 MB" in response.json()["message"]


@pytest.mark.parametrize(("size", "expected_status"), [(0, 201), (MAX_FILE_BYTES, 201), (MAX_FILE_BYTES + 1, 413)])
async def test_size_limit_is_exact(member_client, size, expected_status):
    response = await post_file(member_client, bytes(size))

    assert response.status_code == expected_status


@pytest.mark.skipif("config.getoption('--s3')", reason="only a directory is written with fsync")
async def test_full_disk_returns_507_and_leaves_nothing(member_client, list_stored_keys, monkeypatch):
    def fail_with_full_disk(_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", fail_with_full_disk)
    file_id = str(uuid4())

    response = await post_file(member_client, id=file_id)

    assert get_refusal(response) == (507, "storage_full")
    assert (await member_client.get(f"/files/{file_id}")).status_code == 404
    assert list_stored_keys() == []


async def test_upload_to_unknown_folder_stores_no_file(member_client):
    file_id = str(uuid4())

    response = await post_file(member_client, id=file_id, folderId=str(uuid4()))

    assert response.status_code == 404
    assert (await member_client.get(f"/files/{file_id}")).status_code == 404
