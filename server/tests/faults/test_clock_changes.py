"""The server's clock is set forward and back."""

import pytest

from parapet.accounts.jobs import expire_trials
from tests.support.api import WRONG_CODE, get_error

OFFSET_DAYS = 365


def test_a_trial_that_expired_by_a_wrong_clock_resumes(api, device_headers, job_context, clock):
    clock.advance(days=OFFSET_DAYS)
    expire_trials(job_context)

    clock.advance(days=-OFFSET_DAYS)

    assert api.get_license(device_headers)["status"] == "none"


@pytest.mark.parametrize("offset_days", [OFFSET_DAYS, -OFFSET_DAYS])
def test_a_license_does_not_depend_on_the_clock(api, desktop_key, job_context, clock, offset_days):
    api.redeem_key(api.sign_in(), desktop_key)

    clock.advance(days=offset_days)
    expire_trials(job_context)

    assert api.get_license(api.sign_in())["status"] == "active"


def test_setting_the_clock_back_does_not_extend_a_code(api, clock):
    code = api.request_code()

    clock.advance(days=-OFFSET_DAYS)

    assert get_error(api.verify_code(code)) == (400, "invalid_code")


@pytest.mark.parametrize(
    ("offset", "expected_status"), [({"days": -OFFSET_DAYS}, 400), ({"minutes": -1}, 429)]
)
def test_a_rate_limit_survives_clock_skew_only(api, clock, offset, expected_status):
    for _ in range(5):
        api.verify_code(WRONG_CODE)

    clock.advance(**offset)

    assert api.verify_code(WRONG_CODE).status_code == expected_status


def test_a_request_corrects_a_last_seen_time_in_the_future(api, device_headers, clock):
    clock.advance(days=-OFFSET_DAYS)

    assert api.list_devices(device_headers)[0]["lastSeen"] == "2026-01-10T06:00:00Z"


def test_serves_a_delta_between_versions_above_32_bits(api, publish_tables, clock):
    clock.advance(days=100 * OFFSET_DAYS)
    version = publish_tables({"domains": {"a.test": 1}}).version
    publish_tables({"domains": {"b.test": 1}})
    headers = api.sign_in()
    api.activate_device(headers)

    assert api.download_update(headers, version).chunks == [["a.test"], {"b.test": 1}]


def test_versions_ascend_after_the_clock_was_set_back(publish_tables, clock):
    version = publish_tables({"domains": {"a.test": 1}}).version

    clock.advance(days=-OFFSET_DAYS)

    assert publish_tables({"domains": {"b.test": 1}}).version > version
