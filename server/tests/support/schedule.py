"""Requests and lookups for the scheduling tests."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import update

from porchnote.notifications.models import Notification
from porchnote.organisations.models import Membership
from tests.support.server import parse_success


async def edit_visit(agency, visit, **fields):
    return await agency.manager.patch(f"/visits/{visit['id']}", json={"version": visit["version"], **fields})


async def edit_following_visits(agency, visit, **fields):
    return await agency.manager.patch(
        f"/visits/{visit['id']}/following", json={"version": visit["version"], **fields}
    )


async def cancel_visit(agency, visit, **fields):
    return await agency.manager.post(
        f"/visits/{visit['id']}/cancel", json={"reason": "Hospital stay", **fields}
    )


async def list_visits(client, **params):
    return parse_success(await client.get("/visits", params={"limit": 100, **params}))["items"]


async def post_series(agency, **fields):
    """Request visits on Wednesdays from 09:00 to 11:00, starting on the day after `START_TIME`."""
    recurrence = {"weekdays": [3], "startDate": "2027-01-13", "startTime": "09:00", "endTime": "11:00"}
    return await agency.manager.post(
        "/visit-series", json=await agency.build_visit_body(**recurrence | fields)
    )


async def create_series_visits(agency, **fields):
    series = parse_success(await post_series(agency, **fields))
    return await list_visits(agency.manager, patientId=series["patientId"])


def format_local_time(instant, pattern="%m-%d %H:%M"):
    return datetime.fromisoformat(instant).astimezone(ZoneInfo("America/New_York")).strftime(pattern)


async def list_scheduled_dates(agency, **params):
    visits = await list_visits(agency.manager, status="scheduled", **params)
    return [format_local_time(visit["scheduledStart"], "%m-%d") for visit in visits]


async def list_notification_types(agency, client):
    return sorted(row.type for row in await agency.list_rows(Notification, uid=UUID(client.uid)))


async def set_member_status(agency, client, status):
    async with agency.app.state.runtime.create_session.begin() as session:
        await session.execute(
            update(Membership).filter_by(id=UUID(client.membership_id)).values(status=status)
        )
