from uuid import uuid4

import pytest

from tests.support.reports import create_report


@pytest.fixture
async def comment_target(member_client, colleague_client, admin_client):
    report = await create_report(member_client, colleague_client, admin_client)
    return {"targetType": "report", "targetId": report["id"]}


async def create_comment(client, comment_target, text="Good pace.", **fields):
    return await client.post_json("/comments", {**comment_target, "text": text, **fields})


async def test_comments_are_listed_newest_first(member_client, colleague_client, comment_target):
    await create_comment(colleague_client, comment_target, "First")
    await create_comment(member_client, comment_target, "Second")

    comments = await member_client.get_items("/comments", **comment_target)

    assert [comment["text"] for comment in comments] == ["Second", "First"]


async def test_replayed_comment_notifies_the_author_once(member_client, colleague_client, comment_target):
    comment_id = str(uuid4())
    for _ in range(2):
        await create_comment(colleague_client, comment_target, id=comment_id)

    [notification] = await member_client.get_items("/notifications")

    assert notification["title"] == "Mina Kim commented on Rack relabeling"


async def test_mentioned_author_gets_only_the_mention(member_client, colleague_client, comment_target):
    await create_comment(colleague_client, comment_target, "@Jun good pace.")

    [notification] = await member_client.get_items("/notifications")

    assert notification["type"] == "mention"


async def test_member_without_access_cannot_be_mentioned(colleague_client, unrelated_client, comment_target):
    comment = await create_comment(
        colleague_client, comment_target, "@Leo Rossi look", mentions=[unrelated_client.member_id]
    )

    assert comment["mentions"] == []
    assert await unrelated_client.get_items("/notifications") == []


async def test_member_without_access_can_neither_read_nor_write(unrelated_client, comment_target):
    assert (await unrelated_client.get("/comments", params=comment_target)).status_code == 404
    assert (await unrelated_client.post("/comments", json={**comment_target, "text": "Hello"})).status_code == 404


async def test_target_type_without_a_policy_is_denied(member_client, comment_target):
    response = await member_client.get("/comments", params=comment_target | {"targetType": "device"})

    assert response.status_code == 404


async def test_draft_takes_no_comments(member_client):
    draft = await create_report(member_client, state="draft")

    response = await member_client.post(
        "/comments", json={"targetType": "report", "targetId": draft["id"], "text": "a"}
    )

    assert response.status_code == 403


async def test_edit_does_not_repeat_a_mention(member_client, colleague_client, comment_target):
    comment = await create_comment(colleague_client, comment_target, "@Jun good pace")

    await colleague_client.patch_json(f"/comments/{comment['id']}", {"text": "@Jun great pace"})

    assert len(await member_client.get_items("/notifications", type="mention")) == 1


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_its_author_changes_a_comment(colleague_client, admin_client, comment_target, method):
    comment = await create_comment(colleague_client, comment_target)

    response = await admin_client.request(method, f"/comments/{comment['id']}", json={"text": "Changed"})

    assert response.status_code == 403


async def test_deleted_comment_leaves_no_text_in_notifications(member_client, colleague_client, comment_target):
    comment = await create_comment(colleague_client, comment_target)

    await colleague_client.delete_json(f"/comments/{comment['id']}")

    [notification] = await member_client.get_items("/notifications")
    assert notification["preview"] == ""


async def test_list_query_count_is_constant(member_client, colleague_client, comment_target, count_queries):
    initial_count = await count_queries(member_client, "/comments", **comment_target)
    await create_comment(colleague_client, comment_target)
    await create_comment(member_client, comment_target)

    assert await count_queries(member_client, "/comments", **comment_target) == initial_count
