"""Which patients a member may read."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, select, true, union_all
from sqlalchemy.orm import aliased

from porchnote.core.context import RequestContext
from porchnote.core.limits import MAX_VISIT_DURATION
from porchnote.core.records import build_access_error
from porchnote.patients.models import Patient
from porchnote.visits.models import OPEN_CHART_STATUSES, Visit, VisitStatus

CAREGIVER_ACCESS_PERIOD = timedelta(days=30)

_AssignedVisit = aliased(Visit)


def build_patient_access_filter(
    context: RequestContext, patient_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Return a condition that holds where the caller may read the patient in the column `patient_id`."""
    if context.is_manager:
        return true()
    period_start = context.now - CAREGIVER_ACCESS_PERIOD
    assigned_patients = select(_AssignedVisit.patient_id).where(_AssignedVisit.caregiver_uid == context.uid)
    recent_patients = assigned_patients.where(
        _AssignedVisit.status != VisitStatus.CANCELLED,
        _AssignedVisit.scheduled_end >= period_start,
        _AssignedVisit.scheduled_start >= period_start - MAX_VISIT_DURATION,
    )
    open_chart_patients = [
        assigned_patients.where(_AssignedVisit.status == status) for status in OPEN_CHART_STATUSES
    ]
    # Each branch is one index range. With OR or IN, PostgreSQL reads the caregiver's whole history.
    return patient_id.in_(union_all(recent_patients, *open_chart_patients))


async def get_readable_patient(context: RequestContext, patient_id: UUID) -> Patient:
    patient = await context.session.scalar(
        select(Patient).where(Patient.id == patient_id, build_patient_access_filter(context, Patient.id))
    )
    if patient is None:
        raise build_access_error(Patient, patient_id)
    return patient
