from uuid import UUID

from sqlalchemy import update

from porchnote.dashboard.lists import LATE_VISITS
from porchnote.dashboard.schemas import DashboardResponse
from porchnote.visits.models import Visit
from tests.support.agency import PATIENT_BODY
from tests.support.chart import ChartClient
from tests.support.server import create_user_client, parse_success

LATITUDE_2_KM_FROM_HOME = 41.7817


async def get_dashboard(agency):
    return parse_success(await agency.manager.get("/dashboard"))


async def start_visit(agency, **clock_in_fields):
    agency.clock.advance_time(minutes=1)
    chart = ChartClient(agency.caregiver, agency.clock, await agency.create_visit())
    return parse_success(await chart.clock_in(**clock_in_fields))


def list_ids(rows):
    return [row["id"] for row in rows]


async def test_dashboard_matches_its_declared_schema(agency, open_chart):
    await open_chart.create_note(type="fall")

    response = await agency.manager.get("/dashboard")

    assert DashboardResponse.model_validate_json(response.text, strict=True).in_progress_visit_count == 1


async def test_dashboard_of_new_organisation_is_empty(app, open_chart):
    founder = await create_user_client(app)
    organisation = parse_success(await founder.post("/orgs", json={"name": "Birch", "timeZone": "UTC"}))

    dashboard = parse_success(await founder.get("/dashboard", headers={"X-Org-Id": organisation["id"]}))

    assert {field: value for field, value in dashboard.items() if value} == {}


async def test_setup_steps_are_done_after_the_first_visit(agency, scheduled_chart):
    dashboard = await get_dashboard(agency)

    assert (dashboard["hasStaff"], dashboard["hasPatients"], dashboard["hasVisits"]) == (True, True, True)


async def test_visit_is_not_late_before_15_minutes(agency, scheduled_chart, clock):
    clock.advance_time(minutes=10 + 14, seconds=59)

    assert (await get_dashboard(agency))["lateVisits"] == []


async def test_visit_is_late_after_15_minutes_without_a_job(agency, scheduled_chart, clock):
    clock.advance_time(minutes=10 + 15)

    assert list_ids((await get_dashboard(agency))["lateVisits"]) == [scheduled_chart.visit_id]


async def test_visit_past_its_end_is_no_longer_late(agency, scheduled_chart, clock):
    clock.advance_time(minutes=131)

    assert (await get_dashboard(agency))["lateVisits"] == []


async def test_count_is_exact_when_the_list_is_truncated(agency, clock):
    visit_count = LATE_VISITS.preview_length + 1
    for _ in range(visit_count):
        await agency.create_visit(scheduledStart=clock.format_time(minutes=-20))

    dashboard = await get_dashboard(agency)

    assert (dashboard["lateVisitCount"], len(dashboard["lateVisits"])) == (visit_count, visit_count - 1)


async def test_distant_clock_in_is_flagged_with_its_distance(agency):
    await start_visit(agency, lat=LATITUDE_2_KM_FROM_HOME)

    [visit] = (await get_dashboard(agency))["inProgressVisits"]

    assert visit["evvExceptions"] == [{"code": "outside_geofence", "isAcknowledged": False}]
    assert round(visit["clockInDistanceM"], -2) == 2000


async def test_pages_list_flagged_visits_first_and_then_the_latest_clock_in(agency):
    flagged_visit = await start_visit(agency, lat=LATITUDE_2_KM_FROM_HOME)
    earlier_visit = await start_visit(agency)
    later_visit = await start_visit(agency)
    path = "/dashboard/visits?state=in_progress"

    first_page = parse_success(await agency.manager.get(f"{path}&limit=1"))
    second_page = parse_success(await agency.manager.get(f"{path}&cursor={first_page['nextCursor']}"))

    visits = first_page["items"] + second_page["items"]
    assert list_ids(visits) == list_ids([flagged_visit, later_visit, earlier_visit])


async def test_incidents_are_falls_and_incidents_newest_first(agency, open_chart, clock):
    for note_type in ("fall", "observation", "incident", "note"):
        clock.advance_time(minutes=1)
        await open_chart.create_note(type=note_type)

    incidents = parse_success(await agency.manager.get("/dashboard/incidents"))["items"]

    assert [incident["type"] for incident in incidents] == ["incident", "fall"]


async def test_incident_has_its_authors_phone_number(agency, open_chart):
    parse_success(await agency.caregiver.patch("/me", json={"phone": "8605550142"}))
    await open_chart.create_note(type="fall")

    [incident] = (await get_dashboard(agency))["incidents"]

    assert incident["authorPhone"] == "(860) 555-0142"


async def test_incident_entered_in_error_is_omitted(agency, open_chart):
    [note] = parse_success(await open_chart.create_note(type="fall"))["notes"]

    parse_success(await open_chart.send_operation("POST", f"notes/{note['id']}/entered-in-error", {}))

    assert (await get_dashboard(agency))["incidents"] == []


async def test_submitted_chart_is_counted_in_the_qa_queue(agency, submitted_visit):
    assert (await get_dashboard(agency))["qaQueueCount"] == 1


async def test_flagged_visit_is_counted_as_an_open_exception(agency, open_chart):
    await start_visit(agency, lat=LATITUDE_2_KM_FROM_HOME)

    assert (await get_dashboard(agency))["openExceptionCount"] == 1


async def test_new_referral_is_counted(agency):
    body = PATIENT_BODY | {"phone": "8605550142", "source": "Hospital", "servicesRequested": ["Bathing"]}
    parse_success(await agency.manager.post("/referrals", json=body))

    assert (await get_dashboard(agency))["newReferralCount"] == 1


async def test_only_task_past_its_due_time_is_counted(agency, clock):
    for due_at in (clock.format_time(minutes=-1), clock.format_time(minutes=1)):
        body = {"title": "Call the family", "assigneeUid": agency.admin.uid, "dueAt": due_at}
        parse_success(await agency.manager.post("/tasks", json=body))

    assert (await get_dashboard(agency))["overdueTaskCount"] == 1


async def test_verification_rate_counts_finished_visits_without_an_edit(agency, submitted_visit, clock):
    await ChartClient(agency.caregiver, clock, await agency.create_visit()).work_visit()
    await start_visit(agency)
    mark_edited = update(Visit).where(Visit.id == UUID(submitted_visit["id"])).values(is_manually_edited=True)
    await agency.run_job(lambda context: context.session.execute(mark_edited))

    response = await agency.manager.get("/dashboard/verification-rate")

    assert response.json() == {"dayCount": 30, "finishedCount": 2, "verifiedCount": 1}
