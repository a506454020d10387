from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from crewday.core.clock import get_current_time
from crewday.core.queries import lock_record_or_404
from crewday.organization.models import Member
from tests.support.company import PASSWORD
from tests.support.locks import send_in_lock_order
from tests.support.records import get_refusal

PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": "a different password"}


async def get_account_after(client, *, days):
    with time_machine.travel(get_current_time() + timedelta(days=days)):
        return await client.get("/me")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_request_without_a_valid_token_returns_401(anonymous_client, headers):
    response = await anonymous_client.get("/me", headers=headers)

    assert get_refusal(response) == (401, "session_expired")


async def test_unused_session_expires(member_client):
    response = await get_account_after(member_client, days=31)

    assert get_refusal(response) == (401, "session_expired")


async def test_session_in_use_is_renewed(member_client):
    await get_account_after(member_client, days=20)

    assert (await get_account_after(member_client, days=40)).status_code == 200


async def test_renewal_does_not_deadlock_with_a_password_reset(context, admin_client, member_client):
    async def lock_member(session):
        await lock_record_or_404(session, select(Member).where(Member.id == member_client.member_id))

    with time_machine.travel(get_current_time() + timedelta(hours=1)):
        reset_response, change_response = await send_in_lock_order(
            context,
            lock_member,
            admin_client.post(f"/members/{member_client.member_id}/reset-password", json={"password": "temporary-1"}),
            member_client.post("/auth/change-password", json=PASSWORD_CHANGE),
        )

    assert reset_response.status_code == 204
    assert get_refusal(change_response) == (422, "current_password_wrong")


async def test_revocation_is_reported_before_expiry(company, member_client):
    await company.revoke_device(member_client)

    assert (await get_account_after(member_client, days=31)).json()["code"] == "device_revoked"


async def test_sign_out_ends_the_session(member_client):
    await member_client.post_json("/auth/sign-out")

    assert (await member_client.get("/me")).status_code == 401


async def test_password_change_ends_only_the_other_sessions(company, member_client):
    second_client = await company.add_device(member_client)

    await member_client.post_json("/auth/change-password", PASSWORD_CHANGE)

    assert (await member_client.get("/me")).status_code == 200
    assert (await second_client.get("/me")).json()["code"] == "session_expired"


async def test_changed_password_is_no_longer_temporary(company, member_client):
    await member_client.post_json("/auth/change-password", PASSWORD_CHANGE)

    client = await company.sign_in("jun.park", password="a different password", deviceId=member_client.device_id)

    assert (await client.get_json("/me"))["mustChangePassword"] is False


async def test_wrong_current_password_returns_422(member_client):
    response = await member_client.post("/auth/change-password", json=PASSWORD_CHANGE | {"currentPassword": "wrong"})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["currentPassword"]
