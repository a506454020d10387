from datetime import timedelta

import pytest
import time_machine

from crewday.core.clock import get_current_time
from crewday.documents.names import build_numbered_name
from crewday.documents.trash import delete_expired_trash
from tests.support.documents import (
    apply_action,
    create_folder,
    get_path_names,
    list_names,
    post_action,
    upload_document,
)
from tests.support.files import post_file
from tests.support.records import get_refusal


async def list_trashed_names(client):
    return [entry["name"] for entry in await client.get_items("/folder-entries/trashed")]


async def test_trashed_folder_hides_its_documents(folder, document, member_client):
    await apply_action(member_client, folder, "trash")

    assert (await member_client.get(f"/documents/{document['id']}")).status_code == 404
    assert (await member_client.get(f"/files/{document['file']['id']}")).status_code == 404


async def test_trash_lists_folder_without_its_contents(folder, document, member_client):
    await apply_action(member_client, folder, "trash")

    assert await list_trashed_names(member_client) == ["Finance"]


async def test_trash_lists_item_only_to_members_who_may_delete(document, member_client, colleague_client, admin_client):
    await apply_action(member_client, document, "trash")

    assert await list_trashed_names(admin_client) == ["budget.txt"]
    assert await list_trashed_names(colleague_client) == []


async def test_upload_to_trashed_folder_returns_404(folder, member_client):
    await apply_action(member_client, folder, "trash")

    assert (await post_file(member_client, folderId=folder["id"])).status_code == 404


async def test_restored_folder_returns_with_its_contents(folder, member_client):
    contracts = await create_folder(member_client, "Contracts", parent=folder)
    document = await upload_document(member_client, contracts)
    await apply_action(member_client, contracts, "trash")

    await apply_action(member_client, contracts, "restore")

    assert await get_path_names(member_client, document) == ["Test Company", "Finance", "Contracts"]


async def test_trash_and_restore_can_be_replayed(folder, document, member_client):
    for action in ("trash", "trash", "restore", "restore"):
        await apply_action(member_client, document, action)

    assert await list_names(member_client, folder) == ["budget.txt"]


async def test_restoring_folder_leaves_separately_trashed_document(folder, document, member_client):
    await apply_action(member_client, document, "trash")
    await apply_action(member_client, folder, "trash")

    await apply_action(member_client, folder, "restore")

    assert await list_trashed_names(member_client) == ["budget.txt"]


async def test_document_inside_trashed_folder_cannot_be_restored_alone(folder, document, member_client):
    await apply_action(member_client, folder, "trash")

    assert (await post_action(member_client, document, "restore")).status_code == 404


@pytest.mark.parametrize("folder_action", ["trash", "move"])
async def test_document_is_restored_to_root_if_its_folder_left(folder, document, member_client, folder_action):
    await apply_action(member_client, document, "trash")
    await apply_action(member_client, folder, folder_action, parentId=member_client.member_id)

    await apply_action(member_client, document, "restore")

    assert await get_path_names(member_client, document) == ["Test Company"]


async def test_restored_document_is_numbered_if_its_name_is_taken(folder, document, member_client):
    await apply_action(member_client, document, "trash")
    await upload_document(member_client, folder, "budget.txt")

    await apply_action(member_client, document, "restore")

    assert sorted(await list_names(member_client, folder)) == ["budget (2).txt", "budget.txt"]


def test_numbered_name_fits_length_limit():
    assert build_numbered_name("a" * 251 + ".pdf", 2, has_extension=True) == "a" * 247 + " (2).pdf"


async def test_permanent_deletion_outside_trash_returns_409(document, member_client):
    response = await member_client.delete(f"/folder-entries/{document['id']}")

    assert get_refusal(response) == (409, "folder_entry_not_trashed")


async def test_replayed_create_does_not_restore_deleted_folder(folder, document, member_client):
    await apply_action(member_client, folder, "trash")
    await member_client.delete_json(f"/folder-entries/{folder['id']}")

    response = await member_client.post("/folders", json={"id": folder["id"], "name": "Finance", "scope": "company"})

    assert response.status_code == 404


@pytest.mark.parametrize(("day_count", "expected_names"), [(29, ["Finance"]), (31, [])])
async def test_trash_is_kept_for_30_days(context, folder, document, member_client, day_count, expected_names):
    await apply_action(member_client, folder, "trash")

    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        await delete_expired_trash(context)

    assert await list_trashed_names(member_client) == expected_names
