import asyncio

import pytest

from tests.support.company import disable_member
from tests.support.files import upload_file
from tests.support.mail import (
    build_mail,
    build_mail_update,
    create_mail,
    get_address,
    get_future_time,
    list_mail_ids,
    post_mail,
    update_mail,
)
from tests.support.records import get_refusal, list_notification_titles


async def test_mail_reaches_to_and_cc(member_client, colleague_client, approver_client):
    mail = await create_mail(member_client, colleague_client, cc=[get_address(approver_client)])

    assert await list_mail_ids(colleague_client, "inbox") == [mail["id"]]
    assert await list_mail_ids(approver_client, "inbox") == [mail["id"]]
    assert await list_mail_ids(member_client, "sent") == [mail["id"]]


async def test_address_repeated_in_another_case_is_one_recipient(member_client, colleague_client):
    mail = await create_mail(member_client, colleague_client, cc=[get_address(colleague_client).upper()])

    assert [(item["member"]["name"], item["isCc"]) for item in mail["recipients"]] == [("Mina Kim", False)]


async def test_member_without_email_receives_mail_at_in_app_address(company, member_client):
    recipient = await company.add_member("Noah Weber", email=None)

    mail = await create_mail(member_client, recipient)

    assert await list_mail_ids(recipient, "inbox") == [mail["id"]]


async def test_concurrent_replays_send_once(member_client, colleague_client):
    body = build_mail(colleague_client)

    await asyncio.gather(*(member_client.post_json("/mails", body) for _ in range(5)))

    assert await list_notification_titles(colleague_client) == ["Mail from Jun Park"]


async def test_replayed_submission_of_draft_sends_once(member_client, colleague_client):
    draft = await create_mail(member_client, colleague_client, isDraft=True)
    body = build_mail_update(draft)

    for _ in range(2):
        await member_client.put_json(f"/mails/{draft['id']}", body)

    assert await list_notification_titles(colleague_client) == ["Mail from Jun Park"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"to": []}, "mail_recipient_required"),
        ({"subject": " "}, "mail_subject_required"),
        ({"cc": ["mina"]}, "mail_address_invalid"),
        ({"cc": ["민아@example.org"]}, "mail_address_invalid"),
        ({"cc": ["nobody@crewday.internal"]}, "mail_address_invalid"),
        ({"cc": ["carrier@example.org"]}, "mail_outside_unavailable"),
    ],
)
async def test_invalid_submission_returns_422(member_client, colleague_client, fields, expected_code):
    response = await post_mail(member_client, colleague_client, **fields)

    assert get_refusal(response) == (422, expected_code)


async def test_disabled_recipient_returns_422(member_client, colleague_client, admin_client):
    await disable_member(admin_client, colleague_client)

    assert get_refusal(await post_mail(member_client, colleague_client)) == (422, "mail_recipient_disabled")


async def test_member_of_other_organization_is_an_outside_address(member_client, other_company):
    other_company_client = await other_company.add_member("Sam Stone")

    response = await post_mail(member_client, other_company_client)

    assert get_refusal(response) == (422, "mail_outside_unavailable")


async def test_draft_keeps_incomplete_content(member_client):
    draft = await create_mail(member_client, to=["min"], subject="", sendAt=get_future_time(1), isDraft=True)

    assert (draft["state"], draft["to"]) == ("draft", ["min"])
    assert await list_mail_ids(member_client, "drafts") == [draft["id"]]


async def test_recipient_removed_from_draft_gets_nothing(member_client, colleague_client, unrelated_client):
    draft = await create_mail(member_client, unrelated_client, isDraft=True)

    await update_mail(member_client, draft, to=[get_address(colleague_client)])

    assert await list_mail_ids(unrelated_client, "inbox") == []


async def test_sent_mail_cannot_be_edited(member_client, colleague_client):
    mail = await create_mail(member_client, colleague_client)

    response = await member_client.put(f"/mails/{mail['id']}", json=build_mail_update(mail))

    assert get_refusal(response) == (409, "mail_already_sent")


async def test_recipient_cannot_edit_mail(member_client, colleague_client):
    mail = await create_mail(member_client, colleague_client)

    response = await colleague_client.put(f"/mails/{mail['id']}", json=build_mail_update(mail))

    assert get_refusal(response) == (403, "mail_not_sender")


async def test_forward_gives_access_to_attachments(member_client, colleague_client, approver_client):
    file = await upload_file(member_client, b"Minutes")
    mail = await create_mail(member_client, colleague_client, fileIds=[file["id"]])

    await create_mail(colleague_client, approver_client, fileIds=mail["fileIds"], forwardedMailId=mail["id"])

    assert (await approver_client.get(f"/files/{file['id']}")).content == b"Minutes"


@pytest.mark.parametrize("field", ["isDraft", "sendAt", "approverId"])
async def test_recipient_finds_no_trace_of_unsent_mail(member_client, colleague_client, approver_client, field):
    value = {"isDraft": True, "sendAt": get_future_time(10), "approverId": approver_client.member_id}[field]
    file = await upload_file(member_client)

    mail = await create_mail(member_client, colleague_client, fileIds=[file["id"]], **{field: value})

    for box in ("inbox", "sent", "scheduled", "awaitingApproval", "drafts"):
        assert await list_mail_ids(colleague_client, box) == []
    assert await colleague_client.get_items("/search", q="lease") == []
    assert await list_notification_titles(colleague_client) == []
    assert (await colleague_client.get(f"/mails/{mail['id']}")).status_code == 404
    assert (await colleague_client.get(f"/files/{file['id']}")).status_code == 404
