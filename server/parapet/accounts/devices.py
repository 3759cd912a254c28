from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.models import AuthSession, Device, DevicePlatform, License
from parapet.errors import ErrorCode, ServiceError

# Repeated requests within this interval write nothing.
LAST_SEEN_RESOLUTION = timedelta(minutes=15)


class DeviceLimitError(ServiceError):
    def __init__(self, devices: Sequence[Device], max_devices: int) -> None:
        super().__init__(
            ErrorCode.DEVICE_LIMIT_REACHED, f"The license allows {max_devices} active devices"
        )
        self.devices = devices


async def list_active_devices(database: AsyncSession, account_id: UUID) -> Sequence[Device]:
    """Returns the account's active devices, the most recently seen first."""
    result = await database.exec(
        select(Device)
        .join(License)
        .where(License.account_id == account_id, Device.active)
        .order_by(col(Device.last_seen).desc(), col(Device.name), col(Device.id))
    )
    return result.all()


async def activate_device(
    database: AsyncSession,
    session: AuthSession,
    *,
    installation_id: str,
    name: str,
    platform: DevicePlatform,
    now: datetime,
) -> Device:
    """Creates or updates the installation's device and binds `session` to it."""
    account_license = await _lock_license(database, session.account_id)
    devices = await list_active_devices(database, session.account_id)
    is_active = any(device.installation_id == installation_id for device in devices)
    if not is_active and len(devices) >= account_license.max_devices:
        raise DeviceLimitError(devices, account_license.max_devices)

    values = {"name": name, "platform": platform, "last_seen": now, "active": True}
    result = await database.exec(
        insert(Device)
        .values(license_id=account_license.id, installation_id=installation_id, **values)
        .on_conflict_do_update(index_elements=["license_id", "installation_id"], set_=values)
        .returning(Device),
        execution_options={"populate_existing": True},
    )
    device: Device = result.scalar_one()
    binding = await database.exec(
        update(AuthSession).where(col(AuthSession.id) == session.id).values(device_id=device.id)
    )
    if binding.rowcount == 0:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "The session was revoked during activation")
    await database.commit()
    return device


async def remove_device(database: AsyncSession, *, account_id: UUID, device_id: UUID) -> None:
    """Deactivates the device and revokes its sessions, so it cannot activate itself again."""
    account_license = await _lock_license(database, account_id)
    device = await database.get(Device, device_id)
    if device is None or device.license_id != account_license.id:
        raise ServiceError(ErrorCode.NOT_FOUND, f"The account has no device with id {device_id}")
    device.active = False
    await database.exec(delete(AuthSession).where(col(AuthSession.device_id) == device_id))
    await database.commit()


async def update_last_seen(database: AsyncSession, device: Device, now: datetime) -> None:
    if now - device.last_seen >= LAST_SEEN_RESOLUTION:
        device.last_seen = now
        await database.commit()


async def _lock_license(database: AsyncSession, account_id: UUID) -> License:
    """Serializes the changes to an account's devices until the transaction ends."""
    result = await database.exec(
        select(License).where(License.account_id == account_id).with_for_update()
    )
    return result.one()
