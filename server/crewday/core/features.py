from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from typing import TYPE_CHECKING, Any

from fastapi import APIRouter

from crewday.core.frames import SocketFrame
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetPolicy, TargetType

if TYPE_CHECKING:
    from crewday.core.context import ServerContext

SignalHandler = Callable[[ServiceSession, Any], Awaitable[None]]
FrameHandler = Callable[[ServiceSession, CurrentMember, Any], Awaitable[SocketFrame | None]]
VersionProbe = Callable[[ServiceSession, CurrentMember], Awaitable[int]]


@dataclass(frozen=True)
class PeriodicJob:
    """Work that the Celery worker repeats. Runs can overlap, so `run` claims its rows with SKIP LOCKED."""

    run: Callable[["ServerContext"], Awaitable[None]]
    interval: timedelta


@dataclass(frozen=True)
class Feature:
    """What one domain contributes to the API and the worker."""

    routers: Sequence[APIRouter] = ()
    policies: Mapping[TargetType, TargetPolicy] = field(default_factory=dict)
    periodic_jobs: Sequence[PeriodicJob] = ()
    # By signal class. A signal lets a domain react to a change in one that must not import it.
    signal_handlers: Mapping[type, SignalHandler] = field(default_factory=dict)
    server_frames: Sequence[type[SocketFrame]] = ()
    # By client frame class. A handler runs in a transaction; a frame that it returns goes to that socket only.
    frame_handlers: Mapping[type[SocketFrame], FrameHandler] = field(default_factory=dict)
    # Numbers sent in each `pong`, by name. A client that holds another value has missed an event.
    version_probes: Mapping[str, VersionProbe] = field(default_factory=dict)
