"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from porchnote.migrations.privileges import create_application_role, grant_table_access, secure_tenant_table

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_tables()
    restrict_access()


def create_tables() -> None:
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("uid", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "signed_in",
                "sign_in_failed",
                "signed_out",
                "session_refreshed",
                "session_revoked",
                "registration_requested",
                "account_registered",
                "password_reset_requested",
                "password_reset",
                "password_changed",
                "profile_updated",
                "sign_in_failures_reported",
                "organisation_created",
                "organisation_updated",
                "service_type_created",
                "service_type_updated",
                "staff_invited",
                "staff_updated",
                "staff_deactivated",
                "staff_reactivated",
                "invitation_resent",
                "invitation_accepted",
                "admin_granted",
                "referral_created",
                "referral_viewed",
                "referral_accepted",
                "referral_declined",
                "patient_created",
                "patient_viewed",
                "patient_downloaded",
                "patient_updated",
                "patient_discharged",
                "patient_readmitted",
                "diagnosis_created",
                "diagnosis_updated",
                "medication_created",
                "medication_updated",
                "visit_created",
                "visit_updated",
                "visit_cancelled",
                "visit_missed",
                "visit_series_created",
                "visit_series_updated",
                "visit_series_ended",
                "clocked_in",
                "clocked_out",
                "task_result_recorded",
                "note_created",
                "note_marked_in_error",
                "signature_recorded",
                "photo_uploaded",
                "photo_viewed",
                "operation_refused",
                "chart_viewed",
                "chart_submitted",
                "chart_approved",
                "chart_returned",
                "qa_comment_created",
                "agency_task_created",
                "agency_task_updated",
                "agency_task_completed",
                "notifications_read",
                "visit_adjusted",
                "reason_code_created",
                "reason_code_updated",
                "travel_confirmed",
                "export_settings_updated",
                "payroll_exported",
                "chart_exported",
                "state_data_exported",
                "audit_log_exported",
                name="auditaction",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=True),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.Column("changed_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_org_id_action_at_id"),
        "audit_entries",
        ["org_id", "action", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_org_id_at_id"), "audit_entries", ["org_id", "at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_org_id_patient_id_at_id"),
        "audit_entries",
        ["org_id", "patient_id", "at", "id"],
        unique=False,
        postgresql_where="patient_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_audit_entries_org_id_uid_at_id"),
        "audit_entries",
        ["org_id", "uid", "at", "id"],
        unique=False,
    )
    op.create_table(
        "idempotency_records",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("refusal_status", sa.Integer(), nullable=True),
        sa.Column("refusal_code", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("org_id", "uid", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("geofence_meters", sa.Integer(), nullable=False),
        sa.Column("office_phone", sa.Text(), nullable=True),
        sa.Column("workweek_start_weekday", sa.Integer(), nullable=False),
        sa.Column("overtime_threshold_hours", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where="next_attempt_at IS NOT NULL",
    )
    op.create_table(
        "users",
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "language", sa.Enum("en", "es", name="language", native_enum=False, length=64), nullable=False
        ),
        sa.Column("is_alert_email_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("uid", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("device", sa.Text(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["uid"], ["users.uid"], name=op.f("fk_auth_sessions_uid")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_uid"), "auth_sessions", ["uid"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("caregiver", "manager", "admin", name="role", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "deactivated", name="membershipstatus", native_enum=False, length=64
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_memberships_org_id")),
        sa.ForeignKeyConstraint(["uid"], ["users.uid"], name=op.f("fk_memberships_uid")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("email", "org_id", name=op.f("uq_memberships_email_org_id")),
        sa.UniqueConstraint("org_id", "uid", name=op.f("uq_memberships_org_id_uid")),
    )
    op.create_index(op.f("ix_memberships_uid"), "memberships", ["uid"], unique=False)
    op.create_table(
        "patients",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed("lower(last_name || ' ' || first_name)", persisted=True),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("emergency_contact", sa.Text(), nullable=True),
        sa.Column("allergies", sa.Text(), nullable=True),
        sa.Column("care_summary", sa.Text(), nullable=True),
        sa.Column("default_task_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("medicaid_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("active", "discharged", name="patientstatus", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column(
            "name", sa.Text(), sa.Computed("first_name || ' ' || last_name", persisted=True), nullable=False
        ),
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
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_patients_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_patients")),
    )
    op.create_index(
        op.f("ix_patients_org_id_sort_name_id"), "patients", ["org_id", "sort_name", "id"], unique=False
    )
    op.create_table(
        "service_types",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("procedure_code", sa.Text(), nullable=False),
        sa.Column("modifiers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "unit_rounding",
            sa.Enum("eight_minute_rule", "whole_units", name="unitrounding", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_service_types_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_service_types")),
    )
    op.create_table(
        "clinical_revisions",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "patient_id"],
            ["patients.org_id", "patients.id"],
            name=op.f("fk_clinical_revisions_org_id_patient_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_clinical_revisions")),
        sa.UniqueConstraint(
            "org_id",
            "record_id",
            "entity",
            "version",
            name=op.f("uq_clinical_revisions_org_id_record_id_entity_version"),
        ),
    )
    op.create_table(
        "diagnoses",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "resolved", name="diagnosisstatus", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_entered_in_error", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "patient_id"],
            ["patients.org_id", "patients.id"],
            name=op.f("fk_diagnoses_org_id_patient_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_diagnoses")),
    )
    op.create_index(
        op.f("ix_diagnoses_org_id_patient_id"), "diagnoses", ["org_id", "patient_id"], unique=False
    )
    op.create_table(
        "medications",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("dose", sa.Text(), nullable=False),
        sa.Column("route", sa.Text(), nullable=False),
        sa.Column("frequency", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "discontinued", name="medicationstatus", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_entered_in_error", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "patient_id"],
            ["patients.org_id", "patients.id"],
            name=op.f("fk_medications_org_id_patient_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_medications")),
    )
    op.create_index(
        op.f("ix_medications_org_id_patient_id"), "medications", ["org_id", "patient_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "visit_assigned",
                "visit_changed",
                "visit_unassigned",
                "visit_cancelled",
                "schedule_changed",
                "chart_returned",
                "time_adjusted",
                "task_assigned",
                "referral_received",
                "visit_late",
                "event_reported",
                "sync_conflict",
                name="notificationtype",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "uid"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_notifications_org_id_uid"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_org_id_uid_created_at_id"),
        "notifications",
        ["org_id", "uid", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["org_id", "uid"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_table(
        "visits",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("caregiver_uid", sa.Uuid(), nullable=False),
        sa.Column("previous_caregiver_uids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("service_type_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scheduled_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actual_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("actual_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "in_progress",
                "submitted",
                "returned",
                "approved",
                "missed",
                "cancelled",
                name="visitstatus",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("tasks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("submission_count", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_sync_conflict", sa.Boolean(), nullable=False),
        sa.Column("exception_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("acknowledged_exception_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "caregiver_uid"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_visits_org_id_caregiver_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "patient_id"],
            ["patients.org_id", "patients.id"],
            name=op.f("fk_visits_org_id_patient_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "service_type_id"],
            ["service_types.org_id", "service_types.id"],
            name=op.f("fk_visits_org_id_service_type_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_org_id_caregiver_uid_actual_end"),
        "visits",
        ["org_id", "caregiver_uid", "actual_end"],
        unique=False,
        postgresql_where="actual_end IS NOT NULL",
    )
    op.create_index(
        op.f("ix_visits_org_id_caregiver_uid_scheduled_start_id"),
        "visits",
        ["org_id", "caregiver_uid", "scheduled_start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_org_id_caregiver_uid_status"),
        "visits",
        ["org_id", "caregiver_uid", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_org_id_patient_id_scheduled_start_id"),
        "visits",
        ["org_id", "patient_id", "scheduled_start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_org_id_scheduled_start_id"),
        "visits",
        ["org_id", "scheduled_start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_org_id_status_scheduled_start_id"),
        "visits",
        ["org_id", "status", "scheduled_start", "id"],
        unique=False,
    )
    op.create_table(
        "agency_tasks",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assignee_uid", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "done", name="agencytaskstatus", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "assignee_uid"],
            ["memberships.org_id", "memberships.uid"],
            name=op.f("fk_agency_tasks_org_id_assignee_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"],
            ["visits.org_id", "visits.id"],
            name=op.f("fk_agency_tasks_org_id_visit_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_agency_tasks")),
    )
    op.create_index(
        op.f("ix_agency_tasks_org_id_assignee_uid_status_due_at_id"),
        "agency_tasks",
        ["org_id", "assignee_uid", "status", "due_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_agency_tasks_org_id_status_due_at_id"),
        "agency_tasks",
        ["org_id", "status", "due_at", "id"],
        unique=False,
    )
    op.create_table(
        "chart_submissions",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("content_sha256", sa.Text(), nullable=False),
        sa.Column("is_incomplete", sa.Boolean(), nullable=False),
        sa.Column("submitted_by", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"],
            ["visits.org_id", "visits.id"],
            name=op.f("fk_chart_submissions_org_id_visit_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_chart_submissions")),
        sa.UniqueConstraint(
            "org_id", "visit_id", "number", name=op.f("uq_chart_submissions_org_id_visit_id_number")
        ),
    )
    op.create_table(
        "evv_events",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("clock_in", "clock_out", name="evveventtype", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("device_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("server_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("send_skew_ms", sa.BigInteger(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("distance_m", sa.Double(), nullable=True),
        sa.Column("geofence_meters", sa.Integer(), nullable=False),
        sa.Column("outside_geofence", sa.Boolean(), nullable=False),
        sa.Column("location_missing_reason", sa.Text(), nullable=True),
        sa.Column(
            "location_type",
            sa.Enum("home", "community", name="locationtype", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("is_mocked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visits.org_id", "visits.id"], name=op.f("fk_evv_events_org_id_visit_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_evv_events")),
        sa.UniqueConstraint("org_id", "visit_id", "type", name=op.f("uq_evv_events_org_id_visit_id_type")),
    )
    op.create_table(
        "notes",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("note", "fall", "incident", "observation", name="notetype", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_conflict", sa.Boolean(), nullable=False),
        sa.Column("is_entered_in_error", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("server_time", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "patient_id"],
            ["patients.org_id", "patients.id"],
            name=op.f("fk_notes_org_id_patient_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visits.org_id", "visits.id"], name=op.f("fk_notes_org_id_visit_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_notes")),
    )
    op.create_index(
        op.f("ix_notes_org_id_patient_id_created_at"),
        "notes",
        ["org_id", "patient_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notes_org_id_type_server_time"), "notes", ["org_id", "type", "server_time"], unique=False
    )
    op.create_index(op.f("ix_notes_org_id_visit_id"), "notes", ["org_id", "visit_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visits.org_id", "visits.id"], name=op.f("fk_photos_org_id_visit_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_org_id_visit_id"), "photos", ["org_id", "visit_id"], unique=False)
    op.create_table(
        "qa_comments",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("submission_number", sa.Integer(), nullable=False),
        sa.Column(
            "section",
            sa.Enum(
                "general",
                "times",
                "tasks",
                "diagnoses",
                "medications",
                "notes",
                "signatures",
                name="chartsection",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"],
            ["visits.org_id", "visits.id"],
            name=op.f("fk_qa_comments_org_id_visit_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_qa_comments")),
    )
    op.create_index(
        op.f("ix_qa_comments_org_id_visit_id"), "qa_comments", ["org_id", "visit_id"], unique=False
    )
    op.create_table(
        "qa_decisions",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("submission_number", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("approved", "returned", name="qaoutcome", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("is_own_chart", sa.Boolean(), nullable=False),
        sa.Column("reviewer_uid", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"],
            ["visits.org_id", "visits.id"],
            name=op.f("fk_qa_decisions_org_id_visit_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_qa_decisions")),
    )
    op.create_index(
        op.f("ix_qa_decisions_org_id_visit_id"), "qa_decisions", ["org_id", "visit_id"], unique=False
    )
    op.create_table(
        "signatures",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("submission_number", sa.Integer(), nullable=False),
        sa.Column(
            "signer", sa.Enum("patient", "staff", name="signer", native_enum=False, length=64), nullable=False
        ),
        sa.Column("svg_path", sa.Text(), nullable=True),
        sa.Column("unable_reason", sa.Text(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("server_time", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visits.org_id", "visits.id"], name=op.f("fk_signatures_org_id_visit_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_signatures")),
    )
    op.create_index(op.f("ix_signatures_org_id_visit_id"), "signatures", ["org_id", "visit_id"], unique=False)
    op.create_table(
        "refused_operations",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "clock_event",
                "task_result",
                "note",
                "note_retraction",
                "signature",
                "diagnosis",
                "medication",
                "resubmission",
                name="operationkind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("target", sa.Text(), nullable=True),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=False),
        sa.Column("effective_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("server_time", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "note_id"],
            ["notes.org_id", "notes.id"],
            name=op.f("fk_refused_operations_org_id_note_id"),
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_refused_operations")),
    )
    op.create_index(
        op.f("ix_refused_operations_org_id_note_id"),
        "refused_operations",
        ["org_id", "note_id"],
        unique=False,
    )


def restrict_access() -> None:
    create_application_role()
    for table_name in ("users", "auth_sessions", "organisations", "memberships", "outbox_messages"):
        grant_table_access(table_name, is_updatable=True)
    for table_name in (
        "agency_tasks",
        "diagnoses",
        "idempotency_records",
        "medications",
        "notes",
        "notifications",
        "patients",
        "service_types",
        "visits",
    ):
        secure_tenant_table(table_name, is_updatable=True)
    for table_name in (
        "audit_entries",
        "chart_submissions",
        "clinical_revisions",
        "evv_events",
        "photos",
        "qa_comments",
        "qa_decisions",
        "refused_operations",
        "signatures",
    ):
        secure_tenant_table(table_name, is_updatable=False)
    op.execute("CREATE POLICY account_events ON audit_entries FOR INSERT WITH CHECK (org_id IS NULL)")
