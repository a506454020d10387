from tests.support.chat import get_message_path, send_message
from tests.support.records import search_source_ids


async def test_result_names_the_message_and_its_room(member_client, colleague_client, room):
    message = await send_message(member_client, room, "The leveler is bent")

    [result] = await colleague_client.get_items("/search", q="leveler")

    assert (result["sourceId"], result["parentId"]) == (message["id"], room["id"])
    assert result["containerName"] == room["name"]


async def test_search_follows_an_edit(member_client, room):
    message = await send_message(member_client, room, "The leveler is bent")

    await member_client.patch_json(get_message_path(message), {"text": "The barrier is bent"})

    assert await search_source_ids(member_client, "leveler", scope="chat") == []
    assert await search_source_ids(member_client, "barrier", scope="chat") == [message["id"]]


async def test_deleted_message_is_not_found(member_client, room):
    message = await send_message(member_client, room, "The leveler is bent")

    await member_client.delete_json(get_message_path(message))

    assert await search_source_ids(member_client, "leveler", scope="chat") == []


async def test_member_who_left_finds_no_messages(member_client, colleague_client, room):
    await send_message(member_client, room, "The leveler is bent")

    await colleague_client.post_json(f"/rooms/{room['id']}/leave")

    assert await search_source_ids(colleague_client, "leveler", scope="chat") == []
