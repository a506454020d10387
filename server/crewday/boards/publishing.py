"""The search entry and the notifications of a post."""

from uuid import UUID

from crewday.boards.models import Board, BoardType, Post
from crewday.boards.schemas import PostContent
from crewday.comments.mentions import find_mentioned_ids, notify_mentioned_members
from crewday.core.members import CurrentMember
from crewday.core.rich_text import extract_plain_text
from crewday.core.session import ServiceSession
from crewday.files.attachments import fetch_attachment_text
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
        access_ids=[org_id if post.published_at else post.author_id],
    )


async def index_post(session: ServiceSession, board: Board, post: Post, content: PostContent) -> None:
    attachment_text = await fetch_attachment_text(session, post.target) if content.file_ids else ""
    await index_document(session, build_search_document(post, board.org_id, attachment_text))


async def notify_about_post(
    session: ServiceSession, *, author: CurrentMember, board: Board, post: Post, previous_body: str | None
) -> None:
    """`previous_body` is the body that was published before this edit, or None at the first publication."""
    reader_ids = select_active_member_ids(board.org_id)
    if previous_body is None and board.type is BoardType.NOTICE:
        member_ids = set(await session.scalars(reader_ids))
        title_parameters = {"name": author.name, "board": board.name}
        notice = Notice(NotificationType.BOARD, post.target, "notice_post", title_parameters, preview=post.title)
        await notify_members(session, member_ids - {author.id}, notice)

    mentioned_ids = await find_mentioned_ids(session, post.body, reader_ids)
    mentioned_ids -= await find_mentioned_ids(session, previous_body or "", reader_ids)
    await notify_mentioned_members(
        session, author=author, member_ids=mentioned_ids, source=post.target, text=post.title
    )
