from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.support.api import get_error, run_concurrently


@pytest.fixture
def five_devices(api):
    return [api.activate_device(api.sign_in(), f"id-{index}").json() for index in range(5)]


def test_activates_a_device(api):
    headers = api.sign_in()

    device = api.activate_device(headers, name=" Küche 📺 ").json()

    assert device == {
        "id": ANY,
        "name": "Küche 📺",
        "platform": "phone",
        "lastSeen": "2027-01-10T06:00:00Z",
    }
    assert api.list_devices(headers) == [device]


def test_activating_an_installation_again_updates_its_device(api):
    first = api.activate_device(api.sign_in(), name="Old").json()
    headers = api.sign_in()

    second = api.activate_device(headers, name="New").json()

    assert second == first | {"name": "New"}
    assert api.list_devices(headers) == [second]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": ""},
        {"name": "   "},
        {"name": "a\x00b"},
        {"name": "a\nb"},
        {"name": "a" * 256},
        {"installation_id": ""},
        {"installation_id": "a\x00b"},
    ],
)
def test_rejects_invalid_activation_fields(api, fields):
    assert get_error(api.activate_device(api.sign_in(), **fields)) == (422, "invalid_request")


def test_refuses_a_sixth_device_and_lists_the_five(api, five_devices):
    response = api.activate_device(api.sign_in(), "sixth")

    assert get_error(response) == (409, "device_limit_reached")
    assert response.json()["devices"] == sorted(five_devices, key=lambda device: device["id"])


def test_an_active_installation_activates_at_the_limit(api, five_devices):
    assert api.activate_device(api.sign_in(), "id-0").json() == five_devices[0]


def test_a_session_without_a_device_removes_one_and_activates(api, five_devices):
    headers = api.sign_in()

    assert api.remove_device(headers, five_devices[0]["id"]).status_code == 204
    assert api.activate_device(headers, "sixth").status_code == 200


def test_a_removed_installation_is_subject_to_the_limit(api, five_devices):
    headers = api.sign_in()
    api.remove_device(headers, five_devices[0]["id"])
    api.activate_device(headers, "sixth")

    assert api.activate_device(api.sign_in(), "id-0").status_code == 409


def test_twenty_concurrent_activations_leave_five_devices(unlimited_api):
    api = unlimited_api
    sessions = [api.sign_in() for _ in range(20)]

    responses = run_concurrently(
        lambda headers: api.activate_device(headers, uuid4().hex), sessions
    )

    assert sorted(response.status_code for response in responses) == [200] * 5 + [409] * 15
    assert len(api.list_devices(sessions[0])) == 5


def test_removal_revokes_the_sessions_of_the_device(api, device_headers):
    [device] = api.list_devices(device_headers)

    api.remove_device(api.sign_in(), device["id"])

    assert get_error(api.request_update(device_headers)) == (401, "unauthorized")
    assert get_error(api.activate_device(device_headers)) == (401, "unauthorized")


def test_a_removed_installation_activates_after_a_new_sign_in(api, device_headers):
    [device] = api.list_devices(device_headers)
    api.remove_device(device_headers, device["id"])
    headers = api.sign_in()

    api.activate_device(headers)

    assert api.list_devices(headers) == [device]


def test_removal_is_idempotent(api, five_devices):
    headers = api.sign_in()
    api.remove_device(headers, five_devices[0]["id"])

    assert api.remove_device(headers, five_devices[0]["id"]).status_code == 204


def test_an_account_cannot_list_or_remove_the_device_of_another(api, device_headers):
    [device] = api.list_devices(device_headers)
    other_headers = api.sign_in("other@example.test")

    assert api.list_devices(other_headers) == []
    assert get_error(api.remove_device(other_headers, device["id"])) == (404, "not_found")
    assert api.list_devices(device_headers) == [device]


def test_a_request_updates_last_seen(api, device_headers, clock):
    clock.advance(hours=6)

    api.request_update(device_headers)

    assert api.list_devices(api.sign_in())[0]["lastSeen"] == "2027-01-10T12:00:00Z"
