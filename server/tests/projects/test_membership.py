import asyncio

from tests.support.company import disable_member
from tests.support.projects import (
    close_project,
    create_project,
    create_task,
    get_notification_titles,
    remove_project_member,
)
from tests.support.sockets import record_frames


def request_transfer(client, project, new_owner_client):
    return client.post(f"/projects/{project['id']}/transfer", json={"ownerId": new_owner_client.member_id})


async def test_added_member_sees_existing_tasks(project, task, member_client, unrelated_client):
    await member_client.post_json(f"/projects/{project['id']}/members", {"memberIds": [unrelated_client.member_id]})

    assert await unrelated_client.get_items(f"/projects/{project['id']}/tasks") == [task]


async def test_adding_current_member_sends_no_second_notification(project, member_client, colleague_client):
    await member_client.post_json(f"/projects/{project['id']}/members", {"memberIds": [colleague_client.member_id]})

    assert len(await get_notification_titles(colleague_client, project)) == 1


async def test_removed_member_loses_tasks(project, task, member_client, colleague_client):
    await remove_project_member(member_client, project, colleague_client)

    assert (await colleague_client.get(f"/tasks/{task['id']}")).status_code == 404


async def test_removed_member_loses_notifications(project, member_client, colleague_client):
    await create_task(member_client, project, assigneeId=colleague_client.member_id)

    await remove_project_member(member_client, project, colleague_client)

    assert await colleague_client.get_items("/notifications", type="task") == []


async def test_removal_unassigns_only_open_tasks(project, member_client, colleague_client):
    for status in ("doing", "done"):
        await create_task(member_client, project, status=status, assigneeId=colleague_client.member_id)

    await remove_project_member(member_client, project, colleague_client)

    tasks = await member_client.get_items(f"/projects/{project['id']}/tasks")
    assert [task["assigneeId"] for task in tasks] == [None, colleague_client.member_id]


async def test_assignment_concurrent_with_removal_leaves_task_unassigned(
    project, task, member_client, colleague_client
):
    await asyncio.gather(
        member_client.patch(f"/tasks/{task['id']}", json={"assigneeId": colleague_client.member_id}),
        remove_project_member(member_client, project, colleague_client),
    )

    assert (await member_client.get_json(f"/tasks/{task['id']}"))["assigneeId"] is None


async def test_removed_member_keeps_todos_without_project(project, member_client, colleague_client):
    await colleague_client.post_json("/todos", {"projectId": project["id"], "text": "Return the key"})

    await remove_project_member(member_client, project, colleague_client)

    [todo] = await colleague_client.get_items("/todos")
    assert (todo["text"], todo["projectName"]) == ("Return the key", None)


async def test_removal_is_published_to_removed_member(context, project, member_client, colleague_client):
    with record_frames(context, colleague_client) as frames:
        await remove_project_member(member_client, project, colleague_client)

    assert {"type": "records.changed", "data": {"resource": "projects"}} in frames


async def test_member_leaves_project(project, member_client, colleague_client):
    await remove_project_member(colleague_client, project, colleague_client)

    assert (await member_client.get_json(f"/projects/{project['id']}"))["memberIds"] == [member_client.member_id]


async def test_owner_cannot_leave(project, member_client):
    response = await member_client.delete(f"/projects/{project['id']}/members/{member_client.member_id}")

    assert response.json()["code"] == "project_owner_cannot_leave"


async def test_member_cannot_remove_another_member(project, member_client, colleague_client):
    response = await colleague_client.delete(f"/projects/{project['id']}/members/{member_client.member_id}")

    assert response.status_code == 403


async def test_transfer_moves_owner_rights(project, member_client, colleague_client):
    await request_transfer(member_client, project, colleague_client)

    assert (await member_client.post(f"/projects/{project['id']}/close")).status_code == 403
    assert (await colleague_client.post(f"/projects/{project['id']}/close")).status_code == 200


async def test_admin_transfers_closed_project_of_disabled_owner(project, member_client, colleague_client, admin_client):
    await close_project(member_client, project)
    await disable_member(admin_client, member_client)

    response = await request_transfer(admin_client, project, colleague_client)

    assert response.json()["ownerId"] == colleague_client.member_id


async def test_admin_cannot_join_project_by_transfer(project, admin_client):
    response = await request_transfer(admin_client, project, admin_client)

    assert response.json()["code"] == "project_member_required"


async def test_project_without_active_members_is_transferred_to_non_member(
    member_client, unrelated_client, admin_client
):
    project = await create_project(member_client)
    await disable_member(admin_client, member_client)

    await request_transfer(admin_client, project, unrelated_client)

    assert (await unrelated_client.get_json(f"/projects/{project['id']}"))["ownerId"] == unrelated_client.member_id


async def test_transfer_by_admin_of_another_organization_returns_404(project, colleague_client, other_company):
    assert (await request_transfer(other_company.admin_client, project, colleague_client)).status_code == 404


async def test_ownership_list_starts_with_disabled_owners(member_client, colleague_client, admin_client):
    await create_project(colleague_client, name="Alpha")
    await create_project(member_client, name="Beta")
    await disable_member(admin_client, member_client)

    first_page = await admin_client.get_json("/project-ownerships", limit=1)
    remaining = await admin_client.get_items("/project-ownerships", cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"] + remaining] == ["Beta", "Alpha"]


async def test_ownership_list_requires_admin(member_client):
    assert (await member_client.get("/project-ownerships")).status_code == 403


async def test_ownership_list_omits_other_organizations(project, other_company):
    assert await other_company.admin_client.get_items("/project-ownerships") == []


async def test_ownership_list_query_count_is_independent_of_row_count(project, admin_client, count_queries):
    expected_count = await count_queries(admin_client, "/project-ownerships")
    await create_project(admin_client)

    assert await count_queries(admin_client, "/project-ownerships") == expected_count
