"""Fills in what the state and payroll exports need. The identifiers and codes are invented."""

from dev.seeding.agency import HISTORY_PERIOD, Agency
from dev.seeding.demo_data import DEMO_USERS
from porchnote.adjustments.models import DefaultReasonKey
from porchnote.visits.tasks import TaskCode


async def ensure_export_settings(agency: Agency) -> None:
    admin = agency.admin
    agency.clock.now = agency.first_run_time - HISTORY_PERIOD
    settings = {
        "providerId": "008012345",
        "defaultPayerId": "DEMOPAYER",
        "defaultPayerProgram": "HCBS",
        "adpCompanyCode": agency.demo.name[:3],
        "taskStateCodes": {code: str(number) for number, code in enumerate(TaskCode, start=101)},
    }
    await admin.write_once("PATCH", "/export-settings", settings)
    for number, uid in enumerate(agency.clients_by_uid, start=1001):
        profile = {"stateId": f"W{number}", "payrollNumber": str(number)}
        await admin.write_once(
            "PATCH", f"/worker-profiles/{uid}", profile | _get_legal_name(agency.clients_by_uid[uid].email)
        )
    for reason_code in await admin.list_items("/reason-codes"):
        if reason_code["defaultKey"]:
            number = list(DefaultReasonKey).index(reason_code["defaultKey"]) + 1
            await admin.write_once(
                "PATCH", f"/reason-codes/{reason_code['id']}", {"stateCode": f"{number:02}"}
            )


def _get_legal_name(email: str) -> dict[str, str]:
    first_name, last_name = next(
        user.display_name.split() for user in DEMO_USERS.users if user.email == email
    )
    return {"legalFirstName": first_name, "legalLastName": last_name}
