from random import Random
from uuid import uuid4

import pytest

from crewday.core.limits import MAX_FILE_BYTES
from crewday.files.chunks import CHUNK_BYTES
from tests.support.media import build_photo

# Two full chunks and a short one.
CONTENT = Random(0).randbytes(2 * CHUNK_BYTES + 1000)


def build_upload(content=CONTENT, **fields):
    return {"id": str(uuid4()), "name": "dock.bin", "size": len(content), **fields}


async def send_chunks(client, upload, indexes, content=CONTENT):
    await client.post_json("/uploads", upload)
    for index in indexes:
        chunk = content[index * CHUNK_BYTES : (index + 1) * CHUNK_BYTES]
        await client.request_json("PUT", f"/uploads/{upload['id']}/chunks/{index}", content=chunk)


async def test_chunks_are_joined_in_index_order(member_client):
    upload = build_upload()
    await send_chunks(member_client, upload, [2, 0, 1, 0])

    await member_client.post_json(f"/uploads/{upload['id']}/complete")

    assert (await member_client.get(f"/files/{upload['id']}")).content == CONTENT


async def test_completed_photo_is_processed_like_a_whole_upload(member_client):
    content = build_photo()
    upload = build_upload(content)
    await send_chunks(member_client, upload, [0], content)

    file = await member_client.post_json(f"/uploads/{upload['id']}/complete")

    assert (file["mime"], file["hasPreview"]) == ("image/jpeg", True)


async def test_resuming_lists_only_missing_chunks(member_client):
    upload = build_upload()
    await send_chunks(member_client, upload, [0])

    progress = await member_client.post_json("/uploads", upload)

    assert progress["missingChunkIndexes"] == [1, 2]


async def test_resuming_after_completion_needs_no_chunk(member_client):
    upload = build_upload()
    await send_chunks(member_client, upload, [0, 1, 2])
    file = await member_client.post_json(f"/uploads/{upload['id']}/complete")

    progress = await member_client.post_json("/uploads", upload)

    assert progress["missingChunkIndexes"] == []
    assert await member_client.post_json(f"/uploads/{upload['id']}/complete") == file


async def test_completion_deletes_chunks(member_client, list_stored_keys):
    upload = build_upload()
    await send_chunks(member_client, upload, [0, 1, 2])

    await member_client.post_json(f"/uploads/{upload['id']}/complete")

    assert [key for key in list_stored_keys() if key.startswith("chunks/")] == []


async def test_completion_with_missing_chunk_returns_409(member_client):
    upload = build_upload()
    await send_chunks(member_client, upload, [0, 2])

    response = await member_client.post(f"/uploads/{upload['id']}/complete")

    assert (response.status_code, response.json()["details"]) == (409, {"missingChunkIndexes": [1]})


@pytest.mark.parametrize(("index", "size"), [(0, 1000), (2, 1001), (3, 0), (3, 1000), (-1, 1000)])
async def test_chunk_with_wrong_index_or_size_returns_422(member_client, index, size):
    upload = await member_client.post_json("/uploads", build_upload())

    response = await member_client.put(f"/uploads/{upload['id']}/chunks/{index}", content=bytes(size))

    assert response.status_code == 422


async def test_upload_above_size_limit_is_refused_at_start(member_client):
    response = await member_client.post("/uploads", json=build_upload(size=MAX_FILE_BYTES + 1))

    assert response.status_code == 413


@pytest.mark.parametrize(("method", "path"), [("PUT", "chunks/2"), ("POST", "complete")])
async def test_upload_of_another_member_returns_404(member_client, colleague_client, method, path):
    upload = await member_client.post_json("/uploads", build_upload())

    response = await colleague_client.request(method, f"/uploads/{upload['id']}/{path}", content=bytes(1000))

    assert response.status_code == 404


async def test_another_member_cannot_resume_upload(member_client, colleague_client):
    upload = build_upload()
    await member_client.post_json("/uploads", upload)

    response = await colleague_client.post("/uploads", json=upload)

    assert response.status_code == 409
