import pytest

from tests.support.documents import create_folder, upload_document
from tests.support.projects import create_project


@pytest.fixture
async def folder(member_client):
    """A company folder that `member_client` created."""
    return await create_folder(member_client)


@pytest.fixture
async def document(folder, member_client):
    return await upload_document(member_client, folder)


@pytest.fixture
async def personal_folder(member_client):
    return await member_client.get_json(f"/folders/{member_client.member_id}")


@pytest.fixture
async def project(member_client, colleague_client):
    """A project that `member_client` owns and `colleague_client` belongs to."""
    return await create_project(member_client, colleague_client)


@pytest.fixture
async def project_folder(project, member_client):
    return await member_client.get_json(f"/folders/{project['id']}")
