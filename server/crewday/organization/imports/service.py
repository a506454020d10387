"""Member import. Repeating one changes nothing, because rows are matched by login ID."""

import asyncio
from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Executable, insert, update

from crewday.auth.passwords import derive_temporary_password, hash_derived_password
from crewday.core.context import ServerContext
from crewday.core.members import CurrentMember
from crewday.core.queries import get_table
from crewday.core.session import ServiceSession
from crewday.core.settings import Settings
from crewday.core.translations import Language
from crewday.organization.access import lock_organization, queue_access_change
from crewday.organization.audit import record_audit_entry, record_directory_change
from crewday.organization.directory import get_directory
from crewday.organization.imports.parsing import MemberFile, parse_member_file
from crewday.organization.imports.planning import ImportPlan, MemberChange
from crewday.organization.imports.schemas import ImportReport
from crewday.organization.models import Department, Member, Organization

# Preparing a statement's rows blocks the event loop, so other requests run between batches.
BATCH_SIZE = 250


async def read_member_file(context: ServerContext, *, org_id: UUID, content: bytes) -> MemberFile:
    async with context.open_read_session() as session:
        organization = await session.get_one(Organization, org_id)
    return await asyncio.to_thread(parse_member_file, content, organization.phone_region)


async def preview_import(
    context: ServerContext, *, admin: CurrentMember, content: bytes, language: Language
) -> ImportReport:
    member_file = await read_member_file(context, org_id=admin.org_id, content=content)
    async with context.open_read_session() as session:
        directory = await get_directory(session, member=admin)
    plan = await asyncio.to_thread(ImportPlan, member_file, directory)
    return await asyncio.to_thread(plan.build_report, language)


async def import_members(
    context: ServerContext, *, admin: CurrentMember, content: bytes, language: Language
) -> ImportReport:
    """This owns its transaction, so that parsing holds no connection or lock."""
    member_file = await read_member_file(context, org_id=admin.org_id, content=content)
    async with context.begin_transaction() as session:
        await lock_organization(session, admin.org_id)
        plan = await asyncio.to_thread(ImportPlan, member_file, await get_directory(session, member=admin))
        if plan.additions or plan.updates:
            await apply_plan(session, admin=admin, plan=plan)
    return await asyncio.to_thread(plan.build_report, language)


def build_new_member(addition: MemberChange, org_id: UUID, settings: Settings) -> dict[str, Any]:
    password_seed = uuid4()
    return {
        **addition.columns,
        "id": addition.member_id,
        "org_id": org_id,
        "password_seed": password_seed,
        "password_hash": hash_derived_password(derive_temporary_password(password_seed, settings)),
        "must_change_password": True,
    }


async def execute_in_batches(session: ServiceSession, statement: Executable, rows: Sequence[dict[str, Any]]) -> None:
    for start in range(0, len(rows), BATCH_SIZE):
        await session.execute(statement, rows[start : start + BATCH_SIZE])


async def apply_plan(session: ServiceSession, *, admin: CurrentMember, plan: ImportPlan) -> None:
    new_departments = [{**dict(department), "org_id": admin.org_id} for department in plan.departments.new_departments]
    new_members = await asyncio.to_thread(
        lambda: [build_new_member(addition, admin.org_id, session.context.settings) for addition in plan.additions]
    )
    changed_members = [{**change.columns, "id": change.member_id} for change in plan.updates]
    await execute_in_batches(session, insert(get_table(Department)), new_departments)
    await execute_in_batches(session, insert(get_table(Member)), new_members)
    await execute_in_batches(session, update(Member), changed_members)
    for department in plan.departments.new_departments:
        record_audit_entry(
            session, "audit_department_added", org_id=admin.org_id, actor_id=admin.id, name=department.name
        )
    record_directory_change(
        session,
        admin,
        "audit_members_imported",
        added_count=f"{len(new_members):,}",
        updated_count=f"{len(changed_members):,}",
    )
    queue_access_change(session, [change.member_id for change in plan.updates if "dept_id" in change.columns])
