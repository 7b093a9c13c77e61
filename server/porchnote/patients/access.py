"""Which patients a member may read."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select, true
from sqlalchemy.orm import aliased

from porchnote.core.context import RequestContext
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
    return patient_id.in_(
        select(_AssignedVisit.patient_id).where(
            _AssignedVisit.caregiver_uid == context.uid,
            _AssignedVisit.status != VisitStatus.CANCELLED,
            or_(
                _AssignedVisit.scheduled_end >= context.now - CAREGIVER_ACCESS_PERIOD,
                _AssignedVisit.status.in_(OPEN_CHART_STATUSES),
            ),
        )
    )


async def get_readable_patient(context: RequestContext, patient_id: UUID) -> Patient:
    patient = await context.session.scalar(
        select(Patient).where(Patient.id == patient_id, build_patient_access_filter(context, Patient.id))
    )
    if patient is None:
        raise build_access_error(Patient, patient_id)
    return patient
