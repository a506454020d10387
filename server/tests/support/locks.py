"""Races whose order the test decides."""

import asyncio

from sqlalchemy import text

from tests.support.sockets import wait_until

BLOCKED_CONNECTION_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def send_in_lock_order(context, acquire_lock, *requests):
    """Start each of `requests` once the previous one waits for the lock, then release it. Return the responses."""
    tasks = []

    async def are_all_tasks_blocked():
        async with context.open_read_session() as session:
            return await session.scalar(BLOCKED_CONNECTION_COUNT) == len(tasks)

    async with context.begin_transaction() as session:
        await acquire_lock(session)
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_until(are_all_tasks_blocked)
    return await asyncio.gather(*tasks)
