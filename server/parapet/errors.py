from collections.abc import Mapping
from enum import StrEnum


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_CODE = "invalid_code"
    INVALID_KEY = "invalid_key"
    INVALID_RECEIPT = "invalid_receipt"
    UNAUTHORIZED = "unauthorized"
    LICENSE_REQUIRED = "license_required"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    DEVICE_LIMIT_REACHED = "device_limit_reached"
    ALREADY_LICENSED = "already_licensed"
    ENTITLEMENT_IN_USE = "entitlement_in_use"
    ENTITLEMENT_REVOKED = "entitlement_revoked"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


class ServiceError(Exception):
    """An expected failure. The API sends `code` and `message` to the client."""

    def __init__(
        self, code: ErrorCode, message: str, *, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers or {}
