import pytest

from crewday.search.models import SearchScope
from tests.search.scenario import KEYWORDS, Scenario
from tests.search.scenario_actions import CHANGE_WEIGHTS, create_record

RECORDS_PER_SCOPE = 4
ROUND_COUNT = 3
CHANGES_PER_ROUND = 25


async def search_all_pages(client, keyword):
    results, page_number, has_more = [], 1, True
    while has_more:
        page = await client.get_json("/search", q=keyword, page=page_number)
        results += [(item["scope"], item["sourceId"]) for item in page["items"]]
        page_number, has_more = page_number + 1, page["hasMore"]
    return results


async def assert_results_equal_readable_records(scenario, client):
    readable_records = [record for record in scenario.records if await record.fetch_view(client)]
    for keyword in KEYWORDS:
        expected_results = [(record.scope, record.id) for record in readable_records if record.keyword == keyword]
        assert sorted(await search_all_pages(client, keyword)) == sorted(expected_results), client.login_id


@pytest.mark.parametrize("seed", range(3))
async def test_matching_record_is_found_exactly_when_member_can_read_it(company, other_company, seed):
    scenario = await Scenario.create(company, seed)
    for scope in SearchScope:
        while sum(record.scope == scope for record in scenario.records) < RECORDS_PER_SCOPE:
            await create_record(scenario, scope.value)

    for _ in range(ROUND_COUNT):
        for apply_change in scenario.random.choices(list(CHANGE_WEIGHTS), CHANGE_WEIGHTS.values(), k=CHANGES_PER_ROUND):
            await apply_change(scenario)
        for client in [*scenario.members, other_company.admin_client]:
            await assert_results_equal_readable_records(scenario, client)
