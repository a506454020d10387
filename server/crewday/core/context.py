from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from crewday.core.database import create_database_engine
from crewday.core.event_bus import EventBus
from crewday.core.features import Feature
from crewday.core.session import ServiceSession
from crewday.core.settings import Settings
from crewday.core.storage import create_object_store
from crewday.core.targets import DenyAllPolicy, TargetPolicy, TargetType


class ServerContext:
    """The connections and features of one server process. It belongs to the event loop that first uses it."""

    def __init__(self, settings: Settings, features: Sequence[Feature]) -> None:
        self.settings = settings
        self.features = features
        pool_options = {"pool_size": settings.database_pool_size, "max_overflow": 0, "pool_use_lifo": True}
        self.write_engine = create_database_engine(settings.database_url, **pool_options)
        # Reads skip BEGIN and COMMIT, and never queue behind writes that wait for a lock.
        self.read_engine = create_database_engine(settings.database_url, isolation_level="AUTOCOMMIT", **pool_options)
        self.event_bus = EventBus(settings)
        self.storage = create_object_store(settings.storage_url)
        self._policies = {key: policy for feature in features for key, policy in feature.policies.items()}

    def get_policy(self, target_type: TargetType) -> TargetPolicy:
        return self._policies.get(target_type) or DenyAllPolicy()

    def open_read_session(self) -> ServiceSession:
        return ServiceSession(self.read_engine, self)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[ServiceSession]:
        """Commit when the block ends without an exception, then publish the events that it queued."""
        async with ServiceSession(self.write_engine, self) as session:
            yield session
            await session.commit()
        await self.event_bus.publish_events(session.pending_events)

    async def aclose(self) -> None:
        await self.event_bus.redis.aclose()
        await self.read_engine.dispose()
        await self.write_engine.dispose()
