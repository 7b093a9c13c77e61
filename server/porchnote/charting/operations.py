"""Applies a caregiver's operation, or stores it in a conflict note when a rule refuses it."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from typing import Generic, TypeVar
from uuid import UUID

from porchnote.charting.conflict_notes import (
    store_refused_operation,
)
from porchnote.charting.models import OperationKind
from porchnote.core.context import RequestContext
from porchnote.core.errors import ConflictError, RuleError
from porchnote.core.idempotency import Refusal
from porchnote.core.operations import VisitOperationRequest
from porchnote.evv.schemas import EvvEventRequest
from porchnote.evv.service import record_clock_in
from porchnote.evv.statements import lock_visit_for_clock_in
from porchnote.notifications.service import publish_change
from porchnote.visits.models import Visit
from porchnote.visits.service import lock_visit, require_current_or_previous_assignee

BodyT = TypeVar("BodyT", bound=VisitOperationRequest)


@dataclass(frozen=True)
class Operation(Generic[BodyT]):
    """`apply` must raise `RuleError` or `ConflictError` before its first change: a refusal commits."""

    kind: OperationKind
    body: BodyT
    apply: Callable[[RequestContext, Visit, BodyT], Awaitable[None]]
    target: str | None = None


async def run_operation(
    context: RequestContext, visit_id: UUID, operation: Operation[BodyT]
) -> Refusal | None:
    """Return None if `operation` was applied, and the refusal if it was stored instead."""
    if context.is_replay:
        return context.receipt.refusal
    return await _apply_or_store_operation(context, await lock_visit(context, visit_id), operation)


async def run_clock_in(
    context: RequestContext, visit_id: UUID, body: EvvEventRequest, device_sent_at: datetime | None
) -> Refusal | None:
    """As `run_operation`, with one statement that locks the visit and reads the patient's coordinates."""
    if context.is_replay:
        return context.receipt.refusal
    visit, home = await lock_visit_for_clock_in(context.session, visit_id)
    apply = partial(record_clock_in, home=home, device_sent_at=device_sent_at)
    return await _apply_or_store_operation(context, visit, Operation(OperationKind.CLOCK_EVENT, body, apply))


async def _apply_or_store_operation(
    context: RequestContext, visit: Visit, operation: Operation[BodyT]
) -> Refusal | None:
    require_current_or_previous_assignee(context, visit)
    publish_change(context, visit)
    refusal = await _try_operation(context, visit, operation)
    if refusal:
        await store_refused_operation(
            context, visit.id, refusal, kind=operation.kind, target=operation.target, body=operation.body
        )
    return refusal


async def _try_operation(
    context: RequestContext, visit: Visit, operation: Operation[BodyT]
) -> Refusal | None:
    if context.uid != visit.caregiver_uid:
        return Refusal(ConflictError.status, "visit_reassigned")
    try:
        await operation.apply(context, visit, operation.body)
    except (RuleError, ConflictError) as error:
        is_edited_since = operation.body.visit_version < visit.version
        return Refusal(ConflictError.status if is_edited_since else error.status, error.code)
    return None
