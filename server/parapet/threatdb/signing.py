import hashlib
import re

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey

# SHA-256 of the development public key, whose private key is in the repository.
DEVELOPMENT_KEY_FINGERPRINT = "baf715c6527f7d0388f6f4e99f1a7a85dc361e817df1f637996d3bcb21bfccf2"


def parse_signing_key(seed_hex: str) -> Ed25519PrivateKey:
    if not re.fullmatch(r"[0-9a-fA-F]{64}", seed_hex.strip()):
        raise ValueError("must be 64 hexadecimal digits; run `parapet generate-signing-key`")
    return Ed25519PrivateKey.from_private_bytes(bytes.fromhex(seed_hex))


def is_development_key(signing_key: Ed25519PrivateKey) -> bool:
    public_key = signing_key.public_key().public_bytes_raw()
    return hashlib.sha256(public_key).hexdigest() == DEVELOPMENT_KEY_FINGERPRINT
