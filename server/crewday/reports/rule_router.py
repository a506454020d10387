from uuid import UUID

from fastapi import APIRouter

from crewday.auth.dependencies import AdminDep, MemberDep
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page
from crewday.core.schemas import CalendarDate
from crewday.reports import days, overview, rules, team
from crewday.reports.rule_schemas import ReportDays, ReportingRuleInput, ReportingRuleView, ReportOverview, TeamDay

router = APIRouter(tags=[Resource.REPORTS])


@router.get("/reporting/overview")
async def get_report_overview(session: SessionDep, member: MemberDep) -> ReportOverview:
    return await overview.get_overview(session, member=member)


@router.get("/reporting/days")
async def get_report_days(session: SessionDep, member: MemberDep, start: CalendarDate, end: CalendarDate) -> ReportDays:
    return await days.get_report_days(session, member=member, start=start, end=end)


@router.put("/reporting/days-off/{date}", status_code=204)
async def add_day_off(session: SessionDep, member: MemberDep, date: CalendarDate) -> None:
    await days.set_day_off(session, member=member, date=date, is_day_off=True)


@router.delete("/reporting/days-off/{date}", status_code=204)
async def remove_day_off(session: SessionDep, member: MemberDep, date: CalendarDate) -> None:
    await days.set_day_off(session, member=member, date=date, is_day_off=False)


@router.get("/reporting/team/{date}")
async def get_team_day(session: SessionDep, member: MemberDep, date: CalendarDate) -> TeamDay:
    return await team.get_team_day(session, member=member, date=date)


@router.post("/reporting/team/{date}/remind")
async def remind_team(session: SessionDep, member: MemberDep, date: CalendarDate) -> TeamDay:
    return await team.remind_team(session, member=member, date=date)


@router.get("/reporting/rules")
async def list_reporting_rules(session: SessionDep, admin: AdminDep) -> Page[ReportingRuleView]:
    return await rules.list_rules(session, admin=admin)


@router.put("/departments/{id}/reporting-rule")
async def set_reporting_rule(
    session: SessionDep, admin: AdminDep, id: UUID, body: ReportingRuleInput
) -> ReportingRuleView:
    return await rules.set_rule(session, admin=admin, dept_id=id, body=body)


@router.delete("/departments/{id}/reporting-rule", status_code=204)
async def delete_reporting_rule(session: SessionDep, admin: AdminDep, id: UUID) -> None:
    await rules.delete_rule(session, admin=admin, dept_id=id)
