"""Mail in each of Jun's boxes, and one that waits for Mina's approval."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from crewday.mail import approval, service
from crewday.mail.schemas import MailCreate, MailRejection
from crewday.organization.models import Member
from dev.demo.media import build_pdf, build_photo, build_spreadsheet, upload_file
from dev.demo.support.demo import Demo

LEASE_CLAUSES = [
    "1. The term is five years from the handover date.",
    "2. The tenant may end the lease after three years.",
    "3. The landlord pays for the dock levelers.",
]


async def write_mail(
    demo: Demo,
    sender: str,
    subject: str,
    paragraphs: Sequence[str],
    *,
    at: datetime,
    to: Sequence[str],
    cc: Sequence[str] = (),
    files: Sequence[tuple[str, bytes]] = (),
    options: dict[str, Any] | None = None,
) -> UUID:
    """`sender`, `to` and `cc` are login IDs. `options` are further fields of `MailCreate`."""
    async with demo.act_as(sender, at=at) as (session, member):
        members = {login_id: await session.get_one(Member, demo.members[login_id].id) for login_id in [*to, *cc]}
        body = MailCreate(
            to=[members[login_id].mail_address for login_id in to],
            cc=[members[login_id].mail_address for login_id in cc],
            subject=subject,
            body="".join(f"<p>{paragraph}</p>" for paragraph in paragraphs),
            file_ids=[await upload_file(session, member, name, content) for name, content in files],
            is_draft=False,
        )
        return (await service.create_mail(session, member=member, body=body.model_copy(update=options))).id


async def load_read_mail(demo: Demo) -> None:
    rota = build_spreadsheet(
        ["Name", "Monday", "Tuesday"], [["Leo Rossi", "Early", "Early"], ["Noah Weber", "Late", ""]]
    )
    mail_ids = [
        await write_mail(
            demo,
            "grace",
            "Thank you for a record quarter",
            ["We shipped 18% more than a year ago, without a lost-time accident. Thank you all.", "Grace"],
            at=demo.get_past_time(6, "16:05"),
            to=["mina", "jun", "leo", "priya", "ana", "daniel"],
        ),
        await write_mail(
            demo,
            "seoyeon",
            "Busan container arrives a day early",
            ["Hi Jun,", "Customs cleared it this morning. Can dock 2 take it tomorrow at 7?"],
            at=demo.get_past_time(3, "10:12"),
            to=["jun"],
        ),
        await write_mail(
            demo,
            "leo",
            "Shift rota for next week",
            ["Here is the rota. Noah moves to the late shift on Monday.", "Leo"],
            at=demo.get_past_time(2, "14:47"),
            to=["jun"],
            cc=["mina"],
            files=[("Shift rota.xlsx", rota)],
        ),
    ]
    async with demo.act_as("jun", at=demo.get_past_time(2, "15:10")) as (session, jun):
        for mail_id in mail_ids:
            await service.mark_mail_read(session, member=jun, mail_id=mail_id, is_read=True)
    await write_mail(
        demo,
        "jun",
        "Re: Busan container arrives a day early",
        ["Dock 2 is free from 6:30. Tomás will receive it.", "Jun"],
        at=demo.get_past_time(3, "10:31"),
        to=["seoyeon"],
        cc=["tomas"],
    )


async def load_unread_mail(demo: Demo) -> None:
    await write_mail(
        demo,
        "omar",
        "Lease terms, second draft",
        [
            "Hi both,",
            "The landlord agreed to five years with a break option after three. The fit-out allowance is unchanged.",
            "Please check the dock count on the floor photo before Tuesday, and keep the figures between us.",
            "Omar",
        ],
        at=demo.get_past_time(1, "18:31"),
        to=["jun", "mina"],
        files=[("New site, floor 1.jpg", build_photo("racks", 4)), ("Lease.pdf", build_pdf("Lease", LEASE_CLAUSES))],
        options={"secure": True},
    )
    await write_mail(
        demo,
        "priya",
        "Carrier quotes for the north route",
        ["Hi Jun,", "Northline is 8% cheaper and collects until 6 PM. Shall we switch from next month?", "Priya"],
        at=demo.get_past_time(0, "15:48"),
        to=["jun"],
        cc=["leo"],
    )


async def load_unsent_mail(demo: Demo) -> None:
    next_monday = demo.today + timedelta(days=7 - demo.today.weekday())
    await write_mail(
        demo,
        "jun",
        "Stocktake starts today",
        ["Good morning,", "Aisles 1 to 4 are closed to picking until noon. Scanners are at the cage."],
        at=demo.get_past_time(0, "11:02"),
        to=["leo", "ana", "noah", "tomas"],
        options={"send_at": demo.get_time(next_monday, "08:00")},
    )
    await write_mail(
        demo,
        "jun",
        "North route from next month",
        ["Hi Priya,", "Please go ahead with the new carrier from the first of the month."],
        at=demo.get_past_time(0, "11:40"),
        to=["priya"],
        cc=["leo"],
        options={"approver_id": demo.members["mina"].id},
    )
    rejected_id = await write_mail(
        demo,
        "jun",
        "Overtime for the move weekend",
        ["Hi Omar,", "We need six people for two days. Can Finance confirm the weekend rate?"],
        at=demo.get_past_time(2, "09:20"),
        to=["omar"],
        options={"approver_id": demo.members["mina"].id},
    )
    async with demo.act_as("mina", at=demo.get_past_time(2, "11:05")) as (session, mina):
        rejection = MailRejection(reason="Add the hours for each person first.")
        await approval.reject_mail(session, member=mina, mail_id=rejected_id, body=rejection)
    await write_mail(
        demo,
        "jun",
        "Label printer ribbons",
        ["Hi Ana,", "Could you add ten ribbons to the next order?"],
        at=demo.get_past_time(0, "13:25"),
        to=["ana"],
        options={"is_draft": True},
    )


async def load_demo(demo: Demo) -> None:
    await load_read_mail(demo)
    await load_unread_mail(demo)
    await load_unsent_mail(demo)
