from datetime import timedelta
from functools import cache

from sqlalchemy import func, select

from crewday.core.clock import get_current_time
from crewday.core.members import CurrentMember
from crewday.core.queries import AnySelect, build_json_array, build_json_object, execute_without_orm
from crewday.core.session import ServiceSession
from crewday.organization.queries import filter_active_member_ids
from crewday.reports.days import load_report_days
from crewday.reports.models import Report, ReportType
from crewday.reports.queries import SORT_KEYS, select_filtered_reports
from crewday.reports.rule_schemas import RecentDailyReport, ReportingSchedule, ReportOverview
from crewday.reports.rules import is_supervised_by, load_effective_rules
from crewday.reports.schemas import ReportBox

DAY_RANGE = timedelta(days=14)
MAX_UNREAD_ID_COUNT = 100
# Two, because the previous report is the second latest once today's has been submitted.
RECENT_REPORT_COUNT = 2


@cache
def build_totals_statement() -> AnySelect:
    own_reports = select_filtered_reports(ReportBox.MINE, ())
    unread_reports = select_filtered_reports(ReportBox.RECEIVED, ("unread",))
    unread_ids = (
        unread_reports.with_only_columns(Report.id)
        .order_by(*(key.desc() for key in SORT_KEYS[ReportBox.RECEIVED]))
        .limit(MAX_UNREAD_ID_COUNT)
    )
    recent = (
        own_reports.where(Report.type == ReportType.DAILY, Report.submitted_at.is_not(None))
        .with_only_columns(Report.date, Report.body, Report.recipient_ids)
        .order_by(Report.date.desc())
        .limit(RECENT_REPORT_COUNT)
        .subquery()
    )
    return select(
        func.array(unread_ids.scalar_subquery()).label("unread_ids"),
        unread_reports.with_only_columns(func.count()).label("unread_count"),
        own_reports.where(Report.submitted_at.is_(None)).with_only_columns(func.count()).label("draft_count"),
        select(build_json_array(build_json_object(**recent.c), recent.c.date.desc())).label("recent_reports"),
    )


async def get_overview(session: ServiceSession, *, member: CurrentMember) -> ReportOverview:
    rules = await load_effective_rules(session, member.org_id)
    rule = rules.get(member.dept_id)
    totals = (await execute_without_orm(session, build_totals_statement(), member.bind_values)).one()
    recent_reports = [RecentDailyReport.model_validate(report) for report in totals.recent_reports]

    latest_recipient_ids = recent_reports[0].recipient_ids if recent_reports else []
    rule_recipient_ids = [member_id for member_id in rule.recipient_ids if member_id != member.id] if rule else []
    recipient_ids = rule_recipient_ids or latest_recipient_ids
    active_ids = await filter_active_member_ids(session, org_id=member.org_id, member_ids=recipient_ids)

    today = get_current_time().date()
    return ReportOverview(
        rule=ReportingSchedule.model_validate(rule) if rule else None,
        default_recipient_ids=[member_id for member_id in recipient_ids if member_id in active_ids],
        recent_daily_reports=recent_reports,
        days=await load_report_days(session, member=member, rule=rule, start=today - DAY_RANGE, end=today + DAY_RANGE),
        unread_ids=totals.unread_ids,
        unread_count=totals.unread_count,
        draft_count=totals.draft_count,
        has_team=any(is_supervised_by(team_rule, member) for team_rule in rules.values()),
    )
