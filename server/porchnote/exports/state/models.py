from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import JsonObject, TenantModel, build_member_foreign_key, build_tenant_foreign_key


class StateExportFormat(StrEnum):
    CSV = auto()
    SANDATA = auto()


class StateExport(TenantModel):
    """The immutable record of one exported file. The file itself is not stored."""

    __tablename__ = "state_exports"
    __table_args__ = (build_member_foreign_key("author_uid"), UniqueConstraint("org_id", "sequence_id"))

    file_format: Mapped[StateExportFormat]
    start_date: Mapped[date]
    end_date: Mapped[date]
    # The `SequenceID` of every record in a Sandata file.
    sequence_id: Mapped[int] = mapped_column(BigInteger)
    visit_count: Mapped[int]
    rejected_visit_count: Mapped[int]
    author_uid: Mapped[UUID]
    created_at: Mapped[datetime]


class ExportedVisit(TenantModel):
    """The latest export of the visit `id` in one format."""

    __tablename__ = "exported_visits"
    __table_args__ = (
        build_tenant_foreign_key("id", "visits"),
        build_tenant_foreign_key("export_id", "state_exports"),
        Index(None, "org_id", "export_id"),
    )

    file_format: Mapped[StateExportFormat] = mapped_column(primary_key=True)
    export_id: Mapped[UUID]
    # The value of `VISIT_REVISION` at that export.
    revision: Mapped[int]
    # Sandata's `Calls` as first exported. Later exports repeat them unchanged. Empty for a CSV file.
    calls: Mapped[list[JsonObject]]
