import pytest

from tests.support.chat import get_message_path, get_room, list_messages, post_message, send_message
from tests.support.files import upload_file, upload_photo
from tests.support.media import build_photo, build_voice_clip
from tests.support.sockets import record_frames


async def send_photos(client, room, photo_count=1):
    file_ids = [(await upload_photo(client))["id"] for _ in range(photo_count)]
    return await send_message(client, room, "", kind="image", fileIds=file_ids)


async def post_voice_message(client, room, duration_sec):
    clip = await upload_file(client, build_voice_clip(duration_sec=duration_sec), "voice.m4a")
    return await post_message(client, room, "", kind="voice", fileId=clip["id"])


async def test_published_message_carries_its_photos(context, member_client, colleague_client, room):
    with record_frames(context, colleague_client) as frames:
        await send_photos(member_client, room, 2)

    assert [len(frame["data"]["attachments"]) for frame in frames if frame["type"] == "message.new"] == [2]


async def test_room_preview_counts_photos(member_client, colleague_client, room):
    await send_photos(member_client, room, 2)

    assert (await get_room(colleague_client, room))["lastMessage"]["attachmentCount"] == 2


async def test_only_members_of_the_room_download_its_files(member_client, colleague_client, unrelated_client, room):
    message = await send_photos(member_client, room)

    assert (await colleague_client.get(f"/files/{message['fileId']}")).status_code == 200
    assert (await unrelated_client.get(f"/files/{message['fileId']}")).status_code == 404


async def test_deleting_a_message_withdraws_its_files(member_client, colleague_client, room):
    message = await send_photos(member_client, room)

    await member_client.delete_json(get_message_path(message))

    assert (await colleague_client.get(f"/files/{message['fileId']}")).status_code == 404


async def test_message_is_not_stored_without_its_file(member_client, unrelated_client, room):
    photo = await upload_photo(unrelated_client)

    response = await post_message(member_client, room, kind="image", fileIds=[photo["id"]])

    assert response.json()["code"] == "file_missing"
    assert await list_messages(member_client, room) == []


async def test_image_message_needs_a_file(member_client, room):
    assert (await post_message(member_client, room, kind="image")).json()["code"] == "message_kind_mismatch"


async def test_voice_duration_is_measured_from_the_file(member_client, room):
    response = await post_voice_message(member_client, room, 2)

    assert response.json()["durationSec"] == pytest.approx(2, abs=0.3)


async def test_voice_message_over_five_minutes_is_refused(member_client, room):
    assert (await post_voice_message(member_client, room, 305)).json()["code"] == "voice_too_long"


async def test_voice_message_must_be_audio(member_client, room):
    document = await upload_file(member_client)

    response = await post_message(member_client, room, "", kind="voice", fileId=document["id"])

    assert response.json()["code"] == "voice_unreadable"


@pytest.mark.parametrize(("file_filter", "expected_kinds"), [("media", ["image", "image"]), ("documents", ["other"])])
async def test_shared_files_are_listed_by_kind(member_client, colleague_client, room, file_filter, expected_kinds):
    await send_photos(member_client, room, 2)
    await send_message(member_client, room, "", kind="file", fileId=(await upload_file(member_client))["id"])

    files = await colleague_client.get_items(f"/rooms/{room['id']}/files", filter=file_filter)

    assert [file["attachment"]["kind"] for file in files] == expected_kinds


async def test_shared_files_take_one_statement_after_authentication(member_client, room, count_queries):
    await send_photos(member_client, room, 3)

    assert await count_queries(member_client, f"/rooms/{room['id']}/files", filter="media") == 2


async def test_shared_files_describe_the_jpeg_copy_of_a_heic_photo(member_client, colleague_client, room):
    photo = await upload_file(member_client, build_photo(image_format="HEIF"), "dock.heic")
    await send_message(member_client, room, "", kind="image", fileId=photo["id"])

    [item] = await colleague_client.get_items(f"/rooms/{room['id']}/files", filter="media")

    assert (item["attachment"]["name"], item["attachment"]["mime"]) == ("dock.jpg", "image/jpeg")
