"""Index the dashboard's visits, all tasks by due time, and the audit filter by user and action"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(
        "ix_visits_in_progress",
        "visits",
        ["org_id", sa.text("(NOT exception_codes <@ acknowledged_exception_codes)"), "actual_start", "id"],
        postgresql_where="status = 'in_progress'",
    )
    op.create_index(op.f("ix_agency_tasks_org_id_due_at_id"), "agency_tasks", ["org_id", "due_at", "id"])
    op.create_index(
        op.f("ix_audit_entries_org_id_uid_action_at_id"),
        "audit_entries",
        ["org_id", "uid", "action", "at", "id"],
    )
