from uuid import UUID

from sqlalchemy import select

from crewday.documents.models import FolderEntry, FolderScope
from crewday.documents.schemas import FolderCreate
from crewday.documents.service import create_folder
from crewday.documents.trash import trash_entry
from crewday.projects.models import Project
from dev.demo.media import build_pdf, build_photo, build_spreadsheet, upload_file
from dev.demo.support.demo import Demo

BUDGET_LINES: list[list[str | float]] = [
    ["Carriers", 412000],
    ["Overtime", 96000],
    ["Equipment", 58000],
    ["Warehouse move", 140000],
]
UPLOAD_TIMES = {"grace": "09:05", "omar": "10:40", "priya": "14:25", "mina": "11:15", "jun": "16:10", "leo": "13:30"}


async def add_folder(demo: Demo, login_id: str, name: str, scope: FolderScope, parent_id: UUID | None = None) -> UUID:
    async with demo.act_as(login_id, at=demo.get_past_time(27, "09:00")) as (session, member):
        body = FolderCreate(name=name, scope=scope, parent_id=parent_id)
        return (await create_folder(session, member=member, body=body)).id


async def add_file(demo: Demo, login_id: str, days_ago: int, folder_id: UUID, name: str, content: bytes) -> UUID:
    async with demo.act_as(login_id, at=demo.get_past_time(days_ago, UPLOAD_TIMES[login_id])) as (session, member):
        return await upload_file(session, member, name, content, folder_id=folder_id)


async def add_pdf(demo: Demo, login_id: str, days_ago: int, folder_id: UUID, title: str, text: str) -> None:
    await add_file(demo, login_id, days_ago, folder_id, f"{title}.pdf", build_pdf(title, [text]))


async def load_company_files(demo: Demo) -> None:
    finance_id = await add_folder(demo, "omar", "Finance", FolderScope.COMPANY)
    contracts_id = await add_folder(demo, "omar", "Contracts", FolderScope.COMPANY, finance_id)
    handbooks_id = await add_folder(demo, "grace", "Handbooks", FolderScope.COMPANY)
    await add_pdf(demo, "omar", 25, finance_id, "Travel policy", "Book rail for trips under four hours. Keep receipts.")
    await add_pdf(demo, "omar", 12, contracts_id, "Carrier agreement", "Rates are fixed for twelve months.")
    lease_title = "Lease agreement for the Pier Road warehouse (signed)"
    await add_pdf(demo, "omar", 8, contracts_id, lease_title, "Five years, with a break option after three.")
    await add_pdf(demo, "omar", 18, finance_id, "Expense claim form", "Submit claims by the fifth of each month.")
    await add_pdf(demo, "grace", 20, handbooks_id, "Staff handbook", "Shifts start at 7:00 and 15:00.")
    for line_count, (login_id, days_ago) in enumerate([("jun", 16), ("omar", 9), ("priya", 3)], start=2):
        budget = build_spreadsheet(["Item", "Budget"], BUDGET_LINES[:line_count])
        await add_file(demo, login_id, days_ago, finance_id, f"logistics_budget_{demo.today.year}.xlsx", budget)


async def load_department_files(demo: Demo) -> None:
    photos_id = await add_folder(demo, "jun", "Site photos", FolderScope.DEPARTMENT)
    await add_file(demo, "jun", 4, photos_id, "Aisle 7 racks.jpg", build_photo("racks", 3))
    await add_file(demo, "leo", 2, photos_id, "Dock 3.jpg", build_photo("dock", 3))
    roster = build_spreadsheet(["Shift", "Lead"], [["Early", "Jun Park"], ["Late", "Leo Rossi"]])
    await add_file(demo, "mina", 0, demo.department_ids["Logistics"], "Shift roster.xlsx", roster)


async def load_project_files(demo: Demo) -> None:
    async with demo.context.open_read_session() as session:
        statement = select(Project.id).filter_by(org_id=demo.members["mina"].org_id, name="Warehouse move")
        project_id = (await session.scalars(statement)).one()
    await add_pdf(demo, "mina", 1, project_id, "Move plan", "Bays A and B move first. Bay C keeps its racks.")


async def load_personal_files(demo: Demo) -> None:
    root_id = demo.members["jun"].id
    await add_file(demo, "jun", 6, root_id, "Handover notes.txt", b"The spare dock key is in the blue cabinet.\n")
    file_id = await add_file(demo, "jun", 14, root_id, "Old bin counts.csv", b"Bin,Count\nA-01,48\nA-02,36\n")
    folder_id = await add_folder(demo, "jun", "Last year’s rotas", FolderScope.PERSONAL)
    async with demo.act_as("jun", at=demo.get_past_time(2, "17:05")) as (session, jun):
        entry_id = (await session.scalars(select(FolderEntry.id).filter_by(file_id=file_id))).one()
        await trash_entry(session, member=jun, entry_id=entry_id)
        await trash_entry(session, member=jun, entry_id=folder_id)


async def load_demo(demo: Demo) -> None:
    await load_company_files(demo)
    await load_department_files(demo)
    await load_project_files(demo)
    await load_personal_files(demo)
