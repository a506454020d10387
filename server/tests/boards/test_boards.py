import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.support.boards import create_board, create_post, get_board, get_post, put_post, send_post
from tests.support.records import build_comment

SETTINGS = {"name": "Canteen", "description": "Menus", "writerRole": "admin"}


async def list_board_names(client):
    return [board["name"] for board in await client.get_items("/boards")]


async def test_boards_are_listed_in_creation_order(admin_client, member_client):
    for name in ("Notices", "Lounge"):
        await create_board(admin_client, name=name)

    assert await list_board_names(member_client) == ["Notices", "Lounge"]


async def test_reorder_puts_omitted_boards_last(admin_client):
    first, _, third = [await create_board(admin_client, name=name) for name in "ABC"]

    await admin_client.put_json("/boards/order", {"boardIds": [third["id"], first["id"]]})

    assert await list_board_names(admin_client) == ["C", "A", "B"]


async def test_concurrent_replays_create_one_board(admin_client):
    board_id = str(uuid4())

    await asyncio.gather(*(create_board(admin_client, id=board_id) for _ in range(3)))

    assert await list_board_names(admin_client) == ["Lounge"]


async def test_admin_edits_board(admin_client, member_client, board):
    await admin_client.put_json(f"/boards/{board['id']}", SETTINGS)

    assert await get_board(member_client, board) == {**board, **SETTINGS, "canWrite": False}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/boards"),
        ("PUT", "/boards/order"),
        ("PUT", "/boards/{id}"),
        ("POST", "/boards/{id}/archive"),
        ("POST", "/boards/{id}/restore"),
    ],
)
async def test_member_cannot_manage_boards(member_client, board, method, path):
    body = {**SETTINGS, "type": "general", "boardIds": []}

    response = await member_client.request(method, path.format(id=board["id"]), json=body)

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PUT", ""), ("POST", "/archive"), ("POST", "/read"), ("GET", "/posts"), ("POST", "/posts")],
)
async def test_board_of_another_organization_returns_404(other_company, board, method, suffix):
    body = {**SETTINGS, "title": "Hello"}

    response = await other_company.admin_client.request(method, f"/boards/{board['id']}{suffix}", json=body)

    assert response.status_code == 404


async def test_only_admins_write_on_restricted_board(admin_client, member_client):
    board = await create_board(admin_client, writerRole="admin")

    assert (await send_post(member_client, board)).status_code == 403
    assert (await send_post(admin_client, board)).status_code == 201


async def test_archived_board_is_read_only(admin_client, member_client, board, post):
    await admin_client.post_json(f"/boards/{board['id']}/archive")

    assert (await get_post(member_client, post))["board"]["canWrite"] is False
    assert (await send_post(member_client, board)).json()["code"] == "board_archived"
    assert (await put_post(member_client, post)).json()["code"] == "board_archived"
    assert (await member_client.post("/comments", json=build_comment("post", post))).json()["code"] == "comments_closed"


async def test_restored_board_accepts_posts(admin_client, member_client, board):
    await admin_client.post_json(f"/boards/{board['id']}/archive")
    await admin_client.post_json(f"/boards/{board['id']}/restore")

    assert (await send_post(member_client, board)).status_code == 201


async def test_new_posts_exclude_own_read_and_draft_posts(member_client, colleague_client, board, post):
    read_post = await create_post(member_client, board)
    await colleague_client.post_json(f"/posts/{read_post['id']}/read")
    await create_post(member_client, board, isDraft=True)
    await create_post(colleague_client, board)

    view = await get_board(colleague_client, board)

    assert (view["newPostCount"], view["newPostIds"]) == (1, [post["id"]])


async def test_post_is_not_new_after_14_days(member_client, colleague_client, board):
    with time_machine.travel(datetime.now(UTC) - timedelta(days=14, minutes=1)):
        await create_post(member_client, board)

    assert (await get_board(colleague_client, board))["newPostCount"] == 0


@pytest.mark.usefixtures("post")
async def test_marking_board_read_affects_only_the_caller(admin_client, colleague_client, board):
    await colleague_client.post_json(f"/boards/{board['id']}/read")

    assert (await get_board(colleague_client, board))["newPostCount"] == 0
    assert (await get_board(admin_client, board))["newPostCount"] == 1


async def test_latest_post_is_never_a_draft(member_client, board, post):
    await create_post(member_client, board, title="Unfinished", isDraft=True)

    assert (await get_board(member_client, board))["latestPostTitle"] == post["title"]


@pytest.mark.parametrize("path", ["/boards", "/boards/{id}/posts"])
async def test_list_query_count_is_constant(admin_client, board, count_queries, path):
    initial_count = await count_queries(admin_client, path.format(id=board["id"]))
    for _ in range(3):
        await create_board(admin_client)
        await create_post(admin_client, board)

    assert await count_queries(admin_client, path.format(id=board["id"])) == initial_count
