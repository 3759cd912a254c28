import pytest

from tests.support.api import EMAIL, WRONG_CODE, get_error, run_concurrently

INVALID_CODE = (400, "invalid_code")


def test_mails_a_code_to_the_address(api, mail_sink):
    response = api.client.post("/auth/code", json={"email": EMAIL})

    assert response.status_code == 204
    [mail] = mail_sink.messages
    assert mail.to == EMAIL
    assert len(mail.find_code()) == 6


def test_exchanges_the_code_for_a_token(api):
    session = api.verify_code(api.request_code()).json()

    assert session["account"]["email"] == EMAIL
    assert api.list_devices({"Authorization": f"Bearer {session['token']}"}) == []


@pytest.mark.parametrize(
    ("typed_email", "expected_email"),
    [
        ("  Owner@Example.TEST\n", EMAIL),
        ("o'brien+tv@example.test", "o'brien+tv@example.test"),
        ("owner@Bücher.test", "owner@xn--bcher-kva.test"),
    ],
)
def test_spellings_of_an_address_share_one_account(api, mail_sink, typed_email, expected_email):
    first = api.verify_code(api.request_code(typed_email), expected_email).json()
    second = api.verify_code(api.request_code(expected_email), typed_email).json()

    assert first["account"] == second["account"]
    assert {mail.to for mail in mail_sink.messages} == {expected_email}


@pytest.mark.parametrize(
    "email",
    ["", "owner", "a b@example.test", "a@example.test\r\nBcc: b@example.test", "a" * 300, 7, None],
)
def test_rejects_a_malformed_address(api, mail_sink, email):
    response = api.client.post("/auth/code", json={"email": email})

    assert get_error(response) == (422, "invalid_request")
    assert "email" in response.json()["message"]
    assert not mail_sink.messages


@pytest.mark.parametrize("template", [" {}{}\n", "{} {}", "{}-{}"])
def test_ignores_separators_in_the_code(api, template):
    code = api.request_code()

    assert api.verify_code(template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "abcdef", "\x00"])
def test_rejects_a_malformed_code(api, code):
    api.request_code()

    assert get_error(api.verify_code(code)) == INVALID_CODE


def test_rejects_the_code_of_another_address(api):
    assert get_error(api.verify_code(api.request_code(), "other@example.test")) == INVALID_CODE


def test_a_new_code_replaces_the_previous_code(api, monkeypatch):
    numbers = iter([42, 43])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    api.request_code()
    api.request_code()

    assert get_error(api.verify_code("000042")) == INVALID_CODE
    assert api.verify_code("000043").status_code == 200


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_a_code_expires_after_ten_minutes(api, clock, age_seconds, expected_status):
    code = api.request_code()
    clock.advance(seconds=age_seconds)

    assert api.verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 429)])
def test_a_code_allows_five_attempts(api, failure_count, expected_status):
    code = api.request_code()
    for _ in range(failure_count):
        assert get_error(api.verify_code(WRONG_CODE)) == INVALID_CODE

    assert api.verify_code(code).status_code == expected_status


def test_concurrent_requests_redeem_a_code_once(api):
    responses = run_concurrently(api.verify_code, [api.request_code()] * 20)

    assert [response.status_code for response in responses].count(200) == 1


def test_concurrent_requests_get_five_attempts_in_total(api):
    responses = run_concurrently(api.verify_code, [WRONG_CODE] * 20)

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 15


def test_a_code_survives_the_requests_of_other_clients(api, create_api, clock):
    code = api.request_code()
    for client_host in ("198.51.100.1", "198.51.100.2"):
        clock.advance(seconds=1)
        create_api(client_host).request_code()

    assert api.verify_code(code).status_code == 200


def test_accepts_a_code_after_the_client_changed_its_network(api, create_api):
    assert create_api("198.51.100.1").verify_code(api.request_code()).status_code == 200


def test_responses_do_not_reveal_whether_an_account_exists(api):
    api.sign_in()

    def collect_responses(email):
        responses = [api.client.post("/auth/code", json={"email": email})]
        responses += [api.verify_code(WRONG_CODE, email) for _ in range(6)]
        return [(response.status_code, response.headers, response.text) for response in responses]

    assert collect_responses(EMAIL) == collect_responses("unknown@example.test")


def test_logs_neither_code_nor_token(api, caplog):
    caplog.set_level("DEBUG", "parapet")
    code = api.request_code()
    token = api.verify_code(code).json()["token"]

    api.list_devices({"Authorization": f"Bearer {token}"})

    assert code not in caplog.text
    assert token not in caplog.text


def test_the_stored_hash_depends_on_the_secret_key(api, create_api):
    code = api.request_code()

    assert get_error(create_api(secret_key="other").verify_code(code)) == INVALID_CODE


def test_answers_503_when_smtp_is_down(api_without_smtp):
    response = api_without_smtp.client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")


def test_a_request_during_an_smtp_outage_keeps_the_previous_code(api, api_without_smtp):
    code = api.request_code()

    api_without_smtp.client.post("/auth/code", json={"email": EMAIL})

    assert api.verify_code(code).status_code == 200


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 No such user", (422, "invalid_request")),
        ("451 Try again later", (503, "service_unavailable")),
    ],
)
def test_reports_a_recipient_that_smtp_refuses(api, mail_sink, reply, expected_error):
    async def refuse_recipient(_server, _session, _envelope, _address, _options):
        return reply

    mail_sink.handle_RCPT = refuse_recipient

    assert get_error(api.client.post("/auth/code", json={"email": EMAIL})) == expected_error
