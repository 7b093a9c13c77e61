"""Each patient's Medicaid id and payer."""

from uuid import UUID

from sqlalchemy import func, select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import ensure_read_is_audited, record_audit_entry
from porchnote.core.context import TenantContext
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import apply_changes, get_record, lock_record
from porchnote.core.schemas import Page
from porchnote.core.text_search import build_search_filter
from porchnote.exports.models import ExportSettings
from porchnote.exports.schemas import (
    PatientCoverageResponse,
    PatientCoverageSummaryResponse,
    SearchExportRecordsRequest,
    UpdatePatientCoverageRequest,
)
from porchnote.patients.changes import publish_patient_change
from porchnote.patients.models import Patient

EFFECTIVE_PAYER_ID = func.coalesce(
    Patient.payer_id, select(ExportSettings.default_payer_id).scalar_subquery()
)
EFFECTIVE_PAYER_PROGRAM = func.coalesce(
    Patient.payer_program, select(ExportSettings.default_payer_program).scalar_subquery()
)


async def search_patient_coverages(
    context: TenantContext, body: SearchExportRecordsRequest, page: PageRequest
) -> Page[PatientCoverageSummaryResponse]:
    statement = select_fields(
        PatientCoverageSummaryResponse,
        Patient,
        has_medicaid_id=Patient.medicaid_id.is_not(None),
        effective_payer_id=EFFECTIVE_PAYER_ID,
        effective_payer_program=EFFECTIVE_PAYER_PROGRAM,
    ).where(build_search_filter(Patient.sort_name, body.query))
    if body.is_incomplete:
        missing_count = func.num_nulls(Patient.medicaid_id, EFFECTIVE_PAYER_ID, EFFECTIVE_PAYER_PROGRAM)
        statement = statement.where(~Patient.is_private_pay, missing_count > 0)
    return await fetch_page(
        context.session,
        statement,
        page,
        schema=PatientCoverageSummaryResponse,
        sort_columns=(Patient.sort_name, Patient.id),
    )


async def get_patient_coverage(context: TenantContext, patient_id: UUID) -> PatientCoverageResponse:
    await ensure_read_is_audited(context, AuditAction.PATIENT_VIEWED, Patient, patient_id)
    return PatientCoverageResponse.model_validate(await get_record(context, Patient, patient_id))


async def update_patient_coverage(
    context: TenantContext, patient_id: UUID, body: UpdatePatientCoverageRequest
) -> None:
    patient = await lock_record(context, Patient, patient_id)
    if changed_fields := apply_changes(patient, body.model_dump(by_alias=False, exclude_unset=True)):
        record_audit_entry(context, AuditAction.PATIENT_UPDATED, patient, changed_fields)
        await publish_patient_change(context, patient)
