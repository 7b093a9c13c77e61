"""Each member's legal name and identifiers. Deactivated members are included, for their past visits."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.auth.models import User
from porchnote.core.context import TenantContext
from porchnote.core.errors import FieldError
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import apply_changes, fetch_record_row
from porchnote.core.schemas import Page
from porchnote.core.text_search import build_search_filter, fold_text
from porchnote.exports.agency_settings import lock_export_settings
from porchnote.exports.models import WorkerProfile
from porchnote.exports.schemas import (
    SearchExportRecordsRequest,
    UpdateWorkerProfileRequest,
    WorkerProfileResponse,
)
from porchnote.notifications.service import publish_change
from porchnote.organisations.members import get_membership_status
from porchnote.organisations.models import Membership

_WORKERS = (
    select_fields(
        WorkerProfileResponse,
        Membership,
        display_name=User.display_name,
        legal_first_name=WorkerProfile.legal_first_name,
        legal_last_name=WorkerProfile.legal_last_name,
        state_id=WorkerProfile.state_id,
        payroll_number=WorkerProfile.payroll_number,
    )
    .add_columns(Membership.org_id, Membership.id, fold_text(User.display_name).label("sort_name"))
    .join(User, User.uid == Membership.uid)
    .outerjoin(WorkerProfile, WorkerProfile.id == Membership.uid)
    .subquery("workers")
)
_PROFILE_COLUMNS = _WORKERS.c["legal_first_name", "legal_last_name", "state_id", "payroll_number"]


async def search_worker_profiles(
    context: TenantContext, body: SearchExportRecordsRequest, page: PageRequest
) -> Page[WorkerProfileResponse]:
    search_text = fold_text(func.concat_ws(" ", _WORKERS.c.display_name, *_PROFILE_COLUMNS))
    statement = select(_WORKERS).where(
        _WORKERS.c.org_id == context.org_id, build_search_filter(search_text, body.query)
    )
    if body.is_incomplete:
        statement = statement.where(func.num_nulls(*_PROFILE_COLUMNS) > 0)
    return await fetch_page(
        context.session,
        statement,
        page,
        schema=WorkerProfileResponse,
        sort_columns=(_WORKERS.c.sort_name, _WORKERS.c.id),
        is_global_table=True,
    )


async def get_worker_profile(context: TenantContext, uid: UUID) -> WorkerProfileResponse:
    statement = select(_WORKERS).filter_by(org_id=context.org_id, uid=uid)
    row = await fetch_record_row(context, statement, User, uid)
    return WorkerProfileResponse.model_validate(row)


async def update_worker_profile(context: TenantContext, uid: UUID, body: UpdateWorkerProfileRequest) -> None:
    await get_membership_status(context, uid)
    # The lock serialises the uniqueness checks and the creation of the profile.
    settings = await lock_export_settings(context)
    await _require_unique_identifiers(context, uid, body)
    profile = await context.session.get(WorkerProfile, (context.org_id, uid)) or WorkerProfile(
        org_id=context.org_id, id=uid
    )
    if changed_fields := apply_changes(profile, body.model_dump(by_alias=False, exclude_unset=True)):
        context.session.add(profile)
        record_audit_entry(context, AuditAction.STAFF_UPDATED, profile, changed_fields)
        # The app caches worker profiles under the tag of the export settings.
        publish_change(context, settings)


async def _require_unique_identifiers(
    context: TenantContext, uid: UUID, body: UpdateWorkerProfileRequest
) -> None:
    async def find_other_uid(condition: ColumnElement[bool]) -> UUID | None:
        return await context.session.scalar(
            select(WorkerProfile.id).where(WorkerProfile.id != uid, condition)
        )

    if body.state_id and await find_other_uid(WorkerProfile.state_id == body.state_id):
        raise FieldError("stateId", "worker_identifier_taken", "Another member has this stateId")
    # Payroll systems read 0042 and 42 as the same number.
    if body.payroll_number and await find_other_uid(
        func.ltrim(WorkerProfile.payroll_number, "0") == body.payroll_number.lstrip("0")
    ):
        raise FieldError("payrollNumber", "worker_identifier_taken", "Another member has this payrollNumber")
