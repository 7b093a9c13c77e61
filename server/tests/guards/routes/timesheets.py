from tests.guards.factories.accounts import get_owner_uid
from tests.guards.factories.timesheets import create_worked_day
from tests.guards.factories.values import offset_time
from tests.guards.factories.visits import create_submitted_visit
from tests.guards.route import Access, Route

OWNER_PATH = {"uid": get_owner_uid}
WEEK = {"date": "2027-01-04"}
PERIOD = {**WEEK, "weekCount": 2}

ROUTES = [
    Route("GET /timesheets", Access.MEMBER, setup=create_worked_day, query=WEEK),
    Route(
        "GET /timesheets/{uid}", Access.OWNER_OR_MANAGER, setup=create_worked_day, path=OWNER_PATH, query=WEEK
    ),
    Route(
        "PUT /timesheets/{uid}/travel",
        Access.MANAGER,
        audit_action="travel_confirmed",
        setup=create_worked_day,
        path=OWNER_PATH,
        body={"start": "2027-01-04T15:00:00Z", "end": "2027-01-04T15:30:00Z", "minutes": 20},
    ),
    Route(
        "POST /travel-confirmations",
        Access.MANAGER,
        audit_action="travel_confirmed",
        setup=create_worked_day,
        body={**PERIOD, "caregiverUid": get_owner_uid},
    ),
    Route(
        "POST /time-reports",
        Access.OWNER,
        audit_action="agency_task_created",
        body={
            "deviceTime": offset_time(),
            "workDate": "2027-01-12",
            "visitId": create_submitted_visit,
            "text": "I left at 11:30.",
        },
    ),
    Route("GET /payroll/check", Access.MANAGER, setup=create_worked_day, query=PERIOD),
    Route(
        "POST /payroll/exports",
        Access.MANAGER,
        audit_action="payroll_exported",
        setup=create_worked_day,
        body={**PERIOD, "format": "csv"},
    ),
]
