from tests.support.files import upload_file


async def create_folder(client, name="Finance", *, parent=None, scope="company", **fields):
    location = {"parentId": parent["id"], "scope": parent["scope"]} if parent else {"scope": scope}
    return await client.post_json("/folders", {"name": name, **location, **fields})


async def upload_document(client, folder, name="budget.txt", content=b"Budget"):
    """Return the document as its folder lists it."""
    file = await upload_file(client, content, name, folderId=folder["id"])
    entries = await client.get_items(f"/folders/{folder['id']}/entries", limit=100)
    return next(entry for entry in entries if entry["file"] and entry["file"]["id"] == file["id"])


async def list_names(client, folder, **query):
    return [entry["name"] for entry in await client.get_items(f"/folders/{folder['id']}/entries", **query)]


async def list_versions(client, document):
    return await client.get_items(f"/documents/{document['id']}/versions")


async def get_path_names(client, document):
    return [link["name"] for link in (await client.get_json(f"/documents/{document['id']}"))["path"]]


async def post_action(client, entry, action, **body):
    """`action` is rename, move, trash or restore."""
    return await client.post(f"/folder-entries/{entry['id']}/{action}", json=body)


async def apply_action(client, entry, action, **body):
    return await client.post_json(f"/folder-entries/{entry['id']}/{action}", body)
