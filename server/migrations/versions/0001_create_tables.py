"""Create account and threat database tables"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("account_pkey")),
        sa.UniqueConstraint("email", name=op.f("account_email_key")),
    )
    op.create_table(
        "published_entry",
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
        sa.Column("added_version", sa.Integer(), nullable=False),
        sa.Column("removed_version", sa.Integer(), nullable=True),
        sa.Column("value", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint(
            "table_name", "key", "added_version", name=op.f("published_entry_pkey")
        ),
    )
    op.create_index(
        op.f("published_entry_added_version_idx"),
        "published_entry",
        ["added_version"],
        unique=False,
    )
    op.create_index(
        op.f("published_entry_removed_version_idx"),
        "published_entry",
        ["removed_version"],
        unique=False,
        postgresql_where=sa.text("removed_version IS NOT NULL"),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("sign_in_code_pkey")),
    )
    op.create_table(
        "threat_db",
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("released_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("signature_count", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("version", name=op.f("threat_db_pkey")),
    )
    op.create_table(
        "license",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("store", "desktop_key", name="licensesource", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "none", "active", "revoked", name="licensestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("max_devices", sa.Integer(), nullable=False),
        sa.Column("purchased_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("license_account_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("license_pkey")),
        sa.UniqueConstraint("account_id", name=op.f("license_account_id_key")),
    )
    op.create_table(
        "payload",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("from_version", sa.Integer(), nullable=True),
        sa.Column("part_count", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["version"],
            ["threat_db.version"],
            name=op.f("payload_version_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("payload_pkey")),
        sa.UniqueConstraint(
            "version", "from_version", name=op.f("payload_version_from_version_key")
        ),
    )
    op.create_table(
        "device",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("license_id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("phone", "tv", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_seen", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["license_id"], ["license.id"], name=op.f("device_license_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("device_pkey")),
        sa.UniqueConstraint(
            "license_id", "installation_id", name=op.f("device_license_id_installation_id_key")
        ),
    )
    op.create_table(
        "payload_part",
        sa.Column("payload_id", sa.Integer(), nullable=False),
        sa.Column("part_index", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["payload_id"],
            ["payload.id"],
            name=op.f("payload_part_payload_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("payload_id", "part_index", name=op.f("payload_part_pkey")),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("auth_session_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["device.id"],
            name=op.f("auth_session_device_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("auth_session_pkey")),
    )
    op.create_index(
        op.f("auth_session_account_id_idx"), "auth_session", ["account_id"], unique=False
    )
    op.create_index(op.f("auth_session_device_id_idx"), "auth_session", ["device_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("auth_session_device_id_idx"), table_name="auth_session")
    op.drop_index(op.f("auth_session_account_id_idx"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_table("payload_part")
    op.drop_table("device")
    op.drop_table("payload")
    op.drop_table("license")
    op.drop_table("threat_db")
    op.drop_table("sign_in_code")
    op.drop_index(
        op.f("published_entry_removed_version_idx"),
        table_name="published_entry",
        postgresql_where=sa.text("removed_version IS NOT NULL"),
    )
    op.drop_index(op.f("published_entry_added_version_idx"), table_name="published_entry")
    op.drop_table("published_entry")
    op.drop_table("account")
