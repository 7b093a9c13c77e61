"""Compares the API's minutes with a count of the distinct minutes that were worked."""

from collections import Counter
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo, available_timezones

from hypothesis import HealthCheck, given, seed, settings, strategies

from porchnote.organisations.tenancy import set_current_org_id
from porchnote.visits.models import Visit
from tests.support.server import parse_success
from tests.support.timesheets import get_timesheet

MINUTES_PER_DAY = 24 * 60

# Offset changes at midnight or of half an hour, and offsets of 45 minutes.
UNUSUAL_TIME_ZONES = ["America/Havana", "America/Santiago", "Australia/Lord_Howe", "Pacific/Chatham"]
TIME_ZONES = strategies.sampled_from(["America/New_York", *UNUSUAL_TIME_ZONES]) | strategies.sampled_from(
    sorted(available_timezones() - {"localtime", "Factory"})
)
# The weekends on which clocks change in the Americas, Europe and Oceania.
ORIGINS = strategies.sampled_from(
    [
        datetime(2027, month, day, tzinfo=UTC)
        for month, day in [(3, 14), (3, 28), (4, 4), (9, 5), (9, 26), (10, 3), (10, 31), (11, 7)]
    ]
)
# A visit is its first minute, relative to the origin, and its duration.
VISITS = strategies.lists(
    strategies.tuples(
        strategies.integers(-4 * MINUTES_PER_DAY, 4 * MINUTES_PER_DAY),
        strategies.integers(-60, 2 * MINUTES_PER_DAY),
    ),
    min_size=1,
    max_size=12,
)


async def insert_visits(agency, origin, visits):
    patient = await agency.create_patient()
    async with agency.app.state.runtime.create_session.begin() as session:
        await set_current_org_id(session, UUID(agency.id))
        for first_minute, duration_minutes in visits:
            start = origin + timedelta(minutes=first_minute)
            session.add(
                Visit(
                    org_id=UUID(agency.id),
                    id=uuid4(),
                    patient_id=UUID(patient["id"]),
                    caregiver_uid=UUID(agency.caregiver.uid),
                    service_type_id=UUID(agency.service_type_id),
                    scheduled_start=start,
                    scheduled_end=start + timedelta(hours=1),
                    actual_start=start,
                    actual_end=start + timedelta(minutes=duration_minutes),
                    status="submitted",
                    version=1,
                    tasks=[],
                    created_at=start,
                )
            )


def count_worked_minutes_by_date(origin, visits, time_zone):
    worked_minutes = {minute for first, duration in visits for minute in range(first, first + duration)}
    zone = ZoneInfo(time_zone)
    return Counter(
        str((origin + timedelta(minutes=minute)).astimezone(zone).date()) for minute in worked_minutes
    )


@seed(20270314)
@settings(max_examples=60, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(time_zone=TIME_ZONES, start_weekday=strategies.integers(1, 7), origin=ORIGINS, visits=VISITS)
async def test_minutes_equal_the_union_of_worked_intervals(agency, time_zone, start_weekday, origin, visits):
    workweek = {"timeZone": time_zone, "workweekStartWeekday": start_weekday}
    parse_success(await agency.admin.patch(f"/orgs/{agency.id}", json=workweek))
    agency.caregiver = await agency.add_member()
    await insert_visits(agency, origin, visits)
    expected_minutes = count_worked_minutes_by_date(origin, visits, time_zone)

    timesheets = [
        await get_timesheet(agency, str(origin.date() + timedelta(days=days))) for days in (-7, 0, 7)
    ]

    days = [day for timesheet in timesheets for day in timesheet["days"]]
    assert {day["date"]: day["visitMinutes"] for day in days if day["visitMinutes"]} == expected_minutes
    for timesheet in timesheets:
        week_minutes = sum(expected_minutes[day["date"]] for day in timesheet["days"])
        assert timesheet["regularMinutes"] == min(week_minutes, 40 * 60)
        assert timesheet["overtimeMinutes"] == max(week_minutes - 40 * 60, 0)
