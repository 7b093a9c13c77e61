from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import TenantModel, build_tenant_foreign_key


class EvvEventType(StrEnum):
    CLOCK_IN = auto()
    CLOCK_OUT = auto()


class LocationType(StrEnum):
    HOME = auto()
    COMMUNITY = auto()


class EvvExceptionCode(StrEnum):
    OUTSIDE_GEOFENCE = auto()
    LOCATION_MISSING = auto()
    LOW_ACCURACY = auto()
    MOCK_LOCATION = auto()
    HOME_LOCATION_UNSET = auto()
    CLOCK_SKEW = auto()
    MISSING_CLOCK_IN = auto()
    MISSING_CLOCK_OUT = auto()
    OVERLAPPING_VISIT = auto()
    SYNC_CONFLICT = auto()


class EvvEvent(TenantModel):
    """An immutable clock-in or clock-out."""

    __tablename__ = "evv_events"
    __table_args__ = (
        build_tenant_foreign_key("visit_id", "visits"),
        UniqueConstraint("org_id", "visit_id", "type"),
    )

    visit_id: Mapped[UUID]
    uid: Mapped[UUID]
    type: Mapped[EvvEventType]
    device_time: Mapped[datetime]
    effective_time: Mapped[datetime]
    server_time: Mapped[datetime]
    # `server_time` minus the `X-Device-Sent-At` header.
    send_skew_ms: Mapped[int | None] = mapped_column(BigInteger)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    distance_m: Mapped[float | None]
    # The organisation's radius when the event was recorded.
    geofence_meters: Mapped[int]
    outside_geofence: Mapped[bool]
    location_missing_reason: Mapped[str | None]
    location_type: Mapped[LocationType]
    is_mocked: Mapped[bool]
