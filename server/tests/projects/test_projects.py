from tests.support.projects import create_project, remove_project_member


async def test_creator_becomes_owner_and_first_member(project, member_client, colleague_client):
    assert project["ownerId"] == member_client.member_id
    assert [member["id"] for member in project["members"]] == [member_client.member_id, colleague_client.member_id]


async def test_list_pages_by_name_ignoring_case(member_client):
    for name in ("beta", "Gamma", "Alpha"):
        await create_project(member_client, name=name)

    first_page = await member_client.get_json("/projects", limit=2)
    second_page = await member_client.get_json("/projects", limit=2, cursor=first_page["nextCursor"])

    assert [project["name"] for project in first_page["items"] + second_page["items"]] == ["Alpha", "beta", "Gamma"]


async def test_list_omits_project_after_removal(project, member_client, colleague_client):
    await remove_project_member(member_client, project, colleague_client)

    assert await colleague_client.get_items("/projects") == []
