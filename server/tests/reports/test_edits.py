import pytest

from tests.support.files import upload_file
from tests.support.reports import create_report, put_report, read_report, update_report


@pytest.fixture
async def sent_report(member_client, colleague_client):
    submitted_report = await create_report(member_client, colleague_client)
    await read_report(colleague_client, submitted_report)
    return submitted_report


async def test_edit_marks_the_report_edited_and_unread(member_client, colleague_client, sent_report):
    await update_report(member_client, sent_report, body="<p>Corrected</p>")

    edited_report = await colleague_client.get_json(f"/reports/{sent_report['id']}")
    assert edited_report["editedAt"] is not None
    assert edited_report["isUnread"] is True


async def test_earlier_version_stays_readable(member_client, colleague_client, sent_report):
    await update_report(member_client, sent_report, body="<p>Corrected</p>")

    [version] = await colleague_client.get_items(f"/reports/{sent_report['id']}/versions")
    assert (version["version"], version["body"]) == (1, sent_report["body"])


async def test_file_of_an_earlier_version_stays_readable(member_client, colleague_client):
    file = await upload_file(member_client)
    sent_report = await create_report(member_client, colleague_client, fileIds=[file["id"]])

    await update_report(member_client, sent_report, fileIds=[])

    assert (await colleague_client.get(f"/files/{file['id']}")).status_code == 200


async def test_save_without_a_change_keeps_the_report_read(member_client, colleague_client, sent_report):
    saved_report = await update_report(member_client, sent_report)

    assert (saved_report["editedAt"], saved_report["readBy"]) == (None, [colleague_client.member_id])


async def test_attachment_that_follows_makes_it_unread_but_not_edited(member_client, sent_report):
    file = await upload_file(member_client)

    completed_report = await update_report(member_client, sent_report, fileIds=[file["id"]])

    assert (completed_report["editedAt"], completed_report["readBy"]) == (None, [])


async def test_read_mark_of_an_earlier_version_leaves_the_edit_unread(member_client, colleague_client, sent_report):
    await update_report(member_client, sent_report, body="<p>Corrected</p>")

    await read_report(colleague_client, sent_report)

    assert (await colleague_client.get_json(f"/reports/{sent_report['id']}"))["isUnread"] is True


async def test_removed_recipient_loses_the_report_and_its_notification(member_client, colleague_client, sent_report):
    await update_report(member_client, sent_report, recipientIds=[])

    assert (await colleague_client.get(f"/reports/{sent_report['id']}")).status_code == 404
    assert await colleague_client.get_items("/notifications") == []


async def test_recipient_cannot_edit(colleague_client, sent_report):
    assert (await put_report(colleague_client, sent_report, title="Changed")).status_code == 403


async def test_added_recipient_cannot_read_earlier_versions(member_client, unrelated_client, sent_report):
    await update_report(member_client, sent_report, body="<p>Redacted</p>", recipientIds=[unrelated_client.member_id])

    assert await unrelated_client.get_items(f"/reports/{sent_report['id']}/versions") == []


async def test_added_recipient_cannot_download_a_removed_file(member_client, colleague_client, unrelated_client):
    file = await upload_file(member_client)
    sent_report = await create_report(member_client, colleague_client, fileIds=[file["id"]])

    await update_report(member_client, sent_report, fileIds=[], recipientIds=[unrelated_client.member_id])

    assert (await unrelated_client.get(f"/files/{file['id']}")).status_code == 404


async def test_adding_a_recipient_keeps_the_report_read(member_client, colleague_client, unrelated_client, sent_report):
    recipient_ids = [colleague_client.member_id, unrelated_client.member_id]

    saved_report = await update_report(member_client, sent_report, recipientIds=recipient_ids)

    assert saved_report["readBy"] == [colleague_client.member_id]
