import asyncio
from datetime import UTC, datetime
from uuid import uuid4

from tests.support.company import disable_member
from tests.support.projects import close_project, create_task, get_notification_titles, remove_project_member
from tests.support.records import build_comment, search_source_ids


async def test_concurrent_replays_create_one_task_and_one_notification(project, member_client, colleague_client):
    fields = {"id": str(uuid4()), "assigneeId": colleague_client.member_id}

    await asyncio.gather(*(create_task(member_client, project, **fields) for _ in range(3)))

    [task] = await colleague_client.get_items("/tasks/assigned")
    assert await get_notification_titles(colleague_client, task) == ["Task assigned to you"]


async def test_self_assignment_sends_no_notification(project, member_client):
    task = await create_task(member_client, project, assigneeId=member_client.member_id)

    assert await get_notification_titles(member_client, task) == []


async def test_task_names_the_members_of_its_project(task, member_client, colleague_client):
    detail = await member_client.get_json(f"/tasks/{task['id']}")

    assert set(detail["projectMemberIds"]) == {member_client.member_id, colleague_client.member_id}


async def test_assignee_outside_project_is_refused(task, member_client, unrelated_client):
    response = await member_client.patch(f"/tasks/{task['id']}", json={"assigneeId": unrelated_client.member_id})

    assert response.status_code == 422
    assert "assigneeId" in response.json()["fieldErrors"]


async def test_disabled_assignee_is_refused(task, member_client, colleague_client, admin_client):
    await disable_member(admin_client, colleague_client)

    response = await member_client.patch(f"/tasks/{task['id']}", json={"assigneeId": colleague_client.member_id})

    assert response.json()["code"] == "member_unavailable"


async def test_blank_title_is_refused(task, member_client):
    response = await member_client.patch(f"/tasks/{task['id']}", json={"title": "  "})

    assert response.json()["fieldErrors"] == {"title": "This can’t be empty."}


async def test_concurrent_updates_of_different_fields_are_both_kept(task, member_client, colleague_client):
    path = f"/tasks/{task['id']}"

    await asyncio.gather(
        member_client.patch_json(path, {"status": "doing"}), colleague_client.patch_json(path, {"due": "2027-01-13"})
    )

    updated = await member_client.get_json(path)
    assert (updated["status"], updated["due"]) == ("doing", "2027-01-13")


async def test_null_clears_assignee_and_due_date(project, member_client):
    task = await create_task(member_client, project, assigneeId=member_client.member_id, due="2027-01-13")

    updated = await member_client.patch_json(f"/tasks/{task['id']}", {"assigneeId": None, "due": None})

    assert (updated["assignee"], updated["due"]) == (None, None)


async def test_replayed_completion_notifies_creator_once(task, member_client, colleague_client):
    await asyncio.gather(*(colleague_client.patch_json(f"/tasks/{task['id']}", {"status": "done"}) for _ in range(3)))

    assert await get_notification_titles(member_client, task) == ["Mina Kim finished a task"]


async def test_offline_completion_keeps_its_time(task, member_client):
    body = {"status": "done", "completedAt": "2024-03-01T08:30:00Z"}

    updated = await member_client.patch_json(f"/tasks/{task['id']}", body)

    assert updated["completedAt"] == "2024-03-01T08:30:00Z"


async def test_future_completion_time_is_replaced_by_current_time(task, member_client):
    body = {"status": "done", "completedAt": "2199-01-01T00:00:00Z"}

    updated = await member_client.patch_json(f"/tasks/{task['id']}", body)

    assert datetime.fromisoformat(updated["completedAt"]) <= datetime.now(UTC)


async def test_reopening_clears_completion_time(project, member_client):
    task = await create_task(member_client, project, status="done")

    updated = await member_client.patch_json(f"/tasks/{task['id']}", {"status": "todo"})

    assert updated["completedAt"] is None


async def test_task_is_404_for_non_member(project, task, non_member_client):
    responses = [
        await non_member_client.get(f"/tasks/{task['id']}"),
        await non_member_client.patch(f"/tasks/{task['id']}", json={"status": "done"}),
        await non_member_client.delete(f"/tasks/{task['id']}"),
        await non_member_client.post("/tasks", json={"projectId": project["id"], "title": "Sweep"}),
        await non_member_client.post("/comments", json=build_comment("task", task)),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_deleting_another_members_task_returns_403(task, colleague_client):
    assert (await colleague_client.delete(f"/tasks/{task['id']}")).status_code == 403


async def test_owner_deletes_another_members_task(project, member_client, colleague_client):
    task = await create_task(colleague_client, project)

    await member_client.delete_json(f"/tasks/{task['id']}")

    assert await member_client.get_items(f"/projects/{project['id']}/tasks") == []


async def test_replayed_create_does_not_restore_deleted_task(task, member_client):
    await member_client.delete_json(f"/tasks/{task['id']}")

    assert (await member_client.post("/tasks", json=task)).status_code == 404


async def test_comment_notifies_assignee(project, member_client, colleague_client):
    task = await create_task(member_client, project, assigneeId=colleague_client.member_id)

    await member_client.post_json("/comments", build_comment("task", task))

    assert "Jun Park commented on Order rack labels" in await get_notification_titles(colleague_client, task)


async def test_comment_in_closed_project_is_refused(project, task, member_client):
    await close_project(member_client, project)

    response = await member_client.post("/comments", json=build_comment("task", task))

    assert response.json()["code"] == "comments_closed"


async def test_renamed_task_is_found_by_new_title(task, member_client, colleague_client):
    await member_client.patch_json(f"/tasks/{task['id']}", {"title": "Order shelving"})

    assert await search_source_ids(colleague_client, "shelving", scope="task") == [task["id"]]


async def test_deleted_task_is_not_found(task, member_client):
    await member_client.delete_json(f"/tasks/{task['id']}")

    assert await search_source_ids(member_client, task["title"], scope="task") == []


async def test_removed_member_loses_search_results(project, task, member_client, colleague_client):
    await remove_project_member(member_client, project, colleague_client)

    assert await search_source_ids(colleague_client, task["title"], scope="task") == []
