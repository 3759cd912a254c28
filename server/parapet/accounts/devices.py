from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.licenses import lock_license
from parapet.accounts.models import AuthSession, Device, DevicePlatform, License
from parapet.accounts.notifications import AccountChange, select_notification
from parapet.accounts.sessions import Principal
from parapet.errors import ErrorCode, ServiceError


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
    principal: Principal,
    *,
    installation_id: str,
    name: str,
    platform: DevicePlatform,
    now: datetime,
) -> Device:
    """Creates or updates the installation's device and binds the session to it."""
    account_license = await lock_license(database, principal.account_id)
    devices = await list_active_devices(database, principal.account_id)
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
        update(AuthSession)
        .where(col(AuthSession.id) == principal.session_id)
        .values(device_id=device.id)
    )
    if binding.rowcount == 0:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "The session was revoked during activation")
    await database.exec(select_notification(principal.account_id, AccountChange.DEVICES))
    await database.commit()
    return device


async def remove_device(database: AsyncSession, *, account_id: UUID, device_id: UUID) -> None:
    """Deactivates the device and revokes its sessions, so it cannot activate itself again."""
    account_license = await lock_license(database, account_id)
    device = await database.get(Device, device_id)
    if device is None or device.license_id != account_license.id:
        raise ServiceError(ErrorCode.NOT_FOUND, f"The account has no device with id {device_id}")
    device.active = False
    await database.exec(delete(AuthSession).where(col(AuthSession.device_id) == device_id))
    await database.exec(select_notification(account_id, AccountChange.DEVICES))
    await database.commit()


async def sign_out(database: AsyncSession, principal: Principal) -> None:
    """Revokes the session, and removes its device so that another one can be activated."""
    if principal.device_id is not None:
        await remove_device(
            database, account_id=principal.account_id, device_id=principal.device_id
        )
        return
    await database.exec(delete(AuthSession).where(col(AuthSession.id) == principal.session_id))
    await database.commit()
