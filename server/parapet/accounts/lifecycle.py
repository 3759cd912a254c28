"""Creation and deletion of accounts."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.licenses import lock_license
from parapet.accounts.models import Account, License, OneTimeCode
from parapet.accounts.notifications import AccountChange, select_notification

TRIAL_PERIOD = timedelta(days=30)


async def get_or_create_account(database: AsyncSession, email: str, now: datetime) -> Account:
    """Returns the account, which cannot be deleted until the caller commits."""
    query = select(Account).where(Account.email == email).with_for_update(read=True, key_share=True)
    account = (await database.exec(query)).one_or_none()
    if account is None:
        account = Account(email=email, created_at=now)
        database.add(account)
        await database.flush()
        database.add(License(account_id=account.id, trial_ends_at=now + TRIAL_PERIOD))
    return account


async def delete_account(database: AsyncSession, *, account_id: UUID, email: str) -> None:
    """Deletes the account with its license, devices and sessions, and unbinds its entitlements."""
    await database.exec(delete(OneTimeCode).where(col(OneTimeCode.email) == email))
    await lock_license(database, account_id)
    await database.exec(delete(Account).where(col(Account.id) == account_id))
    await database.exec(select_notification(account_id, AccountChange.DEVICES))
    await database.commit()
