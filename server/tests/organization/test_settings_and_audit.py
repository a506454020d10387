import pytest

from tests.support.organization import list_audit_messages

SETTINGS = {"name": "한빛상사", "timeZone": "Asia/Seoul", "phoneRegion": "KR"}


async def test_members_see_new_settings(admin_client, member_client):
    await admin_client.put_json("/organization", SETTINGS)

    assert SETTINGS.items() <= (await member_client.get_json("/me"))["organization"].items()


async def test_phone_region_applies_to_national_numbers(company, admin_client):
    await admin_client.put_json("/organization", SETTINGS)

    client = await company.add_member("Mina Kim", phones=["010-1234-5678"])

    assert client.member["phones"] == ["+821012345678"]


@pytest.mark.parametrize(("field", "value"), [("name", " "), ("timeZone", "Seoul"), ("phoneRegion", "XX")])
async def test_invalid_setting_is_field_error(admin_client, field, value):
    response = await admin_client.put("/organization", json={**SETTINGS, field: value})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_newest_audit_entry_names_actor_and_action(admin_client, member_client):
    await admin_client.patch_json(f"/members/{member_client.member_id}", {"role": "admin"})

    entry, *_ = await admin_client.get_items("/audit-entries")

    assert (entry["actor"]["name"], entry["message"]) == ("Ada Admin", "Made Jun Park an admin")


async def test_audit_log_has_device_changes(company, admin_client, member_client):
    await company.revoke_device(member_client)

    assert (await list_audit_messages(admin_client))[0].startswith("Revoked Jun Park")


async def test_audit_log_is_in_language_of_request(company, admin_client):
    await company.add_department("Sales")
    admin_client.headers["Accept-Language"] = "ko"

    assert (await list_audit_messages(admin_client))[0] == "Sales 부서 추가"


@pytest.mark.parametrize(("language", "expected_date"), [("en", "Mar 1, 2027"), ("ko", "2027. 3. 1.")])
async def test_audit_log_formats_holiday_date_for_language(admin_client, language, expected_date):
    await admin_client.put_json("/organization/holidays/2027-03-01", {"name": "Day off"})
    admin_client.headers["Accept-Language"] = language

    assert (await list_audit_messages(admin_client))[0].endswith(f"Day off ({expected_date})")


async def test_update_that_changes_nothing_is_not_audited(admin_client, member_client):
    messages = await list_audit_messages(admin_client)

    await admin_client.patch_json(f"/members/{member_client.member_id}", member_client.member)

    assert await list_audit_messages(admin_client) == messages


async def test_audit_query_count_does_not_grow_with_entries(company, admin_client, count_queries):
    query_count = await count_queries(admin_client, "/audit-entries")
    await company.add_member("Mina Kim")

    assert await count_queries(admin_client, "/audit-entries") == query_count
