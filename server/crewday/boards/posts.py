from uuid import UUID

from sqlalchemy import select

from crewday.boards.access import fetch_visible_board, lock_visible_post, require_active_board, require_writable_board
from crewday.boards.models import Board, BoardType, Post
from crewday.boards.publishing import index_post, notify_about_post
from crewday.boards.queries import get_post
from crewday.boards.schemas import PostContent, PostCreate, PostUpdate, PostView
from crewday.comments.models import Comment
from crewday.comments.queries import match_comments
from crewday.comments.service import delete_comments, lock_comments
from crewday.core.clock import get_current_time
from crewday.core.errors import ConflictError, ForbiddenError, InvalidInputError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.replay import advance_revision, delete_record, detect_replay
from crewday.core.rich_text import build_preview, extract_plain_text
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.files.attachments import delete_attachments, replace_attachments
from crewday.notifications.delivery import Notice, delete_notifications, match_source, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.audit import record_audit_entry
from crewday.search.index import remove_document


async def create_post(session: ServiceSession, *, member: CurrentMember, board_id: UUID, body: PostCreate) -> PostView:
    if not await detect_replay(session, record_id=body.id, owner_column=Post.author_id, owner_id=member.id):
        await save_post(session, member, Post(id=body.id, board_id=board_id, author_id=member.id, pinned=False), body)
    return await get_post(session, member=member, post_id=body.id)


async def update_post(session: ServiceSession, *, member: CurrentMember, post_id: UUID, body: PostUpdate) -> PostView:
    post = await lock_visible_post(session, member, post_id)
    require_author(member, post)
    if advance_revision(post, body):
        if post.published_at and (body.title, body.body) != (post.title, post.body):
            post.edited_at = get_current_time()
        await save_post(session, member, post, body)
    return await get_post(session, member=member, post_id=post_id)


def validate_content(author: CurrentMember, post: Post, content: PostContent) -> None:
    if post.published_at and content.is_draft:
        raise ConflictError("post_already_published", post_id=post.id)
    if not content.is_draft and not content.title:
        raise InvalidInputError("post_title_required", field="title")
    if content.pinned not in (None, post.pinned) and not author.is_admin:
        raise ForbiddenError("post_pin_admins_only", field="pinned", member_id=author.id)


async def save_post(session: ServiceSession, author: CurrentMember, post: Post, content: PostContent) -> None:
    """Store `content` in `post`, which may be new, and publish it unless it is a draft."""
    board = await fetch_visible_board(session, author, post.board_id)
    require_writable_board(author, board)
    validate_content(author, post, content)

    previous_body = post.body if post.published_at else None
    post.title = content.title
    post.body = content.body
    post.preview = build_preview(extract_plain_text(content.body))
    if content.pinned is not None:
        post.pinned = content.pinned
    if not content.is_draft and post.published_at is None:
        post.published_at = get_current_time()
    session.add(post)
    await replace_attachments(session, member=author, target=post.target, body=content)

    await index_post(session, board, post, content)
    if post.published_at:
        await notify_about_post(session, author=author, board=board, post=post, previous_body=previous_body)
    queue_post_change(session, author, post)


async def delete_post(session: ServiceSession, *, member: CurrentMember, post_id: UUID) -> None:
    post = await lock_post_and_comments(session, member, post_id)
    if not member.is_admin:
        require_author(member, post)
    if post.author_id != member.id:
        record_audit_entry(session, "audit_post_deleted", org_id=member.org_id, actor_id=member.id, title=post.title)
    await delete_notifications(session, match_source(post.target))
    await delete_comments(session, post.target)
    await remove_document(session, post.target)
    await delete_attachments(session, post.target)
    await delete_record(session, post)
    queue_post_change(session, member, post)


async def delete_draft(session: ServiceSession, *, member: CurrentMember, post_id: UUID) -> None:
    post = await lock_post_and_comments(session, member, post_id)
    if post.published_at:
        raise ConflictError("post_already_published", post_id=post_id)
    await delete_post(session, member=member, post_id=post_id)


async def pin_post(session: ServiceSession, *, admin: CurrentMember, post_id: UUID, pinned: bool) -> PostView:
    post = await lock_visible_post(session, admin, post_id)
    require_active_board(await session.get_one(Board, post.board_id))
    post.pinned = pinned
    queue_post_change(session, admin, post)
    return await get_post(session, member=admin, post_id=post_id)


async def accept_answer(
    session: ServiceSession, *, member: CurrentMember, post_id: UUID, comment_id: UUID | None
) -> PostView:
    post = await lock_post_and_comments(session, member, post_id)
    require_author(member, post)
    board = await session.get_one(Board, post.board_id)
    require_active_board(board)
    if board.type is not BoardType.QA:
        raise ConflictError("post_not_question", post_id=post_id, board_type=board.type)

    if comment_id not in (None, post.accepted_comment_id):
        answerer_id = await session.scalar(
            select(Comment.author_id).where(Comment.id == comment_id, match_comments(TargetType.POST, post_id))
        )
        if answerer_id is None:
            raise InvalidInputError("answer_missing", field="commentId", comment_id=comment_id)
        notice = Notice(
            NotificationType.BOARD, post.target, "notice_answer_accepted", {"name": member.name}, preview=post.title
        )
        await notify_members(session, {answerer_id} - {member.id}, notice)
    post.accepted_comment_id = comment_id
    queue_post_change(session, member, post)
    return await get_post(session, member=member, post_id=post_id)


async def lock_post_and_comments(session: ServiceSession, member: CurrentMember, post_id: UUID) -> Post:
    await lock_comments(session, post_id)
    return await lock_visible_post(session, member, post_id)


def require_author(member: CurrentMember, post: Post) -> None:
    if post.author_id != member.id:
        raise ForbiddenError("post_not_author", post_id=post.id, member_id=member.id)


def queue_post_change(session: ServiceSession, member: CurrentMember, post: Post) -> None:
    session.queue_change([member.org_id if post.published_at else member.id], Resource.BOARDS)
