"""Requests chart PDFs as a manager."""

from uuid import uuid4

from tests.support.downloads import extract_text, parse_pdf
from tests.support.images import encode_image
from tests.support.server import parse_success

JANUARY = {"from": "2027-01-01", "to": "2027-01-31"}


async def export_visit_pdf(agency, visit_id, **parameters):
    return await agency.manager.get(f"/visits/{visit_id}/chart-pdf", params=parameters)


async def export_patient_pdf(agency, patient_id, date_range=JANUARY):
    return await agency.manager.get(f"/patients/{patient_id}/chart-pdf", params=date_range)


async def export_visit_text(agency, visit_id, **parameters):
    return extract_text(*parse_pdf(await export_visit_pdf(agency, visit_id, **parameters)).pages)


async def submit_open_chart(chart):
    await chart.complete_chart()
    parse_success(await chart.clock_out())


async def create_photo_note(chart, photo_count=1):
    photo_ids = [str(uuid4()) for _ in range(photo_count)]
    for photo_id in photo_ids:
        files = {"file": ("photo.jpg", encode_image(), "image/jpeg")}
        parse_success(await chart.client.put(f"/visits/{chart.visit_id}/photos/{photo_id}", files=files))
    parse_success(await chart.create_note(photoIds=photo_ids))
