from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKeyConstraint, Index, UniqueConstraint, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import JsonObject, TenantModel, build_tenant_foreign_key
from porchnote.core.text_search import fold_text


class PatientStatus(StrEnum):
    ACTIVE = "active"
    DISCHARGED = "discharged"


class DiagnosisStatus(StrEnum):
    ACTIVE = "active"
    RESOLVED = "resolved"


class MedicationStatus(StrEnum):
    ACTIVE = "active"
    DISCONTINUED = "discontinued"


class DemographicColumns:
    """The name, birth date and address of a patient or a referral."""

    first_name: Mapped[str]
    last_name: Mapped[str]
    name: Mapped[str] = mapped_column(Computed("first_name || ' ' || last_name", persisted=True))
    # Stored without case or accents, so that a search folds only its query.
    sort_name: Mapped[str] = mapped_column(
        Computed(fold_text(literal_column("last_name || ' ' || first_name")), persisted=True)
    )
    dob: Mapped[date]
    address_line1: Mapped[str]
    address_line2: Mapped[str | None]
    city: Mapped[str]
    state: Mapped[str]
    postal_code: Mapped[str]
    address: Mapped[str] = mapped_column(
        Computed(
            "address_line1 || coalesce(', ' || address_line2, '')"
            " || ', ' || city || ', ' || state || ' ' || postal_code",
            persisted=True,
        )
    )
    phone: Mapped[str | None]


class Patient(DemographicColumns, TenantModel):
    __tablename__ = "patients"
    __table_args__ = (
        ForeignKeyConstraint(["org_id"], ["organisations.id"]),
        Index(None, "org_id", "sort_name", "id"),
        Index(None, "org_id", "dob"),
    )

    lat: Mapped[float | None]
    lng: Mapped[float | None]
    emergency_contact: Mapped[str | None]
    emergency_contact_phone: Mapped[str | None]
    allergies: Mapped[str | None]
    care_summary: Mapped[str | None]
    default_task_codes: Mapped[list[str]]
    medicaid_id: Mapped[str | None]
    # None selects the default in the organisation's `ExportSettings`.
    payer_id: Mapped[str | None]
    payer_program: Mapped[str | None]
    is_private_pay: Mapped[bool] = mapped_column(default=False, server_default="false")
    status: Mapped[PatientStatus]
    created_at: Mapped[datetime]


class ClinicalRecord(TenantModel):
    """A diagnosis or a medication. Each `version` has a `ClinicalRevision`."""

    __abstract__ = True

    patient_id: Mapped[UUID]
    version: Mapped[int]
    is_entered_in_error: Mapped[bool]
    created_at: Mapped[datetime]
    updated_by: Mapped[UUID]
    updated_at: Mapped[datetime]


class Diagnosis(ClinicalRecord):
    __tablename__ = "diagnoses"
    __table_args__ = (build_tenant_foreign_key("patient_id", "patients"), Index(None, "org_id", "patient_id"))

    code: Mapped[str]
    description: Mapped[str]
    status: Mapped[DiagnosisStatus]


class Medication(ClinicalRecord):
    __tablename__ = "medications"
    __table_args__ = (build_tenant_foreign_key("patient_id", "patients"), Index(None, "org_id", "patient_id"))

    name: Mapped[str]
    dose: Mapped[str]
    route: Mapped[str]
    frequency: Mapped[str]
    status: Mapped[MedicationStatus]


class ClinicalRevision(TenantModel):
    """The immutable field values of one version of the diagnosis or medication `record_id`."""

    __tablename__ = "clinical_revisions"
    __table_args__ = (
        build_tenant_foreign_key("patient_id", "patients"),
        UniqueConstraint("org_id", "record_id", "entity", "version"),
        Index(None, "org_id", "patient_id", "updated_at"),
    )

    patient_id: Mapped[UUID]
    entity: Mapped[str]
    record_id: Mapped[UUID]
    version: Mapped[int]
    content: Mapped[JsonObject]
    updated_by: Mapped[UUID]
    updated_at: Mapped[datetime]
