import pytest
from fastapi.testclient import TestClient

from tests.support.api import get_error
from tests.support.database import terminate_connections


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", rb'{"email": "a@example.test", "code": "\ud800"}'],
)
def test_a_malformed_body_is_an_invalid_request(api, content):
    response = api.client.post(
        "/auth/verify", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "content", [b" " * 20_000, iter([b" " * 10_000] * 2)], ids=["declared", "chunked"]
)
def test_refuses_a_body_over_the_size_limit(api, content):
    response = api.client.post("/auth/code", content=content)

    assert (response.status_code, response.text) == (413, "Content Too Large")


def test_an_unknown_path_is_not_found(api):
    assert get_error(api.client.get("/dev/mail")) == (404, "not_found")


def test_an_unsupported_method_lists_the_allowed_methods(api):
    response = api.client.get("/auth/code")

    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


def test_an_unexpected_exception_is_not_disclosed(create_api):
    def raise_error():
        raise RuntimeError("secret")

    client = TestClient(create_api(clock=raise_error).client.app, raise_server_exceptions=False)

    response = client.post("/auth/code", json={"email": "a@example.test"})

    assert get_error(response) == (500, "internal_error")
    assert "secret" not in response.text


def test_answers_503_when_postgresql_is_down(create_api, database_url, closed_port, device_headers):
    api = create_api(database_url=database_url.set(host="127.0.0.1", port=closed_port))

    assert get_error(api.verify_code("123456")) == (503, "service_unavailable")
    assert get_error(api.request_update(device_headers)) == (503, "service_unavailable")


def test_is_healthy_and_not_ready_when_postgresql_is_down(create_api, database_url, closed_port):
    api = create_api(database_url=database_url.set(host="127.0.0.1", port=closed_port))

    assert api.client.get("/health").status_code == 204
    assert api.client.get("/ready").status_code == 503


def test_is_ready_when_postgresql_answers(api):
    assert api.client.get("/ready").status_code == 204


def test_recovers_from_terminated_connections(api, engine):
    headers = api.sign_in()
    terminate_connections(engine)

    assert api.list_devices(headers) == []
