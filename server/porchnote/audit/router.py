from fastapi import APIRouter, Response

from porchnote.audit import csv_export, queries
from porchnote.audit.filters import AuditFilterQuery
from porchnote.audit.schemas import AuditEntryResponse
from porchnote.auth.dependencies import AdminContext
from porchnote.core.downloads import MediaType, build_download_options
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page

router = APIRouter(tags=["audit"])


@router.get("/audit")
async def list_audit_entries(
    audit_filter: AuditFilterQuery, page: PageQuery, context: AdminContext
) -> Page[AuditEntryResponse]:
    return await queries.list_audit_entries(context, audit_filter, page)


@router.get("/audit/export", **build_download_options(MediaType.CSV))
async def export_audit_log(audit_filter: AuditFilterQuery, context: AdminContext) -> Response:
    return await csv_export.export_audit_log(context, audit_filter)
