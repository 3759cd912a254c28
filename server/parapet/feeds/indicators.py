"""What a format reader yields, and the reasons for which a value is not imported."""

from enum import StrEnum
from typing import NamedTuple

from parapet.errors import ErrorCode, ServiceError
from parapet.feeds.models import Verdict
from parapet.threatdb.models import TableName


class SkipReason(StrEnum):
    MALFORMED = "malformed"
    DUPLICATE = "duplicate"
    WEAK_HASH = "md5_or_sha1_file_hash"
    TRIVIAL_FILE = "empty_or_one_byte_file"
    MD5_CERTIFICATE = "md5_certificate_digest"
    TEST_CERTIFICATE = "public_test_certificate"
    PUBLIC_SUFFIX = "public_suffix"
    LOCAL_HOST = "local_host"
    PARTIAL_RULE = "not_a_whole_domain"
    EXCEPTION_RULE = "exception_rule"
    HOST_MAPPING = "host_mapping"
    WATCHWARE_DOMAIN = "watchware_domain"
    UNSUPPORTED_TYPE = "unsupported_indicator_type"
    INACTIVE = "revoked_expired_or_benign"


class Indicator(NamedTuple):
    """A value as the file spells it. `location` is a line number or the name of an object."""

    location: int | str
    text: str
    table_name: TableName
    threat_name: str | None = None
    verdict: Verdict = Verdict.MALWARE


class SkippedValue(NamedTuple):
    location: int | str
    text: str
    reason: SkipReason


ParsedValue = Indicator | SkippedValue


class FeedError(ServiceError):
    """A refused operation. The caller rolls its transaction back."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_REQUEST, message)
