"""The manager's dashboard, read in one SQL statement because every live event refetches it."""

from datetime import timedelta

from sqlalchemy import ColumnElement, ScalarSelect, Text, bindparam, cast, func, select

from porchnote.core.compiled_statement import CompiledStatement
from porchnote.core.context import TenantContext
from porchnote.core.filters import build_status_filter
from porchnote.core.models import TenantModel
from porchnote.core.projection import build_json_object
from porchnote.dashboard.filters import build_overdue_task_filter
from porchnote.dashboard.lists import CURRENT_TIME, IN_PROGRESS_VISITS, INCIDENTS, LATE_VISITS
from porchnote.dashboard.schemas import DashboardResponse, VerificationRateResponse
from porchnote.evv.exceptions import HAS_OPEN_EXCEPTION
from porchnote.organisations.models import Membership, Organisation
from porchnote.patients.models import Patient
from porchnote.qa.reviews import IS_IN_QA_QUEUE
from porchnote.referrals.models import Referral, ReferralStatus
from porchnote.visits.models import Visit

VERIFICATION_PERIOD = timedelta(days=30)


def _select_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).scalar_subquery()


def _build_has_rows_condition(model: type[TenantModel]) -> ColumnElement[bool]:
    # ORDER BY selects the primary key. EXISTS can scan other organisations' rows to find no match.
    return select(model.id).order_by(model.id).limit(1).scalar_subquery().is_not(None)


_DASHBOARD_DOCUMENT = build_json_object(
    DashboardResponse,
    Organisation,
    new_referral_count=_select_count(build_status_filter(Referral.status, ReferralStatus.NEW)),
    qa_queue_count=_select_count(IS_IN_QA_QUEUE),
    overdue_task_count=_select_count(build_overdue_task_filter(CURRENT_TIME)),
    open_exception_count=_select_count(HAS_OPEN_EXCEPTION),
    late_visit_count=_select_count(LATE_VISITS.condition),
    late_visits=LATE_VISITS.build_preview(),
    in_progress_visit_count=_select_count(IN_PROGRESS_VISITS.condition),
    in_progress_visits=IN_PROGRESS_VISITS.build_preview(),
    incident_count=_select_count(INCIDENTS.condition),
    incidents=INCIDENTS.build_preview(),
    has_staff=select(Membership.id).where(Membership.org_id == Organisation.id).offset(1).exists(),
    has_patients=_build_has_rows_condition(Patient),
    has_visits=_build_has_rows_condition(Visit),
)
_SELECT_DASHBOARD = CompiledStatement(
    select(cast(_DASHBOARD_DOCUMENT, Text)).where(Organisation.id == bindparam("org_id"))
)


async def read_dashboard_json(context: TenantContext) -> str:
    """Return a `DashboardResponse` as JSON text."""
    (dashboard_json,) = await _SELECT_DASHBOARD.fetch_row(
        context.session, org_id=context.org_id, now=context.now
    )
    return str(dashboard_json)


async def compute_verification_rate(context: TenantContext) -> VerificationRateResponse:
    """This reads a month of visits, so it is not part of the dashboard's statement."""
    counts = await context.session.execute(
        select(func.count(), func.count().filter(~Visit.is_manually_edited)).where(
            Visit.scheduled_start.between(context.now - VERIFICATION_PERIOD, context.now),
            Visit.actual_end.is_not(None),
        )
    )
    finished_count, verified_count = counts.one()
    return VerificationRateResponse(
        day_count=VERIFICATION_PERIOD.days, finished_count=finished_count, verified_count=verified_count
    )
