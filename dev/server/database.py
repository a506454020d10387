"""Creates or drops the database that CREWDAY_DATABASE_URL names: `python -m dev.server.database create|drop`."""

import asyncio
import os
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import unquote, urlsplit

import asyncpg

# Only a database with this comment is dropped, so a production address in `.env` loses nothing.
DISPOSABLE_COMMENT = "Disposable Crewday development database"


@asynccontextmanager
async def connect_to_cluster() -> AsyncIterator[asyncpg.Connection]:
    connection = await asyncpg.connect(os.environ["CREWDAY_DATABASE_URL"], database="postgres", timeout=10)
    try:
        yield connection
    finally:
        await connection.close()


def quote_identifier(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'


async def find_database(connection: asyncpg.Connection, name: str) -> asyncpg.Record | None:
    return await connection.fetchrow(
        "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1", name
    )


async def create_database(name: str) -> None:
    async with connect_to_cluster() as connection:
        if await find_database(connection, name) is None:
            await connection.execute(f"CREATE DATABASE {quote_identifier(name)} ENCODING 'UTF8' TEMPLATE template0")
            await connection.execute(f"COMMENT ON DATABASE {quote_identifier(name)} IS '{DISPOSABLE_COMMENT}'")


async def drop_database(name: str) -> None:
    async with connect_to_cluster() as connection:
        database = await find_database(connection, name)
        if database is None:
            return
        if database["comment"] != DISPOSABLE_COMMENT:
            sys.exit(f"Database {name} was not created by `npm run dev`. To replace it, first run: dropdb {name}")
        await connection.execute(f"DROP DATABASE {quote_identifier(name)} WITH (FORCE)")


if __name__ == "__main__":
    command = {"create": create_database, "drop": drop_database}[sys.argv[1]]
    database_name = unquote(urlsplit(os.environ["CREWDAY_DATABASE_URL"]).path.removeprefix("/"))
    asyncio.run(command(database_name))
