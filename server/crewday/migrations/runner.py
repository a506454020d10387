from collections.abc import Callable

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, func, select

from crewday.core.database import create_database_engine

MIGRATION_LOCK_KEY = 1


async def run_alembic(database_url: str, run_command: Callable[[Config], object]) -> None:
    def run_on_connection(connection: Connection) -> None:
        # Several machines may start `crewday migrate` at once.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        config = Config(attributes={"connection": connection})
        config.set_main_option("script_location", "crewday:migrations")
        run_command(config)

    engine = create_database_engine(database_url)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_on_connection)
    finally:
        await engine.dispose()


async def upgrade_database(database_url: str) -> None:
    await run_alembic(database_url, lambda config: command.upgrade(config, "head"))


async def generate_migration(database_url: str, message: str) -> None:
    await run_alembic(database_url, lambda config: command.revision(config, message, autogenerate=True))
