"""The visits that relate to a patient's home coordinates: their source, and those flagged without them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.auth.models import select_display_name
from porchnote.core.context import TenantContext
from porchnote.core.errors import RuleError
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import build_access_error, get_record
from porchnote.core.schemas import Page
from porchnote.evv.models import EvvEvent, EvvEventType, EvvExceptionCode, LocationType
from porchnote.patients.models import Patient
from porchnote.patients.schemas import ClockInPositionResponse
from porchnote.visits.models import Visit
from porchnote.visits.service import lock_visits


async def list_clock_in_positions(
    context: TenantContext, patient_id: UUID, page: PageRequest
) -> Page[ClockInPositionResponse]:
    record_audit_entry(context, AuditAction.PATIENT_VIEWED, await get_record(context, Patient, patient_id))
    return await fetch_page(
        context.session,
        _select_usable_positions(patient_id),
        page,
        schema=ClockInPositionResponse,
        sort_columns=(Visit.scheduled_start, Visit.id),
        is_descending=True,
    )


async def get_clock_in_position(
    context: TenantContext, patient_id: UUID, *, visit_id: UUID
) -> ClockInPositionResponse:
    visit = await get_record(context, Visit, visit_id)
    if visit.patient_id != patient_id:
        raise build_access_error(Visit, visit_id)
    result = await context.session.execute(_select_usable_positions(patient_id).where(Visit.id == visit_id))
    row = result.first()
    if row is None:
        raise RuleError(
            "clock_in_position_unusable",
            f"Clock-in position is missing, mocked, inaccurate or not at home: visit_id={visit_id}",
        )
    return ClockInPositionResponse.model_validate(row)


async def lock_visits_without_home_location(context: TenantContext, patient_id: UUID) -> Sequence[Visit]:
    is_flagged = Visit.exception_codes.contains([EvvExceptionCode.HOME_LOCATION_UNSET])
    return await lock_visits(context, Visit.patient_id == patient_id, is_flagged)


def _select_usable_positions(patient_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select_fields(ClockInPositionResponse, EvvEvent, caregiver_name=select_display_name(EvvEvent.uid))
        .join(Visit, and_(Visit.org_id == EvvEvent.org_id, Visit.id == EvvEvent.visit_id))
        .where(
            Visit.patient_id == patient_id,
            EvvEvent.type == EvvEventType.CLOCK_IN,
            EvvEvent.location_type == LocationType.HOME,
            EvvEvent.lat.is_not(None),
            ~EvvEvent.is_mocked,
            EvvEvent.accuracy_m.is_(None) | (EvvEvent.accuracy_m <= EvvEvent.geofence_meters),
        )
    )
