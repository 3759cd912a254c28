"""Sends generated valid and invalid requests, and checks the responses against the schema."""

import socket
from threading import Thread

import pytest
import schemathesis
import uvicorn
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from dev.app import RELAXED_RATE_LIMITS
from parapet.api.app import create_api, create_app

CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(create_api().openapi())


@pytest.fixture
def base_url(engine, mailer, clock, publish_tables):
    """The address of a real HTTP server on loopback."""
    publish_tables({"domains": {"bad.test": 1}})
    app = create_app(
        database_url=engine.url,
        mailer=mailer,
        clock=clock,
        secret_key="test",
        rate_limits=RELAXED_RATE_LIMITS,
    )
    server = uvicorn.Server(uvicorn.Config(app, log_level="error"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@schema.parametrize()
@settings(
    max_examples=30,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_responses_conform_to_the_schema(case, base_url, device_headers):
    case.call_and_validate(base_url=base_url, headers=device_headers, checks=CHECKS)
