from uuid import UUID

from sqlalchemy import Select, and_, any_, or_, select

from crewday.core.members import CurrentMember, MemberScope
from crewday.core.session import ServiceSession
from crewday.core.targets import Discussion, TargetPolicy
from crewday.organization.models import Member
from crewday.reports.models import Report, ReportDelivery, ReportState, ReportVersion


def select_visible_reports(member: MemberScope) -> Select[Report]:
    """Select the member's own reports and those delivered to them, joined with the member's delivery, if any."""
    return (
        select(Report)
        .outerjoin(
            ReportDelivery, and_(ReportDelivery.report_id == Report.id, ReportDelivery.recipient_id == member.id)
        )
        .where(
            Report.org_id == member.org_id, or_(Report.author_id == member.id, ReportDelivery.report_id.is_not(None))
        )
    )


def select_visible_versions(member: MemberScope) -> Select[ReportVersion]:
    return (
        select_visible_reports(member)
        .join(ReportVersion, ReportVersion.report_id == Report.id)
        .where(or_(Report.author_id == member.id, any_(ReportVersion.recipient_ids) == member.id))
        .with_only_columns(ReportVersion)
    )


class ReportPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_reports(member).with_only_columns(Report.id)

    async def can_comment(self, session: ServiceSession, member: CurrentMember, target_id: UUID) -> bool:
        return await session.scalar(select(Report.state).where(Report.id == target_id)) is ReportState.SUBMITTED

    async def get_discussion(self, session: ServiceSession, target_id: UUID) -> Discussion:
        report = await session.get_one(Report, target_id)
        reader_ids = select(Member.id).where(Member.id.in_([report.author_id, *report.recipient_ids]))
        return Discussion(title=report.title, reader_ids=reader_ids, subscriber_ids=[report.author_id])


class ReportVersionPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_versions(member).with_only_columns(ReportVersion.id)
