"""A member's unfinished work, which an admin checks before a deactivation."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from porchnote.agency_tasks.models import AgencyTask, AgencyTaskStatus
from porchnote.audit.models import AuditEntry
from porchnote.auth.models import AuthSession, User
from porchnote.core.context import TenantContext
from porchnote.core.projection import select_fields
from porchnote.organisations.models import MembershipStatus
from porchnote.patients.models import Patient
from porchnote.staff.queries import get_membership
from porchnote.staff.schemas import MembershipDetailResponse, OpenChartResponse, WorkloadResponse
from porchnote.visits.models import OPEN_CHART_STATUSES, Visit, VisitStatus

MAX_LISTED_CHART_COUNT = 10


async def get_membership_detail(context: TenantContext, membership_id: UUID) -> MembershipDetailResponse:
    membership = await get_membership(context, membership_id)
    workload = await _get_workload(context, membership.uid, membership.status) if membership.uid else None
    return MembershipDetailResponse(**dict(membership), workload=workload)


async def _get_workload(context: TenantContext, uid: UUID, status: MembershipStatus) -> WorkloadResponse:
    is_assigned = Visit.caregiver_uid == uid
    is_open_chart = Visit.status.in_(OPEN_CHART_STATUSES)
    open_charts = await context.session.execute(
        select_fields(OpenChartResponse, Visit, patient_name=Patient.name)
        .join(Patient, Patient.id == Visit.patient_id)
        .where(is_assigned, is_open_chart)
        .order_by(Visit.scheduled_start)
        .limit(MAX_LISTED_CHART_COUNT)
    )
    return WorkloadResponse(
        last_sync_at=await _get_last_sync_time(context, uid, status),
        open_chart_count=await _count_rows(context, is_assigned, is_open_chart),
        open_charts=[OpenChartResponse.model_validate(row) for row in open_charts],
        upcoming_visit_count=await _count_rows(
            context, is_assigned, Visit.status == VisitStatus.SCHEDULED, Visit.scheduled_end > context.now
        ),
        open_task_count=await _count_rows(
            context, AgencyTask.assignee_uid == uid, AgencyTask.status == AgencyTaskStatus.OPEN
        ),
    )


async def _count_rows(context: TenantContext, *conditions: ColumnElement[bool]) -> int:
    return (await context.session.execute(select(func.count()).where(*conditions))).scalar_one()


async def _get_last_sync_time(context: TenantContext, uid: UUID, status: MembershipStatus) -> datetime | None:
    """Return the time of the member's latest audited request or token refresh."""
    # Account events are left out: anyone can cause a failed sign-in or a password reset request.
    request_times = [
        select(func.max(AuditEntry.at)).where(AuditEntry.uid == uid, AuditEntry.entity != User.__name__)
    ]
    # Sessions span organisations, so a former employer does not see them.
    if status is MembershipStatus.ACTIVE:
        request_times.append(select(func.max(AuthSession.refreshed_at)).where(AuthSession.uid == uid))
    last_sync_time: datetime | None = await context.session.scalar(
        select(func.greatest(*(statement.scalar_subquery() for statement in request_times)))
    )
    return last_sync_time
