"""What a change sends to open screens, the search index and notifications."""

from sqlalchemy import select, update

from crewday.core.clock import get_current_time
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.core.targets import Target, TargetType
from crewday.documents.access import select_reader_ids
from crewday.documents.models import DocumentVersion, FolderEntry, FolderScope
from crewday.documents.tree import match_subtree
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.models import Member
from crewday.projects.models import Project
from crewday.search.index import SearchDocument
from crewday.search.models import SearchEntry, SearchScope


def get_target(document: FolderEntry) -> Target:
    return Target(TargetType.DOCUMENT, document.id)


async def queue_root_change(session: ServiceSession, entry: FolderEntry) -> None:
    """Make everyone who can see the root folder of `entry` refetch their documents."""
    if entry.scope is FolderScope.COMPANY:
        recipient_ids = [entry.org_id]
    else:
        recipient_ids = list(await session.scalars(select_reader_ids(entry)))
    session.queue_change(recipient_ids, Resource.DOCUMENTS)


def build_search_document(document: FolderEntry) -> SearchDocument:
    return SearchDocument(
        source=get_target(document),
        scope=SearchScope.DOCUMENT,
        title=document.name,
        text="",
        author_id=document.updated_by_id,
        occurred_at=document.updated_at,
        access_ids=[document.root_id],
    )


async def update_search_access(session: ServiceSession, entry: FolderEntry) -> None:
    """Point the search entries of a moved subtree at its new root folder."""
    subtree_ids = select(FolderEntry.id).where(match_subtree(entry))
    await session.execute(
        update(SearchEntry)
        .where(SearchEntry.source_type == TargetType.DOCUMENT, SearchEntry.source_id.in_(subtree_ids))
        .values(access_keys=[str(entry.root_id)])
    )


async def notify_earlier_uploaders(session: ServiceSession, member: CurrentMember, document: FolderEntry) -> None:
    uploader_ids = select(DocumentVersion.uploader_id).where(DocumentVersion.document_id == document.id)
    recipients = select_reader_ids(document).where(Member.id.in_(uploader_ids), Member.id != member.id)
    notice = Notice(
        NotificationType.DOCUMENT,
        get_target(document),
        "notice_document_version",
        {"name": member.name, "version": str(document.version)},
        preview=document.name,
    )
    await notify_members(session, (await session.scalars(recipients)).all(), notice)


async def notify_project_members(session: ServiceSession, member: CurrentMember, document: FolderEntry) -> None:
    """Announce a document that is new to a project. A member's files of the same hour share one notification."""
    project = await session.get_one(Project, document.root_id)
    recipients = select_reader_ids(document).where(Member.id != member.id)
    notice = Notice(
        NotificationType.DOCUMENT,
        get_target(document),
        "notice_project_document",
        {"name": member.name, "project": project.name},
        preview=document.name,
        group_key=f"project_document:{project.id}:{member.id}:{get_current_time():%Y-%m-%dT%H}",
    )
    await notify_members(session, (await session.scalars(recipients)).all(), notice)
