from uuid import UUID

from crewday.core.members import CurrentMember
from crewday.core.replay import detect_replay
from crewday.core.session import ServiceSession
from crewday.projects.access import require_active_project
from crewday.projects.membership import insert_members, lock_visible_project, publish_project_change, require_owner
from crewday.projects.models import Project, ProjectStatus
from crewday.projects.queries import get_project
from crewday.projects.schemas import ProjectCreate, ProjectUpdate, ProjectView


async def create_project(session: ServiceSession, *, member: CurrentMember, body: ProjectCreate) -> ProjectView:
    if not await detect_replay(session, record_id=body.id, owner_column=Project.creator_id, owner_id=member.id):
        project = Project(
            id=body.id,
            org_id=member.org_id,
            creator_id=member.id,
            owner_id=member.id,
            name=body.name,
            description=body.description,
        )
        session.add(project)
        await session.flush()
        await insert_members(session, member, project, [member.id, *body.member_ids])
    return await get_project(session, member=member, project_id=body.id)


async def update_project(
    session: ServiceSession, *, member: CurrentMember, project_id: UUID, body: ProjectUpdate
) -> ProjectView:
    project = await lock_visible_project(session, member, project_id)
    require_owner(project, member)
    require_active_project(project)
    project.name = body.name
    project.description = body.description
    await publish_project_change(session, member, project)
    return await get_project(session, member=member, project_id=project_id)


async def set_project_status(
    session: ServiceSession, *, member: CurrentMember, project_id: UUID, status: ProjectStatus
) -> ProjectView:
    project = await lock_visible_project(session, member, project_id)
    require_owner(project, member)
    if project.status is not status:
        project.status = status
        await publish_project_change(session, member, project)
    return await get_project(session, member=member, project_id=project_id)
