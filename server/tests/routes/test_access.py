from dataclasses import replace

import pytest

from tests.routes.records import MEMBER_ROLES, Records
from tests.routes.references import get_record_names, get_references
from tests.routes.table import ALLOWED, ISOLATED, ROUTES, get_route_line
from tests.support.company import Company

COMPANY_WIDE_RECORDS = {*MEMBER_ROLES, "department_member", "department", "second_department", "board"}
# An inaccessible id in these fields is not refused but has no effect, like the id of a record that was just deleted.
IGNORED_FIELDS = {"mentions", "boardIds", "forwardedMailId"}
REFUSAL_STATUS_CODES = (403, 404, 409, 422)

REFERENCES = [
    pytest.param(route, name, source, id=f"{route.line} {name} of {source}")
    for route in ROUTES
    for name, value in get_references(route).items()
    for source in ("another organization", "another member")
    if source == "another organization" or not get_record_names(value) & COMPANY_WIDE_RECORDS
]


@pytest.fixture(scope="module")
async def revoked_client(app, context):
    company = await Company.create(app, context)
    client = await company.add_member("Revoked Admin", role="admin")
    await company.revoke_device(client)
    return client


@pytest.fixture(scope="module")
async def records_by_source(app, context, shared_records):
    other_company = await Company.create(app, context)
    return {"another organization": Records(other_company), "another member": Records(shared_records.company)}


async def complete_upload(client, upload_id):
    """The folder of a chunked upload is checked in this last step."""
    await client.request_json("PUT", f"/uploads/{upload_id}/chunks/0", content=b"Minutes")
    return await client.post(f"/uploads/{upload_id}/complete")


def classify_response(response, records):
    if not response.is_success:
        return response.status_code
    return ALLOWED if any(record_id in response.text for record_id in records.ids.values()) else ISOLATED


@pytest.mark.parametrize("route", ROUTES, ids=get_route_line)
async def test_route_admits_only_its_callers(
    route, records, anonymous_client, revoked_client, unrelated_client, admin_client, other_company
):
    if route.lists:
        await records.get_value(route.lists)
    actor_client = await records.get_client(route.actor)
    arguments = await records.build_arguments(route)
    clients = {"foreign_admin": other_company.admin_client, "member": unrelated_client, "admin": admin_client}

    for client, expected_code in ((anonymous_client, "session_expired"), (revoked_client, "device_revoked")):
        response = await client.request(**arguments)
        assert (response.status_code, response.json()["code"]) == (401, expected_code)
    for caller, client in clients.items():
        response = await client.request(**arguments)
        expected = getattr(route.access, caller)
        outcome = ALLOWED if expected == ALLOWED and response.is_success else classify_response(response, records)
        assert outcome == expected, f"{caller}: {response.text[:200]}"
    # One success shows that the refusals were caused by the caller, not by the request.
    if route.access.admin != ALLOWED:
        response = await actor_client.request(**arguments)
        assert response.is_success, f"{route.actor}: {response.text}"


@pytest.mark.parametrize(("route", "field_name", "source"), REFERENCES)
async def test_inaccessible_id_in_a_valid_request_gives_no_access(
    route, field_name, source, shared_records, records_by_source
):
    # An accepted request changes its records, so it cannot share them.
    records = Records(shared_records.company) if field_name in IGNORED_FIELDS else shared_records
    other_records = records_by_source[source]
    if route.lists:
        await other_records.get_value(route.lists)
    value = await other_records.resolve_placeholders(get_references(route)[field_name])

    response = await records.send_request(replace(route, body=(route.body or {}) | {field_name: value}))
    if route.line == "POST /uploads" and response.is_success:
        response = await complete_upload(await records.get_client(), response.json()["id"])

    if route.line.startswith("GET") or field_name in IGNORED_FIELDS:
        echoed_ids = [value] if field_name == "forwardedMailId" else []
        hidden_ids = [*other_records.ids.values(), *(client.member_id for client in other_records.clients.values())]
        assert [record_id for record_id in hidden_ids if record_id in response.text] == echoed_ids
    else:
        assert response.status_code in REFUSAL_STATUS_CODES
