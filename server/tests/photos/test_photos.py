import asyncio
import errno
import os
import struct
import zlib
from io import BytesIO
from uuid import UUID, uuid4

import pytest
from PIL import ExifTags, Image

from porchnote.audit.models import AuditEntry
from porchnote.core.limits import MAX_PHOTO_BYTES
from porchnote.photos.storage import get_photo_path
from tests.support.chart import ChartClient
from tests.support.images import encode_image
from tests.support.schedule import edit_visit
from tests.support.server import parse_success


def build_png_with_declared_size(width, height):
    """Return a PNG whose pixel data is too short for its header, so decoding it would fail."""
    png = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


async def upload_photo(client, url, content=None):
    file = ("photo.jpg", encode_image() if content is None else content, "image/jpeg")
    return await client.put(url, files={"file": file})


async def download_image(client, url, **params):
    response = await client.get(url, params=params)
    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")
    return Image.open(BytesIO(response.content))


async def list_uploaded_photo_ids(agency, chart):
    return (await agency.get_visit(chart.visit_id))["uploadedPhotoIds"]


@pytest.fixture
def photo_id():
    return str(uuid4())


@pytest.fixture
def url(scheduled_chart, photo_id):
    return f"/visits/{scheduled_chart.visit_id}/photos/{photo_id}"


@pytest.fixture
async def uploaded_url(agency, url):
    parse_success(await upload_photo(agency.caregiver, url))
    return url


async def test_photo_is_accepted_after_submission(agency, scheduled_chart, url, photo_id):
    await scheduled_chart.work_visit()

    await upload_photo(agency.caregiver, url)

    assert await list_uploaded_photo_ids(agency, scheduled_chart) == [photo_id]


async def test_previous_assignee_can_upload_but_not_read(agency, scheduled_chart, url):
    parse_success(await edit_visit(agency, scheduled_chart.visit, caregiverUid=agency.manager.uid))

    assert (await upload_photo(agency.caregiver, url)).status_code == 200
    assert (await agency.caregiver.get(url)).status_code == 403


async def test_manager_who_was_never_assigned_cannot_upload(agency, url):
    assert (await upload_photo(agency.manager, url)).status_code == 403


async def test_photo_is_hidden_from_an_unassigned_caregiver(agency, uploaded_url):
    assert (await (await agency.add_member()).get(uploaded_url)).status_code == 403


async def test_photo_is_hidden_from_another_organisation(other_agency, uploaded_url):
    assert (await other_agency.admin.get(uploaded_url)).status_code == 403


@pytest.mark.usefixtures("uploaded_url")
async def test_listing_another_patients_photo_in_a_note_gives_no_access(agency, clock, photo_id):
    caregiver = await agency.add_member()
    chart = ChartClient(caregiver, clock, await agency.create_visit(caregiverUid=caregiver.uid))
    await chart.clock_in()
    parse_success(await chart.create_note(photoIds=[photo_id]))

    response = await caregiver.get(f"/visits/{chart.visit_id}/photos/{photo_id}")

    assert response.status_code == 403


async def test_each_view_is_audited(agency, uploaded_url, scheduled_chart):
    await download_image(agency.manager, uploaded_url, size="thumbnail")

    [entry] = await agency.list_rows(AuditEntry, action="photo_viewed")
    assert (str(entry.uid), str(entry.patient_id)) == (agency.manager.uid, scheduled_chart.visit["patientId"])


async def test_concurrent_uploads_store_one_photo(agency, url):
    responses = await asyncio.gather(*(upload_photo(agency.caregiver, url) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3
    assert len(await agency.list_rows(AuditEntry, action="photo_uploaded")) == 1


async def test_second_upload_does_not_replace_the_photo(agency, uploaded_url):
    await upload_photo(agency.caregiver, uploaded_url, encode_image((10, 10)))

    assert (await download_image(agency.caregiver, uploaded_url)).size == (64, 32)


async def test_orientation_is_applied(agency, url):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    await upload_photo(agency.caregiver, url, encode_image((64, 32), exif=exif))

    assert (await download_image(agency.manager, url)).size == (32, 64)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_metadata_is_removed(agency, url, size):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    jpeg = encode_image(exif=exif, comment="private", xmp=b"private", icc_profile=b"private") + b"private"

    parse_success(await upload_photo(agency.caregiver, url, jpeg))

    assert jpeg.count(b"private") == 5
    assert b"private" not in (await agency.manager.get(url, params={"size": size})).content


@pytest.mark.parametrize(("size", "expected"), [("full", (2048, 1024)), ("thumbnail", (400, 200))])
async def test_large_photo_is_scaled_down(agency, url, size, expected):
    await upload_photo(agency.caregiver, url, encode_image((3000, 1500)))

    assert (await download_image(agency.manager, url, size=size)).size == expected


@pytest.mark.parametrize(("image_format", "mode"), [("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P")])
async def test_other_colour_modes_become_rgb(agency, url, image_format, mode):
    await upload_photo(agency.caregiver, url, encode_image(image_format=image_format, mode=mode))

    assert (await download_image(agency.manager, url)).mode == "RGB"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image((640, 480))[:-1000], encode_image(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
async def test_file_that_is_not_a_complete_image_is_rejected(agency, scheduled_chart, url, content):
    response = await upload_photo(agency.caregiver, url, content)

    assert (response.status_code, response.json()["code"]) == (422, "photo_invalid")
    assert await list_uploaded_photo_ids(agency, scheduled_chart) == []


@pytest.mark.parametrize("edge_pixels", [7_072, 10_000, 60_000])
async def test_too_many_pixels_are_rejected_before_decoding(agency, url, edge_pixels):
    response = await upload_photo(
        agency.caregiver, url, build_png_with_declared_size(edge_pixels, edge_pixels)
    )

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
async def test_too_many_bytes_are_rejected_with_the_limit(agency, url, excess_bytes):
    response = await upload_photo(agency.caregiver, url, encode_image().ljust(MAX_PHOTO_BYTES + excess_bytes))

    assert response.status_code == 413
    assert str(MAX_PHOTO_BYTES) in response.json()["message"]


@pytest.mark.usefixtures("uploaded_url")
async def test_only_the_server_account_can_read_the_file(agency, settings, photo_id):
    assert get_photo_path(settings, UUID(agency.id), UUID(photo_id)).stat().st_mode & 0o777 == 0o600


async def test_full_volume_is_a_retryable_error(agency, scheduled_chart, url, monkeypatch):
    def raise_no_space(_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", raise_no_space)
        response = await upload_photo(agency.caregiver, url)

    assert response.status_code == 503
    assert await list_uploaded_photo_ids(agency, scheduled_chart) == []
    assert (await upload_photo(agency.caregiver, url)).status_code == 200
