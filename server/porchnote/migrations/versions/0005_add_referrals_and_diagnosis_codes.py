"""Add referrals and diagnosis codes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from porchnote.core.database import APPLICATION_ROLE
from porchnote.migrations.privileges import secure_tenant_table

revision = "0005"
down_revision = "0004"


def build_sort_name_column() -> sa.Column[str]:
    expression = (
        "lower(regexp_replace(normalize(last_name || ' ' || first_name, NFKD),"
        " '[\u0300-\u036f''\u2019]', '', 'g'))"
    )
    return sa.Column("sort_name", sa.Text(), sa.Computed(expression, persisted=True), nullable=False)


def upgrade() -> None:
    op.create_table(
        "icd10_codes",
        sa.Column("code", sa.Text(collation="C"), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_tsvector('simple', translate(description, '-/.''', '   '))", persisted=True),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_icd10_codes")),
    )
    op.create_index(
        op.f("ix_icd10_codes_search_vector"),
        "icd10_codes",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "referrals",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("services_requested", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("new", "accepted", "declined", name="referralstatus", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column(
            "name", sa.Text(), sa.Computed("first_name || ' ' || last_name", persisted=True), nullable=False
        ),
        build_sort_name_column(),
        sa.Column("dob", sa.Date(), nullable=False),
        sa.Column("address_line1", sa.Text(), nullable=False),
        sa.Column("address_line2", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column(
            "address",
            sa.Text(),
            sa.Computed(
                "address_line1 || coalesce(', ' || address_line2, '')"
                " || ', ' || city || ', ' || state || ' ' || postal_code",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "patient_id"],
            ["patients.org_id", "patients.id"],
            name=op.f("fk_referrals_org_id_patient_id"),
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_referrals_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_referrals")),
    )
    op.create_index(
        op.f("ix_referrals_org_id_received_at_id"), "referrals", ["org_id", "received_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_referrals_org_id_status_received_at_id"),
        "referrals",
        ["org_id", "status", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_clinical_revisions_org_id_patient_id_updated_at"),
        "clinical_revisions",
        ["org_id", "patient_id", "updated_at"],
        unique=False,
    )
    op.add_column("patients", sa.Column("emergency_contact_phone", sa.Text(), nullable=True))
    op.create_index(op.f("ix_patients_org_id_dob"), "patients", ["org_id", "dob"], unique=False)
    op.drop_column("patients", "sort_name")
    op.add_column("patients", build_sort_name_column())
    op.create_index(op.f("ix_patients_org_id_sort_name_id"), "patients", ["org_id", "sort_name", "id"])

    secure_tenant_table("referrals", is_updatable=True)
    op.execute(f"GRANT SELECT ON icd10_codes TO {APPLICATION_ROLE}")
