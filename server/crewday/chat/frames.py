from typing import Literal
from uuid import UUID

from crewday.chat.schemas import MessageCreate, MessageView, RoomRead
from crewday.core.frames import SocketFrame
from crewday.core.schemas import ApiModel


class RoomReference(ApiModel):
    room_id: UUID


class SendMessageData(MessageCreate, RoomReference):
    pass


class SendMessageFrame(SocketFrame):
    type: Literal["message.send"] = "message.send"
    data: SendMessageData


class SendReadData(RoomRead, RoomReference):
    pass


class SendReadFrame(SocketFrame):
    type: Literal["message.read"] = "message.read"
    data: SendReadData


class SendTypingFrame(SocketFrame):
    type: Literal["typing"] = "typing"
    data: RoomReference


class MessageNewFrame(SocketFrame):
    type: Literal["message.new"] = "message.new"
    data: MessageView


class MessageChangedFrame(SocketFrame):
    """A message was edited or deleted."""

    type: Literal["message.changed"] = "message.changed"
    data: MessageView


class MessageReadData(RoomReference):
    member_id: UUID
    sequence: int


class MessageReadFrame(SocketFrame):
    type: Literal["message.read"] = "message.read"
    data: MessageReadData


class TypingData(RoomReference):
    member_id: UUID
    name: str


class TypingFrame(SocketFrame):
    type: Literal["typing"] = "typing"
    data: TypingData
