"""The visit state machine. Lock the visit before changing its status."""

from porchnote.core.errors import RuleError
from porchnote.visits.models import Visit, VisitStatus

_ALLOWED_TARGETS: dict[VisitStatus, set[VisitStatus]] = {
    VisitStatus.SCHEDULED: {VisitStatus.IN_PROGRESS, VisitStatus.MISSED, VisitStatus.CANCELLED},
    VisitStatus.MISSED: {VisitStatus.IN_PROGRESS, VisitStatus.SCHEDULED, VisitStatus.CANCELLED},
    VisitStatus.IN_PROGRESS: {VisitStatus.SUBMITTED},
    VisitStatus.SUBMITTED: {VisitStatus.APPROVED, VisitStatus.RETURNED},
    VisitStatus.RETURNED: {VisitStatus.SUBMITTED},
    VisitStatus.APPROVED: set(),
    VisitStatus.CANCELLED: set(),
}


def transition_visit(visit: Visit, target: VisitStatus) -> None:
    if target not in _ALLOWED_TARGETS[visit.status]:
        raise RuleError(
            f"visit_{visit.status}", f'Invalid visit transition: status="{visit.status}", target="{target}"'
        )
    visit.status = target


def require_visit_status(visit: Visit, *expected_statuses: VisitStatus) -> None:
    if visit.status not in expected_statuses:
        raise RuleError(
            f"visit_{visit.status}",
            f'Invalid visit status: status="{visit.status}", expected="{"|".join(expected_statuses)}"',
        )
