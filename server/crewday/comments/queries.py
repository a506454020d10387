from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, and_, func, select

from crewday.comments.models import Comment
from crewday.comments.schemas import CommentView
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
