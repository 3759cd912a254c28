from alembic import context

from parapet.database import create_sync_engine
from parapet.metadata import metadata
from parapet.settings import DatabaseSettings, load_settings

# A programmatic caller passes the URL as an attribute; the `alembic` command uses DATABASE_URL.
database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

engine = create_sync_engine(database_url)
with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=metadata,
        # Celery's PostgreSQL broker creates its own tables.
        include_name=lambda name, _type, _parents: not (name or "").startswith("kombu_"),
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
