from uuid import UUID

from sqlalchemy import ColumnElement

from porchnote.agency_tasks.models import AgencyTask, AgencyTaskStatus
from porchnote.agency_tasks.schemas import (
    AgencyTaskResponse,
    CreateAgencyTaskRequest,
    UpdateAgencyTaskRequest,
)
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.auth.models import select_display_name
from porchnote.core.context import RequestContext
from porchnote.core.operations import OperationRequest
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import (
    apply_changes,
    build_access_error,
    fetch_record_row,
    get_record,
    lock_record,
)
from porchnote.core.schemas import Page
from porchnote.dashboard.filters import build_overdue_task_filter
from porchnote.notifications.models import NotificationType
from porchnote.notifications.service import create_notification, publish_change
from porchnote.organisations.members import require_active_member
from porchnote.visits.models import Visit

_SELECT_TASKS = select_fields(
    AgencyTaskResponse, AgencyTask, assignee_name=select_display_name(AgencyTask.assignee_uid)
)


async def list_agency_tasks(
    context: RequestContext, page: PageRequest, *, status: AgencyTaskStatus | None, is_overdue: bool
) -> Page[AgencyTaskResponse]:
    """Return every task to a manager, and a caregiver's own tasks to a caregiver."""
    conditions: list[ColumnElement[bool]] = []
    if not context.is_manager:
        conditions.append(AgencyTask.assignee_uid == context.uid)
    if status:
        conditions.append(AgencyTask.status == status)
    if is_overdue:
        conditions.append(build_overdue_task_filter(context.now))
    return await fetch_page(
        context.session,
        _SELECT_TASKS.where(*conditions),
        page,
        schema=AgencyTaskResponse,
        sort_columns=(AgencyTask.due_at, AgencyTask.id),
        is_descending=status is AgencyTaskStatus.DONE,
    )


async def get_agency_task(context: RequestContext, task_id: UUID) -> AgencyTaskResponse:
    """Return the task. The caller has checked that a caregiver may read it."""
    statement = _SELECT_TASKS.where(AgencyTask.id == task_id)
    row = await fetch_record_row(context, statement, AgencyTask, task_id)
    return AgencyTaskResponse.model_validate(row)


async def create_agency_task(context: RequestContext, task_id: UUID, body: CreateAgencyTaskRequest) -> None:
    await require_active_member(context, body.assignee_uid, field="assigneeUid")
    if body.visit_id:
        await get_record(context, Visit, body.visit_id)
    task = AgencyTask(
        org_id=context.org_id,
        id=task_id,
        status=AgencyTaskStatus.OPEN,
        created_by=context.uid,
        created_at=context.now,
        **body.model_dump(by_alias=False),
    )
    context.session.add(task)
    record_audit_entry(context, AuditAction.AGENCY_TASK_CREATED, task)
    publish_change(context, task, task.assignee_uid)
    _notify_assignee(context, task)


async def update_agency_task(context: RequestContext, task_id: UUID, body: UpdateAgencyTaskRequest) -> None:
    task = await lock_record(context, AgencyTask, task_id)
    previous_uid = task.assignee_uid
    is_reassigned = body.assignee_uid not in (None, previous_uid)
    if body.visit_id:
        await get_record(context, Visit, body.visit_id)
    if is_reassigned:
        await require_active_member(context, body.assignee_uid, field="assigneeUid")

    changed_fields = apply_changes(task, body.model_dump(by_alias=False, exclude_unset=True))
    if changed_fields:
        record_audit_entry(context, AuditAction.AGENCY_TASK_UPDATED, task, changed_fields)
        publish_change(context, task, previous_uid, task.assignee_uid)
    if is_reassigned:
        task.previous_assignee_uids = list({*task.previous_assignee_uids, previous_uid})
        _notify_assignee(context, task)


async def complete_agency_task(context: RequestContext, task_id: UUID, body: OperationRequest) -> None:
    """Accept a manager or any current or earlier assignee. The first completion stands."""
    task = await lock_record(context, AgencyTask, task_id)
    if not context.is_manager and context.uid not in (task.assignee_uid, *task.previous_assignee_uids):
        raise build_access_error(AgencyTask, task_id)
    if task.status is AgencyTaskStatus.DONE:
        return
    task.status = AgencyTaskStatus.DONE
    # The bounds correct a wrong phone clock.
    task.completed_at = min(max(body.effective_time, task.created_at), context.now)
    record_audit_entry(context, AuditAction.AGENCY_TASK_COMPLETED, task)
    publish_change(context, task, task.assignee_uid)


async def reopen_agency_task(context: RequestContext, task_id: UUID) -> None:
    task = await lock_record(context, AgencyTask, task_id)
    changed_fields = apply_changes(task, {"status": AgencyTaskStatus.OPEN, "completed_at": None})
    if changed_fields:
        record_audit_entry(context, AuditAction.AGENCY_TASK_UPDATED, task, changed_fields)
        publish_change(context, task, task.assignee_uid)
        _notify_assignee(context, task)


def _notify_assignee(context: RequestContext, task: AgencyTask) -> None:
    if task.status is AgencyTaskStatus.OPEN and task.assignee_uid != context.uid:
        create_notification(context, task.assignee_uid, NotificationType.TASK_ASSIGNED, task.id)
