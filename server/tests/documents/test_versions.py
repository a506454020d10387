import asyncio
import unicodedata
from urllib.parse import unquote
from uuid import uuid4

import pytest

from tests.support.documents import apply_action, list_names, list_versions, upload_document
from tests.support.files import upload_file
from tests.support.projects import remove_project_member
from tests.support.records import get_refusal


async def get_download_name(client, file):
    response = await client.get(f"/files/{file['id']}")
    return unquote(response.headers["Content-Disposition"].partition("utf-8''")[2])


@pytest.fixture
async def first_version(folder, document, colleague_client):
    """Version 1 of `document`, after `colleague_client` has uploaded version 2."""
    await upload_document(colleague_client, folder, document["name"], b"Revised")
    return (await list_versions(colleague_client, document))[-1]


async def test_same_name_in_same_folder_raises_version(folder, document, colleague_client):
    file = await upload_file(colleague_client, b"Revised", document["name"], folderId=folder["id"])

    assert (file["version"], file["folderId"]) == (2, folder["id"])
    assert await list_names(colleague_client, folder) == [document["name"]]


async def test_same_name_in_other_folder_starts_at_version_1(document, personal_folder, member_client):
    assert (await upload_document(member_client, personal_folder, document["name"]))["version"] == 1


async def test_concurrent_uploads_get_consecutive_versions(folder, member_client, colleague_client):
    clients = [member_client, colleague_client] * 3

    files = await asyncio.gather(*(upload_file(client, folderId=folder["id"]) for client in clients))

    assert sorted(file["version"] for file in files) == [1, 2, 3, 4, 5, 6]


async def test_replayed_upload_adds_no_version(folder, member_client):
    fields = {"id": str(uuid4()), "folderId": folder["id"]}

    await asyncio.gather(*(upload_file(member_client, **fields) for _ in range(3)))

    assert [entry["version"] for entry in await member_client.get_items("/documents")] == [1]


async def test_chunked_upload_raises_version(folder, document, member_client):
    upload = await member_client.post_json("/uploads", {"name": document["name"], "size": 7, "folderId": folder["id"]})
    await member_client.put(f"/uploads/{upload['id']}/chunks/0", content=b"Revised")

    file = await member_client.post_json(f"/uploads/{upload['id']}/complete")

    assert file["version"] == 2


async def test_nfc_and_nfd_names_are_one_document(folder, member_client):
    for form in ("NFD", "NFC"):
        await upload_document(member_client, folder, unicodedata.normalize(form, "회의록.pdf"))

    [entry] = await member_client.get_items(f"/folders/{folder['id']}/entries")

    assert (entry["name"], entry["version"]) == ("회의록.pdf", 2)


async def test_special_names_stay_distinct_and_unchanged(folder, member_client):
    names = ["a b.docx", "a%20b.docx", "현장 📷 100%.jpg"]

    documents = [await upload_document(member_client, folder, name) for name in names]

    assert sorted(await list_names(member_client, folder)) == names
    assert [await get_download_name(member_client, document["file"]) for document in documents] == names


async def test_history_names_uploaders_newest_first(document, first_version, member_client):
    versions = await list_versions(member_client, document)

    assert [(item["version"], item["uploader"]["name"]) for item in versions] == [(2, "Mina Kim"), (1, "Jun Park")]


async def test_earlier_version_can_be_downloaded(first_version, unrelated_client):
    assert (await unrelated_client.get(f"/files/{first_version['file']['id']}")).content == b"Budget"


async def test_restore_adds_earlier_content_as_latest_version(document, first_version, colleague_client):
    body = {"sourceVersionId": first_version["id"]}

    restored = await colleague_client.post_json(f"/documents/{document['id']}/versions", body)

    assert (await colleague_client.get(f"/files/{restored['file']['id']}")).content == b"Budget"
    versions = await list_versions(colleague_client, document)
    assert [(item["version"], item["restoredFromVersion"]) for item in versions] == [(3, 1), (2, None), (1, None)]


async def test_replayed_restore_adds_one_version(document, first_version, member_client):
    body = {"id": str(uuid4()), "sourceVersionId": first_version["id"]}

    await asyncio.gather(*(member_client.post_json(f"/documents/{document['id']}/versions", body) for _ in range(3)))

    assert len(await list_versions(member_client, document)) == 3


async def test_restoring_latest_version_returns_409(document, member_client):
    [version] = await list_versions(member_client, document)

    response = await member_client.post(
        f"/documents/{document['id']}/versions", json={"sourceVersionId": version["id"]}
    )

    assert get_refusal(response) == (409, "document_version_is_latest")


async def test_restoring_version_of_other_document_returns_404(folder, first_version, member_client):
    other_document = await upload_document(member_client, folder, "rates.txt")
    body = {"sourceVersionId": first_version["id"]}

    assert (await member_client.post(f"/documents/{other_document['id']}/versions", json=body)).status_code == 404


async def test_renamed_document_downloads_under_new_name(document, member_client, colleague_client):
    await apply_action(member_client, document, "rename", name="forecast.txt")

    [version] = await list_versions(colleague_client, document)

    assert await get_download_name(colleague_client, version["file"]) == "forecast.txt"


async def test_new_version_notifies_only_earlier_uploaders(
    unrelated_client, document, first_version, member_client, colleague_client
):
    [notification] = await member_client.get_items("/notifications", type="document")

    assert (notification["title"], notification["sourceId"]) == ("Mina Kim added version 2", document["id"])
    assert await colleague_client.get_items("/notifications", type="document") == []
    assert await unrelated_client.get_items("/notifications", type="document") == []


async def test_new_version_does_not_notify_uploader_without_access(
    project, project_folder, member_client, colleague_client
):
    await upload_document(colleague_client, project_folder)
    await remove_project_member(member_client, project, colleague_client)

    await upload_document(member_client, project_folder)

    assert await colleague_client.get_items("/notifications", type="document") == []


async def test_new_project_file_notifies_other_project_members(project_folder, member_client, colleague_client):
    await upload_document(member_client, project_folder)

    [notification] = await colleague_client.get_items("/notifications", type="document")

    assert notification["title"] == "Jun Park added a file to Warehouse move"
    assert await member_client.get_items("/notifications", type="document") == []


async def test_file_moved_into_project_notifies_its_members(document, project_folder, member_client, colleague_client):
    await apply_action(member_client, document, "move", parentId=project_folder["id"])

    assert [item["sourceId"] for item in await colleague_client.get_items("/notifications", type="document")] == [
        document["id"]
    ]


async def test_restore_is_refused_when_a_colleague_has_replaced_the_base_version(
    folder, document, first_version, member_client, colleague_client
):
    await upload_document(colleague_client, folder, content=b"Final budget")
    body = {"sourceVersionId": first_version["id"], "baseVersion": 2}

    response = await member_client.post(f"/documents/{document['id']}/versions", json=body)

    assert get_refusal(response) == (409, "document_has_newer_version")


async def test_restore_follows_the_callers_own_newer_version(folder, document, first_version, member_client):
    await upload_document(member_client, folder, content=b"Final budget")
    body = {"sourceVersionId": first_version["id"], "baseVersion": 2}

    restored = await member_client.post_json(f"/documents/{document['id']}/versions", body)

    assert restored["version"] == 4
