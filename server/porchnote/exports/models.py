from sqlalchemy import ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import JsonObject, TenantModel, build_member_foreign_key


class ExportSettings(TenantModel):
    """An organisation's identifiers. `id` equals `org_id`, and the first write creates the row."""

    __tablename__ = "export_settings"
    __table_args__ = (ForeignKeyConstraint(["org_id"], ["organisations.id"]),)

    provider_id: Mapped[str | None]
    default_payer_id: Mapped[str | None]
    default_payer_program: Mapped[str | None]
    adp_company_code: Mapped[str | None]
    # Maps a `TaskCode` to the state's code for it.
    task_state_codes: Mapped[JsonObject] = mapped_column(default=dict)


class WorkerProfile(TenantModel):
    """A member's identifiers in exports. `id` is the member's uid, and the first write creates the row."""

    __tablename__ = "worker_profiles"
    __table_args__ = (
        build_member_foreign_key("id"),
        UniqueConstraint("org_id", "state_id"),
        UniqueConstraint("org_id", "payroll_number"),
    )

    legal_first_name: Mapped[str | None]
    legal_last_name: Mapped[str | None]
    state_id: Mapped[str | None]
    payroll_number: Mapped[str | None]
