"""A caregiver's report of a wrong time, which becomes a manager's task."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from porchnote.agency_tasks.models import AgencyTask
from porchnote.agency_tasks.schemas import CreateAgencyTaskRequest
from porchnote.agency_tasks.service import create_agency_task
from porchnote.auth.models import Language, User, select_display_name
from porchnote.core.context import RequestContext, Role
from porchnote.core.projection import select_fields
from porchnote.core.records import get_record
from porchnote.organisations.models import Membership, MembershipStatus
from porchnote.timesheets.calculation import PayPeriod
from porchnote.timesheets.models import TimeReport
from porchnote.timesheets.schemas import TimeReportRequest, TimeReportResponse
from porchnote.visits.models import Visit
from porchnote.visits.service import require_current_or_previous_assignee

TASK_DUE_DELAY = timedelta(days=1)
TASK_TITLES = {
    Language.ENGLISH: "{name} reports a wrong time on {date:%m/%d/%Y}: {text}",
    Language.SPANISH: "{name} informa de una hora incorrecta el {date:%m/%d/%Y}: {text}",
}

_SELECT_REPORTS = select_fields(
    TimeReportResponse,
    TimeReport,
    caregiver_name=select_display_name(TimeReport.caregiver_uid),
    status=AgencyTask.status,
).join(AgencyTask)


async def create_time_report(context: RequestContext, report_id: UUID, body: TimeReportRequest) -> None:
    if body.visit_id:
        require_current_or_previous_assignee(context, await get_record(context, Visit, body.visit_id))
    reporter = await context.session.get_one(User, context.uid)
    assignee = await _choose_assignee(context)
    title = TASK_TITLES[assignee.language].format(
        name=reporter.display_name, date=body.work_date, text=body.text
    )
    task = CreateAgencyTaskRequest(
        title=title, assignee_uid=assignee.uid, due_at=context.now + TASK_DUE_DELAY, visit_id=body.visit_id
    )
    await create_agency_task(context, report_id, task)
    await context.session.flush()
    context.session.add(
        TimeReport(
            org_id=context.org_id,
            id=report_id,
            caregiver_uid=context.uid,
            work_date=body.work_date,
            visit_id=body.visit_id,
            text=body.text,
            created_at=context.now,
        )
    )


async def get_time_report(context: RequestContext, report_id: UUID) -> TimeReportResponse:
    result = await context.session.execute(_SELECT_REPORTS.where(TimeReport.id == report_id))
    return TimeReportResponse.model_validate(result.one())


async def list_time_reports(
    context: RequestContext, period: PayPeriod, condition: ColumnElement[bool]
) -> list[TimeReportResponse]:
    rows = await context.session.execute(
        _SELECT_REPORTS.where(
            TimeReport.work_date.between(period.first_date, period.last_date), condition
        ).order_by(TimeReport.work_date, TimeReport.created_at)
    )
    return [TimeReportResponse.model_validate(row) for row in rows]


async def _choose_assignee(context: RequestContext) -> User:
    """Prefer somebody other than the reporter, then a manager to an admin, then the oldest membership."""
    users = await context.session.scalars(
        select(User)
        .join(Membership, Membership.uid == User.uid)
        .where(
            Membership.org_id == context.org_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role != Role.CAREGIVER,
        )
        .order_by(
            User.uid == context.uid, Membership.role == Role.ADMIN, Membership.created_at, Membership.id
        )
        .limit(1)
    )
    return users.one()
