import pytest

from tests.support.projects import create_project


@pytest.fixture
async def project(member_client, colleague_client):
    """A project that `member_client` owns and `colleague_client` belongs to."""
    return await create_project(member_client, colleague_client)
