import pytest

from tests.support.records import get_refusal


async def get_device_state(anonymous_client, company, login_id, device_id):
    body = {"companyCode": company.code, "loginId": login_id, "deviceId": device_id}
    return (await anonymous_client.post_json("/auth/device-state", body))["state"]


async def test_approved_device_can_sign_in(company, member_client):
    second_client = await company.add_device(member_client)

    assert (await second_client.get_json("/me"))["member"]["id"] == member_client.member_id


async def test_repeated_sign_in_on_a_pending_device_notifies_admins_once(anonymous_client, company, member_client):
    device = await company.request_device(member_client)

    await anonymous_client.post_json("/auth/sign-in", company.build_sign_in("jun.park", deviceId=device["deviceId"]))

    [notification] = await company.admin_client.get_items("/notifications")
    assert (notification["title"], notification["sourceId"]) == ("Jun Park needs a device approved", device["id"])


async def test_approval_marks_the_admins_notification_read(company, admin_client, member_client):
    await company.add_device(member_client)

    assert await admin_client.get_items("/notifications", unread=True) == []


async def test_revoked_device_gets_401_on_its_next_request(company, member_client):
    await company.revoke_device(member_client)

    response = await member_client.get("/notifications")

    assert get_refusal(response) == (401, "device_revoked")


async def test_revoking_every_device_does_not_reopen_the_account(company, member_client):
    await company.revoke_device(member_client)

    assert (await company.request_device(member_client))["state"] == "pending"


async def test_old_token_stays_revoked_after_the_device_is_approved_again(anonymous_client, company, member_client):
    await company.revoke_device(member_client)
    body = company.build_sign_in("jun.park", deviceId=member_client.device_id)
    await anonymous_client.post_json("/auth/sign-in", body)
    device = await company.find_device(member_client.device_id)

    await company.admin_client.post_json(f"/devices/{device['id']}/approve")

    assert (await member_client.get("/me")).json()["code"] == "device_revoked"


@pytest.mark.parametrize(("action", "expected_state"), [("approve", "approved"), ("revoke", "revoked")])
async def test_pending_device_learns_the_decision(anonymous_client, company, member_client, action, expected_state):
    device = await company.request_device(member_client)

    await company.admin_client.post_json(f"/devices/{device['id']}/{action}")

    assert await get_device_state(anonymous_client, company, "jun.park", device["deviceId"]) == expected_state


@pytest.mark.parametrize("login_id", ["admin", "nobody"])
async def test_device_state_does_not_reveal_whether_an_account_exists(anonymous_client, company, login_id):
    assert await get_device_state(anonymous_client, company, login_id, "unknown") == "revoked"


async def test_pending_devices_are_listed_first(company, admin_client, member_client):
    await company.request_device(member_client)
    await company.add_member("Ana Silva")

    devices = await admin_client.get_items("/devices")

    assert [device["state"] for device in devices] == ["pending", "approved", "approved", "approved"]


async def test_member_lists_only_their_own_devices(member_client, colleague_client):
    [device] = await member_client.get_items("/me/devices")

    assert (device["deviceId"], device["isCurrent"]) == (member_client.device_id, True)


async def test_member_cannot_approve_their_own_device(company, member_client):
    device = await company.request_device(member_client)

    assert (await member_client.post(f"/devices/{device['id']}/approve")).status_code == 403


async def test_member_cannot_revoke_a_colleagues_device(company, member_client, colleague_client):
    device = await company.find_device(colleague_client.device_id)

    assert (await member_client.post(f"/me/devices/{device['id']}/revoke")).status_code == 404


async def test_admin_of_another_organization_cannot_approve_a_device(company, other_company, member_client):
    device = await company.request_device(member_client)

    assert (await other_company.admin_client.post(f"/devices/{device['id']}/approve")).status_code == 404


async def test_device_list_query_count_is_constant(company, admin_client, count_queries):
    initial_count = await count_queries(admin_client, "/devices")
    await company.add_member("Ana Silva")

    assert await count_queries(admin_client, "/devices") == initial_count
