"""An admin who uses an installation over the network, and retries as the app does."""

import asyncio
import re
from collections import Counter
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from functools import cache
from io import BytesIO
from uuid import uuid4

import httpx
from PIL import Image
from websockets.asyncio.client import connect

from tests.support.agency import PATIENT_BODY
from tests.support.chart import ChartClient
from tests.support.clock import FakeClock
from tests.support.live import EventClient
from tests.support.processes import TIMEOUT_SECONDS, wait_until
from tests.support.server import PASSWORD, parse_success

RETRY_DELAY_SECONDS = 0.2


@cache
def build_jpeg():
    output = BytesIO()
    Image.effect_noise((160, 120), sigma=50).save(output, "JPEG")
    return output.getvalue()


def build_email():
    return f"{uuid4().hex}@example.com"


class AdminClient(httpx.AsyncClient):
    """Repeats a request under one idempotency key after a network error or a 503, and counts `failures`."""

    def __init__(self, api_url, ssl_context=None):
        super().__init__(base_url=api_url, verify=ssl_context or True, trust_env=False, timeout=15)
        self.failures = Counter()
        self.write_count = 0
        self._ssl_context = ssl_context

    async def request(self, method, url, *, headers=None, **options):
        headers = {"Idempotency-Key": str(uuid4()), **(headers or {})}
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                try:
                    response = await super().request(method, url, headers=headers, **options)
                except httpx.TransportError:
                    self.failures["network_error"] += 1
                else:
                    if response.status_code != 503:
                        self.write_count += method != "GET"
                        return response
                    self.failures[response.json()["code"]] += 1
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def register_agency(self, smtp):
        self.email = build_email()
        parse_success(await self.post("/auth/register", json={"email": self.email}))
        await wait_until(lambda: smtp.list_bodies(self.email), "the registration code")
        code = re.search(r"\d{8}", smtp.list_bodies(self.email)[-1])[0]
        body = {"email": self.email, "code": code, "displayName": "Alice Admin", "password": PASSWORD}
        self._store_session(await self.post("/auth/register/confirm", json=body))
        organisation = await self.post("/orgs", json={"name": "Maple Care", "timeZone": "America/New_York"})
        self.org_id = self.headers["X-Org-Id"] = parse_success(organisation)["id"]

    async def sign_in(self, email, org_id):
        self._store_session(await self.post("/auth/login", json={"email": email, "password": PASSWORD}))
        self.org_id = self.headers["X-Org-Id"] = org_id

    async def create_patient(self):
        return parse_success(await self.post("/patients", json=PATIENT_BODY))

    async def schedule_visit(self):
        """Return the chart of a new patient's visit, which is assigned to the admin and starts now."""
        clock = FakeClock()
        clock.now = datetime.now(UTC)
        body = {
            "patientId": (await self.create_patient())["id"],
            "caregiverUid": self.uid,
            "serviceTypeId": parse_success(await self.get("/service-types"))["items"][0]["id"],
            "scheduledStart": clock.format_time(),
            "scheduledEnd": clock.format_time(hours=2),
            "taskCodes": ["bathing"],
        }
        return ChartClient(self, clock, parse_success(await self.post("/visits", json=body)))

    async def work_visit(self):
        """Schedule, chart and submit a visit with a note and a photo. Returns the URL path of the photo."""
        chart = await self.schedule_visit()
        photo_id = str(uuid4())
        photo_path = f"/visits/{chart.visit_id}/photos/{photo_id}"
        parse_success(await chart.clock_in())
        parse_success(await chart.create_note(photoIds=[photo_id]))
        await chart.complete_chart()
        parse_success(await chart.clock_out())
        parse_success(await self.put(photo_path, files={"file": build_jpeg()}))
        return photo_path

    @asynccontextmanager
    async def open_event_client(self):
        url = str(self.base_url.join("/events")).replace("http", "ws", 1)
        async with connect(url, proxy=None, ssl=self._ssl_context, max_queue=None) as websocket:
            events = EventClient(websocket)
            await events.send_registration(self._access_token, self.org_id)
            await events.receive_message()
            yield events

    def _store_session(self, response):
        session = parse_success(response)
        self.uid = session["user"]["uid"]
        self._access_token = session["accessToken"]
        self.headers["Authorization"] = f"Bearer {self._access_token}"
