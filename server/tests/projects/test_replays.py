from tests.support.projects import close_project, get_notification_titles


async def test_replayed_transfer_succeeds_and_notifies_once(project, member_client, colleague_client):
    path, body = f"/projects/{project['id']}/transfer", {"ownerId": colleague_client.member_id}
    await member_client.post_json(path, body)
    titles = await get_notification_titles(colleague_client, project)

    await member_client.post_json(path, body)

    assert await get_notification_titles(colleague_client, project) == titles


async def test_replayed_addition_notifies_once(project, member_client, unrelated_client):
    for _ in range(2):
        await member_client.post_json(f"/projects/{project['id']}/members", {"memberIds": [unrelated_client.member_id]})

    assert len(await get_notification_titles(unrelated_client, project)) == 1


async def test_replayed_closing_succeeds(project, member_client):
    await close_project(member_client, project)

    assert (await member_client.post(f"/projects/{project['id']}/close")).status_code == 200
