"""Reading and locking visits. A member may read the visits of the patients that they may read."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from porchnote.core.context import RequestContext, TenantContext
from porchnote.core.records import build_access_error, lock_record
from porchnote.patients.access import build_patient_access_filter
from porchnote.visits.documents import get_visit_detail
from porchnote.visits.models import Visit
from porchnote.visits.schemas import VisitResponse


async def lock_visit(context: TenantContext, visit_id: UUID) -> Visit:
    return await lock_record(context, Visit, visit_id)


async def lock_visits(context: TenantContext, *conditions: ColumnElement[bool]) -> Sequence[Visit]:
    """Return the visits that satisfy `conditions` once they are locked, in start-time order."""
    visits = await context.session.scalars(
        select(Visit)
        .where(*conditions)
        .order_by(Visit.scheduled_start, Visit.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return visits.all()


async def find_readable_visit(context: RequestContext, visit_id: UUID) -> Visit | None:
    return await context.session.scalar(
        select(Visit).where(Visit.id == visit_id, build_patient_access_filter(context, Visit.patient_id))
    )


async def get_readable_visit(context: RequestContext, visit_id: UUID) -> Visit:
    visit = await find_readable_visit(context, visit_id)
    if visit is None:
        raise build_access_error(Visit, visit_id)
    return visit


async def read_visit(context: RequestContext, visit_id: UUID) -> VisitResponse:
    """Check access, audit the read and return the visit with its chart."""
    await get_readable_visit(context, visit_id)
    return await get_visit_detail(context, visit_id)


def require_current_or_previous_assignee(context: RequestContext, visit: Visit) -> None:
    if context.uid != visit.caregiver_uid and context.uid not in visit.previous_caregiver_uids:
        raise build_access_error(Visit, visit.id)
