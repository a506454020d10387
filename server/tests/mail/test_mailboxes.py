import asyncio

import pytest
from sqlalchemy import select

from crewday.files.models import Attachment
from crewday.mail.models import Mail
from tests.support.files import upload_file
from tests.support.mail import build_mail, create_mail, get_future_time, get_mail, list_mail_ids
from tests.support.records import get_refusal


@pytest.fixture
async def sent_mail(member_client, colleague_client):
    file = await upload_file(member_client, name="floorplan.txt")
    return await create_mail(member_client, colleague_client, fileIds=[file["id"]])


async def mark_read(client, mail, *, is_read=True):
    await client.post_json(f"/mails/{mail['id']}/read", {"isRead": is_read})


async def fill_boxes(member_client, colleague_client):
    await create_mail(colleague_client, member_client)
    await create_mail(member_client, colleague_client)
    await create_mail(member_client, colleague_client, isDraft=True)
    await create_mail(member_client, colleague_client, sendAt=get_future_time(10))
    await create_mail(member_client, colleague_client, approverId=colleague_client.member_id)
    await create_mail(colleague_client, member_client, approverId=member_client.member_id)


async def test_read_mark_clears_mail_and_notification(colleague_client, sent_mail):
    await mark_read(colleague_client, sent_mail)

    assert not (await get_mail(colleague_client, sent_mail))["isUnread"]
    assert [item["read"] for item in await colleague_client.get_items("/notifications")] == [True]


async def test_mail_can_be_marked_unread_again(colleague_client, sent_mail):
    await mark_read(colleague_client, sent_mail)

    await mark_read(colleague_client, sent_mail, is_read=False)

    assert (await get_mail(colleague_client, sent_mail))["isUnread"]


async def test_overview_counts_each_box(member_client, colleague_client):
    await fill_boxes(member_client, colleague_client)

    assert await member_client.get_json("/mails/overview") == {
        "unreadCount": 1,
        "scheduledCount": 1,
        "awaitingApprovalCount": 2,
        "toApproveCount": 1,
        "draftCount": 1,
        "canSendOutside": False,
    }


async def test_sent_list_names_recipients(member_client, sent_mail):
    items = await member_client.get_items("/mails", box="sent")

    assert [(item["id"], item["recipientNames"]) for item in items] == [(sent_mail["id"], ["Mina Kim"])]


async def test_inbox_pages_newest_first(member_client, colleague_client, sent_mail):
    newer_mail = await create_mail(member_client, colleague_client)

    first_page = await colleague_client.get_json("/mails", limit=1)
    second_page = await colleague_client.get_json("/mails", limit=1, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == [newer_mail["id"], sent_mail["id"]]


@pytest.mark.parametrize("term", ["lease", "landlord", "floorplan"])
async def test_search_finds_subject_body_and_file_name(colleague_client, sent_mail, term):
    results = await colleague_client.get_items("/search", q=term, scope="mail")

    assert [result["sourceId"] for result in results] == [sent_mail["id"]]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/cancel"), ("POST", "/approve")])
async def test_mail_is_404_without_access(unrelated_client, admin_client, other_company, sent_mail, method, suffix):
    for client in (unrelated_client, admin_client, other_company.admin_client):
        assert (await client.request(method, f"/mails/{sent_mail['id']}{suffix}")).status_code == 404


async def test_deleted_copy_leaves_inbox_search_and_files(colleague_client, sent_mail):
    await colleague_client.delete_json(f"/mails/{sent_mail['id']}")

    assert await list_mail_ids(colleague_client, "inbox") == []
    assert await colleague_client.get_items("/search", q="lease") == []
    assert (await colleague_client.get(f"/files/{sent_mail['fileIds'][0]}")).status_code == 404


async def test_recipient_keeps_mail_that_sender_deletes(member_client, colleague_client, sent_mail):
    await member_client.delete_json(f"/mails/{sent_mail['id']}")

    assert await list_mail_ids(member_client, "sent") == []
    assert await list_mail_ids(colleague_client, "inbox") == [sent_mail["id"]]


async def test_deleting_last_copy_erases_mail(context, member_client, colleague_client, sent_mail):
    await asyncio.gather(
        *(client.delete_json(f"/mails/{sent_mail['id']}") for client in (member_client, colleague_client))
    )

    async with context.open_read_session() as session:
        assert await session.get(Mail, sent_mail["id"]) is None
        assert await session.scalar(select(Attachment).filter_by(target_id=sent_mail["id"])) is None


async def test_draft_deletion_keeps_mail_that_was_sent(member_client, sent_mail):
    response = await member_client.delete(f"/mails/{sent_mail['id']}", params={"isDraft": True})

    assert get_refusal(response) == (409, "mail_already_sent")


async def test_replay_does_not_restore_deleted_draft(member_client):
    body = build_mail(isDraft=True)
    await member_client.post_json("/mails", body)
    await member_client.delete_json(f"/mails/{body['id']}")

    assert (await member_client.post("/mails", json=body)).status_code == 404


@pytest.mark.parametrize("box", ["inbox", "sent", "scheduled", "awaitingApproval", "drafts"])
async def test_list_query_count_is_constant(member_client, colleague_client, count_queries, box):
    initial_count = await count_queries(member_client, "/mails", box=box)

    await fill_boxes(member_client, colleague_client)

    assert await count_queries(member_client, "/mails", box=box) == initial_count
