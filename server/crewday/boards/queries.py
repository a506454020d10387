from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, Uuid, and_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from crewday.boards.access import IS_PUBLISHED, fetch_visible_board, select_visible_boards, select_visible_posts
from crewday.boards.models import Board, BoardType, Post, WriterRole
from crewday.boards.reading import IS_NEW, IS_UNREAD, get_reader_parameters, select_read_statistics
from crewday.boards.schemas import BoardSummary, BoardView, PostFilter, PostHeader, PostSummary, PostView
from crewday.comments.models import Comment
from crewday.comments.queries import select_comment_count, select_comment_views
from crewday.core.limits import MAX_ATTACHMENT_COUNT
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import (
    AnySelect,
    build_json_object,
    build_view_object,
    fetch_model_or_404,
    fetch_models,
    get_view_columns,
)
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.files.attachments import select_attachment_count, select_attachments
from crewday.files.models import FileKind
from crewday.organization.queries import select_department_name, select_member_summary

THUMBNAIL_COUNT = 3
NEW_POST_ID_COUNT = 100

CAN_WRITE = and_(~Board.is_archived, or_(Board.writer_role == WriterRole.ALL, BOUND_MEMBER.is_admin))
FILTER_CONDITIONS = {
    PostFilter.ALL: IS_PUBLISHED,
    PostFilter.OPEN: and_(IS_PUBLISHED, Post.accepted_comment_id.is_(None)),
    PostFilter.ANSWERED: Post.accepted_comment_id.is_not(None),
    PostFilter.DRAFTS: ~IS_PUBLISHED,
}


@cache
def select_board_views() -> AnySelect:
    posts = select(Post.id).where(Post.board_id == Board.id, IS_PUBLISHED)
    latest_posts = posts.order_by(Post.published_at.desc())
    new_post_ids = latest_posts.where(IS_NEW).limit(NEW_POST_ID_COUNT)
    return (
        select_visible_boards(BOUND_MEMBER)
        .with_only_columns(
            *get_view_columns(Board, BoardView),
            CAN_WRITE.label("can_write"),
            posts.where(IS_NEW).with_only_columns(func.count()).label("new_post_count"),
            func.array(new_post_ids.scalar_subquery(), type_=ARRAY(Uuid)).label("new_post_ids"),
            latest_posts.with_only_columns(Post.title).limit(1).label("latest_post_title"),
            latest_posts.with_only_columns(Post.published_at).limit(1).label("latest_post_at"),
        )
        .order_by(Board.sort)
    )


async def list_boards(session: ServiceSession, *, member: CurrentMember) -> Page[BoardView]:
    boards = await fetch_models(session, BoardView, select_board_views(), get_reader_parameters(member))
    return Page(items=boards, next_cursor=None)


async def get_board(session: ServiceSession, *, member: CurrentMember, board_id: UUID) -> BoardView:
    statement = select_board_views().where(Board.id == board_id)
    return await fetch_model_or_404(session, BoardView, statement, get_reader_parameters(member))


def select_post_headers() -> AnySelect:
    return select_visible_posts(BOUND_MEMBER).with_only_columns(
        *get_view_columns(Post, PostHeader),
        select_member_summary(Post.author_id).label("author"),
        (~IS_PUBLISHED).label("is_draft"),
        select_comment_count(TargetType.POST, Post.id).label("comment_count"),
    )


@cache
def build_post_list_query(post_filter: PostFilter, thumbnail_count: int) -> PagedQuery[PostSummary]:
    photo_count = select_attachment_count(TargetType.POST, Post.id, kind=FileKind.IMAGE)
    video_count = select_attachment_count(TargetType.POST, Post.id, kind=FileKind.VIDEO)
    statement = (
        select_post_headers()
        .where(Post.board_id == bindparam("board_id"), FILTER_CONDITIONS[post_filter])
        .add_columns(
            Post.preview,
            IS_NEW.label("is_new"),
            select_attachment_count(TargetType.POST, Post.id).label("attachment_count"),
            (photo_count + video_count).label("media_count"),
            select_attachments(TargetType.POST, Post.id, preview_limit=thumbnail_count).label("thumbnails"),
        )
    )
    sort_keys: list[SQLColumnExpression[Any]] = (
        [Post.updated_at] if post_filter is PostFilter.DRAFTS else [Post.pinned, Post.published_at]
    )
    return PagedQuery(PostSummary, statement, sort_keys=[*sort_keys, Post.id])


async def list_posts(
    session: ServiceSession, *, member: CurrentMember, board_id: UUID, post_filter: PostFilter, page: PageRequest
) -> Page[PostSummary]:
    board = await fetch_visible_board(session, member, board_id)
    thumbnail_count = MAX_ATTACHMENT_COUNT if board.type is BoardType.GALLERY else THUMBNAIL_COUNT
    query = build_post_list_query(post_filter, thumbnail_count)
    return await query.fetch_page(session, page, get_reader_parameters(member) | {"board_id": board_id})


@cache
def build_post_statement() -> AnySelect:
    answer = build_json_object(**dict(select_comment_views().selected_columns.items()))
    return (
        select_post_headers()
        .where(Post.id == bindparam("post_id"))
        .add_columns(
            Post.revision,
            Post.body,
            build_view_object(Board, BoardSummary, can_write=CAN_WRITE).label("board"),
            select_department_name(Post.author_id).label("department_name"),
            IS_UNREAD.label("is_unread"),
            select_attachments(TargetType.POST, Post.id).label("attachments"),
            select(answer).where(Comment.id == Post.accepted_comment_id).label("accepted_answer"),
            select_read_statistics().label("read_statistics"),
        )
    )


async def get_post(session: ServiceSession, *, member: CurrentMember, post_id: UUID) -> PostView:
    parameters = member.bind_values | {"post_id": post_id}
    return await fetch_model_or_404(session, PostView, build_post_statement(), parameters)
