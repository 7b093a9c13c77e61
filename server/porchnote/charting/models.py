from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import JsonObject, TenantModel, build_tenant_foreign_key


class NoteType(StrEnum):
    NOTE = auto()
    FALL = auto()
    INCIDENT = auto()
    OBSERVATION = auto()


URGENT_NOTE_TYPES = (NoteType.FALL, NoteType.INCIDENT)


class Signer(StrEnum):
    PATIENT = auto()
    STAFF = auto()


class OperationKind(StrEnum):
    CLOCK_EVENT = auto()
    TASK_RESULT = auto()
    NOTE = auto()
    NOTE_RETRACTION = auto()
    SIGNATURE = auto()
    DIAGNOSIS = auto()
    MEDICATION = auto()
    RESUBMISSION = auto()


class Note(TenantModel):
    """A note is immutable, except that it can be marked as entered in error.

    A conflict note collects one caregiver's `RefusedOperation` rows for the visit. Its `text` and
    `photo_ids` accumulate those of the refused notes.
    """

    __tablename__ = "notes"
    __table_args__ = (
        build_tenant_foreign_key("visit_id", "visits"),
        build_tenant_foreign_key("patient_id", "patients"),
        Index(None, "org_id", "visit_id"),
        Index(None, "org_id", "patient_id", "created_at"),
        Index(None, "org_id", "type", "server_time"),
    )

    visit_id: Mapped[UUID]
    patient_id: Mapped[UUID]
    author_uid: Mapped[UUID]
    type: Mapped[NoteType]
    text: Mapped[str]
    photo_ids: Mapped[list[UUID]]
    is_conflict: Mapped[bool] = mapped_column(default=False)
    is_entered_in_error: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    server_time: Mapped[datetime]


class RefusedOperation(TenantModel):
    """An immutable copy of an operation that was not applied. `target` is the last segment of its path."""

    __tablename__ = "refused_operations"
    __table_args__ = (build_tenant_foreign_key("note_id", "notes"), Index(None, "org_id", "note_id"))

    note_id: Mapped[UUID]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[OperationKind]
    target: Mapped[str | None]
    body: Mapped[JsonObject]
    error_code: Mapped[str]
    effective_time: Mapped[datetime]
    server_time: Mapped[datetime]


class Photo(TenantModel):
    __tablename__ = "photos"
    __table_args__ = (build_tenant_foreign_key("visit_id", "visits"), Index(None, "org_id", "visit_id"))

    visit_id: Mapped[UUID]
    patient_id: Mapped[UUID]
    uploaded_by: Mapped[UUID]
    uploaded_at: Mapped[datetime]


class Signature(TenantModel):
    """An immutable signature for submission `submission_number`. A signer's last `sequence` counts."""

    __tablename__ = "signatures"
    __table_args__ = (build_tenant_foreign_key("visit_id", "visits"), Index(None, "org_id", "visit_id"))

    visit_id: Mapped[UUID]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    submission_number: Mapped[int]
    signer: Mapped[Signer]
    svg_path: Mapped[str | None]
    unable_reason: Mapped[str | None]
    signed_at: Mapped[datetime]
    server_time: Mapped[datetime]


class ChartSubmission(TenantModel):
    """The immutable snapshot of a chart. `content` is a `ChartContent`; `number` starts at 1."""

    __tablename__ = "chart_submissions"
    __table_args__ = (
        build_tenant_foreign_key("visit_id", "visits"),
        UniqueConstraint("org_id", "visit_id", "number"),
    )

    visit_id: Mapped[UUID]
    number: Mapped[int]
    content: Mapped[JsonObject]
    content_sha256: Mapped[str]
    is_incomplete: Mapped[bool]
    submitted_by: Mapped[UUID]
    submitted_at: Mapped[datetime]
