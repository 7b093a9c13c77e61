"""Every router of the API. Routes are matched in this order, so the most frequent come first."""

from porchnote.accounts.router import router as accounts_router
from porchnote.adjustments.router import router as adjustments_router
from porchnote.agency_tasks.router import router as agency_tasks_router
from porchnote.audit.router import router as audit_router
from porchnote.auth.router import router as auth_router
from porchnote.chart_pdf.router import router as chart_pdf_router
from porchnote.charting.router import router as charting_router
from porchnote.dashboard.router import router as dashboard_router
from porchnote.diagnosis_codes.router import router as diagnosis_codes_router
from porchnote.exports.router import router as exports_router
from porchnote.exports.state.router import router as state_exports_router
from porchnote.health import router as health_router
from porchnote.notifications.router import router as notifications_router
from porchnote.organisations.router import router as organisations_router
from porchnote.patients.router import router as patients_router
from porchnote.photos.router import router as photos_router
from porchnote.qa.router import router as qa_router
from porchnote.referrals.router import router as referrals_router
from porchnote.scheduling.router import router as scheduling_router
from porchnote.staff.router import router as staff_router
from porchnote.timesheets.router import router as timesheets_router
from porchnote.visits.router import router as visits_router

ROUTERS = (
    visits_router,
    charting_router,
    health_router,
    auth_router,
    organisations_router,
    patients_router,
    scheduling_router,
    qa_router,
    accounts_router,
    staff_router,
    audit_router,
    referrals_router,
    photos_router,
    diagnosis_codes_router,
    agency_tasks_router,
    notifications_router,
    dashboard_router,
    chart_pdf_router,
    adjustments_router,
    timesheets_router,
    exports_router,
    state_exports_router,
)
