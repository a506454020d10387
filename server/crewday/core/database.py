from typing import Any

from pydantic_core import from_json, to_json
from sqlalchemy import URL, event, make_url
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine


def build_asyncpg_url(database_url: str) -> URL:
    """Convert a libpq-style address. asyncpg names the `sslmode` parameter `ssl`."""
    url = make_url(database_url)
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def get_sqlstate(error: DBAPIError) -> str:
    return getattr(error.orig, "sqlstate", None) or ""


def discard_closed_connection(connection: AdaptedConnection, *_pool_entries: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed. `pool_pre_ping` would cost a round trip."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError


def create_database_engine(database_url: str, **engine_options: Any) -> AsyncEngine:
    engine = create_async_engine(
        build_asyncpg_url(database_url),
        # JIT compilation takes longer than any of this server's statements.
        connect_args={"server_settings": {"jit": "off", "timezone": "UTC"}, "timeout": 10},
        # Statement parameters hold users' text, which must not reach the logs through an exception.
        hide_parameters=True,
        json_serializer=lambda value: to_json(value).decode(),
        json_deserializer=from_json,
        **engine_options,
    )
    event.listen(engine.sync_engine, "checkout", discard_closed_connection)
    return engine
