"""Loses the connection to PostgreSQL at each packet of an operation, the reply to COMMIT too."""

from itertools import count
from random import Random

import pytest
from pydantic import SecretStr
from sqlalchemy.exc import OperationalError

from dev.app import RELAXED_RATE_LIMITS
from tests.support.database import count_rows
from tests.support.feeds import Operator

SEED = 1
OPERATOR_TOKEN = "o" * 32
MAX_PUBLICATION_PACKET_STEP = 60


@pytest.fixture
def api(create_api, proxy_url):
    return create_api(
        database_url=proxy_url,
        rate_limits=RELAXED_RATE_LIMITS,
        operator_token=SecretStr(OPERATOR_TOKEN),
    )


@pytest.fixture
def interrupt_operation(database_proxy):
    """Returns the operation's result, and whether it needed more than `packet_count` packets."""

    def interrupt_operation(packet_count, operation, *arguments):
        database_proxy.stop_after(packet_count)
        result = operation(*arguments)
        was_interrupted = database_proxy.is_stopped
        database_proxy.start()
        assert was_interrupted or packet_count > 0, "The operation did not use the proxy"
        return result, was_interrupted

    return interrupt_operation


def test_an_interrupted_sign_in_creates_one_account(api, engine, interrupt_operation):
    for index in count():
        email = f"user{index}@example.test"
        code = api.request_code(email)

        response, was_interrupted = interrupt_operation(index, api.verify_code, code, email)

        assert response.status_code in (200, 503)
        assert api.get_license(api.sign_in(email))["status"] == "none"
        assert count_rows(engine, "account", "license") == [index + 1] * 2
        if not was_interrupted:
            break


def test_an_interrupted_activation_creates_one_device(api, interrupt_operation):
    for index in count():
        headers = api.sign_in(f"user{index}@example.test")

        response, was_interrupted = interrupt_operation(index, api.activate_device, headers)

        assert response.status_code in (200, 503)
        device = api.activate_device(headers).json()
        assert api.list_devices(headers) == [device]
        if not was_interrupted:
            break


def test_an_interrupted_redemption_does_not_lose_the_key(api, run_command, interrupt_operation):
    for index, key in enumerate(
        run_command("create-desktop-keys", "--count", "100").stdout.split()
    ):
        headers = api.sign_in(f"user{index}@example.test")

        response, was_interrupted = interrupt_operation(index, api.redeem_key, headers, key)

        assert response.status_code in (200, 503)
        assert api.redeem_key(headers, key).json()["status"] == "active"
        if not was_interrupted:
            break


def test_an_interrupted_upload_imports_all_entries_or_none(api, engine, interrupt_operation):
    def upload_feed(source):
        return api.client.post(
            "/operator/feeds",
            data={"source": source, "license": "MIT", "category": "adult"},
            files={"file": b"a.test\nb.test"},
            headers={"Authorization": f"Bearer {OPERATOR_TOKEN}"},
        )

    for index in count():
        response, was_interrupted = interrupt_operation(index, upload_feed, f"feed{index}")

        assert response.status_code in (200, 503)
        source_count, *row_counts = count_rows(
            engine, "feed_source", "pending_change", "feed_entry"
        )
        assert row_counts == [source_count, 2 * source_count]
        if not was_interrupted:
            break


def test_an_interrupted_publication_is_completed_by_the_next_one(
    operator, engine, proxy_engine, interrupt_operation
):
    def publish_through_proxy():
        try:
            return Operator(proxy_engine).publish_changes()
        except OperationalError:
            return None

    random = Random(SEED)
    packet_count = 0
    operator.import_files("feed", "host0.test")
    operator.publish_changes()
    for index in count(1):
        domains = [{f"host{index - 1}.test": 32}, {f"host{index}.test": 32}]
        operator.import_files("feed", f"host{index}.test")
        packet_count += random.randint(1, MAX_PUBLICATION_PACKET_STEP * index)

        _, was_interrupted = interrupt_operation(packet_count, publish_through_proxy)

        assert operator.read_payload().apply_to({})["domains"] in domains
        assert operator.publish_tables()["domains"] == domains[1]
        assert count_rows(engine, "threat_db") == [index + 1]
        if not was_interrupted:
            break


def test_an_interrupted_import_command_names_the_failure(
    run_command, proxy_url, interrupt_operation, monkeypatch, tmp_path
):
    monkeypatch.setenv("DATABASE_URL", proxy_url.render_as_string(hide_password=False))
    path = tmp_path / "list.txt"
    path.write_text("a.test")
    arguments = ["import-feed", str(path), "--source=feed", "--license=MIT", "--category=adult"]

    for index in count():
        result, was_interrupted = interrupt_operation(index, run_command, *arguments)

        assert result.exit_code == 0 or result.output.startswith("PostgreSQL failed: ")
        if not was_interrupted:
            break
