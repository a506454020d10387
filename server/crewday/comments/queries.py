from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, and_, bindparam, func, select

from crewday.comments.models import Comment
from crewday.comments.schemas import CommentView
from crewday.core.pagination import PagedQuery
from crewday.core.queries import AnySelect, get_view_columns
from crewday.core.targets import TargetType
from crewday.organization.queries import select_member_summary


def match_comments(target_type: TargetType, target_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return and_(Comment.target_type == target_type, Comment.target_id == target_id)


def select_comment_count(target_type: TargetType, target_id: SQLColumnExpression[UUID]) -> ScalarSelect[int]:
    statement = select(func.count()).where(match_comments(target_type, target_id))
    return statement.correlate_except(Comment).scalar_subquery()


def select_comment_views() -> AnySelect:
    """Select the columns of `CommentView`. The caller checks access to the comments' record."""
    return select(*get_view_columns(Comment, CommentView), select_member_summary(Comment.author_id).label("author"))


@cache
def build_list_query(target_type: TargetType) -> PagedQuery[CommentView]:
    statement = select_comment_views().where(match_comments(target_type, bindparam("target_id")))
    return PagedQuery(CommentView, statement, sort_keys=[Comment.created_at, Comment.id])


@cache
def build_detail_statement() -> AnySelect:
    return select_comment_views().where(Comment.id == bindparam("comment_id"))
