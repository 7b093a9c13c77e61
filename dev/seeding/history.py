"""Works the seed's visits up to the current time. Visits that a developer created or started stay as is."""

from datetime import datetime, timedelta

from dev.seeding.agency import HISTORY_PERIOD, Agency
from dev.seeding.demo_data import Json, Scenario
from dev.seeding.scenarios import OFFICE_DELAY, SIMULATIONS_BY_KIND
from dev.seeding.simulated_visit import MAX_DELAY, SimulatedVisit
from porchnote.visits.models import NOT_STARTED_STATUSES

APPROVAL_DELAY = timedelta(hours=26)


async def simulate_past_visits(agency: Agency, now: datetime) -> None:
    visits = await agency.list_seeded_visits(now)
    scenarios_by_visit_id = _assign_scenarios(agency, visits)
    started_visit_ids = await agency.list_seeded_ids("clocked_in")
    for visit in visits:
        simulation = SimulatedVisit(agency, visit)
        is_unstarted = visit["status"] in NOT_STARTED_STATUSES
        has_ended = simulation.scheduled_end + MAX_DELAY <= now
        current_visit = simulation.patient.current_visit

        if scenario := scenarios_by_visit_id.get(visit["id"]):
            if is_unstarted and not _has_exception(visit, is_acknowledged=True):
                await SIMULATIONS_BY_KIND[scenario.kind](simulation, scenario.text)
        elif is_unstarted and has_ended:
            await simulation.clock_in()
            await simulation.finish_routine_visit()
        elif is_unstarted and current_visit and current_visit.state == "in_progress":
            await simulation.clock_in()
        elif visit["status"] == "in_progress" and has_ended and visit["id"] in started_visit_ids:
            await simulation.finish_routine_visit()


async def approve_old_charts(agency: Agency, now: datetime) -> None:
    """Leave only recent charts, and those with an open exception, in the QA queue."""
    started_visit_ids = await agency.list_seeded_ids("clocked_in")
    for visit in await agency.manager.list_items("/qa-queue"):
        if visit["id"] in started_visit_ids and not _has_exception(visit, is_acknowledged=False):
            simulation = SimulatedVisit(agency, visit)
            if simulation.scheduled_end + APPROVAL_DELAY <= now and visit["submissionCount"] == 1:
                await simulation.send_manager_request("approve", {}, APPROVAL_DELAY)


async def confirm_old_travel(agency: Agency) -> None:
    """Confirm the travel time of the workweeks that had ended by the first run."""
    agency.clock.now = agency.first_run_time
    first_run_date = agency.first_run_time.astimezone(agency.time_zone).date()
    for week_count in range(1, HISTORY_PERIOD // timedelta(weeks=1) + 1):
        week_date = first_run_date - timedelta(weeks=week_count)
        await agency.manager.write_once("POST", "/travel-confirmations", {"date": week_date.isoformat()})


def _has_exception(visit: Json, *, is_acknowledged: bool) -> bool:
    return any(exception["isAcknowledged"] == is_acknowledged for exception in visit["evvExceptions"])


def _assign_scenarios(agency: Agency, visits: list[Json]) -> dict[str, Scenario]:
    latest_end = agency.first_run_time - OFFICE_DELAY
    scenarios_by_visit_id = {}
    for patient_id, patient in agency.patients_by_id.items():
        visit_ids = [
            visit["id"]
            for visit in visits
            if visit["patientId"] == patient_id
            and datetime.fromisoformat(visit["scheduledEnd"]) <= latest_end
        ]
        for scenario in patient.scenarios:
            scenarios_by_visit_id[visit_ids[scenario.visit_index]] = scenario
    return scenarios_by_visit_id
