"""What browser tests need and the real API does not offer. It stays running, because importing the server is slow."""

import os
from email import message_from_bytes, policy
from pathlib import Path
from uuid import UUID

from fastapi import FastAPI
from sqlalchemy import select

from crewday.auth.passwords import hash_password
from crewday.composition import FEATURES
from crewday.core.clock import get_current_time
from crewday.core.context import ServerContext
from crewday.core.settings import Settings
from crewday.mail.models import Mail
from crewday.organization import service as organization_service
from crewday.organization.fields import CompanyCode
from crewday.organization.members import insert_member
from crewday.organization.models import Organization
from crewday.organization.schemas import MemberCreate, OrganizationCreate

app = FastAPI()
context = ServerContext(Settings(), FEATURES)


@app.post("/organizations")
async def create_organization(body: OrganizationCreate) -> None:
    async with context.begin_transaction() as session:
        await organization_service.create_organization(session, body)


@app.post("/organizations/{company_code}/members")
async def create_member(company_code: CompanyCode, body: MemberCreate) -> None:
    """Create a member whose password is not temporary."""
    password_hash = await hash_password(body.password, context.settings)
    async with context.begin_transaction() as session:
        organizations = await session.scalars(select(Organization).where(Organization.company_code == company_code))
        member = await insert_member(session, org_id=organizations.one().id, body=body, password_hash=password_hash)
        member.must_change_password = False


@app.post("/mails/{mail_id}/due-now")
async def make_mail_due(mail_id: UUID) -> None:
    """Move the stored time of a scheduled mail to the present, and leave the sending to the worker."""
    async with context.begin_transaction() as session:
        mail = await session.get_one(Mail, mail_id)
        mail.send_at = get_current_time()


@app.get("/smtp-messages")
def list_smtp_messages(recipient: str) -> list[dict[str, str]]:
    paths = sorted(Path(os.environ["MAIL_DIRECTORY"]).glob("new/*"))
    messages = [message_from_bytes(path.read_bytes(), policy=policy.default) for path in paths]
    return [
        {"subject": message["Subject"], "text": (message.get_body(("plain",)) or message).get_content()}
        for message in messages
        # The sink records the envelope's recipients in this header.
        if recipient in message["X-RcptTo"].split(", ")
    ]
