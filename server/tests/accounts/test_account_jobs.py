from sqlalchemy import text

from parapet.accounts.jobs import expire_trials, prune_account_tables
from tests.support.api import OTHER_EMAIL
from tests.support.database import count_rows

PRUNED_TABLES = ("one_time_code", "rate_limit_counter", "auth_session", "device")


def test_expires_only_the_trials_that_have_ended(api, engine, job_context, clock):
    api.sign_in()
    api.record_purchase(api.sign_in(OTHER_EMAIL))
    clock.advance(days=3650)
    api.sign_in("new@example.test")

    expire_trials(job_context)

    with engine.connect() as connection:
        statuses = connection.scalars(text("SELECT status FROM license ORDER BY 1")).all()
    assert statuses == ["active", "expired", "none"]


def test_prunes_expired_rows_and_keeps_active_devices(
    api, device_headers, engine, job_context, clock
):
    api.remove_device(device_headers, api.activate_device(api.sign_in(), "removed").json()["id"])
    api.request_code()
    clock.advance(days=90)

    prune_account_tables(job_context)

    assert count_rows(engine, *PRUNED_TABLES) == [0, 0, 0, 1]


def test_pruning_keeps_current_rows(api, engine, job_context):
    api.activate_device(api.sign_in())
    api.request_code()
    expected_counts = count_rows(engine, *PRUNED_TABLES)

    prune_account_tables(job_context)

    assert count_rows(engine, *PRUNED_TABLES) == expected_counts
