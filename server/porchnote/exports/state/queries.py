"""Reads the patients, workers and visits of an export in batches."""

from collections import defaultdict
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, SQLColumnExpression, case, select

from porchnote.adjustments.models import ReasonCode, VisitAdjustment
from porchnote.auth.models import User
from porchnote.charting.models import Signature, Signer
from porchnote.core.context import TenantContext
from porchnote.core.downloads import stream_row_batches
from porchnote.evv.models import EvvEvent, EvvEventType
from porchnote.exports.models import WorkerProfile
from porchnote.exports.patient_coverage import EFFECTIVE_PAYER_ID, EFFECTIVE_PAYER_PROGRAM
from porchnote.exports.state.models import ExportedVisit, StateExportFormat
from porchnote.exports.state.selection import (
    REPORTED_ADJUSTMENT_KINDS,
    VISIT_REVISION,
    VisitCondition,
    build_exported_visit_join,
    select_ids,
)
from porchnote.organisations.models import ServiceType
from porchnote.patients.models import Patient
from porchnote.visits.models import Visit

AnyRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class VisitRecord:
    visit: AnyRow
    events: dict[EvvEventType, AnyRow]
    adjustments: list[AnyRow]


_PATIENT_COLUMNS: tuple[SQLColumnExpression[Any], ...] = (
    Patient.first_name,
    Patient.last_name,
    Patient.medicaid_id,
    EFFECTIVE_PAYER_ID.label("payer_id"),
    EFFECTIVE_PAYER_PROGRAM.label("payer_program"),
)
_WORKER_COLUMNS = (WorkerProfile.legal_first_name, WorkerProfile.legal_last_name, WorkerProfile.state_id)

# Null if the patient has no signature entry, or was unable to sign.
_SIGNED_SUBMISSION_NUMBER = (
    select(case((Signature.svg_path.is_not(None), Signature.submission_number)))
    .where(Signature.visit_id == Visit.id, Signature.signer == Signer.PATIENT)
    .order_by(Signature.sequence.desc())
    .limit(1)
    .scalar_subquery()
)

_SELECT_VISITS = (
    select(
        Visit.id,
        Visit.caregiver_uid,
        Visit.actual_start,
        Visit.actual_end,
        Visit.status,
        Visit.tasks,
        Visit.is_manually_edited,
        Visit.submission_count,
        VISIT_REVISION.label("revision"),
        _SIGNED_SUBMISSION_NUMBER.label("signed_submission_number"),
        ServiceType.name.label("service_name"),
        ServiceType.procedure_code,
        ServiceType.modifiers,
        ServiceType.unit_rounding,
        User.email.label("caregiver_email"),
        Patient.address,
        *_PATIENT_COLUMNS,
        *_WORKER_COLUMNS,
    )
    .join_from(Visit, Patient)
    .join_from(Visit, ServiceType)
    .join(User, User.uid == Visit.caregiver_uid)
    .join(WorkerProfile, WorkerProfile.id == Visit.caregiver_uid)
)
_SELECT_EVENTS = select(
    EvvEvent.visit_id,
    EvvEvent.type,
    EvvEvent.effective_time,
    EvvEvent.lat,
    EvvEvent.lng,
    EvvEvent.location_type,
)
_SELECT_ADJUSTMENTS = (
    select(
        VisitAdjustment.visit_id,
        VisitAdjustment.memo,
        VisitAdjustment.reason_name,
        VisitAdjustment.created_at,
        VisitAdjustment.author_uid,
        User.email.label("author_email"),
        ReasonCode.state_code,
    )
    .join_from(VisitAdjustment, ReasonCode)
    .join(User, User.uid == VisitAdjustment.author_uid)
    .where(VisitAdjustment.kind.in_(REPORTED_ADJUSTMENT_KINDS))
    .order_by(VisitAdjustment.sequence)
)


def stream_patients(context: TenantContext, condition: VisitCondition) -> AsyncIterator[Sequence[AnyRow]]:
    """Yield the patients of the visits that meet `condition`, in name order."""
    statement = (
        select(
            Patient.id,
            Patient.name,
            Patient.address_line1,
            Patient.address_line2,
            Patient.city,
            Patient.state,
            Patient.postal_code,
            *_PATIENT_COLUMNS,
        )
        .where(Patient.id.in_(select(Visit.patient_id).where(condition)))
        .order_by(Patient.sort_name, Patient.created_at.desc(), Patient.id)
    )
    return stream_row_batches(context.session, statement)


def stream_workers(context: TenantContext, condition: VisitCondition) -> AsyncIterator[Sequence[AnyRow]]:
    """Yield the caregivers of the visits that meet `condition`, in name order."""
    statement = (
        select(User.uid, User.display_name, *_WORKER_COLUMNS)
        .outerjoin_from(User, WorkerProfile, WorkerProfile.id == User.uid)
        .where(User.uid.in_(select(Visit.caregiver_uid).where(condition)))
        .order_by(User.display_name, User.uid)
    )
    return stream_row_batches(context.session, statement)


async def stream_visits(
    context: TenantContext, condition: VisitCondition, file_format: StateExportFormat
) -> AsyncIterator[list[VisitRecord]]:
    """Yield the visits that meet `condition`, in time order. Each worker must have a profile."""
    statement = (
        _SELECT_VISITS.outerjoin(ExportedVisit, build_exported_visit_join(file_format))
        .add_columns(
            ExportedVisit.revision.label("exported_revision"), ExportedVisit.calls.label("exported_calls")
        )
        .where(condition)
        .order_by(Visit.actual_start, Visit.id)
    )
    async for visits in stream_row_batches(context.session, statement):
        visit_ids = select_ids(visit.id for visit in visits)
        events = await _group_by_visit(context, _SELECT_EVENTS.where(EvvEvent.visit_id.in_(visit_ids)))
        adjustments = await _group_by_visit(
            context, _SELECT_ADJUSTMENTS.where(VisitAdjustment.visit_id.in_(visit_ids))
        )
        yield [
            VisitRecord(visit, {event.type: event for event in events[visit.id]}, adjustments[visit.id])
            for visit in visits
        ]


async def _group_by_visit(
    context: TenantContext, statement: Select[*tuple[Any, ...]]
) -> defaultdict[UUID, list[AnyRow]]:
    rows_by_visit_id = defaultdict(list)
    for row in await context.session.execute(statement):
        rows_by_visit_id[row.visit_id].append(row)
    return rows_by_visit_id
