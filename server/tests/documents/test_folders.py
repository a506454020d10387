import asyncio
from uuid import uuid4

import pytest

from tests.support.documents import (
    apply_action,
    create_folder,
    get_path_names,
    list_names,
    post_action,
    upload_document,
)
from tests.support.projects import create_project
from tests.support.records import get_refusal


async def create_nested_folders(client, level_count):
    """Return the innermost folder."""
    parent = None
    for level in range(level_count):
        parent = await create_folder(client, f"Level {level}", parent=parent)
    return parent


async def test_root_folders_are_listed_in_scope_order(company):
    client = await company.add_member("Ana Silva", deptId=await company.add_department("Logistics"))
    await create_project(client)

    roots = await client.get_items("/folders")

    assert [(root["scope"], root["name"]) for root in roots] == [
        ("company", "Test Company"),
        ("personal", "Ana Silva"),
        ("department", "Logistics"),
        ("project", "Warehouse move"),
    ]


async def test_root_folders_are_paged(member_client):
    first_page = await member_client.get_json("/folders", limit=1)

    [second_root] = await member_client.get_items("/folders", cursor=first_page["nextCursor"])

    assert second_root["scope"] == "personal"


@pytest.mark.parametrize("scope", ["company", "department", "personal"])
async def test_folder_without_parent_is_created_in_root_of_its_scope(company, scope):
    client = await company.add_member("Ana Silva", deptId=await company.add_department("Logistics"))

    await client.post_json("/folders", {"name": "Forms", "scope": scope})

    assert [root["scope"] for root in await client.get_items("/folders") if root["folderCount"]] == [scope]


@pytest.mark.parametrize("scope", ["project", "department"])
async def test_folder_without_parent_or_default_root_returns_422(member_client, scope):
    response = await member_client.post("/folders", json={"name": "Forms", "scope": scope})

    assert get_refusal(response) == (422, "folder_parent_required")


async def test_personal_folder_inside_company_folder_returns_422(folder, member_client):
    response = await member_client.post(
        "/folders", json={"name": "Mine", "scope": "personal", "parentId": folder["id"]}
    )

    assert get_refusal(response) == (422, "folder_scope_mismatch")


async def test_concurrent_replays_create_one_folder(folder, member_client):
    folder_id = str(uuid4())

    await asyncio.gather(*(create_folder(member_client, "Forms", parent=folder, id=folder_id) for _ in range(3)))

    assert await list_names(member_client, folder) == ["Forms"]


async def test_duplicate_folder_name_returns_409(folder, colleague_client):
    response = await colleague_client.post("/folders", json={"name": folder["name"], "scope": "company"})

    assert get_refusal(response) == (409, "folder_entry_name_taken")


async def test_folder_at_level_21_returns_422(member_client):
    parent = await create_nested_folders(member_client, 20)

    response = await member_client.post("/folders", json={"name": "Deep", "scope": "company", "parentId": parent["id"]})

    assert (response.status_code, response.json()["message"]) == (422, "Folders can be nested up to 20 levels.")


async def test_move_that_puts_subfolder_at_level_21_returns_422(folder, member_client):
    await create_folder(member_client, "Contracts", parent=folder)
    parent = await create_nested_folders(member_client, 19)

    response = await post_action(member_client, folder, "move", parentId=parent["id"])

    assert get_refusal(response) == (422, "folder_too_deep")


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("name", ["Zones", "agenda.txt", "Week 2.txt", "Week 10.txt"]),
        ("newest", ["Zones", "Week 2.txt", "agenda.txt", "Week 10.txt"]),
        ("largest", ["Zones", "Week 10.txt", "Week 2.txt", "agenda.txt"]),
    ],
)
async def test_entries_are_paged_in_sort_order_with_folders_first(folder, member_client, sort, expected_names):
    await create_folder(member_client, "Zones", parent=folder)
    for name, content in [("Week 10.txt", b"123"), ("agenda.txt", b"1"), ("Week 2.txt", b"12")]:
        await upload_document(member_client, folder, name, content)

    first_page = await member_client.get_json(f"/folders/{folder['id']}/entries", sort=sort, limit=2)
    remaining_names = await list_names(member_client, folder, sort=sort, cursor=first_page["nextCursor"])

    assert [entry["name"] for entry in first_page["items"]] + remaining_names == expected_names


async def test_listed_folder_counts_its_children(folder, document, member_client):
    await create_folder(member_client, "Contracts", parent=folder)
    await upload_document(member_client, folder, "rates.txt")

    [listed] = await member_client.get_items(f"/folders/{folder['rootId']}/entries")

    assert (listed["folderCount"], listed["documentCount"]) == (1, 2)


async def test_document_path_shows_renamed_folder(folder, document, member_client):
    await apply_action(member_client, folder, "rename", name="Accounts")

    assert await get_path_names(member_client, document) == ["Test Company", "Accounts"]


async def test_rename_to_name_of_sibling_returns_409(folder, document, member_client):
    await upload_document(member_client, folder, "rates.txt")

    response = await post_action(member_client, document, "rename", name="rates.txt")

    assert get_refusal(response) == (409, "folder_entry_name_taken")


async def test_moved_folder_takes_its_descendants(folder, member_client):
    contracts = await create_folder(member_client, "Contracts", parent=folder)
    document = await upload_document(member_client, await create_folder(member_client, "2027", parent=contracts))
    archive = await create_folder(member_client, "Archive", scope="personal")

    await apply_action(member_client, contracts, "move", parentId=archive["id"])

    assert await get_path_names(member_client, document) == ["Jun Park", "Archive", "Contracts", "2027"]


async def test_move_onto_same_name_returns_409(document, personal_folder, member_client):
    await upload_document(member_client, personal_folder, document["name"])

    response = await post_action(member_client, document, "move", parentId=personal_folder["id"])

    assert get_refusal(response) == (409, "folder_entry_name_taken")


async def test_move_into_own_subfolder_returns_409(folder, member_client):
    subfolder = await create_folder(member_client, "Contracts", parent=folder)

    response = await post_action(member_client, folder, "move", parentId=subfolder["id"])

    assert get_refusal(response) == (409, "folder_cycle")


async def test_concurrent_opposite_moves_create_no_cycle(folder, member_client):
    sibling = await create_folder(member_client, "Legal")

    responses = await asyncio.gather(
        post_action(member_client, folder, "move", parentId=sibling["id"]),
        post_action(member_client, sibling, "move", parentId=folder["id"]),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(
    "path_template",
    ["/folders", "/folders/{parentId}/entries", "/documents", "/documents/{id}/versions", "/folder-entries/trashed"],
)
async def test_list_query_count_is_independent_of_row_count(
    folder, document, member_client, count_queries, path_template
):
    path = path_template.format_map(document)
    expected_count = await count_queries(member_client, path)
    await create_project(member_client)
    await upload_document(member_client, folder, document["name"])
    await upload_document(member_client, folder, "rates.txt")
    await apply_action(member_client, await create_folder(member_client, "Old"), "trash")

    assert await count_queries(member_client, path) == expected_count


async def test_replayed_move_succeeds_where_the_sender_does_not_manage_the_entry(
    project_folder, folder, member_client, colleague_client
):
    document = await upload_document(colleague_client, project_folder)
    await apply_action(member_client, document, "move", parentId=folder["id"])

    response = await post_action(member_client, document, "move", parentId=folder["id"])

    assert response.status_code == 204
