"""The served application, plus routes that put their parameter into errors and log lines."""

import asyncio
import logging
import warnings

import structlog
from fastapi.responses import StreamingResponse
from sqlalchemy import text

from porchnote.auth.dependencies import PublicContext
from porchnote.core.jobs import PeriodicJob
from porchnote.main import create_served_app
from porchnote.worker import run_periodic_job

app = create_served_app()


@app.get("/exception/{name}")
async def raise_exception(name: str):
    raise ValueError(f"Invalid patient: {name}")


@app.get("/constraint/{name}")
async def violate_constraint(name: str, context: PublicContext):
    """PostgreSQL's DETAIL for this error is "Failing row contains (..., <name>, ...)"."""
    await context.session.execute(text("INSERT INTO users (display_name) VALUES (:name)"), {"name": name})


@app.get("/log-line/{name}")
async def write_log_lines(name: str):
    structlog.get_logger().info("patient_found", name=name, patient={"names": [name]})
    structlog.get_logger().info(f"Found {name}")
    logging.getLogger("uvicorn.error").warning("Found %s", name)
    logging.getLogger("library").error(f"Found {name}")
    warnings.warn(f"Found {name}", stacklevel=1)


@app.get("/task/{name}")
async def fail_background_task(name: str):
    await asyncio.wait([asyncio.create_task(raise_exception(name))])


@app.get("/job/{name}")
async def fail_job(name: str, context: PublicContext):
    await run_periodic_job(PeriodicJob("fail", None, lambda _: raise_exception(name)), context.settings)


@app.get("/stream/{name}")
async def fail_stream(name: str):
    async def generate_rows():
        yield b"first row\n"
        await raise_exception(name)

    return StreamingResponse(generate_rows())
