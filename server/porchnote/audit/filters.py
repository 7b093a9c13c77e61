"""The query parameters that select audit entries."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from porchnote.audit.models import AuditAction
from porchnote.core.fields import BlankAsNone, CalendarDate, Instant

_BOUND_DESCRIPTION = "Inclusive. An instant, or a date in the organisation's time zone."


@dataclass(frozen=True)
class AuditFilter:
    uid: UUID | None
    action: AuditAction | None
    patient_id: UUID | None
    start: datetime | date | None
    end: datetime | date | None


async def _parse_audit_filter(
    uid: Annotated[UUID | None, BlankAsNone] = None,
    action: Annotated[AuditAction | None, BlankAsNone] = None,
    patient_id: Annotated[UUID | None, BlankAsNone, Query(alias="patientId")] = None,
    start: Annotated[
        Instant | CalendarDate | None, BlankAsNone, Query(alias="from", description=_BOUND_DESCRIPTION)
    ] = None,
    end: Annotated[
        Instant | CalendarDate | None, BlankAsNone, Query(alias="to", description=_BOUND_DESCRIPTION)
    ] = None,
) -> AuditFilter:
    return AuditFilter(uid, action, patient_id, start, end)


AuditFilterQuery = Annotated[AuditFilter, Depends(_parse_audit_filter)]
