import pytest

from tests.routes.table import ROUTES, get_route_line
from tests.support.database import record_statements

LIST_ROUTES = [route for route in ROUTES if route.lists and route.line.startswith("GET")]


@pytest.mark.parametrize("route", LIST_ROUTES, ids=get_route_line)
async def test_query_count_does_not_grow_with_row_count(route, records, context):
    async def count_rows_and_queries():
        with record_statements(context) as statements:
            body = (await client.request(**arguments)).raise_for_status().json()
        return sum(len(value) for value in body.values() if isinstance(value, list)), len(statements)

    await records.get_value(route.lists)
    client = await records.get_client(route.actor)
    arguments = await records.build_arguments(route)
    initial_row_count, initial_query_count = await count_rows_and_queries()

    await records.create_record(route.lists)

    row_count, query_count = await count_rows_and_queries()
    assert row_count > initial_row_count
    assert query_count == initial_query_count
