"""Sends a caregiver's operations for one visit, as the phone would."""

from uuid import uuid4

from tests.support.agency import HOME_POSITION
from tests.support.server import parse_success

SIGNATURE_PATH = "M40 200 Q90 40 140 180 L220 120"


class ChartClient:
    """Operations carry the version of `visit`, so a later manager edit makes them stale."""

    def __init__(self, client, clock, visit):
        self.client = client
        self.clock = clock
        self.visit = visit
        self.visit_id = visit["id"]

    async def send_operation(self, method, path, fields):
        """`fields` may hold `idempotency_key`, which goes in the header instead of the body."""
        body = {"deviceTime": self.clock.format_time(), "visitVersion": self.visit["version"], **fields}
        headers = {"Idempotency-Key": str(body.pop("idempotency_key", uuid4()))}
        return await self.client.request(
            method, f"/visits/{self.visit_id}/{path}", json=body, headers=headers
        )

    async def clock_in(self, **fields):
        return await self.send_operation("POST", "evv", {"type": "clock_in", **HOME_POSITION, **fields})

    async def clock_out(self, **fields):
        return await self.send_operation("POST", "evv", {"type": "clock_out", **HOME_POSITION, **fields})

    async def record_task_result(self, code, **fields):
        return await self.send_operation("PUT", f"tasks/{code}", {"result": "done", **fields})

    async def create_note(self, **fields):
        defaults = {"id": str(uuid4()), "type": "note", "text": "Ate a full lunch.", "photoIds": []}
        return await self.send_operation("POST", "notes", defaults | fields)

    async def record_signature(self, signer, **fields):
        return await self.send_operation(
            "POST", "signatures", {"signer": signer, "svgPath": SIGNATURE_PATH, **fields}
        )

    async def complete_chart(self):
        """Mark every task done and record both signatures."""
        for task in self.visit["tasks"]:
            parse_success(await self.record_task_result(task["code"]))
        parse_success(await self.record_signature("patient"))
        parse_success(await self.record_signature("staff"))

    async def work_visit(self, duration_minutes=60):
        """Clock in, chart, advance the clock and clock out. Returns the submitted visit."""
        parse_success(await self.clock_in())
        await self.complete_chart()
        self.clock.advance_time(minutes=duration_minutes)
        return parse_success(await self.clock_out())
