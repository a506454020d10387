"""Who has reported on a date, for the recipients and supervisors of reporting rules."""

import datetime as dt
from functools import cache
from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from crewday.core.clock import get_current_date
from crewday.core.errors import ConflictError, ForbiddenError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import AnySelect, fetch_models
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType, filter_visible_ids
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.models import CompanyHoliday, Member, MemberStatus
from crewday.organization.queries import build_member_summary
from crewday.organization.schemas import MemberSummary
from crewday.reports.models import DayOff, Report, ReportingRule, ReportReminder, ReportState, ReportType
from crewday.reports.rule_schemas import TeamDay, TeamMemberDay, TeamMemberStatus
from crewday.reports.rules import is_report_expected, is_supervised_by, load_effective_rules, select_holiday_dates


class MemberActivity(ApiModel):
    """What one member has done about one date."""

    member: MemberSummary
    dept_id: UUID
    joined_at: dt.datetime
    report_id: UUID | None
    submitted_at: dt.datetime | None
    is_day_off: bool
    holidays: list[dt.date]
    last_reminder_date: dt.date | None

    @property
    def status(self) -> TeamMemberStatus:
        if self.report_id:
            return TeamMemberStatus.REPORTED
        return TeamMemberStatus.DAY_OFF if self.is_day_off else TeamMemberStatus.MISSING


@cache
def build_activity_statement() -> AnySelect:
    date = bindparam("date", type_=Report.date.type)
    is_daily_report = and_(
        Report.author_id == Member.id,
        Report.date == date,
        Report.type == ReportType.DAILY,
        Report.state == ReportState.SUBMITTED,
    )
    holidays = select_holiday_dates(Member.org_id).where(CompanyHoliday.date == date)
    last_reminder_date = select(func.max(ReportReminder.sent_date)).where(
        ReportReminder.member_id == Member.id, ReportReminder.report_date == date
    )
    return (
        select(
            build_member_summary().label("member"),
            Member.dept_id,
            Member.created_at.label("joined_at"),
            Report.id.label("report_id"),
            Report.submitted_at,
            exists().where(DayOff.member_id == Member.id, DayOff.date == date).label("is_day_off"),
            func.array(holidays.scalar_subquery()).label("holidays"),
            last_reminder_date.label("last_reminder_date"),
        )
        .outerjoin_from(Member, Report, is_daily_report)
        .where(Member.dept_id == any_(bindparam("dept_ids", type_=ARRAY(Uuid))), Member.status == MemberStatus.ACTIVE)
        .order_by(Member.name, Member.id)
    )


async def load_team_activity(
    session: ServiceSession, supervisor: CurrentMember, date: dt.date
) -> list[tuple[MemberActivity, ReportingRule]]:
    """Return, with their rule, the members who are expected to report to `supervisor` on `date`."""
    all_rules = await load_effective_rules(session, supervisor.org_id)
    rules = {dept_id: rule for dept_id, rule in all_rules.items() if is_supervised_by(rule, supervisor)}
    if not rules:
        raise ForbiddenError("report_team_required", member_id=supervisor.id)
    parameters: dict[str, object] = {"date": date, "dept_ids": list(rules)}
    return [
        (activity, rules[activity.dept_id])
        for activity in await fetch_models(session, MemberActivity, build_activity_statement(), parameters)
        if is_report_expected(
            rules[activity.dept_id],
            date,
            member_id=activity.member.id,
            joined_at=activity.joined_at,
            holidays=activity.holidays,
        )
    ]


def can_remind(supervisor: CurrentMember, activity: MemberActivity, rule: ReportingRule, date: dt.date) -> bool:
    today = get_current_date(rule.time_zone)
    is_missing = activity.status is TeamMemberStatus.MISSING and date <= today
    return is_missing and activity.last_reminder_date != today and activity.member.id != supervisor.id


async def get_team_day(session: ServiceSession, *, member: CurrentMember, date: dt.date) -> TeamDay:
    team = await load_team_activity(session, member, date)
    report_ids = [activity.report_id for activity, _ in team if activity.report_id]
    visible_ids = await filter_visible_ids(session, member=member, target_type=TargetType.REPORT, target_ids=report_ids)
    members = [
        TeamMemberDay(
            member=activity.member,
            status=activity.status,
            submitted_at=activity.submitted_at,
            report_id=activity.report_id if activity.report_id in visible_ids else None,
            can_remind=can_remind(member, activity, rule, date),
        )
        for activity, rule in team
    ]
    return TeamDay(date=date, members=members)


async def remind_team(session: ServiceSession, *, member: CurrentMember, date: dt.date) -> TeamDay:
    reminders = [
        {"member_id": activity.member.id, "report_date": date, "sent_date": get_current_date(rule.time_zone)}
        for activity, rule in await load_team_activity(session, member, date)
        if can_remind(member, activity, rule, date)
    ]
    if not reminders:
        raise ConflictError("report_reminder_not_needed", date=date)
    # A concurrent request from another supervisor inserts no row, and so notifies nobody.
    statement = insert(ReportReminder).on_conflict_do_nothing().returning(ReportReminder.member_id)
    reminded_ids = (await session.scalars(statement, reminders)).all()
    notice = Notice(
        NotificationType.REPORT,
        Target(TargetType.REPORT_REMINDER, member.id),
        "notice_report_reminder",
        {"name": member.name, "month": str(date.month), "day": str(date.day)},
    )
    await notify_members(session, reminded_ids, notice)
    session.queue_change([member.id], Resource.REPORTS)
    return await get_team_day(session, member=member, date=date)
