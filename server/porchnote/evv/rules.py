"""Pure clock rules. The app has the same ones, and `rule-cases.json` tests both."""

from datetime import datetime, timedelta
from math import asin, cos, radians, sin, sqrt
from typing import Literal

EARTH_RADIUS_M = 6_371_000
EARLY_CLOCK_IN_LIMIT = timedelta(minutes=30)


def compute_distance_m(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    """Return the haversine distance in metres between two positions given in degrees."""
    haversine = (
        sin(radians(to_lat - from_lat) / 2) ** 2
        + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def get_clock_in_window_state(
    scheduled_start: datetime, scheduled_end: datetime, effective_time: datetime
) -> Literal["too_early", "open", "too_late"]:
    if effective_time < scheduled_start - EARLY_CLOCK_IN_LIMIT:
        return "too_early"
    return "too_late" if effective_time > scheduled_end else "open"
