import asyncio
from uuid import UUID, uuid4

import pytest

from crewday.core.queries import acquire_advisory_lock
from tests.support.boards import create_board, create_post, list_post_titles, put_post, send_post, update_post
from tests.support.files import upload_photo
from tests.support.locks import send_in_lock_order
from tests.support.records import build_comment


async def test_title_and_body_alone_publish_a_post(colleague_client, board, post):
    assert post["isDraft"] is False
    assert await list_post_titles(colleague_client, board) == ["Budget plan"]


async def test_publishing_requires_title(member_client, board):
    response = await send_post(member_client, board, title=" ")

    assert response.status_code == 422
    assert "title" in response.json()["fieldErrors"]


async def test_draft_is_visible_only_to_its_author(member_client, admin_client, board):
    draft = await create_post(member_client, board, isDraft=True)

    assert await list_post_titles(member_client, board, filter="drafts") == ["Budget plan"]
    assert await list_post_titles(member_client, board) == []
    assert await list_post_titles(admin_client, board, filter="drafts") == []
    assert (await admin_client.get(f"/posts/{draft['id']}")).status_code == 404


async def test_stale_draft_requests_leave_published_post_unchanged(member_client, post):
    assert (await put_post(member_client, post, isDraft=True)).json()["code"] == "post_already_published"
    assert (await member_client.delete(f"/posts/{post['id']}/draft")).json()["code"] == "post_already_published"


async def test_author_deletes_draft(member_client, board):
    draft = await create_post(member_client, board, isDraft=True)

    await member_client.delete_json(f"/posts/{draft['id']}/draft")

    assert await list_post_titles(member_client, board, filter="drafts") == []


async def test_only_changes_after_publication_mark_post_as_edited(member_client, board):
    draft = await create_post(member_client, board, isDraft=True)

    published_post = await update_post(member_client, draft, title="First", isDraft=False)
    edited_post = await update_post(member_client, published_post, title="Second")

    assert published_post["editedAt"] is None
    assert edited_post["editedAt"] is not None


async def test_replayed_update_is_applied_once(member_client, post):
    mutation_id = str(uuid4())

    first, second = [await update_post(member_client, post, title="New", mutationId=mutation_id) for _ in range(2)]

    assert first == second


async def test_one_of_two_concurrent_edits_conflicts(member_client, post):
    responses = await asyncio.gather(*(put_post(member_client, post, title=title) for title in "AB"))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_admin_cannot_edit_another_members_post(admin_client, post):
    assert (await put_post(admin_client, post)).status_code == 403


async def test_colleague_cannot_delete_post(colleague_client, post):
    assert (await colleague_client.delete(f"/posts/{post['id']}")).status_code == 403


async def test_deletion_by_admin_is_audited(admin_client, board, post):
    await admin_client.delete_json(f"/posts/{post['id']}")

    assert await list_post_titles(admin_client, board) == []
    assert (await admin_client.get_items("/audit-entries"))[0]["message"] == "Deleted the post “Budget plan”"


async def test_admin_deletes_another_members_comment(admin_client, member_client, post):
    comment = await member_client.post_json("/comments", build_comment("post", post))

    assert (await admin_client.delete(f"/comments/{comment['id']}")).status_code == 204


async def test_replayed_create_does_not_restore_deleted_post(member_client, board, post):
    await member_client.delete_json(f"/posts/{post['id']}")

    assert (await send_post(member_client, board, id=post["id"])).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("DELETE", ""), ("PUT", "/pin"), ("PUT", "/accepted-answer"), ("POST", "/read"), ("GET", "/readers")],
)
async def test_post_of_another_organization_returns_404(other_company, post, method, suffix):
    body = {"pinned": True, "commentId": None}

    response = await other_company.admin_client.request(method, f"/posts/{post['id']}{suffix}", json=body)

    assert response.status_code == 404


async def test_pinned_posts_come_first_across_pages(admin_client, board, post):
    for title in ("Second", "Third"):
        await create_post(admin_client, board, title=title)
    await admin_client.put_json(f"/posts/{post['id']}/pin", {"pinned": True})

    first_page = await admin_client.get_json(f"/boards/{board['id']}/posts", limit=1)

    assert first_page["items"][0]["id"] == post["id"]
    assert await list_post_titles(admin_client, board, cursor=first_page["nextCursor"]) == ["Third", "Second"]


async def test_admin_pins_while_posting(admin_client, board):
    assert (await create_post(admin_client, board, pinned=True))["pinned"] is True


async def test_member_cannot_pin(member_client, board, post):
    assert (await send_post(member_client, board, pinned=True)).status_code == 403
    assert (await member_client.put(f"/posts/{post['id']}/pin", json={"pinned": True})).status_code == 403


async def test_edit_keeps_pin(admin_client, member_client, post):
    await admin_client.put_json(f"/posts/{post['id']}/pin", {"pinned": True})

    assert (await update_post(member_client, post, title="New"))["pinned"] is True


async def test_mention_in_body_notifies_once(member_client, colleague_client, board):
    post = await create_post(member_client, board, body="<p>@Mina please check</p>")
    await update_post(member_client, post, body="<p>@Mina please check today</p>")

    assert [item["type"] for item in await colleague_client.get_items("/notifications")] == ["mention"]


@pytest.mark.parametrize(("board_type", "expected_count"), [("general", 3), ("gallery", 4)])
async def test_only_gallery_lists_every_photo(admin_client, board_type, expected_count):
    board = await create_board(admin_client, board_type)
    await create_post(admin_client, board, fileIds=[(await upload_photo(admin_client))["id"] for _ in range(4)])

    [summary] = await admin_client.get_items(f"/boards/{board['id']}/posts")

    assert (len(summary["thumbnails"]), summary["mediaCount"]) == (expected_count, 4)


@pytest.mark.parametrize(("is_draft", "expected_status"), [(True, 404), (False, 200)])
async def test_attachment_is_readable_once_published(member_client, colleague_client, board, is_draft, expected_status):
    file_id = (await upload_photo(member_client))["id"]
    draft = await create_post(member_client, board, fileIds=[file_id], isDraft=True)

    await update_post(member_client, draft, isDraft=is_draft)

    assert (await colleague_client.get(f"/files/{file_id}")).status_code == expected_status


async def test_attachment_of_a_deleted_post_is_not_readable(member_client, colleague_client, board):
    file_id = (await upload_photo(member_client))["id"]
    post = await create_post(member_client, board, fileIds=[file_id])

    await member_client.delete_json(f"/posts/{post['id']}")

    assert (await colleague_client.get(f"/files/{file_id}")).status_code == 404


@pytest.mark.parametrize("query", ["budget", "friday", "spreadsheet"])
async def test_search_finds_post_by_title_body_and_comment(colleague_client, post, query):
    await colleague_client.post_json("/comments", build_comment("post", post, "Which spreadsheet?"))

    [result] = await colleague_client.get_items("/search", q=query, scope="board")

    assert (result["sourceId"], result["containerName"]) == (post["id"], "Lounge")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_comment_change_that_races_the_deletion_of_its_post_returns_404(context, member_client, post, method):
    comment = await member_client.post_json("/comments", build_comment("post", post))

    responses = await send_in_lock_order(
        context,
        lambda session: acquire_advisory_lock(session, UUID(post["id"])),
        member_client.delete(f"/posts/{post['id']}"),
        member_client.request(method, f"/comments/{comment['id']}", json={"text": "Edited"}),
    )

    assert [response.status_code for response in responses] == [204, 404]


async def test_marking_a_board_read_keeps_later_posts_new(member_client, colleague_client, board, post):
    await create_post(member_client, board, title="Later post")

    await colleague_client.post_json(f"/boards/{board['id']}/read", {"publishedUntil": post["publishedAt"]})

    posts = await colleague_client.get_items(f"/boards/{board['id']}/posts")
    assert [item["title"] for item in posts if item["isNew"]] == ["Later post"]
