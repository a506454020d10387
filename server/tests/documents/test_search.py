from tests.support.documents import apply_action, create_folder, upload_document
from tests.support.records import search_source_ids


async def test_part_of_file_name_is_found_and_highlighted(folder, member_client, colleague_client):
    await upload_document(member_client, folder, "budget_plan-v2.xlsx")

    [result] = await colleague_client.get_items("/search", q="plan")

    assert [segment["text"] for segment in result["title"] if segment["isMatch"]] == ["plan"]


async def test_results_name_their_folders(document, project_folder, member_client):
    await upload_document(member_client, project_folder)

    results = await member_client.get_items("/search", q="budget")

    assert [result["containerName"] for result in results] == ["Warehouse move", "Finance"]


async def test_renamed_document_is_found_only_by_new_name(document, member_client):
    await apply_action(member_client, document, "rename", name="forecast.txt")

    assert await search_source_ids(member_client, "forecast", scope="document") == [document["id"]]
    assert await search_source_ids(member_client, "budget", scope="document") == []


async def test_document_in_moved_folder_is_found_by_new_readers(folder, member_client, colleague_client):
    drafts = await create_folder(member_client, "Drafts", scope="personal")
    document = await upload_document(member_client, drafts)

    await apply_action(member_client, drafts, "move", parentId=folder["id"])

    assert await search_source_ids(colleague_client, "budget", scope="document") == [document["id"]]


async def test_trashed_document_is_not_found(document, member_client):
    await apply_action(member_client, document, "trash")

    assert await search_source_ids(member_client, "budget", scope="document") == []


async def test_restored_document_is_found(document, member_client):
    await apply_action(member_client, document, "trash")

    await apply_action(member_client, document, "restore")

    assert await search_source_ids(member_client, "budget", scope="document") == [document["id"]]
