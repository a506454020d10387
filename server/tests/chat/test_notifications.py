import pytest

from tests.support.chat import create_group, get_message_path, mark_room_read, send_message, send_numbered_messages


async def list_unread_types(client):
    return [item["type"] for item in await client.get_items("/notifications") if not item["read"]]


async def test_busy_room_gives_one_notification(member_client, colleague_client, room):
    await send_numbered_messages(member_client, room, 3)

    [notification] = await colleague_client.get_items("/notifications")

    assert (notification["title"], notification["sourceId"]) == ("Jun Park wrote in Shift leads", room["id"])


async def test_reading_the_room_reads_its_notifications(member_client, colleague_client, room):
    await send_message(member_client, room)
    await send_message(member_client, room, "@Kim check this")

    await mark_room_read(colleague_client, room)

    assert await list_unread_types(colleague_client) == []


async def test_mention_after_the_read_position_stays_unread(member_client, colleague_client, room):
    await send_message(member_client, room)
    await send_message(member_client, room, "@Kim check this")

    await mark_room_read(colleague_client, room, sequence=1)

    assert "mention" in await list_unread_types(colleague_client)


async def test_room_notifies_again_after_it_was_read(member_client, colleague_client, room):
    await send_message(member_client, room)
    await mark_room_read(colleague_client, room)

    await send_message(member_client, room)

    assert await list_unread_types(colleague_client) == ["chat"]


async def test_typed_mention_points_to_the_message(member_client, colleague_client, room):
    message = await send_message(member_client, room, "@Kim check this")

    [notification] = await colleague_client.get_items("/notifications", type="mention")

    assert (notification["sourceId"], notification["parentId"]) == (message["id"], room["id"])


async def test_only_the_selected_namesake_is_mentioned(company, member_client, colleague_client):
    namesake_client = await company.add_member("Mina Kim", loginId="mina.kim2")
    room = await create_group(member_client, colleague_client, namesake_client)

    await send_message(member_client, room, "@Mina Kim check this", mentions=[namesake_client.member_id])

    assert await list_unread_types(namesake_client) == ["mention"]
    assert await list_unread_types(colleague_client) == ["chat"]


async def test_email_address_is_not_a_mention(member_client, room):
    assert (await send_message(member_client, room, "Write to orders@kim"))["mentions"] == []


async def test_member_outside_the_room_is_not_mentioned(member_client, unrelated_client, room):
    await send_message(member_client, room, "@Leo Rossi look", mentions=[unrelated_client.member_id])

    assert await list_unread_types(unrelated_client) == []


async def test_muted_room_notifies_only_of_mentions(member_client, colleague_client, room):
    await colleague_client.put_json(f"/rooms/{room['id']}/mute", {"isMuted": True})

    await send_message(member_client, room)
    await send_message(member_client, room, "@Kim check this")

    assert await list_unread_types(colleague_client) == ["mention"]


@pytest.mark.parametrize("original_text", ["Check this", "@Kim check this"])
async def test_edited_message_mentions_a_member_once(member_client, colleague_client, room, original_text):
    message = await send_message(member_client, room, original_text)

    await member_client.patch_json(get_message_path(message), {"text": "@Kim check this today"})

    assert len(await colleague_client.get_items("/notifications", type="mention")) == 1


@pytest.mark.parametrize("text", ["The code is 4411", "@Kim the code is 4411"])
async def test_deleted_text_leaves_the_notification(member_client, colleague_client, room, text):
    message = await send_message(member_client, room, text)

    await member_client.delete_json(get_message_path(message))

    assert [item["preview"] for item in await colleague_client.get_items("/notifications")] == [""]
