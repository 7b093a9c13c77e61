"""Add reason codes and visit adjustments"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from porchnote.migrations.privileges import secure_tenant_table

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "reason_codes",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("edit", "missed_visit", name="reasoncategory", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "default_key",
            sa.Enum(
                "no_clock_in",
                "no_clock_out",
                "no_clock_events",
                "location_mismatch",
                "served_away_from_home",
                "phone_unusable",
                "no_connection",
                "entry_error",
                "no_cover",
                "caregiver_no_show",
                "patient_cancelled",
                "patient_refused",
                "hospital_stay",
                "other",
                name="defaultreasonkey",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("state_code", sa.Text(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_reason_codes_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_reason_codes")),
    )
    op.create_table(
        "visit_adjustments",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "correction",
                "manual_clock_out",
                "paper_visit",
                "conflict_conversion",
                "chart_closure",
                "addendum",
                "missed_reason",
                "acknowledgement",
                name="adjustmentkind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("reason_code_id", sa.Uuid(), nullable=False),
        sa.Column("reason_name", sa.Text(), nullable=False),
        sa.Column(
            "reason_default_key",
            sa.Enum(
                "no_clock_in",
                "no_clock_out",
                "no_clock_events",
                "location_mismatch",
                "served_away_from_home",
                "phone_unusable",
                "no_connection",
                "entry_error",
                "no_cover",
                "caregiver_no_show",
                "patient_cancelled",
                "patient_refused",
                "hospital_stay",
                "other",
                name="defaultreasonkey",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("memo", sa.Text(), nullable=False),
        sa.Column("is_attested", sa.Boolean(), nullable=False),
        sa.Column("previous_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_service_type_id", sa.Uuid(), nullable=False),
        sa.Column("new_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("new_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("new_service_type_id", sa.Uuid(), nullable=False),
        sa.Column("acknowledged_exception_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=True),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "author_uid"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_visit_adjustments_org_id_author_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "note_id"],
            ["notes.org_id", "notes.id"],
            name=op.f("fk_visit_adjustments_org_id_note_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "reason_code_id"],
            ["reason_codes.org_id", "reason_codes.id"],
            name=op.f("fk_visit_adjustments_org_id_reason_code_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"],
            ["visits.org_id", "visits.id"],
            name=op.f("fk_visit_adjustments_org_id_visit_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_visit_adjustments")),
        sa.UniqueConstraint("org_id", "note_id", name=op.f("uq_visit_adjustments_org_id_note_id")),
    )
    op.create_index(
        op.f("ix_visit_adjustments_org_id_visit_id_sequence"),
        "visit_adjustments",
        ["org_id", "visit_id", "sequence"],
        unique=False,
    )
    secure_tenant_table("reason_codes", is_updatable=True)
    secure_tenant_table("visit_adjustments", is_updatable=False)
