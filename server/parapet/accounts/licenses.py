import hashlib
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.desktop_keys import hash_desktop_key
from parapet.accounts.models import Account, Entitlement, License, LicenseSource, LicenseStatus
from parapet.accounts.notifications import AccountChange, select_notification
from parapet.errors import ErrorCode, ServiceError

STATUSES_WITH_UPDATES = (LicenseStatus.NONE, LicenseStatus.ACTIVE)


def get_current_status(
    stored_status: LicenseStatus, trial_ends_at: datetime, now: datetime
) -> LicenseStatus:
    """`now` decides a trial: the job that stores its expiry can be late or have a wrong clock."""
    if stored_status in (LicenseStatus.NONE, LicenseStatus.EXPIRED):
        return LicenseStatus.EXPIRED if trial_ends_at <= now else LicenseStatus.NONE
    return stored_status


async def get_license(database: AsyncSession, account_id: UUID) -> License:
    result = await database.exec(select(License).where(License.account_id == account_id))
    return _require_license(result.one_or_none())


async def lock_license(database: AsyncSession, account_id: UUID) -> License:
    """Serializes the changes to an account's license and devices until the transaction ends."""
    result = await database.exec(
        select(License).where(License.account_id == account_id).with_for_update()
    )
    return _require_license(result.one_or_none())


async def redeem_desktop_key(
    database: AsyncSession, *, account_id: UUID, key: str, now: datetime
) -> License:
    """Binds the key to the account. Idempotent. The caller commits."""
    account_license = await lock_license(database, account_id)
    primary_key = (LicenseSource.DESKTOP_KEY, hash_desktop_key(key))
    entitlement = await database.get(Entitlement, primary_key, with_for_update=True)
    if entitlement is None:
        raise ServiceError(ErrorCode.INVALID_KEY, "key is not a desktop key")
    if account_license.status is LicenseStatus.ACTIVE and entitlement.license_id is None:
        raise ServiceError(
            ErrorCode.ALREADY_LICENSED, "The account has a license, so key was left unused"
        )
    await _bind_entitlement(database, entitlement, account_license, now)
    return account_license


async def record_purchase(
    database: AsyncSession, *, account_id: UUID, purchase_id: str, now: datetime
) -> License:
    """Binds a purchase that the store confirmed to the account. Idempotent. The caller commits."""
    account_license = await lock_license(database, account_id)
    primary_key = {
        "source": LicenseSource.STORE,
        "identifier_hash": hashlib.sha256(purchase_id.encode()).digest(),
    }
    await database.exec(
        insert(Entitlement).values(created_at=now, **primary_key).on_conflict_do_nothing()
    )
    entitlement = await database.get_one(Entitlement, primary_key, with_for_update=True)
    await _bind_entitlement(database, entitlement, account_license, now)
    return account_license


def revoke_license(database: Session, email: str) -> bool:
    """Revokes the license and its entitlements; False if `email` has no account.

    The caller commits.
    """
    account_license = database.exec(
        select(License).join(Account).where(Account.email == email).with_for_update(of=License)
    ).one_or_none()
    if account_license is None:
        return False
    account_license.status = LicenseStatus.REVOKED
    database.exec(
        update(Entitlement)
        .where(col(Entitlement.license_id) == account_license.id)
        .values(is_revoked=True)
    )
    database.exec(select_notification(account_license.account_id, AccountChange.LICENSE))
    return True


async def _bind_entitlement(
    database: AsyncSession, entitlement: Entitlement, account_license: License, now: datetime
) -> None:
    if entitlement.is_revoked:
        raise ServiceError(ErrorCode.ENTITLEMENT_REVOKED, "The key or purchase was revoked")
    if entitlement.license_id not in (None, account_license.id):
        raise ServiceError(
            ErrorCode.ENTITLEMENT_IN_USE, "The key or purchase belongs to another account"
        )
    entitlement.license_id = account_license.id
    if account_license.status is not LicenseStatus.ACTIVE:
        account_license.status = LicenseStatus.ACTIVE
        account_license.source = entitlement.source
        account_license.purchased_at = now
        await database.exec(select_notification(account_license.account_id, AccountChange.LICENSE))


def _require_license(account_license: License | None) -> License:
    if account_license is None:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "The account was deleted during the request")
    return account_license
