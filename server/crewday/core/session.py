from collections.abc import Iterable
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from crewday.core.event_bus import Event
from crewday.core.frames import RecordsChangedData, RecordsChangedFrame, Resource, SocketFrame

if TYPE_CHECKING:
    from crewday.core.context import ServerContext


class ServiceSession(AsyncSession):
    """A database session that also collects the socket events to publish after its commit.

    A recipient id is a member's id, or an organization's id to reach all of its members.
    """

    def __init__(self, engine: AsyncEngine, context: "ServerContext") -> None:
        super().__init__(engine, expire_on_commit=False)
        self.context = context
        self.pending_events: list[Event] = []

    def queue_frame(self, recipient_ids: Iterable[UUID], frame: SocketFrame) -> None:
        if unique_ids := set(recipient_ids):
            self.pending_events.append(Event(recipient_ids=list(unique_ids), frame_json=frame.model_dump_json()))

    def queue_change(self, recipient_ids: Iterable[UUID], resource: Resource) -> None:
        """Make the recipients' devices refetch their open queries of `resource`."""
        self.queue_frame(recipient_ids, RecordsChangedFrame(data=RecordsChangedData(resource=resource)))

    def queue_session_check(self, member_id: UUID) -> None:
        """Make each open socket of the member authenticate again, and close if it cannot."""
        self.pending_events.append(Event(recipient_ids=[member_id], requires_session_check=True))

    async def dispatch_signal(self, signal: object) -> None:
        """Run, in this transaction, the handlers that features registered for the type of `signal`."""
        for feature in self.context.features:
            if handle_signal := feature.signal_handlers.get(type(signal)):
                await handle_signal(self, signal)
