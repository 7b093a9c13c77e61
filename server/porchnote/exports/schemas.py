from uuid import UUID

from pydantic import Field

from porchnote.adjustments.schemas import OptionalStateCode
from porchnote.core.fields import OptionalName
from porchnote.core.identifiers import OptionalMedicaidId
from porchnote.core.schemas import OMITTED, ApiModel
from porchnote.exports.fields import (
    OptionalCompanyCode,
    OptionalPayerId,
    OptionalPayerProgram,
    OptionalPayrollNumber,
    OptionalWorkerStateId,
)
from porchnote.organisations.models import MembershipStatus
from porchnote.patients.models import PatientStatus
from porchnote.visits.tasks import TaskCode


class UpdateExportSettingsRequest(ApiModel):
    provider_id: OptionalMedicaidId = None
    default_payer_id: OptionalPayerId = None
    default_payer_program: OptionalPayerProgram = None
    adp_company_code: OptionalCompanyCode = None
    task_state_codes: dict[TaskCode, OptionalStateCode] = Field(
        default_factory=dict, description="An absent task keeps its code, and null removes it."
    )


class ExportSettingsResponse(ApiModel):
    provider_id: str | None
    default_payer_id: str | None
    default_payer_program: str | None
    adp_company_code: str | None
    task_state_codes: dict[TaskCode, str]


class SearchExportRecordsRequest(ApiModel):
    query: OptionalName = None
    is_incomplete: bool = Field(default=False, description="Only the records that lack a value.")


class UpdateWorkerProfileRequest(ApiModel):
    legal_first_name: OptionalName = None
    legal_last_name: OptionalName = None
    state_id: OptionalWorkerStateId = None
    payroll_number: OptionalPayrollNumber = None


class WorkerProfileResponse(ApiModel):
    uid: UUID
    display_name: str
    status: MembershipStatus
    legal_first_name: str | None
    legal_last_name: str | None
    state_id: str | None
    payroll_number: str | None


class UpdatePatientCoverageRequest(ApiModel):
    medicaid_id: OptionalMedicaidId = None
    payer_id: OptionalPayerId = None
    payer_program: OptionalPayerProgram = None
    is_private_pay: bool = OMITTED


class PatientCoverageResponse(ApiModel):
    id: UUID
    name: str
    medicaid_id: str | None
    payer_id: str | None = Field(description="Null selects the agency's default.")
    payer_program: str | None = Field(description="Null selects the agency's default.")
    is_private_pay: bool = Field(description="Such a patient's visits are not exported to the state.")


class PatientCoverageSummaryResponse(ApiModel):
    id: UUID
    name: str
    status: PatientStatus
    has_medicaid_id: bool
    effective_payer_id: str | None
    effective_payer_program: str | None
    is_private_pay: bool
