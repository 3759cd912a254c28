import json

from typer.testing import CliRunner

from parapet.cli import app
from parapet.threatdb.signing import parse_signing_key


def test_generate_signing_key_prints_a_matching_key_pair():
    key_pair = json.loads(CliRunner().invoke(app, ["generate-signing-key"]).stdout)

    public_key = parse_signing_key(key_pair["privateKey"]).public_key()
    assert public_key.public_bytes_raw().hex() == key_pair["publicKey"]
