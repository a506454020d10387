import re

import phonenumbers
import pytest

from crewday.organization.callers import build_match_keys, get_international_prefix_pattern
from tests.support.company import disable_member


async def list_callers(client):
    return (await client.get_json("/caller-directory"))["callers"]


async def set_phone_region(admin_client, region):
    await admin_client.put_json("/organization", {"name": "Test Company", "timeZone": "UTC", "phoneRegion": region})


@pytest.mark.parametrize(
    ("region", "phone", "national_form"),
    [
        ("KR", "+821012345678", "01012345678"),
        ("KR", "+8215881234", "15881234"),
        ("US", "+12025550143", "2025550143"),
        ("US", "+14165550143", "4165550143"),
        ("GB", "+442079460958", "02079460958"),
        ("IT", "+390212345678", "0212345678"),
    ],
)
def test_domestic_number_has_national_and_international_keys(region, phone, national_form):
    assert build_match_keys(phone, region) == (phone, national_form, phone[1:])


def test_foreign_number_has_only_its_international_key():
    assert build_match_keys("+6561234567", "US") == ("+6561234567",)


def test_no_region_has_an_international_prefix_that_matches_every_number():
    patterns = [get_international_prefix_pattern(region) for region in phonenumbers.SUPPORTED_REGIONS]

    assert [pattern for pattern in patterns if re.match(pattern, "")] == []


async def test_caller_has_department_title_and_keys_of_each_phone(company, member_client):
    dept_id = await company.add_department("Logistics")
    phones = ["(202) 555-0143", "+82 10-1234-5678"]
    await company.add_member("Leo Novak", title="Driver", deptId=dept_id, phones=phones)

    assert await list_callers(member_client) == [
        {
            "name": "Leo Novak",
            "department": "Logistics",
            "title": "Driver",
            "matchKeys": ["+12025550143", "2025550143", "12025550143", "+821012345678"],
        }
    ]


async def test_caller_without_department_has_empty_department(company, member_client):
    await company.add_member("Leo Novak", phones=["+12025550143"])

    assert [caller["department"] for caller in await list_callers(member_client)] == [""]


async def test_keys_follow_a_change_of_phone_region(company, admin_client):
    await company.add_member("Leo Novak", phones=["+821012345678"])

    await set_phone_region(admin_client, "KR")

    assert "01012345678" in (await list_callers(admin_client))[0]["matchKeys"]


async def test_international_prefix_is_that_of_the_phone_region(admin_client):
    await set_phone_region(admin_client, "GB")

    assert (await admin_client.get_json("/caller-directory"))["internationalPrefixPattern"] == "00"


async def test_disabled_member_is_not_a_caller(company, admin_client):
    leo_client = await company.add_member("Leo Novak", phones=["+12025550143"])

    await disable_member(admin_client, leo_client)

    assert await list_callers(admin_client) == []


async def test_member_of_another_organization_is_not_a_caller(other_company, member_client):
    await other_company.add_member("Leo Novak", phones=["+12025550143"])

    assert await list_callers(member_client) == []


async def test_anonymous_request_returns_401(anonymous_client):
    response = await anonymous_client.get("/caller-directory")

    assert response.status_code == 401


async def test_query_count_is_independent_of_row_count(company, member_client, count_queries):
    expected_count = await count_queries(member_client, "/caller-directory")
    await company.add_member("Leo Novak", deptId=await company.add_department("Logistics"), phones=["+12025550143"])

    assert await count_queries(member_client, "/caller-directory") == expected_count
