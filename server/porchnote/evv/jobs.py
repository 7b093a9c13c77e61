from datetime import timedelta

from sqlalchemy import select

from porchnote.core.context import TenantContext
from porchnote.evv.exceptions import CLOCK_OUT_GRACE_PERIOD, refresh_evv_exceptions
from porchnote.evv.models import EvvExceptionCode
from porchnote.notifications.service import publish_change
from porchnote.organisations.tenant_jobs import create_tenant_job
from porchnote.visits.models import Visit, VisitStatus


async def flag_missing_clock_outs(context: TenantContext) -> None:
    """Raise `missing_clock_out`. A visit that a request has locked is left for the next run."""
    visits = await context.session.scalars(
        select(Visit)
        .where(
            Visit.status == VisitStatus.IN_PROGRESS,
            Visit.scheduled_end <= context.now - CLOCK_OUT_GRACE_PERIOD,
            ~Visit.exception_codes.contains([EvvExceptionCode.MISSING_CLOCK_OUT]),
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    for visit in visits.all():
        await refresh_evv_exceptions(context, visit)
        publish_change(context, visit)


JOBS = (create_tenant_job(flag_missing_clock_outs, timedelta(minutes=1)),)
