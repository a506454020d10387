import pytest

from tests.support.projects import create_project, create_task


@pytest.fixture
async def project(member_client, colleague_client):
    """A project that `member_client` owns and `colleague_client` belongs to."""
    return await create_project(member_client, colleague_client)


@pytest.fixture
async def task(project, member_client):
    return await create_task(member_client, project)


@pytest.fixture(params=["unrelated_member", "admin", "other_organization"])
def non_member_client(request, unrelated_client, admin_client, other_company):
    clients = {
        "unrelated_member": unrelated_client,
        "admin": admin_client,
        "other_organization": other_company.admin_client,
    }
    return clients[request.param]
