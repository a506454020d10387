from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from crewday.comments.schemas import CommentCreate
from crewday.comments.service import create_comment
from crewday.core.targets import TargetType
from crewday.notifications.service import mark_notifications_read
from crewday.projects.models import ProjectStatus, TaskStatus
from crewday.projects.schemas import ProjectCreate
from crewday.projects.service import create_project, set_project_status
from crewday.projects.tasks.schemas import TaskCreate, TaskUpdate
from crewday.projects.tasks.service import create_task, update_task
from crewday.projects.todos.schemas import TodoCreate
from crewday.projects.todos.service import create_todo
from dev.demo.support.demo import Demo


class DemoProject(NamedTuple):
    """A task is (title, assignee, days from today until it is due). Finished tasks were finished on their due date."""

    name: str
    description: str
    owner: str
    members: str
    age_in_days: int
    tasks: dict[TaskStatus, list[tuple[str, str, int]]]


PROJECTS = [
    DemoProject(
        "Year-end stocktake",
        "Count every bay and settle the differences with Finance.",
        "mina",
        "ana jun leo omar emily",
        50,
        {
            TaskStatus.DONE: [
                ("Print the count sheets", "ana", -20),
                ("Count bays A to C", "jun", -14),
                ("Count bays D to F", "leo", -13),
                ("Sign off the differences", "omar", -10),
            ]
        },
    ),
    DemoProject(
        "Warehouse move",
        "Move stock, racks and the packing line to the Pier Road site without missing a delivery.",
        "mina",
        "jun priya leo ana omar noah seoyeon",
        30,
        {
            TaskStatus.DOING: [("Confirm the moving crew", "priya", -2)],
            TaskStatus.TODO: [
                ("Mark the floor at the new site", "leo", 5),
                ("Move the label printers", "ana", 7),
                ("Update carrier addresses", "priya", 10),
                ("Plan the order of the aisles", "jun", 12),
                ("Tell customs the new address", "seoyeon", 14),
                ("Hand back the old keys", "mina", 28),
            ],
            TaskStatus.DONE: [
                ("Relabel racks in aisles 7–9", "jun", 0),
                ("Measure the loading dock", "jun", 0),
                ("Review the lease terms", "omar", -1),
                ("Service both forklifts", "noah", -2),
                ("List slow-moving stock", "ana", -3),
                ("Get three moving quotes", "priya", -4),
                ("Order the internet line", "mina", -7),
                ("Draw the rack layout", "leo", -9),
                ("Insure the stock in transit", "omar", -11),
                ("Book the fire inspection", "mina", -15),
                ("Agree on the moving budget", "omar", -18),
                ("Visit the Pier Road site", "mina", -24),
            ],
        },
    ),
    DemoProject(
        "Safety audit",
        "Close last year’s findings before the insurer’s visit.",
        "helen",
        "jun mina leo daniel marcus",
        16,
        {
            TaskStatus.DOING: [("Check the fire extinguishers", "jun", -1), ("Update the evacuation plan", "helen", 3)],
            TaskStatus.TODO: [("Repair the dock 3 barrier", "jun", 0), ("Collect forklift licenses", "mina", 0)],
            TaskStatus.DONE: [("Restock the first-aid kits", "leo", -5), ("Inspect the service vans", "marcus", -6)],
        },
    ),
    DemoProject(
        "North route launch",
        "Start daily deliveries to the north with the new carrier.",
        "priya",
        "jun mina omar imani maria",
        9,
        {
            TaskStatus.DOING: [("Negotiate the carrier contract", "priya", 4)],
            TaskStatus.TODO: [
                ("Weigh a sample load", "jun", 0),
                ("Approve the fuel surcharge", "omar", 1),
                ("Confirm the new delivery windows with every key account in the north", "maria", 6),
                ("Set the dispatch times", "imani", 9),
                ("Run a trial delivery", "priya", 16),
            ],
            TaskStatus.DONE: [("Compare carrier rates", "priya", -2)],
        },
    ),
]

LABEL_COMMENTS = [
    ("jun", "15:55", "The supplier has the yellow ones in stock. Do we want barcodes on all of them?"),
    ("mina", "16:25", "Yes. @Jun Park add 40 spares too."),
]

# (member, text, days from today until it is due, project, is done)
TODOS = [
    ("jun", "Call the label supplier", 0, "Warehouse move", False),
    ("jun", "Book forklift training", 4, None, False),
    ("jun", "Borrow the laser measure from Leo", None, "Warehouse move", True),
    ("jun", "Send last month’s overtime to Peter", None, None, True),
    ("mina", "Prepare the town hall slides", 1, None, False),
    ("mina", "Ask Omar about the deposit", None, "Warehouse move", False),
    ("omar", "Renew the bank tokens", 2, None, False),
]


def get_due_date(demo: Demo, day_count: int | None) -> date | None:
    return None if day_count is None else demo.today + timedelta(days=day_count)


async def load_project(demo: Demo, project: DemoProject) -> UUID:
    member_ids = demo.get_member_ids(*project.members.split())
    body = ProjectCreate(name=project.name, description=project.description, member_ids=member_ids)
    completions = []
    async with demo.act_as(project.owner, at=demo.get_past_time(project.age_in_days, "09:30")) as (session, owner):
        await create_project(session, member=owner, body=body)
        for status, tasks in project.tasks.items():
            for title, login_id, day_count in tasks:
                task = TaskCreate(
                    project_id=body.id,
                    title=title,
                    assignee_id=demo.members[login_id].id,
                    due=get_due_date(demo, day_count),
                    status=TaskStatus.DOING if status is TaskStatus.DONE else status,
                )
                await create_task(session, member=owner, body=task)
                if status is TaskStatus.DONE:
                    completions.append((task.id, login_id, demo.get_past_time(-day_count, "11:20")))
    for task_id, login_id, completed_at in completions:
        async with demo.act_as(login_id, at=completed_at) as (session, assignee):
            await update_task(session, member=assignee, task_id=task_id, body=TaskUpdate(status=TaskStatus.DONE))
    return body.id


async def load_commented_task(demo: Demo, project_id: UUID) -> None:
    task = TaskCreate(
        project_id=project_id,
        title="Order new rack labels",
        description="400 labels for aisles 1–12 at Pier Road. They have to scan from the forklift seat.",
        assignee_id=demo.members["jun"].id,
        due=demo.today,
        status=TaskStatus.DOING,
    )
    async with demo.act_as("mina", at=demo.get_past_time(1, "16:15")) as (session, mina):
        await create_task(session, member=mina, body=task)
    for login_id, time, text in LABEL_COMMENTS:
        async with demo.act_as(login_id, at=demo.get_past_time(0, time)) as (session, author):
            comment = CommentCreate(target_type=TargetType.TASK, target_id=task.id, text=text)
            await create_comment(session, member=author, body=comment)


async def load_demo(demo: Demo) -> None:
    project_ids = {project.name: await load_project(demo, project) for project in PROJECTS}
    await load_commented_task(demo, project_ids["Warehouse move"])
    async with demo.act_as("mina", at=demo.get_past_time(8, "17:00")) as (session, mina):
        project_id = project_ids["Year-end stocktake"]
        await set_project_status(session, member=mina, project_id=project_id, status=ProjectStatus.CLOSED)
    async with demo.begin_transaction(at=demo.get_past_time(1, "08:30")) as session:
        for login_id, text, day_count, project_name, is_done in TODOS:
            todo = TodoCreate(
                text=text,
                due=get_due_date(demo, day_count),
                project_id=project_ids[project_name] if project_name else None,
                done=is_done,
            )
            await create_todo(session, member=demo.members[login_id], body=todo)
        for login_id in ("jun", "mina", "omar"):
            await mark_notifications_read(session, member=demo.members[login_id], until=demo.now)
