from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, UniqueConstraint

from parapet.database import Table, create_enum_type

DEFAULT_MAX_DEVICES = 5


class LicenseSource(StrEnum):
    STORE = "store"
    DESKTOP_KEY = "desktop_key"


class LicenseStatus(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    REVOKED = "revoked"


class DevicePlatform(StrEnum):
    PHONE = "phone"
    TV = "tv"


class Account(Table, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    created_at: datetime


class License(Table, table=True):
    """Every account has one. `source` and `purchased_at` are null until a purchase."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", unique=True)
    source: LicenseSource | None = Field(default=None, sa_type=create_enum_type(LicenseSource))
    status: LicenseStatus = Field(
        default=LicenseStatus.NONE, sa_type=create_enum_type(LicenseStatus)
    )
    max_devices: int = DEFAULT_MAX_DEVICES
    purchased_at: datetime | None = None


class Device(Table, table=True):
    __table_args__ = (UniqueConstraint("license_id", "installation_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    license_id: UUID = Field(foreign_key="license.id", ondelete="CASCADE")
    installation_id: str
    name: str
    platform: DevicePlatform = Field(sa_type=create_enum_type(DevicePlatform))
    last_seen: datetime
    active: bool


class AuthSession(Table, table=True):
    """A sign-in. `device_id` is null until the client activates a device."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    device_id: UUID | None = Field(
        default=None, foreign_key="device.id", ondelete="CASCADE", index=True
    )
    created_at: datetime
    expires_at: datetime


class SignInCode(Table, table=True):
    """The newest code sent to an address, which need not have an account yet."""

    __tablename__ = "sign_in_code"

    email: str = Field(primary_key=True)
    code_hash: bytes
    failed_attempt_count: int
    expires_at: datetime
