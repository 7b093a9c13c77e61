import asyncio
from datetime import datetime
from uuid import UUID

import pytest

from porchnote.organisations.models import Membership
from tests.support.clock import START_TIME
from tests.support.server import parse_success


async def search_staff(agency, **body):
    return parse_success(await agency.admin.post("/staff/search", json=body))["items"]


async def get_caregiver_workload(agency):
    return parse_success(await agency.admin.get(f"/staff/{agency.caregiver.membership_id}"))["workload"]


async def update_member(agency, member, **body):
    return parse_success(await agency.admin.patch(f"/staff/{member.membership_id}", json=body))


async def test_search_combines_status_and_role(agency):
    await agency.add_member("manager", status="deactivated", display_name="Dana Reyes")
    await agency.add_member("caregiver", status="deactivated", display_name="Eli Stone")

    staff = await search_staff(agency, status="deactivated", role="manager")

    assert [membership["displayName"] for membership in staff] == ["Dana Reyes"]


async def test_search_matches_the_address(agency):
    [membership] = await search_staff(agency, query=agency.manager.email.upper())

    assert membership["uid"] == agency.manager.uid


async def test_role_change_applies_to_the_next_request(agency):
    await update_member(agency, agency.caregiver, role="admin")

    assert (await agency.caregiver.get("/staff")).status_code == 200


async def test_deactivation_applies_to_the_next_request(agency):
    await update_member(agency, agency.caregiver, status="deactivated")

    assert (await agency.caregiver.get("/visits/agenda")).status_code == 403


async def test_reactivation_restores_access(agency):
    member = await agency.add_member(status="deactivated")

    await update_member(agency, member, status="active")

    assert (await member.get("/visits/agenda")).status_code == 200


async def test_membership_of_another_organisation_cannot_be_changed(agency, other_agency):
    response = await agency.admin.patch(
        f"/staff/{other_agency.caregiver.membership_id}", json={"role": "admin"}
    )

    assert response.status_code == 403


@pytest.mark.parametrize("body", [{"role": "manager"}, {"status": "deactivated"}])
async def test_last_active_admin_is_kept(agency, body):
    [membership] = await search_staff(agency, role="admin")
    await agency.add_member("admin", status="invited")
    await agency.add_member("admin", status="deactivated")

    response = await agency.admin.patch(f"/staff/{membership['id']}", json=body)

    assert (response.status_code, response.json()["code"]) == (422, "last_admin")


@pytest.mark.parametrize("body", [{"role": "manager"}, {"status": "deactivated"}])
async def test_concurrent_changes_keep_one_active_admin(agency, body):
    [membership] = await search_staff(agency, role="admin")
    second_admin = await agency.add_member("admin")
    # Opens two pooled connections, so that neither request below waits for a new one.
    await asyncio.gather(search_staff(agency), search_staff(agency))

    await asyncio.gather(
        agency.admin.patch(f"/staff/{membership['id']}", json=body),
        second_admin.patch(f"/staff/{second_admin.membership_id}", json=body),
    )

    assert len(await agency.list_rows(Membership, org_id=UUID(agency.id), role="admin", status="active")) == 1


async def test_workload_lists_open_charts(agency, open_chart):
    await agency.create_visit()

    workload = await get_caregiver_workload(agency)

    assert workload["openChartCount"] == 1
    assert [chart["id"] for chart in workload["openCharts"]] == [open_chart.visit_id]


async def test_workload_counts_only_the_upcoming_visits_of_the_member(agency, clock):
    await agency.create_visit()
    await agency.create_visit(caregiverUid=agency.manager.uid)
    await agency.create_visit(
        scheduledStart=clock.format_time(hours=-3), scheduledEnd=clock.format_time(hours=-2)
    )

    assert (await get_caregiver_workload(agency))["upcomingVisitCount"] == 1


async def test_last_sync_is_the_time_of_the_latest_operation(agency, clock, scheduled_chart):
    clock.advance_time(minutes=7)
    await scheduled_chart.clock_in()

    assert datetime.fromisoformat((await get_caregiver_workload(agency))["lastSyncAt"]) == clock.now


async def test_failed_sign_in_is_not_a_sync(agency, clock, anonymous_client):
    clock.advance_time(hours=1)
    await anonymous_client.post("/auth/login", json={"email": agency.caregiver.email, "password": "wrong"})

    assert datetime.fromisoformat((await get_caregiver_workload(agency))["lastSyncAt"]) == START_TIME


async def test_last_sync_ignores_the_sessions_of_a_deactivated_member(agency):
    await update_member(agency, agency.caregiver, status="deactivated")

    assert (await get_caregiver_workload(agency))["lastSyncAt"] is None
