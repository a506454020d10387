"""Resolution of typed addresses to members and outside addresses."""

from typing import NamedTuple
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import Text, any_, bindparam, insert, select
from sqlalchemy.dialects.postgresql import ARRAY

from crewday.core.errors import InvalidInputError
from crewday.core.queries import execute_without_orm, fetch_models, get_view_columns
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession
from crewday.mail.models import Mail, MailRecipient
from crewday.organization.members import IN_APP_MAIL_DOMAIN
from crewday.organization.models import Member, MemberStatus


class AddressOwner(ApiModel):
    id: UUID
    name: str
    mail_address: str
    status: MemberStatus


class Recipient(NamedTuple):
    """The columns of a `MailRecipient` row."""

    mail_id: UUID
    position: int
    is_cc: bool
    address: str
    member_id: UUID | None


ADDRESS_OWNERS = select(*get_view_columns(Member, AddressOwner)).where(
    Member.org_id == bindparam("org_id"), Member.mail_address == any_(bindparam("addresses", type_=ARRAY(Text)))
)
STORED_RECIPIENTS = (
    select(*(getattr(MailRecipient, name) for name in Recipient._fields))
    .where(MailRecipient.mail_id == bindparam("mail_id"))
    .order_by(MailRecipient.position)
)


async def list_recipients(session: ServiceSession, mail_id: UUID) -> list[Recipient]:
    return [Recipient(*row) for row in await execute_without_orm(session, STORED_RECIPIENTS, {"mail_id": mail_id})]


async def store_recipients(session: ServiceSession, mail: Mail, *, is_draft: bool) -> list[Recipient]:
    """Store one recipient for each distinct address. Unless `is_draft`, refuse an address that cannot be reached."""
    entries = [("to", address) for address in mail.to] + [("cc", address) for address in mail.cc]
    parameters: dict[str, object] = {"org_id": mail.org_id, "addresses": [address.lower() for _, address in entries]}
    members = await fetch_models(session, AddressOwner, ADDRESS_OWNERS, parameters)
    members_by_address = {member.mail_address: member for member in members}

    recipients_by_address: dict[str, Recipient] = {}
    for field, typed_address in entries:
        member = members_by_address.get(typed_address.lower())
        address = typed_address if is_draft else validate_address(session, mail, typed_address, member, field=field)
        recipient = Recipient(
            mail_id=mail.id,
            position=len(recipients_by_address),
            is_cc=field == "cc",
            address=address,
            member_id=member.id if member else None,
        )
        recipients_by_address.setdefault(address.lower(), recipient)
    recipients = list(recipients_by_address.values())
    if recipients:
        await execute_without_orm(session, insert(MailRecipient), [recipient._asdict() for recipient in recipients])
    return recipients


def validate_address(
    session: ServiceSession, mail: Mail, address: str, member: AddressOwner | None, *, field: str
) -> str:
    """Return the address to deliver to. `member` is the owner of `address`, if it has one."""
    if member:
        if member.status is MemberStatus.DISABLED:
            raise InvalidInputError("mail_recipient_disabled", field=field, name=member.name)
        return member.mail_address
    smtp_address = convert_to_smtp_address(address)
    if smtp_address is None:
        raise InvalidInputError("mail_address_invalid", field=field, address=address)
    if mail.secure:
        raise InvalidInputError("mail_secure_outside_address", field=field, address=address)
    if session.context.settings.smtp_url is None:
        raise InvalidInputError("mail_outside_unavailable", field=field, address=address)
    return smtp_address


def convert_to_smtp_address(address: str) -> str | None:
    """Return the ASCII form of `address`, or None if it is invalid, in-app or needs the optional SMTPUTF8."""
    try:
        result = validate_email(address, allow_smtputf8=False, check_deliverability=False, test_environment=True)
    except EmailNotValidError:
        return None
    return None if result.ascii_domain == IN_APP_MAIL_DOMAIN else result.ascii_email
