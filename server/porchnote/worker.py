"""The Celery application that runs the periodic jobs."""

import asyncio
import hashlib

import structlog
from celery import Celery, signals

from porchnote.audit.jobs import JOBS as AUDIT_JOBS
from porchnote.core.database import is_transient_database_error
from porchnote.core.jobs import PeriodicJob
from porchnote.core.runtime import open_runtime
from porchnote.core.settings import Settings
from porchnote.evv.jobs import JOBS as EVV_JOBS
from porchnote.mail.jobs import JOBS as MAIL_JOBS
from porchnote.notifications.jobs import JOBS as NOTIFICATION_JOBS
from porchnote.scheduling.jobs import JOBS as SCHEDULING_JOBS

JOBS_BY_NAME = {
    job.name: job for job in (*MAIL_JOBS, *SCHEDULING_JOBS, *NOTIFICATION_JOBS, *EVV_JOBS, *AUDIT_JOBS)
}


logger = structlog.get_logger()


@signals.setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("porchnote", broker=settings.redis_url)
    app.conf.update(
        # One queue per database, so that two deployments can share a Redis server.
        task_default_queue=f"porchnote-{hashlib.sha256(settings.database_url.encode()).hexdigest()[:8]}",
        task_ignore_result=True,
        worker_enable_remote_control=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )

    @app.task(name="run_job")
    def run_job(job_name: str) -> None:
        asyncio.run(run_periodic_job(JOBS_BY_NAME[job_name], settings))

    for job in JOBS_BY_NAME.values():
        interval_seconds = job.interval.total_seconds()
        app.add_periodic_task(
            interval_seconds, run_job.s(job.name), name=job.name, expires=5 * interval_seconds
        )
    return app


async def run_periodic_job(job: PeriodicJob, settings: Settings) -> None:
    """Log a failure and return. The job's next run is its retry."""
    try:
        async with open_runtime(settings) as runtime:
            await job.run(runtime)
    except Exception as error:
        if is_transient_database_error(error):
            logger.warning(
                "database_unavailable", job=job.name, error=type(error.__cause__ or error).__name__
            )
        else:
            logger.error("job_failed", job=job.name, exc_info=error)
