import asyncio

import pytest
from sqlalchemy import delete

from crewday.api import build_app
from crewday.mail.models import MailDelivery
from crewday.mail.smtp_delivery import MAX_ATTEMPT_COUNT, deliver_outside_mails
from crewday.mail.smtp_message import build_message
from tests.support.clock import advance_clock
from tests.support.company import Company
from tests.support.files import upload_file
from tests.support.mail import create_mail, get_mail, post_mail
from tests.support.media import build_pdf, build_photo, read_photo_location
from tests.support.records import get_refusal, list_notification_titles
from tests.support.smtp import serve_smtp

CARRIER_ADDRESS = "carrier@example.org"
LANDLORD_ADDRESS = "landlord@example.org"


@pytest.fixture
async def smtp_inbox(settings):
    async with serve_smtp(settings) as smtp_inbox:
        yield smtp_inbox
        # The job serves every organization, so a pending delivery would reach the next test's server.
        async with smtp_inbox.context.begin_transaction() as session:
            await session.execute(delete(MailDelivery))


@pytest.fixture
async def company(smtp_inbox):
    return await Company.create(build_app(smtp_inbox.context), smtp_inbox.context)


@pytest.fixture
def receive_message(smtp_inbox):
    """Return a function that sends a mail to an outside address and returns what the SMTP server received."""

    async def send_and_receive(sender, **fields):
        await create_mail(sender, **{"to": [CARRIER_ADDRESS], **fields})
        await run_job(smtp_inbox)
        [message] = smtp_inbox.messages
        return message

    return send_and_receive


async def run_job(smtp_inbox, minutes=0):
    with advance_clock(minutes):
        await deliver_outside_mails(smtp_inbox.context)


async def list_delivery_states(client, mail):
    return [delivery["state"] for delivery in (await get_mail(client, mail))["deliveries"]]


async def test_korean_subject_and_file_name_arrive_intact(member_client, receive_message):
    subject, name, content = (
        "2027년 물류 센터 이전 계약서 검토 요청드립니다 (2차 수정본)",
        "회의록 최종본.pdf",
        build_pdf(),
    )
    file = await upload_file(member_client, content, name)

    message = await receive_message(member_client, subject=subject, fileIds=[file["id"]])

    assert message["Subject"] == subject
    assert [(part.get_filename(), part.get_content()) for part in message.iter_attachments()] == [(name, content)]


async def test_body_is_sent_as_text_and_html(member_client, receive_message):
    body = '<p><strong>견적</strong> <a href="https://example.org/a">quote</a></p><ul><li><p>Dock 3</p></li></ul>'

    message = await receive_message(member_client, body=body)

    text_lines = message.get_body(("plain",)).get_content().splitlines()
    assert text_lines == ["견적 quote (https://example.org/a)", "- Dock 3"]
    assert "<strong>견적</strong>" in message.get_body(("html",)).get_content()


async def test_checklist_state_becomes_a_character(member_client, receive_message):
    body = '<ul data-type="taskList"><li data-checked="true" data-type="taskItem"><p>Sign</p></li></ul>'

    message = await receive_message(member_client, body=body)

    assert "☑ Sign" in message.get_body(("html",)).get_content()


async def test_replies_go_to_email_of_sender(company, receive_message):
    sender = await company.add_member("이서연", loginId="seoyeon")

    message = await receive_message(sender)

    assert message["Reply-To"] == "이서연 <seoyeon@example.com>"


async def test_headers_omit_in_app_addresses(company, receive_message):
    sender = await company.add_member("Noah Weber", email=None)

    message = await receive_message(sender, cc=[sender.member["mailAddress"], "admin@example.com"])

    assert (message["Reply-To"], message["Cc"]) == (None, "admin@example.com")


async def test_encoded_word_in_subject_stays_text(member_client, receive_message):
    subject = "=?utf-8?q?Hello=0D=0AX-Extra:_1?="

    message = await receive_message(member_client, subject=subject)

    assert (message["Subject"], message["X-Extra"]) == (subject, None)


async def test_attached_photo_has_no_location(member_client, receive_message):
    file = await upload_file(member_client, build_photo(has_location=True), "site.jpg")

    message = await receive_message(member_client, fileIds=[file["id"]])

    assert [read_photo_location(part.get_content()) for part in message.iter_attachments()] == [{}]


async def test_members_get_no_smtp_copy(smtp_inbox, member_client, receive_message):
    await receive_message(member_client, cc=["admin@example.com"])

    assert smtp_inbox.recipients == [CARRIER_ADDRESS]


async def test_concurrent_workers_deliver_once(smtp_inbox, member_client):
    await create_mail(member_client, to=[CARRIER_ADDRESS])

    await asyncio.gather(*(deliver_outside_mails(smtp_inbox.context) for _ in range(3)))

    assert smtp_inbox.recipients == [CARRIER_ADDRESS]


async def test_temporary_refusal_retries_that_address_with_same_message_id(smtp_inbox, member_client):
    mail = await create_mail(member_client, to=[CARRIER_ADDRESS, LANDLORD_ADDRESS])
    smtp_inbox.refusals_by_address[LANDLORD_ADDRESS] = "451 Try again later"
    await run_job(smtp_inbox)
    smtp_inbox.refusals_by_address.clear()

    await run_job(smtp_inbox, minutes=2)

    assert smtp_inbox.recipients == [CARRIER_ADDRESS, LANDLORD_ADDRESS]
    assert [message["Message-ID"] for message in smtp_inbox.messages] == [f"<{mail['id']}@localhost>"] * 2


async def test_sender_sees_permanent_refusal(smtp_inbox, member_client):
    mail = await create_mail(member_client, to=[CARRIER_ADDRESS])
    smtp_inbox.refusal = "550 No such user"

    await run_job(smtp_inbox)

    [delivery] = (await get_mail(member_client, mail))["deliveries"]
    assert (delivery["state"], delivery["serverReply"]) == ("refused", "No such user")
    assert (await member_client.get_items("/mails", box="sent"))[0]["hasFailedDelivery"]
    assert len(await list_notification_titles(member_client)) == 1


async def test_delivery_expires_after_last_attempt(smtp_inbox, member_client):
    mail = await create_mail(member_client, to=[CARRIER_ADDRESS])
    smtp_inbox.refusal = "451 Try again later"

    for attempt_index in range(MAX_ATTEMPT_COUNT):
        await run_job(smtp_inbox, minutes=attempt_index * 125)

    assert await list_delivery_states(member_client, mail) == ["expired"]


async def test_server_without_tls_gets_no_mail(smtp_inbox, member_client, monkeypatch):
    monkeypatch.setattr("crewday.core.smtp.LOOPBACK_HOSTS", set())
    mail = await create_mail(member_client, to=[CARRIER_ADDRESS])

    await run_job(smtp_inbox)

    assert smtp_inbox.messages == []
    assert await list_delivery_states(member_client, mail) == ["pending"]


async def test_mail_deleted_from_sent_is_still_delivered(smtp_inbox, member_client):
    mail = await create_mail(member_client, to=[CARRIER_ADDRESS])
    await member_client.delete_json(f"/mails/{mail['id']}")

    await run_job(smtp_inbox)

    assert smtp_inbox.recipients == [CARRIER_ADDRESS]


async def test_recipients_do_not_see_deliveries(member_client, colleague_client):
    mail = await create_mail(member_client, colleague_client, cc=[CARRIER_ADDRESS])

    assert await list_delivery_states(colleague_client, mail) == []


async def test_oversized_attachments_return_422(member_client, monkeypatch):
    monkeypatch.setattr("crewday.mail.validation.MAX_OUTSIDE_MEGABYTES", 0)
    file = await upload_file(member_client)

    response = await post_mail(member_client, to=[CARRIER_ADDRESS], fileIds=[file["id"]])

    assert get_refusal(response) == (422, "mail_outside_too_large")


async def test_mail_that_cannot_be_encoded_does_not_block_later_mail(monkeypatch, member_client, receive_message):
    async def build_message_or_fail(session, mail):
        if mail.subject == "First":
            raise ValueError("subject cannot be encoded")
        return await build_message(session, mail)

    monkeypatch.setattr("crewday.mail.smtp_delivery.build_message", build_message_or_fail)
    await create_mail(member_client, to=[CARRIER_ADDRESS], subject="First")

    assert (await receive_message(member_client, subject="Second"))["Subject"] == "Second"
