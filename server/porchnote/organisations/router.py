from uuid import UUID, uuid4

from fastapi import APIRouter, Request

from porchnote.auth.dependencies import AdminContext, MemberContext, SignedInContext, parse_uuid_header
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.organisations import service, service_types
from porchnote.organisations.schemas import (
    CreateOrganisationRequest,
    CreateServiceTypeRequest,
    OrganisationResponse,
    ServiceTypeResponse,
    UpdateOrganisationRequest,
    UpdateServiceTypeRequest,
)

router = APIRouter(tags=["organisations"])


@router.get("/orgs")
async def list_organisations(page: PageQuery, context: SignedInContext) -> Page[OrganisationResponse]:
    return await service.list_organisations(context, page)


@router.post("/orgs", status_code=201)
async def create_organisation(
    body: CreateOrganisationRequest, request: Request, context: SignedInContext
) -> OrganisationResponse:
    idempotency_key = parse_uuid_header(request, "Idempotency-Key") or uuid4()
    org_id = await service.create_organisation(context, body, idempotency_key)
    return await service.get_organisation(context, org_id)


@router.patch("/orgs/{org_id}")
async def update_organisation(
    org_id: UUID, body: UpdateOrganisationRequest, context: AdminContext
) -> OrganisationResponse:
    if not context.is_replay:
        await service.update_organisation(context, org_id, body)
    return await service.get_organisation(context, org_id)


@router.post("/orgs/{org_id}/accept-invitation")
async def accept_invitation(org_id: UUID, context: SignedInContext) -> OrganisationResponse:
    await service.accept_invitation(context, org_id)
    return await service.get_organisation(context, org_id)


@router.get("/service-types")
async def list_service_types(page: PageQuery, context: MemberContext) -> Page[ServiceTypeResponse]:
    return await service_types.list_service_types(context, page)


@router.post("/service-types", status_code=201)
async def create_service_type(body: CreateServiceTypeRequest, context: AdminContext) -> ServiceTypeResponse:
    service_type_id = context.receipt.record_id
    if not context.is_replay:
        await service_types.create_service_type(context, service_type_id, body)
    return await service_types.get_service_type(context, service_type_id)


@router.patch("/service-types/{service_type_id}")
async def update_service_type(
    service_type_id: UUID, body: UpdateServiceTypeRequest, context: AdminContext
) -> ServiceTypeResponse:
    if not context.is_replay:
        await service_types.update_service_type(context, service_type_id, body)
    return await service_types.get_service_type(context, service_type_id)
