import asyncio
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from crewday.auth.sessions import authenticate_token
from crewday.core.context import ServerContext
from crewday.core.error_handlers import get_connection_language, translate_field_error
from crewday.core.errors import ApiError, InvalidInputError, UnauthorizedError
from crewday.core.event_bus import Subscription
from crewday.core.features import FrameHandler
from crewday.core.frames import SocketFrame
from crewday.core.members import CurrentMember
from crewday.realtime.schemas import ErrorFrame, FrameErrorData, FrameHeader

# A client that sends no heartbeat still has its session checked at this interval.
SESSION_CHECK_INTERVAL_SECONDS = 60


class SocketConnection:
    """One client's socket. It holds a database connection only while it handles a frame."""

    def __init__(self, context: ServerContext, websocket: WebSocket, token: str) -> None:
        self._context = context
        self._websocket = websocket
        self._token = token

    async def check_session(self) -> CurrentMember:
        async with self._context.open_read_session() as session:
            return (await authenticate_token(session, self._token)).member

    async def send_events(self, subscription: Subscription) -> None:
        while True:
            event = await subscription.events.get()
            if event.requires_session_check:
                await self.check_session()
            if event.frame_json:
                await self._websocket.send_text(event.frame_json)

    async def receive_frames(self) -> None:
        while True:
            try:
                async with asyncio.timeout(SESSION_CHECK_INTERVAL_SECONDS):
                    message = await self._websocket.receive()
            except TimeoutError:
                await self.check_session()
                continue
            if message["type"] == "websocket.disconnect":
                raise WebSocketDisconnect(message["code"])
            if reply := await self._handle_frame(message.get("text") or message.get("bytes") or ""):
                await self._websocket.send_text(reply.model_dump_json())

    async def _handle_frame(self, frame_json: str | bytes) -> SocketFrame | None:
        language = get_connection_language(self._websocket)
        frame_id: UUID | None = None
        try:
            header = FrameHeader.model_validate_json(frame_json)
            frame_id = header.data.id
            frame_class, handle_frame = self._find_handler(header.type)
            frame = frame_class.model_validate_json(frame_json)
            async with self._context.begin_transaction() as session:
                identity = await authenticate_token(session, self._token)
                return await handle_frame(session, identity.member, frame)
        except UnauthorizedError:
            raise
        except ApiError as error:
            code, message = error.code, error.build_body(language).message
        except ValidationError as error:
            code, message = "invalid_input", translate_field_error(error.errors()[0], language)
        return ErrorFrame(data=FrameErrorData(code=code, message=message, id=frame_id))

    def _find_handler(self, frame_type: str) -> tuple[type[SocketFrame], FrameHandler]:
        for feature in self._context.features:
            for frame_class, handler in feature.frame_handlers.items():
                if frame_class.model_fields["type"].default == frame_type:
                    return frame_class, handler
        raise InvalidInputError("invalid_request")
