"""Two `parapet serve` processes that share PostgreSQL and an SMTP server."""

import json
import re
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import httpx2
import pytest
from anyio.from_thread import start_blocking_portal
from websockets.sync.client import connect

from dev.mail_sink import MailSink, serve_mail_sink
from tests.support.api import WRONG_CODE, Api, run_concurrently
from tests.support.database import count_rows
from tests.support.feeds import Operator
from tests.support.processes import WAIT_TIMEOUT_SECONDS, run_python_process, wait_until
from tests.support.proxy import HOST, run_proxy
from tests.support.workload import OutageSchedule, RetryingTransport, run_operator, run_user

pytestmark = pytest.mark.usefixtures("engine")

SEED = 1
USER_COUNT = 4
# The production server refuses the reserved domain `.test`.
EMAIL = "owner@example.com"
SERVE_ARGUMENTS = ["-c", "from parapet.cli import app; app()", "serve", "--port", "0"]


@pytest.fixture(scope="module")
def mail_sink():
    return MailSink()


@pytest.fixture(scope="module")
def smtp_proxy(mail_sink):
    with (
        start_blocking_portal() as portal,
        portal.wrap_async_context_manager(serve_mail_sink(mail_sink)) as port,
        run_proxy(HOST, port) as proxy,
    ):
        yield proxy


@pytest.fixture(scope="module")
def ports(proxy_url, smtp_proxy, tmp_path_factory):
    environment = {
        "SECRET_KEY": "s" * 32,
        "THREATDB_SIGNING_KEY": "1" * 64,
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_proxy.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "no-reply@example.com",
    }
    log_paths = [tmp_path_factory.mktemp("api") / "log" for _ in range(2)]
    with ExitStack() as stack:
        for path in log_paths:
            stack.enter_context(run_python_process(SERVE_ARGUMENTS, proxy_url, path, **environment))
        yield [read_port(path) for path in log_paths]


@pytest.fixture
def apis(ports, mail_sink):
    with create_client(ports[0]) as first, create_client(ports[1]) as second:
        yield [Api(first, mail_sink), Api(second, mail_sink)]


def read_port(log_path):
    return int(wait_until(lambda: re.search(r"running on \S+:(\d+)", log_path.read_text()))[1])


def create_client(port, transport=None):
    return httpx2.Client(
        base_url=f"http://{HOST}:{port}",
        transport=transport,
        timeout=WAIT_TIMEOUT_SECONDS,
        trust_env=False,
    )


def test_the_device_limit_applies_across_processes(apis):
    sessions = [apis[0].sign_in(EMAIL) for _ in range(8)]

    responses = run_concurrently(
        lambda index: apis[index % 2].activate_device(sessions[index], f"id-{index}"), range(8)
    )

    assert sorted(response.status_code for response in responses) == [200] * 5 + [409] * 3


def test_a_rate_limit_applies_across_processes(apis):
    responses = run_concurrently(lambda api: api.verify_code(WRONG_CODE, EMAIL), apis * 6)

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 7


def test_a_websocket_receives_the_changes_of_another_process(apis, ports):
    headers = apis[0].sign_in(EMAIL)
    apis[0].activate_device(headers)
    with connect(f"ws://{HOST}:{ports[1]}/events", proxy=None, open_timeout=None) as socket:
        socket.send(json.dumps({"token": headers["Authorization"].removeprefix("Bearer ")}))
        assert json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))["type"] == "ready"

        apis[0].activate_device(headers, "second")

        assert json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))["type"] == "devices_changed"


def test_outages_under_load_neither_lose_nor_duplicate_data(
    ports, database_proxy, smtp_proxy, mail_sink, engine, proxy_engine, operator, run_command
):
    operator.publish_changes()
    # Two users compete for each key.
    keys = run_command("create-desktop-keys", f"--count={USER_COUNT // 2}").stdout.split() * 2
    domains = [f"host{index}.test" for index in range(3)]
    schedule = OutageSchedule([database_proxy, smtp_proxy], SEED)

    def run_client(index):
        with create_client(ports[0], RetryingTransport(ports, schedule)) as client:
            return run_user(client, mail_sink, index, keys[index])

    with ThreadPoolExecutor(1) as executor:
        publication = executor.submit(run_operator, Operator(proxy_engine), schedule, domains)
        results = run_concurrently(run_client, range(USER_COUNT))
        publication.result()
    schedule.end_outage()

    activation_statuses, key_statuses = zip(*results, strict=True)
    assert schedule.status_counts[503] > 0
    assert activation_statuses == ([200] * 5 + [409],) * USER_COUNT
    assert sorted(key_statuses) == [200] * (USER_COUNT // 2) + [409] * (USER_COUNT // 2)
    assert count_rows(engine, "license", "device") == [USER_COUNT, 5 * USER_COUNT]
    assert count_rows(engine, "threat_db") == [1 + len(domains)]
    assert set(operator.read_payload().apply_to({})["domains"]) == set(domains)
