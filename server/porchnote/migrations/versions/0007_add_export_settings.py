"""Add export settings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from porchnote.migrations.privileges import secure_tenant_table

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "export_settings",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Text(), nullable=True),
        sa.Column("default_payer_id", sa.Text(), nullable=True),
        sa.Column("default_payer_program", sa.Text(), nullable=True),
        sa.Column("adp_company_code", sa.Text(), nullable=True),
        sa.Column("task_state_codes", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_export_settings_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_export_settings")),
    )
    op.create_table(
        "worker_profiles",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("legal_first_name", sa.Text(), nullable=True),
        sa.Column("legal_last_name", sa.Text(), nullable=True),
        sa.Column("state_id", sa.Text(), nullable=True),
        sa.Column("payroll_number", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "id"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_worker_profiles_org_id_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_worker_profiles")),
        sa.UniqueConstraint("org_id", "state_id", name=op.f("uq_worker_profiles_org_id_state_id")),
        sa.UniqueConstraint(
            "org_id", "payroll_number", name=op.f("uq_worker_profiles_org_id_payroll_number")
        ),
    )
    op.add_column("patients", sa.Column("payer_id", sa.Text(), nullable=True))
    op.add_column("patients", sa.Column("payer_program", sa.Text(), nullable=True))
    secure_tenant_table("export_settings", is_updatable=True)
    secure_tenant_table("worker_profiles", is_updatable=True)
