from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import Base


class AuditAction(StrEnum):
    SIGNED_IN = auto()
    SIGN_IN_FAILED = auto()
    SIGNED_OUT = auto()
    SESSION_REFRESHED = auto()
    SESSION_REVOKED = auto()
    REGISTRATION_REQUESTED = auto()
    ACCOUNT_REGISTERED = auto()
    PASSWORD_RESET_REQUESTED = auto()
    PASSWORD_RESET = auto()
    PASSWORD_CHANGED = auto()
    PROFILE_UPDATED = auto()
    SIGN_IN_FAILURES_REPORTED = auto()

    ORGANISATION_CREATED = auto()
    ORGANISATION_UPDATED = auto()
    SERVICE_TYPE_CREATED = auto()
    SERVICE_TYPE_UPDATED = auto()
    STAFF_INVITED = auto()
    STAFF_UPDATED = auto()
    STAFF_DEACTIVATED = auto()
    STAFF_REACTIVATED = auto()
    INVITATION_RESENT = auto()
    INVITATION_WITHDRAWN = auto()
    INVITATION_ACCEPTED = auto()
    ADMIN_GRANTED = auto()

    REFERRAL_CREATED = auto()
    REFERRAL_VIEWED = auto()
    REFERRAL_ACCEPTED = auto()
    REFERRAL_DECLINED = auto()

    PATIENT_CREATED = auto()
    PATIENT_VIEWED = auto()
    PATIENT_DOWNLOADED = auto()
    PATIENT_UPDATED = auto()
    PATIENT_DISCHARGED = auto()
    PATIENT_READMITTED = auto()
    DIAGNOSIS_CREATED = auto()
    DIAGNOSIS_UPDATED = auto()
    MEDICATION_CREATED = auto()
    MEDICATION_UPDATED = auto()

    VISIT_CREATED = auto()
    VISIT_UPDATED = auto()
    VISIT_CANCELLED = auto()
    VISIT_MISSED = auto()
    VISIT_SERIES_CREATED = auto()
    VISIT_SERIES_UPDATED = auto()
    VISIT_SERIES_ENDED = auto()

    CLOCKED_IN = auto()
    CLOCKED_OUT = auto()
    TASK_RESULT_RECORDED = auto()
    NOTE_CREATED = auto()
    NOTE_MARKED_IN_ERROR = auto()
    SIGNATURE_RECORDED = auto()
    PHOTO_UPLOADED = auto()
    PHOTO_VIEWED = auto()
    OPERATION_REFUSED = auto()
    CHART_VIEWED = auto()
    CHART_SUBMITTED = auto()
    CHART_APPROVED = auto()
    CHART_RETURNED = auto()
    QA_COMMENT_CREATED = auto()

    AGENCY_TASK_CREATED = auto()
    AGENCY_TASK_UPDATED = auto()
    AGENCY_TASK_COMPLETED = auto()
    NOTIFICATIONS_READ = auto()

    VISIT_ADJUSTED = auto()
    REASON_CODE_CREATED = auto()
    REASON_CODE_UPDATED = auto()
    TRAVEL_CONFIRMED = auto()
    EXPORT_SETTINGS_UPDATED = auto()
    PAYROLL_EXPORTED = auto()
    CHART_EXPORTED = auto()
    STATE_DATA_EXPORTED = auto()
    AUDIT_LOG_EXPORTED = auto()


class AuditEntry(Base):
    """`org_id` is None for an account event of a user without a membership; `uid` is None for a job."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "org_id", "at", "id"),
        Index(None, "org_id", "uid", "at", "id"),
        Index(None, "org_id", "uid", "action", "at", "id"),
        Index(None, "org_id", "action", "at", "id"),
        Index(None, "org_id", "patient_id", "at", "id", postgresql_where="patient_id IS NOT NULL"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID | None]
    uid: Mapped[UUID | None]
    action: Mapped[AuditAction]
    entity: Mapped[str]
    entity_id: Mapped[UUID | None]
    patient_id: Mapped[UUID | None]
    changed_fields: Mapped[list[str]] = mapped_column(default=list)
    at: Mapped[datetime]
    device: Mapped[str]
