from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from porchnote.agency_tasks import service
from porchnote.agency_tasks.models import AgencyTaskStatus
from porchnote.agency_tasks.schemas import (
    AgencyTaskResponse,
    CreateAgencyTaskRequest,
    UpdateAgencyTaskRequest,
)
from porchnote.auth.dependencies import ManagerContext, MemberContext
from porchnote.core.operations import OperationRequest
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page

router = APIRouter(tags=["agency_tasks"])


@router.get("/tasks")
async def list_agency_tasks(
    page: PageQuery,
    context: MemberContext,
    status: AgencyTaskStatus | None = None,
    is_overdue: Annotated[bool, Query(alias="isOverdue")] = False,
) -> Page[AgencyTaskResponse]:
    return await service.list_agency_tasks(context, page, status=status, is_overdue=is_overdue)


@router.post("/tasks", status_code=201)
async def create_agency_task(body: CreateAgencyTaskRequest, context: ManagerContext) -> AgencyTaskResponse:
    task_id = context.receipt.record_id
    if not context.is_replay:
        await service.create_agency_task(context, task_id, body)
    return await service.get_agency_task(context, task_id)


@router.get("/tasks/{task_id}")
async def get_agency_task(task_id: UUID, context: ManagerContext) -> AgencyTaskResponse:
    return await service.get_agency_task(context, task_id)


@router.patch("/tasks/{task_id}")
async def update_agency_task(
    task_id: UUID, body: UpdateAgencyTaskRequest, context: ManagerContext
) -> AgencyTaskResponse:
    if not context.is_replay:
        await service.update_agency_task(context, task_id, body)
    return await service.get_agency_task(context, task_id)


@router.post("/tasks/{task_id}/complete")
async def complete_agency_task(
    task_id: UUID, body: OperationRequest, context: MemberContext
) -> AgencyTaskResponse:
    if not context.is_replay:
        await service.complete_agency_task(context, task_id, body)
    return await service.get_agency_task(context, task_id)


@router.post("/tasks/{task_id}/reopen")
async def reopen_agency_task(task_id: UUID, context: ManagerContext) -> AgencyTaskResponse:
    if not context.is_replay:
        await service.reopen_agency_task(context, task_id)
    return await service.get_agency_task(context, task_id)
