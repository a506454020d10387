from uuid import UUID

from sqlalchemy import Select, Uuid, cast, select
from sqlalchemy.dialects.postgresql import array

from crewday.approvals.models import ApprovalDoc, ApprovalState, ApprovalStep, ApprovalStepState
from crewday.core.members import CurrentMember, MemberScope
from crewday.core.queries import lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import Discussion, TargetPolicy
from crewday.organization.models import Member


def select_visible_approvals(member: MemberScope) -> Select[ApprovalDoc]:
    return select(ApprovalDoc).where(
        ApprovalDoc.org_id == member.org_id, ApprovalDoc.reader_ids.contains(array([cast(member.id, Uuid)]))
    )


async def lock_visible_approval(session: ServiceSession, member: CurrentMember, approval_id: UUID) -> ApprovalDoc:
    return await lock_record_or_404(session, select_visible_approvals(member).where(ApprovalDoc.id == approval_id))


class ApprovalPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_approvals(member).with_only_columns(ApprovalDoc.id)

    async def can_comment(self, session: ServiceSession, member: CurrentMember, target_id: UUID) -> bool:
        state = await session.scalar(select(ApprovalDoc.state).where(ApprovalDoc.id == target_id))
        return state is not ApprovalState.DRAFT

    async def get_discussion(self, session: ServiceSession, target_id: UUID) -> Discussion:
        """An approver is notified of comments only once the document has reached their step."""
        approval = await session.get_one(ApprovalDoc, target_id)
        reached_ids = await session.scalars(
            select(ApprovalStep.approver_id).where(
                ApprovalStep.doc_id == target_id, ApprovalStep.state != ApprovalStepState.WAITING
            )
        )
        return Discussion(
            title=approval.title,
            reader_ids=select(Member.id).where(Member.id.in_(approval.reader_ids)),
            subscriber_ids=[approval.drafter_id, *reached_ids],
        )
