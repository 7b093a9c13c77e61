from uuid import UUID

from sqlalchemy import func

from porchnote.audit.models import AuditAction
from porchnote.audit.service import ensure_read_is_audited
from porchnote.auth.models import select_display_name
from porchnote.core.context import TenantContext
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.schemas import Page
from porchnote.core.text_search import build_search_filter
from porchnote.patients.models import Patient
from porchnote.patients.schemas import PatientSummaryResponse
from porchnote.referrals.models import Referral, ReferralStatus
from porchnote.referrals.schemas import ReferralResponse, ReferralSummaryResponse, SearchReferralsRequest

# "De la Cruz", "Delacruz" and "De-la-Cruz" are the same name.
_NAME_SEPARATORS = " -.,"

_SELECT_REFERRALS = select_fields(
    ReferralSummaryResponse,
    Referral,
    patient_name=Referral.name,
    decided_by_name=select_display_name(Referral.decided_by),
)


async def search_referrals(
    context: TenantContext, filters: SearchReferralsRequest, page: PageRequest
) -> Page[ReferralSummaryResponse]:
    statement = _SELECT_REFERRALS.where(build_search_filter(Referral.sort_name, filters.query))
    if filters.status:
        statement = statement.where(Referral.status == filters.status)
    return await fetch_page(
        context.session,
        statement,
        page,
        schema=ReferralSummaryResponse,
        sort_columns=(Referral.received_at, Referral.id),
        is_descending=True,
    )


async def get_referral_detail(context: TenantContext, referral_id: UUID) -> ReferralResponse:
    """Audit the read and return the referral, or raise the access error."""
    await ensure_read_is_audited(context, AuditAction.REFERRAL_VIEWED, Referral, referral_id)
    result = await context.session.execute(_SELECT_REFERRALS.where(Referral.id == referral_id))
    referral = ReferralResponse(**result.one()._asdict(), matching_patients=[])
    if referral.status is ReferralStatus.NEW:
        referral.matching_patients = await find_matching_patients(context, referral_id)
    return referral


async def find_matching_patients(context: TenantContext, referral_id: UUID) -> list[PatientSummaryResponse]:
    """Return the patients with the referral's birth date and name, ignoring case, accents and separators."""
    rows = await context.session.execute(
        select_fields(PatientSummaryResponse, Patient)
        .join(Referral, Referral.dob == Patient.dob)
        .where(
            Referral.id == referral_id,
            func.translate(Patient.sort_name, _NAME_SEPARATORS, "")
            == func.translate(Referral.sort_name, _NAME_SEPARATORS, ""),
        )
        .order_by(Patient.created_at, Patient.id)
    )
    return [PatientSummaryResponse.model_validate(row) for row in rows]
