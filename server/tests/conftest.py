"""Tests share one migrated database per process. Each test has its own organization, so none needs clean-up."""

from contextlib import aclosing

import pytest

from crewday.api import build_app
from crewday.composition import FEATURES
from crewday.core.context import ServerContext
from crewday.core.settings import Settings
from crewday.migrations.runner import upgrade_database
from tests.support.company import ApiClient, Company
from tests.support.database import REDIS_URL, create_temporary_database, record_statements
from tests.support.s3 import build_s3_url
from tests.support.sockets import serve_on_loopback

# These start their own PostgreSQL and Redis, and run only when named: `npm run test:faults`.
collect_ignore = ["faults"]


def pytest_addoption(parser):
    parser.addoption("--s3", action="store_true", help="Store files in the S3 server at AWS_ENDPOINT_URL.")


@pytest.fixture(scope="session")
def create_storage_url(pytestconfig, tmp_path_factory):
    """Return a function that returns the address of a new, empty file storage."""
    return build_s3_url if pytestconfig.getoption("--s3") else lambda: tmp_path_factory.mktemp("storage").as_uri()


@pytest.fixture(scope="session")
async def settings(create_storage_url):
    async with create_temporary_database() as database_url:
        await upgrade_database(database_url)
        yield Settings(
            database_url=database_url,
            redis_url=REDIS_URL,
            secret_key="a secret key for the server tests only",
            storage_url=create_storage_url(),
            smtp_url=None,
            password_hash_rounds=4,
        )


@pytest.fixture(scope="session")
async def context(settings):
    async with aclosing(ServerContext(settings, FEATURES)) as context:
        yield context


@pytest.fixture(scope="session")
def app(context):
    return build_app(context)


@pytest.fixture(scope="session")
async def server_address(settings):
    async with serve_on_loopback(settings) as address:
        yield address


@pytest.fixture
async def company(app, context):
    return await Company.create(app, context)


@pytest.fixture
async def other_company(app, context):
    return await Company.create(app, context)


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def admin_client(company):
    return company.admin_client


@pytest.fixture
async def member_client(company):
    return await company.add_member("Jun Park")


@pytest.fixture
async def colleague_client(company):
    return await company.add_member("Mina Kim")


@pytest.fixture
async def unrelated_client(company):
    """A member of the same organization that the test gives no access to."""
    return await company.add_member("Leo Rossi")


@pytest.fixture
def count_queries(context):
    """Return a function that counts the SQL statements of one GET request."""

    async def count_request_queries(client, path, **query):
        with record_statements(context) as statements:
            await client.get_json(path, **query)
        return len(statements)

    return count_request_queries
