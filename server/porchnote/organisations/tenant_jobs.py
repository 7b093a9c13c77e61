"""Runs a job once per organisation."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchnote.core.context import BaseContext, TenantContext
from porchnote.core.jobs import PeriodicJob
from porchnote.core.runtime import Runtime
from porchnote.organisations.models import Organisation
from porchnote.organisations.tenancy import enter_organisation

JOB_DEVICE = "Server"

TenantJob = Callable[[TenantContext], Awaitable[None]]


def create_job_context(runtime: Runtime, session: AsyncSession) -> BaseContext:
    return BaseContext(session=session, settings=runtime.settings, now=runtime.get_time(), device=JOB_DEVICE)


async def run_for_organisation(runtime: Runtime, job: TenantJob, org_id: UUID) -> None:
    async with runtime.create_session() as session:
        organisation = await session.get_one(Organisation, org_id)
        context = await enter_organisation(create_job_context(runtime, session), organisation, uid=None)
        await job(context)
        await runtime.commit_transaction(context)


async def run_for_each_organisation(runtime: Runtime, job: TenantJob) -> None:
    """Run `job` in one transaction per organisation. A failure in one does not skip the others."""
    async with runtime.create_session() as session:
        org_ids = (await session.scalars(select(Organisation.id))).all()
    errors: list[Exception] = []
    for org_id in org_ids:
        try:
            await run_for_organisation(runtime, job, org_id)
        except Exception as error:
            error.add_note(f"org_id={org_id}")
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"Job failed: name={job.__name__}", errors)


def create_tenant_job(job: TenantJob, interval: timedelta) -> PeriodicJob:
    return PeriodicJob(job.__name__, interval, partial(run_for_each_organisation, job=job))
