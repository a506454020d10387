import asyncio
from uuid import uuid4

import pytest

from tests.support.chat import (
    create_group,
    get_message_path,
    list_messages,
    post_message,
    send_message,
    send_numbered_messages,
)
from tests.support.database import record_statements
from tests.support.projects import close_project, create_project


async def test_concurrent_replays_store_one_message(member_client, room):
    message_id = str(uuid4())

    await asyncio.gather(*(send_message(member_client, room, id=message_id) for _ in range(5)))

    assert [(message["id"], message["sequence"]) for message in await list_messages(member_client, room)] == [
        (message_id, 1)
    ]


async def test_replay_succeeds_after_the_project_is_closed(member_client):
    project = await create_project(member_client)
    message = await send_message(member_client, project)
    await close_project(member_client, project)

    assert await send_message(member_client, project, id=message["id"]) == message


async def test_replay_does_not_restore_a_deleted_message(member_client, room):
    message = await send_message(member_client, room)
    await member_client.delete_json(get_message_path(message))

    await send_message(member_client, room, id=message["id"])

    assert [item["text"] for item in await list_messages(member_client, room)] == [""]


async def test_id_of_another_members_message_is_a_conflict(member_client, colleague_client, room):
    message = await send_message(member_client, room)

    assert (await post_message(colleague_client, room, id=message["id"])).status_code == 409


@pytest.mark.parametrize("text", [" \n ", "a" * 10_001, "nul\0"], ids=["blank", "too_long", "nul"])
async def test_invalid_text_is_refused(member_client, room, text):
    response = await post_message(member_client, room, text)

    assert "text" in response.json()["fieldErrors"]


async def test_sending_takes_four_statements_after_authentication(context, member_client, room):
    with record_statements(context) as statements:
        await send_message(member_client, room)

    assert len(statements) == 5


async def test_history_pages_cover_each_message_once(member_client, room):
    await send_numbered_messages(member_client, room, 5)
    path = f"/rooms/{room['id']}/messages"

    first_page = await member_client.get_json(path, limit=3)
    await send_message(member_client, room)
    last_page = await member_client.get_json(path, limit=3, cursor=first_page["nextCursor"])

    assert [message["sequence"] for message in first_page["items"] + last_page["items"]] == [5, 4, 3, 2, 1]
    assert last_page["nextCursor"] is None


async def test_history_can_be_centered_on_a_message(member_client, room):
    messages = await send_numbered_messages(member_client, room, 7)

    page = await list_messages(member_client, room, around=messages[2]["id"], limit=3)

    assert [message["sequence"] for message in page] == [4, 3, 2]


async def test_history_around_an_unknown_message_is_404(member_client, room):
    response = await member_client.get(f"/rooms/{room['id']}/messages", params={"around": str(uuid4())})

    assert response.status_code == 404


@pytest.mark.parametrize(("path", "query"), [("messages", {}), ("changes", {"cursor": 0})])
async def test_message_page_takes_one_statement_after_authentication(member_client, room, count_queries, path, query):
    for message in await send_numbered_messages(member_client, room, 3):
        await send_message(member_client, room, replyToId=message["id"])

    assert await count_queries(member_client, f"/rooms/{room['id']}/{path}", **query) == 2


async def test_catch_up_has_creates_edits_and_deletions_in_order(member_client, colleague_client, room):
    first, second, third = await send_numbered_messages(member_client, room, 3)
    await member_client.delete_json(get_message_path(second))
    await send_message(member_client, room, "New")
    await member_client.patch_json(get_message_path(first), {"text": "Edited"})

    changes = await colleague_client.get_json(f"/rooms/{room['id']}/changes", cursor=third["changeSequence"])

    assert [(message["sequence"], message["text"]) for message in changes["items"]] == [
        (2, ""),
        (4, "New"),
        (1, "Edited"),
    ]
    assert (changes["changeSequence"], changes["nextCursor"]) == (6, None)


async def test_catch_up_continues_on_the_next_page(member_client, room):
    await send_numbered_messages(member_client, room, 3)
    path = f"/rooms/{room['id']}/changes"

    first_page = await member_client.get_json(path, cursor=0, limit=2)
    remaining_messages = await member_client.get_items(path, cursor=first_page["nextCursor"])

    assert [message["sequence"] for message in first_page["items"] + remaining_messages] == [1, 2, 3]


async def test_reply_quotes_its_target(member_client, colleague_client, room):
    question = await send_message(member_client, room, "Which dock?")

    reply = await send_message(colleague_client, room, "Dock 3", replyToId=question["id"])

    assert (reply["replyTo"]["sender"]["name"], reply["replyTo"]["text"]) == ("Jun Park", "Which dock?")


async def test_quote_loses_the_text_of_a_deleted_message(member_client, colleague_client, room):
    question = await send_message(member_client, room)
    await send_message(colleague_client, room, "Noted", replyToId=question["id"])

    await member_client.delete_json(get_message_path(question))

    assert (await list_messages(colleague_client, room))[0]["replyTo"]["text"] == ""


async def test_reply_to_a_message_of_another_room_is_refused(member_client, unrelated_client, room):
    message = await send_message(member_client, room)
    other_room = await create_group(member_client, unrelated_client)

    response = await post_message(unrelated_client, other_room, replyToId=message["id"])

    assert response.json()["code"] == "reply_target_missing"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_the_sender_changes_a_message(member_client, colleague_client, unrelated_client, room, method):
    path = get_message_path(await send_message(member_client, room))

    assert (await colleague_client.request(method, path, json={"text": "Edited"})).status_code == 403
    assert (await unrelated_client.request(method, path, json={"text": "Edited"})).status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_repeated_change_does_not_advance_the_sequence(member_client, room, method):
    path = get_message_path(await send_message(member_client, room))

    results = [await member_client.request_json(method, path, json={"text": "Edited"}) for _ in range(2)]

    assert [message["changeSequence"] for message in results] == [2, 2]


async def test_link_card_is_the_preview_of_a_message_without_text(member_client, colleague_client, room):
    project = await create_project(member_client)
    link = {"sourceType": "project", "sourceId": project["id"], "title": "Warehouse move"}

    await send_message(member_client, room, "", link=link)

    assert (await colleague_client.get_items("/rooms"))[0]["lastMessage"]["text"] == "Warehouse move"


async def test_link_to_an_item_that_the_sender_cannot_see_is_refused(member_client, colleague_client, room):
    project = await create_project(colleague_client)

    response = await post_message(
        member_client, room, link={"sourceType": "project", "sourceId": project["id"], "title": "A"}
    )

    assert response.json()["code"] == "linked_item_missing"
