"""The FastAPI application."""

import gc
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import structlog
from fastapi import FastAPI

from porchnote.auth.dependencies import check_access_policies
from porchnote.core.body_limit import BodyLimitMiddleware
from porchnote.core.error_handlers import register_error_handlers
from porchnote.core.logs import configure_logging
from porchnote.core.request_log import RequestLogMiddleware
from porchnote.core.response_headers import ResponseHeadersMiddleware
from porchnote.core.runtime import Clock, get_utc_time, open_runtime
from porchnote.core.schemas import ErrorResponse
from porchnote.core.settings import Settings
from porchnote.routers import ROUTERS

# With Python's default of 700, most collections find only the live objects of requests in progress.
GC_ALLOCATION_THRESHOLD = 20_000

logger = structlog.get_logger()


def create_served_app() -> FastAPI:
    """The factory that `porchnote serve` runs in each API process."""
    settings = Settings()
    configure_logging(settings.log_level)
    logger.info("api_starting", version=version("porchnote"), pid=os.getpid())
    app = create_app(settings)
    configure_garbage_collector()
    return app


def configure_garbage_collector() -> None:
    """Skip the objects created so far, which live as long as the process, and collect less often."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_app(settings: Settings | None = None, clock: Clock = get_utc_time) -> FastAPI:
    """Build the application. With `settings=None`, they are read from the environment at startup."""

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_runtime(settings or Settings(), clock, is_pooled=True) as app.state.runtime:
            yield

    app = FastAPI(
        title="Porchnote",
        version=version("porchnote"),
        lifespan=lifespan,
        openapi_url=None,
        # FastAPI's telemetry would export exception messages, which can contain patient data.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(ResponseHeadersMiddleware, clock=clock)
    register_error_handlers(app)
    for router in ROUTERS:
        check_access_policies(router)
        app.include_router(router)
    return app
