from fastapi import APIRouter

from crewday.auth.dependencies import AdminDep, MemberDep
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page
from crewday.core.schemas import CalendarDate
from crewday.organization import calendar_settings
from crewday.organization.calendar_settings import CalendarSettingsUpdate, CompanyHolidayInput, CompanyHolidayView

# With the organization tag, each holiday change would make every device fetch the directory again.
router = APIRouter(prefix="/organization", tags=[Resource.CALENDAR])


@router.put("/calendar-settings", status_code=204)
async def update_calendar_settings(session: SessionDep, admin: AdminDep, body: CalendarSettingsUpdate) -> None:
    await calendar_settings.update_settings(session, admin=admin, body=body)


@router.get("/holidays")
async def list_company_holidays(session: SessionDep, member: MemberDep) -> Page[CompanyHolidayView]:
    """List all holidays by date, in one page."""
    return await calendar_settings.list_holidays(session, member=member)


@router.put("/holidays/{date}", status_code=204)
async def set_company_holiday(
    session: SessionDep, admin: AdminDep, date: CalendarDate, body: CompanyHolidayInput
) -> None:
    await calendar_settings.set_holiday(session, admin=admin, date=date, name=body.name)


@router.delete("/holidays/{date}", status_code=204)
async def remove_company_holiday(session: SessionDep, admin: AdminDep, date: CalendarDate) -> None:
    await calendar_settings.remove_holiday(session, admin=admin, date=date)
