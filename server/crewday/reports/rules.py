"""Reporting rules: storage, inheritance, and which dates expect a report."""

import datetime as dt
from collections.abc import Collection
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, SQLColumnExpression, bindparam, delete, select

from crewday.core.clock import get_current_date
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.pagination import Page
from crewday.core.queries import fetch_models, get_view_columns, lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.organization.audit import record_audit_entry
from crewday.organization.models import CompanyHoliday, Department
from crewday.organization.queries import require_active_members
from crewday.reports.models import ReportingRule
from crewday.reports.rule_schemas import ReportingRuleInput, ReportingRuleView

DEPARTMENT_RULES = (
    select(Department.id, Department.parent_id, ReportingRule)
    .outerjoin_from(Department, ReportingRule)
    .where(Department.org_id == bindparam("org_id"))
)


async def load_effective_rules(session: ServiceSession, org_id: UUID) -> dict[UUID | None, ReportingRule]:
    """Return the rule that applies to each department, by department id. One without a rule is left out."""
    rows = (await session.execute(DEPARTMENT_RULES, {"org_id": org_id})).all()
    parent_ids = {dept_id: parent_id for dept_id, parent_id, _ in rows}
    own_rules = {dept_id: rule for dept_id, _, rule in rows if rule}

    def find_rule(dept_id: UUID | None) -> ReportingRule | None:
        return None if dept_id is None else own_rules.get(dept_id) or find_rule(parent_ids[dept_id])

    return {dept_id: rule for dept_id in parent_ids if (rule := find_rule(dept_id))}


def select_holiday_dates(org_id: SQLColumnExpression[UUID]) -> Select[dt.date]:
    return select(CompanyHoliday.date).where(CompanyHoliday.org_id == org_id)


def is_report_expected(
    rule: ReportingRule, date: dt.date, *, member_id: UUID, joined_at: dt.datetime, holidays: Collection[dt.date]
) -> bool:
    first_date = max(rule.start_date, joined_at.astimezone(ZoneInfo(rule.time_zone)).date())
    is_working_day = date.isoweekday() in rule.working_days and date not in holidays
    return is_working_day and date >= first_date and member_id not in rule.exempt_member_ids


def is_supervised_by(rule: ReportingRule, member: CurrentMember) -> bool:
    return member.id in rule.recipient_ids or member.id in rule.supervisor_ids


def get_named_member_ids(rule: ReportingRule | ReportingRuleInput) -> set[UUID]:
    return {*rule.recipient_ids, *rule.supervisor_ids, *rule.exempt_member_ids}


async def list_rules(session: ServiceSession, *, admin: CurrentMember) -> Page[ReportingRuleView]:
    """List every rule in one page: the app needs all of them to show which departments inherit one."""
    statement = select(*get_view_columns(ReportingRule, ReportingRuleView)).where(ReportingRule.org_id == admin.org_id)
    return Page(items=await fetch_models(session, ReportingRuleView, statement), next_cursor=None)


async def set_rule(
    session: ServiceSession, *, admin: CurrentMember, dept_id: UUID, body: ReportingRuleInput
) -> ReportingRuleView:
    department = await lock_department(session, admin, dept_id)
    stored_rule = await session.get(ReportingRule, dept_id)
    new_ids = get_named_member_ids(body) - (get_named_member_ids(stored_rule) if stored_rule else set())
    await require_active_members(session, org_id=admin.org_id, member_ids=new_ids, field="recipientIds")
    start_date = stored_rule.start_date if stored_rule else get_current_date(body.time_zone)
    rule = await session.merge(
        ReportingRule(dept_id=dept_id, org_id=admin.org_id, start_date=start_date, **body.model_dump(by_alias=False))
    )
    record_rule_change(session, admin, department, "audit_reporting_rule_set")
    return ReportingRuleView.model_validate(rule)


async def delete_rule(session: ServiceSession, *, admin: CurrentMember, dept_id: UUID) -> None:
    department = await lock_department(session, admin, dept_id)
    await session.execute(delete(ReportingRule).where(ReportingRule.dept_id == dept_id))
    record_rule_change(session, admin, department, "audit_reporting_rule_removed")


async def lock_department(session: ServiceSession, admin: CurrentMember, dept_id: UUID) -> Department:
    return await lock_record_or_404(session, select(Department).filter_by(id=dept_id, org_id=admin.org_id))


def record_rule_change(session: ServiceSession, admin: CurrentMember, department: Department, audit_key: str) -> None:
    record_audit_entry(session, audit_key, org_id=admin.org_id, actor_id=admin.id, name=department.name)
    session.queue_change([admin.org_id], Resource.REPORTS)
