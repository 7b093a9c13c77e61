import asyncio

from sqlalchemy import text

from porchnote.core.database import POOL_SIZE, create_owner_engine
from tests.support.chart_pdfs import export_visit_pdf
from tests.support.processes import wait_until


async def test_slow_exports_leave_connections_for_other_requests(agency, runtime, settings, submitted_visit):
    pool = runtime.create_session().bind.pool
    async with create_owner_engine(settings.database_url).begin() as connection:
        await connection.execute(text("LOCK TABLE chart_submissions"))
        exports = asyncio.gather(*(export_visit_pdf(agency, submitted_visit["id"]) for _ in range(POOL_SIZE)))
        await wait_until(pool.checkedout, "the first export")

        response = await agency.caregiver.get("/visits/agenda")

    assert [reply.status_code for reply in [response, *await exports]] == [200] * (POOL_SIZE + 1)
