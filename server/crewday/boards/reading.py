"""Which posts are new to a member, and who has read a notice."""

from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, case, func, literal, or_, select
from sqlalchemy.dialects.postgresql import insert

from crewday.boards.access import IS_PUBLISHED, fetch_visible_board, select_visible_posts
from crewday.boards.models import Board, BoardType, Post, PostRead
from crewday.boards.schemas import PostReader
from crewday.core.clock import get_current_time
from crewday.core.errors import ConflictError, ForbiddenError
from crewday.core.frames import Resource
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import build_json_object, fetch_scalar_or_404, get_table
from crewday.core.session import ServiceSession
from crewday.notifications.delivery import mark_source_read
from crewday.organization.models import Member, MemberStatus
from crewday.organization.queries import build_member_summary, select_department_name

NEW_POST_MAX_AGE = timedelta(days=14)

# With EXISTS, the planner reads every member's read marks to build a hash instead of checking one page of posts.
IS_READ = (
    select(PostRead.read_at)
    .where(PostRead.post_id == Post.id, PostRead.member_id == BOUND_MEMBER.id)
    .correlate(Post)
    .scalar_subquery()
    .is_not(None)
)
IS_UNREAD = and_(IS_PUBLISHED, Post.author_id != BOUND_MEMBER.id, ~IS_READ)
IS_NEW = and_(IS_UNREAD, Post.published_at > bindparam("new_since"))

CAN_SEE_READERS = and_(
    Board.type == BoardType.NOTICE, IS_PUBLISHED, or_(Post.author_id == BOUND_MEMBER.id, BOUND_MEMBER.is_admin)
)
IS_IN_AUDIENCE = and_(Member.org_id == Board.org_id, Member.status == MemberStatus.ACTIVE, Member.id != Post.author_id)
IS_AUDIENCE_READ = and_(PostRead.post_id == Post.id, PostRead.member_id == Member.id)


def get_reader_parameters(member: CurrentMember) -> dict[str, object]:
    """Return the parameters of a statement that uses `IS_NEW`."""
    return member.bind_values | {"new_since": get_current_time() - NEW_POST_MAX_AGE}


def select_read_statistics() -> ColumnElement[Any]:
    """Return `ReadStatistics` as JSON, or NULL for a member who may not see the readers of the post."""
    audience_count = select(func.count()).where(IS_IN_AUDIENCE).correlate(Post, Board)
    statistics = build_json_object(
        read_count=audience_count.where(IS_AUDIENCE_READ).scalar_subquery(),
        audience_count=audience_count.scalar_subquery(),
    )
    return case((CAN_SEE_READERS, statistics))


@cache
def build_reader_query(has_read: bool) -> PagedQuery[PostReader]:
    # A condition on the join column lets the planner see an anti join, and read members in name order.
    condition = PostRead.member_id.is_not(None) if has_read else PostRead.member_id.is_(None)
    statement = (
        select_visible_posts(BOUND_MEMBER)
        .join(Member, IS_IN_AUDIENCE)
        .outerjoin(PostRead, IS_AUDIENCE_READ)
        .where(Post.id == bindparam("post_id"), condition)
        .with_only_columns(
            build_member_summary().label("member"),
            select_department_name(Member.id).label("department_name"),
            PostRead.read_at,
        )
    )
    return PagedQuery(PostReader, statement, sort_keys=[Member.name, Member.id], is_descending=False)


@cache
def build_reader_permission_statement() -> Select[bool]:
    return select_visible_posts(BOUND_MEMBER).where(Post.id == bindparam("post_id")).with_only_columns(CAN_SEE_READERS)


async def list_post_readers(
    session: ServiceSession, *, member: CurrentMember, post_id: UUID, has_read: bool, page: PageRequest
) -> Page[PostReader]:
    parameters = member.bind_values | {"post_id": post_id}
    if not await fetch_scalar_or_404(session, build_reader_permission_statement(), parameters):
        raise ForbiddenError("post_readers_restricted", post_id=post_id, member_id=member.id)
    return await build_reader_query(has_read).fetch_page(session, page, parameters)


async def insert_read_marks(session: ServiceSession, member: CurrentMember, posts: Select[Post]) -> None:
    rows = (
        posts.with_only_columns(Post.id, literal(member.id), literal(get_current_time()))
        # The lock skips a post that is being deleted, which would otherwise violate the foreign key.
        .with_for_update(of=Post, read=True, key_share=True)
    )
    statement = insert(get_table(PostRead)).from_select(["post_id", "member_id", "read_at"], rows)
    await session.execute(statement.on_conflict_do_nothing(), get_reader_parameters(member))


async def mark_post_read(session: ServiceSession, *, member: CurrentMember, post_id: UUID) -> None:
    posts = select_visible_posts(member).where(Post.id == post_id)
    post = await fetch_scalar_or_404(session, posts)
    await insert_read_marks(session, member, posts.where(IS_UNREAD))
    await mark_source_read(session, [member.id], post.target)
    session.queue_change([member.id, post.author_id], Resource.BOARDS)


async def mark_board_read(
    session: ServiceSession, *, member: CurrentMember, board_id: UUID, published_until: datetime | None
) -> None:
    board = await fetch_visible_board(session, member, board_id)
    # The author of a notice relies on its readers having opened it.
    if board.type is BoardType.NOTICE:
        raise ConflictError("board_requires_reading", board_id=board_id)
    new_posts = select_visible_posts(member).where(Post.board_id == board_id, IS_NEW)
    if published_until:
        new_posts = new_posts.where(Post.published_at <= published_until)
    await insert_read_marks(session, member, new_posts)
    session.queue_change([member.id], Resource.BOARDS)
