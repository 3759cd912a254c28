from datetime import timedelta

from sqlmodel import col, delete, update

from parapet.accounts.models import (
    AuthSession,
    Device,
    License,
    LicenseStatus,
    OneTimeCode,
    RateLimitCounter,
)
from parapet.accounts.notifications import AccountChange, select_notification
from parapet.jobs import JobContext, PeriodicJob

REMOVED_DEVICE_RETENTION = timedelta(days=30)


def expire_trials(context: JobContext) -> None:
    """Marks the ended trials as expired and notifies their accounts."""
    now = context.clock()
    expired_licenses = (
        update(License)
        .where(col(License.status) == LicenseStatus.NONE, col(License.trial_ends_at) <= now)
        .values(status=LicenseStatus.EXPIRED)
        .returning(col(License.account_id))
        .cte()
    )
    with context.engine.begin() as connection:
        connection.execute(
            select_notification(expired_licenses.c.account_id, AccountChange.LICENSE)
        )


def prune_account_tables(context: JobContext) -> None:
    """Deletes expired codes, counters and sessions, and devices that were removed long ago."""
    now = context.clock()
    for statement in (
        delete(OneTimeCode).where(col(OneTimeCode.expires_at) <= now),
        delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now),
        delete(AuthSession).where(col(AuthSession.expires_at) <= now),
        delete(Device).where(
            ~col(Device.active), col(Device.last_seen) <= now - REMOVED_DEVICE_RETENTION
        ),
    ):
        # One transaction per table, so that no row stays locked during the scan of the next table.
        with context.engine.begin() as connection:
            connection.execute(statement)


JOBS = [
    PeriodicJob(expire_trials, timedelta(minutes=15)),
    PeriodicJob(prune_account_tables, timedelta(hours=1)),
]
