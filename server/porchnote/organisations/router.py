from uuid import uuid4

from fastapi import APIRouter

from porchnote.auth.dependencies import MemberContext, SignedInContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.organisations import service
from porchnote.organisations.schemas import (
    CreateOrganisationRequest,
    OrganisationResponse,
    ServiceTypeResponse,
)

router = APIRouter(tags=["organisations"])


@router.get("/orgs")
async def list_organisations(page: PageQuery, context: SignedInContext) -> Page[OrganisationResponse]:
    return await service.list_organisations(context, page)


@router.post("/orgs", status_code=201)
async def create_organisation(
    body: CreateOrganisationRequest, context: SignedInContext
) -> OrganisationResponse:
    org_id = uuid4()
    await service.create_organisation(context, org_id, body)
    return await service.get_organisation(context, org_id)


@router.get("/service-types")
async def list_service_types(page: PageQuery, context: MemberContext) -> Page[ServiceTypeResponse]:
    return await service.list_service_types(context, page)
