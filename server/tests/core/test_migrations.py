from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, text

from crewday.core.database import create_database_engine
from crewday.core.models import Base
from crewday.migrations.runner import run_alembic, upgrade_database
from tests.support.database import create_temporary_database

# Each file is named after a released revision, and inserts rows as that release stored them.
RELEASED_DATA_PATHS = sorted(Path(__file__).with_name("released_data").glob("*.sql"))


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrations_match_the_models(context):
    async with context.read_engine.connect() as connection:
        assert await connection.run_sync(find_schema_differences) == []


async def read_rows(connection):
    table_names = await connection.scalars(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
    return {
        table_name: (await connection.scalars(text(f"SELECT to_jsonb({table_name}) FROM {table_name}"))).all()
        for table_name in set(table_names) - {"alembic_version"}
    }


@pytest.mark.parametrize("data_path", RELEASED_DATA_PATHS, ids=lambda path: path.stem)
async def test_upgrade_keeps_the_data_of_a_release(data_path):
    async with create_temporary_database() as database_url:
        await run_alembic(database_url, lambda config: command.upgrade(config, data_path.stem))
        engine = create_database_engine(database_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
        async with engine.connect() as connection:
            for statement in data_path.read_text().split("\n\n"):
                await connection.exec_driver_sql(statement)
            released_rows = await read_rows(connection)

            await upgrade_database(database_url)

            upgraded_rows = await read_rows(connection)

    assert {table_name: upgraded_rows[table_name] for table_name in released_rows} == released_rows
