from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from crewday.core.models import Base


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrations_match_the_models(context):
    async with context.read_engine.connect() as connection:
        assert await connection.run_sync(find_schema_differences) == []
