"""The production mailer against SMTP servers that require TLS and a login."""

import asyncio
import ssl
from contextlib import AsyncExitStack

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult

from parapet import mail
from parapet.errors import ErrorCode, ServiceError
from parapet.mail import SmtpMailer

pytestmark = [
    pytest.mark.anyio,
    # aiosmtpd's own use of a deprecated attribute, and its failure to detect implicit TLS.
    pytest.mark.filterwarnings("ignore:Session.login_data", "ignore:Requiring AUTH while not"),
]

HOST = "127.0.0.1"
RECIPIENT = "owner@example.com"
USERNAME = "parapet@example.com"
PASSWORD = "pässword with spaces"  # noqa: S105


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@pytest.fixture
def authority(monkeypatch):
    """The only certificate authority that the mailer trusts."""
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture
async def start_server(authority, mail_sink):
    """Starts an SMTP server that requires a login, and returns its port."""
    async with AsyncExitStack() as stack:

        async def start_server(security, certificate=None):
            context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
            (certificate or authority.issue_cert(HOST)).configure_cert(context)
            server = await asyncio.get_running_loop().create_server(
                lambda: SMTP(
                    mail_sink,
                    hostname=HOST,
                    tls_context=context if security == "starttls" else None,
                    auth_required=True,
                    auth_require_tls=security == "starttls",
                    authenticator=check_credentials,
                ),
                HOST,
                0,
                ssl=context if security == "tls" else None,
            )
            stack.callback(server.close)
            return server.sockets[0].getsockname()[1]

        yield start_server


async def send_mail(port, security, password=PASSWORD):
    mailer = SmtpMailer(
        host=HOST,
        port=port,
        security=security,
        sender=USERNAME,
        username=USERNAME,
        password=password,
    )
    await mailer.send_mail(recipient=RECIPIENT, subject="Subject", text="Text")


def expect_unavailable():
    return pytest.raises(
        ServiceError, check=lambda error: error.code is ErrorCode.SERVICE_UNAVAILABLE
    )


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_delivers_over_tls_with_a_login(start_server, mail_sink, security):
    await send_mail(await start_server(security), security)

    assert [message.to for message in mail_sink.messages] == [RECIPIENT]


async def test_logs_a_refused_login_without_the_password(start_server, caplog):
    caplog.set_level("ERROR")

    with expect_unavailable():
        await send_mail(await start_server("starttls"), "starttls", password="hunter2")

    assert "535" in caplog.text
    assert "hunter2" not in caplog.text


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_refuses_a_certificate_of_an_unknown_authority(start_server, security):
    port = await start_server(security, trustme.CA().issue_cert(HOST))

    with expect_unavailable():
        await send_mail(port, security)


async def test_refuses_a_certificate_for_another_host(start_server, authority):
    port = await start_server("starttls", authority.issue_cert("other.test"))

    with expect_unavailable():
        await send_mail(port, "starttls")


async def test_does_not_fall_back_to_plain_text(start_server):
    with expect_unavailable():
        await send_mail(await start_server("none"), "starttls")


async def test_a_connection_lost_at_quit_is_a_delivery(start_server, mail_sink):
    async def close_connection(server, _session, _envelope):
        server.transport.abort()
        return "221 Bye"

    mail_sink.handle_QUIT = close_connection

    await send_mail(await start_server("starttls"), "starttls")

    assert len(mail_sink.messages) == 1


async def test_a_server_that_does_not_answer_times_out(start_server, mail_sink, monkeypatch):
    async def wait_forever(*_arguments):
        await asyncio.Event().wait()

    mail_sink.handle_RCPT = wait_forever
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 1)

    with expect_unavailable():
        await send_mail(await start_server("starttls"), "starttls")
