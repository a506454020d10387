from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import select

from crewday.calendar.models import Event
from crewday.chat.editing import delete_message, update_message
from crewday.chat.models import Room, RoomKind
from crewday.chat.reading import mark_room_read
from crewday.chat.rooms import create_room, set_room_muted
from crewday.chat.schemas import ItemLinkInput, MessageCreate, MessageUpdate, RoomCreate, RoomRead
from crewday.chat.sending import send_message
from crewday.core.targets import TargetType
from dev.demo.media import build_photo, build_spreadsheet, build_voice_clip, upload_file
from dev.demo.support.demo import Demo


@dataclass(frozen=True)
class DemoRoom:
    demo: Demo
    id: UUID

    async def send_message(
        self,
        login_id: str,
        days_ago: int,
        time: str,
        text: str = "",
        files: dict[str, bytes] | None = None,
        **fields: Any,
    ) -> UUID:
        async with self.demo.act_as(login_id, at=self.demo.get_past_time(days_ago, time)) as (session, member):
            file_ids = [await upload_file(session, member, name, content) for name, content in (files or {}).items()]
            body = MessageCreate(text=text, file_ids=file_ids, **fields)
            return (await send_message(session, member=member, room_id=self.id, body=body)).id

    async def mark_read(self, *login_ids: str) -> None:
        async with self.demo.begin_transaction(at=self.demo.now) as session:
            for login_id in login_ids:
                await mark_room_read(session, member=self.demo.members[login_id], room_id=self.id, body=RoomRead())


async def find_project_room(demo: Demo, name: str) -> DemoRoom:
    async with demo.context.open_read_session() as session:
        return DemoRoom(demo, (await session.execute(select(Room.id).where(Room.name == name))).scalar_one())


async def open_room(demo: Demo, creator: str, *login_ids: str, name: str | None = None) -> DemoRoom:
    body = RoomCreate(
        kind=RoomKind.GROUP if name else RoomKind.DIRECT, member_ids=demo.get_member_ids(*login_ids), name=name
    )
    async with demo.act_as(creator, at=demo.get_past_time(10, "09:00")) as (session, member):
        return DemoRoom(demo, (await create_room(session, member=member, body=body)).id)


async def build_event_link(demo: Demo, title: str) -> ItemLinkInput:
    async with demo.context.open_read_session() as session:
        event = (await session.execute(select(Event).where(Event.title == title))).scalar_one()
        return ItemLinkInput(
            source_type=TargetType.EVENT,
            source_id=event.id,
            title=title,
            description=event.location,
            starts_at=event.start_at,
        )


async def load_project_rooms(demo: Demo) -> None:
    move = await find_project_room(demo, "Warehouse move")
    await move.send_message("mina", 2, "09:05", "The lease for Pier Road is signed. We get the keys on Monday.")
    await move.send_message("leo", 2, "09:12", "Great news. I can start marking the floor as soon as we’re in.")
    await move.send_message(
        "seoyeon", 2, "10:30", "이사 주간에 컨테이너 두 대가 들어와요. 배송지를 새 주소로 바꿔 둘게요."
    )
    question_id = await move.send_message(
        "priya", 1, "14:20", "How many pallets go on the first day? I need to book the trucks."
    )
    await move.send_message("ana", 1, "14:31", "About 180, all from aisles 1 to 4.", reply_to_id=question_id)
    await move.send_message("jun", 1, "14:40", "We’ll have them wrapped and labeled the evening before.")
    await move.send_message("omar", 0, "13:47", kind="voice", files={"Voice message.m4a": build_voice_clip(18)})
    await move.send_message("mina", 0, "14:02", "@Jun Park can you check dock 3 before the next truck?")
    photos = {f"Dock 3 ({number}).jpg": build_photo(scene, number) for number, scene in enumerate(["dock", "racks"], 1)}
    await move.send_message("jun", 0, "14:08", kind="image", files=photos)
    await move.send_message("jun", 0, "14:09", "On it. The leveler lip is bent.")
    await move.mark_read("mina", "omar", "leo", "priya", "ana")

    audit = await find_project_room(demo, "Safety audit")
    async with demo.act_as("jun", at=demo.get_past_time(4, "08:00")) as (session, jun):
        await set_room_muted(session, member=jun, room_id=audit.id, is_muted=True)
    await audit.send_message("helen", 3, "11:00", "Please photograph any damaged rack uprights in your area.")
    await audit.send_message("leo", 1, "16:15", kind="image", files={"Aisle 7.jpg": build_photo("damage")})
    await audit.mark_read("jun", "helen", "daniel")

    launch = await find_project_room(demo, "North route launch")
    request_id = await launch.send_message(
        "maria", 4, "10:05", "Two accounts can only unload before 9. Can we do that?"
    )
    await launch.send_message("priya", 4, "10:20", "Yes, if the truck leaves by 5:30.", reply_to_id=request_id)
    windows = build_spreadsheet(["Account", "From", "To"], [["Northgate Builders", "7:00", "9:00"]])
    files = {"Delivery windows of the northern key accounts.xlsx": windows}
    await launch.send_message("maria", 4, "10:32", kind="file", files=files)
    await launch.mark_read("jun", "priya")


async def load_group(demo: Demo) -> None:
    group = await open_room(demo, "mina", "jun", "leo", "imani", "tomas", name="Shift leads")
    await group.send_message("mina", 1, "17:05", "Next week’s rota is up. Tell me by tomorrow if anything clashes.")
    await group.send_message("jun", 1, "17:20", "Looks fine for the day shift.")
    await group.send_message("mina", 0, "09:15", link=await build_event_link(demo, "Safety walk"))
    await group.send_message("leo", 0, "11:24", "Can anyone swap Saturday with me? I’ll take your Monday.")
    await group.send_message("imani", 0, "11:27", "I can, if I’m out by 3.")
    await group.send_message("leo", 0, "11:30", "Perfect. @Jun Park is that OK with you?")


async def load_direct_rooms(demo: Demo) -> None:
    omar = await open_room(demo, "omar", "jun")
    await omar.send_message("omar", 0, "12:40", "Do you have a minute for the racking invoice?")
    await omar.send_message("omar", 0, "12:41", kind="voice", files={"Voice message.m4a": build_voice_clip(7, seed=1)})

    priya = await open_room(demo, "priya", "jun")
    await priya.send_message("priya", 0, "09:10", "The movers’ quote came in under budget. It’s in your mail.")
    await priya.send_message("jun", 0, "09:18", "Thanks, got the quote")
    await priya.mark_read("priya")

    ana = await open_room(demo, "jun", "ana")
    deleted_id = await ana.send_message("jun", 2, "13:28", "Aisle 4 is counted.")
    edited_id = await ana.send_message("jun", 2, "13:30", "Aisle 5 is counted.")
    async with demo.act_as("jun", at=demo.get_past_time(2, "13:32")) as (session, jun):
        await delete_message(session, member=jun, room_id=ana.id, message_id=deleted_id)
        body = MessageUpdate(text="Aisle 5 is counted. Two cartons short on the tape.")
        await update_message(session, member=jun, room_id=ana.id, message_id=edited_id, body=body)
    await ana.send_message("ana", 2, "13:42", "See you at the handover")
    await ana.mark_read("jun")

    mina = await open_room(demo, "mina", "jun")
    await mina.send_message("mina", 3, "15:00", "Could you send me the latest rack layout?")
    layout = build_spreadsheet(["Aisle", "Bays", "Pallet positions"], [[1, 12, 144], [2, 12, 144], [3, 10, 120]])
    await mina.send_message("jun", 3, "15:12", kind="file", files={"Rack layout v3.xlsx": layout})
    await mina.mark_read("mina")


async def load_demo(demo: Demo) -> None:
    await load_project_rooms(demo)
    await load_group(demo)
    await load_direct_rooms(demo)
