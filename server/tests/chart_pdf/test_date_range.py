from datetime import UTC, datetime

import pytest

from porchnote.chart_pdf import service
from tests.support.chart import ChartClient
from tests.support.chart_pdfs import JANUARY, export_patient_pdf
from tests.support.downloads import extract_text, parse_pdf
from tests.support.qa import approve_chart
from tests.support.schedule import cancel_visit
from tests.support.server import parse_success


@pytest.fixture
async def patient_id(agency):
    return (await agency.create_patient())["id"]


async def work_visit(agency, patient_id):
    visit = await agency.create_visit(patientId=patient_id)
    return await ChartClient(agency.caregiver, agency.clock, visit).work_visit()


def list_bookmarks(response):
    return [bookmark.title for bookmark in parse_pdf(response).outline]


async def test_charts_follow_the_visit_list_in_time_order(agency, patient_id):
    await work_visit(agency, patient_id)
    await work_visit(agency, patient_id)

    assert list_bookmarks(await export_patient_pdf(agency, patient_id)) == [
        "List of visits",
        "Visit of Jan 12, 2027, 10:00 AM EST",
        "Visit of Jan 12, 2027, 11:00 AM EST",
    ]


async def test_chart_of_another_patient_is_left_out(agency, patient_id, submitted_visit):
    await work_visit(agency, patient_id)

    assert list_bookmarks(await export_patient_pdf(agency, patient_id))[1:] == [
        "Visit of Jan 12, 2027, 11:00 AM EST"
    ]


async def test_range_ends_at_midnight_in_the_time_zone_of_the_agency(agency, clock, patient_id):
    clock.now = datetime(2027, 1, 13, 4, 0, tzinfo=UTC)
    await work_visit(agency, patient_id)
    await work_visit(agency, patient_id)

    response = await export_patient_pdf(agency, patient_id, {"from": "2027-01-12", "to": "2027-01-12"})

    assert list_bookmarks(response)[1:] == ["Visit of Jan 12, 2027, 11:00 PM EST"]


async def test_cancelled_visit_is_listed_with_its_reason(agency, patient_id):
    await cancel_visit(agency, await agency.create_visit(patientId=patient_id))

    [page] = parse_pdf(await export_patient_pdf(agency, patient_id)).pages

    assert "Cancelled, no chart Hospital stay" in extract_text(page)


async def test_visit_in_progress_is_listed_without_a_chart(agency, open_chart):
    [page] = parse_pdf(await export_patient_pdf(agency, open_chart.visit["patientId"])).pages

    assert "In progress, no chart" in extract_text(page)


async def test_range_with_only_scheduled_visits_is_rejected(agency, patient_id):
    await agency.create_visit(patientId=patient_id)

    response = await export_patient_pdf(agency, patient_id)

    assert (response.status_code, response.json()["code"]) == (422, "chart_pdf_empty")


async def test_reversed_range_is_rejected(agency, patient_id):
    response = await export_patient_pdf(agency, patient_id, {"from": "2027-01-12", "to": "2027-01-11"})

    assert (response.status_code, response.json()["code"]) == (422, "date_range_reversed")


async def test_error_names_the_visit_limit(agency, patient_id, monkeypatch):
    monkeypatch.setattr(service, "MAX_VISIT_COUNT", 1)
    await work_visit(agency, patient_id)
    await work_visit(agency, patient_id)

    response = await export_patient_pdf(agency, patient_id)

    assert response.json()["details"]["fields"] == [
        {"field": "to", "code": "chart_pdf_visit_limit", "limit": 1}
    ]


async def test_summary_counts_visits_charts_and_unapproved_charts(agency, patient_id):
    await approve_chart(agency, (await work_visit(agency, patient_id))["id"])
    await work_visit(agency, patient_id)
    await cancel_visit(agency, await agency.create_visit(patientId=patient_id))

    summary = parse_success(
        await agency.manager.get(f"/patients/{patient_id}/chart-pdf/summary", params=JANUARY)
    )

    assert summary == {"visitCount": 3, "chartCount": 2, "unapprovedChartCount": 1, "maxVisitCount": 200}
