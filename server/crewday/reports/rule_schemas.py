import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewday.core.rich_text import RichText
from crewday.core.schemas import ApiModel, MemberIds, TimeZoneName
from crewday.organization.schemas import MemberSummary
from crewday.reports.models import ReportState


class ReportingRuleInput(ApiModel):
    working_days: list[Annotated[int, Field(ge=1, le=7)]] = Field(min_length=1, max_length=7)
    due_time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    time_zone: TimeZoneName
    template: RichText = ""
    recipient_ids: MemberIds = []
    supervisor_ids: MemberIds = []
    exempt_member_ids: MemberIds = []


class ReportingSchedule(ApiModel):
    dept_id: UUID
    start_date: dt.date
    working_days: list[int]
    due_time: str
    time_zone: str
    template: str


class ReportingRuleView(ReportingSchedule):
    recipient_ids: list[UUID]
    supervisor_ids: list[UUID]
    exempt_member_ids: list[UUID]


class ReportDay(ApiModel):
    date: dt.date
    # Whether the member's rule asks for a report on this date. A day off does not change it.
    is_expected: bool
    # None unless a report is expected.
    due_at: dt.datetime | None
    is_day_off: bool
    report_id: UUID | None
    state: ReportState | None


class ReportDays(ApiModel):
    days: list[ReportDay]


class RecentDailyReport(ApiModel):
    date: dt.date
    body: str
    recipient_ids: list[UUID] = Field(exclude=True)


class ReportOverview(ApiModel):
    """What the app needs to start today's report. It does not depend on a date, so a cached copy works offline."""

    rule: ReportingSchedule | None
    # The rule's recipients, or without any, those of the member's latest daily report.
    default_recipient_ids: list[UUID]
    recent_daily_reports: list[RecentDailyReport]
    # From two weeks ago to two weeks ahead.
    days: list[ReportDay]
    # Newest first, at most 100.
    unread_ids: list[UUID]
    unread_count: int
    draft_count: int
    has_team: bool


class TeamMemberStatus(StrEnum):
    REPORTED = "reported"
    MISSING = "missing"
    DAY_OFF = "dayOff"


class TeamMemberDay(ApiModel):
    member: MemberSummary
    status: TeamMemberStatus
    submitted_at: dt.datetime | None
    # None also when the report was not sent to the caller.
    report_id: UUID | None
    can_remind: bool


class TeamDay(ApiModel):
    date: dt.date
    members: list[TeamMemberDay]
