"""The `parapet` command on the development database and signing key: `python -m dev.cli`."""

import os

from dev.database import DEFAULT_DATABASE_URL, create_database_if_missing, migrate_database
from dev.seed import load_signing_key
from parapet.cli import app
from parapet.settings import DatabaseSettings, load_settings

if __name__ == "__main__":
    os.environ["DATABASE_URL"] = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    database_url = load_settings(DatabaseSettings).database_url
    create_database_if_missing(database_url)
    migrate_database(database_url)
    app(obj=load_signing_key())
