"""What the replies that a caregiver may request contain."""

from uuid import uuid4

import pytest

from tests.guards.route import Access
from tests.guards.routes import ROUTES
from tests.support.adjustments import FAR_POSITION, acknowledge_exception
from tests.support.chart import ChartClient
from tests.support.qa import return_chart
from tests.support.schedule import edit_visit, list_visits
from tests.support.server import parse_success

WORKER_FIELDS = ["evvEvents", "evvExceptions", "signatures", "qaComments", "adjustments"]
LIST_ROUTES = [route for route in ROUTES if route.access is Access.MEMBER and not route.is_write]


@pytest.fixture
async def reviewed_visit(agency, scheduled_chart):
    """A visit with a note and an item in each of `WORKER_FIELDS`."""
    parse_success(await scheduled_chart.clock_in(**FAR_POSITION))
    parse_success(await scheduled_chart.create_note())
    await scheduled_chart.complete_chart()
    parse_success(await scheduled_chart.clock_out())
    parse_success(await acknowledge_exception(agency, scheduled_chart.visit_id, "outside_geofence"))
    return await return_chart(agency, scheduled_chart.visit_id)


@pytest.fixture
async def colleague(agency, scheduled_chart):
    """A second caregiver of the same patient."""
    client = await agency.add_member()
    await agency.create_visit(patientId=scheduled_chart.visit["patientId"], caregiverUid=client.uid)
    return client


def list_filled_worker_fields(visit):
    return [name for name in WORKER_FIELDS if visit[name]]


async def test_caregiver_reads_every_part_of_their_own_visit(agency, reviewed_visit):
    visit = parse_success(await agency.caregiver.get(f"/visits/{reviewed_visit['id']}"))

    assert list_filled_worker_fields(visit) == WORKER_FIELDS


async def test_colleague_reads_the_care_that_was_given(colleague, reviewed_visit):
    visit = parse_success(await colleague.get(f"/visits/{reviewed_visit['id']}"))

    assert (visit["tasks"], visit["notes"]) == (reviewed_visit["tasks"], reviewed_visit["notes"])


async def test_colleague_reads_no_position_signature_or_review(colleague, reviewed_visit):
    visit = parse_success(await colleague.get(f"/visits/{reviewed_visit['id']}"))

    assert list_filled_worker_fields(visit) == []


async def test_visit_list_without_a_patient_omits_the_visit_of_a_colleague(colleague, reviewed_visit):
    visits = await list_visits(colleague)

    assert reviewed_visit["id"] not in [visit["id"] for visit in visits]


async def test_visit_list_omits_the_exceptions_of_a_colleague(colleague, reviewed_visit):
    (visit,) = await list_visits(colleague, status="returned", patientId=reviewed_visit["patientId"])

    assert (visit["id"], visit["evvExceptions"]) == (reviewed_visit["id"], [])


async def test_refusal_omits_the_position_of_the_new_assignee(agency, clock, scheduled_chart, colleague):
    await agency.create_visit(patientId=scheduled_chart.visit["patientId"])
    visit = parse_success(await edit_visit(agency, scheduled_chart.visit, caregiverUid=colleague.uid))
    parse_success(await ChartClient(colleague, clock, visit).clock_in())

    refusal = await scheduled_chart.clock_in()

    assert refusal.json()["details"]["visit"]["evvEvents"] == []


async def test_agenda_omits_the_refused_operations_of_a_previous_assignee(agency, scheduled_chart, colleague):
    parse_success(await edit_visit(agency, scheduled_chart.visit, caregiverUid=colleague.uid))
    await scheduled_chart.clock_in()

    agenda = parse_success(await colleague.get("/visits/agenda"))

    assert [note["refusedOperations"] for visit in agenda["visits"] for note in visit["notes"]] == [[]]


async def test_clock_out_in_the_future_does_not_extend_access(agency, clock, open_chart):
    await open_chart.complete_chart()
    parse_success(await open_chart.clock_out(deviceTime=clock.format_time(days=365)))
    clock.advance_time(days=31)

    agenda = parse_success(await agency.caregiver.get("/visits/agenda"))

    assert (agenda["visits"], agenda["patients"]) == ([], [])


async def test_replay_after_access_ended_succeeds_without_patient_data(clock, open_chart):
    fields = {"idempotency_key": uuid4(), "deviceTime": clock.format_time()}
    await open_chart.create_note()
    await open_chart.complete_chart()
    parse_success(await open_chart.clock_out(**fields))
    clock.advance_time(days=31)

    visit = parse_success(await open_chart.clock_out(**fields))

    assert (visit["status"], visit["patientName"], visit["notes"], visit["tasks"]) == (
        "submitted",
        "",
        [],
        [],
    )


@pytest.mark.parametrize("route", LIST_ROUTES, ids=str)
async def test_list_shows_an_unassigned_caregiver_nothing_of_a_colleague(scenario, submitted_visit, route):
    response = await scenario.call_route(route, await scenario.agency.add_member())

    hidden_values = [submitted_visit[name] for name in ("id", "patientId", "patientName", "caregiverUid")]
    assert response.is_success, response.text
    assert [value for value in hidden_values if value in response.text] == []


@pytest.mark.parametrize("route", LIST_ROUTES, ids=str)
async def test_list_omits_the_patient_after_access_ended(scenario, clock, submitted_visit, route):
    request = await scenario.build_request(route)
    clock.advance_time(days=31)

    response = await request.send_as(scenario.owner)

    assert response.is_success, response.text
    assert submitted_visit["patientName"] not in response.text
