"""Extreme values in each field of each route."""

import json
from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import replace
from uuid import uuid4

import pytest

from tests.routes.openapi import get_input_fields, get_operation
from tests.routes.table import PUBLIC_LINES, ROUTES, Route, get_route_line

INVALID_VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"],
}
BOUNDARY_VALUES_BY_TYPE = {
    "date": ["1970-01-01", "2199-12-31"],
    "date-time": ["1970-01-01T00:00:00+14:00", "2199-12-31T23:59:59-12:00"],
    "integer": [-1, 2**31, 2**64],
    "number": [-1, 1e308],
}
CURSOR_VALUES = ["a\0", 2**64, None]


def get_fields(route):
    fields = get_input_fields(get_operation(route.line))
    return {name: schema for name, schema in fields.items() if schema.get("format") != "binary"}


def list_invalid_values(schema, is_json):
    if "format" in schema or schema.get("type") != "string":
        return INVALID_VALUES_BY_FORMAT.get(schema.get("format"), [])
    # A URL or a form is UTF-8, which cannot hold a lone surrogate.
    return ["a\0b" * 4, "a\ud800b" * 4] if is_json else ["a\0b"]


def build_oversized_value(schema):
    """Return the limit of the field and a value just above it, or None."""
    if limit := schema.get("maxLength"):
        return limit, "a" * (limit + 1)
    if limit := schema.get("maxItems"):
        return limit, [str(uuid4()) for _ in range(limit + 1)]
    return None


def list_boundary_fields(route):
    return [
        {name: value}
        for name, schema in get_fields(route).items()
        for value in BOUNDARY_VALUES_BY_TYPE.get(schema.get("format") or schema.get("type"), [])
    ]


ROUTES_WITH_FIELDS = [
    route for route in [*ROUTES, *map(Route, PUBLIC_LINES)] if get_fields(route) and not route.line.startswith("DELETE")
]


async def send_fields(records, route, fields):
    arguments = await records.build_arguments(replace(route, body=(route.body or {}) | fields))
    if "json" in arguments:
        # httpx cannot encode a lone surrogate, and `json.dumps` escapes it.
        arguments |= {"content": json.dumps(arguments.pop("json")), "headers": {"Content-Type": "application/json"}}
    return await (await records.get_client(route.actor)).request(**arguments)


@pytest.mark.parametrize("route", ROUTES_WITH_FIELDS, ids=get_route_line)
async def test_nul_lone_surrogate_and_extreme_date_get_a_field_error(route, shared_records):
    is_json = not (route.file or route.line.startswith("GET"))
    for name, schema in get_fields(route).items():
        item_values = [[value] for value in list_invalid_values(schema.get("items", {}), is_json)]
        for value in list_invalid_values(schema, is_json) + item_values:
            response = await send_fields(shared_records, route, {name: value})

            assert response.status_code == 422, f"{name}={value!r}"
            assert name in response.json().get("fieldErrors", {}), f"{name}={value!r}"


@pytest.mark.parametrize("route", ROUTES_WITH_FIELDS, ids=get_route_line)
async def test_value_above_a_limit_gets_a_field_error_that_names_it(route, shared_records):
    for name, schema in get_fields(route).items():
        if oversized_value := build_oversized_value(schema):
            limit, value = oversized_value

            response = await send_fields(shared_records, route, {name: value})

            assert f"{limit:,}" in response.json()["fieldErrors"][name], name


@pytest.mark.parametrize("route", list(filter(list_boundary_fields, ROUTES_WITH_FIELDS)), ids=get_route_line)
async def test_boundary_date_or_number_causes_no_server_error(route, records):
    for fields in list_boundary_fields(route):
        assert (await send_fields(records, route, fields)).status_code < 500, fields


@pytest.mark.parametrize("sort", ["name", "newest", "largest"])
async def test_cursor_with_an_extreme_value_is_refused(records, sort):
    route = Route("GET /folders/{folder}/entries", {"sort": sort, "limit": 1})
    for _ in range(2):
        await records.create_record("folder_file")
    sort_values = json.loads(urlsafe_b64decode((await records.fetch_json(route))["nextCursor"]))

    for index in range(len(sort_values)):
        for value in CURSOR_VALUES:
            cursor = urlsafe_b64encode(json.dumps([*sort_values[:index], value, *sort_values[index + 1 :]]).encode())
            response = await send_fields(records, route, {"cursor": cursor.decode()})

            assert response.json().get("code") == "invalid_cursor", f"index={index} value={value!r}"
