from porchnote.scheduling.jobs import mark_missed_visits
from tests.support.adjustments import adjust_visit
from tests.support.schedule import edit_visit
from tests.support.server import parse_success
from tests.support.timesheets import (
    THIS_WEEK,
    check_payroll,
    clock_out_before_clock_in,
    clock_out_days_later,
    create_travel_gap,
    create_worked_visit,
    report_wrong_time,
)


async def list_open_visit_codes(agency, date=THIS_WEEK):
    return [issue["code"] for issue in (await check_payroll(agency, date))["openVisits"]]


async def create_conflict(agency, chart):
    """Give the visit to a colleague next month, then send the first caregiver's offline clock-in."""
    colleague = await agency.add_member()
    times = {
        "scheduledStart": agency.clock.format_time(days=30),
        "scheduledEnd": agency.clock.format_time(days=30, hours=2),
    }
    parse_success(await edit_visit(agency, chart.visit, caregiverUid=colleague.uid, **times))
    assert (await chart.clock_in()).status_code == 409


async def test_visit_without_a_clock_out_is_listed(agency, open_chart):
    assert (await check_payroll(agency, THIS_WEEK))["openVisits"] == [
        {
            "code": "no_clock_out",
            "visitId": open_chart.visit["id"],
            "caregiverUid": agency.caregiver.uid,
            "caregiverName": "Carla Caregiver",
            "patientName": "Eleanor Whitfield",
            "start": "2027-01-12T15:00:00Z",
        }
    ]


async def test_open_visit_of_another_week_is_not_listed(agency, open_chart):
    assert await list_open_visit_codes(agency, "2027-01-03") == []


async def test_coming_visit_is_not_listed(agency, scheduled_chart):
    assert await list_open_visit_codes(agency) == []


async def test_missed_visit_is_listed_until_it_has_a_reason(agency, scheduled_chart, clock):
    clock.advance_time(hours=8)
    await agency.run_job(mark_missed_visits)
    assert await list_open_visit_codes(agency) == ["no_clock_in"]

    parse_success(await adjust_visit(agency, scheduled_chart.visit["id"], "missed_reason"))

    assert await list_open_visit_codes(agency) == []


async def test_negative_duration_is_listed(agency):
    await clock_out_before_clock_in(agency)

    assert await list_open_visit_codes(agency) == ["invalid_duration"]


async def test_visit_longer_than_a_day_is_listed(agency):
    await clock_out_days_later(agency, "2027-01-09 22:00")

    assert await list_open_visit_codes(agency) == ["invalid_duration"]


async def test_conflict_is_listed_for_its_author_in_the_week_of_the_work(agency, scheduled_chart):
    await create_conflict(agency, scheduled_chart)

    [conflict] = (await check_payroll(agency, THIS_WEEK))["conflicts"]

    assert (conflict["caregiverUid"], conflict["visitId"]) == (
        agency.caregiver.uid,
        scheduled_chart.visit["id"],
    )


async def test_converted_conflict_is_paid_instead_of_listed(agency, scheduled_chart, clock):
    await create_conflict(agency, scheduled_chart)
    visit = await agency.get_visit(scheduled_chart.visit["id"])
    period = {"actualStart": clock.format_time(), "actualEnd": clock.format_time(hours=1)}
    clock.advance_time(hours=2)

    parse_success(
        await adjust_visit(
            agency, visit["id"], "conflict_conversion", noteId=visit["notes"][0]["id"], **period
        )
    )

    check = await check_payroll(agency, THIS_WEEK)
    assert (check["conflicts"], check["regularMinutes"]) == ([], 60)


async def test_travel_between_two_weeks_is_listed_once(agency):
    await create_worked_visit(agency, "2027-01-09 20:00", "2027-01-09 23:50")
    await create_worked_visit(agency, "2027-01-10 00:20", "2027-01-10 06:00")

    [travel] = (await check_payroll(agency, weekCount=2))["unconfirmedTravel"]

    assert (travel["weekStartDate"], travel["gapCount"], travel["minutes"]) == ("2027-01-03", 1, 30)


async def test_open_time_report_is_listed(agency):
    report = parse_success(await report_wrong_time(agency))

    assert (await check_payroll(agency))["openTimeReports"] == [report]


async def test_missing_adp_identifiers_are_listed_for_those_who_worked(agency):
    await create_travel_gap(agency)

    check = await check_payroll(agency)

    assert check["isCompanyCodeMissing"]
    assert [caregiver["caregiverUid"] for caregiver in check["missingPayrollNumbers"]] == [
        agency.caregiver.uid
    ]
