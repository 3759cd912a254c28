import json

import typer
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey

app = typer.Typer()


@app.command()
def generate_signing_key() -> None:
    """Print a new Ed25519 key pair for the threat database as JSON.

    Set THREATDB_SIGNING_KEY to privateKey, and build the app with publicKey.
    """
    signing_key = Ed25519PrivateKey.generate()
    key_pair = {
        "privateKey": signing_key.private_bytes_raw().hex(),
        "publicKey": signing_key.public_key().public_bytes_raw().hex(),
    }
    typer.echo(json.dumps(key_pair, indent=2))
