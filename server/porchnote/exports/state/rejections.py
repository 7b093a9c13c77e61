"""Finds the records that a state would reject. A CSV file needs the federal elements; Sandata needs more."""

from collections.abc import AsyncIterator

from sqlalchemy import func, or_, select, tuple_

from porchnote.adjustments.models import ReasonCode, VisitAdjustment
from porchnote.core.context import TenantContext
from porchnote.core.downloads import stream_row_batches
from porchnote.core.limits import MAX_VISIT_DURATION
from porchnote.evv.exceptions import build_open_exception_filter
from porchnote.evv.models import EvvExceptionCode
from porchnote.exports.agency_settings import get_export_settings
from porchnote.exports.state.models import StateExportFormat
from porchnote.exports.state.queries import stream_patients, stream_workers
from porchnote.exports.state.sandata_values import SANDATA_ZONES, is_address_part_accepted, is_name_accepted
from porchnote.exports.state.schemas import RejectedRecord, RejectedRecordType, RejectionCode
from porchnote.exports.state.selection import REPORTED_ADJUSTMENT_KINDS, VisitCondition
from porchnote.organisations.models import Organisation
from porchnote.patients.models import Patient
from porchnote.visits.models import Visit

_VISIT_REJECTIONS: dict[RejectionCode, VisitCondition] = {
    RejectionCode.CLOCK_OUT_MISSING: Visit.actual_end.is_(None),
    RejectionCode.DURATION_INVALID: or_(
        Visit.actual_end <= Visit.actual_start,
        Visit.actual_end > Visit.actual_start + MAX_VISIT_DURATION,
    ),
    RejectionCode.LOCATION_UNEXPLAINED: build_open_exception_filter(EvvExceptionCode.LOCATION_MISSING),
}


async def list_rejected_records(
    context: TenantContext, condition: VisitCondition, file_format: StateExportFormat
) -> list[RejectedRecord]:
    """Check the visits that meet `condition`. Records whose fix clears the most visits come first."""
    is_sandata = file_format is StateExportFormat.SANDATA
    records = [record async for record in _check_workers(context, condition, is_sandata=is_sandata)]
    records += [record async for record in _check_patients(context, condition, is_sandata=is_sandata)]
    records += [record async for record in _check_visits(context, condition)]
    if not is_sandata:
        return records
    lacks_payer = any(RejectionCode.PAYER_MISSING in record.codes for record in records)
    return [
        *await _check_agency(context, lacks_payer=lacks_payer),
        *await _check_reason_codes(context, condition),
        *records,
    ]


def _list_raised_codes(is_raised: dict[RejectionCode, bool]) -> list[RejectionCode]:
    return [code for code in is_raised if is_raised[code]]


async def _check_agency(context: TenantContext, *, lacks_payer: bool) -> list[RejectedRecord]:
    settings = await get_export_settings(context)
    codes = _list_raised_codes(
        {
            RejectionCode.PROVIDER_ID_MISSING: not settings.provider_id,
            RejectionCode.TIME_ZONE_UNSUPPORTED: context.time_zone not in SANDATA_ZONES,
            RejectionCode.DEFAULT_PAYER_MISSING: lacks_payer,
        }
    )
    if not codes:
        return []
    organisation = await context.session.get_one(Organisation, context.org_id)
    return [
        RejectedRecord(id=context.org_id, type=RejectedRecordType.AGENCY, name=organisation.name, codes=codes)
    ]


async def _check_reason_codes(context: TenantContext, condition: VisitCondition) -> list[RejectedRecord]:
    used_reason_ids = (
        select(VisitAdjustment.reason_code_id)
        .join(Visit)
        .where(condition, VisitAdjustment.kind.in_(REPORTED_ADJUSTMENT_KINDS))
    )
    reasons = await context.session.scalars(
        select(ReasonCode)
        .where(ReasonCode.state_code.is_(None), ReasonCode.id.in_(used_reason_ids))
        .order_by(ReasonCode.sort_index)
    )
    return [
        RejectedRecord(
            id=reason.id,
            type=RejectedRecordType.REASON_CODE,
            name=reason.name,
            codes=[RejectionCode.STATE_CODE_MISSING],
            default_reason_key=reason.default_key,
        )
        for reason in reasons
    ]


async def _check_workers(
    context: TenantContext, condition: VisitCondition, *, is_sandata: bool
) -> AsyncIterator[RejectedRecord]:
    async for workers in stream_workers(context, condition):
        for worker in workers:
            names = (worker.legal_first_name, worker.legal_last_name)
            has_invalid_name = any(name and not is_name_accepted(name) for name in names)
            if codes := _list_raised_codes(
                {
                    RejectionCode.LEGAL_NAME_MISSING: not all(names),
                    RejectionCode.LEGAL_NAME_INVALID: is_sandata and has_invalid_name,
                    RejectionCode.STATE_ID_MISSING: not worker.state_id,
                }
            ):
                yield RejectedRecord(
                    id=worker.uid, type=RejectedRecordType.WORKER, name=worker.display_name, codes=codes
                )


async def _check_patients(
    context: TenantContext, condition: VisitCondition, *, is_sandata: bool
) -> AsyncIterator[RejectedRecord]:
    shared_ids = await _find_shared_medicaid_ids(context)
    async for patients in stream_patients(context, condition):
        for patient in patients:
            has_valid_name = is_name_accepted(patient.first_name) and is_name_accepted(patient.last_name)
            address_parts = (patient.address_line1, patient.address_line2, patient.city)
            has_valid_address = all(map(is_address_part_accepted, address_parts))
            if codes := _list_raised_codes(
                {
                    RejectionCode.MEDICAID_ID_MISSING: not patient.medicaid_id,
                    RejectionCode.MEDICAID_ID_SHARED: patient.medicaid_id in shared_ids,
                    RejectionCode.PAYER_MISSING: is_sandata
                    and not (patient.payer_id and patient.payer_program),
                    RejectionCode.PATIENT_NAME_INVALID: is_sandata and not has_valid_name,
                    RejectionCode.ADDRESS_TOO_LONG: is_sandata and not has_valid_address,
                }
            ):
                yield RejectedRecord(
                    id=patient.id, type=RejectedRecordType.PATIENT, name=patient.name, codes=codes
                )


async def _find_shared_medicaid_ids(context: TenantContext) -> set[str | None]:
    """Return the ids that two people have. Records with the same name and birth date are one person."""
    statement = (
        select(Patient.medicaid_id)
        .where(Patient.medicaid_id.is_not(None))
        .group_by(Patient.medicaid_id)
        .having(func.count(tuple_(Patient.sort_name, Patient.dob).distinct()) > 1)
    )
    return set(await context.session.scalars(statement))


async def _check_visits(context: TenantContext, condition: VisitCondition) -> AsyncIterator[RejectedRecord]:
    statement = (
        select(Visit.id, Visit.actual_start, Patient.name)
        .add_columns(*_VISIT_REJECTIONS.values())
        .join_from(Visit, Patient)
        .where(condition, or_(*_VISIT_REJECTIONS.values()))
        .order_by(Visit.actual_start, Visit.id)
    )
    async for visits in stream_row_batches(context.session, statement):
        for visit_id, start, patient_name, *flags in visits:
            yield RejectedRecord(
                id=visit_id,
                type=RejectedRecordType.VISIT,
                name=patient_name,
                codes=_list_raised_codes(dict(zip(_VISIT_REJECTIONS, flags, strict=True))),
                visit_start=start,
            )
