"""The caller's agenda, read and audited in one SQL statement."""

from datetime import timedelta

from sqlalchemy import DateTime, Text, Uuid, and_, bindparam, cast, func, literal, or_, select
from sqlalchemy.dialects.postgresql import insert

from porchnote.agency_tasks.models import AgencyTask, AgencyTaskStatus
from porchnote.agency_tasks.schemas import AgencyTaskResponse
from porchnote.audit.models import AuditAction, AuditEntry
from porchnote.auth.models import select_display_name
from porchnote.core.compiled_statement import CompiledStatement
from porchnote.core.context import RequestContext
from porchnote.core.limits import MAX_VISIT_DURATION
from porchnote.core.local_time import get_day_start, get_local_date
from porchnote.core.projection import Expression, build_json_array, build_json_object
from porchnote.organisations.models import Membership, Organisation
from porchnote.organisations.schemas import OrganisationResponse
from porchnote.patients.access import CAREGIVER_ACCESS_PERIOD
from porchnote.patients.documents import PATIENT_DOCUMENT
from porchnote.patients.models import Patient
from porchnote.visits.documents import CALLER_UID, CAREGIVER_VISIT_DOCUMENT
from porchnote.visits.models import OPEN_CHART_STATUSES, Visit, VisitStatus
from porchnote.visits.schemas import AgendaResponse

AGENDA_DAY_COUNT = 3

_CALLER_ORG_ID = bindparam("caller_org_id", type_=Uuid)

_IS_AGENDA_VISIT = and_(
    Visit.caregiver_uid == CALLER_UID,
    Visit.status != VisitStatus.CANCELLED,
    or_(
        and_(
            Visit.scheduled_start >= bindparam("earliest_start"),
            Visit.scheduled_start < bindparam("range_end"),
            Visit.scheduled_end > bindparam("range_start"),
        ),
        and_(
            Visit.actual_end > bindparam("range_start"),
            # Without an upper bound, PostgreSQL expects a third of the history and caches no plan.
            Visit.actual_end < bindparam("range_end"),
            # `actual_end` comes from the phone's clock, so it must not extend the access period.
            Visit.scheduled_end >= bindparam("access_start"),
        ),
        *(Visit.status == status for status in OPEN_CHART_STATUSES),
    ),
)
_IS_AGENDA_PATIENT = Patient.id.in_(select(Visit.patient_id).where(_IS_AGENDA_VISIT))

_OPEN_TASKS = (
    select(
        build_json_object(
            AgencyTaskResponse, AgencyTask, assignee_name=select_display_name(AgencyTask.assignee_uid)
        )
    )
    .where(AgencyTask.assignee_uid == CALLER_UID, AgencyTask.status == AgencyTaskStatus.OPEN)
    .order_by(AgencyTask.due_at)
)

_AGENDA_DOCUMENT = build_json_object(
    AgendaResponse,
    Organisation,
    organisation=build_json_object(
        OrganisationResponse, Organisation, role=Membership.role, status=Membership.status
    ),
    visits=build_json_array(
        select(CAREGIVER_VISIT_DOCUMENT).where(_IS_AGENDA_VISIT).order_by(Visit.scheduled_start, Visit.id)
    ),
    patients=build_json_array(select(PATIENT_DOCUMENT).where(_IS_AGENDA_PATIENT)),
    tasks=build_json_array(_OPEN_TASKS),
)

# A phone fetches its agenda many times a day. The entry id is derived from `download_key` and the patient,
# so the log gets one entry per signed-in device, patient and day.
_AUDIT_VALUES: dict[str, Expression] = {
    "id": cast(func.md5(bindparam("download_key", type_=Text) + cast(Patient.id, Text)), Uuid),
    "org_id": _CALLER_ORG_ID,
    "uid": CALLER_UID,
    "action": literal(AuditAction.PATIENT_DOWNLOADED.value),
    "entity": literal(Patient.__name__),
    "entity_id": Patient.id,
    "patient_id": Patient.id,
    "changed_fields": cast([], AuditEntry.changed_fields.type),
    "at": bindparam("now", type_=DateTime(timezone=True)),
    "device": bindparam("caller_device", type_=Text),
}
_INSERT_AUDIT_ENTRIES = (
    insert(AuditEntry)
    .from_select(list(_AUDIT_VALUES), select(*_AUDIT_VALUES.values()).where(_IS_AGENDA_PATIENT))
    .on_conflict_do_nothing()
)

_SELECT_AGENDA = CompiledStatement(
    select(cast(_AGENDA_DOCUMENT, Text))
    .join_from(Organisation, Membership)
    .where(Organisation.id == _CALLER_ORG_ID, Membership.uid == CALLER_UID)
    .add_cte(_INSERT_AUDIT_ENTRIES.cte())
)


async def read_agenda_json(context: RequestContext) -> str:
    """Return an `AgendaResponse` as JSON text: today, the next two days, and every open chart."""
    today = get_local_date(context.now, context.time_zone)
    range_start = get_day_start(today, context.time_zone)
    (agenda_json,) = await _SELECT_AGENDA.fetch_row(
        context.session,
        caller_uid=context.uid,
        caller_org_id=context.org_id,
        caller_device=context.device,
        now=context.now,
        download_key=f"{context.auth_session_id}/{today}/",
        access_start=context.now - CAREGIVER_ACCESS_PERIOD,
        range_start=range_start,
        range_end=get_day_start(today + timedelta(days=AGENDA_DAY_COUNT), context.time_zone),
        earliest_start=range_start - MAX_VISIT_DURATION,
    )
    return str(agenda_json)
