"""The SQL of a clock-in. Clock-ins peak at shift change, so they avoid the ORM's loading and unit of work."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchnote.audit.models import AuditEntry
from porchnote.core.compiled_statement import CompiledStatement, build_insert, get_insert_values
from porchnote.core.records import build_access_error
from porchnote.evv.models import EvvEvent
from porchnote.patients.models import Patient
from porchnote.visits.models import Visit, VisitStatus


class HomeLocation(NamedTuple):
    lat: float | None
    lng: float | None


_LOCK_VISIT = CompiledStatement(
    select(
        Visit.patient_id,
        Visit.caregiver_uid,
        Visit.previous_caregiver_uids,
        Visit.scheduled_start,
        Visit.scheduled_end,
        Visit.status,
        Visit.version,
        Visit.has_sync_conflict,
        Patient.lat,
        Patient.lng,
    )
    .join_from(Visit, Patient)
    .where(Visit.id == bindparam("visit_id"))
    .with_for_update(of=Visit, key_share=True)
)

_SAVE_CLOCK_IN = CompiledStatement(
    update(Visit)
    .where(Visit.id == bindparam("visit_id"))
    .values({name: bindparam(name) for name in ("status", "actual_start", "exception_codes")})
    .add_cte(build_insert(EvvEvent).cte(), build_insert(AuditEntry).cte())
)


async def lock_visit_for_clock_in(session: AsyncSession, visit_id: UUID) -> tuple[Visit, HomeLocation]:
    """The returned visit has only the columns of `_LOCK_VISIT`, and is not in `session`."""
    row = await _LOCK_VISIT.fetch_row(session, visit_id=visit_id)
    if row is None:
        raise build_access_error(Visit, visit_id)
    columns = dict(row, id=visit_id, status=VisitStatus(row["status"]))
    home = HomeLocation(columns.pop("lat"), columns.pop("lng"))
    return Visit(**columns), home


async def save_clock_in(
    session: AsyncSession, visit: Visit, event: EvvEvent, audit_entry: AuditEntry
) -> None:
    """Write the three rows in one statement."""
    await _SAVE_CLOCK_IN.fetch_row(
        session,
        visit_id=visit.id,
        status=visit.status,
        actual_start=visit.actual_start,
        exception_codes=visit.exception_codes,
        **get_insert_values(event),
        **get_insert_values(audit_entry),
    )
