from tests.support.notifications import send_notice


async def list_previews(client, **query):
    return [notification["preview"] for notification in await client.get_items("/notifications", **query)]


async def test_list_filters_by_type(context, member_client):
    await send_notice(context, member_client, "mention", preview="mention")
    await send_notice(context, member_client, "mail", preview="mail")

    assert await list_previews(member_client, type="mention") == ["mention"]


async def test_replayed_read_mark_lowers_the_unread_count_once(context, member_client):
    await send_notice(context, member_client)
    await send_notice(context, member_client)
    [newest, _] = await member_client.get_items("/notifications")

    await member_client.post_json(f"/notifications/{newest['id']}/read")
    await member_client.post_json(f"/notifications/{newest['id']}/read")

    assert await member_client.get_json("/notifications/unread-count") == {"count": 1}


async def test_marking_another_members_notification_returns_404(context, member_client, admin_client):
    await send_notice(context, member_client)
    [notification] = await member_client.get_items("/notifications")

    response = await admin_client.post(f"/notifications/{notification['id']}/read")

    assert response.status_code == 404


async def test_read_all_leaves_notifications_after_until_unread(context, member_client):
    await send_notice(context, member_client, preview="seen")
    [seen] = await member_client.get_items("/notifications")
    await send_notice(context, member_client, preview="later")

    await member_client.post_json("/notifications/read-all", {"until": seen["createdAt"]})

    assert await list_previews(member_client, unread=True) == ["later"]


async def test_query_count_does_not_grow_with_notifications(context, member_client, count_queries):
    await send_notice(context, member_client)
    initial_count = await count_queries(member_client, "/notifications")
    await send_notice(context, member_client)

    assert await count_queries(member_client, "/notifications") == initial_count
