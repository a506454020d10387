"""A member's own reporting calendar."""

import datetime as dt
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from crewday.core.errors import InvalidInputError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.organization.models import Member
from crewday.reports.models import DayOff, Report, ReportingRule, ReportType
from crewday.reports.rule_schemas import ReportDay, ReportDays
from crewday.reports.rules import is_report_expected, load_effective_rules, load_holidays

MAX_RANGE_DAYS = 366


async def load_report_days(
    session: ServiceSession, *, member: CurrentMember, rule: ReportingRule | None, start: dt.date, end: dt.date
) -> list[ReportDay]:
    daily_reports = select(Report.date, Report.id, Report.state).where(
        Report.author_id == member.id, Report.type == ReportType.DAILY, Report.date.between(start, end)
    )
    reports_by_date = {row.date: row for row in await session.execute(daily_reports)}
    days_off = set(
        await session.scalars(select(DayOff.date).where(DayOff.member_id == member.id, DayOff.date.between(start, end)))
    )
    holidays = await load_holidays(session, member.org_id, start, end)
    joined_at = (await session.scalars(select(Member.created_at).where(Member.id == member.id))).one()

    def find_due_time(date: dt.date) -> dt.datetime | None:
        if rule and is_report_expected(rule, date, member_id=member.id, joined_at=joined_at, holidays=holidays):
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
            is_day_off=date in days_off,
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
