"""The `porchnote` command."""

import asyncio
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
import uvicorn
from pydantic import ValidationError

from porchnote.accounts.admin_recovery import grant_admin_role
from porchnote.config_checks import CHECKS, check_database, check_migrations, describe_failure
from porchnote.core.errors import RuleError
from porchnote.core.runtime import open_runtime
from porchnote.core.settings import DatabaseSettings, Settings
from porchnote.diagnosis_codes.code_file import CodeFileError, read_code_file
from porchnote.diagnosis_codes.importer import replace_diagnosis_codes
from porchnote.migrations.runner import upgrade_database
from porchnote.organisations.tenancy import create_job_context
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


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def require_database(settings: DatabaseSettings) -> None:
    """Exit with one line if the database is unreachable."""
    if failure := asyncio.run(describe_failure(check_database(settings))):
        exit_with_error(f"Cannot connect to the database of DATABASE_URL: {failure}")


def require_migrated_database(settings: DatabaseSettings) -> None:
    require_database(settings)
    if failure := asyncio.run(describe_failure(check_migrations(settings))):
        exit_with_error(f"The database is not ready: {failure}")


@app.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    settings = load_settings(DatabaseSettings)
    require_database(settings)
    upgrade_database(settings.database_url)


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


@app.command("check-config")
def check_config() -> None:
    """Try the database, its migrations, Redis, storage and mail, and name what is wrong."""
    settings = load_settings(Settings)
    failure_count = 0
    for name, check in CHECKS.items():
        failure = asyncio.run(describe_failure(check(settings)))
        typer.echo(f"FAILED  {name}: {failure}" if failure else f"ok      {name}")
        failure_count += bool(failure)
    if failure_count:
        exit_with_error(f"{failure_count} of {len(CHECKS)} checks failed.")


@app.command("import-icd10")
def import_icd10_codes(
    path: Annotated[
        Path, typer.Argument(metavar="FILE", help="icd10cm-codes-<year>.txt from the CDC, plain or .gz.")
    ],
) -> None:
    """Replace the diagnosis code list with the yearly ICD-10-CM file."""
    settings = load_settings(DatabaseSettings)
    try:
        descriptions = read_code_file(path)
    except CodeFileError as error:
        exit_with_error(f"{path}: {error}. No codes were changed.")
    require_migrated_database(settings)
    previous_count = asyncio.run(replace_diagnosis_codes(settings.database_url, descriptions))
    typer.echo(f"Imported {len(descriptions):,} codes, replacing {previous_count:,}.")


@app.command("grant-admin")
def grant_admin(
    email: Annotated[str, typer.Argument(help="The address of an existing account.")],
    organisation: Annotated[str, typer.Argument(help="The organisation's name or id.")],
) -> None:
    """Make a user an active admin of an organisation, and record that in its audit log."""
    settings = load_settings(Settings)
    require_migrated_database(settings)
    try:
        asyncio.run(_commit_admin_grant(settings, email, organisation))
    except RuleError as error:
        exit_with_error(error.message)


async def _commit_admin_grant(settings: Settings, email: str, name_or_id: str) -> None:
    async with open_runtime(settings) as runtime, runtime.create_session() as session:
        context = create_job_context(runtime, session)
        organisation = await grant_admin_role(context, email=email, organisation_name_or_id=name_or_id)
        await runtime.commit_transaction(context)
    typer.echo(f"{email} is now an admin of {organisation.name} ({organisation.id}).")
