import asyncio
import os
import tempfile
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from sqlalchemy import func, select, text

from porchnote.auth.dependencies import PublicContext
from porchnote.core import database
from porchnote.core.compiled_statement import CompiledStatement
from porchnote.core.database import POOL_SIZE
from porchnote.main import create_app
from porchnote.photos import service as photo_service
from porchnote.photos.router import MAX_CONCURRENT_UPLOADS
from porchnote.photos.storage import PhotoSize, get_photo_path, write_photo_files
from tests.support.processes import wait_until
from tests.support.server import ApiClient
from tests.support.smtp import reserve_closed_port

ASSUME_LOGIN_ROLE = text("SET LOCAL ROLE NONE")  # The application role may not terminate a backend.
TERMINATE_OWN_BACKEND = select(func.pg_terminate_backend(func.pg_backend_pid()))
DATABASE_UNAVAILABLE = (503, "database_unavailable")


@asynccontextmanager
async def open_client(settings, use_session=None):
    """Yield a client of a new application, whose `GET /test` returns the result of `use_session`."""
    app = create_app(settings)

    @app.get("/test")
    async def run_statements(context: PublicContext):
        return await use_session(context.session)

    async with app.router.lifespan_context(app):
        yield ApiClient(app)


async def upload_file(chart, content):
    return await chart.client.put(f"/visits/{chart.visit_id}/photos/{uuid4()}", files={"file": content})


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


async def lose_connection(session):
    await session.execute(ASSUME_LOGIN_ROLE)
    await session.execute(TERMINATE_OWN_BACKEND)


async def lose_connection_in_compiled_statement(session):
    await session.execute(ASSUME_LOGIN_ROLE)
    await CompiledStatement(TERMINATE_OWN_BACKEND).fetch_row(session)


async def raise_deadlock(session):
    await session.execute(text("DO $$ BEGIN RAISE deadlock_detected; END $$"))


async def exhaust_pool(session):
    async with session.bind.connect():
        await session.execute(select(1))


@pytest.fixture(autouse=True)
def limit_pool_to_one_connection(app, monkeypatch):
    monkeypatch.setattr(database, "POOL_SIZE", 1)
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0.1)


@pytest.mark.parametrize(
    "cause_fault", [lose_connection, lose_connection_in_compiled_statement, raise_deadlock, exhaust_pool]
)
async def test_database_fault_fails_one_request_with_503(settings, cause_fault):
    async with open_client(settings, cause_fault) as client:
        assert get_status_and_code(await client.get("/test")) == DATABASE_UNAVAILABLE
        assert (await client.get("/health")).status_code == 200


async def test_unreachable_database_answers_503(settings):
    with reserve_closed_port() as port:
        unreachable = settings.model_copy(update={"database_url": f"postgresql://127.0.0.1:{port}/porchnote"})
        async with open_client(unreachable) as client:
            assert get_status_and_code(await client.get("/health")) == DATABASE_UNAVAILABLE


async def test_connection_closed_while_idle_fails_no_request(settings):
    async with open_client(settings, lambda session: session.scalar(select(func.pg_backend_pid()))) as client:
        backend_pid = (await client.get("/test")).json()
        async with database.create_owner_engine(settings.database_url).connect() as connection:
            await connection.execute(text("SELECT pg_terminate_backend(:pid, 10000)"), {"pid": backend_pid})

        assert (await client.get("/health")).status_code == 200


async def test_upload_that_cannot_be_spooled_answers_503(open_chart, monkeypatch, tmp_path):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))

    response = await upload_file(open_chart, os.urandom(2 * 1024 * 1024))

    assert get_status_and_code(response) == (503, "storage_unavailable")


async def test_uploads_waiting_for_the_decoder_do_not_block_charting(open_chart, monkeypatch):
    waiting_files = []
    is_decoder_free = asyncio.Event()

    async def wait_for_decoder(file):
        waiting_files.append(file)
        await is_decoder_free.wait()
        return {}

    monkeypatch.setattr(photo_service, "convert_image", wait_for_decoder)
    uploads = asyncio.gather(*(upload_file(open_chart, b"photo") for _ in range(2 * POOL_SIZE)))
    await wait_until(lambda: len(waiting_files) >= MAX_CONCURRENT_UPLOADS, "the uploads")

    response = await open_chart.create_note()

    is_decoder_free.set()
    await uploads
    assert response.is_success


async def test_failed_thumbnail_write_removes_the_full_size_file(settings):
    org_id, photo_id = uuid4(), uuid4()
    get_photo_path(settings, org_id, photo_id, PhotoSize.THUMBNAIL).mkdir(parents=True)

    with pytest.raises(IsADirectoryError):
        await write_photo_files(settings, org_id, photo_id, dict.fromkeys(PhotoSize, b"jpeg"))

    assert not get_photo_path(settings, org_id, photo_id, PhotoSize.FULL).exists()
