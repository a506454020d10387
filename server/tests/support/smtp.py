"""A real SMTP server on a free loopback port."""

import asyncio
from contextlib import aclosing, asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from crewday.composition import FEATURES
from crewday.core.context import ServerContext


class SmtpInbox:
    """`context` is a server context that sends here. Set `refusal` to an SMTP reply to refuse every recipient."""

    def __init__(self):
        self.messages = []
        self.recipients = []
        self.refusal = None
        self.refusals_by_address = {}
        self.context = None

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if refusal := self.refusals_by_address.get(address, self.refusal):
            return refusal
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients.extend(envelope.rcpt_tos)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@asynccontextmanager
async def serve_smtp(settings):
    inbox = SmtpInbox()
    server = await asyncio.get_running_loop().create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    smtp_settings = settings.model_copy(update={"smtp_url": f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"})
    async with server, aclosing(ServerContext(smtp_settings, FEATURES)) as inbox.context:
        yield inbox
