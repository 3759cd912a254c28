from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, UniqueConstraint

from parapet.database import Table, create_enum_type

DEFAULT_MAX_DEVICES = 5


class LicenseSource(StrEnum):
    STORE = "store"
    DESKTOP_KEY = "desktop_key"


class LicenseStatus(StrEnum):
    NONE = "none"
    """No purchase; the trial period is running."""
    EXPIRED = "expired"
    """No purchase; the trial period has ended."""
    ACTIVE = "active"
    REVOKED = "revoked"


class DevicePlatform(StrEnum):
    PHONE = "phone"
    TV = "tv"


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    PIN_RESET = "pin_reset"


class Account(Table, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    created_at: datetime


class License(Table, table=True):
    """Every account has one. `source` and `purchased_at` are null until a purchase."""

    __table_args__ = (Index(None, "trial_ends_at", postgresql_where=text("status = 'none'")),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", unique=True)
    source: LicenseSource | None = Field(default=None, sa_type=create_enum_type(LicenseSource))
    status: LicenseStatus = Field(
        default=LicenseStatus.NONE, sa_type=create_enum_type(LicenseStatus)
    )
    max_devices: int = DEFAULT_MAX_DEVICES
    purchased_at: datetime | None = None
    trial_ends_at: datetime


class Entitlement(Table, table=True):
    """A desktop key or a store purchase. It licenses one account, and outlives that account."""

    source: LicenseSource = Field(primary_key=True, sa_type=create_enum_type(LicenseSource))
    identifier_hash: bytes = Field(primary_key=True)
    license_id: UUID | None = Field(
        default=None, foreign_key="license.id", ondelete="SET NULL", index=True
    )
    is_revoked: bool = False
    created_at: datetime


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


class OneTimeCode(Table, table=True):
    """The newest code that one client requested for an address, which need not have an account."""

    __tablename__ = "one_time_code"

    email: str = Field(primary_key=True)
    purpose: CodePurpose = Field(primary_key=True, sa_type=create_enum_type(CodePurpose))
    client_hash: bytes = Field(primary_key=True)
    code_hash: bytes
    expires_at: datetime


class RateLimitCounter(Table, table=True):
    """The events of one limit and subject in a window that began with the first of them."""

    __tablename__ = "rate_limit_counter"

    key_hash: bytes = Field(primary_key=True)
    event_count: int
    expires_at: datetime
