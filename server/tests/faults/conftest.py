"""The fixtures of the other tests (`member_client`, ...) use the cluster's database, for set-up and verification."""

from tempfile import TemporaryDirectory

import pytest

from crewday.core.settings import Settings
from crewday.migrations.runner import upgrade_database
from tests.faults.cluster import Cluster, PostgresqlProcess, RedisProcess, WorkerProcess
from tests.support.chat import create_group
from tests.support.processes import ApiProcess, HttpClient, run_processes
from tests.support.smtp import serve_smtp


@pytest.fixture(scope="session")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("logs")


@pytest.fixture(scope="session")
async def postgresql(log_directory):
    # Another user cannot enter pytest's temporary directories.
    with TemporaryDirectory(prefix="crewday-postgresql-") as data_directory:
        postgresql = PostgresqlProcess(data_directory, log_directory / "postgresql.log")
        await postgresql.create_data_directory()
        async with run_processes(postgresql):
            yield postgresql


@pytest.fixture(scope="session")
async def redis(log_directory):
    redis = RedisProcess(log_directory / "redis.log")
    async with run_processes(redis):
        yield redis


@pytest.fixture(scope="session")
async def settings(postgresql, redis, create_storage_url):
    await upgrade_database(postgresql.get_url())
    return Settings(
        database_url=postgresql.get_url(),
        redis_url=f"redis://{redis.address}",
        secret_key="a secret key for the fault tests only",
        storage_url=create_storage_url(),
        smtp_url=None,
        password_hash_rounds=4,
    )


@pytest.fixture(scope="session")
async def smtp_inbox(settings):
    async with serve_smtp(settings) as inbox:
        yield inbox


@pytest.fixture(scope="session")
async def shared_cluster(postgresql, redis, smtp_inbox, log_directory):
    settings = smtp_inbox.context.settings
    apis = [ApiProcess(settings, log_directory / f"api-{index}.log") for index in range(2)]
    workers = [WorkerProcess(settings, log_directory / f"worker-{index}.log") for index in range(2)]
    async with run_processes(*apis, *workers):
        yield Cluster(postgresql, redis, apis, workers)


@pytest.fixture(autouse=True)
async def cluster(shared_cluster, context):
    await shared_cluster.recover(context)
    return shared_cluster


@pytest.fixture
async def http_clients(cluster, member_client):
    """The member of `member_client`, connected to each API process."""
    first_client, second_client = (HttpClient(api.address, member_client.token) for api in cluster.apis)
    async with first_client, second_client:
        yield first_client, second_client


@pytest.fixture
def http_client(http_clients):
    return http_clients[0]


@pytest.fixture
async def room(member_client, colleague_client):
    return await create_group(member_client, colleague_client)
