import asyncio
from uuid import UUID, uuid4

import pytest

from crewday.chat.models import Room
from tests.support.chat import (
    create_group,
    get_room,
    list_messages,
    mark_room_read,
    open_direct_room,
    post_message,
    send_message,
)
from tests.support.locks import send_in_lock_order
from tests.support.projects import close_project, create_project, remove_project_member
from tests.support.records import get_refusal
from tests.support.sockets import record_frames


async def test_pair_has_one_direct_room_under_concurrent_requests(member_client, colleague_client):
    rooms = await asyncio.gather(
        open_direct_room(member_client, colleague_client),
        open_direct_room(colleague_client, member_client),
        open_direct_room(member_client, colleague_client),
    )

    assert len({room["id"] for room in rooms}) == 1


async def test_direct_room_is_titled_by_the_other_member(member_client, colleague_client):
    await open_direct_room(member_client, colleague_client)

    [room] = await colleague_client.get_items("/rooms")

    assert [member["name"] for member in room["titleMembers"]] == ["Jun Park"]


@pytest.mark.parametrize("kind", ["direct", "group"])
async def test_room_without_another_member_is_refused(member_client, kind):
    response = await member_client.post("/rooms", json={"kind": kind, "memberIds": [member_client.member_id]})

    assert response.status_code == 422


@pytest.mark.parametrize("kind", ["direct", "group"])
async def test_room_with_a_member_of_another_organization_is_refused(member_client, other_company, kind):
    response = await member_client.post(
        "/rooms", json={"kind": kind, "memberIds": [other_company.admin_client.member_id]}
    )

    assert response.json()["code"] == "member_unavailable"


async def test_replayed_group_is_created_once(member_client, colleague_client):
    room_id = str(uuid4())

    await asyncio.gather(*(create_group(member_client, colleague_client, id=room_id) for _ in range(3)))

    assert [room["id"] for room in await member_client.get_items("/rooms")] == [room_id]


async def test_rooms_are_listed_by_their_last_message(member_client, colleague_client, room):
    await create_group(member_client, colleague_client, name="Newer")
    await send_message(colleague_client, room, "Trucks are here")

    rooms = await member_client.get_items("/rooms")

    assert [item["name"] for item in rooms] == ["Shift leads", "Newer"]
    assert rooms[0]["lastMessage"]["text"] == "Trucks are here"


@pytest.mark.parametrize(
    ("room_filter", "expected_kind"),
    [("unread", "group"), ("direct", "direct"), ("group", "group"), ("project", "project")],
)
async def test_room_filter(member_client, colleague_client, room, room_filter, expected_kind):
    await open_direct_room(member_client, colleague_client)
    await create_project(member_client)
    await send_message(colleague_client, room)

    rooms = await member_client.get_items("/rooms", filter=room_filter)

    assert [item["kind"] for item in rooms] == [expected_kind]


async def test_room_list_takes_one_statement_after_authentication(member_client, colleague_client, count_queries):
    for _ in range(3):
        await send_message(colleague_client, await create_group(member_client, colleague_client, name=""))

    assert await count_queries(member_client, "/rooms") == 2


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("GET", "/messages", None),
        ("GET", "/changes?cursor=0", None),
        ("GET", "/files?filter=media", None),
        ("POST", "/messages", {"kind": "text", "text": "Hello"}),
        ("POST", "/read", {}),
        ("POST", "/leave", None),
        ("POST", "/members", {"memberIds": []}),
        ("PUT", "/mute", {"isMuted": True}),
        ("PATCH", "", {"name": "Renamed"}),
    ],
)
async def test_room_is_404_for_admins_of_any_organization(admin_client, other_company, room, method, path, body):
    for client in (admin_client, other_company.admin_client):
        response = await client.request(method, f"/rooms/{room['id']}{path}", json=body)

        assert response.status_code == 404


async def test_rename_is_announced_in_the_room(member_client, colleague_client, room):
    await member_client.patch_json(f"/rooms/{room['id']}", {"name": "Night shift"})

    renamed_room = await get_room(colleague_client, room)

    assert renamed_room["name"] == "Night shift"
    assert renamed_room["lastMessage"]["roomChange"] == {"action": "renamed", "names": ["Night shift"]}


async def test_added_member_sees_history_as_neither_unread_nor_read(member_client, unrelated_client, room):
    message = await send_message(member_client, room)

    await member_client.post_json(f"/rooms/{room['id']}/members", {"memberIds": [unrelated_client.member_id]})

    earlier_message = (await list_messages(unrelated_client, room))[-1]
    assert (earlier_message["id"], earlier_message["readBy"]) == (message["id"], [])
    assert (await get_room(unrelated_client, room))["unreadCount"] == 0


async def test_member_who_left_receives_no_more_messages(context, member_client, colleague_client, room):
    await colleague_client.post_json(f"/rooms/{room['id']}/leave")

    with record_frames(context, colleague_client) as frames:
        await send_message(member_client, room)

    assert frames == []
    assert await colleague_client.get_items("/rooms") == []


async def test_direct_room_cannot_gain_members(member_client, colleague_client, unrelated_client):
    room = await open_direct_room(member_client, colleague_client)

    response = await member_client.post(
        f"/rooms/{room['id']}/members", json={"memberIds": [unrelated_client.member_id]}
    )

    assert response.status_code == 403


async def test_project_has_one_room_with_its_members(member_client, colleague_client):
    project = await create_project(member_client, colleague_client)

    room = await colleague_client.post_json("/rooms", {"kind": "project", "projectId": project["id"]})

    assert room["projectId"] == project["id"]
    assert set(room["memberIds"]) == {member_client.member_id, colleague_client.member_id}


async def test_project_room_follows_a_rename(member_client):
    project = await create_project(member_client)

    await member_client.put_json(f"/projects/{project['id']}", {"name": "Dock repair"})

    assert (await get_room(member_client, project))["name"] == "Dock repair"


async def test_removed_project_member_loses_the_room_and_its_notifications(member_client, colleague_client):
    project = await create_project(member_client, colleague_client)
    await send_message(member_client, project, "@Mina the code is 4411")

    await remove_project_member(member_client, project, colleague_client)

    assert (await colleague_client.get(f"/rooms/{project['id']}/messages")).status_code == 404
    assert await colleague_client.get_items("/notifications", type="mention") == []


async def test_room_of_a_closed_project_is_read_only(member_client):
    project = await create_project(member_client)
    await close_project(member_client, project)

    response = await post_message(member_client, project)

    assert get_refusal(response) == (409, "room_read_only")


async def test_project_cannot_take_the_id_of_a_group(unrelated_client, room):
    response = await unrelated_client.post("/projects", json={"id": room["id"], "name": "Same id"})

    assert response.status_code == 409
    assert await unrelated_client.get_items("/rooms") == []


async def test_message_and_concurrent_removal_from_the_project_both_succeed(context, member_client, colleague_client):
    project = await create_project(member_client, colleague_client)
    await send_message(member_client, project)
    await mark_room_read(colleague_client, project)

    responses = await send_in_lock_order(
        context,
        lambda session: session.get(Room, UUID(project["id"]), with_for_update=True),
        post_message(member_client, project),
        member_client.delete(f"/projects/{project['id']}/members/{colleague_client.member_id}"),
    )

    assert [response.status_code for response in responses] == [201, 204]


async def test_new_direct_room_has_the_client_generated_id(member_client, colleague_client):
    body = {"id": str(uuid4()), "kind": "direct", "memberIds": [colleague_client.member_id]}

    assert (await member_client.post_json("/rooms", body))["id"] == body["id"]
