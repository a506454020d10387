import asyncio
from uuid import uuid4

import pytest

from crewday.core.limits import MAX_TREE_DEPTH
from tests.support.company import disable_member
from tests.support.organization import get_departments, get_members
from tests.support.records import get_refusal


@pytest.fixture
async def operations_id(company):
    return await company.add_department("Operations")


@pytest.fixture
async def logistics_id(company, operations_id):
    return await company.add_department("Logistics", operations_id)


async def test_rename_keeps_parent(admin_client, operations_id, logistics_id):
    await admin_client.patch_json(f"/departments/{logistics_id}", {"name": "Transport"})

    assert (await get_departments(admin_client))["Transport"]["parentId"] == operations_id


async def test_siblings_cannot_share_name(admin_client, operations_id):
    response = await admin_client.post("/departments", json={"name": "OPERATIONS"})

    assert get_refusal(response) == (409, "department_name_taken")


async def test_move_beside_department_of_same_name_is_refused(company, admin_client, logistics_id):
    await company.add_department("Logistics")

    response = await admin_client.patch(f"/departments/{logistics_id}", json={"parentId": None})

    assert response.json()["code"] == "department_name_taken"


async def test_moved_department_becomes_last_sibling(admin_client, logistics_id):
    department = await admin_client.patch_json(f"/departments/{logistics_id}", {"parentId": None})

    assert (department["parentId"], department["sort"]) == (None, 1)


async def test_move_below_own_subdepartment_is_refused(admin_client, operations_id, logistics_id):
    response = await admin_client.patch(f"/departments/{operations_id}", json={"parentId": logistics_id})

    assert get_refusal(response) == (409, "department_cycle")


async def test_concurrent_moves_cannot_form_cycle(company, admin_client, operations_id):
    sales_id = await company.add_department("Sales")

    responses = await asyncio.gather(
        admin_client.patch(f"/departments/{operations_id}", json={"parentId": sales_id}),
        admin_client.patch(f"/departments/{sales_id}", json={"parentId": operations_id}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_depth_limit_counts_subdepartments_of_moved_department(
    company, admin_client, operations_id, logistics_id
):
    parent_id = None
    for level in range(MAX_TREE_DEPTH - 1):
        parent_id = await company.add_department(f"Level {level}", parent_id)

    response = await admin_client.patch(f"/departments/{operations_id}", json={"parentId": parent_id})

    assert response.json()["code"] == "department_too_deep"


@pytest.mark.parametrize(("name", "index", "expected_order"), [("C", 0, "CAB"), ("A", 1, "BAC"), ("A", 9, "BCA")])
async def test_sort_moves_department_to_index(company, admin_client, name, index, expected_order):
    dept_ids = {name: await company.add_department(name) for name in "ABC"}

    await admin_client.patch_json(f"/departments/{dept_ids[name]}", {"sort": index})

    assert "".join(await get_departments(admin_client)) == expected_order


async def test_department_with_subdepartment_cannot_be_deleted(admin_client, operations_id, logistics_id):
    response = await admin_client.delete(f"/departments/{operations_id}")

    assert get_refusal(response) == (409, "department_has_children")


async def test_department_with_member_cannot_be_deleted(company, admin_client, logistics_id):
    await company.add_member("Mina Kim", deptId=logistics_id)

    response = await admin_client.delete(f"/departments/{logistics_id}")

    assert get_refusal(response) == (409, "department_has_members")


async def test_delete_moves_disabled_member_to_parent(company, admin_client, operations_id, logistics_id):
    client = await company.add_member("Mina Kim", deptId=logistics_id)
    await disable_member(admin_client, client)

    await admin_client.delete_json(f"/departments/{logistics_id}")

    assert (await get_members(admin_client))["mina.kim"]["deptId"] == operations_id


async def test_replayed_create_does_not_restore_deleted_department(admin_client):
    body = {"id": str(uuid4()), "name": "Sales"}
    await admin_client.post_json("/departments", body)
    await admin_client.delete_json(f"/departments/{body['id']}")

    await admin_client.post("/departments", json=body)

    assert await get_departments(admin_client) == {}
