"""A week of admin work: a new hire, and a temporary worker who has left. Two members have a photo."""

from crewday.organization import members
from crewday.organization.models import MemberStatus
from crewday.organization.profile import set_photo
from crewday.organization.schemas import MemberCreate, MemberUpdate
from dev.demo.media import build_photo, upload_file
from dev.demo.support.demo import Demo
from dev.demo.support.logins import PASSWORD


async def load_demo(demo: Demo) -> None:
    async with demo.act_as("victor", at=demo.get_past_time(45, "09:10")) as (session, victor):
        body = MemberCreate(login_id="bruno.costa", name="Bruno Costa", title="Seasonal picker", password=PASSWORD)
        former_member = await members.create_member(session, admin=victor, body=body)
    async with demo.act_as("mina", at=demo.get_past_time(3, "17:20")) as (session, mina):
        await members.set_member_status(session, admin=mina, member_id=former_member.id, status=MemberStatus.DISABLED)

    async with demo.act_as("victor", at=demo.get_past_time(1, "08:45")) as (session, victor):
        body = MemberCreate(login_id="wren.adler", name="Wren Adler", title="IT apprentice", password=PASSWORD)
        new_member = await members.create_member(session, admin=victor, body=body)
    async with demo.act_as("grace", at=demo.get_past_time(1, "14:05")) as (session, grace):
        update = MemberUpdate(dept_id=demo.department_ids["People and IT"])
        await members.update_member(session, admin=grace, member_id=new_member.id, body=update)

    for seed, login_id in enumerate(["omar", "daniel"]):
        async with demo.act_as(login_id, at=demo.get_past_time(30, "10:00")) as (session, member):
            file_id = await upload_file(session, member, "Profile.jpg", build_photo("portrait", seed))
            await set_photo(session, member=member, file_id=file_id)
