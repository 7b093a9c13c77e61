"""The `porchnote` command."""

from typing import Annotated, TypeVar

import typer
import uvicorn
from pydantic import ValidationError

from porchnote.core.settings import DatabaseSettings, Settings
from porchnote.migrations.runner import upgrade_database
from porchnote.worker import create_celery_app

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

app = typer.Typer(help="The Porchnote server.", no_args_is_help=True, pretty_exceptions_enable=False)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        for field_error in error.errors():
            typer.echo(f"{str(field_error['loc'][0]).upper()}: {field_error['msg']}", err=True)
        raise typer.Exit(2) from None


@app.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    upgrade_database(load_settings(DatabaseSettings).database_url)


@app.command("serve")
def serve_api(
    port: int = 8000,
    host: str = "127.0.0.1",
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Serve the HTTP API."""
    settings = load_settings(Settings)
    uvicorn.run(
        "porchnote.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        log_level=settings.log_level,
    )


@app.command("worker")
def run_worker(concurrency: Annotated[int, typer.Option(min=1, help="Number of job processes.")] = 2) -> None:
    """Run the background jobs: mail, alerts, missed visits and recurring visits."""
    create_celery_app(load_settings(Settings)).worker_main(
        ["--quiet", "worker", "--beat", "--scheduler=celery.beat:Scheduler", f"--concurrency={concurrency}"]
    )
