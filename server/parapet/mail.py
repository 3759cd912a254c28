import logging
from typing import Protocol

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, SecretStr

from parapet.errors import ErrorCode, ServiceError
from parapet.settings import SmtpSecurity

logger = logging.getLogger(__name__)

SENDER_NAME = "Parapet"
# Shorter than the app's 10 s request timeout, so that the app receives the 503.
SMTP_TIMEOUT_SECONDS = 8
MIN_PERMANENT_FAILURE_REPLY_CODE = 500


class Mailer(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        """Raises ServiceError if the message was not accepted for delivery."""


class SmtpMailer:
    def __init__(
        self,
        *,
        host: str,
        port: int,
        security: SmtpSecurity,
        sender: str,
        username: str = "",
        password: str = "",
    ) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=host,
                MAIL_PORT=port,
                MAIL_STARTTLS=security == "starttls",
                MAIL_SSL_TLS=security == "tls",
                MAIL_FROM=sender,
                MAIL_FROM_NAME=SENDER_NAME,
                USE_CREDENTIALS=bool(username),
                MAIL_USERNAME=username,
                MAIL_PASSWORD=SecretStr(password),
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", recipient)],
            subject=subject,
            body=text,
            subtype=MessageType.plain,
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException) as error:
            if _is_recipient_rejected(error):
                raise ServiceError(
                    ErrorCode.INVALID_REQUEST, "email: the mail server rejected the address"
                ) from error
            logger.error("SMTP delivery failed: %r", error)
            raise ServiceError(
                ErrorCode.SERVICE_UNAVAILABLE, "The mail server is unavailable"
            ) from error


def _is_recipient_rejected(error: Exception) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(
        refusal.code >= MIN_PERMANENT_FAILURE_REPLY_CODE for refusal in error.recipients
    )
