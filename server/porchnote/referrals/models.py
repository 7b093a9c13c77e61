from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped

from porchnote.core.models import TenantModel, build_tenant_foreign_key
from porchnote.patients.models import DemographicColumns


class ReferralStatus(StrEnum):
    NEW = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class Referral(DemographicColumns, TenantModel):
    __tablename__ = "referrals"
    __table_args__ = (
        ForeignKeyConstraint(["org_id"], ["organisations.id"]),
        build_tenant_foreign_key("patient_id", "patients"),
        Index(None, "org_id", "received_at", "id"),
        Index(None, "org_id", "status", "received_at", "id"),
    )

    source: Mapped[str]
    services_requested: Mapped[list[str]]
    status: Mapped[ReferralStatus]
    decline_reason: Mapped[str | None]
    patient_id: Mapped[UUID | None]
    received_at: Mapped[datetime]
    decided_by: Mapped[UUID | None]
    decided_at: Mapped[datetime | None]
