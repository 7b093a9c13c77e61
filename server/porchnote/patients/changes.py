"""Live events about a patient record."""

from datetime import timedelta

from sqlalchemy import select

from porchnote.core.context import TenantContext
from porchnote.notifications.service import publish_change
from porchnote.patients.models import Patient
from porchnote.visits.models import Visit, VisitStatus

# Visits that start within this period of the current time cover the three days of a phone's agenda.
RECIPIENT_VISIT_PERIOD = timedelta(days=3)


async def publish_patient_change(context: TenantContext, patient: Patient) -> None:
    """Tell the managers, and the caregivers whose phones cache `patient`, that the record changed."""
    caregiver_uids = await context.session.scalars(
        select(Visit.caregiver_uid)
        .distinct()
        .where(
            Visit.patient_id == patient.id,
            Visit.status != VisitStatus.CANCELLED,
            Visit.scheduled_start.between(
                context.now - RECIPIENT_VISIT_PERIOD, context.now + RECIPIENT_VISIT_PERIOD
            ),
        )
    )
    publish_change(context, patient, *caregiver_uids)
