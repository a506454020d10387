"""Exits with one line that says what to fix when PostgreSQL or Redis is not usable."""

import asyncio
import os
import re
import sys

import asyncpg
import redis

from dev.server.database import connect_to_cluster, quote_identifier


async def check_postgresql() -> None:
    if not re.match(r"postgresql://[^/]*/[^?]", os.environ["CREWDAY_DATABASE_URL"]):
        sys.exit("CREWDAY_DATABASE_URL must have the form postgresql://user:password@host:5432/database")
    try:
        async with connect_to_cluster() as connection:
            role_name, can_create_databases = await connection.fetchrow(
                "SELECT rolname, rolcreatedb OR rolsuper FROM pg_roles WHERE rolname = current_user"
            )
    except asyncpg.InvalidPasswordError as error:
        sys.exit(f"PostgreSQL refused the connection ({error}). Correct the password in CREWDAY_DATABASE_URL.")
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        sys.exit(f'PostgreSQL refused the connection ({error}). Run: sudo -u postgres createuser --createdb "$USER"')
    except (OSError, ValueError, asyncpg.PostgresError) as error:
        sys.exit(f"PostgreSQL is not reachable ({error}). Start it, or set CREWDAY_DATABASE_URL in .env.")
    if not can_create_databases:
        statement = f"ALTER ROLE {quote_identifier(role_name)} CREATEDB"
        sys.exit(f"The PostgreSQL role cannot create databases. Run: sudo -u postgres psql -c '{statement}'")


def check_redis() -> None:
    try:
        with redis.Redis.from_url(os.environ["CREWDAY_REDIS_URL"], socket_timeout=10) as client:
            client.ping()
    except (ValueError, redis.RedisError) as error:
        sys.exit(f"Redis is not reachable ({error}). Start it, or set CREWDAY_REDIS_URL in .env.")


if __name__ == "__main__":
    asyncio.run(check_postgresql())
    check_redis()
