"""The HTTP and WebSocket application."""

import asyncio
import gc
import json
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from crewday.composition import FEATURES
from crewday.core import health
from crewday.core.context import ServerContext
from crewday.core.error_handlers import register_error_handlers
from crewday.core.errors import ErrorBody
from crewday.core.limits import MAX_JSON_BYTES
from crewday.core.logs import configure_logging
from crewday.core.middleware import BodyLimitErrorMiddleware, JsonCompressionMiddleware, RequestLogMiddleware
from crewday.core.settings import Settings
from crewday.realtime.openapi import build_frame_schemas

# At the default of 700 allocations, one list page triggers several collections of objects that are still in use.
GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def lifespan(api: FastAPI) -> AsyncIterator[None]:
    async with aclosing(api.state.context) as context:
        relay_task = asyncio.create_task(context.event_bus.relay_remote_events())
        yield
        relay_task.cancel()
        await asyncio.wait([relay_task])


class CrewdayApi(FastAPI):
    def __init__(self) -> None:
        super().__init__(
            title="Crewday",
            version=version("crewday"),
            lifespan=lifespan,
            max_body_size=MAX_JSON_BYTES,
            generate_unique_id_function=lambda route: route.name,
            responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
            # The documentation pages load their scripts from a CDN.
            docs_url=None,
            redoc_url=None,
        )
        register_error_handlers(self)
        for feature in FEATURES:
            for router in feature.routers:
                self.include_router(router)
        self.include_router(health.router)

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        document["components"]["schemas"] = build_frame_schemas(FEATURES) | document["components"]["schemas"]
        return document


def render_openapi_document() -> str:
    return json.dumps(CrewdayApi().openapi(), indent=2, ensure_ascii=False) + "\n"


def build_app(context: ServerContext) -> ASGIApp:
    api = CrewdayApi()
    api.state.context = context
    app = RequestLogMiddleware(JsonCompressionMiddleware(BodyLimitErrorMiddleware(api)))
    if not context.settings.cors_origins:
        return app
    return CORSMiddleware(
        app, allow_origins=context.settings.cors_origins, allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )


def create_app() -> ASGIApp:
    """The factory that uvicorn calls in each server process."""
    configure_logging()
    app = build_app(ServerContext(Settings(), FEATURES))
    # A full collection would scan every imported module and route, and pause requests for over 100 ms.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
