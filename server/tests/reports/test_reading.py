import pytest

from tests.support.files import upload_file, upload_photo
from tests.support.reports import create_report, read_report


async def list_received_titles(client, **filters):
    return [report["title"] for report in await client.get_items("/reports", box="received", **filters)]


@pytest.mark.parametrize("path", ["", "/versions"])
async def test_only_author_and_recipients_can_read(member_client, unrelated_client, admin_client, other_company, path):
    report = await create_report(member_client)

    for client in (unrelated_client, admin_client, other_company.admin_client):
        assert (await client.get(f"/reports/{report['id']}{path}")).status_code == 404


async def test_author_sees_who_has_read_it(member_client, colleague_client, admin_client):
    report = await create_report(member_client, colleague_client, admin_client)

    await read_report(colleague_client, report)

    recipients = (await member_client.get_json(f"/reports/{report['id']}"))["recipients"]
    read_states = [(recipient["member"]["name"], recipient["readAt"] is not None) for recipient in recipients]
    assert read_states == [("Mina Kim", True), ("Ada Admin", False)]


async def test_prefetching_a_report_does_not_mark_it_read(member_client, colleague_client):
    report = await create_report(member_client, colleague_client)

    await colleague_client.get_json(f"/reports/{report['id']}")

    assert (await colleague_client.get_json("/reporting/overview"))["unreadIds"] == [report["id"]]


async def test_unread_list_has_the_detail_of_each_unread_report(member_client, colleague_client):
    unread_report = await create_report(member_client, colleague_client)
    await read_report(colleague_client, await create_report(member_client, colleague_client))

    reports = await colleague_client.get_items("/reports/unread")

    assert reports == [await colleague_client.get_json(f"/reports/{unread_report['id']}")]


async def test_reading_marks_the_notification_read(member_client, colleague_client):
    report = await create_report(member_client, colleague_client)

    await read_report(colleague_client, report)

    assert await colleague_client.get_items("/notifications", unread=True) == []


async def test_received_pages_are_ordered_by_report_date(member_client, colleague_client):
    for date in ("2026-06-02", "2026-06-03", "2026-06-01"):
        await create_report(member_client, colleague_client, date=date, title=date)

    first_page = await colleague_client.get_json("/reports", box="received", limit=1)
    later_titles = await list_received_titles(colleague_client, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["title"], *later_titles] == ["2026-06-03", "2026-06-02", "2026-06-01"]


async def test_row_carries_counts_and_at_most_three_thumbnails(member_client):
    files = [await upload_file(member_client), *[await upload_photo(member_client) for _ in range(4)]]
    file_ids = [file["id"] for file in files]
    await create_report(member_client, fileIds=file_ids)

    [row] = await member_client.get_items("/reports")

    assert (row["attachmentCount"], row["photoCount"], row["videoCount"]) == (5, 4, 0)
    assert [thumbnail["id"] for thumbnail in row["thumbnails"]] == file_ids[1:4]


async def test_preview_omits_template_headings(member_client):
    await create_report(member_client, body="<h3>Done today</h3><ul><li><p>Counted <em>bay</em> C.</p></li></ul>")

    [row] = await member_client.get_items("/reports")

    assert row["preview"] == "Counted bay C."


async def test_preview_separates_list_items(member_client):
    await create_report(member_client, body="<ul><li><p>Aisle 7</p></li><li><p>Aisle 8</p></li></ul>")

    [row] = await member_client.get_items("/reports")

    assert row["preview"] == "Aisle 7 · Aisle 8"


@pytest.mark.parametrize(
    ("filters", "expected_titles"),
    [
        ({"unread": True}, ["Unread"]),
        ({"type": "daily"}, ["Read"]),
        ({"start": "2026-06-02"}, ["Unread"]),
        ({"end": "2026-06-01"}, ["Read"]),
    ],
)
async def test_received_filter(member_client, colleague_client, filters, expected_titles):
    first_report = await create_report(member_client, colleague_client, title="Read", type="daily", date="2026-06-01")
    await read_report(colleague_client, first_report)
    await create_report(member_client, colleague_client, title="Unread", date="2026-06-02")

    assert await list_received_titles(colleague_client, **filters) == expected_titles


async def test_author_filter(member_client, unrelated_client, colleague_client):
    await create_report(member_client, colleague_client, title="From Jun")
    await create_report(unrelated_client, colleague_client, title="From Leo")

    assert await list_received_titles(colleague_client, authorId=member_client.member_id) == ["From Jun"]


async def test_department_filter_includes_subdepartments(company, member_client, colleague_client):
    parent_id = await company.add_department("Operations")
    author = await company.add_member("Ana Silva", deptId=await company.add_department("Logistics", parent_id))
    await create_report(author, colleague_client, title="From Logistics")
    await create_report(member_client, colleague_client, title="From elsewhere")

    assert await list_received_titles(colleague_client, deptId=parent_id) == ["From Logistics"]


@pytest.mark.parametrize("box", ["mine", "received"])
async def test_list_query_count_is_constant(member_client, colleague_client, count_queries, box):
    initial_count = await count_queries(member_client, "/reports", box=box)
    for _ in range(3):
        await create_report(member_client, colleague_client)
        await create_report(colleague_client, member_client)

    assert await count_queries(member_client, "/reports", box=box) == initial_count
