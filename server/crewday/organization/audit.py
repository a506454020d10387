from uuid import UUID

from crewday.core.session import ServiceSession
from crewday.organization.models import AuditEntry


def record_audit_entry(
    session: ServiceSession, message_key: str, *, org_id: UUID, actor_id: UUID | None, **parameters: str
) -> None:
    """Log an admin action or a device change. `message_key` and `parameters` are translated when the log is read."""
    session.add(AuditEntry(org_id=org_id, actor_id=actor_id, message_key=message_key, parameters=parameters))
