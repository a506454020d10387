from crewday.chat import frames
from crewday.chat.access import MessagePolicy, RoomPolicy
from crewday.chat.frame_handlers import handle_read, handle_send, handle_typing
from crewday.chat.project_rooms import sync_project_room
from crewday.chat.room_queries import fetch_chat_version
from crewday.chat.router import router
from crewday.core.features import Feature
from crewday.core.targets import TargetType
from crewday.projects.signals import ProjectChanged

CHAT = Feature(
    routers=[router],
    policies={TargetType.ROOM: RoomPolicy(), TargetType.MESSAGE: MessagePolicy()},
    signal_handlers={ProjectChanged: sync_project_room},
    server_frames=[frames.MessageNewFrame, frames.MessageChangedFrame, frames.MessageReadFrame, frames.TypingFrame],
    frame_handlers={
        frames.SendMessageFrame: handle_send,
        frames.SendReadFrame: handle_read,
        frames.SendTypingFrame: handle_typing,
    },
    version_probes={"chat": fetch_chat_version},
)
