"""One approved phone for each member, and a new one that waits for approval."""

from datetime import timedelta
from uuid import uuid4

from crewday.auth.devices import register_device
from crewday.auth.schemas import SignInRequest
from crewday.organization.models import Member
from dev.demo.support.demo import Demo
from dev.demo.support.logins import DEV_DEVICE_ID, MEMBER_ROWS, PASSWORD, TEST_LOGINS


async def record_sign_in(demo: Demo, login_id: str, device_id: str, device_name: str, *, age: timedelta) -> None:
    body = SignInRequest(
        company_code=TEST_LOGINS["member"]["companyCode"],
        login_id=login_id,
        password=PASSWORD,
        device_id=device_id,
        device_name=device_name,
        platform="ios" if device_name.startswith("iPhone") else "android",
    )
    async with demo.act_as(login_id, at=demo.now - age) as (session, member):
        await register_device(session, member=await session.get_one(Member, member.id), body=body)


async def load_demo(demo: Demo) -> None:
    for index, row in enumerate(MEMBER_ROWS):
        login_id = row["login_id"]
        device_id = str(uuid4()) if login_id == TEST_LOGINS["pendingDevice"]["loginId"] else DEV_DEVICE_ID
        # The first sign-in approves the device, and the second sets when it was last seen.
        for age in (timedelta(days=60 + index), timedelta(minutes=3 * (index + 1) ** 2)):
            await record_sign_in(demo, login_id, device_id, row["device_name"], age=age)
    await record_sign_in(demo, "leo", str(uuid4()), "Galaxy S25", age=timedelta(minutes=4))
