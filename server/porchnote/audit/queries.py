"""Reads the audit log, with the current names of the users and records in it."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import ColumnElement, Select, case, func, select

from porchnote.adjustments.models import ReasonCode
from porchnote.agency_tasks.models import AgencyTask
from porchnote.audit.filters import AuditFilter
from porchnote.audit.models import AuditEntry
from porchnote.audit.schemas import AuditEntryResponse
from porchnote.auth.models import User, select_display_name
from porchnote.core.context import TenantContext
from porchnote.core.errors import FieldError
from porchnote.core.local_time import get_day_end, get_day_start
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import Expression, select_fields
from porchnote.core.records import get_record
from porchnote.core.schemas import Page
from porchnote.exports.models import WorkerProfile
from porchnote.organisations.members import get_membership_status
from porchnote.organisations.models import Membership, ServiceType
from porchnote.patients.models import Patient
from porchnote.referrals.models import Referral


def _select_entity_name(name: Expression, id_column: Expression) -> Expression:
    return select(name).where(id_column == AuditEntry.entity_id).scalar_subquery()


_NAMES_BY_ENTITY = {
    User.__name__: select_display_name(AuditEntry.entity_id),
    WorkerProfile.__name__: select_display_name(AuditEntry.entity_id),
    Membership.__name__: _select_entity_name(
        func.coalesce(select_display_name(Membership.uid), Membership.email), Membership.id
    ),
    ServiceType.__name__: _select_entity_name(ServiceType.name, ServiceType.id),
    ReasonCode.__name__: _select_entity_name(ReasonCode.name, ReasonCode.id),
    Referral.__name__: _select_entity_name(Referral.name, Referral.id),
    AgencyTask.__name__: _select_entity_name(AgencyTask.title, AgencyTask.id),
}

_SELECT_AUDIT_ENTRIES = select_fields(
    AuditEntryResponse,
    AuditEntry,
    user_name=select_display_name(AuditEntry.uid),
    entity_name=case(_NAMES_BY_ENTITY, value=AuditEntry.entity),
    patient_name=select(Patient.name).where(Patient.id == AuditEntry.patient_id).scalar_subquery(),
)


async def build_audit_statement(
    context: TenantContext, audit_filter: AuditFilter
) -> Select[*tuple[Any, ...]]:
    """Check `audit_filter`, and return an unordered SELECT of its entries as `AuditEntryResponse` rows."""
    conditions = _build_time_conditions(audit_filter, context.time_zone)
    if audit_filter.uid:
        await get_membership_status(context, audit_filter.uid)
        conditions.append(AuditEntry.uid == audit_filter.uid)
    if audit_filter.patient_id:
        await get_record(context, Patient, audit_filter.patient_id)
        conditions.append(AuditEntry.patient_id == audit_filter.patient_id)
    if audit_filter.action:
        conditions.append(AuditEntry.action == audit_filter.action)
    return _SELECT_AUDIT_ENTRIES.where(*conditions)


async def list_audit_entries(
    context: TenantContext, audit_filter: AuditFilter, page: PageRequest
) -> Page[AuditEntryResponse]:
    return await fetch_page(
        context.session,
        await build_audit_statement(context, audit_filter),
        page,
        schema=AuditEntryResponse,
        sort_columns=(AuditEntry.at, AuditEntry.id),
        is_descending=True,
    )


def _build_time_conditions(audit_filter: AuditFilter, time_zone: str) -> list[ColumnElement[bool]]:
    start = _get_first_instant(audit_filter.start, time_zone) if audit_filter.start else None
    end = _get_last_instant(audit_filter.end, time_zone) if audit_filter.end else None
    if start and end and end < start:
        raise FieldError("to", "date_range_reversed", "Parameter to is before parameter from")
    conditions = []
    if start:
        conditions.append(AuditEntry.at >= start)
    if end:
        conditions.append(AuditEntry.at <= end)
    return conditions


def _get_first_instant(bound: datetime | date, time_zone: str) -> datetime:
    return bound if isinstance(bound, datetime) else get_day_start(bound, time_zone)


def _get_last_instant(bound: datetime | date, time_zone: str) -> datetime:
    if isinstance(bound, datetime):
        return bound
    return get_day_end(bound, time_zone) - datetime.resolution
