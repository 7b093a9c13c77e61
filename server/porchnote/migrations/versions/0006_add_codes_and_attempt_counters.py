"""Add verification codes and attempt counters."""

import sqlalchemy as sa
from alembic import op

from porchnote.migrations.privileges import grant_table_access

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("registration", "password_reset", name="codepurpose", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("remaining_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_verification_codes")),
    )
    grant_table_access("attempt_counters", is_updatable=True)
    grant_table_access("verification_codes", is_updatable=True)
