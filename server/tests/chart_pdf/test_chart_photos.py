import shutil
from uuid import uuid4

import pytest

from porchnote.audit.models import AuditEntry
from porchnote.chart_pdf import service
from tests.support.chart_pdfs import create_photo_note, export_visit_pdf, export_visit_text, submit_open_chart
from tests.support.downloads import parse_pdf


def count_images(response):
    return sum(len(page.images) for page in parse_pdf(response).pages)


@pytest.fixture
async def visit_id(open_chart):
    await create_photo_note(open_chart)
    await submit_open_chart(open_chart)
    return open_chart.visit_id


async def test_photos_are_left_out_by_default(agency, visit_id):
    assert count_images(await export_visit_pdf(agency, visit_id)) == 0


async def test_omitted_photo_is_mentioned(agency, visit_id):
    assert "1 photo on file, not included in this copy." in await export_visit_text(agency, visit_id)


async def test_photos_are_included_on_request(agency, visit_id):
    assert count_images(await export_visit_pdf(agency, visit_id, includesPhotos=True)) == 1


async def test_included_photo_is_audited(agency, visit_id):
    await export_visit_pdf(agency, visit_id, includesPhotos=True)

    assert len(await agency.list_rows(AuditEntry, action="photo_viewed")) == 1


async def test_photo_that_is_still_uploading_is_mentioned(agency, open_chart):
    await open_chart.create_note(photoIds=[str(uuid4())])
    await submit_open_chart(open_chart)

    text = await export_visit_text(agency, open_chart.visit_id, includesPhotos=True)

    assert "1 photo not yet received from the phone." in text


async def test_error_names_the_photo_limit(agency, open_chart, monkeypatch):
    monkeypatch.setattr(service, "MAX_PHOTO_COUNT", 1)
    await create_photo_note(open_chart, photo_count=2)
    await submit_open_chart(open_chart)

    response = await export_visit_pdf(agency, open_chart.visit_id, includesPhotos=True)

    assert response.json()["details"]["fields"] == [
        {"field": "includesPhotos", "code": "chart_pdf_photo_limit", "limit": 1}
    ]


async def test_failure_while_rendering_gives_no_file_and_no_audit_entry(agency, settings, visit_id):
    shutil.rmtree(settings.storage_directory / "photos" / agency.id)

    with pytest.raises(FileNotFoundError):
        await export_visit_pdf(agency, visit_id, includesPhotos=True)

    assert await agency.list_rows(AuditEntry, action="chart_exported") == []
