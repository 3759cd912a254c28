from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database import create_alembic_config, create_database_if_missing, migrate_database
from parapet.database import create_sync_engine
from parapet.metadata import metadata


def test_models_and_migrations_agree(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_downgrade_removes_every_table(unused_database_url):
    create_database_if_missing(unused_database_url)
    migrate_database(unused_database_url)

    command.downgrade(create_alembic_config(unused_database_url), "base")

    engine = create_sync_engine(unused_database_url)
    assert inspect(engine).get_table_names() == ["alembic_version"]
    engine.dispose()
