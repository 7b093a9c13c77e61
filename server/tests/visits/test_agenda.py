from porchnote.audit.models import AuditEntry
from porchnote.visits.schemas import AgendaResponse


async def get_agenda_visit_ids(client):
    return [visit["id"] for visit in (await client.get("/visits/agenda")).json()["visits"]]


async def test_agenda_matches_its_declared_schema(agency, open_chart):
    await open_chart.create_note(text="Slept well.")
    await open_chart.complete_chart()

    agenda = AgendaResponse.model_validate_json(
        (await agency.caregiver.get("/visits/agenda")).text, strict=True
    )

    assert agenda.patients[0].recent_notes[0].text == "Slept well."


async def test_agenda_lists_visits_in_start_time_order(agency, clock):
    later_visit = await agency.create_visit(scheduledStart=clock.format_time(minutes=60))
    earlier_visit = await agency.create_visit(scheduledStart=clock.format_time(minutes=5))

    assert await get_agenda_visit_ids(agency.caregiver) == [earlier_visit["id"], later_visit["id"]]


async def test_agenda_omits_visits_of_another_caregiver(agency):
    await agency.create_visit()

    assert await get_agenda_visit_ids(await agency.add_member()) == []


async def test_agenda_ends_after_the_second_next_local_day(agency):
    last_visit = await agency.create_visit(
        scheduledStart="2027-01-14T23:30:00-05:00", scheduledEnd="2027-01-15T01:00:00-05:00"
    )
    await agency.create_visit(
        scheduledStart="2027-01-15T00:00:00-05:00", scheduledEnd="2027-01-15T01:00:00-05:00"
    )

    assert await get_agenda_visit_ids(agency.caregiver) == [last_visit["id"]]


async def test_agenda_includes_night_shift_that_started_yesterday(agency):
    visit = await agency.create_visit(
        scheduledStart="2027-01-11T22:00:00-05:00", scheduledEnd="2027-01-12T06:00:00-05:00"
    )

    assert await get_agenda_visit_ids(agency.caregiver) == [visit["id"]]


async def test_agenda_includes_open_chart_of_any_age(agency, open_chart, clock):
    clock.advance_time(days=40)

    assert await get_agenda_visit_ids(agency.caregiver) == [open_chart.visit_id]


async def test_agenda_download_is_audited_once_per_patient_and_day(agency):
    visit = await agency.create_visit()

    await agency.caregiver.get("/visits/agenda")
    await agency.caregiver.get("/visits/agenda")

    entries = await agency.list_rows(AuditEntry, action="patient_downloaded")
    assert [str(entry.patient_id) for entry in entries] == [visit["patientId"]]
