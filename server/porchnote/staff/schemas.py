from datetime import datetime
from typing import Literal
from uuid import UUID

from porchnote.core.context import Role
from porchnote.core.fields import Email, OptionalName
from porchnote.core.schemas import OMITTED, ApiModel
from porchnote.organisations.models import MembershipStatus
from porchnote.visits.models import VisitStatus


class SearchMembersRequest(ApiModel):
    query: OptionalName = None
    includes_deactivated: bool = False


class MemberResponse(ApiModel):
    """A user who has joined the organisation."""

    uid: UUID
    display_name: str
    role: Role
    status: MembershipStatus


class SearchStaffRequest(ApiModel):
    query: OptionalName = None
    status: MembershipStatus | None = None
    role: Role | None = None


class InviteStaffRequest(ApiModel):
    email: Email
    role: Role


class UpdateMembershipRequest(ApiModel):
    """Deactivating an invitation withdraws it."""

    role: Role = OMITTED
    status: Literal[MembershipStatus.ACTIVE, MembershipStatus.DEACTIVATED] = OMITTED


class MembershipResponse(ApiModel):
    """`uid`, `displayName` and `phone` are null until the invitation is accepted."""

    id: UUID
    org_id: UUID
    uid: UUID | None
    email: str
    display_name: str | None
    phone: str | None
    role: Role
    status: MembershipStatus
    created_at: datetime


class OpenChartResponse(ApiModel):
    id: UUID
    patient_name: str
    status: VisitStatus
    scheduled_start: datetime
    scheduled_end: datetime


class WorkloadResponse(ApiModel):
    """What a deactivation would leave unfinished. `openCharts` holds the oldest of `openChartCount`."""

    last_sync_at: datetime | None
    open_chart_count: int
    open_charts: list[OpenChartResponse]
    upcoming_visit_count: int
    open_task_count: int


class MembershipDetailResponse(MembershipResponse):
    """`workload` is null until the invitation is accepted."""

    workload: WorkloadResponse | None
