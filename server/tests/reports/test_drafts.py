import pytest

from tests.support.files import upload_file
from tests.support.records import get_refusal
from tests.support.reports import build_report, build_report_update, create_report, put_report, update_report


@pytest.fixture
async def saved_draft(member_client, colleague_client):
    return await create_report(member_client, colleague_client, state="draft")


async def test_recipient_finds_no_trace_of_a_draft(colleague_client, saved_draft):
    assert (await colleague_client.get(f"/reports/{saved_draft['id']}")).status_code == 404
    assert await colleague_client.get_items("/reports", box="received") == []
    assert await colleague_client.get_items("/notifications") == []


async def test_recipient_cannot_download_a_drafts_file(member_client, colleague_client, saved_draft):
    file = await upload_file(member_client)
    await update_report(member_client, saved_draft, fileIds=[file["id"]])

    assert (await colleague_client.get(f"/files/{file['id']}")).status_code == 404


async def test_submitting_a_draft_delivers_it_unedited(member_client, colleague_client, saved_draft):
    await update_report(member_client, saved_draft, title="Final", state="submitted")

    [report] = await colleague_client.get_items("/reports", box="received")
    assert (report["title"], report["editedAt"]) == ("Final", None)


async def test_stale_revision_does_not_overwrite(member_client, saved_draft):
    await update_report(member_client, saved_draft, title="From the phone")

    response = await put_report(member_client, saved_draft, title="From the tablet")

    assert get_refusal(response) == (409, "revision_conflict")
    assert (await member_client.get_json(f"/reports/{saved_draft['id']}"))["title"] == "From the phone"


async def test_replayed_update_succeeds_without_undoing_a_later_one(member_client, saved_draft):
    first_update = build_report_update(saved_draft, title="First")
    updated_draft = await member_client.put_json(f"/reports/{saved_draft['id']}", first_update)
    await update_report(member_client, updated_draft, title="Second")

    replay_result = await member_client.put_json(f"/reports/{saved_draft['id']}", first_update)

    assert (replay_result["title"], replay_result["revision"]) == ("Second", 3)


async def test_replayed_create_does_not_restore_a_deleted_draft(member_client, saved_draft):
    await member_client.delete_json(f"/reports/{saved_draft['id']}")

    await member_client.post("/reports", json=build_report(id=saved_draft["id"], state="draft"))

    assert await member_client.get_items("/reports") == []


async def test_submitted_report_cannot_be_deleted(member_client):
    report = await create_report(member_client)

    assert (await member_client.delete(f"/reports/{report['id']}")).status_code == 409


async def test_submitted_report_cannot_become_a_draft(member_client):
    report = await create_report(member_client)

    assert (await put_report(member_client, report, state="draft")).status_code == 409
