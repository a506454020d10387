from uuid import UUID

from sqlalchemy import delete, select

from crewday.comments.mentions import MentionLabel, notify_mentioned_members, resolve_mentions
from crewday.comments.models import Comment
from crewday.comments.queries import build_detail_statement, build_list_query, match_comments
from crewday.comments.schemas import CommentCreate, CommentUpdate, CommentView
from crewday.core.clock import get_current_time
from crewday.core.errors import ForbiddenError, NotFoundError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.pagination import Page, PageRequest
from crewday.core.queries import acquire_advisory_lock, fetch_model_or_404, fetch_scalar_or_404, lock_record_or_404
from crewday.core.replay import delete_record, detect_replay
from crewday.core.session import ServiceSession
from crewday.core.targets import Discussion, Target, TargetType, filter_visible_ids
from crewday.notifications.delivery import Notice, erase_previews, notify_members
from crewday.notifications.models import NotificationType
from crewday.search.index import index_comments

# For each target type that has comments: the type of their notifications, and the resource that shows their count.
COMMENT_ROUTING = {
    TargetType.REPORT: (NotificationType.REPORT, Resource.REPORTS),
    TargetType.APPROVAL: (NotificationType.APPROVAL, Resource.APPROVALS),
    TargetType.TASK: (NotificationType.TASK, Resource.PROJECTS),
    TargetType.POST: (NotificationType.BOARD, Resource.BOARDS),
}


async def require_visible_target(session: ServiceSession, member: CurrentMember, target: Target) -> None:
    if not await filter_visible_ids(session, member=member, target_type=target.type, target_ids=[target.id]):
        raise NotFoundError("not_found", target=target)


async def lock_comments(session: ServiceSession, target_id: UUID) -> None:
    """Serialize the writes to the comments of a record. Take this lock before any row lock."""
    await acquire_advisory_lock(session, target_id)


async def lock_discussion(session: ServiceSession, member: CurrentMember, target: Target) -> Discussion:
    """Check that the member may comment on `target`. The lock keeps its search entry in step with its comments."""
    await lock_comments(session, target.id)
    await require_visible_target(session, member, target)
    policy = session.context.get_policy(target.type)
    discussion = await policy.get_discussion(session, target.id)
    if discussion is None or not await policy.can_comment(session, member, target.id):
        raise ForbiddenError("comments_closed", target=target)
    return discussion


async def lock_visible_comment(
    session: ServiceSession, member: CurrentMember, comment_id: UUID
) -> tuple[Comment, Discussion]:
    """Lock the discussion and then the comment, in the same order as the deletion of their record."""
    statement = select(Comment).where(Comment.id == comment_id)
    comment = await fetch_scalar_or_404(session, statement)
    discussion = await lock_discussion(session, member, comment.target)
    return await lock_record_or_404(session, statement), discussion


async def list_comments(
    session: ServiceSession, *, member: CurrentMember, target: Target, page: PageRequest
) -> Page[CommentView]:
    """List the comments of `target`, newest first."""
    await require_visible_target(session, member, target)
    return await build_list_query(target.type).fetch_page(session, page, {"target_id": target.id})


async def fetch_comment_view(session: ServiceSession, comment_id: UUID) -> CommentView:
    return await fetch_model_or_404(session, CommentView, build_detail_statement(), {"comment_id": comment_id})


async def create_comment(session: ServiceSession, *, member: CurrentMember, body: CommentCreate) -> CommentView:
    if await detect_replay(session, record_id=body.id, owner_column=Comment.author_id, owner_id=member.id):
        return await fetch_comment_view(session, body.id)
    target = Target(body.target_type, body.target_id)
    discussion = await lock_discussion(session, member, target)
    comment = Comment(id=body.id, target_type=target.type, target_id=target.id, author_id=member.id, mention_labels=[])
    mentioned_ids = await set_comment_text(session, member=member, comment=comment, discussion=discussion, body=body)
    session.add(comment)
    reader_ids = await publish_comments(session, target, discussion)

    commenter_ids = await session.scalars(select(Comment.author_id).where(match_comments(target.type, target.id)))
    subscriber_ids = {*discussion.subscriber_ids, *commenter_ids} & reader_ids
    notification_type, _ = COMMENT_ROUTING[target.type]
    title_parameters = {"name": member.name, "title": discussion.title}
    notice = Notice(notification_type, target, "notice_comment", title_parameters, preview=body.text)
    await notify_members(session, subscriber_ids - mentioned_ids - {member.id}, notice)
    return await fetch_comment_view(session, comment.id)


async def update_comment(
    session: ServiceSession, *, member: CurrentMember, comment_id: UUID, body: CommentUpdate
) -> CommentView:
    comment, discussion = await lock_visible_comment(session, member, comment_id)
    if comment.author_id != member.id:
        raise ForbiddenError("comment_not_author", comment_id=comment_id, member_id=member.id)
    if body.text != comment.text:
        await erase_previews(session, comment.target, comment.text)
        await set_comment_text(session, member=member, comment=comment, discussion=discussion, body=body)
        comment.edited_at = get_current_time()
        await publish_comments(session, comment.target, discussion)
    return await fetch_comment_view(session, comment.id)


async def delete_comment(session: ServiceSession, *, member: CurrentMember, comment_id: UUID) -> None:
    comment, discussion = await lock_visible_comment(session, member, comment_id)
    if comment.author_id != member.id and not (member.is_admin and discussion.is_moderated_by_admins):
        raise ForbiddenError("comment_not_author", comment_id=comment_id, member_id=member.id)
    await erase_previews(session, comment.target, comment.text)
    await delete_record(session, comment)
    await publish_comments(session, comment.target, discussion)


async def delete_comments(session: ServiceSession, target: Target) -> None:
    """Delete the comments of a record that is being deleted."""
    await session.execute(delete(Comment).where(match_comments(target.type, target.id)))


async def set_comment_text(
    session: ServiceSession, *, member: CurrentMember, comment: Comment, discussion: Discussion, body: CommentUpdate
) -> set[UUID]:
    """Store the text and its mentions. Notify the members that it newly mentions, and return their ids."""
    mentions = await resolve_mentions(
        session, text=body.text, reader_ids=discussion.reader_ids, selected_ids=body.mentions
    )
    earlier_ids = {MentionLabel.model_validate(mention).member_id for mention in comment.mention_labels}
    new_ids = {mention.member_id for mention in mentions} - earlier_ids
    comment.text = body.text
    comment.mention_labels = mentions
    await notify_mentioned_members(session, author=member, member_ids=new_ids, source=comment.target, text=body.text)
    return new_ids


async def publish_comments(session: ServiceSession, target: Target, discussion: Discussion) -> set[UUID]:
    """Index the current comments of `target` and update its readers' devices. Return the readers' ids."""
    texts = await session.scalars(
        select(Comment.text).where(match_comments(target.type, target.id)).order_by(Comment.created_at)
    )
    await index_comments(session, target, "\n".join(texts))
    reader_ids = set(await session.scalars(discussion.reader_ids))
    _, resource = COMMENT_ROUTING[target.type]
    session.queue_change(reader_ids, Resource.COMMENTS)
    session.queue_change(reader_ids, resource)
    return reader_ids
