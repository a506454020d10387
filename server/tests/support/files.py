from tests.support.media import build_photo


async def post_file(client, content=b"Minutes", name="minutes.txt", **fields):
    return await client.post("/files", files={"file": ("upload", content)}, data={"name": name, **fields})


async def upload_file(client, content=b"Minutes", name="minutes.txt", **fields):
    """Return the stored file."""
    response = await post_file(client, content, name, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def upload_photo(client, **fields):
    return await upload_file(client, build_photo(), "photo.jpg", **fields)
