from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from crewday.core.clock import get_current_time
from crewday.files.tasks import delete_abandoned_uploads
from tests.support.documents import apply_action, create_folder, upload_document
from tests.support.files import post_file, upload_file, upload_photo
from tests.support.reports import create_report


@pytest.fixture
def run_clean_up(context):
    async def run_after(*, days):
        with time_machine.travel(get_current_time() + timedelta(days=days)):
            await delete_abandoned_uploads(context)

    return run_after


async def test_unattached_file_is_deleted_after_seven_days(member_client, list_stored_keys, run_clean_up):
    file = await upload_photo(member_client)

    await run_clean_up(days=8)

    assert (await member_client.get(f"/files/{file['id']}")).status_code == 404
    assert list_stored_keys() == []


async def test_recent_unattached_file_is_kept(member_client, run_clean_up):
    file = await upload_file(member_client, b"Minutes")

    await run_clean_up(days=6)

    assert (await member_client.get(f"/files/{file['id']}")).content == b"Minutes"


async def test_file_of_draft_is_kept(member_client, run_clean_up):
    file = await upload_file(member_client, b"Minutes")
    await create_report(member_client, state="draft", fileIds=[file["id"]])

    await run_clean_up(days=400)

    assert (await member_client.get(f"/files/{file['id']}")).content == b"Minutes"


async def test_deleted_file_can_be_uploaded_again_with_its_id(member_client, run_clean_up):
    file = await upload_file(member_client, b"Minutes")
    await run_clean_up(days=30)

    await upload_file(member_client, b"Minutes", id=file["id"])

    assert (await member_client.get(f"/files/{file['id']}")).content == b"Minutes"


async def test_chunks_of_abandoned_upload_are_deleted(member_client, list_stored_keys, run_clean_up):
    upload = await member_client.post_json("/uploads", {"name": "dock.mp4", "size": 1000})
    await member_client.request_json("PUT", f"/uploads/{upload['id']}/chunks/0", content=bytes(1000))

    await run_clean_up(days=8)

    assert list_stored_keys() == []


async def test_content_of_refused_upload_is_deleted(member_client, list_stored_keys, run_clean_up):
    await post_file(member_client, folderId=str(uuid4()))
    assert list_stored_keys() != []

    await run_clean_up(days=1)

    assert list_stored_keys() == []


async def delete_renamed_document(client, document):
    """Renaming copies the file record, so two files with the same content lose their document."""
    await apply_action(client, document, "rename", name="forecast.txt")
    await apply_action(client, document, "trash")
    await client.delete_json(f"/folder-entries/{document['id']}")


async def test_content_is_deleted_with_its_last_file(member_client, list_stored_keys, run_clean_up):
    document = await upload_document(member_client, await create_folder(member_client))
    await delete_renamed_document(member_client, document)

    await run_clean_up(days=8)

    assert list_stored_keys() == []


async def test_content_is_kept_while_another_file_uses_it(member_client, run_clean_up):
    document = await upload_document(member_client, await create_folder(member_client))
    await create_report(member_client, state="draft", fileIds=[document["file"]["id"]])
    await delete_renamed_document(member_client, document)

    await run_clean_up(days=8)

    assert (await member_client.get(f"/files/{document['file']['id']}")).content == b"Budget"
