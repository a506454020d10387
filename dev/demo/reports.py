"""Three weeks of reports in Logistics. Jun has a daily draft, one missing day and unread reports from his crew."""

from datetime import date, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from crewday.comments.schemas import CommentCreate
from crewday.comments.service import create_comment
from crewday.core.targets import TargetType
from crewday.reports.days import set_day_off
from crewday.reports.models import ReportState, ReportType
from crewday.reports.rule_schemas import ReportingRuleInput
from crewday.reports.rules import set_rule
from crewday.reports.schemas import ReportCreate, ReportUpdate
from crewday.reports.service import create_report, mark_report_read, update_report
from dev.demo.media import build_photo, build_spreadsheet, build_video, upload_file
from dev.demo.support.demo import Demo

HISTORY_DAYS = 21
CREW_HISTORY_DAYS = 7
TEMPLATE = "".join(
    f"<h3>{heading}</h3><ul><li><p></p></li></ul>" for heading in ("Done today", "Plan for tomorrow", "Blockers")
)
# By author: the title, the finished work and the plan of each report that they rotate through.
DAILY_TOPICS = {
    "jun": [
        (
            "Rack relabeling, aisles 7–9",
            ["Relabeled racks in aisles 7–9", "Received 14 pallets, 1 damaged"],
            "Finish aisle 10 and recount bay C",
        ),
        ("Cycle count, aisles 1–6", ["Counted 412 locations", "Corrected 3 bin errors"], "Relabel racks in aisles 7–9"),
        (
            "Inbound backlog cleared",
            ["Put away the last 22 pallets", "Freed staging lanes 2 and 3"],
            "Start the cycle count",
        ),
        (
            "Stock freeze for the audit",
            ["Stopped moves in zones A and B", "Overtime stayed 6% under budget"],
            "Clear the inbound backlog",
        ),
        (
            "New pickers trained",
            ["Trained two pickers on the scanners", "Walked the new site with Mina"],
            "Prepare the stock freeze",
        ),
    ],
    "leo": [
        (
            "Outbound on schedule",
            ["Shipped 186 orders", "Loaded the north route by 3 PM"],
            "Mark the floor at the new site",
        ),
        (
            "Night shift handover",
            ["Replenished the fast movers", "Swapped the battery in forklift 2"],
            "Cover the early trucks",
        ),
    ],
    "priya": [
        ("Routes for next week", ["Planned 31 deliveries", "Merged two half-empty runs"], "Confirm the moving crew"),
        (
            "Late carrier pickups",
            ["Logged two late pickups", "Agreed a 2 PM cut-off with Northline"],
            "Compare carrier rates",
        ),
    ],
    "ana": [
        ("Stock variances", ["Traced 9 of 11 variances", "Wrote off one crushed carton"], "Recount the fastener bins"),
        ("Slow movers review", ["Listed 64 items with no sales in 180 days"], "Send the list to Purchasing"),
    ],
    "noah": [
        (
            "High-bay put-away",
            ["Stored 38 pallets on levels 4 and 5", "Daily forklift check passed"],
            "Move empty pallets to the yard",
        ),
        ("Yard moves", ["Unloaded three trailers", "Restacked the returns area"], "Help with the high-bay put-away"),
    ],
    "seoyeon": [
        (
            "Busan container cleared",
            ["Customs released container 4471", "부산 출고분 통관 서류 전달 완료"],
            "Book the delivery slot",
        ),
        (
            "Import documents",
            ["Checked invoices for two shipments", "Asked the supplier for a new packing list"],
            "Follow up with the broker",
        ),
    ],
    "tomas": [
        (
            "Receiving at docks 1 and 2",
            ["Checked in 11 deliveries", "Photographed one short shipment"],
            "Receive the Busan container",
        ),
        ("Supplier returns", ["Packed 6 returns", "Updated the dock schedule"], "Count the morning deliveries"),
    ],
    "imani": [
        (
            "Dispatch summary",
            ["All 12 vans left on time", "Rerouted van 7 around the bridge closure"],
            "Brief the new driver",
        ),
        ("Delivery exceptions", ["Rebooked three missed deliveries"], "Update the gate codes"),
    ],
}
MISSING_TODAY = {"leo", "ana"}


def build_daily_body(done_items: list[str], plan: str) -> str:
    done_html = "".join(f"<li><p>{item}</p></li>" for item in done_items)
    return f"<h3>Done today</h3><ul>{done_html}</ul><h3>Plan for tomorrow</h3><ul><li><p>{plan}</p></li></ul>"


async def send_report(
    demo: Demo, login_id: str, body: ReportCreate, *, at: datetime, files: dict[str, bytes] | None = None
) -> UUID:
    async with demo.act_as(login_id, at=at) as (session, author):
        body.file_ids = [await upload_file(session, author, name, content) for name, content in (files or {}).items()]
        return (await create_report(session, member=author, body=body)).id


async def mark_read(demo: Demo, report_id: UUID, login_ids: list[str], *, at: datetime, version: int = 1) -> None:
    async with demo.begin_transaction(at=at) as session:
        for login_id in login_ids:
            await mark_report_read(session, member=demo.members[login_id], report_id=report_id, version=version)


async def add_comment(demo: Demo, login_id: str, report_id: UUID, text: str, *, at: datetime) -> None:
    async with demo.act_as(login_id, at=at) as (session, member):
        body = CommentCreate(target_type=TargetType.REPORT, target_id=report_id, text=text)
        await create_comment(session, member=member, body=body)


async def load_daily_report(demo: Demo, login_id: str, day: date, day_index: int) -> UUID:
    topics = DAILY_TOPICS[login_id]
    title, done_items, plan = topics[day_index % len(topics)]
    recipients = ["mina", "omar" if login_id == "jun" else "jun"]
    is_draft = login_id == "jun" and day_index == 0
    body = ReportCreate(
        type=ReportType.DAILY,
        date=day,
        title=title,
        body=build_daily_body(done_items, plan),
        recipient_ids=demo.get_member_ids(*recipients),
        state=ReportState.DRAFT if is_draft else ReportState.SUBMITTED,
    )
    has_photos = (login_id, day_index) in {("jun", 0), ("jun", 2), ("noah", 0)}
    photo_numbers = range(1, 4) if has_photos else []
    files = {f"Aisle {number}.jpg": build_photo("racks", day_index + number) for number in photo_numbers}
    at = demo.get_past_time((demo.today - day).days, f"17:{Random(f'{login_id}{day}').randrange(60):02}")
    report_id = await send_report(demo, login_id, body, at=at, files=files)
    if day_index > 0:
        await mark_read(demo, report_id, recipients[:1] if has_photos else recipients, at=at + timedelta(minutes=20))
    return report_id


async def load_adhoc_reports(demo: Demo) -> None:
    damage_report = ReportCreate(
        type=ReportType.ADHOC,
        date=demo.today,
        title="Dock 3 leveler damage",
        body="<p>The leveler lip is bent and no longer sits flat on a trailer.</p>",
        recipient_ids=demo.get_member_ids("mina", "omar"),
        state=ReportState.SUBMITTED,
    )
    files = {
        "Leveler lip.jpg": build_photo("dock", 1),
        "Crushed corner.jpg": build_photo("damage", 2),
        "Dock 3.mp4": build_video("dock", 3),
    }
    report_id = await send_report(demo, "jun", damage_report, at=demo.get_past_time(0, "14:14"), files=files)
    damage_report.body += "<p><strong>Dock 3 is closed</strong> until it has been repaired.</p>"
    async with demo.act_as("jun", at=demo.get_past_time(0, "14:20")) as (session, jun):
        edit = ReportUpdate(
            **damage_report.model_dump(exclude={"id"}, by_alias=False), base_revision=1, mutation_id=uuid4()
        )
        await update_report(session, member=jun, report_id=report_id, body=edit)
    await mark_read(demo, report_id, ["mina", "omar"], at=demo.get_past_time(0, "14:25"), version=2)
    text = "Good catch. @Omar Haddad can you open a claim with the carrier?"
    await add_comment(demo, "mina", report_id, text, at=demo.get_past_time(0, "14:28"))
    await add_comment(
        demo, "omar", report_id, "Opened. They need the trailer number.", at=demo.get_past_time(0, "15:05")
    )

    rates_report = ReportCreate(
        type=ReportType.ADHOC,
        date=demo.today,
        title="Carrier rates for next quarter",
        body="<p>Two of three carriers held their prices. I suggest moving the north route next month.</p>",
        recipient_ids=demo.get_member_ids("mina", "jun"),
        state=ReportState.SUBMITTED,
    )
    rates = build_spreadsheet(["Carrier", "Per pallet"], [["Northline", 46], ["Bluewater", 41], ["Redstone", 43]])
    await send_report(
        demo, "priya", rates_report, at=demo.get_past_time(0, "10:05"), files={"Carrier rates.xlsx": rates}
    )


async def load_demo(demo: Demo) -> None:
    rule = ReportingRuleInput(
        working_days=[1, 2, 3, 4, 5],
        due_time="18:00",
        time_zone=demo.time_zone.key,
        template=TEMPLATE,
        recipient_ids=demo.get_member_ids("mina", "omar"),
        supervisor_ids=demo.get_member_ids("jun", "daniel"),
        exempt_member_ids=demo.get_member_ids("mina"),
    )
    async with demo.act_as("mina", at=demo.get_past_time(HISTORY_DAYS, "09:00")) as (session, admin):
        await set_rule(session, admin=admin, dept_id=demo.department_ids["Logistics"], body=rule)

    days = [demo.today - timedelta(days=days_ago) for days_ago in range(HISTORY_DAYS + 1)]
    working_days = [day for day in days if day.isoweekday() in rule.working_days]
    missing_day, day_off = working_days[3], working_days[7]
    async with demo.act_as("jun", at=demo.get_time(day_off, "08:00")) as (session, member):
        await set_day_off(session, member=member, date=day_off, is_day_off=True)
    for day_index, day in reversed(list(enumerate(working_days))):
        if day not in (missing_day, day_off):
            await load_daily_report(demo, "jun", day, day_index)
        if (demo.today - day).days <= CREW_HISTORY_DAYS:
            for login_id in sorted(DAILY_TOPICS.keys() - {"jun"} - (MISSING_TODAY if day_index == 0 else set())):
                await load_daily_report(demo, login_id, day, day_index)
    await load_adhoc_reports(demo)
