"""Request and response bodies."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from parapet.accounts.models import DevicePlatform, LicenseSource, LicenseStatus
from parapet.errors import ErrorCode


def normalize_email(text: str) -> str:
    """Returns the address in lower-case ASCII, with an internationalized domain as punycode."""
    address = validate_email(text.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def remove_separators(code: str) -> str:
    return "".join(code.replace("-", " ").split())


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
Code = Annotated[str, StringConstraints(max_length=32), AfterValidator(remove_separators)]
InstallationId = Annotated[str, StringConstraints(max_length=128, pattern=r"^[!-~]+$")]
DeviceName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=255, pattern=r"^[^\x00-\x1f\x7f]+$")
]


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class CodeRequest(Schema):
    email: Email


class VerifyRequest(Schema):
    email: Email
    code: Code


class PinResetRequest(Schema):
    code: Code


class PinResetResponse(Schema):
    account_id: UUID
    server_time: datetime


class AccountResponse(Schema):
    id: UUID
    email: str


class SessionResponse(Schema):
    token: str
    account: AccountResponse


class ActivationRequest(Schema):
    installation_id: InstallationId
    name: DeviceName
    platform: DevicePlatform


class DeviceResponse(Schema):
    id: UUID
    name: str
    platform: DevicePlatform
    last_seen: datetime


class DesktopKeyRequest(Schema):
    key: Annotated[str, StringConstraints(max_length=128)]


class PurchaseRequest(Schema):
    receipt: Annotated[str, StringConstraints(max_length=8192)]


class LicenseResponse(Schema):
    status: LicenseStatus
    source: LicenseSource | None
    max_devices: int
    purchased_at: datetime | None
    trial_ends_at: datetime


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class DeviceLimitResponse(Schema):
    code: Literal[ErrorCode.DEVICE_LIMIT_REACHED]
    message: str
    devices: list[DeviceResponse]
