import asyncio
from uuid import uuid4

import pytest

from tests.support.boards import create_board, create_post, get_post, update_post
from tests.support.records import list_notification_titles


@pytest.fixture
async def board(admin_client):
    return await create_board(admin_client, "notice", name="Notices")


async def list_reader_names(client, post, **query):
    return [reader["member"]["name"] for reader in await client.get_items(f"/posts/{post['id']}/readers", **query)]


async def test_notice_notifies_everyone_but_its_author(admin_client, member_client, colleague_client, board):
    await create_post(member_client, board)

    assert await list_notification_titles(admin_client, type="board") == ["Jun Park posted in Notices"]
    assert await list_notification_titles(colleague_client, type="board") == ["Jun Park posted in Notices"]
    assert await list_notification_titles(member_client, type="board") == []


async def test_general_post_notifies_nobody(admin_client, member_client):
    await create_post(member_client, await create_board(admin_client))

    assert await list_notification_titles(admin_client, type="board") == []


async def test_draft_notifies_nobody(admin_client, member_client, board):
    await create_post(member_client, board, isDraft=True)

    assert await list_notification_titles(admin_client, type="board") == []


async def test_only_first_publication_notifies(admin_client, member_client, board):
    draft = await create_post(member_client, board, isDraft=True)

    post = await update_post(member_client, draft, isDraft=False)
    await update_post(member_client, post, title="Corrected")

    assert len(await list_notification_titles(admin_client, type="board")) == 1


async def test_concurrent_replays_notify_once(admin_client, member_client, board):
    post_id = str(uuid4())

    await asyncio.gather(*(create_post(member_client, board, id=post_id) for _ in range(5)))

    assert len(await list_notification_titles(admin_client, type="board")) == 1


async def test_deletion_removes_notifications(admin_client, member_client, post):
    await member_client.delete_json(f"/posts/{post['id']}")

    assert await list_notification_titles(admin_client, type="board") == []


async def test_reading_marks_notification_read(admin_client, post):
    await admin_client.post_json(f"/posts/{post['id']}/read")

    notifications = await admin_client.get_items("/notifications")
    assert [item["read"] for item in notifications if item["sourceId"] == post["id"]] == [True]


async def test_author_sees_who_has_read(member_client, colleague_client, post):
    for client in (member_client, colleague_client, colleague_client):
        await client.post_json(f"/posts/{post['id']}/read")

    assert (await get_post(member_client, post))["readStatistics"] == {"readCount": 1, "audienceCount": 2}
    assert await list_reader_names(member_client, post) == ["Mina Kim"]
    assert await list_reader_names(member_client, post, hasRead=False) == ["Ada Admin"]


async def test_colleague_cannot_see_readers(colleague_client, post):
    assert (await get_post(colleague_client, post))["readStatistics"] is None
    assert (await colleague_client.get(f"/posts/{post['id']}/readers")).status_code == 403


async def test_notices_cannot_be_marked_read_in_bulk(member_client, board):
    assert (await member_client.post(f"/boards/{board['id']}/read")).status_code == 409


async def test_reader_query_count_is_constant(admin_client, member_client, colleague_client, post, count_queries):
    path = f"/posts/{post['id']}/readers"
    initial_count = await count_queries(member_client, path)
    for client in (admin_client, colleague_client):
        await client.post_json(f"/posts/{post['id']}/read")

    assert await count_queries(member_client, path) == initial_count
