"""The workbooks that an admin downloads: the import template and the temporary passwords."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func

from crewday.auth.passwords import recover_temporary_password
from crewday.core.context import ServerContext
from crewday.core.members import CurrentMember
from crewday.core.queries import fetch_models, get_view_columns
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession
from crewday.core.settings import Settings
from crewday.core.translations import Language, translate_message
from crewday.core.workbooks import write_workbook
from crewday.organization.audit import record_audit_entry
from crewday.organization.directory import get_directory
from crewday.organization.imports.department_paths import DepartmentPaths
from crewday.organization.models import Member, MemberStatus, Organization
from crewday.organization.queries import select_department_name, select_visible_members

COLUMN_WIDTH = 26
TEMPLATE_COLUMNS = ("login_id", "name", "department", "title", "email", "phone")
PASSWORD_COLUMNS = ("name", "department", "email", "company_code", "login_id", "password")


class SeededAccount(ApiModel):
    login_id: str
    name: str
    email: str | None
    department_name: str | None
    password_seed: UUID
    password_hash: str


def build_column_widths(columns: Sequence[str], language: Language) -> dict[str, int]:
    return {translate_message(f"member_column_{column}", language): COLUMN_WIDTH for column in columns}


async def export_template(session: ServiceSession, *, admin: CurrentMember, language: Language) -> bytes:
    """Return the active members in the form that the import reads."""
    directory = await get_directory(session, member=admin)
    paths = DepartmentPaths(directory.departments)
    rows = (
        [
            member.login_id,
            member.name,
            paths.format_path(member.dept_id),
            member.title,
            member.email or "",
            ", ".join(member.formatted_phones),
        ]
        for member in directory.members
        if member.status is MemberStatus.ACTIVE
    )
    return await asyncio.to_thread(write_workbook, build_column_widths(TEMPLATE_COLUMNS, language), rows)


def select_seeded_members(admin: CurrentMember) -> Select[Member]:
    """Select the active members who still have the password from their import."""
    return select_visible_members(admin).where(Member.password_seed.is_not(None), Member.status == MemberStatus.ACTIVE)


async def count_temporary_passwords(session: ServiceSession, *, admin: CurrentMember) -> int:
    return (await session.execute(select_seeded_members(admin).with_only_columns(func.count(Member.id)))).scalar_one()


def build_password_cells(
    account: SeededAccount, company_code: str, settings: Settings, language: Language
) -> list[str]:
    password = recover_temporary_password(account.password_seed, account.password_hash, settings)
    return [
        account.name,
        account.department_name or "",
        account.email or "",
        company_code,
        account.login_id,
        password or translate_message("temporary_password_unavailable", language),
    ]


async def export_temporary_passwords(context: ServerContext, *, admin: CurrentMember, language: Language) -> bytes:
    """This owns a transaction, because each download is audited."""
    statement = select_seeded_members(admin).with_only_columns(
        *get_view_columns(Member, SeededAccount), select_department_name(Member.id).label("department_name")
    )
    async with context.begin_transaction() as session:
        organization = await session.get_one(Organization, admin.org_id)
        accounts = await fetch_models(session, SeededAccount, statement.order_by("department_name", Member.name))
        record_audit_entry(session, "audit_passwords_exported", org_id=admin.org_id, actor_id=admin.id)
    rows = (
        build_password_cells(account, organization.company_code, context.settings, language) for account in accounts
    )
    return await asyncio.to_thread(write_workbook, build_column_widths(PASSWORD_COLUMNS, language), rows)
