"""Widen the version columns, which hold Unix times"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

VERSION_COLUMNS = (
    ("threat_db", "version"),
    ("payload", "version"),
    ("payload", "from_version"),
    ("published_entry", "added_version"),
    ("published_entry", "removed_version"),
)


def upgrade() -> None:
    for table_name, column_name in VERSION_COLUMNS:
        op.alter_column(table_name, column_name, type_=sa.BigInteger())


def downgrade() -> None:
    for table_name, column_name in VERSION_COLUMNS:
        op.alter_column(table_name, column_name, type_=sa.Integer())
