from typing import Literal
from uuid import UUID

from crewday.core.frames import EmptyData, SocketFrame
from crewday.core.schemas import ApiModel


class FrameReference(ApiModel):
    id: UUID | None = None


class FrameHeader(ApiModel):
    """The parts of any client frame that select its handler and identify it in an error."""

    type: str
    data: FrameReference = FrameReference()


class PingFrame(SocketFrame):
    type: Literal["ping"] = "ping"
    data: EmptyData = EmptyData()


class PongData(ApiModel):
    versions: dict[str, int]


class PongFrame(SocketFrame):
    type: Literal["pong"] = "pong"
    data: PongData


class FrameErrorData(ApiModel):
    code: str
    message: str
    # `data.id` of the refused frame.
    id: UUID | None


class ErrorFrame(SocketFrame):
    type: Literal["error"] = "error"
    data: FrameErrorData


class DeviceRevokedData(ApiModel):
    code: str


class DeviceRevokedFrame(SocketFrame):
    type: Literal["device.revoked"] = "device.revoked"
    data: DeviceRevokedData
