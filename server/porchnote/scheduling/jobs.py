"""Periodic jobs. Each run takes one batch and skips locked rows, which a later run finds."""

from datetime import timedelta

from sqlalchemy import and_, or_, select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import TenantContext
from porchnote.evv.exceptions import refresh_evv_exceptions
from porchnote.notifications.service import publish_change
from porchnote.organisations.models import Membership, MembershipStatus
from porchnote.organisations.tenant_jobs import create_tenant_job
from porchnote.scheduling.generation import extend_series, get_horizon_date
from porchnote.visits.models import Visit, VisitSeries, VisitStatus
from porchnote.visits.transitions import transition_visit

BATCH_SIZE = 500


async def mark_missed_visits(context: TenantContext) -> None:
    """`version` does not change: an offline clock-in still applies, and is no conflict with an edit."""
    visits = await context.session.scalars(
        select(Visit)
        .where(
            Visit.status == VisitStatus.SCHEDULED,
            Visit.scheduled_start < context.now,
            Visit.scheduled_end < context.now,
        )
        .order_by(Visit.scheduled_start)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for visit in visits.all():
        transition_visit(visit, VisitStatus.MISSED)
        await refresh_evv_exceptions(context, visit)
        record_audit_entry(context, AuditAction.VISIT_MISSED, visit)
        publish_change(context, visit, visit.caregiver_uid)


async def extend_visit_series(context: TenantContext) -> None:
    """Generate visits up to the horizon. A deactivated member's series waits until it is reassigned."""
    horizon_date = get_horizon_date(context)
    due_series = await context.session.scalars(
        select(VisitSeries)
        .join(
            Membership,
            and_(Membership.org_id == VisitSeries.org_id, Membership.uid == VisitSeries.caregiver_uid),
        )
        .where(
            Membership.status == MembershipStatus.ACTIVE,
            VisitSeries.generated_through < horizon_date,
            or_(VisitSeries.end_date.is_(None), VisitSeries.generated_through < VisitSeries.end_date),
        )
        .order_by(VisitSeries.generated_through)
        .limit(BATCH_SIZE)
        .with_for_update(of=VisitSeries, key_share=True, skip_locked=True)
    )
    new_visits = [
        visit for series in due_series.all() for visit in extend_series(context, series, horizon_date)
    ]
    if new_visits:
        publish_change(context, new_visits[0])


JOBS = (
    create_tenant_job(mark_missed_visits, timedelta(minutes=1)),
    create_tenant_job(extend_visit_series, timedelta(minutes=5)),
)
