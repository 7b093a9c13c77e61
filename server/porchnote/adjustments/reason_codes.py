"""An organisation's reasons for adjustments and missed visits."""

from uuid import UUID, uuid4

from sqlalchemy import select

from porchnote.adjustments.models import DefaultReasonKey, ReasonCategory, ReasonCode
from porchnote.adjustments.schemas import CreateReasonCodeRequest, ReasonCodeResponse, UpdateReasonCodeRequest
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import TenantContext
from porchnote.core.errors import FieldError
from porchnote.core.limits import MAX_PAGE_SIZE
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import apply_changes, get_record
from porchnote.core.schemas import Page
from porchnote.notifications.service import publish_change

# The app loads all of an organisation's reason codes as one page.
MAX_REASON_CODE_COUNT = MAX_PAGE_SIZE

DEFAULT_REASON_CODES = (
    (ReasonCategory.EDIT, DefaultReasonKey.NO_CLOCK_IN, "No clock-in"),
    (ReasonCategory.EDIT, DefaultReasonKey.NO_CLOCK_OUT, "No clock-out"),
    (ReasonCategory.EDIT, DefaultReasonKey.NO_CLOCK_EVENTS, "No clock-in or clock-out"),
    (ReasonCategory.EDIT, DefaultReasonKey.LOCATION_MISMATCH, "Location mismatch"),
    (ReasonCategory.EDIT, DefaultReasonKey.SERVED_AWAY_FROM_HOME, "Served away from home"),
    (ReasonCategory.EDIT, DefaultReasonKey.PHONE_UNUSABLE, "Phone unusable"),
    (ReasonCategory.EDIT, DefaultReasonKey.NO_CONNECTION, "No connection"),
    (ReasonCategory.EDIT, DefaultReasonKey.ENTRY_ERROR, "Entry error"),
    (ReasonCategory.EDIT, DefaultReasonKey.OTHER, "Other"),
    (ReasonCategory.MISSED_VISIT, DefaultReasonKey.NO_COVER, "No cover"),
    (ReasonCategory.MISSED_VISIT, DefaultReasonKey.CAREGIVER_NO_SHOW, "Caregiver no-show"),
    (ReasonCategory.MISSED_VISIT, DefaultReasonKey.PATIENT_CANCELLED, "Patient cancelled"),
    (ReasonCategory.MISSED_VISIT, DefaultReasonKey.PATIENT_REFUSED, "Patient refused"),
    (ReasonCategory.MISSED_VISIT, DefaultReasonKey.HOSPITAL_STAY, "Hospital stay"),
    (ReasonCategory.MISSED_VISIT, DefaultReasonKey.OTHER, "Other"),
)


def create_default_reason_codes(context: TenantContext) -> None:
    context.session.add_all(
        ReasonCode(
            org_id=context.org_id, id=uuid4(), category=category, default_key=key, name=name, sort_index=index
        )
        for index, (category, key, name) in enumerate(DEFAULT_REASON_CODES)
    )


async def list_reason_codes(context: TenantContext, page: PageRequest) -> Page[ReasonCodeResponse]:
    return await fetch_page(
        context.session,
        select_fields(ReasonCodeResponse, ReasonCode),
        page,
        schema=ReasonCodeResponse,
        sort_columns=(ReasonCode.sort_index, ReasonCode.id),
    )


async def get_reason_code(context: TenantContext, reason_code_id: UUID) -> ReasonCodeResponse:
    return ReasonCodeResponse.model_validate(await get_record(context, ReasonCode, reason_code_id))


async def get_usable_reason_code(
    context: TenantContext, reason_code_id: UUID, category: ReasonCategory
) -> ReasonCode:
    reason_code = await get_record(context, ReasonCode, reason_code_id)
    if not reason_code.is_active or reason_code.category is not category:
        raise FieldError(
            "reasonCodeId",
            "reason_code_unusable",
            f'Reason code must be active and have category="{category}": id={reason_code_id}',
        )
    return reason_code


async def create_reason_code(
    context: TenantContext, reason_code_id: UUID, body: CreateReasonCodeRequest
) -> None:
    reason_codes = await _lock_reason_codes(context)
    if len(reason_codes) >= MAX_REASON_CODE_COUNT:
        message = f"Reason code count exceeds limit={MAX_REASON_CODE_COUNT}"
        raise FieldError("name", "reason_code_limit", message, MAX_REASON_CODE_COUNT)
    reason_code = ReasonCode(
        org_id=context.org_id,
        id=reason_code_id,
        is_active=True,
        sort_index=len(reason_codes),
        **body.model_dump(by_alias=False),
    )
    _validate_category(reason_code, reason_codes)
    context.session.add(reason_code)
    record_audit_entry(context, AuditAction.REASON_CODE_CREATED, reason_code)
    publish_change(context, reason_code)


async def update_reason_code(
    context: TenantContext, reason_code_id: UUID, body: UpdateReasonCodeRequest
) -> None:
    reason_codes = await _lock_reason_codes(context)
    reason_code = await get_record(context, ReasonCode, reason_code_id)
    changed_fields = apply_changes(reason_code, body.model_dump(by_alias=False, exclude_unset=True))
    _validate_category(reason_code, reason_codes)
    if "name" in changed_fields:
        reason_code.default_key = None
    if changed_fields:
        record_audit_entry(context, AuditAction.REASON_CODE_UPDATED, reason_code, changed_fields)
        publish_change(context, reason_code)


async def _lock_reason_codes(context: TenantContext) -> list[ReasonCode]:
    statement = select(ReasonCode).order_by(ReasonCode.id).with_for_update(key_share=True)
    return list(await context.session.scalars(statement))


def _validate_category(reason_code: ReasonCode, reason_codes: list[ReasonCode]) -> None:
    """Require unique names and at least one active reason in the category of `reason_code`."""
    siblings = [
        other for other in reason_codes if other.category is reason_code.category and other is not reason_code
    ]
    if any(other.name.casefold() == reason_code.name.casefold() for other in siblings):
        raise FieldError("name", "reason_code_exists", f'Duplicate name in category="{reason_code.category}"')
    if not any(other.is_active for other in [reason_code, *siblings]):
        raise FieldError(
            "isActive",
            "last_reason_code",
            f'No active reason would remain: category="{reason_code.category}"',
        )
