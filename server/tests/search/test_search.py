from datetime import timedelta

import pytest
import time_machine

from tests.support.company import Company
from tests.support.files import upload_file
from tests.support.reports import create_report, update_report


def get_matches(segments):
    return [segment["text"] for segment in segments if segment["isMatch"]]


def join_segments(segments):
    return "".join(segment["text"] for segment in segments)


async def search_titles(client, query, **options):
    return [join_segments(result["title"]) for result in await client.get_items("/search", q=query, **options)]


@pytest.mark.parametrize(
    ("title", "query", "expected_matches"),
    [
        ("Budget plan", "budg", ["Budg"]),
        ("Budget plan", "plan BUDGET", ["Budget", "plan"]),
        ("내년예산안을 검토", "예산", ["예산"]),
        ("Café order", "cafe", ["Café"]),
        ("budget_plan-v2.xlsx", "plan", ["plan"]),
        ("Große Straße", "strasse", ["Straße"]),
        ("来年度の予算案", "予算", ["予算"]),
        ("Plan the airplane", "plan", ["Plan"]),
    ],
)
async def test_query_is_found_and_highlighted(member_client, title, query, expected_matches):
    await create_report(member_client, title=title)

    [result] = await member_client.get_items("/search", q=query)

    assert (join_segments(result["title"]), get_matches(result["title"])) == (title, expected_matches)


@pytest.mark.parametrize("query", ["budget forecast", "udget", "예산안", "!?", "%%"])
async def test_query_without_a_match_finds_nothing(member_client, query):
    await create_report(member_client, title="Budget 예산 산안")

    assert await search_titles(member_client, query) == []


async def test_query_needs_two_characters(member_client):
    response = await member_client.get("/search", params={"q": " a "})

    assert (response.status_code, response.json()["message"]) == (422, "Enter at least 2 characters.")


async def test_snippet_separates_list_items(member_client):
    await create_report(member_client, body="<ul><li><p>Sent the budget</p></li><li><p>Counted aisle 1</p></li></ul>")

    [result] = await member_client.get_items("/search", q="budget")

    assert join_segments(result["snippet"]) == "Sent the budget · Counted aisle 1"


async def test_snippet_shows_the_text_around_the_match(member_client):
    await create_report(member_client, body=f"<p>{'filler ' * 100}the budget holds{' filler' * 100}</p>")

    [result] = await member_client.get_items("/search", q="budget")

    assert join_segments(result["snippet"]).startswith("…filler filler filler the budget holds")
    assert get_matches(result["snippet"]) == ["budget"]


async def test_attachment_name_finds_its_record(member_client):
    file = await upload_file(member_client, name="budget_plan-v2.txt")
    await create_report(member_client, title="With a file", fileIds=[file["id"]])

    assert await search_titles(member_client, "plan") == ["With a file"]


async def test_comment_finds_its_record_after_an_edit(member_client):
    report = await create_report(member_client)
    await member_client.post_json("/comments", {"targetType": "report", "targetId": report["id"], "text": "Forklift"})

    await update_report(member_client, report, title="Edited")

    assert await search_titles(member_client, "forklift") == ["Edited"]


async def test_edit_removes_the_old_words(member_client):
    report = await create_report(member_client, title="Budget")

    await update_report(member_client, report, title="Forecast")

    assert await search_titles(member_client, "budget") == []


async def test_only_members_with_access_find_a_record(member_client, colleague_client, admin_client, other_company):
    await create_report(member_client, colleague_client, title="Budget")

    assert await search_titles(colleague_client, "budget") == ["Budget"]
    assert await search_titles(admin_client, "budget") == []
    assert await search_titles(other_company.admin_client, "budget") == []


@pytest.mark.parametrize(("scope", "expected_titles"), [("all", ["Budget"]), ("report", ["Budget"]), ("mail", [])])
async def test_scope_filter(member_client, scope, expected_titles):
    await create_report(member_client, title="Budget")

    assert await search_titles(member_client, "budget", scope=scope) == expected_titles


async def test_pages_run_newest_first_across_quarters(app, context):
    with time_machine.travel("2026-06-01T12:00Z") as clock:
        client = (await Company.create(app, context)).admin_client
        for index in range(25):
            clock.shift(timedelta(days=10))
            await create_report(client, title=f"Budget {index}")

        pages = [await client.get_json("/search", q="budget", page=page) for page in (1, 2)]

    titles = [join_segments(result["title"]) for page in pages for result in page["items"]]
    assert titles == [f"Budget {index}" for index in reversed(range(25))]
    assert [(len(page["items"]), page["hasMore"]) for page in pages] == [(20, True), (5, False)]


async def test_query_count_is_constant(member_client, count_queries):
    initial_count = await count_queries(member_client, "/search", q="rack")
    for _ in range(3):
        await create_report(member_client)

    assert await count_queries(member_client, "/search", q="rack") == initial_count
