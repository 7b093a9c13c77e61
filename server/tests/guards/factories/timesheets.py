from tests.support.timesheets import create_travel_gap


async def create_worked_day(scenario):
    """The gap between the two visits is from 15:00 to 15:30 UTC on 2027-01-04."""
    return await create_travel_gap(scenario.agency, caregiver=scenario.owner)
