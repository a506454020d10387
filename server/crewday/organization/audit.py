from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import get_view_columns
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession
from crewday.core.translations import Language, translate_message
from crewday.organization.models import AuditEntry
from crewday.organization.queries import select_member_summary
from crewday.organization.schemas import AuditEntryView, MemberSummary


class UntranslatedAuditEntry(ApiModel):
    id: UUID
    actor: MemberSummary | None
    message_key: str
    parameters: dict[str, str]
    created_at: datetime


def record_audit_entry(
    session: ServiceSession, message_key: str, *, org_id: UUID, actor_id: UUID | None, **parameters: str
) -> None:
    """Log an admin action or a device change. `message_key` and `parameters` are translated when the log is read."""
    session.add(AuditEntry(org_id=org_id, actor_id=actor_id, message_key=message_key, parameters=parameters))


def record_directory_change(session: ServiceSession, admin: CurrentMember, message_key: str, **parameters: str) -> None:
    """Log an admin action, and make every device of the organization fetch the directory again."""
    record_audit_entry(session, message_key, org_id=admin.org_id, actor_id=admin.id, **parameters)
    session.queue_change([admin.org_id], Resource.ORGANIZATION)


def translate_audit_entry(entry: UntranslatedAuditEntry, language: Language) -> str:
    """A `date` parameter is stored in ISO format, and each language's message formats it."""
    parameters = {name: date.fromisoformat(text) if name == "date" else text for name, text in entry.parameters.items()}
    return translate_message(entry.message_key, language, parameters)


async def list_audit_entries(
    session: ServiceSession, *, admin: CurrentMember, page: PageRequest, language: Language
) -> Page[AuditEntryView]:
    statement = select(
        *get_view_columns(AuditEntry, UntranslatedAuditEntry), select_member_summary(AuditEntry.actor_id).label("actor")
    ).where(AuditEntry.org_id == admin.org_id)
    query = PagedQuery(UntranslatedAuditEntry, statement, sort_keys=[AuditEntry.created_at, AuditEntry.id])
    entries = await query.fetch_page(session, page)
    items = [AuditEntryView(**dict(entry), message=translate_audit_entry(entry, language)) for entry in entries.items]
    return Page(items=items, next_cursor=entries.next_cursor)
