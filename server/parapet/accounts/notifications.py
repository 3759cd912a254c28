"""Announces an account's changes to every API process. PostgreSQL delivers them on commit."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import func, select
from sqlmodel.sql.expression import SelectOfScalar

ACCOUNT_CHANNEL = "account_changed"


class AccountChange(StrEnum):
    DEVICES = "devices_changed"
    LICENSE = "license_changed"


def select_notification(
    account_id: UUID | ColumnElement[UUID], change: AccountChange
) -> SelectOfScalar[None]:
    """Returns a statement that notifies once, or once per row if `account_id` is a column."""
    return select(func.pg_notify(ACCOUNT_CHANNEL, func.concat(account_id, f" {change}")))


def parse_notification(payload: str) -> tuple[UUID, AccountChange]:
    account_id, change = payload.split()
    return UUID(account_id), AccountChange(change)
