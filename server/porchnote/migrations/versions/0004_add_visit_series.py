"""Add visit series and the review indexes of visits"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from porchnote.migrations.privileges import secure_tenant_table

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "visit_series",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("caregiver_uid", sa.Uuid(), nullable=False),
        sa.Column("service_type_id", sa.Uuid(), nullable=False),
        sa.Column("task_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("generated_through", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "caregiver_uid"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_visit_series_org_id_caregiver_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "patient_id"],
            ["patients.org_id", "patients.id"],
            name=op.f("fk_visit_series_org_id_patient_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "service_type_id"],
            ["service_types.org_id", "service_types.id"],
            name=op.f("fk_visit_series_org_id_service_type_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_visit_series")),
    )
    op.create_index(
        op.f("ix_visit_series_org_id_caregiver_uid"),
        "visit_series",
        ["org_id", "caregiver_uid"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visit_series_org_id_generated_through"),
        "visit_series",
        ["org_id", "generated_through"],
        unique=False,
        postgresql_where="end_date IS NULL OR generated_through < end_date",
    )
    op.create_index(
        op.f("ix_visit_series_org_id_patient_id"), "visit_series", ["org_id", "patient_id"], unique=False
    )
    secure_tenant_table("visit_series", is_updatable=True)
    op.add_column("visits", sa.Column("series_id", sa.Uuid(), nullable=True))
    op.add_column("visits", sa.Column("series_date", sa.Date(), nullable=True))
    op.create_index(
        op.f("ix_visits_org_id_series_id_series_date"),
        "visits",
        ["org_id", "series_id", "series_date"],
        unique=True,
        postgresql_where="series_id IS NOT NULL",
    )
    op.create_foreign_key(
        op.f("fk_visits_org_id_series_id"),
        "visits",
        "visit_series",
        ["org_id", "series_id"],
        ["org_id", "id"],
    )
    op.add_column(
        "visits", sa.Column("is_manually_edited", sa.Boolean(), server_default="false", nullable=False)
    )
    op.create_index(
        "ix_visits_open_exceptions",
        "visits",
        ["org_id", "scheduled_start", "id"],
        postgresql_where="NOT (exception_codes <@ acknowledged_exception_codes)",
    )
    op.create_index(
        "ix_visits_qa_queue",
        "visits",
        ["org_id", "submitted_at", "id"],
        postgresql_where="status = 'submitted'",
    )
