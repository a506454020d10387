"""A member's own reporting calendar."""

import datetime as dt
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Date, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from crewday.core.errors import InvalidInputError
from crewday.core.frames import Resource
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.queries import AnySelect, build_json_array, build_json_object, fetch_model_or_404
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession
from crewday.organization.models import CompanyHoliday, Member
from crewday.reports.models import DayOff, Report, ReportingRule, ReportState, ReportType
from crewday.reports.rule_schemas import ReportDay, ReportDays
from crewday.reports.rules import is_report_expected, load_effective_rules, select_holiday_dates

MAX_RANGE_DAYS = 366


class DailyReportMark(ApiModel):
    id: UUID
    date: dt.date
    state: ReportState


class ReportingHistory(ApiModel):
    """What is stored about one member for a range of dates."""

    joined_at: dt.datetime
    daily_reports: list[DailyReportMark]
    days_off: set[dt.date]
    holidays: set[dt.date]


@cache
def build_history_statement() -> AnySelect:
    start, end = bindparam("start", type_=Date()), bindparam("end", type_=Date())
    daily_report = build_json_object(id=Report.id, date=Report.date, state=Report.state)
    daily_reports = select(build_json_array(daily_report, Report.date)).where(
        Report.author_id == Member.id, Report.type == ReportType.DAILY, Report.date.between(start, end)
    )
    days_off = select(DayOff.date).where(DayOff.member_id == Member.id, DayOff.date.between(start, end))
    holidays = select_holiday_dates(Member.org_id).where(CompanyHoliday.date.between(start, end))
    return select(
        Member.created_at.label("joined_at"),
        daily_reports.label("daily_reports"),
        func.array(days_off.scalar_subquery()).label("days_off"),
        func.array(holidays.scalar_subquery()).label("holidays"),
    ).where(Member.id == BOUND_MEMBER.id)


async def load_report_days(
    session: ServiceSession, *, member: CurrentMember, rule: ReportingRule | None, start: dt.date, end: dt.date
) -> list[ReportDay]:
    parameters = member.bind_values | {"start": start, "end": end}
    history = await fetch_model_or_404(session, ReportingHistory, build_history_statement(), parameters)
    reports_by_date = {report.date: report for report in history.daily_reports}

    def find_due_time(date: dt.date) -> dt.datetime | None:
        if rule and is_report_expected(
            rule, date, member_id=member.id, joined_at=history.joined_at, holidays=history.holidays
        ):
            return dt.datetime.combine(date, dt.time.fromisoformat(rule.due_time), ZoneInfo(rule.time_zone)).astimezone(
                dt.UTC
            )
        return None

    def build_day(date: dt.date) -> ReportDay:
        report = reports_by_date.get(date)
        due_at = find_due_time(date)
        return ReportDay(
            date=date,
            is_expected=due_at is not None,
            due_at=due_at,
            is_day_off=date in history.days_off,
            report_id=report.id if report else None,
            state=report.state if report else None,
        )

    return [build_day(start + dt.timedelta(days=offset)) for offset in range((end - start).days + 1)]


async def get_report_days(
    session: ServiceSession, *, member: CurrentMember, start: dt.date, end: dt.date
) -> ReportDays:
    if not 0 <= (end - start).days < MAX_RANGE_DAYS:
        raise InvalidInputError("report_range_invalid", field="end", max_days=MAX_RANGE_DAYS)
    rule = (await load_effective_rules(session, member.org_id)).get(member.dept_id)
    return ReportDays(days=await load_report_days(session, member=member, rule=rule, start=start, end=end))


async def set_day_off(session: ServiceSession, *, member: CurrentMember, date: dt.date, is_day_off: bool) -> None:
    if is_day_off:
        await session.execute(insert(DayOff).values(member_id=member.id, date=date).on_conflict_do_nothing())
    else:
        await session.execute(delete(DayOff).filter_by(member_id=member.id, date=date))
    rule = (await load_effective_rules(session, member.org_id)).get(member.dept_id)
    supervisor_ids = [*rule.recipient_ids, *rule.supervisor_ids] if rule else []
    session.queue_change([member.id, *supervisor_ids], Resource.REPORTS)
