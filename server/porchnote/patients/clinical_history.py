"""Reads every saved version of a patient's diagnoses and medications."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.auth.models import select_display_name
from porchnote.core.context import RequestContext
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.schemas import Page
from porchnote.patients.access import get_readable_patient
from porchnote.patients.models import ClinicalRevision
from porchnote.patients.schemas import ClinicalRevisionResponse

_PreviousRevision = aliased(ClinicalRevision)
_PREVIOUS_CONTENT = (
    select(_PreviousRevision.content)
    .where(
        _PreviousRevision.record_id == ClinicalRevision.record_id,
        _PreviousRevision.entity == ClinicalRevision.entity,
        _PreviousRevision.version == ClinicalRevision.version - 1,
    )
    .scalar_subquery()
)


async def list_clinical_revisions(
    context: RequestContext, patient_id: UUID, page: PageRequest
) -> Page[ClinicalRevisionResponse]:
    """Check access, audit the read and return the revisions, newest first."""
    patient = await get_readable_patient(context, patient_id)
    record_audit_entry(context, AuditAction.PATIENT_VIEWED, patient)
    statement = select_fields(
        ClinicalRevisionResponse,
        ClinicalRevision,
        previous_content=_PREVIOUS_CONTENT,
        updated_by_name=select_display_name(ClinicalRevision.updated_by),
    ).where(ClinicalRevision.patient_id == patient_id)
    return await fetch_page(
        context.session,
        statement,
        page,
        schema=ClinicalRevisionResponse,
        sort_columns=(ClinicalRevision.updated_at, ClinicalRevision.version, ClinicalRevision.id),
        is_descending=True,
    )
