from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from porchnote.core.fields import Name, OptionalName, ShortText
from porchnote.core.schemas import ApiModel
from porchnote.patients.schemas import DemographicsRequest, PatientSummaryResponse
from porchnote.referrals.models import ReferralStatus

MAX_REQUESTED_SERVICE_COUNT = 100


class CreateReferralRequest(DemographicsRequest):
    source: Name
    services_requested: list[Name] = Field(default_factory=list, max_length=MAX_REQUESTED_SERVICE_COUNT)


class SearchReferralsRequest(ApiModel):
    query: OptionalName = None
    status: ReferralStatus | None = None


class AcceptReferralRequest(ApiModel):
    patient_id: UUID | None = Field(
        default=None, description="One of `matchingPatients`, to link instead of creating a patient."
    )


class DeclineReferralRequest(ApiModel):
    decline_reason: ShortText


class ReferralSummaryResponse(ApiModel):
    id: UUID
    org_id: UUID
    patient_name: str
    dob: date
    address: str
    phone: str | None
    source: str
    services_requested: list[str]
    status: ReferralStatus
    decline_reason: str | None
    patient_id: UUID | None
    received_at: datetime
    decided_by_name: str | None
    decided_at: datetime | None


class ReferralResponse(ReferralSummaryResponse):
    matching_patients: list[PatientSummaryResponse] = Field(
        description="While the referral is new, the patients with the same name and birth date."
    )
