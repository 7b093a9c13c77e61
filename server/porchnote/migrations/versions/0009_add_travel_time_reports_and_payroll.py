"""Add travel, time reports and payroll"""

import sqlalchemy as sa
from alembic import op

from porchnote.migrations.privileges import secure_tenant_table

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "payroll_exports",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("csv", "adp", name="payrollformat", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "created_by"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_payroll_exports_org_id_created_by"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_payroll_exports")),
    )
    op.create_index(
        op.f("ix_payroll_exports_org_id_last_date"), "payroll_exports", ["org_id", "last_date"], unique=False
    )
    op.create_table(
        "payroll_lines",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("export_id", sa.Uuid(), nullable=False),
        sa.Column("caregiver_uid", sa.Uuid(), nullable=False),
        sa.Column("week_start_date", sa.Date(), nullable=False),
        sa.Column("regular_minutes", sa.Integer(), nullable=False),
        sa.Column("overtime_minutes", sa.Integer(), nullable=False),
        sa.Column("travel_minutes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "caregiver_uid"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_payroll_lines_org_id_caregiver_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "export_id"],
            ["payroll_exports.org_id", "payroll_exports.id"],
            name=op.f("fk_payroll_lines_org_id_export_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_payroll_lines")),
        sa.UniqueConstraint(
            "org_id",
            "export_id",
            "caregiver_uid",
            "week_start_date",
            name=op.f("uq_payroll_lines_org_id_export_id_caregiver_uid_week_start_date"),
        ),
    )
    op.create_table(
        "travel_confirmations",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("caregiver_uid", sa.Uuid(), nullable=False),
        sa.Column("from_visit_id", sa.Uuid(), nullable=False),
        sa.Column("to_visit_id", sa.Uuid(), nullable=False),
        sa.Column("gap_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("gap_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "caregiver_uid"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_travel_confirmations_org_id_caregiver_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "from_visit_id"],
            ["visits.org_id", "visits.id"],
            name=op.f("fk_travel_confirmations_org_id_from_visit_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "to_visit_id"],
            ["visits.org_id", "visits.id"],
            name=op.f("fk_travel_confirmations_org_id_to_visit_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_travel_confirmations")),
    )
    op.create_index(
        op.f("ix_travel_confirmations_org_id_caregiver_uid_gap_start"),
        "travel_confirmations",
        ["org_id", "caregiver_uid", "gap_start"],
        unique=False,
    )
    op.create_table(
        "time_reports",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("caregiver_uid", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "caregiver_uid"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_time_reports_org_id_caregiver_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "id"],
            ["agency_tasks.org_id", "agency_tasks.id"],
            name=op.f("fk_time_reports_org_id_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"],
            ["visits.org_id", "visits.id"],
            name=op.f("fk_time_reports_org_id_visit_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_time_reports")),
    )
    op.create_index(
        op.f("ix_time_reports_org_id_work_date_caregiver_uid"),
        "time_reports",
        ["org_id", "work_date", "caregiver_uid"],
        unique=False,
    )
    op.create_index(
        "ix_visits_invalid_duration",
        "visits",
        ["org_id", "actual_end"],
        unique=False,
        postgresql_where="actual_end - actual_start NOT BETWEEN interval '0' AND interval '24 hours'",
    )
    for table_name in ("payroll_exports", "payroll_lines", "travel_confirmations", "time_reports"):
        secure_tenant_table(table_name, is_updatable=False)
