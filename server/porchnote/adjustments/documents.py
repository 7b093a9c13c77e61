"""The `adjustments` field of the visit document."""

from sqlalchemy import ScalarSelect, select

from porchnote.adjustments.models import VisitAdjustment
from porchnote.adjustments.schemas import VisitAdjustmentResponse
from porchnote.auth.models import select_display_name
from porchnote.core.projection import Expression, build_json_array, build_json_object
from porchnote.organisations.models import ServiceType
from porchnote.visits.models import Visit


def _select_service_type_name(service_type_id: Expression) -> ScalarSelect[str]:
    statement = select(ServiceType.name).where(ServiceType.id == service_type_id)
    return statement.correlate_except(ServiceType).scalar_subquery()


SELECT_VISIT_ADJUSTMENTS = (
    select(
        build_json_object(
            VisitAdjustmentResponse,
            VisitAdjustment,
            previous_service_type_name=_select_service_type_name(VisitAdjustment.previous_service_type_id),
            new_service_type_name=_select_service_type_name(VisitAdjustment.new_service_type_id),
            author_name=select_display_name(VisitAdjustment.author_uid),
        )
    )
    .where(VisitAdjustment.visit_id == Visit.id)
    .order_by(VisitAdjustment.sequence)
)
VISIT_ADJUSTMENTS = build_json_array(SELECT_VISIT_ADJUSTMENTS)
