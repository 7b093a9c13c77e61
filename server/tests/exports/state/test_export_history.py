import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from sqlalchemy import text, update

from porchnote.visits.models import Visit
from tests.support.adjustments import adjust_visit
from tests.support.downloads import parse_csv
from tests.support.qa import resubmit_chart, return_chart
from tests.support.server import parse_success
from tests.support.state_exports import (
    FEBRUARY,
    check_export,
    export_csv,
    export_sandata,
    request_export,
    schedule_chart,
    update_coverage,
    work_visit,
)


@pytest.fixture
async def changed_visit(agency, clock):
    """A January visit that was corrected after its export to Sandata."""
    visit = await work_visit(agency)
    await export_sandata(agency)
    parse_success(
        await adjust_visit(agency, visit["id"], "correction", actualEnd=clock.format_time(minutes=-5))
    )
    return visit


@asynccontextmanager
async def pause_export(agency, runtime):
    """Start a CSV export, and hold it between its check and its file until the block ends."""
    is_waiting = text("SELECT count(*) > 0 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    async with runtime.create_session() as session:
        await session.execute(text("LOCK TABLE service_types"))
        export_task = asyncio.create_task(request_export(agency, "csv"))
        while not export_task.done() and not await session.scalar(is_waiting):  # noqa: ASYNC110
            await asyncio.sleep(0.01)
        yield export_task


async def test_export_with_a_rejected_visit_is_refused(agency):
    await work_visit(agency)
    await work_visit(agency, medicaidId=None)

    response = await request_export(agency)

    assert (response.status_code, response.json()["code"]) == (422, "export_has_rejected_visits")


async def test_rejected_visit_is_left_out_once_the_caller_agrees(agency):
    ready_visit = await work_visit(agency)
    await work_visit(agency, medicaidId=None)

    rows = await export_csv(agency, maxRejectedVisitCount=1)

    assert [row["Visit ID"] for row in rows] == [ready_visit["id"]]


async def test_private_pay_patient_is_not_in_the_files(agency):
    await work_visit(agency)
    private_visit = await work_visit(agency, firstName="Walter")
    await update_coverage(agency, private_visit["patientId"], isPrivatePay=True)

    records = await export_sandata(agency)

    assert [client["ClientFirstName"] for client in records["clients"]] == ["Eleanor"]
    assert len(records["visits"]) == 1


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({}, "export_has_no_visits"),
        ({"endDate": "2026-12-31"}, "export_range_reversed"),
        ({"endDate": "2027-04-03"}, "export_range_too_long"),
    ],
)
async def test_unusable_range_is_refused(agency, fields, expected_code):
    response = await request_export(agency, **fields)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_each_export_is_audited_even_with_a_repeated_idempotency_key(agency):
    await work_visit(agency)
    headers = {"Idempotency-Key": str(uuid4())}

    await export_csv(agency, headers=headers)
    await export_csv(agency, headers=headers)

    page = parse_success(await agency.admin.get("/audit", params={"action": "state_data_exported"}))
    assert [entry["uid"] for entry in page["items"]] == [agency.manager.uid] * 2


async def test_check_describes_the_last_export(agency):
    await work_visit(agency)
    await export_sandata(agency)

    last_export = (await check_export(agency))["summary"]["lastExport"]

    assert last_export.items() >= {"authorName": "Marcus Manager", "visitCount": 1}.items()


async def test_check_counts_a_changed_visit_in_the_range(agency, changed_visit):
    assert (await check_export(agency))["summary"]["visitCounts"]["changed"] == 1


async def test_resubmitted_chart_counts_as_changed(agency):
    chart = await schedule_chart(agency)
    await chart.work_visit()
    await export_sandata(agency)
    await return_chart(agency, chart.visit_id)
    await resubmit_chart(chart)

    assert (await check_export(agency, **FEBRUARY))["summary"]["otherDateVisitCount"] == 1


async def test_each_format_has_its_own_history(agency, changed_visit):
    await export_csv(agency)

    assert (await check_export(agency, **FEBRUARY))["summary"]["otherDateVisitCount"] == 1


async def test_changed_visit_is_in_each_export_of_the_range_that_added_it(agency, changed_visit):
    for _ in range(2):
        [visit] = (await export_sandata(agency, **FEBRUARY, includesChangedVisits=True))["visits"]

        assert visit["VisitOtherID"] == changed_visit["id"].replace("-", "")


async def test_changed_visit_is_not_offered_for_a_later_range_once_exported(agency, changed_visit):
    await export_sandata(agency, **FEBRUARY, includesChangedVisits=True)

    check = await check_export(agency, startDate="2027-03-01", endDate="2027-03-31")

    assert check["summary"]["otherDateVisitCount"] == 0


async def test_second_export_is_refused_while_one_runs(agency, runtime):
    await work_visit(agency)

    async with pause_export(agency, runtime) as export_task:
        response = await request_export(agency)

    assert (response.status_code, (await export_task).status_code) == (409, 200)


async def test_edit_during_an_export_does_not_reach_the_file(agency, runtime):
    visit = await work_visit(agency, medicaidId="M1")

    async with pause_export(agency, runtime) as export_task:
        await update_coverage(agency, visit["patientId"], medicaidId=None)

    assert [row["Medicaid ID"] for row in parse_csv(await export_task)] == ["M1"]


async def test_visit_revised_during_its_export_counts_as_changed(agency, runtime):
    await work_visit(agency)

    async def revise_visit(context):
        await context.session.execute(update(Visit).values(version=Visit.version + 1))

    async with pause_export(agency, runtime) as export_task:
        await agency.run_job(revise_visit)
    await export_task

    assert (await check_export(agency, "csv"))["summary"]["visitCounts"]["changed"] == 1
