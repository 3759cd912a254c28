import hmac


def derive_key(secret_key: str, purpose: str) -> bytes:
    """Returns a 32-byte key that is independent of the key of every other `purpose`."""
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")


def compute_keyed_hash(secret_key: str, purpose: str, *values: str) -> bytes:
    """Hashes low-entropy `values` so that a database dump does not allow enumerating them."""
    return hmac.digest(derive_key(secret_key, purpose), "\n".join(values).encode(), "sha256")
