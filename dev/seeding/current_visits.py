"""Schedules visits around the current time."""

from datetime import datetime, timedelta

from dev.seeding.agency import Agency
from dev.seeding.demo_data import CurrentVisit, Json
from porchnote.visits.models import NOT_STARTED_STATUSES

_MAX_MOVE = timedelta(hours=12)


async def schedule_current_visits(agency: Agency, now: datetime) -> None:
    """Move each patient's nearby unstarted visit to the period of `current_visit`, or create one."""
    quarter_hour = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)
    visits = await agency.list_seeded_visits(now + 2 * _MAX_MOVE)
    agency.clock.now = now - timedelta(days=2)
    for patient_id, patient in agency.patients_by_id.items():
        if not (current_visit := patient.current_visit):
            continue
        start = quarter_hour + timedelta(minutes=current_visit.start_minutes)
        end = quarter_hour + timedelta(minutes=current_visit.end_minutes)
        period = {"scheduledStart": start.isoformat(), "scheduledEnd": end.isoformat()}
        nearby_visits = [
            visit
            for visit in visits
            if visit["patientId"] == patient_id
            and abs(datetime.fromisoformat(visit["scheduledStart"]) - start) <= _MAX_MOVE
        ]
        if any(_has_started_as_expected(visit, current_visit, now) for visit in nearby_visits):
            continue
        if visit := next((visit for visit in nearby_visits if visit["status"] in NOT_STARTED_STATUSES), None):
            await agency.manager.send_request(
                "PATCH", f"/visits/{visit['id']}", period | {"version": visit["version"]}
            )
        else:
            assignment = agency.build_assignment(patient_id, patient.series[0].caregiver)
            await agency.manager.send_request("POST", "/visits", assignment | period)


def _has_started_as_expected(visit: Json, expected: CurrentVisit, now: datetime) -> bool:
    if expected.state == "in_progress":
        return visit["status"] == "in_progress" and datetime.fromisoformat(visit["scheduledEnd"]) > now
    return expected.state == "finished" and visit["actualEnd"] is not None
