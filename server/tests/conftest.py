import socket
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta

import pytest
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient
from sqlmodel import Session
from typer.testing import CliRunner

from dev.app import RELAXED_RATE_LIMITS
from dev.database import (
    create_database_if_missing,
    migrate_database,
    reserve_database_url,
)
from dev.mail_sink import MailSink, create_sink_mailer, serve_mail_sink
from dev.receipts import DevReceiptVerifier
from dev.seed import load_signing_key
from parapet import cli
from parapet.api.app import create_app
from parapet.database import create_sync_engine
from parapet.jobs import JobContext
from parapet.threatdb.publishing import publish_version
from tests.support.api import Api
from tests.support.database import delete_rows, select_literal_entries
from tests.support.feeds import Operator


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 1, 10, 6, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


@pytest.fixture
def unused_database_url():
    with reserve_database_url("parapet_test") as url:
        yield url


@pytest.fixture(scope="session")
def database_url():
    with reserve_database_url("parapet_test") as url:
        create_database_if_missing(url)
        migrate_database(url)
        yield url


@pytest.fixture
def engine(database_url):
    """An engine on the test database, whose tables are empty."""
    engine = create_sync_engine(database_url)
    delete_rows(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def closed_port():
    """A loopback port that is bound and not listening, so that connections are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mail_sink():
    return MailSink()


@pytest.fixture
def mailer(mail_sink):
    with (
        start_blocking_portal() as portal,
        portal.wrap_async_context_manager(serve_mail_sink(mail_sink)) as port,
    ):
        yield create_sink_mailer(port)


@pytest.fixture
def create_api(engine, mailer, mail_sink, clock):
    """Starts an application. Keyword arguments replace those of `create_app`."""
    defaults = {
        "database_url": engine.url,
        "mailer": mailer,
        "clock": clock,
        "secret_key": "test",
        "receipt_verifier": DevReceiptVerifier(),
    }
    with ExitStack() as stack:

        def create_api(client_host="192.0.2.1", **overrides):
            app = create_app(**defaults | overrides)
            client = stack.enter_context(TestClient(app, client=(client_host, 50000)))
            return Api(client, mail_sink)

        yield create_api


@pytest.fixture
def api(create_api):
    return create_api()


@pytest.fixture
def unlimited_api(create_api):
    return create_api(rate_limits=RELAXED_RATE_LIMITS)


@pytest.fixture
def api_without_smtp(create_api, closed_port):
    return create_api(mailer=create_sink_mailer(closed_port))


@pytest.fixture
def run_command(engine, monkeypatch):
    """Runs a `parapet` command on the test database."""
    monkeypatch.setenv("DATABASE_URL", engine.url.render_as_string(hide_password=False))
    return lambda *arguments: CliRunner().invoke(cli.app, arguments)


@pytest.fixture
def operator(engine):
    return Operator(engine)


@pytest.fixture
def desktop_key(run_command):
    return run_command("create-desktop-keys").stdout.strip()


@pytest.fixture
def job_context(engine, clock):
    return JobContext(engine, clock, load_signing_key())


@pytest.fixture
def device_headers(api):
    """The headers of a session that has an active device."""
    headers = api.sign_in()
    api.activate_device(headers).raise_for_status()
    return headers


@pytest.fixture
def publish_tables(engine, clock):
    """Publishes `{table name: {key: value}}` and returns the new ThreatDb, or None."""

    def publish_tables(tables):
        with Session(engine, expire_on_commit=False) as database, database.begin():
            entries = select_literal_entries(tables)
            return publish_version(database, entries, signing_key=load_signing_key(), now=clock())

    return publish_tables
