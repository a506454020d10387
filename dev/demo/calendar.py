from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from crewday.calendar.attendees import respond_to_event
from crewday.calendar.models import AttendeeResponse, EventLayer, EventRepeat
from crewday.calendar.schemas import CalendarSharingUpdate, EventCreate, EventUpdate
from crewday.calendar.service import create_event, update_event
from crewday.calendar.sharing import update_sharing
from crewday.organization.calendar_settings import set_holiday
from crewday.projects.models import Project
from dev.demo.support.demo import Demo


class DemoEvent(NamedTuple):
    """`calendar` is "company", "personal", or the name of a department or project. `day` counts from this Monday."""

    title: str
    creator: str
    calendar: str
    day: int
    # "09:00-10:00", or the number of days of an all-day event.
    duration: str | int
    location: str = ""
    attendees: str = ""
    repeat: EventRepeat | None = None
    description: str = ""


EVENTS = [
    DemoEvent("Stocktake week", "grace", "company", 0, 5),
    DemoEvent("Town hall", "grace", "company", 3, "09:00-10:30", "Canteen", repeat=EventRepeat.MONTHLY),
    DemoEvent("Fire drill", "victor", "company", 9, "11:00-11:30", "Main yard"),
    DemoEvent("Trade fair", "grace", "company", 23, 2, "Expo hall 2"),
    DemoEvent("Team sync", "mina", "Logistics", -14, "09:00-10:00", "Meeting room A", repeat=EventRepeat.WEEKLY),
    DemoEvent("Forklift refresher", "mina", "Logistics", 10, "13:00-16:00", "Dock 1"),
    DemoEvent("Team dinner", "mina", "Logistics", 18, "18:30-21:00", "Pier Grill"),
    DemoEvent("Site visit", "mina", "Warehouse move", 1, "10:30-12:30", "Pier Road"),
    DemoEvent("Racking delivery", "leo", "Warehouse move", 9, "08:00-12:00", "Pier Road"),
    DemoEvent("Move plan review", "jun", "Warehouse move", 16, "14:00-15:00", "Meeting room B", "mina leo priya"),
    DemoEvent(
        "Delivery windows with the northern key accounts",
        "maria",
        "North route launch",
        3,
        "14:00-15:30",
        "Northgate Builders, 214 Harbor Ring Road",
        "jun priya",
    ),
    DemoEvent("Dentist", "jun", "personal", 2, "13:00-14:00"),
    DemoEvent("Lunch with Ana", "jun", "personal", 1, "12:00-13:00", "Canteen", "ana"),
    DemoEvent("Carrier call", "priya", "personal", 15, "10:00-10:45", attendees="jun mina"),
    DemoEvent("Budget review", "omar", "personal", 8, "15:00-16:00", "Finance office", "mina grace"),
    DemoEvent("Day off", "leo", "personal", 11, 1),
]

HOLIDAYS = {(1, 1): "New Year’s Day", (5, 1): "Labor Day", (9, 14): "Founding Day", (12, 25): "Christmas Day"}


def get_times(demo: Demo, event: DemoEvent) -> tuple[datetime | date, datetime | date]:
    day = demo.today + timedelta(days=event.day - demo.today.weekday())
    if isinstance(event.duration, int):
        return day, day + timedelta(days=event.duration - 1)
    start_time, end_time = event.duration.split("-")
    return demo.get_time(day, start_time), demo.get_time(day, end_time)


async def load_event(demo: Demo, event: DemoEvent) -> UUID:
    async with demo.act_as(event.creator, at=demo.get_past_time(8, "10:20")) as (session, creator):
        projects = select(Project.id).where(Project.org_id == creator.org_id, Project.name == event.calendar)
        if owner_ref := demo.department_ids.get(event.calendar):
            layer = EventLayer.DEPARTMENT
        elif owner_ref := await session.scalar(projects):
            layer = EventLayer.PROJECT
        else:
            layer = EventLayer(event.calendar)
        start, end = get_times(demo, event)
        is_all_day = isinstance(event.duration, int)
        body = EventCreate(
            layer=layer,
            owner_ref=owner_ref,
            title=event.title,
            start=start,
            end=end,
            all_day=is_all_day,
            attendee_ids=demo.get_member_ids(*event.attendees.split()),
            location=event.location,
            description=event.description,
            reminder_minutes=None if is_all_day else 10,
            repeat=event.repeat,
        )
        return (await create_event(session, member=creator, body=body)).id


async def load_safety_walk(demo: Demo) -> None:
    """Today's event was moved this morning, and Jun has not answered yet."""
    event = DemoEvent("Safety walk", "mina", "Warehouse move", demo.today.weekday(), "11:00-11:45", "Dock 3")
    description = "We check the fire exits and the new rack anchors. Bring a vest and safety shoes."
    event_id = await load_event(demo, event._replace(attendees="jun leo priya ana", description=description))
    start, end = get_times(demo, event._replace(duration="15:00-15:45"))
    async with demo.act_as("mina", at=demo.get_past_time(0, "09:12")) as (session, mina):
        await update_event(session, member=mina, event_id=event_id, body=EventUpdate(start=start, end=end))
    for login_id, response in {"leo": AttendeeResponse.ACCEPTED, "priya": AttendeeResponse.DECLINED}.items():
        async with demo.act_as(login_id, at=demo.get_past_time(0, "09:30")) as (session, attendee):
            await respond_to_event(session, member=attendee, event_id=event_id, response=response)


async def load_demo(demo: Demo) -> None:
    async with demo.act_as("grace", at=demo.get_past_time(20, "11:00")) as (session, grace):
        for (month, day), name in HOLIDAYS.items():
            await set_holiday(session, admin=grace, date=date(demo.today.year, month, day), name=name)
    for owner_login_id, viewer_login_ids in {"leo": ["jun", "mina"], "jun": ["mina", "leo"]}.items():
        async with demo.act_as(owner_login_id, at=demo.get_past_time(12, "16:05")) as (session, owner):
            body = CalendarSharingUpdate(viewer_ids=demo.get_member_ids(*viewer_login_ids))
            await update_sharing(session, member=owner, body=body)
    for event in EVENTS:
        await load_event(demo, event)
    await load_safety_walk(demo)
