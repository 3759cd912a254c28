"""An SMTP server on loopback that keeps messages in memory and delivers none."""

import asyncio
import email
import email.policy
import re
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

import email_validator
from aiosmtpd.smtp import SMTP, Envelope, Session

from parapet.api.schemas import Schema
from parapet.clock import get_system_time
from parapet.mail import SmtpMailer

HOST = "127.0.0.1"
MAX_MESSAGE_COUNT = 500


class ReceivedMail(Schema):
    to: str
    subject: str
    text: str
    received_at: datetime

    def find_code(self) -> str | None:
        match = re.search(r"\b\d{6,}\b", self.text)
        return match[0] if match else None


class MailSink:
    def __init__(self) -> None:
        self.messages: deque[ReceivedMail] = deque(maxlen=MAX_MESSAGE_COUNT)
        """Newest first."""

    def find_code(self, recipient: str) -> str | None:
        """Returns the code in the newest mail to `recipient`."""
        # The copy allows a call from another thread than the server's.
        return next(mail for mail in self.messages.copy() if mail.to == recipient).find_code()

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        body = message.get_body(("plain",))
        for recipient in envelope.rcpt_tos:
            mail = ReceivedMail(
                to=recipient,
                subject=str(message["Subject"]),
                text=body.get_content().replace("\r\n", "\n") if body else "",
                received_at=get_system_time(),
            )
            self.messages.appendleft(mail)
            print(f"Mail to {mail.to}: {mail.find_code() or mail.subject}", flush=True)
        return "250 OK"


@asynccontextmanager
async def serve_mail_sink(sink: MailSink) -> AsyncIterator[int]:
    """Listens on a free port, and yields its number."""
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(sink, hostname=HOST), HOST, 0) as server:
        yield server.sockets[0].getsockname()[1]


def create_sink_mailer(port: int) -> SmtpMailer:
    """Returns the production mailer, configured for the sink on `port`."""
    # email-validator's process-wide switch that accepts addresses under `.test`.
    email_validator.TEST_ENVIRONMENT = True
    return SmtpMailer(host=HOST, port=port, security="none", sender="no-reply@parapet.test")
