import pytest


@pytest.fixture
async def approver_client(company):
    return await company.add_member("Omar Haddad")
