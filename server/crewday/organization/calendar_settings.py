"""The first day of the week and the company holidays, which the calendar and the reporting rules both follow."""

import datetime as dt
from typing import Annotated

from pydantic import Field
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.pagination import Page
from crewday.core.queries import fetch_models
from crewday.core.schemas import ApiModel, RequiredLine
from crewday.core.session import ServiceSession
from crewday.organization.access import lock_organization, queue_access_change
from crewday.organization.audit import record_audit_entry, record_directory_change
from crewday.organization.models import CompanyHoliday


class CalendarSettingsUpdate(ApiModel):
    """`firstDayOfWeek` is an ISO weekday: 1 is Monday and 7 is Sunday."""

    first_day_of_week: Annotated[int, Field(ge=1, le=7)]


class CompanyHolidayInput(ApiModel):
    name: RequiredLine


class CompanyHolidayView(ApiModel):
    date: dt.date
    name: str


async def update_settings(session: ServiceSession, *, admin: CurrentMember, body: CalendarSettingsUpdate) -> None:
    organization = await lock_organization(session, admin.org_id)
    if organization.first_day_of_week != body.first_day_of_week:
        organization.first_day_of_week = body.first_day_of_week
        record_directory_change(session, admin, "audit_week_start_changed")
        queue_access_change(session, [admin.org_id])


async def list_holidays(session: ServiceSession, *, member: CurrentMember) -> Page[CompanyHolidayView]:
    statement = select(CompanyHoliday.date, CompanyHoliday.name).where(CompanyHoliday.org_id == member.org_id)
    holidays = await fetch_models(session, CompanyHolidayView, statement.order_by(CompanyHoliday.date))
    return Page(items=holidays, next_cursor=None)


async def set_holiday(session: ServiceSession, *, admin: CurrentMember, date: dt.date, name: str) -> None:
    changed_id = await session.scalar(
        insert(CompanyHoliday)
        .values(org_id=admin.org_id, date=date, name=name)
        .on_conflict_do_update(
            index_elements=["org_id", "date"], set_={"name": name}, where=CompanyHoliday.name != name
        )
        .returning(CompanyHoliday.id)
    )
    if changed_id is not None:
        record_holiday_change(session, admin, "audit_holiday_set", date=date, name=name)


async def remove_holiday(session: ServiceSession, *, admin: CurrentMember, date: dt.date) -> None:
    name = await session.scalar(
        delete(CompanyHoliday)
        .where(CompanyHoliday.org_id == admin.org_id, CompanyHoliday.date == date)
        .returning(CompanyHoliday.name)
    )
    if name is not None:
        record_holiday_change(session, admin, "audit_holiday_removed", date=date, name=name)


def record_holiday_change(
    session: ServiceSession, admin: CurrentMember, message_key: str, *, date: dt.date, name: str
) -> None:
    record_audit_entry(session, message_key, org_id=admin.org_id, actor_id=admin.id, date=date.isoformat(), name=name)
    session.queue_change([admin.org_id], Resource.CALENDAR)
    session.queue_change([admin.org_id], Resource.REPORTS)
