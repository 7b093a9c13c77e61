"""What an organisation's visits are billed as. A retired service type stays on its visits."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import TenantContext
from porchnote.core.errors import FieldError, RuleError
from porchnote.core.limits import MAX_PAGE_SIZE
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import apply_changes, get_record
from porchnote.core.schemas import Page
from porchnote.notifications.service import publish_change
from porchnote.organisations.locks import lock_organisation
from porchnote.organisations.models import ServiceType
from porchnote.organisations.schemas import (
    CreateServiceTypeRequest,
    ServiceTypeResponse,
    UpdateServiceTypeRequest,
)

# The app reads all service types as one page.
MAX_SERVICE_TYPE_COUNT = MAX_PAGE_SIZE

DEFAULT_SERVICE_TYPES = (
    ("T1019", "Personal care"),
    ("S5125", "Attendant care"),
    ("S5130", "Homemaker"),
    ("S5135", "Companion"),
    ("S5150", "Respite"),
)


def create_default_service_types(context: TenantContext) -> None:
    context.session.add_all(
        ServiceType(org_id=context.org_id, id=uuid4(), name=name, procedure_code=code, sort_index=index)
        for index, (code, name) in enumerate(DEFAULT_SERVICE_TYPES)
    )


async def list_service_types(context: TenantContext, page: PageRequest) -> Page[ServiceTypeResponse]:
    return await fetch_page(
        context.session,
        select_fields(ServiceTypeResponse, ServiceType),
        page,
        schema=ServiceTypeResponse,
        sort_columns=(ServiceType.sort_index, ServiceType.id),
    )


async def get_service_type(context: TenantContext, service_type_id: UUID) -> ServiceTypeResponse:
    return ServiceTypeResponse.model_validate(await get_record(context, ServiceType, service_type_id))


async def create_service_type(
    context: TenantContext, service_type_id: UUID, body: CreateServiceTypeRequest
) -> None:
    await lock_organisation(context)
    other_types = await _list_other_service_types(context, service_type_id)
    if len(other_types) >= MAX_SERVICE_TYPE_COUNT:
        raise RuleError(
            "service_type_limit_reached", f"Service type count is at its limit of {MAX_SERVICE_TYPE_COUNT}"
        )
    service_type = ServiceType(
        org_id=context.org_id,
        id=service_type_id,
        is_active=True,
        sort_index=len(other_types),
        **body.model_dump(by_alias=False),
    )
    _validate_service_type(service_type, other_types)
    context.session.add(service_type)
    record_audit_entry(context, AuditAction.SERVICE_TYPE_CREATED, service_type)
    publish_change(context, service_type)


async def update_service_type(
    context: TenantContext, service_type_id: UUID, body: UpdateServiceTypeRequest
) -> None:
    await lock_organisation(context)
    service_type = await get_record(context, ServiceType, service_type_id)
    changed_fields = apply_changes(service_type, body.model_dump(by_alias=False, exclude_unset=True))
    if changed_fields:
        _validate_service_type(service_type, await _list_other_service_types(context, service_type_id))
        record_audit_entry(context, AuditAction.SERVICE_TYPE_UPDATED, service_type, changed_fields)
        publish_change(context, service_type)


async def _list_other_service_types(context: TenantContext, service_type_id: UUID) -> Sequence[ServiceType]:
    return (await context.session.scalars(select(ServiceType).where(ServiceType.id != service_type_id))).all()


def _validate_service_type(service_type: ServiceType, other_types: Sequence[ServiceType]) -> None:
    active_names = {other_type.name.casefold() for other_type in other_types if other_type.is_active}
    if service_type.is_active and service_type.name.casefold() in active_names:
        raise FieldError("name", "service_type_name_taken", "Another active service type has this name")
    if not service_type.is_active and not active_names:
        raise RuleError("last_service_type", f"No other service type is active: id={service_type.id}")
