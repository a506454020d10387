import pytest

from tests.support.organization import download_passwords, download_sheet, get_members, import_file, list_audit_messages
from tests.support.records import get_refusal

RECORD_ROUTES = [
    ("PATCH", "/members/{member_id}", {"role": "admin"}),
    ("POST", "/members/{member_id}/disable", None),
    ("POST", "/members/{member_id}/enable", None),
    ("POST", "/members/{member_id}/reset-password", {"password": "a new password"}),
    ("PATCH", "/departments/{dept_id}", {"name": "Renamed"}),
    ("DELETE", "/departments/{dept_id}", None),
    ("POST", "/devices/{device_id}/approve", None),
    ("POST", "/devices/{device_id}/revoke", None),
]
COLLECTION_ROUTES = [
    ("POST", "/members", {"loginId": "new", "name": "New", "password": "a new password"}),
    ("POST", "/departments", {"name": "New"}),
    ("PUT", "/organization", {"name": "New", "timeZone": "UTC", "phoneRegion": "US"}),
    ("GET", "/audit-entries", None),
    ("GET", "/time-zones", None),
    ("GET", "/devices", None),
    ("GET", "/devices/counts", None),
    ("POST", "/member-import", None),
    ("POST", "/member-import/preview", None),
    ("GET", "/member-import/template", None),
    ("GET", "/member-import/passwords", None),
    ("GET", "/member-import/passwords/count", None),
]


@pytest.fixture
async def record_ids(company, member_client):
    device = await company.find_device(member_client.device_id)
    dept_id = await company.add_department("Sales")
    return {"member_id": member_client.member_id, "dept_id": dept_id, "device_id": device["id"]}


@pytest.mark.parametrize(("method", "path", "body"), RECORD_ROUTES + COLLECTION_ROUTES)
async def test_admin_route_refuses_ordinary_member(member_client, record_ids, method, path, body):
    response = await member_client.request(method, path.format_map(record_ids), json=body)

    assert get_refusal(response) == (403, "admin_required")


@pytest.mark.parametrize(("method", "path", "body"), RECORD_ROUTES)
async def test_record_is_hidden_from_admin_of_other_organization(other_company, record_ids, method, path, body):
    response = await other_company.admin_client.request(method, path.format_map(record_ids), json=body)

    assert response.status_code == 404


async def test_member_cannot_move_to_department_of_other_organization(admin_client, member_client, other_company):
    dept_id = await other_company.add_department("Sales")

    response = await admin_client.patch(f"/members/{member_client.member_id}", json={"deptId": dept_id})

    assert response.json()["code"] == "department_unavailable"


async def test_department_cannot_have_parent_in_other_organization(admin_client, other_company):
    parent_id = await other_company.add_department("Sales")

    response = await admin_client.post("/departments", json={"name": "Team", "parentId": parent_id})

    assert response.json()["code"] == "department_unavailable"


async def test_directory_omits_other_organization(member_client, other_company):
    assert list(await get_members(other_company.admin_client)) == ["admin"]


async def test_audit_log_omits_other_organization(member_client, other_company):
    assert "Added Jun Park" not in await list_audit_messages(other_company.admin_client)


async def test_template_omits_other_organization(member_client, other_company):
    sheet = await download_sheet(other_company.admin_client, "/member-import/template")

    assert [cell.value for cell in sheet["A"]] == ["Login ID", "admin"]


async def test_password_list_omits_other_organization(admin_client, other_company):
    await import_file(admin_client, "Login ID,Name\nmina,Mina Kim")

    assert await download_passwords(other_company.admin_client) == {}


async def test_import_does_not_update_same_login_id_in_other_organization(member_client, other_company):
    await import_file(other_company.admin_client, "Login ID,Name\njun.park,Someone Else")

    assert (await get_members(member_client))["jun.park"]["name"] == "Jun Park"
