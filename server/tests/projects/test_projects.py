import asyncio
from uuid import uuid4

import pytest

from tests.support.projects import (
    close_project,
    create_project,
    create_task,
    get_notification_titles,
    remove_project_member,
)
from tests.support.records import get_refusal


async def test_creator_becomes_owner_and_first_member(project, member_client, colleague_client):
    assert project["ownerId"] == member_client.member_id
    assert [member["id"] for member in project["firstMembers"]] == [member_client.member_id, colleague_client.member_id]


async def test_list_pages_by_name_ignoring_case(member_client):
    for name in ("beta", "Gamma", "Alpha"):
        await create_project(member_client, name=name)

    first_page = await member_client.get_json("/projects", limit=2)
    second_page = await member_client.get_json("/projects", limit=2, cursor=first_page["nextCursor"])

    assert [project["name"] for project in first_page["items"] + second_page["items"]] == ["Alpha", "beta", "Gamma"]


async def test_list_omits_project_after_removal(project, member_client, colleague_client):
    await remove_project_member(member_client, project, colleague_client)

    assert await colleague_client.get_items("/projects") == []


async def test_concurrent_replays_create_one_project_and_one_notification(member_client, colleague_client):
    project_id = str(uuid4())

    await asyncio.gather(*(create_project(member_client, colleague_client, id=project_id) for _ in range(3)))

    [project] = await colleague_client.get_items("/projects")
    assert await get_notification_titles(colleague_client, project) == ["Jun Park added you to a project"]


async def test_member_of_another_organization_is_refused(member_client, other_company):
    body = {"name": "Move", "memberIds": [other_company.admin_client.member_id]}

    response = await member_client.post("/projects", json=body)

    assert response.json()["code"] == "member_unavailable"
    assert await member_client.get_items("/projects") == []


async def test_list_counts_tasks_by_status(project, member_client):
    for status in ("todo", "done", "done"):
        await create_task(member_client, project, status=status)

    [listed] = await member_client.get_items("/projects")

    assert listed["taskCounts"] == {"todo": 1, "doing": 0, "done": 2}


async def test_next_due_date_ignores_finished_tasks(project, member_client):
    await create_task(member_client, project, status="done", due="2027-01-01")
    await create_task(member_client, project, status="doing", due="2027-01-05")
    await create_task(member_client, project, status="todo", due="2027-01-09")

    [listed] = await member_client.get_items("/projects")

    assert listed["nextDue"] == "2027-01-05"


async def test_list_query_count_is_independent_of_row_count(project, member_client, colleague_client, count_queries):
    expected_count = await count_queries(member_client, "/projects")
    await create_task(member_client, await create_project(member_client, colleague_client))

    assert await count_queries(member_client, "/projects") == expected_count


async def test_owner_renames_project(project, member_client, colleague_client):
    await member_client.put_json(f"/projects/{project['id']}", {"name": "Depot move"})

    assert (await colleague_client.get_json(f"/projects/{project['id']}"))["name"] == "Depot move"


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PUT", ""), ("POST", "/close"), ("POST", "/reopen"), ("POST", "/members"), ("POST", "/transfer")],
)
async def test_owner_action_by_another_member_returns_403(project, colleague_client, method, suffix):
    body = {"name": "Depot move", "memberIds": [], "ownerId": colleague_client.member_id}

    response = await colleague_client.request(method, f"/projects/{project['id']}{suffix}", json=body)

    assert response.status_code == 403


async def test_project_is_404_for_non_member(project, non_member_client):
    path = f"/projects/{project['id']}"

    responses = [
        await non_member_client.get(path),
        await non_member_client.get(f"{path}/tasks"),
        await non_member_client.put(path, json={"name": "Depot move"}),
        await non_member_client.post(f"{path}/close"),
        await non_member_client.post(f"{path}/members", json={"memberIds": [non_member_client.member_id]}),
        await non_member_client.delete(f"{path}/members/{project['firstMembers'][1]['id']}"),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_closed_project_moves_to_closed_list(project, member_client):
    await close_project(member_client, project)

    assert await member_client.get_items("/projects") == []
    assert [item["id"] for item in await member_client.get_items("/projects", status="closed")] == [project["id"]]


async def test_closed_project_refuses_writes(project, task, member_client, unrelated_client):
    await close_project(member_client, project)

    responses = [
        await member_client.put(f"/projects/{project['id']}", json={"name": "Depot move"}),
        await member_client.post(
            f"/projects/{project['id']}/members", json={"memberIds": [unrelated_client.member_id]}
        ),
        await member_client.post("/tasks", json={"projectId": project["id"], "title": "Sweep"}),
        await member_client.patch(f"/tasks/{task['id']}", json={"status": "done"}),
        await member_client.delete(f"/tasks/{task['id']}"),
        await member_client.post("/todos", json={"projectId": project["id"], "text": "Sweep"}),
    ]

    assert {get_refusal(response) for response in responses} == {(409, "project_closed")}


async def test_reopened_project_accepts_tasks(project, member_client):
    await close_project(member_client, project)
    await member_client.post_json(f"/projects/{project['id']}/reopen")

    task = await create_task(member_client, project)

    assert task["project"]["status"] == "active"
