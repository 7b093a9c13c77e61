from fastapi import APIRouter

from porchnote.audit import queries
from porchnote.audit.filters import AuditFilterQuery
from porchnote.audit.schemas import AuditEntryResponse
from porchnote.auth.dependencies import AdminContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page

router = APIRouter(tags=["audit"])


@router.get("/audit")
async def list_audit_entries(
    audit_filter: AuditFilterQuery, page: PageQuery, context: AdminContext
) -> Page[AuditEntryResponse]:
    return await queries.list_audit_entries(context, audit_filter, page)
