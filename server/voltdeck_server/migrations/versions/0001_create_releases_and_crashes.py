"""Create the firmware_releases and crash_reports tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "firmware_releases",
        sa.Column("model_code", sa.Text, primary_key=True),
        sa.Column("version_major", sa.Integer, primary_key=True),
        sa.Column("version_minor", sa.Integer, primary_key=True),
        sa.Column("version_patch", sa.Integer, primary_key=True),
        sa.Column("notes", sa.Text, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("sha256", sa.String(64), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_firmware_releases_not_withdrawn",
        "firmware_releases",
        ["model_code", "version_major", "version_minor", "version_patch"],
        postgresql_where="withdrawn_at IS NULL",
    )
    op.create_table(
        "crash_reports",
        sa.Column("fingerprint", sa.LargeBinary, primary_key=True),
        sa.Column("app_version", sa.Text, nullable=False),
        sa.Column("error_text", sa.Text, nullable=False),
        sa.Column("occurrence_count", sa.BigInteger, nullable=False),
        sa.Column("first_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_crash_reports_last_seen_at", "crash_reports", ["last_seen_at"])


def downgrade() -> None:
    op.drop_table("crash_reports")
    op.drop_table("firmware_releases")
