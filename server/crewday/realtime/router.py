import asyncio
from contextlib import suppress

import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from starlette.websockets import WebSocketState

from crewday.auth.models import SessionEndReason
from crewday.core.context import ServerContext
from crewday.core.dependencies import ContextDep
from crewday.core.error_handlers import DATABASE_ERRORS, is_transient_error
from crewday.core.errors import UnauthorizedError
from crewday.realtime.connection import SocketConnection
from crewday.realtime.schemas import DeviceRevokedData, DeviceRevokedFrame

SESSION_ENDED_CLOSE_CODE = 4401

logger = structlog.get_logger()
router = APIRouter()


@router.websocket("/ws")
async def connect_socket(context: ContextDep, websocket: WebSocket, token: str = "") -> None:
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(context, websocket, token)
        except UnauthorizedError as error:
            await accept_socket(websocket)
            if error.code != SessionEndReason.EXPIRED:
                await websocket.send_text(DeviceRevokedFrame(data=DeviceRevokedData(code=error.code)).model_dump_json())
            await websocket.close(SESSION_ENDED_CLOSE_CODE, error.code)
        except DATABASE_ERRORS as error:
            if not is_transient_error(error):
                raise
            logger.warning("socket_dependency_failed", error_type=type(error).__name__)
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def accept_socket(websocket: WebSocket) -> None:
    """Complete the handshake, also before a refusal: a client cannot tell a refused handshake from a network error."""
    if websocket.application_state is WebSocketState.CONNECTING:
        await websocket.accept()


async def serve_socket(context: ServerContext, websocket: WebSocket, token: str) -> None:
    connection = SocketConnection(context, websocket, token)
    member = await connection.check_session()
    # The subscription precedes the handshake, so no event falls between the client's catch-up and this socket.
    with context.event_bus.open_subscription(member.id, member.org_id) as subscription:
        await accept_socket(websocket)
        tasks = [
            asyncio.create_task(connection.receive_frames()),
            asyncio.create_task(connection.send_events(subscription)),
        ]
        try:
            await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
