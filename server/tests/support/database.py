import os
from contextlib import asynccontextmanager, contextmanager
from uuid import uuid4

from sqlalchemy import event, make_url, text

from crewday.core.database import create_database_engine

DATABASE_SERVER_URL = make_url(os.environ.get("CREWDAY_DATABASE_URL") or "postgresql:///postgres")
REDIS_URL = os.environ.get("CREWDAY_REDIS_URL") or "redis://127.0.0.1:6379"


def build_database_url(database_name):
    return DATABASE_SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


@asynccontextmanager
async def create_temporary_database():
    """Yield the address of an empty database on the configured PostgreSQL server."""
    database_name = f"crewday_test_{uuid4().hex}"
    engine = create_database_engine(build_database_url("postgres"), isolation_level="AUTOCOMMIT")
    async with engine.connect() as connection:
        await connection.execute(text(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'"))
        try:
            yield build_database_url(database_name)
        finally:
            await connection.execute(text(f"DROP DATABASE {database_name}"))
    await engine.dispose()


@contextmanager
def record_statements(context):
    """Yield the list of SQL statements that the server runs inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engines = [context.read_engine.sync_engine, context.write_engine.sync_engine]
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        for engine in engines:
            event.remove(engine, "before_cursor_execute", record_statement)
