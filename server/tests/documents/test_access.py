import pytest

from tests.support.documents import apply_action, create_folder, list_names, post_action, upload_document
from tests.support.files import post_file
from tests.support.projects import close_project, create_project, remove_project_member
from tests.support.records import get_refusal, search_source_ids


async def assert_hidden(client, document):
    """Check that no route reveals or changes `document` or its folder."""
    folder_id = document["parentId"]
    responses = [
        await client.get(f"/folders/{folder_id}"),
        await client.get(f"/folders/{folder_id}/entries"),
        await client.get(f"/documents/{document['id']}"),
        await client.get(f"/documents/{document['id']}/versions"),
        await client.get(f"/files/{document['file']['id']}"),
        await client.post("/folders", json={"name": "Forms", "scope": document["scope"], "parentId": folder_id}),
        await client.delete(f"/folder-entries/{document['id']}"),
        await post_file(client, folderId=folder_id),
        *await post_management_actions(client, document),
    ]
    assert {response.status_code for response in responses} == {404}
    assert await client.get_items("/documents") == []
    assert await search_source_ids(client, document["name"], scope="document") == []


async def post_management_actions(client, entry):
    return [
        await post_action(client, entry, "rename", name="Renamed"),
        await post_action(client, entry, "move", parentId=client.member_id),
        await post_action(client, entry, "trash"),
        await post_action(client, entry, "restore"),
    ]


@pytest.fixture
async def department_folder(company, admin_client):
    return await admin_client.get_json(f"/folders/{await company.add_department('Operations')}")


async def test_company_document_is_hidden_from_other_organization(document, other_company):
    await assert_hidden(other_company.admin_client, document)


async def test_personal_document_is_hidden_from_admin(personal_folder, member_client, admin_client):
    await assert_hidden(admin_client, await upload_document(member_client, personal_folder))


async def test_project_document_is_hidden_from_admin_outside_project(project_folder, member_client, admin_client):
    await assert_hidden(admin_client, await upload_document(member_client, project_folder))


async def test_department_document_is_hidden_from_other_department(company, department_folder, admin_client):
    sales_client = await company.add_member("Ana Silva", deptId=await company.add_department("Sales"))

    await assert_hidden(sales_client, await upload_document(admin_client, department_folder))


async def test_department_document_is_found_by_subdepartment_and_admin(company, department_folder, admin_client):
    subdepartment_id = await company.add_department("Logistics", department_folder["id"])
    logistics_client = await company.add_member("Ana Silva", deptId=subdepartment_id)

    document = await upload_document(logistics_client, department_folder)

    assert await search_source_ids(logistics_client, "budget", scope="document") == [document["id"]]
    assert await search_source_ids(admin_client, "budget", scope="document") == [document["id"]]


async def test_removed_member_loses_own_project_document(project, project_folder, member_client, colleague_client):
    document = await upload_document(colleague_client, project_folder)

    await remove_project_member(member_client, project, colleague_client)

    await assert_hidden(colleague_client, document)


async def test_removed_member_loses_document_notifications(project, project_folder, member_client, colleague_client):
    await upload_document(member_client, project_folder)

    await remove_project_member(member_client, project, colleague_client)

    assert await colleague_client.get_items("/notifications", type="document") == []


async def test_folder_moved_to_personal_root_is_hidden(folder, document, member_client, colleague_client):
    await apply_action(member_client, folder, "move", parentId=member_client.member_id)

    await assert_hidden(colleague_client, document)


async def test_closed_project_folder_is_read_only(project, project_folder, document, member_client):
    project_document = await upload_document(member_client, project_folder, "plan.txt")
    await close_project(member_client, project)

    responses = [
        await post_file(member_client, folderId=project["id"]),
        await member_client.post("/folders", json={"name": "Forms", "scope": "project", "parentId": project["id"]}),
        await post_action(member_client, document, "move", parentId=project["id"]),
        *await post_management_actions(member_client, project_document),
    ]

    assert {get_refusal(response) for response in responses} == {(409, "project_closed")}
    assert await list_names(member_client, project_folder) == ["plan.txt"]


async def test_uploading_version_gives_no_right_to_manage(folder, document, colleague_client):
    listed = await upload_document(colleague_client, folder, document["name"])

    responses = await post_management_actions(colleague_client, document)

    assert {response.status_code for response in responses} == {403}
    assert not listed["canManage"]


async def test_admin_trashes_company_document(folder, document, admin_client):
    await apply_action(admin_client, document, "trash")

    assert await list_names(admin_client, folder) == []


async def test_project_owner_trashes_document_of_member(project_folder, member_client, colleague_client):
    await apply_action(member_client, await upload_document(colleague_client, project_folder), "trash")

    assert await list_names(member_client, project_folder) == []


async def test_admin_in_project_trashes_document_of_owner(member_client, admin_client):
    project = await create_project(member_client, admin_client)

    await apply_action(admin_client, await upload_document(member_client, project), "trash")

    assert await list_names(member_client, project) == []


@pytest.mark.parametrize("action", ["trash", "move"])
async def test_folder_creator_cannot_remove_documents_of_others(folder, member_client, colleague_client, action):
    await upload_document(colleague_client, await create_folder(member_client, "Contracts", parent=folder))

    response = await post_action(member_client, folder, action, parentId=member_client.member_id)

    assert get_refusal(response) == (403, "folder_has_foreign_entries")


@pytest.mark.parametrize("path", ["/folders", "/projects"])
async def test_id_of_existing_root_folder_returns_409(member_client, colleague_client, path):
    response = await member_client.post(path, json={"id": colleague_client.member_id, "name": "A", "scope": "company"})

    assert get_refusal(response) == (409, "id_conflict")


async def test_department_with_documents_cannot_be_deleted(department_folder, admin_client):
    await upload_document(admin_client, department_folder)

    response = await admin_client.delete(f"/departments/{department_folder['id']}")

    assert get_refusal(response) == (409, "department_in_use")


async def test_department_with_only_trashed_documents_can_be_deleted(department_folder, admin_client):
    await apply_action(admin_client, await upload_document(admin_client, department_folder), "trash")

    assert (await admin_client.delete(f"/departments/{department_folder['id']}")).status_code == 204
