from tests.support.api import EMAIL, OTHER_EMAIL, WRONG_CODE, get_error
from tests.support.database import count_rows

INVALID_CODE = (400, "invalid_code")


def test_the_mail_states_the_purpose_of_the_code(api, device_headers, mail_sink):
    api.request_pin_reset_code(device_headers)

    assert mail_sink.messages[0].to == EMAIL
    assert "resets the parental PIN on that device after 24 hours" in mail_sink.messages[0].text


def test_returns_the_account_and_the_server_time(api):
    session = api.verify_code(api.request_code()).json()
    headers = {"Authorization": f"Bearer {session['token']}"}

    response = api.verify_pin_reset_code(headers, api.request_pin_reset_code(headers))

    assert response.json() == {
        "accountId": session["account"]["id"],
        "serverTime": "2027-01-10T06:00:00Z",
    }


def test_a_reset_creates_no_session(api, device_headers, engine):
    api.verify_pin_reset_code(device_headers, api.request_pin_reset_code(device_headers))

    assert count_rows(engine, "auth_session") == [1]


def test_a_code_works_once(api, device_headers):
    code = api.request_pin_reset_code(device_headers)
    api.verify_pin_reset_code(device_headers, code)

    assert get_error(api.verify_pin_reset_code(device_headers, code)) == INVALID_CODE


def test_a_reset_code_does_not_sign_in(api, device_headers):
    assert get_error(api.verify_code(api.request_pin_reset_code(device_headers))) == INVALID_CODE


def test_a_sign_in_code_does_not_reset_the_pin(api, device_headers):
    assert get_error(api.verify_pin_reset_code(device_headers, api.request_code())) == INVALID_CODE


def test_rejects_the_code_of_another_account(api, device_headers):
    code = api.request_pin_reset_code(api.sign_in(OTHER_EMAIL))

    assert get_error(api.verify_pin_reset_code(device_headers, code)) == INVALID_CODE


def test_allows_five_attempts(api, device_headers):
    code = api.request_pin_reset_code(device_headers)
    for _ in range(5):
        api.verify_pin_reset_code(device_headers, WRONG_CODE)

    assert get_error(api.verify_pin_reset_code(device_headers, code)) == (429, "rate_limited")
