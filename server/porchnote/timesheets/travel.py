"""A manager's confirmation of travel time."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import RequestContext
from porchnote.core.errors import ConflictError, FieldError
from porchnote.core.filters import build_uid_filter
from porchnote.core.local_time import get_local_date
from porchnote.organisations.locks import lock_organisation
from porchnote.organisations.models import Membership
from porchnote.timesheets.models import TravelConfirmation
from porchnote.timesheets.schemas import ConfirmAllTravelRequest, ConfirmTravelRequest
from porchnote.timesheets.service import get_caregiver, publish_timesheet_change
from porchnote.timesheets.travel_gaps import TravelGap
from porchnote.timesheets.worked_time import get_pay_period, list_member_uids, load_worked_time


async def confirm_travel(context: RequestContext, uid: UUID, body: ConfirmTravelRequest) -> None:
    await get_caregiver(context, uid)
    await lock_organisation(context)
    week = await get_pay_period(context, get_local_date(body.start, context.time_zone))
    gaps = (await load_worked_time(context, week, [uid]))[uid].travel_gaps
    gap = next((gap for gap in gaps if (gap.start, gap.end) == (body.start, body.end)), None)
    if gap is None:
        raise ConflictError(
            "travel_gap_changed",
            f"No travel gap has these times: start={body.start.isoformat()}, end={body.end.isoformat()}",
        )
    if body.minutes > gap.gap_minutes:
        raise FieldError(
            "minutes", "less_than_equal", f"minutes exceeds gapMinutes={gap.gap_minutes}", gap.gap_minutes
        )
    await _save_confirmations(context, {uid: [gap._replace(minutes=body.minutes)]})


async def confirm_all_travel(context: RequestContext, body: ConfirmAllTravelRequest) -> None:
    """Confirm each proposed or outdated gap with its proposed minutes."""
    if body.caregiver_uid:
        uids = [(await get_caregiver(context, body.caregiver_uid)).caregiver_uid]
    else:
        uids = await list_member_uids(context)
    # Without the lock, a proposal could overwrite the minutes that another manager is saving.
    await lock_organisation(context)
    period = await get_pay_period(context, body.date, body.week_count)
    worked_times = await load_worked_time(context, period, uids)
    gaps_by_uid = {uid: gaps for uid in uids if (gaps := worked_times[uid].unconfirmed_gaps)}
    if gaps_by_uid:
        await _save_confirmations(context, gaps_by_uid)


async def _save_confirmations(
    context: RequestContext, gaps_by_uid: Mapping[UUID, Sequence[TravelGap]]
) -> None:
    await _insert_confirmations(context, gaps_by_uid)
    for membership in await context.session.scalars(
        select(Membership).where(
            Membership.org_id == context.org_id, build_uid_filter(Membership.uid, gaps_by_uid)
        )
    ):
        record_audit_entry(context, AuditAction.TRAVEL_CONFIRMED, membership)
    publish_timesheet_change(context, recipient_uids=list(gaps_by_uid))


async def _insert_confirmations(
    context: RequestContext, gaps_by_uid: Mapping[UUID, Sequence[TravelGap]]
) -> None:
    """Insert any number of rows with one statement, which binds an array per column."""
    gaps = [gap for caregiver_gaps in gaps_by_uid.values() for gap in caregiver_gaps]
    arrays = {
        "caregiver_uid": [uid for uid, caregiver_gaps in gaps_by_uid.items() for _ in caregiver_gaps],
        "from_visit_id": [gap.from_visit_id for gap in gaps],
        "to_visit_id": [gap.to_visit_id for gap in gaps],
        "gap_start": [gap.start for gap in gaps],
        "gap_end": [gap.end for gap in gaps],
        "minutes": [gap.minutes for gap in gaps],
    }
    columns = {
        "org_id": literal(context.org_id),
        "id": func.gen_random_uuid(),
        "created_by": literal(context.uid),
        "created_at": literal(context.now),
        **{
            name: func.unnest(literal(values, ARRAY(TravelConfirmation.__table__.c[name].type)))
            for name, values in arrays.items()
        },
    }
    await context.session.execute(
        insert(TravelConfirmation).from_select(list(columns), select(*columns.values()))
    )
