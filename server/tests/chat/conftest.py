import pytest

from tests.support.chat import create_group


@pytest.fixture
async def room(member_client, colleague_client):
    """A group of `member_client` and `colleague_client`."""
    return await create_group(member_client, colleague_client)
