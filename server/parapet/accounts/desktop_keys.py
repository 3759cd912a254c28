"""Keys that ship with the desktop products, in Crockford's Base32: `7K3MQ-X0B9D-...`."""

import hashlib
import secrets
import unicodedata
from datetime import datetime

from sqlalchemy import ARRAY, LargeBinary, literal
from sqlmodel import Session, func, insert, select

from parapet.accounts.models import Entitlement, LicenseSource

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
# 20 characters hold 100 bits, so an unkeyed hash cannot be reversed, and keys survive a change of
# SECRET_KEY.
GROUP_COUNT = 4
GROUP_LENGTH = 5
# The alphabet omits the letters that are mistaken for these digits.
DIGITS_BY_LETTER = str.maketrans("OIL", "011")


def create_desktop_keys(database: Session, key_count: int, now: datetime) -> list[str]:
    """Stores the hashes of `key_count` new keys and returns the keys. The caller commits."""
    keys = [_generate_key() for _ in range(key_count)]
    key_hashes = literal(list(map(hash_desktop_key, keys)), ARRAY(LargeBinary))
    database.exec(
        insert(Entitlement).from_select(
            ["source", "identifier_hash", "created_at"],
            select(literal(LicenseSource.DESKTOP_KEY.value), func.unnest(key_hashes), literal(now)),
        )
    )
    return keys


def hash_desktop_key(key: str) -> bytes:
    """Ignores letter case, and dashes, spaces and other separators."""
    characters = filter(str.isalnum, unicodedata.normalize("NFKC", key).upper())
    return hashlib.sha256("".join(characters).translate(DIGITS_BY_LETTER).encode()).digest()


def _generate_key() -> str:
    # The alphabet's length divides 256, so every character is equally likely.
    random_bytes = secrets.token_bytes(GROUP_COUNT * GROUP_LENGTH)
    key = "".join(ALPHABET[byte % len(ALPHABET)] for byte in random_bytes)
    return "-".join(key[start : start + GROUP_LENGTH] for start in range(0, len(key), GROUP_LENGTH))
