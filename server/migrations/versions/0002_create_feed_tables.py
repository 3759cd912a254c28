"""Create feed tables"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "feed_entry",
        sa.Column("source_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "table_name",
            sa.Enum(
                "file_hashes",
                "certificates",
                "packages",
                "domains",
                "heuristic_rules",
                "sources",
                name="tablename",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("category_bits", sa.SmallInteger(), nullable=False),
        sa.Column(
            "verdict",
            sa.Enum("malware", "suspicious", name="verdict", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("threat_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("source_id", "table_name", "key", name=op.f("feed_entry_pkey")),
    )
    op.create_table(
        "feed_source",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("license", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("imported_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("feed_source_pkey")),
    )
    op.create_table(
        "pending_change",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pending_change_pkey")),
    )
    op.create_table(
        "withdrawal",
        sa.Column(
            "table_name",
            sa.Enum(
                "file_hashes",
                "certificates",
                "packages",
                "domains",
                "heuristic_rules",
                "sources",
                name="tablename",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("withdrawn_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("table_name", "key", name=op.f("withdrawal_pkey")),
    )


def downgrade() -> None:
    op.drop_table("withdrawal")
    op.drop_table("pending_change")
    op.drop_table("feed_source")
    op.drop_table("feed_entry")
