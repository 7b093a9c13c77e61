import codecs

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
