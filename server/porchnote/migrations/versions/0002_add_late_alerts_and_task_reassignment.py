"""Add late alerts and task reassignment."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from porchnote.migrations.privileges import secure_tenant_table

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "late_visit_alerts",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_start", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"],
            ["visits.org_id", "visits.id"],
            name=op.f("fk_late_visit_alerts_org_id_visit_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_late_visit_alerts")),
        sa.UniqueConstraint(
            "org_id",
            "visit_id",
            "scheduled_start",
            name=op.f("uq_late_visit_alerts_org_id_visit_id_scheduled_start"),
        ),
    )
    secure_tenant_table("late_visit_alerts", is_updatable=False)
    op.create_index(
        op.f("ix_notifications_org_id_created_at"),
        "notifications",
        ["org_id", "created_at"],
        postgresql_where="read_at IS NULL AND emailed_at IS NULL",
    )
    op.add_column(
        "agency_tasks",
        sa.Column("previous_assignee_uids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
    )
