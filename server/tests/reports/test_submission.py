import asyncio

import pytest
import time_machine

from tests.support.files import upload_photo
from tests.support.records import get_refusal
from tests.support.reports import build_report, create_report
from tests.support.sockets import record_frames


async def test_recipient_reads_a_submitted_report_with_its_photo(member_client, colleague_client):
    photo = await upload_photo(member_client)
    created = await create_report(
        member_client, colleague_client, fileIds=[photo["id"]], captions={photo["id"]: "Bay C"}
    )

    report = await colleague_client.get_json(f"/reports/{created['id']}")

    assert (report["author"]["name"], report["body"]) == ("Jun Park", "<p>Aisles 7 to 9 are done.</p>")
    assert [(item["id"], item["caption"]) for item in report["attachments"]] == [(photo["id"], "Bay C")]
    assert (await colleague_client.get(f"/files/{photo['id']}")).status_code == 200


async def test_submission_notifies_only_the_recipients(member_client, colleague_client, unrelated_client):
    report = await create_report(member_client, colleague_client, member_client)

    [notification] = await colleague_client.get_items("/notifications")
    assert (notification["title"], notification["sourceId"]) == ("Jun Park sent a report", report["id"])
    assert await member_client.get_items("/notifications") == []
    assert await unrelated_client.get_items("/notifications") == []


async def test_submission_updates_the_recipients_open_lists(context, member_client, colleague_client):
    with record_frames(context, colleague_client) as frames:
        await create_report(member_client, colleague_client)

    assert {"type": "records.changed", "data": {"resource": "reports"}} in frames


async def test_daily_reports_of_one_date_share_a_notification(member_client, unrelated_client, colleague_client):
    await create_report(member_client, colleague_client, type="daily")
    await create_report(unrelated_client, colleague_client, type="daily")

    [notification] = await colleague_client.get_items("/notifications")

    assert notification["title"] == "2 daily reports arrived"


async def test_mention_in_the_body_notifies_that_recipient(member_client, colleague_client):
    report = await create_report(member_client, colleague_client, body="<p>@Mina please check bay C.</p>")

    [mention] = await colleague_client.get_items("/notifications", type="mention")

    assert mention["sourceId"] == report["id"]


async def test_five_concurrent_submits_store_one_report_and_one_notification(member_client, colleague_client):
    body = build_report(colleague_client)

    await asyncio.gather(*(member_client.post_json("/reports", body) for _ in range(5)))

    assert len(await colleague_client.get_items("/reports", box="received")) == 1
    assert len(await colleague_client.get_items("/notifications")) == 1


async def test_id_of_another_members_report_is_refused(member_client, unrelated_client):
    report = await create_report(member_client)

    response = await unrelated_client.post("/reports", json=build_report(id=report["id"]))

    assert get_refusal(response) == (409, "id_conflict")


async def test_submission_needs_a_title(member_client):
    response = await member_client.post("/reports", json=build_report(title="  "))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["title"])


async def test_recipient_in_another_organization_is_refused(member_client, other_company):
    response = await member_client.post("/reports", json=build_report(other_company.admin_client, state="draft"))

    assert get_refusal(response) == (422, "member_unavailable")


@pytest.mark.parametrize(("date", "expected_status"), [("2026-06-02", 201), ("2026-06-03", 422)])
async def test_date_may_be_today_in_seoul_but_not_later(member_client, date, expected_status):
    with time_machine.travel("2026-06-02T08:30+09:00"):
        response = await member_client.post("/reports", json=build_report(date=date))

    assert response.status_code == expected_status


async def test_body_is_sanitized(member_client):
    report = await create_report(member_client, body="<p>Done<script>alert(1)</script></p>")

    assert report["body"] == "<p>Done</p>"
