import pytest
from sqlalchemy import text

from tests.support.api import EMAIL, OTHER_EMAIL, get_error, run_concurrently

LICENSE_REQUIRED = (403, "license_required")


@pytest.fixture
def version(publish_tables):
    return publish_tables({"domains": {"bad.test": 1}}).version


def test_a_new_account_has_a_trial(api, device_headers):
    assert api.get_license(device_headers) == {
        "status": "none",
        "source": None,
        "maxDevices": 5,
        "purchasedAt": None,
        "trialEndsAt": "2027-02-09T06:00:00Z",
    }


def test_updates_stop_when_the_trial_ends(api, device_headers, version, clock):
    clock.advance(days=30, seconds=-1)
    assert api.request_update(device_headers, version).status_code == 304

    clock.advance(seconds=1)

    assert get_error(api.request_update(device_headers, version)) == LICENSE_REQUIRED
    assert get_error(api.request_update(device_headers)) == LICENSE_REQUIRED
    assert api.get_license(device_headers)["status"] == "expired"


def test_a_desktop_key_resumes_updates(api, device_headers, desktop_key, version, clock):
    clock.advance(days=31)

    account_license = api.redeem_key(device_headers, desktop_key).json()

    assert (account_license["status"], account_license["source"]) == ("active", "desktop_key")
    assert api.request_update(device_headers, version).status_code == 304


@pytest.mark.parametrize(
    "retype_key",
    [
        str.lower,
        lambda key: key.replace("-", ""),
        lambda key: f" {key.replace('-', ' ')}\n",
        lambda key: f"\u200e{key.replace('-', chr(0x2013))}",
        lambda key: key.replace("0", "O").replace("1", "l"),
        lambda key: "".join(chr(ord(character) + 0xFEE0) for character in key),
    ],
    ids=["lower case", "no dashes", "spaces", "en dashes", "similar letters", "full width"],
)
def test_ignores_the_case_and_separators_of_a_key(api, device_headers, desktop_key, retype_key):
    assert api.redeem_key(device_headers, retype_key(desktop_key)).status_code == 200


@pytest.mark.parametrize("key", ["", "AAAAA-AAAAA-AAAAA-AAAAA", "\x00"])
def test_rejects_an_unknown_key(api, device_headers, key):
    assert get_error(api.redeem_key(device_headers, key)) == (400, "invalid_key")


def test_stores_only_the_hash_of_a_key(engine, desktop_key):
    with engine.connect() as connection:
        row = connection.execute(text("SELECT * FROM entitlement")).one()

    assert desktop_key[-5:] not in repr(row)


def test_redeeming_a_key_again_changes_nothing(api, device_headers, desktop_key, clock):
    first = api.redeem_key(device_headers, desktop_key).json()
    clock.advance(days=1)

    assert api.redeem_key(device_headers, desktop_key).json() == first


def test_concurrent_accounts_bind_a_key_once(api, desktop_key):
    sessions = [api.sign_in(f"user{index}@example.test") for index in range(10)]

    responses = run_concurrently(lambda headers: api.redeem_key(headers, desktop_key), sessions)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9


def test_a_licensed_account_leaves_a_key_unused(api, device_headers, desktop_key):
    api.record_purchase(device_headers)

    assert get_error(api.redeem_key(device_headers, desktop_key)) == (409, "already_licensed")
    assert api.redeem_key(api.sign_in(OTHER_EMAIL), desktop_key).status_code == 200


def test_a_confirmed_receipt_grants_a_license(api, device_headers):
    account_license = api.record_purchase(device_headers).json()

    assert (account_license["status"], account_license["source"]) == ("active", "store")
    assert api.record_purchase(device_headers).json() == account_license


def test_an_unconfirmed_receipt_grants_nothing(api, device_headers):
    assert get_error(api.record_purchase(device_headers, "paid")) == (400, "invalid_receipt")
    assert api.get_license(device_headers)["status"] == "none"


def test_no_receipt_is_accepted_without_a_verifier(create_api, device_headers):
    response = create_api(receipt_verifier=None).record_purchase(device_headers)

    assert get_error(response) == (400, "invalid_receipt")


def test_a_purchase_licenses_one_account(api, device_headers):
    api.record_purchase(device_headers)

    assert get_error(api.record_purchase(api.sign_in(OTHER_EMAIL))) == (409, "entitlement_in_use")


def test_revocation_stops_updates(api, device_headers, run_command, version):
    api.record_purchase(device_headers)

    run_command("revoke-license", f" {EMAIL.upper()}")

    assert get_error(api.request_update(device_headers, version)) == LICENSE_REQUIRED


def test_revocation_invalidates_the_purchase(api, device_headers, run_command):
    api.record_purchase(device_headers)

    run_command("revoke-license", EMAIL)

    assert get_error(api.record_purchase(device_headers)) == (409, "entitlement_revoked")


def test_a_new_key_licenses_a_revoked_account(api, device_headers, run_command, desktop_key):
    run_command("revoke-license", EMAIL)

    assert api.redeem_key(device_headers, desktop_key).json()["status"] == "active"


def test_revoking_an_unknown_address_fails(run_command):
    result = run_command("revoke-license", EMAIL)

    assert (result.exit_code, result.output) == (1, f"No account has the address {EMAIL}\n")


def test_creates_the_requested_number_of_keys(run_command):
    assert len(set(run_command("create-desktop-keys", "--count", "50").stdout.split())) == 50
