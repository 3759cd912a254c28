from uuid import UUID

import jwt
import pytest

from parapet.accounts.sessions import SESSION_LIFETIME
from tests.support.api import get_error, run_concurrently

UNAUTHORIZED = (401, "unauthorized")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/devices"),
        ("POST", "/devices/activate"),
        ("DELETE", f"/devices/{UUID(int=1)}"),
        ("GET", "/threatdb"),
        ("GET", "/license"),
        ("POST", "/license/desktop-key"),
        ("POST", "/license/purchase"),
        ("POST", "/auth/sign-out"),
        ("POST", "/auth/pin-reset/code"),
        ("POST", "/auth/pin-reset/verify"),
        ("DELETE", "/account"),
    ],
)
def test_requires_a_token(api, method, path):
    response = api.client.request(method, path)

    assert get_error(response) == UNAUTHORIZED
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize("authorization", ["Bearer", "Bearer a.b.c", "Basic YTpi", b"Bearer \xe9"])
def test_rejects_a_malformed_token(api, authorization):
    response = api.client.get("/devices", headers={"Authorization": authorization})

    assert get_error(response) == UNAUTHORIZED


def test_rejects_a_token_issued_with_another_secret_key(api, create_api):
    headers = create_api(secret_key="other").sign_in()

    assert get_error(api.client.get("/devices", headers=headers)) == UNAUTHORIZED


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret(b"k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_rejects_the_claims_of_a_session_with_another_signature(api, key, algorithm):
    token = api.verify_code(api.request_code()).json()["token"]
    claims = jwt.decode(token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert get_error(api.client.get("/devices", headers=headers)) == UNAUTHORIZED


def test_rejects_an_expired_session(api, clock):
    headers = api.sign_in()
    clock.advance(days=SESSION_LIFETIME.days)

    assert get_error(api.client.get("/devices", headers=headers)) == UNAUTHORIZED


def test_a_session_in_use_never_expires(api, device_headers, clock):
    for _ in range(20):
        clock.advance(days=80)

        assert api.client.get("/devices", headers=device_headers).status_code == 200


def test_concurrent_requests_are_answered_for_their_own_accounts(api):
    names = [f"user{index}" for index in range(20)]
    sessions = [api.sign_in(f"{name}@example.test") for name in names]
    for headers, name in zip(sessions, names, strict=True):
        api.activate_device(headers, name=name)

    device_lists = run_concurrently(api.list_devices, sessions)

    assert [device["name"] for [device] in device_lists] == names


def test_sign_out_revokes_the_token_and_removes_the_device(api, device_headers):
    assert api.client.post("/auth/sign-out", headers=device_headers).status_code == 204

    assert get_error(api.client.get("/devices", headers=device_headers)) == UNAUTHORIZED
    assert api.list_devices(api.sign_in()) == []


def test_sign_out_without_a_device_revokes_only_that_session(api, device_headers):
    headers = api.sign_in()

    api.client.post("/auth/sign-out", headers=headers)

    assert get_error(api.client.get("/devices", headers=headers)) == UNAUTHORIZED
    assert len(api.list_devices(device_headers)) == 1


def test_another_api_process_accepts_the_token(api, create_api):
    assert create_api().list_devices(api.sign_in()) == []
