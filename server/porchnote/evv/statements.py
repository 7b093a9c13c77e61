"""The SQL of a clock event. Clock-ins peak at shift change, so they avoid the ORM's unit of work."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchnote.audit.models import AuditEntry
from porchnote.core.compiled_statement import CompiledStatement, build_insert, get_insert_values
from porchnote.evv.models import EvvEvent
from porchnote.patients.models import Patient
from porchnote.visits.models import Visit


class HomeLocation(NamedTuple):
    lat: float | None
    lng: float | None


_SELECT_HOME_LOCATION = CompiledStatement(
    select(Patient.lat, Patient.lng).where(Patient.id == bindparam("patient_id"))
)

_SAVE_CLOCK_IN = CompiledStatement(
    update(Visit)
    .where(Visit.id == bindparam("visit_id"))
    .values({name: bindparam(name) for name in ("status", "actual_start", "exception_codes")})
    .add_cte(build_insert(EvvEvent).cte(), build_insert(AuditEntry).cte())
)


async def get_home_location(session: AsyncSession, patient_id: UUID) -> HomeLocation:
    return HomeLocation(*await _SELECT_HOME_LOCATION.fetch_row(session, patient_id=patient_id))


async def save_clock_in(
    session: AsyncSession, visit: Visit, event: EvvEvent, audit_entry: AuditEntry
) -> None:
    """Write the three rows in one statement, and detach `visit` so that it is not flushed again."""
    session.expunge(visit)
    await _SAVE_CLOCK_IN.fetch_row(
        session,
        visit_id=visit.id,
        status=visit.status,
        actual_start=visit.actual_start,
        exception_codes=visit.exception_codes,
        **get_insert_values(event),
        **get_insert_values(audit_entry),
    )
