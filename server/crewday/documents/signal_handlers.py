"""Reactions to changes in the projects and departments that root folders belong to."""

from sqlalchemy import select

from crewday.core.errors import ConflictError
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.documents.locks import lock_tree
from crewday.documents.models import FolderEntry, FolderScope
from crewday.documents.trash import delete_subtree, select_trash_items
from crewday.documents.tree import require_unique_folder_id
from crewday.notifications.delivery import delete_notifications, match_sources
from crewday.organization.signals import DepartmentDeleting, MemberOrDepartmentCreated
from crewday.projects.signals import ProjectChanged


async def handle_root_creation(session: ServiceSession, signal: MemberOrDepartmentCreated) -> None:
    await require_unique_folder_id(session, signal.record_id)


async def handle_project_change(session: ServiceSession, signal: ProjectChanged) -> None:
    await require_unique_folder_id(session, signal.project.id)
    if signal.removed_ids:
        entry_ids = select(FolderEntry.id).filter_by(root_id=signal.project.id, scope=FolderScope.PROJECT)
        await delete_notifications(session, match_sources(TargetType.DOCUMENT, entry_ids), signal.removed_ids)


async def handle_department_deletion(session: ServiceSession, signal: DepartmentDeleting) -> None:
    """Refuse while the department's folder has entries. Its trash is deleted with it."""
    department = signal.department
    await lock_tree(session, department.org_id)
    root_filter = {"root_id": department.id, "scope": FolderScope.DEPARTMENT}
    if await session.scalar(select(FolderEntry.id).filter_by(**root_filter, trashed_at=None).limit(1)):
        raise ConflictError("department_in_use", dept_id=department.id)
    for entry in (await session.scalars(select_trash_items().filter_by(**root_filter))).all():
        await delete_subtree(session, entry)
