import pytest

from tests.support.chart import ChartClient
from tests.support.qa import approve_chart, get_chart_review
from tests.support.server import parse_success


async def get_queue_page(agency, **params):
    return parse_success(await agency.manager.get("/qa-queue", params=params))


@pytest.fixture
async def queued_visit_ids(agency, clock):
    """Three visits, submitted in the reverse of their scheduled order."""
    visits = [
        await agency.create_visit(scheduledStart=clock.format_time(minutes=-index)) for index in range(3)
    ]
    for visit in visits:
        await ChartClient(agency.caregiver, clock, visit).work_visit(duration_minutes=10)
    return [visit["id"] for visit in visits]


async def test_queue_pages_from_the_oldest_submission(agency, queued_visit_ids):
    first_page = await get_queue_page(agency, limit=2)
    second_page = await get_queue_page(agency, limit=2, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == queued_visit_ids


async def test_approved_chart_leaves_the_queue(agency, submitted_visit):
    await approve_chart(agency, submitted_visit["id"])

    assert (await get_queue_page(agency))["items"] == []


async def test_next_chart_follows_the_queue_and_wraps(agency, queued_visit_ids):
    next_ids = [(await get_chart_review(agency, visit_id))["nextVisitId"] for visit_id in queued_visit_ids]

    assert next_ids == [*queued_visit_ids[1:], queued_visit_ids[0]]


async def test_only_chart_has_no_next_chart(agency, submitted_visit):
    assert (await get_chart_review(agency, submitted_visit["id"]))["nextVisitId"] is None


async def test_queue_flags_a_fall_once(agency, open_chart):
    for note_type in ("fall", "fall", "observation"):
        await open_chart.create_note(type=note_type)
    await open_chart.complete_chart()
    await open_chart.clock_out()

    [item] = (await get_queue_page(agency))["items"]

    assert item["urgentNoteTypes"] == ["fall"]
