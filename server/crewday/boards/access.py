from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, or_, select

from crewday.boards.models import Board, Post, WriterRole
from crewday.core.errors import ConflictError, ForbiddenError
from crewday.core.members import CurrentMember, MemberScope
from crewday.core.queries import fetch_scalar_or_404, lock_record_or_404
from crewday.core.session import ServiceSession
from crewday.core.targets import Discussion, TargetPolicy
from crewday.organization.queries import select_active_member_ids

IS_PUBLISHED = Post.published_at.is_not(None)


def select_visible_boards(member: MemberScope) -> Select[Board]:
    return select(Board).where(Board.org_id == member.org_id)


def select_visible_posts(member: MemberScope) -> Select[Post]:
    """Select the organization's published posts and the member's own drafts, joined with their boards."""
    return (
        select(Post)
        .join_from(Post, Board)
        .where(Board.org_id == member.org_id, or_(IS_PUBLISHED, Post.author_id == member.id))
    )


async def fetch_visible_board(session: ServiceSession, member: CurrentMember, board_id: UUID) -> Board:
    return await fetch_scalar_or_404(session, select_visible_boards(member).where(Board.id == board_id))


async def lock_visible_post(session: ServiceSession, member: CurrentMember, post_id: UUID) -> Post:
    return await lock_record_or_404(session, select_visible_posts(member).where(Post.id == post_id))


def require_active_board(board: Board) -> None:
    if board.is_archived:
        raise ConflictError("board_archived", board_id=board.id)


def require_writable_board(member: CurrentMember, board: Board) -> None:
    require_active_board(board)
    if board.writer_role is WriterRole.ADMIN and not member.is_admin:
        raise ForbiddenError("board_admins_only", board_id=board.id, member_id=member.id)


class PostPolicy(TargetPolicy):
    def select_visible_ids(self, member: MemberScope) -> Select[UUID]:
        return select_visible_posts(member).with_only_columns(Post.id)

    async def can_comment(self, session: ServiceSession, member: CurrentMember, target_id: UUID) -> bool:
        statement = self.select_visible_ids(member).where(Post.id == target_id, IS_PUBLISHED, ~Board.is_archived)
        return await session.scalar(statement) is not None

    async def get_discussion(self, session: ServiceSession, target_id: UUID) -> Discussion:
        statement = select(Post.title, Post.author_id, Board.org_id).join_from(Post, Board).where(Post.id == target_id)
        title, author_id, org_id = (await session.execute(statement)).one()
        return Discussion(
            title=title,
            reader_ids=select_active_member_ids(org_id),
            subscriber_ids=[author_id],
            is_moderated_by_admins=True,
        )

    def select_container_name(self, target_id: SQLColumnExpression[UUID]) -> Select[str]:
        return select(Board.name).where(Board.id == Post.board_id, Post.id == target_id)
