import asyncio
from uuid import uuid4

from tests.support.projects import close_project


async def create_todo(client, **fields):
    return await client.post_json("/todos", {"text": "Call the supplier", **fields})


async def get_texts(client, **query):
    return [todo["text"] for todo in await client.get_items("/todos", **query)]


async def test_pages_hold_open_todos_by_due_date_then_finished_ones(member_client):
    await create_todo(member_client, text="Finished", due="2027-01-01", done=True)
    await create_todo(member_client, text="Undated")
    await create_todo(member_client, text="Dated", due="2027-01-12")

    first_page = await member_client.get_json("/todos", limit=1)

    assert first_page["items"][0]["text"] == "Dated"
    assert await get_texts(member_client, cursor=first_page["nextCursor"]) == ["Undated", "Finished"]


async def test_project_filter_omits_other_todos(project, member_client):
    await create_todo(member_client, text="Personal")
    await create_todo(member_client, text="In project", projectId=project["id"])

    assert await get_texts(member_client, projectId=project["id"]) == ["In project"]


async def test_todo_in_project_is_hidden_from_project_owner(project, member_client, colleague_client):
    await create_todo(colleague_client, projectId=project["id"])

    assert await get_texts(member_client, projectId=project["id"]) == []


async def test_todo_writes_are_404_for_non_member(project, member_client, non_member_client):
    todo = await create_todo(member_client)

    responses = [
        await non_member_client.patch(f"/todos/{todo['id']}", json={"done": True}),
        await non_member_client.delete(f"/todos/{todo['id']}"),
        await non_member_client.post("/todos", json={"text": "Sweep", "projectId": project["id"]}),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_concurrent_replays_create_one_todo(member_client):
    todo_id = str(uuid4())

    await asyncio.gather(*(create_todo(member_client, id=todo_id) for _ in range(3)))

    assert await get_texts(member_client) == ["Call the supplier"]


async def test_update_keeps_fields_that_are_not_sent(member_client):
    todo = await create_todo(member_client, due="2027-01-12")

    updated = await member_client.patch_json(f"/todos/{todo['id']}", {"text": "Call the carrier"})

    assert (updated["text"], updated["due"]) == ("Call the carrier", "2027-01-12")


async def test_null_clears_due_date(member_client):
    todo = await create_todo(member_client, due="2027-01-12")

    assert (await member_client.patch_json(f"/todos/{todo['id']}", {"due": None}))["due"] is None


async def test_todo_of_closed_project_can_be_checked_off(project, member_client):
    todo = await create_todo(member_client, projectId=project["id"])
    await close_project(member_client, project)

    assert (await member_client.patch_json(f"/todos/{todo['id']}", {"done": True}))["done"] is True


async def test_replayed_create_does_not_restore_deleted_todo(member_client):
    todo = await create_todo(member_client)
    await member_client.delete_json(f"/todos/{todo['id']}")

    await member_client.post("/todos", json=todo)

    assert await get_texts(member_client) == []


async def test_query_count_is_independent_of_row_count(project, member_client, count_queries):
    expected_count = await count_queries(member_client, "/todos")
    await create_todo(member_client, projectId=project["id"])

    assert await count_queries(member_client, "/todos") == expected_count
