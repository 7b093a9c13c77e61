from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from porchnote.core.fields import Latitude, Longitude, OptionalShortText
from porchnote.core.operations import VisitOperationRequest
from porchnote.core.schemas import ApiModel
from porchnote.evv.models import EvvEventType, EvvExceptionCode, LocationType


class EvvEventRequest(VisitOperationRequest):
    type: EvvEventType
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: Annotated[float, Field(ge=0, le=40_000_000)] | None = None
    location_missing_reason: OptionalShortText = None
    location_type: LocationType = LocationType.HOME
    is_mocked: bool = False

    @model_validator(mode="after")
    def validate_location(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise PydanticCustomError("coordinates_incomplete", "lat and lng must be sent together")
        if self.lat is None and self.location_missing_reason is None:
            raise PydanticCustomError(
                "location_reason_required", "locationMissingReason is required without lat"
            )
        return self


class EvvEventResponse(ApiModel):
    id: UUID
    visit_id: UUID
    uid: UUID
    type: EvvEventType
    device_time: datetime
    effective_time: datetime
    server_time: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    distance_m: float | None
    geofence_meters: int
    outside_geofence: bool
    location_missing_reason: str | None
    location_type: LocationType
    is_mocked: bool


class EvvExceptionResponse(ApiModel):
    code: EvvExceptionCode
    is_acknowledged: bool
