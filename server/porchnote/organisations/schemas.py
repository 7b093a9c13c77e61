from datetime import datetime
from uuid import UUID

from porchnote.core.context import Role
from porchnote.core.fields import Name, TimeZoneName
from porchnote.core.schemas import ApiModel
from porchnote.organisations.models import MembershipStatus, UnitRounding


class CreateOrganisationRequest(ApiModel):
    name: Name
    time_zone: TimeZoneName


class OrganisationResponse(ApiModel):
    """An organisation, with the caller's `role` and membership `status` in it."""

    id: UUID
    name: str
    time_zone: str
    geofence_meters: int
    office_phone: str | None
    workweek_start_weekday: int
    overtime_threshold_hours: int
    created_at: datetime
    role: Role
    status: MembershipStatus


class ServiceTypeResponse(ApiModel):
    id: UUID
    name: str
    procedure_code: str
    modifiers: list[str]
    unit_rounding: UnitRounding
    is_active: bool
