"""Visits in each status, all for the patient of `create_patient`, and the records on them."""

from uuid import uuid4

from tests.guards.factories.patients import create_patient
from tests.support.adjustments import get_reason_code
from tests.support.chart import ChartClient
from tests.support.images import encode_image
from tests.support.qa import approve_chart, return_chart
from tests.support.schedule import cancel_visit, list_visits, post_series
from tests.support.server import parse_success

PHOTO_FILES = {"file": ("photo.jpg", encode_image(), "image/jpeg")}
NEAR_HOME_POSITION = {"lat": 41.7639, "lng": -72.6851}


async def _schedule_chart(scenario, start_minutes=10):
    agency = scenario.agency
    visit = await agency.create_visit(
        patientId=await scenario.resolve_value(create_patient),
        caregiverUid=scenario.owner.uid,
        scheduledStart=agency.clock.format_time(minutes=start_minutes),
        scheduledEnd=agency.clock.format_time(minutes=start_minutes + 120),
        taskCodes=["bathing"],
    )
    return ChartClient(scenario.owner, agency.clock, visit)


async def _open_chart(scenario):
    chart = await _schedule_chart(scenario, start_minutes=-60)
    parse_success(await chart.clock_in(deviceTime=chart.visit["scheduledStart"], **NEAR_HOME_POSITION))
    return chart


async def _submit_chart(scenario):
    chart = await _open_chart(scenario)
    await chart.complete_chart()
    parse_success(await chart.clock_out())
    return chart


async def _cancel_chart(scenario):
    chart = await _schedule_chart(scenario, start_minutes=-60)
    parse_success(await cancel_visit(scenario.agency, chart.visit))
    return chart


async def get_service_type_id(scenario):
    return scenario.agency.service_type_id


async def create_service_type(scenario):
    body = {"name": f"Service {uuid4().hex}", "procedureCode": "T1020"}
    return parse_success(await scenario.agency.admin.post("/service-types", json=body))["id"]


async def get_reason_code_id(scenario):
    return (await get_reason_code(scenario.agency))["id"]


async def create_reason_code(scenario):
    body = {"category": "edit", "name": f"Reason {uuid4().hex}"}
    return parse_success(await scenario.agency.admin.post("/reason-codes", json=body))["id"]


async def create_scheduled_visit(scenario):
    return (await _schedule_chart(scenario)).visit_id


async def create_assigned_patient(scenario):
    await scenario.resolve_value(create_scheduled_visit)
    return await scenario.resolve_value(create_patient)


async def get_assignee_uid(scenario):
    """Return the owner's uid, once the owner has a scheduled visit."""
    await scenario.resolve_value(create_scheduled_visit)
    return scenario.owner.uid


async def create_open_visit(scenario):
    return (await scenario.resolve_value(_open_chart)).visit_id


async def create_note(scenario):
    """The note is on the visit of `create_open_visit`."""
    chart = await scenario.resolve_value(_open_chart)
    return parse_success(await chart.create_note())["notes"][0]["id"]


async def create_photo(scenario):
    """The photo is on the visit of `create_open_visit`."""
    url = f"/visits/{await scenario.resolve_value(create_open_visit)}/photos/{uuid4()}"
    return parse_success(await scenario.owner.put(url, files=PHOTO_FILES))["id"]


async def create_signed_visit(scenario):
    chart = await _open_chart(scenario)
    await chart.complete_chart()
    return chart.visit_id


async def create_submitted_visit(scenario):
    return (await _submit_chart(scenario)).visit_id


async def create_approved_visit(scenario):
    return (await approve_chart(scenario.agency, await create_submitted_visit(scenario)))["id"]


async def create_corrected_visit(scenario):
    """The chart is returned and has a new staff signature."""
    chart = await _submit_chart(scenario)
    await return_chart(scenario.agency, chart.visit_id)
    parse_success(await chart.record_signature("staff"))
    return chart.visit_id


async def create_cancelled_visit(scenario):
    return (await scenario.resolve_value(_cancel_chart)).visit_id


async def create_conflict_note(scenario):
    """The note is on the visit of `create_cancelled_visit`."""
    chart = await scenario.resolve_value(_cancel_chart)
    await chart.clock_in()
    return (await scenario.agency.get_visit(chart.visit_id))["notes"][0]["id"]


async def create_series(scenario):
    response = await post_series(scenario.agency, caregiverUid=scenario.owner.uid)
    return parse_success(response)["id"]


async def create_series_visit(scenario):
    series_id = await scenario.resolve_value(create_series)
    visits = await list_visits(scenario.agency.manager, order="newest_first")
    return next(visit["id"] for visit in reversed(visits) if visit["seriesId"] == series_id)
