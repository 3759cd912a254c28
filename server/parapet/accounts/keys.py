import hmac


def derive_key(secret_key: str, purpose: str) -> bytes:
    """Returns a 32-byte key that is independent of the key of every other `purpose`."""
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")
