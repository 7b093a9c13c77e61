"""The dashboard's lists. Each is defined once, for both its preview and its pages."""

from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from sqlalchemy import ColumnElement, DateTime, bindparam, literal_column, select

from porchnote.auth.models import User, select_display_name
from porchnote.charting.models import Note
from porchnote.core.context import TenantContext
from porchnote.core.filters import build_status_filter
from porchnote.core.models import TenantModel
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import Expression, build_json_array, build_json_object, select_fields
from porchnote.core.schemas import ApiModel, Page
from porchnote.dashboard.filters import build_late_visit_filter, build_recent_incident_filter
from porchnote.dashboard.schemas import DashboardVisitResponse, IncidentResponse
from porchnote.evv.exceptions import HAS_OPEN_EXCEPTION
from porchnote.evv.models import EvvEvent, EvvEventType
from porchnote.patients.models import Patient
from porchnote.visits.documents import VISIT_SUMMARY_EXPRESSIONS
from porchnote.visits.models import Visit, VisitStatus

SchemaT = TypeVar("SchemaT", bound=ApiModel)

CURRENT_TIME = bindparam("now", type_=DateTime(timezone=True))


@dataclass(frozen=True, kw_only=True)
class DashboardList(Generic[SchemaT]):
    schema: type[SchemaT]
    model: type[TenantModel]
    expressions: dict[str, Expression]
    condition: ColumnElement[bool]
    sort_columns: tuple[Expression, ...]
    is_descending: bool
    preview_length: int

    def build_preview(self) -> ColumnElement[Any]:
        """Return a SQL expression for the first `preview_length` rows as a JSON array."""
        return build_json_array(
            select(build_json_object(self.schema, self.model, **self.expressions))
            .where(self.condition)
            .order_by(
                *(column.desc() if self.is_descending else column.asc() for column in self.sort_columns)
            )
            .limit(literal_column(str(self.preview_length)))
        )

    async def fetch_rows(self, context: TenantContext, page: PageRequest) -> Page[SchemaT]:
        statement = select_fields(self.schema, self.model, **self.expressions).where(self.condition)
        return await fetch_page(
            context.session,
            statement.params(now=context.now),
            page,
            schema=self.schema,
            sort_columns=self.sort_columns,
            is_descending=self.is_descending,
        )


_CLOCK_IN_DISTANCE = select(EvvEvent.distance_m).where(
    EvvEvent.visit_id == Visit.id, EvvEvent.type == EvvEventType.CLOCK_IN
)
_VISIT_EXPRESSIONS: dict[str, Expression] = {
    **VISIT_SUMMARY_EXPRESSIONS,
    "caregiver_phone": select(User.phone).where(User.uid == Visit.caregiver_uid).scalar_subquery(),
    "clock_in_distance_m": _CLOCK_IN_DISTANCE.scalar_subquery(),
}

LATE_VISITS = DashboardList(
    schema=DashboardVisitResponse,
    model=Visit,
    expressions=_VISIT_EXPRESSIONS,
    condition=build_late_visit_filter(CURRENT_TIME),
    sort_columns=(Visit.scheduled_start, Visit.id),
    is_descending=False,
    preview_length=3,
)

IN_PROGRESS_VISITS = DashboardList(
    schema=DashboardVisitResponse,
    model=Visit,
    expressions=_VISIT_EXPRESSIONS,
    condition=build_status_filter(Visit.status, VisitStatus.IN_PROGRESS),
    sort_columns=(HAS_OPEN_EXCEPTION, Visit.actual_start, Visit.id),
    is_descending=True,
    preview_length=8,
)

INCIDENTS = DashboardList(
    schema=IncidentResponse,
    model=Note,
    expressions={
        "patient_name": select(Patient.name).where(Patient.id == Note.patient_id).scalar_subquery(),
        "author_name": select_display_name(Note.author_uid),
        "author_phone": select(User.phone).where(User.uid == Note.author_uid).scalar_subquery(),
    },
    condition=build_recent_incident_filter(CURRENT_TIME),
    sort_columns=(Note.server_time, Note.id),
    is_descending=True,
    preview_length=3,
)
