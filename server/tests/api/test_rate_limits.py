import pytest

from parapet.errors import ErrorCode, ServiceError
from tests.support.api import EMAIL, OTHER_EMAIL, WRONG_CODE, get_error

RATE_LIMITED = (429, "rate_limited")


def post_code_request(api, email=EMAIL):
    return api.client.post("/auth/code", json={"email": email})


def fail_attempts(api, attempt_count):
    return [api.verify_code(WRONG_CODE).status_code for _ in range(attempt_count)]


def exhaust_short_code_failures(create_api):
    for index in range(6):
        fail_attempts(create_api(f"198.51.100.{index}"), 5)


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


def test_four_clients_at_their_limits_do_not_block_the_owner(api, create_api, clock):
    other_clients = [create_api(f"198.51.100.{index}") for index in range(4)]
    for _ in range(2):
        clock.advance(minutes=15)
        for client in other_clients:
            fail_attempts(client, 6)
            for _ in range(11):
                post_code_request(client)

    assert api.list_devices(api.sign_in()) == []


def test_limits_the_mail_to_one_address_for_fifteen_minutes(api, create_api):
    for index in range(5):
        client = create_api(f"198.51.100.{index}")
        for _ in range(9):
            client.request_code()

    response = post_code_request(api)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_refuses_a_short_code_after_thirty_failures_of_all_clients(api, create_api):
    code = api.request_code()

    exhaust_short_code_failures(create_api)

    assert get_error(api.verify_code(code)) == (400, "invalid_code")


def test_a_long_code_signs_in_after_thirty_failures_of_all_clients(api, create_api):
    exhaust_short_code_failures(create_api)

    code = api.request_code()

    assert len(code) == 12
    assert api.verify_code(code).status_code == 200


def test_codes_are_short_again_a_day_after_the_failures(api, create_api, clock):
    exhaust_short_code_failures(create_api)
    clock.advance(days=1)

    assert len(api.request_code()) == 6


def test_a_long_code_allows_five_attempts(api):
    assert [api.verify_code("0" * 12).status_code for _ in range(6)] == [400] * 5 + [429]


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


def test_requests_during_an_smtp_outage_do_not_count(api, api_without_smtp):
    for _ in range(10):
        assert post_code_request(api_without_smtp).status_code == 503

    assert post_code_request(api).status_code == 204


def test_receipts_during_a_store_outage_do_not_count(api, create_api, device_headers):
    class UnavailableStore:
        async def verify_receipt(self, _receipt):
            raise ServiceError(ErrorCode.SERVICE_UNAVAILABLE, "The store is unavailable")

    failing_api = create_api(receipt_verifier=UnavailableStore())
    for _ in range(10):
        assert failing_api.record_purchase(device_headers).status_code == 503

    assert api.record_purchase(device_headers).status_code == 200


def test_limits_wrong_desktop_keys(api, device_headers, desktop_key):
    for _ in range(10):
        assert get_error(api.redeem_key(device_headers, "wrong")) == (400, "invalid_key")

    assert get_error(api.redeem_key(device_headers, desktop_key)) == RATE_LIMITED
