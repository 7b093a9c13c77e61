"""Add state exports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from porchnote.migrations.privileges import secure_tenant_table

revision = "0008"
down_revision = "0007"

FILE_FORMAT = sa.Enum("csv", "sandata", name="stateexportformat", native_enum=False, length=64)


def upgrade() -> None:
    op.create_table(
        "state_exports",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_format", FILE_FORMAT, nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("sequence_id", sa.BigInteger(), nullable=False),
        sa.Column("visit_count", sa.Integer(), nullable=False),
        sa.Column("rejected_visit_count", sa.Integer(), nullable=False),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "author_uid"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_state_exports_org_id_author_uid"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_state_exports")),
        sa.UniqueConstraint("org_id", "sequence_id", name=op.f("uq_state_exports_org_id_sequence_id")),
    )
    op.create_table(
        "exported_visits",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_format", FILE_FORMAT, nullable=False),
        sa.Column("export_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("calls", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "id"], ["visits.org_id", "visits.id"], name=op.f("fk_exported_visits_org_id_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "export_id"],
            ["state_exports.org_id", "state_exports.id"],
            name=op.f("fk_exported_visits_org_id_export_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", "file_format", name=op.f("pk_exported_visits")),
    )
    op.create_index(op.f("ix_exported_visits_org_id_export_id"), "exported_visits", ["org_id", "export_id"])
    op.create_index(
        op.f("ix_visits_org_id_actual_start"),
        "visits",
        ["org_id", "actual_start"],
        postgresql_where="actual_start IS NOT NULL",
    )
    op.create_index(
        "ix_visits_revised",
        "visits",
        ["org_id", "id"],
        postgresql_where="is_manually_edited OR submission_count > 1",
    )
    op.add_column(
        "patients", sa.Column("is_private_pay", sa.Boolean(), server_default="false", nullable=False)
    )
    secure_tenant_table("state_exports", is_updatable=False)
    secure_tenant_table("exported_visits", is_updatable=True)
