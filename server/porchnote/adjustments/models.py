from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, Identity, Index, UniqueConstraint, exists
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.charting.models import Note
from porchnote.core.models import TenantModel, build_member_foreign_key, build_tenant_foreign_key


class ReasonCategory(StrEnum):
    EDIT = auto()
    MISSED_VISIT = auto()


class DefaultReasonKey(StrEnum):
    NO_CLOCK_IN = auto()
    NO_CLOCK_OUT = auto()
    NO_CLOCK_EVENTS = auto()
    LOCATION_MISMATCH = auto()
    SERVED_AWAY_FROM_HOME = auto()
    PHONE_UNUSABLE = auto()
    NO_CONNECTION = auto()
    ENTRY_ERROR = auto()
    NO_COVER = auto()
    CAREGIVER_NO_SHOW = auto()
    PATIENT_CANCELLED = auto()
    PATIENT_REFUSED = auto()
    HOSPITAL_STAY = auto()
    OTHER = auto()


class AdjustmentKind(StrEnum):
    CORRECTION = auto()
    MANUAL_CLOCK_OUT = auto()
    PAPER_VISIT = auto()
    CONFLICT_CONVERSION = auto()
    CHART_CLOSURE = auto()
    ADDENDUM = auto()
    MISSED_REASON = auto()
    ACKNOWLEDGEMENT = auto()


# The kinds that set a visit's times or service, which states count as manual edits.
MANUAL_EDIT_KINDS = (
    AdjustmentKind.CORRECTION,
    AdjustmentKind.MANUAL_CLOCK_OUT,
    AdjustmentKind.PAPER_VISIT,
    AdjustmentKind.CONFLICT_CONVERSION,
)


class ReasonCode(TenantModel):
    """While `default_key` is set, the app shows its translation instead of `name`. Renaming clears it."""

    __tablename__ = "reason_codes"
    __table_args__ = (ForeignKeyConstraint(["org_id"], ["organisations.id"]),)

    category: Mapped[ReasonCategory]
    name: Mapped[str]
    default_key: Mapped[DefaultReasonKey | None]
    state_code: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    sort_index: Mapped[int]


class VisitAdjustment(TenantModel):
    """A manager's immutable correction, with the visit's values before and after it."""

    __tablename__ = "visit_adjustments"
    __table_args__ = (
        build_tenant_foreign_key("visit_id", "visits"),
        build_tenant_foreign_key("reason_code_id", "reason_codes"),
        build_tenant_foreign_key("note_id", "notes"),
        build_member_foreign_key("author_uid"),
        Index(None, "org_id", "visit_id", "sequence"),
        UniqueConstraint("org_id", "note_id"),
    )

    visit_id: Mapped[UUID]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[AdjustmentKind]
    reason_code_id: Mapped[UUID]
    # Copies, so that renaming a reason code does not change what a manager attested to.
    reason_name: Mapped[str]
    reason_default_key: Mapped[DefaultReasonKey | None]
    memo: Mapped[str]
    is_attested: Mapped[bool]
    previous_start: Mapped[datetime | None]
    previous_end: Mapped[datetime | None]
    previous_service_type_id: Mapped[UUID]
    new_start: Mapped[datetime | None]
    new_end: Mapped[datetime | None]
    new_service_type_id: Mapped[UUID]
    acknowledged_exception_codes: Mapped[list[str]]
    # The conflict note that was converted, or the note that an addendum created.
    note_id: Mapped[UUID | None]
    author_uid: Mapped[UUID]
    created_at: Mapped[datetime]


# A conflict note that became a worked visit. That visit has its own copy of each refused note.
IS_CONVERTED_NOTE = Note.is_conflict & exists().where(VisitAdjustment.note_id == Note.id)
