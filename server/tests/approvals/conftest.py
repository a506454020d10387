import pytest

from tests.support.approvals import create_approval


@pytest.fixture
def drafter(member_client):
    return member_client


@pytest.fixture
def first_approver(colleague_client):
    return colleague_client


@pytest.fixture
async def second_approver(company):
    return await company.add_member("Omar Haddad")


@pytest.fixture
async def approval(drafter, first_approver, second_approver):
    """A submitted document whose first of two steps is pending."""
    return await create_approval(drafter, first_approver, second_approver)
