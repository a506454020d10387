import pytest

from tests.support.projects import close_project, create_project, create_task


async def get_titles(client, path, **query):
    return [task["title"] for task in await client.get_items(path, **query)]


async def test_pages_follow_status_and_date_order(project, member_client):
    expected_order = {
        "doing": {"status": "doing", "due": "2027-06-01"},
        "due first": {"due": "2027-01-01"},
        "due second": {"due": "2027-01-02"},
        "undated": {},
        "finished last": {"status": "done", "completedAt": "2024-01-02T00:00:00.123456Z"},
        "finished first": {"status": "done", "completedAt": "2024-01-01T00:00:00Z"},
    }
    for title, fields in reversed(expected_order.items()):
        await create_task(member_client, project, title=title, **fields)

    titles, cursor = [], ""
    while cursor is not None:
        page = await member_client.get_json(f"/projects/{project['id']}/tasks", limit=1, cursor=cursor)
        titles += [task["title"] for task in page["items"]]
        cursor = page["nextCursor"]

    assert titles == list(expected_order)


async def test_assignee_filter_omits_other_tasks(project, task, member_client, colleague_client):
    await create_task(member_client, project, title="Assigned", assigneeId=colleague_client.member_id)

    titles = await get_titles(member_client, f"/projects/{project['id']}/tasks", assigneeId=colleague_client.member_id)

    assert titles == ["Assigned"]


async def test_due_filter_keeps_open_tasks_up_to_date(project, task, member_client):
    await create_task(member_client, project, title="Due", due="2027-01-07")
    await create_task(member_client, project, title="Later", due="2027-01-08")
    await create_task(member_client, project, title="Finished", due="2027-01-07", status="done")

    assert await get_titles(member_client, f"/projects/{project['id']}/tasks", dueBy="2027-01-07") == ["Due"]


async def test_assigned_list_orders_open_tasks_across_projects(project, member_client):
    other_project = await create_project(member_client)
    assignment = {"assigneeId": member_client.member_id}
    await create_task(member_client, project, title="Second", due="2027-01-09", status="doing", **assignment)
    await create_task(member_client, other_project, title="First", due="2027-01-08", **assignment)
    await create_task(member_client, project, title="Finished", status="done", **assignment)

    assert await get_titles(member_client, "/tasks/assigned") == ["First", "Second"]


async def test_assigned_list_omits_closed_projects(project, member_client):
    await create_task(member_client, project, assigneeId=member_client.member_id)
    await close_project(member_client, project)

    assert await get_titles(member_client, "/tasks/assigned") == []


async def test_finished_list_covers_callers_local_day(project, member_client):
    fields = {"assigneeId": member_client.member_id, "status": "done"}
    await create_task(member_client, project, title="Seoul morning", completedAt="2024-01-07T23:30:00Z", **fields)
    await create_task(member_client, project, title="Next day", completedAt="2024-01-08T15:00:00Z", **fields)
    await create_task(member_client, project, title="Unassigned", completedAt="2024-01-08T01:00:00Z", status="done")
    seoul_day = {"start": "2024-01-08T00:00:00+09:00", "end": "2024-01-09T00:00:00+09:00"}

    assert await get_titles(member_client, "/tasks/finished", **seoul_day) == ["Seoul morning"]


@pytest.mark.parametrize(
    "path_template",
    ["/projects/{id}/tasks", "/tasks/assigned", "/tasks/finished?start=2000-01-01T00:00Z&end=2199-01-01T00:00Z"],
)
async def test_query_count_is_independent_of_row_count(project, member_client, count_queries, path_template):
    query_counts = []
    for _ in range(2):
        await create_task(member_client, project, assigneeId=member_client.member_id)
        await create_task(member_client, project, assigneeId=member_client.member_id, status="done")
        query_counts.append(await count_queries(member_client, path_template.format(id=project["id"])))

    assert query_counts[0] == query_counts[1]
