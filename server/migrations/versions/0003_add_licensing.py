"""Add trials, entitlements, rate limits and codes per purpose and client"""

import sqlalchemy as sa
from alembic import op
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("license", sa.Column("trial_ends_at", UTCDateTime()))
    op.execute("""
        UPDATE license SET trial_ends_at = account.created_at + interval '30 days'
        FROM account WHERE account.id = license.account_id
    """)
    op.alter_column("license", "trial_ends_at", nullable=False)
    op.create_index(
        op.f("license_trial_ends_at_idx"),
        "license",
        ["trial_ends_at"],
        postgresql_where=sa.text("status = 'none'"),
    )
    op.create_table(
        "entitlement",
        sa.Column("source", sa.String(32), primary_key=True),
        sa.Column("identifier_hash", sa.LargeBinary(), primary_key=True),
        sa.Column(
            "license_id", sa.Uuid(), sa.ForeignKey("license.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("created_at", UTCDateTime(), nullable=False),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("key_hash", sa.LargeBinary(), primary_key=True),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", UTCDateTime(), nullable=False),
    )
    op.create_table(
        "one_time_code",
        sa.Column("email", AutoString(), primary_key=True),
        sa.Column("purpose", sa.String(32), primary_key=True),
        sa.Column("client_hash", sa.LargeBinary(), primary_key=True),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", UTCDateTime(), nullable=False),
    )
    op.drop_table("sign_in_code")


def downgrade() -> None:
    op.create_table(
        "sign_in_code",
        sa.Column("email", AutoString(), primary_key=True),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", UTCDateTime(), nullable=False),
    )
    op.drop_table("one_time_code")
    op.drop_table("rate_limit_counter")
    op.drop_table("entitlement")
    op.execute("UPDATE license SET status = 'none' WHERE status = 'expired'")
    op.drop_column("license", "trial_ends_at")
