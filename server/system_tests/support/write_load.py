"""Concurrent writers, and the comparison of what they were told with what the database holds."""

import asyncio
from contextlib import asynccontextmanager

import asyncpg

from system_tests.support.client import build_email
from tests.support.processes import wait_until
from tests.support.server import parse_success

WRITER_COUNT = 8
ROWS_PER_CYCLE = {
    "patients": 1,
    "visits": 1,
    "evv_events": 2,
    "notes": 1,
    "signatures": 2,
    "chart_submissions": 1,
    "photos": 1,
}
AUDIT_ENTRIES_PER_CYCLE = {
    "patient_created": 1,
    "visit_created": 1,
    "clocked_in": 1,
    "note_created": 1,
    "task_result_recorded": 1,
    "signature_recorded": 2,
    "clocked_out": 1,
    "chart_submitted": 1,
    "photo_uploaded": 1,
    "staff_invited": 1,
}


class WriteLoad:
    """A cycle works one visit and sends one invitation. Each write is retried until it is acknowledged."""

    def __init__(self, client):
        self.client = client
        self.photo_paths = []
        self.invited_emails = []
        self._is_running = False

    @property
    def cycle_count(self):
        return len(self.invited_emails)

    @asynccontextmanager
    async def run_writers(self):
        """Write before, during and after the block."""
        self._is_running = True
        async with asyncio.TaskGroup() as writers:
            for _ in range(WRITER_COUNT):
                writers.create_task(self._run_cycles())
            await self.wait_for_cycles(2 * WRITER_COUNT)
            yield
            await self.wait_for_cycles(2 * WRITER_COUNT)
            self._is_running = False

    async def wait_for_cycles(self, cycle_count):
        target_count = self.cycle_count + cycle_count
        await wait_until(lambda: self.cycle_count >= target_count, "the writers")

    async def assert_stored_exactly_once(self, database_url):
        expected_counts = {
            name: count * self.cycle_count
            for name, count in (ROWS_PER_CYCLE | AUDIT_ENTRIES_PER_CYCLE).items()
        }
        assert await self._count_rows(database_url) == expected_counts
        for photo_path in self.photo_paths:
            assert (await self.client.get(photo_path)).content.endswith(b"\xff\xd9"), "Incomplete JPEG"

    async def _run_cycles(self):
        while self._is_running:
            self.photo_paths.append(await self.client.work_visit())
            email = build_email()
            parse_success(await self.client.post("/staff", json={"email": email, "role": "caregiver"}))
            self.invited_emails.append(email)

    async def _count_rows(self, database_url):
        sources = {table: f"{table} WHERE org_id = $1" for table in ROWS_PER_CYCLE} | {
            action: f"audit_entries WHERE org_id = $1 AND action = '{action}'"
            for action in AUDIT_ENTRIES_PER_CYCLE
        }
        async with asyncpg.create_pool(database_url, min_size=1) as pool:
            return {
                name: await pool.fetchval(f"SELECT count(*) FROM {source}", self.client.org_id)
                for name, source in sources.items()
            }
