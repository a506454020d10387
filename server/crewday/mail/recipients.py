"""Resolution of typed addresses to members and outside addresses."""

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import select

from crewday.core.errors import InvalidInputError
from crewday.core.session import ServiceSession
from crewday.mail.models import Mail, MailRecipient
from crewday.organization.members import IN_APP_MAIL_DOMAIN
from crewday.organization.models import Member, MemberStatus


async def store_recipients(session: ServiceSession, mail: Mail, *, is_draft: bool) -> list[MailRecipient]:
    """Store one recipient for each distinct address. Unless `is_draft`, refuse an address that cannot be reached."""
    entries = [("to", address) for address in mail.to] + [("cc", address) for address in mail.cc]
    statement = select(Member).where(
        Member.org_id == mail.org_id, Member.mail_address.in_([address.lower() for _, address in entries])
    )
    members_by_address = {member.mail_address: member for member in await session.scalars(statement)}

    recipients_by_address: dict[str, MailRecipient] = {}
    for field, typed_address in entries:
        member = members_by_address.get(typed_address.lower())
        address = typed_address if is_draft else validate_address(session, mail, typed_address, member, field=field)
        recipient = MailRecipient(
            mail_id=mail.id,
            position=len(recipients_by_address),
            is_cc=field == "cc",
            address=address,
            member_id=member.id if member else None,
        )
        recipients_by_address.setdefault(address.lower(), recipient)
    session.add_all(recipients_by_address.values())
    return list(recipients_by_address.values())


def validate_address(session: ServiceSession, mail: Mail, address: str, member: Member | None, *, field: str) -> str:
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
