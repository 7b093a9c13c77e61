"""A visit that a manager enters from a paper chart."""

from uuid import uuid4

from sqlalchemy import select

from porchnote.adjustments.models import AdjustmentKind
from porchnote.adjustments.recording import record_adjustment
from porchnote.adjustments.schemas import (
    PaperChart,
    UnscheduledPaperVisitRequest,
)
from porchnote.adjustments.worked_visits import create_unscheduled_visit, start_worked_visit
from porchnote.charting.entries import add_office_note
from porchnote.charting.submissions import submit_chart
from porchnote.core.context import RequestContext
from porchnote.core.errors import RuleError
from porchnote.core.records import get_record
from porchnote.organisations.members import get_membership_status
from porchnote.organisations.models import ServiceType
from porchnote.patients.models import Patient
from porchnote.scheduling.queries import build_period_filter
from porchnote.visits.models import NOT_STARTED_STATUSES, Visit
from porchnote.visits.tasks import TaskResult, build_task_item


async def create_paper_visit(context: RequestContext, body: UnscheduledPaperVisitRequest) -> None:
    await get_record(context, Patient, body.patient_id)
    await get_record(context, ServiceType, body.service_type_id)
    await get_membership_status(context, body.caregiver_uid)
    await _require_no_scheduled_visit(context, body)
    visit = await create_unscheduled_visit(
        context,
        body,
        patient_id=body.patient_id,
        caregiver_uid=body.caregiver_uid,
        service_type_id=body.service_type_id,
    )
    async with record_adjustment(
        context, visit, AdjustmentKind.PAPER_VISIT, body, adjustment_id=context.receipt.record_id
    ):
        await enter_paper_chart(context, visit, body)


async def enter_paper_chart(context: RequestContext, visit: Visit, chart: PaperChart) -> None:
    await start_worked_visit(context, visit, chart)
    codes = dict.fromkeys([*(task.code for task in visit.get_tasks()), *chart.done_task_codes])
    tasks = [build_task_item(code, visit.version) for code in codes]
    for task in tasks:
        task.result = TaskResult.DONE if task.code in chart.done_task_codes else TaskResult.NOT_DONE
    visit.set_tasks(tasks)
    if chart.note_text:
        await add_office_note(context, visit, uuid4(), chart.note_type, chart.note_text)
    await submit_chart(context, visit, is_incomplete=False)


async def _require_no_scheduled_visit(context: RequestContext, body: UnscheduledPaperVisitRequest) -> None:
    """An offline phone could still complete such a visit, and the work would then be billed twice."""
    visit_id = await context.session.scalar(
        select(Visit.id).where(
            Visit.caregiver_uid == body.caregiver_uid,
            Visit.patient_id == body.patient_id,
            Visit.status.in_(NOT_STARTED_STATUSES),
            build_period_filter(body.actual_start, body.actual_end),
        )
    )
    if visit_id:
        raise RuleError(
            "visit_already_scheduled",
            f'A scheduled visit overlaps the period and needs kind="paper_visit": id={visit_id}',
        )
