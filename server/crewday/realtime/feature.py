from crewday.core.features import Feature
from crewday.core.frames import RecordsChangedFrame, ResyncFrame
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.realtime.router import router
from crewday.realtime.schemas import DeviceRevokedFrame, ErrorFrame, PingFrame, PongData, PongFrame


async def handle_ping(session: ServiceSession, member: CurrentMember, _frame: PingFrame) -> PongFrame:
    versions = {
        name: await get_version(session, member)
        for feature in session.context.features
        for name, get_version in feature.version_probes.items()
    }
    return PongFrame(data=PongData(versions=versions))


REALTIME = Feature(
    routers=[router],
    server_frames=[RecordsChangedFrame, ResyncFrame, PongFrame, ErrorFrame, DeviceRevokedFrame],
    frame_handlers={PingFrame: handle_ping},
)
