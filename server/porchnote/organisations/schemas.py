import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from porchnote.core.context import Role
from porchnote.core.fields import Name, OptionalPhone, TimeZoneName
from porchnote.core.schemas import OMITTED, ApiModel
from porchnote.organisations.models import MembershipStatus, UnitRounding

MAX_MODIFIER_COUNT = 4


def _normalise_procedure_code(value: str) -> str:
    code = value.replace(" ", "")
    if not re.fullmatch(r"[A-Za-z0-9]{2,5}", code):
        raise PydanticCustomError("procedure_code_invalid", "Value is not 2 to 5 letters or digits")
    return code.upper()


def _normalise_modifiers(values: list[str]) -> list[str]:
    """Return `values` in upper case and without duplicates. Payers depend on their order."""
    if not all(re.fullmatch(r"[A-Za-z0-9]{2}", value) for value in values):
        raise PydanticCustomError("modifier_invalid", "A value is not 2 letters or digits")
    return list(dict.fromkeys(value.upper() for value in values))


ProcedureCode = Annotated[Name, AfterValidator(_normalise_procedure_code)]
Modifiers = Annotated[list[Name], Field(max_length=MAX_MODIFIER_COUNT), AfterValidator(_normalise_modifiers)]


class CreateOrganisationRequest(ApiModel):
    name: Name
    time_zone: TimeZoneName


class UpdateOrganisationRequest(ApiModel):
    name: Name = OMITTED
    time_zone: TimeZoneName = OMITTED
    geofence_meters: Annotated[int, Field(ge=10, le=10_000)] = OMITTED
    office_phone: OptionalPhone = None
    workweek_start_weekday: Annotated[int, Field(ge=1, le=7, description="1 is Monday.")] = OMITTED
    overtime_threshold_hours: Annotated[int, Field(ge=1, le=168)] = OMITTED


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


class CreateServiceTypeRequest(ApiModel):
    name: Name
    procedure_code: ProcedureCode
    modifiers: Modifiers = Field(default_factory=list)
    unit_rounding: UnitRounding = UnitRounding.EIGHT_MINUTE_RULE


class UpdateServiceTypeRequest(ApiModel):
    name: Name = OMITTED
    procedure_code: ProcedureCode = OMITTED
    modifiers: Modifiers = OMITTED
    unit_rounding: UnitRounding = OMITTED
    is_active: bool = OMITTED


class ServiceTypeResponse(ApiModel):
    id: UUID
    name: str
    procedure_code: str
    modifiers: list[str]
    unit_rounding: UnitRounding
    is_active: bool
