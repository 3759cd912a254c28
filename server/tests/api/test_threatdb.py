from datetime import timedelta

import pytest

from tests.support.api import get_error

FIRST_TABLES = {"domains": {"kept.test": 1, "changed.test": 2, "removed.test": 4}}
SECOND_TABLES = {"domains": {"kept.test": 1, "changed.test": 34, "added.test": 8}}


@pytest.fixture
def first_release(publish_tables):
    return publish_tables(FIRST_TABLES)


@pytest.fixture
def newest_release(publish_tables, first_release, clock):
    clock.now = first_release.released_at + timedelta(hours=6)
    return publish_tables(SECOND_TABLES)


def test_declares_the_type_and_size_of_a_payload(api, device_headers, newest_release):
    response = api.request_update(device_headers)

    assert response.headers["Content-Type"] == "application/octet-stream"
    assert int(response.headers["Content-Length"]) == len(response.content)
    assert len(response.content) == newest_release.size_bytes


@pytest.mark.parametrize("from_version", [None, 0, -1, 3, 10**30])
def test_sends_a_snapshot_for_an_absent_or_unknown_version(
    api, device_headers, newest_release, from_version
):
    payload = api.download_update(device_headers, from_version)

    assert payload.manifest["fromVersion"] is None
    assert payload.manifest["version"] == newest_release.version
    assert payload.apply_to({}) == SECOND_TABLES


@pytest.mark.usefixtures("newest_release")
def test_sends_only_the_changes_for_an_earlier_version(api, device_headers, first_release):
    payload = api.download_update(device_headers, first_release.version)

    assert payload.manifest["format"] == 1
    assert payload.manifest["fromVersion"] == first_release.version
    assert payload.manifest["releasedAt"] == "2027-01-10T12:00:00Z"
    assert payload.chunks == [["removed.test"], {"added.test": 8, "changed.test": 34}]


def test_answers_304_for_the_newest_version(api, device_headers, newest_release):
    response = api.request_update(device_headers, newest_release.version)

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.usefixtures("newest_release")
def test_requires_an_active_device(api):
    assert get_error(api.request_update(api.sign_in())) == (401, "unauthorized")


def test_rejects_a_version_that_is_not_an_integer(api, device_headers):
    assert get_error(api.request_update(device_headers, "latest")) == (422, "invalid_request")


def test_answers_503_before_the_first_publication(api, device_headers):
    assert get_error(api.request_update(device_headers)) == (503, "service_unavailable")
