from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from porchnote.core.models import TenantModel, build_tenant_foreign_key


class ChartSection(StrEnum):
    GENERAL = auto()
    TIMES = auto()
    TASKS = auto()
    DIAGNOSES = auto()
    MEDICATIONS = auto()
    NOTES = auto()
    SIGNATURES = auto()


class QaOutcome(StrEnum):
    APPROVED = auto()
    RETURNED = auto()


class QaComment(TenantModel):
    __tablename__ = "qa_comments"
    __table_args__ = (build_tenant_foreign_key("visit_id", "visits"), Index(None, "org_id", "visit_id"))

    visit_id: Mapped[UUID]
    submission_number: Mapped[int]
    section: Mapped[ChartSection]
    text: Mapped[str]
    author_uid: Mapped[UUID]
    created_at: Mapped[datetime]


class QaDecision(TenantModel):
    """A manager's approval or return of one submission."""

    __tablename__ = "qa_decisions"
    __table_args__ = (build_tenant_foreign_key("visit_id", "visits"), Index(None, "org_id", "visit_id"))

    visit_id: Mapped[UUID]
    submission_number: Mapped[int]
    outcome: Mapped[QaOutcome]
    is_own_chart: Mapped[bool]
    reviewer_uid: Mapped[UUID]
    created_at: Mapped[datetime]
