import json
import os
import re
import signal
import subprocess
import sys

import httpx2
import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.database import PYPROJECT_PATH
from dev.seed import SEED_PATH, seed_database
from parapet.feeds.merging import load_heuristic_rules
from tests.support.api import get_error
from tests.support.database import count_rows


@pytest.fixture
def dev_client(engine, mailer, mail_sink):
    with TestClient(create_dev_app(engine.url, mailer, mail_sink)) as client:
        yield client


def start_dev_server(database_url):
    return subprocess.Popen(
        [sys.executable, "-m", "dev", "--port", "0"],
        cwd=PYPROJECT_PATH.parent,
        env=os.environ | {"DATABASE_URL": database_url.render_as_string(hide_password=False)},
        stderr=subprocess.PIPE,
        text=True,
    )


def read_base_url(process):
    for line in process.stderr:
        if match := re.search(r"running on (http://\S+)", line):
            return match[1]
    pytest.fail("The development server exited before it listened")


def test_seeding_twice_publishes_one_version(api, device_headers, engine, database_url):
    seed_database(database_url)
    seed_database(database_url)

    snapshot = api.download_update(device_headers)
    seed = json.loads(SEED_PATH.read_bytes()) | {"heuristic_rules": load_heuristic_rules()}
    assert count_rows(engine, "threat_db") == [1]
    assert snapshot.apply_to({}) == {name: table for name, table in seed.items() if table}


def test_lists_mail_newest_first(dev_client):
    for email in ("first@example.test", "second@example.test"):
        dev_client.post("/auth/code", json={"email": email})

    messages = dev_client.get("/dev/mail").json()

    assert [mail["to"] for mail in messages] == ["second@example.test", "first@example.test"]
    assert set(messages[0]) == {"to", "subject", "text", "receivedAt"}


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8081", True), ("http://127.0.0.1", True), ("http://localhost.test", False)],
)
def test_allows_only_localhost_origins(dev_client, origin, is_allowed):
    response = dev_client.get("/dev/mail", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_creates_its_database_serves_and_stops_on_a_signal(unused_database_url, stop_signal):
    with start_dev_server(unused_database_url) as process:
        try:
            body = {"email": "owner@example.test", "code": "123456"}
            response = httpx2.post(
                f"{read_base_url(process)}/auth/verify", json=body, trust_env=False
            )
        finally:
            process.send_signal(stop_signal)
            _, output = process.communicate()

    assert get_error(response) == (400, "invalid_code")
    assert process.returncode == 0
    assert "Traceback" not in output


def test_names_a_connection_failure_in_one_line(database_url, closed_port):
    url = database_url.set(host="127.0.0.1", port=closed_port, password="hunter2")

    with start_dev_server(url) as process:
        _, output = process.communicate()

    [line] = output.splitlines()
    assert process.returncode == 1
    assert "Connection refused" in line
    assert "hunter2" not in line
