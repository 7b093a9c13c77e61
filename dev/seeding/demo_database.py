"""The order of the seed's steps."""

from datetime import datetime, timedelta
from uuid import UUID

from fastapi import FastAPI
from sqlalchemy import update

from dev.seeding.agency import HISTORY_PERIOD, ensure_agency
from dev.seeding.clients import SeedClock, SeedRequestError, ensure_users
from dev.seeding.current_visits import schedule_current_visits
from dev.seeding.demo_data import DEMO_AGENCIES, DemoAgency
from dev.seeding.export_settings import ensure_export_settings
from dev.seeding.history import approve_old_charts, confirm_old_travel, simulate_past_visits
from porchnote.core.outbox import OutboxMessage
from porchnote.core.runtime import Runtime
from porchnote.core.settings import Settings
from porchnote.main import create_app
from porchnote.organisations.tenant_jobs import run_for_organisation
from porchnote.scheduling.jobs import extend_visit_series


async def seed_database(settings: Settings, now: datetime, time_zone: str) -> list[str]:
    """Return a message per agency that refused a request, as after a demo caregiver's deactivation."""
    clock = SeedClock(now - HISTORY_PERIOD)
    app = create_app(settings, clock)
    failures = []
    async with app.router.lifespan_context(app):
        await ensure_users(app.state.runtime)
        for demo in DEMO_AGENCIES:
            try:
                await _seed_agency(app, clock, demo, now, time_zone)
            except SeedRequestError as error:
                failures.append(f"{demo.name} was not brought up to date: {error}.")
        await _abandon_mail(app.state.runtime, created_until=now - HISTORY_PERIOD)
    return failures


async def _seed_agency(
    app: FastAPI, clock: SeedClock, demo: DemoAgency, now: datetime, time_zone: str
) -> None:
    clock.now = now - HISTORY_PERIOD
    agency = await ensure_agency(app, clock, demo, time_zone)
    await ensure_export_settings(agency)
    clock.now = now
    await run_for_organisation(app.state.runtime, extend_visit_series, UUID(agency.id))
    await schedule_current_visits(agency, now)
    await simulate_past_visits(agency, now)
    await approve_old_charts(agency, now)
    await confirm_old_travel(agency)

    clock.now = now - timedelta(days=1)
    for client in agency.clients_by_uid.values():
        await client.send_request("POST", "/notifications/read", {"createdUntil": clock.now.isoformat()})


async def _abandon_mail(runtime: Runtime, *, created_until: datetime) -> None:
    """Keep the worker from sending the invitations that the demo users have already accepted."""
    async with runtime.create_session.begin() as session:
        await session.execute(
            update(OutboxMessage)
            .where(OutboxMessage.created_at <= created_until)
            .values(next_attempt_at=None)
        )
