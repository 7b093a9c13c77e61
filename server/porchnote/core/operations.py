"""The fields that every operation from a phone's queue carries."""

from datetime import datetime, timedelta
from typing import Annotated

from pydantic import Field

from porchnote.core.fields import Instant, Version
from porchnote.core.schemas import ApiModel

MAX_CLOCK_OFFSET_MS = timedelta(days=300 * 365) // timedelta(milliseconds=1)


class OperationRequest(ApiModel):
    device_time: Instant = Field(description="The phone's clock at the tap.")
    clock_offset_ms: Annotated[int, Field(ge=-MAX_CLOCK_OFFSET_MS, le=MAX_CLOCK_OFFSET_MS)] = Field(
        default=0, description="Server time minus phone time, as last known at the tap."
    )

    @property
    def effective_time(self) -> datetime:
        return self.device_time + timedelta(milliseconds=self.clock_offset_ms)


class VisitOperationRequest(OperationRequest):
    visit_version: Version = Field(gt=0, description="The visit version that the phone had.")
