"""SQL conditions on `Visit` that decide which visits an export covers."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, and_, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY

from porchnote.adjustments.models import MANUAL_EDIT_KINDS, AdjustmentKind
from porchnote.core.context import TenantContext
from porchnote.core.errors import FieldError
from porchnote.core.local_time import get_day_end, get_day_start
from porchnote.core.projection import Expression
from porchnote.exports.state.models import ExportedVisit, StateExport, StateExportFormat
from porchnote.exports.state.schemas import CheckStateExportRequest
from porchnote.patients.models import Patient
from porchnote.visits.models import Visit
from porchnote.visits.tasks import TaskResult

VisitCondition = ColumnElement[bool]

MAX_RANGE_DAYS = 92

REPORTED_ADJUSTMENT_KINDS = (*MANUAL_EDIT_KINDS, AdjustmentKind.ACKNOWLEDGEMENT)
# Sandata has no value for a task that was not done.
REPORTED_TASK_RESULTS = (TaskResult.DONE, TaskResult.REFUSED)

# Rises with each correction and each resubmission of a finished visit.
VISIT_REVISION = Visit.version + Visit.submission_count
IS_PRIVATE_PAY = Visit.patient_id.in_(select(Patient.id).where(Patient.is_private_pay).correlate(None))

# The predicate of the partial index `ix_visits_revised`.
_IS_REVISED = Visit.is_manually_edited | (Visit.submission_count > literal_column("1"))


def select_ids(ids: Iterable[UUID]) -> Select[UUID]:
    """Return a subquery for `in_` that binds one array, since a statement takes at most 32,767 parameters."""
    return select(func.unnest(literal(list(ids), ARRAY(Uuid))))


def build_exported_visit_join(file_format: StateExportFormat) -> ColumnElement[bool]:
    return and_(ExportedVisit.id == Visit.id, ExportedVisit.file_format == file_format)


def build_range_condition(
    context: TenantContext, body: CheckStateExportRequest, start_column: Expression = Visit.actual_start
) -> VisitCondition:
    """Select the visits that started on the local dates from `start_date` to `end_date` inclusive."""
    if body.end_date < body.start_date:
        raise FieldError("endDate", "export_range_reversed", "endDate is before startDate")
    if (body.end_date - body.start_date).days >= MAX_RANGE_DAYS:
        message = f"Range exceeds limit={MAX_RANGE_DAYS} days"
        raise FieldError("endDate", "export_range_too_long", message, MAX_RANGE_DAYS)
    return and_(
        start_column >= get_day_start(body.start_date, context.time_zone),
        start_column < get_day_end(body.end_date, context.time_zone),
    )


async def list_other_date_visit_ids(context: TenantContext, body: CheckStateExportRequest) -> Sequence[UUID]:
    """Return the visits outside the range that changed after their export.

    Those that an export of this same range added stay in the result, so that a lost file can be made again.
    """
    same_range_export_ids = select(StateExport.id).filter_by(
        file_format=body.file_format, start_date=body.start_date, end_date=body.end_date
    )
    other_date_visits = (
        select(Visit.id)
        .join(ExportedVisit, build_exported_visit_join(body.file_format))
        .where(
            _IS_REVISED,
            ~build_range_condition(context, body),
            (ExportedVisit.revision != VISIT_REVISION) | ExportedVisit.export_id.in_(same_range_export_ids),
        )
    )
    return (await context.session.scalars(other_date_visits)).all()
