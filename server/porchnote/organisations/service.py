"""Creating and listing organisations."""

from uuid import UUID, uuid4

from sqlalchemy import select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.auth.models import User
from porchnote.core.context import RequestContext, Role, TenantContext, UserContext
from porchnote.core.errors import FieldError
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import build_access_error
from porchnote.core.schemas import Page
from porchnote.organisations.models import Membership, MembershipStatus, Organisation, ServiceType
from porchnote.organisations.schemas import (
    CreateOrganisationRequest,
    OrganisationResponse,
    ServiceTypeResponse,
)
from porchnote.organisations.tenancy import enter_organisation

DEFAULT_SERVICE_TYPES = (
    ("T1019", "Personal care"),
    ("S5125", "Attendant care"),
    ("S5130", "Homemaker"),
    ("S5135", "Companion"),
    ("S5150", "Respite"),
)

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
    )


async def get_organisation(context: UserContext | RequestContext, org_id: UUID) -> OrganisationResponse:
    result = await context.session.execute(
        _SELECT_ORGANISATIONS.where(User.uid == context.uid, Organisation.id == org_id)
    )
    row = result.first()
    if row is None:
        raise build_access_error(Organisation, org_id)
    return OrganisationResponse.model_validate(row)


async def create_organisation(context: UserContext, org_id: UUID, body: CreateOrganisationRequest) -> None:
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
    context.session.add_all(
        ServiceType(org_id=org_id, id=uuid4(), name=name, procedure_code=procedure_code, sort_index=index)
        for index, (procedure_code, name) in enumerate(DEFAULT_SERVICE_TYPES)
    )
    record_audit_entry(tenant_context, AuditAction.ORGANISATION_CREATED, organisation)


async def list_service_types(context: TenantContext, page: PageRequest) -> Page[ServiceTypeResponse]:
    return await fetch_page(
        context.session,
        select_fields(ServiceTypeResponse, ServiceType),
        page,
        schema=ServiceTypeResponse,
        sort_columns=(ServiceType.sort_index, ServiceType.id),
    )


async def require_active_member(context: TenantContext, uid: UUID, *, field: str) -> None:
    """Check that `uid`, the value of the request field `field`, can be assigned work."""
    status = await context.session.scalar(
        select(Membership.status).where(Membership.org_id == context.org_id, Membership.uid == uid)
    )
    if status is None:
        raise build_access_error(User, uid)
    if status is not MembershipStatus.ACTIVE:
        raise FieldError(field, "member_inactive", f'Member is not active: uid={uid}, status="{status}"')
