import asyncio
from uuid import uuid4

import pytest
from click.testing import CliRunner

from crewday.cli import run_cli


@pytest.fixture
def run_command(settings):
    environment = {
        "CREWDAY_DATABASE_URL": settings.database_url,
        "CREWDAY_REDIS_URL": settings.redis_url,
        "CREWDAY_SECRET_KEY": settings.secret_key.get_secret_value(),
        "CREWDAY_STORAGE_URL": settings.storage_url,
        "CREWDAY_PASSWORD_HASH_ROUNDS": "4",
    }

    async def run_in_thread(command, **variables):
        return await asyncio.to_thread(CliRunner().invoke, run_cli, command, env=environment | variables)

    return run_in_thread


def build_create_command(company_code):
    admin_options = "--admin-login-id Owner --admin-name Owner --admin-email owner@example.com"
    return f"create-organization --name Acme --company-code {company_code} {admin_options}"


async def test_server_refuses_to_start_without_a_secret_key(run_command):
    result = await run_command("serve", CREWDAY_SECRET_KEY=None)

    assert (result.exit_code, result.output) == (1, "Error: CREWDAY_SECRET_KEY: Field required\n")


async def test_admin_of_a_created_organization_signs_in(run_command, company):
    company_code = uuid4().hex
    await run_command(build_create_command(company_code), CREWDAY_ADMIN_PASSWORD="a long password")

    client = await company.sign_in("owner", companyCode=company_code, password="a long password")

    assert client.member["role"] == "admin"


async def test_company_code_cannot_be_reused(run_command, company):
    result = await run_command(build_create_command(company.code.lower()), CREWDAY_ADMIN_PASSWORD="a long password")

    assert (result.exit_code, result.output) == (1, f"Error: The company code {company.code} is already in use.\n")


async def test_pending_device_is_approved(run_command, company, admin_client):
    device = await company.request_device(admin_client)

    await run_command(f"approve-device --company-code {company.code} --login-id admin")

    assert (await company.find_device(device["deviceId"]))["state"] == "approved"


async def test_several_pending_devices_need_a_device_id(run_command, company, admin_client):
    devices = [await company.request_device(admin_client) for _ in range(2)]

    result = await run_command(f"approve-device --company-code {company.code} --login-id admin")

    assert result.exit_code == 1
    assert all(device["deviceId"] in result.output for device in devices)


async def test_password_reset_ends_the_members_sessions(run_command, company, member_client):
    command = f"reset-password --company-code {company.code} --login-id jun.park"

    await run_command(command, CREWDAY_TEMPORARY_PASSWORD="a temporary password")

    assert (await member_client.get("/me")).status_code == 401
