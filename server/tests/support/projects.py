async def create_project(owner_client, *member_clients, **fields):
    body = {"name": "Warehouse move", "memberIds": [client.member_id for client in member_clients], **fields}
    return await owner_client.post_json("/projects", body)


async def remove_project_member(owner_client, project, member_client):
    await owner_client.delete_json(f"/projects/{project['id']}/members/{member_client.member_id}")


async def close_project(owner_client, project):
    await owner_client.post_json(f"/projects/{project['id']}/close")


async def create_task(client, project, **fields):
    return await client.post_json("/tasks", {"projectId": project["id"], "title": "Order rack labels", **fields})


async def get_notification_titles(client, record):
    return [item["title"] for item in await client.get_items("/notifications") if item["sourceId"] == record["id"]]
