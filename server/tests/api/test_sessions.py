from uuid import uuid4

import pytest

from parapet.accounts.sessions import SESSION_LIFETIME
from tests.support.api import get_error

UNAUTHORIZED = (401, "unauthorized")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/devices"),
        ("POST", "/devices/activate"),
        ("DELETE", f"/devices/{uuid4()}"),
        ("GET", "/threatdb"),
    ],
    ids=["list", "activate", "remove", "threatdb"],
)
def test_requires_a_token(api, method, path):
    response = api.client.request(method, path)

    assert get_error(response) == UNAUTHORIZED
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize("authorization", ["Bearer", "Bearer a.b.c", "Basic YTpi", b"Bearer \xe9"])
def test_rejects_a_malformed_token(api, authorization):
    response = api.client.get("/devices", headers={"Authorization": authorization})

    assert get_error(response) == UNAUTHORIZED


def test_rejects_a_token_signed_with_another_key(api, create_api):
    headers = create_api(secret_key="other").sign_in()

    assert get_error(api.client.get("/devices", headers=headers)) == UNAUTHORIZED


def test_rejects_an_expired_session(api, clock):
    headers = api.sign_in()
    clock.advance(days=SESSION_LIFETIME.days)

    assert get_error(api.client.get("/devices", headers=headers)) == UNAUTHORIZED


def test_another_api_process_accepts_the_token(api, create_api):
    assert create_api().list_devices(api.sign_in()) == []
