import asyncio
from uuid import uuid4

import pytest

from crewday.organization import members
from crewday.organization.schemas import CompanyDirectory
from tests.support.company import PASSWORD, disable_member
from tests.support.organization import get_members, list_audit_messages
from tests.support.records import get_refusal


def build_member(**fields):
    return {"loginId": "mina", "name": "Mina Kim", "password": PASSWORD, **fields}


async def test_new_member_must_change_password(company, admin_client):
    await admin_client.post_json("/members", build_member())

    client = await company.sign_in("mina")

    assert (await client.get_json("/me"))["mustChangePassword"] is True


async def test_member_without_email_gets_in_app_address(admin_client):
    member = await admin_client.post_json("/members", build_member())

    assert member["mailAddress"] == "mina@crewday.internal"


async def test_two_spellings_of_phone_are_stored_once_with_display_form(admin_client):
    member = await admin_client.post_json("/members", build_member(phones=["(202) 555-0142", "+1 202 555 0142"]))

    assert (member["phones"], member["formattedPhones"]) == (["+12025550142"], ["+1 202-555-0142"])


async def test_invalid_phone_is_named_in_field_error(admin_client):
    response = await admin_client.post("/members", json=build_member(phones=["1234"]))

    assert "1234" in response.json()["fieldErrors"]["phones"]


async def test_replayed_create_is_audited_once(admin_client):
    body = build_member(id=str(uuid4()))

    await asyncio.gather(*(admin_client.post_json("/members", body) for _ in range(3)))

    assert (await list_audit_messages(admin_client)).count("Added Mina Kim") == 1


async def test_concurrent_creates_with_one_login_id_add_one_member(admin_client):
    requests = [admin_client.post("/members", json=build_member(loginId=login_id)) for login_id in ("mina", "MINA")]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_other_admin_writes_proceed_while_password_is_hashed(company, admin_client, monkeypatch):
    async def hash_after_other_write(password, settings):
        await asyncio.wait_for(company.add_department("Sales"), timeout=10)
        return "hash"

    monkeypatch.setattr(members, "hash_password", hash_after_other_write)

    response = await admin_client.post("/members", json=build_member())

    assert response.status_code == 201


async def test_update_changes_only_fields_that_are_sent(admin_client, member_client):
    member = await admin_client.patch_json(f"/members/{member_client.member_id}", {"title": "Shift lead"})

    assert member == {**member_client.member, "title": "Shift lead"}


async def test_removing_email_gives_in_app_address(admin_client, member_client):
    member = await admin_client.patch_json(f"/members/{member_client.member_id}", {"email": None})

    assert member["mailAddress"] == "jun.park@crewday.internal"


@pytest.mark.parametrize(
    ("body", "code"), [({"loginId": "Admin"}, "login_id_taken"), ({"email": "ADMIN@example.com"}, "email_taken")]
)
async def test_update_refuses_identifier_of_another_member(admin_client, member_client, body, code):
    response = await admin_client.patch(f"/members/{member_client.member_id}", json=body)

    assert get_refusal(response) == (409, code)


async def test_moved_member_is_listed_in_new_department(company, admin_client, member_client):
    dept_id = await company.add_department("Sales")

    await admin_client.patch_json(f"/members/{member_client.member_id}", {"deptId": dept_id})

    assert (await get_members(member_client))["jun.park"]["deptId"] == dept_id


async def test_demoted_admin_loses_access_on_next_request(company, admin_client):
    second_admin = await company.add_member("Mina Kim", role="admin")

    await admin_client.patch_json(f"/members/{second_admin.member_id}", {"role": "member"})

    assert (await second_admin.get("/audit-entries")).status_code == 403


async def test_last_admin_cannot_be_demoted(admin_client):
    response = await admin_client.patch(f"/members/{admin_client.member_id}", json={"role": "member"})

    assert get_refusal(response) == (409, "last_admin")


async def test_last_active_admin_cannot_be_disabled(company, admin_client):
    second_admin = await company.add_member("Mina Kim", role="admin")
    await disable_member(admin_client, second_admin)

    response = await admin_client.post(f"/members/{admin_client.member_id}/disable")

    assert get_refusal(response) == (409, "last_admin")


async def test_admins_who_remove_each_other_concurrently_leave_one(company, admin_client, member_client):
    second_admin = await company.add_member("Mina Kim", role="admin")

    await asyncio.gather(
        admin_client.post(f"/members/{second_admin.member_id}/disable"),
        second_admin.patch(f"/members/{admin_client.member_id}", json={"role": "member"}),
    )

    states = [(member["role"], member["status"]) for member in (await get_members(member_client)).values()]
    assert states.count(("admin", "active")) == 1


async def test_disabled_member_is_signed_out(admin_client, member_client):
    await disable_member(admin_client, member_client)

    response = await member_client.get("/me")

    assert get_refusal(response) == (401, "member_disabled")


async def test_enabled_member_signs_in_again(company, admin_client, member_client):
    await disable_member(admin_client, member_client)
    await admin_client.post_json(f"/members/{member_client.member_id}/enable")

    client = await company.sign_in(member_client.login_id, deviceId=member_client.device_id)

    assert client.member["status"] == "active"


async def test_enabling_does_not_restore_ended_session(admin_client, member_client):
    await disable_member(admin_client, member_client)
    await admin_client.post_json(f"/members/{member_client.member_id}/enable")

    assert (await member_client.get("/me")).status_code == 401


async def test_messages_of_disabled_member_stay_readable(admin_client, member_client, colleague_client):
    room = await member_client.post_json("/rooms", {"kind": "direct", "memberIds": [colleague_client.member_id]})
    await member_client.post_json(f"/rooms/{room['id']}/messages", {"kind": "text", "text": "Handover notes"})

    await disable_member(admin_client, member_client)

    [message] = await colleague_client.get_items(f"/rooms/{room['id']}/messages")
    assert (message["sender"]["name"], message["text"]) == ("Jun Park", "Handover notes")


async def test_password_reset_ends_sessions(admin_client, member_client):
    await admin_client.post_json(f"/members/{member_client.member_id}/reset-password", {"password": "temporary-1"})

    assert (await member_client.get("/me")).json()["code"] == "session_expired"


async def test_password_reset_notifies_member(company, admin_client, member_client):
    await admin_client.post_json(f"/members/{member_client.member_id}/reset-password", {"password": "temporary-1"})

    client = await company.sign_in(member_client.login_id, deviceId=member_client.device_id, password="temporary-1")

    assert [item["title"] for item in await client.get_items("/notifications")] == ["An admin reset your password"]


async def test_directory_matches_its_schema(company, admin_client):
    await company.add_member("Mina Kim", deptId=await company.add_department("Sales"), phones=["2025550142"])

    directory = await admin_client.get_json("/directory")

    assert directory == CompanyDirectory.model_validate(directory).model_dump(mode="json")


async def test_directory_query_count_does_not_grow_with_members(company, admin_client, count_queries):
    query_count = await count_queries(admin_client, "/directory")
    await company.add_member("Mina Kim", deptId=await company.add_department("Sales"))

    assert await count_queries(admin_client, "/directory") == query_count
