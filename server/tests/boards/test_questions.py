import asyncio

import pytest

from tests.support.boards import create_board, create_post, get_post, list_post_titles
from tests.support.records import build_comment


@pytest.fixture
async def board(admin_client):
    return await create_board(admin_client, "qa")


@pytest.fixture
async def answer_comment(colleague_client, post):
    return await colleague_client.post_json("/comments", build_comment("post", post, "@Jun ask the IT desk."))


async def accept_answer(client, post, comment_id):
    return await client.put(f"/posts/{post['id']}/accepted-answer", json={"commentId": comment_id})


async def test_question_carries_accepted_answer(member_client, post, answer_comment):
    question = (await accept_answer(member_client, post, answer_comment["id"])).json()

    assert question["acceptedCommentId"] == answer_comment["id"]
    assert question["acceptedAnswer"]["text"] == answer_comment["text"]
    assert question["acceptedAnswer"]["mentions"] == [member_client.member_id]


async def test_filters_separate_open_and_answered_questions(member_client, board, post, answer_comment):
    await create_post(member_client, board, title="Still open")
    await accept_answer(member_client, post, answer_comment["id"])

    assert await list_post_titles(member_client, board, filter="open") == ["Still open"]
    assert await list_post_titles(member_client, board, filter="answered") == [post["title"]]


async def test_repeated_acceptance_notifies_answerer_once(member_client, colleague_client, post, answer_comment):
    await asyncio.gather(*(accept_answer(member_client, post, answer_comment["id"]) for _ in range(2)))

    titles = [item["title"] for item in await colleague_client.get_items("/notifications")]
    assert titles == ["Jun Park accepted your answer"]


async def test_only_asker_accepts(admin_client, post, answer_comment):
    assert (await accept_answer(admin_client, post, answer_comment["id"])).status_code == 403


async def test_answer_to_another_question_returns_422(member_client, board, answer_comment):
    other_question = await create_post(member_client, board)

    assert (await accept_answer(member_client, other_question, answer_comment["id"])).status_code == 422


async def test_comment_on_general_post_cannot_be_accepted(admin_client):
    post = await create_post(admin_client, await create_board(admin_client))
    comment = await admin_client.post_json("/comments", build_comment("post", post))

    assert (await accept_answer(admin_client, post, comment["id"])).json()["code"] == "post_not_question"


async def test_asker_reopens_question(member_client, post, answer_comment):
    await accept_answer(member_client, post, answer_comment["id"])

    assert (await accept_answer(member_client, post, None)).json()["acceptedAnswer"] is None


async def test_deleting_accepted_answer_reopens_question(member_client, colleague_client, post, answer_comment):
    await accept_answer(member_client, post, answer_comment["id"])

    await colleague_client.delete_json(f"/comments/{answer_comment['id']}")

    assert (await get_post(member_client, post))["acceptedCommentId"] is None


async def test_answered_question_can_be_deleted(member_client, post, answer_comment):
    await accept_answer(member_client, post, answer_comment["id"])

    assert (await member_client.delete(f"/posts/{post['id']}")).status_code == 204
