"""Creating, joining, listing and changing organisations."""

import hashlib
from uuid import UUID, uuid4, uuid5

from sqlalchemy import select

from porchnote.adjustments.reason_codes import create_default_reason_codes
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.auth.models import User
from porchnote.core.context import RequestContext, Role, UserContext
from porchnote.core.idempotency import IdempotencyKey, claim_idempotency_key
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import apply_changes, build_access_error, fetch_record_row
from porchnote.core.schemas import Page
from porchnote.notifications.service import publish_change
from porchnote.organisations.locks import lock_organisation
from porchnote.organisations.models import Membership, MembershipStatus, Organisation
from porchnote.organisations.schemas import (
    CreateOrganisationRequest,
    OrganisationResponse,
    UpdateOrganisationRequest,
)
from porchnote.organisations.service_types import create_default_service_types
from porchnote.organisations.tenancy import enter_organisation, set_current_org_id

_SELECT_ORGANISATIONS = (
    select_fields(OrganisationResponse, Organisation, role=Membership.role, status=Membership.status)
    .join(Membership, Membership.org_id == Organisation.id)
    .join(User, User.email == Membership.email)
    .where(Membership.status != MembershipStatus.DEACTIVATED)
)


async def list_organisations(context: UserContext, page: PageRequest) -> Page[OrganisationResponse]:
    """Return the organisations where the caller is active or invited."""
    return await fetch_page(
        context.session,
        _SELECT_ORGANISATIONS.where(User.uid == context.uid),
        page,
        schema=OrganisationResponse,
        sort_columns=(Organisation.name, Organisation.id),
        is_global_table=True,
    )


async def get_organisation(context: UserContext | RequestContext, org_id: UUID) -> OrganisationResponse:
    statement = _SELECT_ORGANISATIONS.where(User.uid == context.uid, Organisation.id == org_id)
    row = await fetch_record_row(context, statement, Organisation, org_id)
    return OrganisationResponse.model_validate(row)


async def create_organisation(
    context: UserContext, body: CreateOrganisationRequest, idempotency_key: UUID
) -> UUID:
    """Return the id of the new organisation, or of the one that `idempotency_key` created before."""
    # Keys are stored per organisation, so a retry must arrive at the same `org_id`.
    org_id = uuid5(context.uid, str(idempotency_key))
    await set_current_org_id(context.session, org_id)
    receipt = await claim_idempotency_key(
        context.session,
        IdempotencyKey(org_id, context.uid, idempotency_key),
        hashlib.sha256(body.model_dump_json().encode()).digest(),
        context.now,
    )
    if not receipt.is_replay:
        await _insert_organisation(context, org_id, body)
    return org_id


async def _insert_organisation(context: UserContext, org_id: UUID, body: CreateOrganisationRequest) -> None:
    user = await context.session.get_one(User, context.uid)
    organisation = Organisation(id=org_id, name=body.name, time_zone=body.time_zone, created_at=context.now)
    context.session.add(organisation)
    tenant_context = await enter_organisation(context, organisation, user.uid)
    context.session.add(
        Membership(
            id=uuid4(),
            org_id=org_id,
            uid=user.uid,
            email=user.email,
            role=Role.ADMIN,
            status=MembershipStatus.ACTIVE,
            created_at=context.now,
        )
    )
    create_default_service_types(tenant_context)
    create_default_reason_codes(tenant_context)
    record_audit_entry(tenant_context, AuditAction.ORGANISATION_CREATED, organisation)


async def update_organisation(context: RequestContext, org_id: UUID, body: UpdateOrganisationRequest) -> None:
    if org_id != context.org_id:
        raise build_access_error(Organisation, org_id)
    organisation = await lock_organisation(context)
    changed_fields = apply_changes(organisation, body.model_dump(by_alias=False, exclude_unset=True))
    if changed_fields:
        record_audit_entry(context, AuditAction.ORGANISATION_UPDATED, organisation, changed_fields)
        publish_change(context, organisation)


async def accept_invitation(context: UserContext, org_id: UUID) -> None:
    """Activate the membership for the caller's address. Accepting again changes nothing."""
    user = await context.session.get_one(User, context.uid)
    membership = await context.session.scalar(
        select(Membership).filter_by(org_id=org_id, email=user.email).with_for_update()
    )
    if membership is None or membership.status is MembershipStatus.DEACTIVATED:
        raise build_access_error(Organisation, org_id)
    if membership.status is MembershipStatus.ACTIVE:
        return
    membership.uid = user.uid
    membership.status = MembershipStatus.ACTIVE
    organisation = await context.session.get_one(Organisation, org_id)
    tenant_context = await enter_organisation(context, organisation, user.uid)
    record_audit_entry(tenant_context, AuditAction.INVITATION_ACCEPTED, membership)
    publish_change(tenant_context, membership, user.uid)
