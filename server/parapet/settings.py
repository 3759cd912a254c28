"""Production settings, read from environment variables and from `.env`.

Each process loads only the groups that it needs. No secret has a default.
"""

from typing import Annotated, Literal, TypeVar

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from pydantic import EmailStr, Field, PlainValidator, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL

from parapet.database import parse_database_url
from parapet.threatdb.signing import is_development_key, parse_signing_key

SmtpSecurity = Literal["starttls", "tls", "none"]


def _parse_production_signing_key(seed_hex: str) -> Ed25519PrivateKey:
    signing_key = parse_signing_key(seed_hex)
    if is_development_key(signing_key):
        raise ValueError("is the development key; run `parapet generate-signing-key`")
    return signing_key


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: Annotated[URL, NoDecode, PlainValidator(parse_database_url)]


class PublisherSettings(DatabaseSettings):
    threatdb_signing_key: Annotated[
        Ed25519PrivateKey, PlainValidator(_parse_production_signing_key)
    ]


class WorkerSettings(PublisherSettings):
    celery_broker_url: SecretStr = SecretStr("")


class ServerSettings(PublisherSettings):
    operator_token: SecretStr | None = Field(default=None, min_length=32)
    secret_key: SecretStr = Field(min_length=32)
    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Returns the settings, or exits with the name of each invalid variable and never its value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None
