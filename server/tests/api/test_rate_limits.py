import pytest

from tests.support.api import EMAIL, OTHER_EMAIL, WRONG_CODE, get_error

RATE_LIMITED = (429, "rate_limited")
STRANGER_HOST = "198.51.100.1"


def post_code_request(api, email=EMAIL):
    return api.client.post("/auth/code", json={"email": email})


def fail_attempts(api, attempt_count):
    return [api.verify_code(WRONG_CODE).status_code for _ in range(attempt_count)]


def test_refuses_the_eleventh_code_until_retry_after(api, clock, mail_sink):
    for _ in range(10):
        api.request_code()
    clock.advance(minutes=5)

    response = post_code_request(api)

    assert get_error(response) == RATE_LIMITED
    assert response.headers["Retry-After"] == "600"
    assert len(mail_sink.messages) == 10
    clock.advance(seconds=600)
    assert post_code_request(api).status_code == 204


def test_limits_the_addresses_that_one_client_mails(api):
    for index in range(100):
        api.request_code(f"user{index}@example.test")

    assert get_error(post_code_request(api)) == RATE_LIMITED


def test_a_new_code_does_not_reset_the_attempt_limit(api):
    fail_attempts(api, 5)

    assert get_error(api.verify_code(api.request_code())) == RATE_LIMITED


def test_successful_sign_ins_do_not_count_as_failures(api):
    for _ in range(6):
        api.sign_in()

    assert fail_attempts(api, 5) == [400] * 5


def test_processes_share_the_counters(api, create_api):
    fail_attempts(api, 5)

    assert fail_attempts(create_api(), 1) == [429]


def test_failures_for_one_address_do_not_block_another(api):
    fail_attempts(api, 5)

    assert api.list_devices(api.sign_in(OTHER_EMAIL)) == []


def test_a_persistent_stranger_does_not_lock_the_owner_out(api, create_api, clock):
    stranger = create_api(STRANGER_HOST)
    for _ in range(8):
        fail_attempts(stranger, 12)
        for _ in range(12):
            post_code_request(stranger)
        clock.advance(minutes=15)

    assert api.list_devices(api.sign_in()) == []


def test_limits_the_failures_of_all_clients_for_one_address(api, create_api):
    for index in range(6):
        fail_attempts(create_api(f"198.51.100.{index}"), 5)

    assert fail_attempts(api, 1) == [429]


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 400),
        ("198.51.100.1", "::ffff:198.51.100.1", 429),
        ("::ffff:198.51.100.1", "::ffff:198.51.100.2", 400),
    ],
)
def test_an_ipv6_prefix_is_one_client(create_api, first_host, second_host, expected_status):
    fail_attempts(create_api(first_host), 5)

    assert fail_attempts(create_api(second_host), 1) == [expected_status]


def test_requests_during_an_smtp_outage_neither_count_nor_replace_the_code(api, mail_sink):
    async def refuse_recipient(_server, _session, _envelope, _address, _options):
        return "451 Try again later"

    code = api.request_code()
    mail_sink.handle_RCPT = refuse_recipient
    assert {post_code_request(api).status_code for _ in range(12)} == {503}
    del mail_sink.handle_RCPT

    assert api.verify_code(code).status_code == 200
    assert post_code_request(api).status_code == 204


def test_limits_wrong_desktop_keys(api, device_headers, desktop_key):
    for _ in range(10):
        assert get_error(api.redeem_key(device_headers, "wrong")) == (400, "invalid_key")

    assert get_error(api.redeem_key(device_headers, desktop_key)) == RATE_LIMITED
