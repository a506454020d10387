import pytest

from tests.support.chat import list_messages, open_direct_room, send_message
from tests.support.documents import apply_action, upload_document
from tests.support.mail import create_mail
from tests.support.media import build_photo, read_photo_location


@pytest.fixture
async def direct_room(member_client, colleague_client):
    return await open_direct_room(member_client, colleague_client)


@pytest.fixture
async def shared_document(direct_room, personal_folder, member_client):
    """A personal document whose first version `member_client` sent to `colleague_client`."""
    document = await upload_document(member_client, personal_folder)
    await send_message(member_client, direct_room, "", kind="file", fileIds=[document["file"]["id"]])
    return document


async def download_document(client, document):
    return await client.get(f"/files/{document['file']['id']}")


async def test_share_gives_access_to_that_version_only(
    shared_document, personal_folder, member_client, colleague_client
):
    revised_document = await upload_document(member_client, personal_folder, content=b"Revised")

    assert (await download_document(colleague_client, shared_document)).content == b"Budget"
    assert (await download_document(colleague_client, revised_document)).status_code == 404


async def test_share_gives_no_access_to_document_or_folder(shared_document, personal_folder, colleague_client):
    assert (await colleague_client.get(f"/documents/{shared_document['id']}")).status_code == 404
    assert (await colleague_client.get(f"/folders/{personal_folder['id']}/entries")).status_code == 404


async def test_rename_leaves_earlier_share_unchanged(direct_room, shared_document, member_client, colleague_client):
    await apply_action(member_client, shared_document, "rename", name="forecast.txt")

    [message] = await list_messages(colleague_client, direct_room)

    assert message["attachments"][0]["name"] == "budget.txt"


async def test_mailed_version_outlives_its_document(personal_folder, member_client, colleague_client):
    document = await upload_document(member_client, personal_folder)
    await create_mail(member_client, colleague_client, fileIds=[document["file"]["id"]])

    await apply_action(member_client, document, "trash")
    await member_client.delete_json(f"/folder-entries/{document['id']}")

    assert (await download_document(colleague_client, document)).content == b"Budget"


async def test_stored_photo_is_downloaded_byte_for_byte(folder, member_client, colleague_client):
    content = build_photo(has_location=True)

    document = await upload_document(member_client, folder, "site.jpg", content)

    assert (await download_document(colleague_client, document)).content == content


async def test_shared_photo_has_no_location(direct_room, personal_folder, member_client, colleague_client):
    document = await upload_document(member_client, personal_folder, "site.jpg", build_photo(has_location=True))

    await send_message(member_client, direct_room, "", kind="image", fileIds=[document["file"]["id"]])

    assert not read_photo_location((await download_document(colleague_client, document)).content)
