from uuid import UUID

from fastapi import APIRouter

from porchnote.auth.dependencies import AdminContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.exports import agency_settings, patient_coverage, worker_profiles
from porchnote.exports.schemas import (
    ExportSettingsResponse,
    PatientCoverageResponse,
    PatientCoverageSummaryResponse,
    SearchExportRecordsRequest,
    UpdateExportSettingsRequest,
    UpdatePatientCoverageRequest,
    UpdateWorkerProfileRequest,
    WorkerProfileResponse,
)

router = APIRouter(tags=["export settings"])


@router.get("/export-settings")
async def get_export_settings(context: AdminContext) -> ExportSettingsResponse:
    return await agency_settings.get_export_settings(context)


@router.patch("/export-settings")
async def update_export_settings(
    body: UpdateExportSettingsRequest, context: AdminContext
) -> ExportSettingsResponse:
    if not context.is_replay:
        await agency_settings.update_export_settings(context, body)
    return await agency_settings.get_export_settings(context)


@router.post("/worker-profiles/search")
async def search_worker_profiles(
    body: SearchExportRecordsRequest, page: PageQuery, context: AdminContext
) -> Page[WorkerProfileResponse]:
    return await worker_profiles.search_worker_profiles(context, body, page)


@router.get("/worker-profiles/{uid}")
async def get_worker_profile(uid: UUID, context: AdminContext) -> WorkerProfileResponse:
    return await worker_profiles.get_worker_profile(context, uid)


@router.patch("/worker-profiles/{uid}")
async def update_worker_profile(
    uid: UUID, body: UpdateWorkerProfileRequest, context: AdminContext
) -> WorkerProfileResponse:
    if not context.is_replay:
        await worker_profiles.update_worker_profile(context, uid, body)
    return await worker_profiles.get_worker_profile(context, uid)


@router.post("/patient-coverages/search")
async def search_patient_coverages(
    body: SearchExportRecordsRequest, page: PageQuery, context: AdminContext
) -> Page[PatientCoverageSummaryResponse]:
    return await patient_coverage.search_patient_coverages(context, body, page)


@router.get("/patient-coverages/{patient_id}")
async def get_patient_coverage(patient_id: UUID, context: AdminContext) -> PatientCoverageResponse:
    return await patient_coverage.get_patient_coverage(context, patient_id)


@router.patch("/patient-coverages/{patient_id}")
async def update_patient_coverage(
    patient_id: UUID, body: UpdatePatientCoverageRequest, context: AdminContext
) -> PatientCoverageResponse:
    if not context.is_replay:
        await patient_coverage.update_patient_coverage(context, patient_id, body)
    return await patient_coverage.get_patient_coverage(context, patient_id)
