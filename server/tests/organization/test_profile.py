from tests.support.files import upload_file, upload_photo
from tests.support.organization import get_members


async def set_photo(client):
    file_id = (await upload_photo(client))["id"]
    await client.put_json("/me/photo", {"fileId": file_id})
    return file_id


async def test_colleague_sees_new_phone_numbers(member_client, colleague_client):
    await member_client.put_json("/me/phones", {"phones": ["+82 1012345678"]})

    assert (await get_members(colleague_client))["jun.park"]["formattedPhones"] == ["+82 10-1234-5678"]


async def test_colleague_loads_profile_photo(member_client, colleague_client):
    await set_photo(member_client)

    file_id = (await get_members(colleague_client))["jun.park"]["photoFileId"]

    assert (await colleague_client.get(f"/files/{file_id}/thumbnail")).status_code == 200


async def test_other_organization_cannot_load_profile_photo(member_client, other_company):
    file_id = await set_photo(member_client)

    assert (await other_company.admin_client.get(f"/files/{file_id}/thumbnail")).status_code == 404


async def test_removed_photo_is_hidden_from_colleagues(member_client, colleague_client):
    file_id = await set_photo(member_client)

    await member_client.put_json("/me/photo", {"fileId": None})

    assert (await colleague_client.get(f"/files/{file_id}/thumbnail")).status_code == 404


async def test_file_that_is_not_photo_is_refused(member_client):
    file = await upload_file(member_client, b"plain text", "photo.jpg")

    response = await member_client.put("/me/photo", json={"fileId": file["id"]})

    assert response.json()["code"] == "profile_photo_invalid"


async def test_private_upload_of_colleague_is_refused(member_client, colleague_client):
    file = await upload_photo(colleague_client)

    response = await member_client.put("/me/photo", json={"fileId": file["id"]})

    assert response.json()["code"] == "file_missing"
