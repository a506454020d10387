"""The search entry and the notifications of a published post."""

from uuid import UUID

from crewday.boards.models import Board, BoardType, Post
from crewday.boards.schemas import PostContent
from crewday.comments.mentions import notify_mentioned_members, resolve_mentions
from crewday.core.members import CurrentMember
from crewday.core.rich_text import extract_plain_text
from crewday.core.session import ServiceSession
from crewday.files.attachments import build_attachment_text
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.queries import select_active_member_ids
from crewday.search.index import SearchDocument, index_document
from crewday.search.models import SearchScope


def build_search_document(post: Post, org_id: UUID, attachment_text: str = "") -> SearchDocument:
    return SearchDocument(
        source=post.target,
        scope=SearchScope.BOARD,
        title=post.title,
        text=f"{extract_plain_text(post.body)}\n{attachment_text}",
        author_id=post.author_id,
        occurred_at=post.published_at or post.created_at,
        access_ids=[org_id],
    )


async def publish_post(
    session: ServiceSession,
    *,
    author: CurrentMember,
    board: Board,
    post: Post,
    content: PostContent,
    previous_body: str | None,
) -> None:
    """`previous_body` is the body that was published before this edit, or None at the first publication."""
    attachment_text = await build_attachment_text(session, content)
    await index_document(session, build_search_document(post, board.org_id, attachment_text))

    if previous_body is None and board.type is BoardType.NOTICE:
        member_ids = set(await session.scalars(select_active_member_ids(board.org_id)))
        title_parameters = {"name": author.name, "board": board.name}
        notice = Notice(NotificationType.BOARD, post.target, "notice_post", title_parameters, preview=post.title)
        await notify_members(session, member_ids - {author.id}, notice)

    mentioned_ids = await find_mentioned_ids(session, post.body, board.org_id)
    mentioned_ids -= await find_mentioned_ids(session, previous_body or "", board.org_id)
    await notify_mentioned_members(
        session, author=author, member_ids=mentioned_ids, source=post.target, text=post.title
    )


async def find_mentioned_ids(session: ServiceSession, body: str, org_id: UUID) -> set[UUID]:
    reader_ids = select_active_member_ids(org_id)
    mentions = await resolve_mentions(session, text=extract_plain_text(body), reader_ids=reader_ids)
    return {mention.member_id for mention in mentions}
