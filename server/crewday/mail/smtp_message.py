"""The MIME form of a mail, for outside recipients."""

import re
from collections.abc import Iterable
from email import policy
from email.header import Header
from email.message import EmailMessage
from email.utils import format_datetime, formataddr, parseaddr

from obstore.store import ObjectStore

from crewday.core.rich_text import extract_plain_text
from crewday.core.session import ServiceSession
from crewday.core.settings import Settings
from crewday.files.contents import get_shared_content
from crewday.files.media.mime import UNKNOWN_MIME
from crewday.files.models import FileRecord
from crewday.files.storage import read_object
from crewday.mail.models import Mail
from crewday.mail.queries import select_attached_files
from crewday.mail.recipients import convert_to_smtp_address, list_recipients
from crewday.organization.models import Member

MESSAGE_POLICY = policy.SMTP.clone(cte_type="7bit", refold_source="none")
ENCODED_WORD_PREFIX = "=?"
# These patterns read the sanitizer's output, which quotes every attribute and escapes `<` in text.
TASK_ITEM_PATTERN = re.compile(r'<li [^>]*data-checked="(true|false)"[^>]*>(?:<p>)?')
LIST_ITEM_PATTERN = re.compile(r"<li>(?:<p>)?")
LINK_PATTERN = re.compile(r'<a href="([^"]*)"[^>]*>(.*?)</a>')
CHECKBOX_CHARACTERS = {"true": "☑", "false": "☐"}


def get_envelope_sender(settings: Settings) -> str:
    return parseaddr(settings.mail_from)[1]


async def build_message(session: ServiceSession, mail: Mail) -> bytes:
    """Return the message, whose Message-ID and Date are the same on every attempt."""
    message = EmailMessage(MESSAGE_POLICY)
    # Assigning a header would decode an encoded word in users' text, line breaks included.
    for name, value in (await build_headers(session, mail)).items():
        if value:
            message.set_raw(name, value)
    html = TASK_ITEM_PATTERN.sub(lambda match: f"{match[0]}{CHECKBOX_CHARACTERS[match[1]]} ", mail.body)
    message.set_content(convert_to_text(html))
    message.add_alternative(f"<!doctype html><html><body>{html}</body></html>", subtype="html")
    for file in await session.scalars(select_attached_files(mail.id)):
        await attach_file(message, session.context.storage, file)
    return message.as_bytes()


async def build_headers(session: ServiceSession, mail: Mail) -> dict[str, str]:
    sender = await session.get_one(Member, mail.from_id)
    from_address = get_envelope_sender(session.context.settings)
    reply_address = convert_to_smtp_address(sender.mail_address)
    recipients = await list_recipients(session, mail.id)
    subject_charset = "utf-8" if ENCODED_WORD_PREFIX in mail.subject else None
    return {
        "From": formataddr((sender.name, from_address)),
        "Reply-To": formataddr((sender.name, reply_address)) if reply_address else "",
        "To": join_addresses(recipient.address for recipient in recipients if not recipient.is_cc),
        "Cc": join_addresses(recipient.address for recipient in recipients if recipient.is_cc),
        "Subject": Header(mail.subject, subject_charset, header_name="Subject").encode(),
        "Date": format_datetime(mail.sent_at or mail.updated_at),
        "Message-ID": f"<{mail.id}@{from_address.rpartition('@')[2]}>",
    }


def join_addresses(addresses: Iterable[str]) -> str:
    return ",\n ".join(filter(None, map(convert_to_smtp_address, addresses)))


def convert_to_text(html: str) -> str:
    html = LINK_PATTERN.sub(lambda match: match[2] if match[1] == match[2] else f"{match[2]} ({match[1]})", html)
    return extract_plain_text(LIST_ITEM_PATTERN.sub(r"\g<0>- ", html))


async def attach_file(message: EmailMessage, storage: ObjectStore, file: FileRecord) -> None:
    key, name, mime, _size = get_shared_content(file)
    # MIME forbids base64 for its composite types.
    maintype, _, subtype = (UNKNOWN_MIME if mime.startswith(("message/", "multipart/")) else mime).partition("/")
    message.add_attachment(
        await read_object(storage, key),
        maintype=maintype,
        subtype=subtype,
        filename=name.replace(ENCODED_WORD_PREFIX, "=_"),
    )
