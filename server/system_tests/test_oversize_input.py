"""`npm run test:faults`: sends oversize input to API processes that have a memory cap. Linux only."""

import asyncio
import re
import resource
import time
from io import BytesIO
from pathlib import Path
from uuid import uuid4

import pytest
from PIL import Image

from system_tests.support.client import build_jpeg
from system_tests.support.installation import Installation
from tests.support.processes import wait_until

MEGABYTE = 1024 * 1024
MEMORY_CAP_MEGABYTES = 1024
BODY_MEGABYTES = 2 * MEMORY_CAP_MEGABYTES
MAX_GROWTH_MEGABYTES = 32
MULTIPART_PREFIX = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo"\r\n\r\n'


@pytest.fixture(scope="module")
async def installation(work_directory):
    installation = Installation(work_directory / "installation")
    async with installation.run_services(), installation.run_server():
        await wait_until(lambda: len(installation.list_api_pids()) == 2, "both API processes")
        for pid in installation.list_api_pids():
            resource.prlimit(pid, resource.RLIMIT_DATA, (MEMORY_CAP_MEGABYTES * MEGABYTE,) * 2)
        yield installation


@pytest.fixture
async def photo_path(admin):
    return f"/visits/{(await admin.schedule_visit()).visit_id}/photos/{uuid4()}"


@pytest.fixture
def measure_request(installation, record_property):
    """Return a function that awaits a request, and returns its result and the growth of peak memory."""
    process_directories = [Path(f"/proc/{pid}") for pid in installation.list_api_pids()]

    def get_peak_megabytes():
        statuses = [(directory / "status").read_text() for directory in process_directories]
        return sum(int(re.search(r"VmHWM:\s+(\d+)", status)[1]) for status in statuses) // 1024

    async def await_and_measure(request):
        for directory in process_directories:
            (directory / "clear_refs").write_text("5")  # Resets VmHWM to the current resident size.
        start_megabytes, start_time = get_peak_megabytes(), time.monotonic()
        result = await request
        record_property("duration_ms", round((time.monotonic() - start_time) * 1000))
        growth_megabytes = get_peak_megabytes() - start_megabytes
        record_property("growth_megabytes", growth_megabytes)
        return result, growth_megabytes

    return await_and_measure


async def stream_body(client, method, path, headers, prefix):
    """Send `BODY_MEGABYTES` until the server answers, and return the status. httpx would send it all."""
    reader, writer = await asyncio.open_connection(client.base_url.host, client.base_url.port)
    header_lines = "".join(f"{name}: {value}\r\n" for name, value in {**client.headers, **headers}.items())
    writer.write(f"{method} {path} HTTP/1.1\r\nHost: test\r\n{header_lines}\r\n".encode())
    status_line = asyncio.create_task(reader.readline())
    for chunk in [prefix.ljust(MEGABYTE), *[b" " * MEGABYTE] * (BODY_MEGABYTES - 1)]:
        if status_line.done():
            break
        writer.write(b"%x\r\n%b\r\n" % (len(chunk), chunk) if "Transfer-Encoding" in headers else chunk)
        await writer.drain()
        await asyncio.sleep(0)
    status = int((await status_line).split()[1])
    writer.transport.abort()
    return status


def build_png(edge_pixels, mode="1"):
    output = BytesIO()
    Image.new(mode, (edge_pixels, edge_pixels)).save(output, "PNG")
    return output.getvalue()


def build_jpeg_with_false_size(edge_pixels):
    jpeg = build_jpeg()
    size_offset = jpeg.index(b"\xff\xc0") + 5  # The height and width in the start-of-frame segment.
    return jpeg[:size_offset] + edge_pixels.to_bytes(2) * 2 + jpeg[size_offset + 4 :]


@pytest.fixture(
    params=[{"Content-Length": BODY_MEGABYTES * MEGABYTE}, {"Transfer-Encoding": "chunked"}],
    ids=["declared", "chunked"],
)
def framing_headers(request):
    return request.param


async def test_oversize_json_is_refused(admin, framing_headers, measure_request):
    headers = framing_headers | {"Content-Type": "application/json"}

    status, growth_megabytes = await measure_request(stream_body(admin, "POST", "/patients", headers, b"{"))

    assert status == 413
    assert growth_megabytes < MAX_GROWTH_MEGABYTES


async def test_oversize_upload_is_refused(admin, photo_path, framing_headers, measure_request):
    headers = framing_headers | {"Content-Type": "multipart/form-data; boundary=boundary"}

    status, growth_megabytes = await measure_request(
        stream_body(admin, "PUT", photo_path, headers, MULTIPART_PREFIX)
    )

    assert status == 413
    assert growth_megabytes < MAX_GROWTH_MEGABYTES


@pytest.mark.parametrize("edge_pixels", [7_100, 20_000])
@pytest.mark.parametrize("build_image", [build_png, build_jpeg_with_false_size])
async def test_decompression_bomb_is_refused(admin, photo_path, measure_request, build_image, edge_pixels):
    image = build_image(edge_pixels)

    response, growth_megabytes = await measure_request(admin.put(photo_path, files={"file": image}))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")
    assert growth_megabytes < MAX_GROWTH_MEGABYTES


async def test_largest_allowed_image_fits_the_memory_cap(admin, photo_path, measure_request):
    image = build_png(7_070, "RGBA")

    response, _ = await measure_request(admin.put(photo_path, files={"file": image}))

    assert response.status_code == 200
