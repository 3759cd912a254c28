from tests.support.api import EMAIL, OTHER_EMAIL, get_error, run_concurrently
from tests.support.database import count_rows


def delete_account(api, headers):
    return api.client.delete("/account", headers=headers)


def test_deletion_leaves_no_row_of_the_account(api, device_headers, engine):
    api.request_code()

    assert delete_account(api, device_headers).status_code == 204

    tables = ("account", "license", "device", "auth_session", "one_time_code")
    assert count_rows(engine, *tables) == [0] * len(tables)


def test_deletion_keeps_other_accounts(api, device_headers):
    delete_account(api, api.sign_in(OTHER_EMAIL))

    assert len(api.list_devices(device_headers)) == 1


def test_the_key_of_a_deleted_account_licenses_another(api, device_headers, desktop_key):
    api.redeem_key(device_headers, desktop_key)

    delete_account(api, device_headers)

    assert api.redeem_key(api.sign_in(OTHER_EMAIL), desktop_key).status_code == 200


def test_deletion_does_not_undo_a_revocation(api, device_headers, desktop_key, run_command):
    api.redeem_key(device_headers, desktop_key)
    run_command("revoke-license", EMAIL)

    delete_account(api, device_headers)

    assert get_error(api.redeem_key(api.sign_in(), desktop_key)) == (409, "entitlement_revoked")


def test_requests_that_overlap_a_deletion_succeed_or_are_unauthorized(api, device_headers):
    requests = [
        lambda: api.activate_device(device_headers),
        lambda: api.record_purchase(device_headers),
        lambda: delete_account(api, device_headers),
    ]

    responses = run_concurrently(lambda send_request: send_request(), requests * 5)

    assert {response.status_code for response in responses} <= {200, 204, 401}
