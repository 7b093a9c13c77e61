import codecs

from porchnote.audit import csv_export
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.downloads import ROW_BATCH_SIZE
from porchnote.organisations.models import Organisation
from tests.support.downloads import parse_csv
from tests.support.server import parse_success


async def export_entries(agency, parameters):
    return parse_csv(await agency.admin.get("/audit/export", params=parameters))


async def test_row_names_the_user_patient_and_device(agency, scheduled_chart):
    agency.caregiver.headers["X-Device"] = "Pixel 8"
    await scheduled_chart.clock_in()

    [row] = await export_entries(agency, {"action": "clocked_in"})

    assert (row["User"], row["Patient"], row["Device"]) == ("Carla Caregiver", "Eleanor Whitfield", "Pixel 8")


async def test_file_starts_with_the_byte_order_mark_that_excel_needs(agency):
    response = await agency.admin.get("/audit/export")

    assert response.content.startswith(codecs.BOM_UTF8)


async def test_export_is_audited(agency):
    await export_entries(agency, {})

    page = parse_success(await agency.admin.get("/audit", params={"action": "audit_log_exported"}))

    assert [entry["uid"] for entry in page["items"]] == [agency.admin.uid]


async def test_times_are_given_in_utc_and_in_the_time_zone_of_the_agency(agency):
    await agency.create_patient()

    [row] = await export_entries(agency, {"action": "patient_created"})

    assert (row["Time (UTC)"], row["Time (agency)"]) == ("2027-01-12T15:00:00Z", "2027-01-12 10:00:00")


async def test_patient_filter_leaves_out_other_patients(agency):
    patient = await agency.create_patient(firstName="Ada")
    await agency.create_patient(firstName="Bea")

    rows = await export_entries(agency, {"patientId": patient["id"]})

    assert [row["Patient"] for row in rows] == ["Ada Whitfield"]


async def test_entries_of_another_organisation_are_left_out(agency, other_agency):
    await other_agency.create_patient()

    assert await export_entries(agency, {"action": "patient_created"}) == []


async def test_device_name_cannot_run_as_a_formula(agency):
    agency.manager.headers["X-Device"] = "=1+1"
    await agency.create_patient()

    [row] = await export_entries(agency, {"action": "patient_created"})

    assert row["Device"] == "'=1+1"


async def test_log_longer_than_a_batch_is_complete(agency):
    entry_count = 2 * ROW_BATCH_SIZE + 1

    async def create_entries(context):
        organisation = await context.session.get_one(Organisation, context.org_id)
        for _ in range(entry_count):
            record_audit_entry(context, AuditAction.PAYROLL_EXPORTED, organisation)

    await agency.run_job(create_entries)

    assert len(await export_entries(agency, {"action": "payroll_exported"})) == entry_count


async def test_response_states_its_length(agency):
    response = await agency.admin.get("/audit/export")

    assert int(response.headers["Content-Length"]) == len(response.content)


async def test_error_names_the_entry_limit(agency, monkeypatch):
    monkeypatch.setattr(csv_export, "MAX_ENTRY_COUNT", 1)
    await agency.create_patient()
    await agency.create_patient()

    response = await agency.admin.get("/audit/export", params={"action": "patient_created"})

    assert response.json()["details"]["fields"] == [
        {"field": "from", "code": "audit_export_limit", "limit": 1}
    ]
