"""The table must keep up with the API, because the other tests of this directory are generated from it."""

from tests.routes.openapi import OPERATIONS, contains_id, get_body_fields, get_input_fields, normalize_line
from tests.routes.references import get_references
from tests.routes.table import PUBLIC_LINES, ROUTES

# The items of these come from tzdata and from a file, not from table rows.
LISTS_WITHOUT_ROWS = {"GET /time-zones", "GET /mails/{}/files/{}/pages"}


def test_table_has_every_route():
    lines = [*PUBLIC_LINES, *(route.line for route in ROUTES)]

    assert set(map(normalize_line, lines)) == set(OPERATIONS)


def test_table_has_every_id_field():
    id_fields = {
        (line, name)
        for line, operation in OPERATIONS.items()
        for name, schema in get_input_fields(operation).items()
        if contains_id(schema) and name != "mutationId"
    }

    assert (
        id_fields - {(normalize_line(route.line), name) for route in ROUTES for name in get_references(route)} == set()
    )


def test_table_names_the_record_of_every_list_route():
    list_lines = {
        line
        for line, operation in OPERATIONS.items()
        if line.startswith("GET") and "items" in get_body_fields(operation["responses"]["200"])
    }

    assert list_lines - {normalize_line(route.line) for route in ROUTES if route.lists} - LISTS_WITHOUT_ROWS == set()
