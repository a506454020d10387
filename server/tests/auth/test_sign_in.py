import asyncio
import unicodedata
from datetime import timedelta

import pytest
import time_machine

from crewday.core.clock import get_current_time
from tests.support.company import PASSWORD, ApiClient


@pytest.fixture
async def new_member(admin_client):
    return await admin_client.post_json("/members", {"loginId": "ana", "name": "Ana Silva", "password": PASSWORD})


async def fail_sign_ins(client, company, attempt_count):
    body = company.build_sign_in("admin", password="wrong password")
    return await asyncio.gather(*(client.post("/auth/sign-in", json=body) for _ in range(attempt_count)))


async def test_first_device_is_approved(anonymous_client, company, new_member):
    result = await anonymous_client.post_json("/auth/sign-in", company.build_sign_in("ana"))

    assert result["state"] == "approved"
    assert result["member"] == new_member


async def test_temporary_password_must_be_changed(anonymous_client, company, new_member):
    result = await anonymous_client.post_json("/auth/sign-in", company.build_sign_in("ana"))

    assert result["mustChangePassword"] is True


async def test_unknown_device_is_pending_and_gets_no_token(anonymous_client, company, member_client):
    result = await anonymous_client.post_json("/auth/sign-in", company.build_sign_in("jun.park"))

    assert result == {"state": "pending"}


async def test_concurrent_first_sign_ins_approve_one_device(app, company, new_member):
    clients = [ApiClient(app, f"127.0.0.{index}") for index in range(1, 9)]

    results = await asyncio.gather(
        *(client.post_json("/auth/sign-in", company.build_sign_in("ana")) for client in clients)
    )

    assert sorted(result["state"] for result in results) == ["approved"] + ["pending"] * 7


async def test_company_code_and_login_id_ignore_case_and_spaces(anonymous_client, company, new_member):
    body = company.build_sign_in(" ANA ", companyCode=f" {company.code.lower()} ")

    assert (await anonymous_client.post_json("/auth/sign-in", body))["state"] == "approved"


async def test_password_matches_in_another_unicode_form(anonymous_client, company, admin_client):
    password = "비밀번호는 길어야 합니다"
    await admin_client.post_json("/members", {"loginId": "ana", "name": "Ana", "password": password})

    body = company.build_sign_in("ana", password=unicodedata.normalize("NFD", password))

    assert (await anonymous_client.post_json("/auth/sign-in", body))["state"] == "approved"


@pytest.mark.parametrize("field", ["companyCode", "loginId", "password"])
async def test_each_wrong_credential_gets_the_same_answer(anonymous_client, company, field):
    response = await anonymous_client.post("/auth/sign-in", json=company.build_sign_in("admin") | {field: "wrong"})

    assert response.status_code == 401
    assert response.json() == {
        "code": "invalid_credentials",
        "message": "The company code, ID or password is incorrect.",
    }


async def test_correct_password_is_refused_after_ten_failures(anonymous_client, company):
    await fail_sign_ins(anonymous_client, company, 10)

    response = await anonymous_client.post("/auth/sign-in", json=company.build_sign_in("admin"))

    assert response.status_code == 429


async def test_concurrent_failures_cannot_exceed_the_limit(anonymous_client, company):
    responses = await fail_sign_ins(anonymous_client, company, 15)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 5


async def test_failures_do_not_block_another_client_address(app, anonymous_client, company):
    await fail_sign_ins(anonymous_client, company, 10)

    response = await ApiClient(app, "127.0.0.2").post("/auth/sign-in", json=company.build_sign_in("admin"))

    assert response.status_code == 200


async def test_failures_expire_after_fifteen_minutes(anonymous_client, company):
    await fail_sign_ins(anonymous_client, company, 10)

    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        response = await anonymous_client.post("/auth/sign-in", json=company.build_sign_in("admin"))

    assert response.status_code == 200
