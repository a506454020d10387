import pytest

from tests.routes.records import Records
from tests.support.company import Company


@pytest.fixture
def records(company):
    return Records(company)


@pytest.fixture(scope="module")
async def shared_records(app, context):
    """A refused request changes nothing, so the tests of refusals share their records."""
    return Records(await Company.create(app, context))
