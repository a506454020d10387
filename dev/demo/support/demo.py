from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import time_machine

from crewday.core.context import ServerContext
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession

END_OF_WORKING_DAY = timedelta(hours=19)


class Demo:
    """Harbor Supply, as each feature's `load_demo` receives it. Members are keyed by login ID, departments by name."""

    def __init__(self, context: ServerContext, time_zone: ZoneInfo) -> None:
        self.context = context
        self.time_zone = time_zone
        self.now = datetime.now(time_zone)
        self.today = self.now.date()
        self.members: dict[str, CurrentMember] = {}
        self.department_ids: dict[str, UUID] = {}

    def get_member_ids(self, *login_ids: str) -> list[UUID]:
        return [self.members[login_id].id for login_id in login_ids]

    def get_time(self, day: date, time: str) -> datetime:
        """Return the instant of `time`, such as "09:30", on `day` in the company's time zone."""
        return datetime.fromisoformat(f"{day}T{time}").replace(tzinfo=self.time_zone)

    def get_past_time(self, days_ago: int, time: str) -> datetime:
        """Return an instant that is never in the future.

        Until the working day has ended, today's times are scaled into its elapsed part, which keeps their order.
        """
        instant = self.get_time(self.today - timedelta(days=days_ago), time)
        if days_ago > 0:
            return instant
        midnight = self.get_time(self.today, "00:00")
        scale = min((self.now - midnight) / END_OF_WORKING_DAY, 1)
        return min(midnight + (instant - midnight) * scale, self.now)

    @asynccontextmanager
    async def begin_transaction(self, *, at: datetime) -> AsyncIterator[ServiceSession]:
        with time_machine.travel(at.timestamp()):
            async with self.context.begin_transaction() as session:
                yield session

    @asynccontextmanager
    async def act_as(self, login_id: str, *, at: datetime) -> AsyncIterator[tuple[ServiceSession, CurrentMember]]:
        """Run the block as one transaction of a member, with the clock set to `at`."""
        async with self.begin_transaction(at=at) as session:
            yield session, self.members[login_id]
