"""The steps that a caregiver and a manager take on one visit. Each step sets the clock."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from dev.seeding.agency import Agency
from dev.seeding.demo_data import Json
from dev.seeding.signatures import draw_signature

MAX_DELAY = timedelta(minutes=5)
"""How much later than scheduled a simulated caregiver clocks in or out."""

_METRES_PER_LATITUDE_DEGREE = 111_195


class SimulatedVisit:
    def __init__(self, agency: Agency, visit: Json) -> None:
        self.agency = agency
        self.clock = agency.clock
        self.visit = visit
        self.patient = agency.patients_by_id[visit["patientId"]]
        self.scheduled_start = datetime.fromisoformat(visit["scheduledStart"])
        self.scheduled_end = datetime.fromisoformat(visit["scheduledEnd"])
        self._random = Random(visit["id"])

    async def clock_in(self, distance_m: int = 0) -> None:
        self.clock.now = self.scheduled_start + MAX_DELAY * self._random.uniform(-1, 1)
        await self._send_clock_event("clock_in", distance_m)

    async def chart_tasks(self, refusal_note: str | None = None) -> None:
        """Mark every task done. With `refusal_note`, the first task is refused instead."""
        self.clock.now = self.scheduled_end - timedelta(minutes=12)
        for index, code in enumerate(self.patient.task_codes):
            is_refused = refusal_note and index == 0
            result = {"result": "refused", "note": refusal_note} if is_refused else {"result": "done"}
            await self._send_operation("PUT", f"tasks/{code}", result)

    async def write_note(self, text: str | None = None, note_type: str = "note") -> None:
        """Without `text`, write one of the patient's routine notes."""
        self.clock.now = self.scheduled_end - timedelta(minutes=8)
        note = {
            "id": str(uuid4()),
            "type": note_type,
            "text": text or self._random.choice(self.patient.notes),
        }
        await self._send_operation("POST", "notes", note)

    async def submit_chart(self) -> None:
        self.clock.now = self.scheduled_end + MAX_DELAY * self._random.uniform(-0.5, 1)
        if reason := self.patient.unable_to_sign_reason:
            await self._send_operation("POST", "signatures", {"signer": "patient", "unableReason": reason})
        else:
            await self._send_signature("patient", self.visit["patientName"])
        await self._send_signature("staff", self.visit["caregiverName"])
        await self._send_clock_event("clock_out", distance_m=0)

    async def finish_routine_visit(self) -> None:
        await self.chart_tasks()
        await self.write_note()
        await self.submit_chart()

    async def send_manager_request(self, action: str, body: Json, delay: timedelta) -> None:
        """Send the request `delay` after the scheduled end."""
        self.clock.now = self.scheduled_end + delay
        await self.agency.manager.send_request("POST", f"/visits/{self.visit['id']}/{action}", body)

    async def _send_signature(self, signer: str, name: str) -> None:
        await self._send_operation(
            "POST", "signatures", {"signer": signer, "svgPath": draw_signature(name, self._random)}
        )

    async def _send_clock_event(self, event_type: str, distance_m: int) -> None:
        offset_m = distance_m + self._random.uniform(4, 30)
        event = {
            "type": event_type,
            "lat": round(self.patient.record["lat"] + offset_m / _METRES_PER_LATITUDE_DEGREE, 6),
            "lng": self.patient.record["lng"],
            "accuracyM": self._random.randint(6, 24),
        }
        await self._send_operation("POST", "evv", event)

    async def _send_operation(self, method: str, action: str, fields: Json) -> None:
        caregiver = self.agency.clients_by_uid[self.visit["caregiverUid"]]
        body = {"deviceTime": self.clock.now.isoformat(), "visitVersion": self.visit["version"], **fields}
        await caregiver.send_request(method, f"/visits/{self.visit['id']}/{action}", body)
