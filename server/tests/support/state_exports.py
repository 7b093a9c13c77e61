"""Prepares an agency for state exports, and reads the exported files."""

import json
from collections import defaultdict
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4
from zipfile import ZipFile

from jsonschema import Draft202012Validator
from sqlalchemy import insert, select

from porchnote.visits.models import Visit
from tests.support.adjustments import get_reason_code
from tests.support.chart import ChartClient
from tests.support.downloads import parse_csv
from tests.support.server import parse_success

JANUARY = {"startDate": "2027-01-01", "endDate": "2027-01-31"}
FEBRUARY = {"startDate": "2027-02-01", "endDate": "2027-02-28"}
SANDATA_VALIDATOR = Draft202012Validator(
    json.loads(Path(__file__).with_name("sandata.schema.json").read_text())
)


async def update_export_settings(agency, **fields):
    parse_success(await agency.admin.patch("/export-settings", json=fields))


async def update_caregiver_profile(agency, **fields):
    parse_success(await agency.admin.patch(f"/worker-profiles/{agency.caregiver.uid}", json=fields))


async def update_coverage(agency, patient_id, **fields):
    parse_success(await agency.admin.patch(f"/patient-coverages/{patient_id}", json=fields))


async def set_reason_state_code(agency, state_code):
    """Set the state code of the reason that `adjust_visit` uses."""
    reason_code = await get_reason_code(agency)
    parse_success(
        await agency.admin.patch(f"/reason-codes/{reason_code['id']}", json={"stateCode": state_code})
    )


async def enter_export_settings(agency):
    await update_export_settings(
        agency,
        providerId="008123456",
        defaultPayerId="CTDSS",
        defaultPayerProgram="CHC",
        taskStateCodes={"bathing": "0010", "meal_preparation": "0200"},
    )
    await update_caregiver_profile(agency, legalFirstName="Carla", legalLastName="Díaz", stateId="W1001")
    await set_reason_state_code(agency, "06")


async def schedule_chart(agency, **patient_fields):
    """Schedule a visit for a new patient who has a Medicaid id."""
    patient = await agency.create_patient(**{"medicaidId": uuid4().hex, **patient_fields})
    return ChartClient(agency.caregiver, agency.clock, await agency.create_visit(patientId=patient["id"]))


async def work_visit(agency, duration_minutes=60, **patient_fields):
    return await (await schedule_chart(agency, **patient_fields)).work_visit(duration_minutes)


async def start_chart(agency, **clock_in_fields):
    """Return a chart that is complete and an hour old."""
    chart = await schedule_chart(agency)
    parse_success(await chart.clock_in(**clock_in_fields))
    await chart.complete_chart()
    agency.clock.advance_time(hours=1)
    return chart


async def copy_visit(agency, visit_id, copy_count):
    async def insert_copies(context):
        result = await context.session.execute(select(Visit.__table__).filter_by(id=UUID(visit_id)))
        row = result.mappings().one()
        await context.session.execute(insert(Visit), [{**row, "id": uuid4()} for _ in range(copy_count)])

    await agency.run_job(insert_copies)


async def check_export(agency, file_format="sandata", params=None, **fields):
    body = {"fileFormat": file_format, **JANUARY, **fields}
    return parse_success(await agency.manager.post("/state-exports/check", json=body, params=params))


async def request_export(agency, file_format="sandata", headers=None, **fields):
    body = {"fileFormat": file_format, **JANUARY, **fields}
    return await agency.manager.post("/state-exports", json=body, headers=headers)


async def export_csv(agency, **fields):
    return parse_csv(await request_export(agency, "csv", **fields))


def read_archive(response):
    """Return the parsed content of each JSON file, by file name."""
    assert response.status_code == 200, response.text
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: json.loads(archive.read(name)) for name in archive.namelist()}


async def export_sandata(agency, **fields):
    """Validate the files against the schema, and return their `clients`, `employees` and `visits`."""
    files = read_archive(await request_export(agency, **fields))
    SANDATA_VALIDATOR.validate(files)
    records = defaultdict(list)
    for name, content in files.items():
        records[name.partition("-")[0]] += content
    return records
