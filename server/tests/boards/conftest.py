import pytest

from tests.support.boards import create_board, create_post


@pytest.fixture
async def board(admin_client):
    return await create_board(admin_client)


@pytest.fixture
async def post(member_client, board):
    return await create_post(member_client, board)
