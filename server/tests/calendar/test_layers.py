import pytest

from tests.support.calendar import (
    build_event,
    create_event,
    get_event_path,
    list_event_notice_titles,
    list_event_values,
)
from tests.support.company import PASSWORD
from tests.support.projects import close_project, create_project, create_task, remove_project_member
from tests.support.records import get_refusal
from tests.support.sockets import record_frames

CALENDAR_CHANGED = {"type": "records.changed", "data": {"resource": "calendar"}}
MARCH_TASKS_PATH = "/calendar/tasks?start=2027-03-01&end=2027-03-31"


@pytest.fixture
async def project(member_client, colleague_client):
    return await create_project(member_client, colleague_client)


async def share_calendar(owner_client, *viewer_clients):
    await owner_client.put_json("/calendar/sharing", {"viewerIds": [client.member_id for client in viewer_clients]})


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_personal_event_is_hidden_from_an_admin(member_client, admin_client, method):
    event = await create_event(member_client)

    assert (await admin_client.request(method, get_event_path(event), json={})).status_code == 404


async def test_personal_event_cannot_be_put_on_a_colleagues_layer(member_client, colleague_client):
    await create_event(member_client, ownerRef=colleague_client.member_id)

    assert await list_event_values(colleague_client, "id") == []


async def test_company_event_is_visible_only_in_its_organization(admin_client, member_client, other_company):
    event = await create_event(admin_client, layer="company")

    assert await list_event_values(member_client, "id") == [event["id"]]
    assert await list_event_values(other_company.admin_client, "id") == []


async def test_department_event_is_visible_in_the_department_and_below(company, admin_client, unrelated_client):
    dept_id = await company.add_department("Operations")
    dept_client = await company.add_member("Ana Silva", deptId=await company.add_department("Logistics", dept_id))

    await create_event(admin_client, layer="department", ownerRef=dept_id)

    assert await list_event_values(dept_client, "ownerName") == ["Operations"]
    assert await list_event_values(unrelated_client, "id") == []


async def test_department_of_another_organization_is_refused(admin_client, other_company):
    body = build_event(layer="department", ownerRef=await other_company.add_department("Logistics"))

    assert (await admin_client.post("/events", json=body)).status_code == 422


@pytest.mark.parametrize("layer", ["company", "department"])
async def test_member_cannot_write_to_an_admin_layer(company, admin_client, layer):
    calendar = {"layer": layer, "ownerRef": await company.add_department("Logistics")}
    client = await company.add_member("Ana Silva", deptId=calendar["ownerRef"])
    path = get_event_path(await create_event(admin_client, **calendar))

    responses = [
        await client.post("/events", json=build_event(**calendar)),
        await client.patch(path, json={"layer": "personal"}),
        await client.delete(path),
        await client.patch(get_event_path(await create_event(client)), json=calendar),
    ]

    assert [response.status_code for response in responses] == [403] * 4
    assert (await client.get_json(path))["canEdit"] is False


async def test_department_with_upcoming_events_cannot_be_deleted(company, admin_client):
    dept_id = await company.add_department("Logistics")
    await create_event(admin_client, layer="department", ownerRef=dept_id, repeat="weekly")

    assert (await admin_client.delete(f"/departments/{dept_id}")).json()["code"] == "department_in_use"


async def test_project_event_is_visible_only_to_project_members(project, member_client, colleague_client, admin_client):
    await create_event(member_client, layer="project", ownerRef=project["id"])

    assert await list_event_values(colleague_client, "ownerName") == ["Warehouse move"]
    assert await list_event_values(admin_client, "id") == []


async def test_non_member_cannot_add_a_project_event(project, unrelated_client):
    response = await unrelated_client.post("/events", json=build_event(layer="project", ownerRef=project["id"]))

    assert response.status_code == 404


async def test_removed_project_member_loses_events_and_invitations(project, member_client, colleague_client):
    await create_event(member_client, colleague_client, layer="project", ownerRef=project["id"])
    await create_event(colleague_client, layer="project", ownerRef=project["id"])

    await remove_project_member(member_client, project, colleague_client)

    assert await list_event_values(colleague_client, "id") == []
    assert await list_event_notice_titles(colleague_client) == []


async def test_closed_project_layer_is_read_only(project, member_client, colleague_client):
    calendar = {"layer": "project", "ownerRef": project["id"]}
    path = get_event_path(await create_event(member_client, colleague_client, **calendar))
    await close_project(member_client, project)

    responses = [
        await member_client.post("/events", json=build_event(**calendar)),
        await member_client.patch(path, json={"title": "Fire drill"}),
        await member_client.delete(path),
        await colleague_client.put(f"{path}/response", json={"response": "accepted"}),
    ]

    assert [response.json()["code"] for response in responses] == ["project_closed"] * 4
    assert (await member_client.get_json(path))["canEdit"] is False


async def test_series_moved_to_the_personal_layer_takes_its_changed_occurrences(admin_client, member_client):
    series = await create_event(admin_client, layer="company", repeat="weekly")
    await admin_client.patch_json(get_event_path(series, "2027-03-15"), {"location": "Dock 3"})

    await admin_client.patch_json(get_event_path(series), {"layer": "personal"})

    assert await list_event_values(member_client, "id") == []


async def test_former_readers_refetch_when_an_event_leaves_their_layer(
    context, project, member_client, colleague_client
):
    event = await create_event(member_client, layer="project", ownerRef=project["id"])

    with record_frames(context, colleague_client) as frames:
        await member_client.patch_json(get_event_path(event), {"layer": "personal"})

    assert CALENDAR_CHANGED in frames


async def test_shared_personal_layer_is_visible_only_to_its_viewers(member_client, colleague_client, unrelated_client):
    await create_event(member_client)

    await share_calendar(member_client, colleague_client)

    assert await list_event_values(colleague_client, "ownerName") == ["Jun Park"]
    assert await list_event_values(unrelated_client, "id") == []


async def test_viewer_cannot_edit_a_shared_event(member_client, colleague_client):
    event = await create_event(member_client)
    await share_calendar(member_client, colleague_client)

    assert (await colleague_client.patch(get_event_path(event), json={"title": "Fire drill"})).status_code == 403


async def test_removed_viewer_loses_the_shared_layer(member_client, colleague_client):
    await create_event(member_client)
    await share_calendar(member_client, colleague_client)

    await share_calendar(member_client)

    assert await list_event_values(colleague_client, "id") == []


async def test_replayed_sharing_notifies_the_viewer_once(member_client, colleague_client):
    await share_calendar(member_client, colleague_client)
    await share_calendar(member_client, colleague_client)

    assert await list_event_notice_titles(colleague_client) == ["Jun Park shared their calendar with you"]


async def test_layer_cannot_be_shared_with_another_organization(member_client, other_company):
    response = await member_client.put("/calendar/sharing", json={"viewerIds": [other_company.admin_client.member_id]})

    assert response.status_code == 422


async def test_task_layer_has_the_members_tasks_that_are_due_in_the_range(project, member_client, colleague_client):
    await create_task(colleague_client, project, title="Assigned", due="2027-03-01", assigneeId=member_client.member_id)
    await create_task(member_client, project, title="Unassigned", due="2027-03-31")
    await create_task(member_client, project, title="Later", due="2027-04-01")
    await create_task(
        member_client, project, title="Delegated", due="2027-03-08", assigneeId=colleague_client.member_id
    )

    tasks = await member_client.get_items(MARCH_TASKS_PATH)

    assert [task["title"] for task in tasks] == ["Assigned", "Unassigned"]


async def test_task_layer_query_count_is_independent_of_row_count(project, member_client, count_queries):
    query_counts = []
    for _ in range(2):
        await create_task(member_client, project, due="2027-03-08")
        query_counts.append(await count_queries(member_client, MARCH_TASKS_PATH))

    assert query_counts[0] == query_counts[1]


async def test_department_cannot_take_the_id_of_a_members_calendar(member_client, admin_client):
    response = await admin_client.post("/departments", json={"id": member_client.member_id, "name": "Audit"})

    assert get_refusal(response) == (409, "id_conflict")


async def test_member_cannot_take_the_id_of_a_projects_calendar(project, admin_client):
    body = {"id": project["id"], "loginId": "audit", "name": "Audit", "password": PASSWORD}

    response = await admin_client.post("/members", json=body)

    assert get_refusal(response) == (409, "id_conflict")
