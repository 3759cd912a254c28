from contextlib import ExitStack

import pytest
from fastapi import WebSocketDisconnect

from parapet.accounts.jobs import expire_trials
from parapet.api.event_hub import MAX_SUBSCRIPTIONS_PER_ACCOUNT
from tests.support.api import EMAIL, OTHER_EMAIL
from tests.support.database import terminate_connections


@pytest.fixture
def connect_socket(create_api):
    """Connects to a second application, so that every event crosses PostgreSQL."""
    client = create_api().client
    with ExitStack() as stack:

        def connect_socket(headers=None):
            socket = stack.enter_context(client.websocket_connect("/events"))
            if headers is not None:
                socket.send_json({"token": headers["Authorization"].removeprefix("Bearer ")})
            return socket

        yield connect_socket


@pytest.fixture
def socket(device_headers, connect_socket):
    socket = connect_socket(device_headers)
    assert socket.receive_json()["type"] == "ready"
    return socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_announces_a_published_version(socket, publish_tables):
    version = publish_tables({"domains": {"bad.test": 1}}).version

    assert socket.receive_json() == {"type": "threat_db_published", "threatDbVersion": version}


def test_announces_an_activation(api, socket):
    api.activate_device(api.sign_in(), "second")

    assert socket.receive_json()["type"] == "devices_changed"


def test_announces_a_purchase(api, socket):
    api.record_purchase(api.sign_in())

    assert socket.receive_json()["type"] == "license_changed"


def test_announces_a_revocation(socket, run_command):
    run_command("revoke-license", EMAIL)

    assert socket.receive_json()["type"] == "license_changed"


def test_announces_the_end_of_the_trial(socket, job_context, clock):
    clock.advance(days=30)

    expire_trials(job_context)

    assert socket.receive_json()["type"] == "license_changed"


def test_does_not_announce_the_changes_of_another_account(api, socket):
    api.activate_device(api.sign_in(OTHER_EMAIL))
    api.record_purchase(api.sign_in())

    assert socket.receive_json()["type"] == "license_changed"


def test_closes_when_the_device_is_removed(api, socket):
    headers = api.sign_in()

    api.remove_device(headers, api.list_devices(headers)[0]["id"])

    assert receive_close_code(socket) == 4401


def test_closes_when_the_account_is_deleted(api, socket):
    api.client.delete("/account", headers=api.sign_in())

    assert receive_close_code(socket) == 4401


def test_refuses_an_invalid_token(connect_socket):
    assert receive_close_code(connect_socket({"Authorization": "Bearer a.b.c"})) == 4401


def test_refuses_a_session_without_a_device(api, connect_socket):
    assert receive_close_code(connect_socket(api.sign_in())) == 4401


@pytest.mark.parametrize("message", [{"text": "{"}, {"text": '{"token": 1}'}, {"bytes": b"{}"}])
def test_refuses_a_malformed_first_message(connect_socket, message):
    socket = connect_socket()

    socket.send({"type": "websocket.receive", **message})

    assert receive_close_code(socket) == 1008


def test_closes_a_socket_that_sends_no_token(connect_socket, monkeypatch):
    monkeypatch.setattr("parapet.api.routes.events.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert receive_close_code(connect_socket()) == 1008


def test_limits_the_sockets_of_an_account(device_headers, connect_socket):
    for _ in range(MAX_SUBSCRIPTIONS_PER_ACCOUNT):
        connect_socket(device_headers).receive_json()

    assert receive_close_code(connect_socket(device_headers)) == 1013


def test_resumes_after_the_database_connection_is_lost(api, socket, engine):
    terminate_connections(engine)
    assert socket.receive_json()["type"] == "ready"

    api.record_purchase(api.sign_in())

    assert socket.receive_json()["type"] == "license_changed"
