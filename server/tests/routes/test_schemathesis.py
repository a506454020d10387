"""Requests generated from the OpenAPI document, sent to real records of a server in this process."""

import asyncio
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from tests.routes.openapi import DOCUMENT, get_operation
from tests.routes.records import PLACEHOLDER_PATTERN
from tests.routes.references import get_references
from tests.routes.table import PUBLIC_LINES, ROUTES, Route, get_route_line

EXAMPLES_PER_ROUTE = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "6"))
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]
REQUEST_TIMEOUT_SECONDS = 120


def run_generated_cases(strategy, id_fields, **call_options):
    @seed(1)
    @settings(
        max_examples=EXAMPLES_PER_ROUTE,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def check_case(case):
        # A random id would end nearly every request at the first lookup.
        for fields in (case.body, case.query):
            if isinstance(fields, dict):
                fields.update({name: value for name, value in id_fields.items() if fields.get(name)})
        case.call_and_validate(checks=CHECKS, timeout=REQUEST_TIMEOUT_SECONDS, **call_options)

    check_case()


@pytest.mark.parametrize("route", [*ROUTES, *map(Route, PUBLIC_LINES)], ids=get_route_line)
async def test_generated_requests_get_documented_responses(route, records, server_address):
    operation = SCHEMA.find_operation_by_id(get_operation(route.line)["operationId"])
    if route.lists:
        await records.get_value(route.lists)
    path_values = [await records.get_value(name) for name in PLACEHOLDER_PATTERN.findall(route.line)]
    path_parameters = dict(zip(PLACEHOLDER_PATTERN.findall(operation.path), path_values, strict=True))
    references = {name: value for name, value in get_references(route).items() if name != "id"}
    client = await records.get_client(route.actor)

    # Schemathesis is synchronous, and the server needs this thread's event loop.
    await asyncio.to_thread(
        run_generated_cases,
        operation.as_strategy(path_parameters=path_parameters),
        await records.resolve_placeholders(references),
        base_url=f"http://{server_address}",
        headers={"Authorization": f"Bearer {client.token}"},
    )
