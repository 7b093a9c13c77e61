"""The unusual past visits. Each function takes an unstarted visit and the scenario's text."""

from datetime import timedelta
from uuid import UUID

from dev.seeding.simulated_visit import SimulatedVisit
from porchnote.organisations.tenant_jobs import run_for_organisation
from porchnote.scheduling.jobs import mark_missed_visits

OFFICE_DELAY = timedelta(hours=3)
"""The time from a visit's scheduled end to the manager's return or adjustment."""


async def _adjust_visit(visit: SimulatedVisit, reason_key: str, **fields: str) -> None:
    reason_codes = await visit.agency.manager.list_items("/reason-codes")
    reason_code_id = next(code["id"] for code in reason_codes if code["defaultKey"] == reason_key)
    await visit.send_manager_request(
        "adjustments", {"reasonCodeId": reason_code_id, "isAttested": True, **fields}, OFFICE_DELAY
    )


async def simulate_corrected_end(visit: SimulatedVisit, memo: str) -> None:
    await visit.clock_in()
    await visit.finish_routine_visit()
    actual_end = visit.clock.now + timedelta(minutes=20)
    await _adjust_visit(visit, "entry_error", kind="correction", memo=memo, actualEnd=actual_end.isoformat())


async def simulate_distant_clock_in(visit: SimulatedVisit, note_text: str) -> None:
    await visit.clock_in(distance_m=1200)
    await visit.chart_tasks()
    await visit.write_note(note_text)
    await visit.submit_chart()


async def simulate_fall(visit: SimulatedVisit, note_text: str) -> None:
    await visit.clock_in()
    await visit.chart_tasks()
    await visit.write_note(note_text, "fall")
    await visit.submit_chart()


async def simulate_forgotten_clock_out(visit: SimulatedVisit, memo: str) -> None:
    await visit.clock_in()
    await visit.chart_tasks()
    await _adjust_visit(
        visit, "no_clock_out", kind="manual_clock_out", memo=memo, actualEnd=visit.scheduled_end.isoformat()
    )


async def simulate_missed_visit(visit: SimulatedVisit, memo: str) -> None:
    visit.clock.now = visit.scheduled_end + timedelta(minutes=1)
    await run_for_organisation(
        visit.agency.admin.app.state.runtime, mark_missed_visits, UUID(visit.agency.id)
    )
    await _adjust_visit(visit, "patient_cancelled", kind="missed_reason", memo=memo)


async def simulate_refused_task(visit: SimulatedVisit, refusal_note: str) -> None:
    await visit.clock_in()
    await visit.chart_tasks(refusal_note)
    await visit.submit_chart()


async def simulate_returned_chart(visit: SimulatedVisit, comment: str) -> None:
    await visit.clock_in()
    await visit.chart_tasks()
    await visit.submit_chart()
    await visit.send_manager_request("return", {"comment": comment}, OFFICE_DELAY)


SIMULATIONS_BY_KIND = {
    "corrected_end": simulate_corrected_end,
    "distant_clock_in": simulate_distant_clock_in,
    "fall": simulate_fall,
    "forgotten_clock_out": simulate_forgotten_clock_out,
    "missed_visit": simulate_missed_visit,
    "refused_task": simulate_refused_task,
    "returned_chart": simulate_returned_chart,
}
