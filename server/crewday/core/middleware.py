from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.gzip import GZipMiddleware
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from crewday.core.error_handlers import build_body_limit_error, build_error_response

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, sets the default response headers and logs the result without the query string."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        start_time = perf_counter()
        structlog.contextvars.bind_contextvars(request_id=request_id)

        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers["X-Content-Type-Options"] = "nosniff"
                headers["X-Request-Id"] = request_id
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=message["status"],
                    duration_ms=round((perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self.app(scope, receive, send_message)


class BodyLimitErrorMiddleware:
    """Replaces the framework's 413 response, which bypasses exception handlers, with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and Headers(raw=message["headers"])["content-type"] != "application/json":
                is_replaced = True
                await build_error_response(HTTPConnection(scope), build_body_limit_error(scope))(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)


class JsonCompressionMiddleware:
    """Compresses every response except file content, whose Content-Length drives download progress."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.compressing_app = GZipMiddleware(app, minimum_size=1400, compresslevel=1)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.app if scope.get("path", "").startswith("/files/") else self.compressing_app
        await app(scope, receive, send)
