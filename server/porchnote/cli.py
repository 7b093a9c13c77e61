"""The `porchnote` command."""

import asyncio
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
import uvicorn
from alembic.util import CommandError
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from porchnote.accounts.admin_recovery import grant_admin_role
from porchnote.config_checks import CHECKS, check_database, check_migrations, describe_failure
from porchnote.core.errors import RuleError
from porchnote.core.logs import configure_logging
from porchnote.core.runtime import open_runtime
from porchnote.core.settings import DatabaseSettings, Settings
from porchnote.diagnosis_codes.code_file import CodeFileError, read_code_file
from porchnote.diagnosis_codes.importer import replace_diagnosis_codes
from porchnote.migrations.runner import upgrade_database
from porchnote.organisations.tenant_jobs import create_job_context
from porchnote.worker import create_celery_app

# Longer than a proxy's usual 60 seconds, so that a proxy never reuses a connection that is being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 20
PROCESS_PING_TIMEOUT_SECONDS = 30
MAX_WEBSOCKET_MESSAGE_BYTES = 4096  # A client sends one message, which holds a token and an id.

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
    try:
        upgrade_database(settings.database_url)
    except (DBAPIError, CommandError) as error:
        # Only the first line: the others hold the statement and PostgreSQL's DETAIL, which can quote a row.
        reason = str(error.orig if isinstance(error, DBAPIError) else error).partition("\n")[0]
        exit_with_error(f"The migration failed and changed nothing: {reason}")


def validate_networks(value: str) -> str:
    """uvicorn would accept a misspelt address, and then trust no proxy."""
    try:
        return ",".join(str(ip_network(network.strip())) for network in value.split(","))
    except ValueError as error:
        exit_with_error(f"--trusted-proxies: {error}")


@app.command("serve")
def serve_api(
    port: Annotated[int, typer.Option(min=1, max=65535, help="TCP port to listen on.")] = 8000,
    host: Annotated[str, typer.Option(help="Address to listen on. The API speaks plain HTTP.")] = "127.0.0.1",
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
    trusted_proxies: Annotated[
        str,
        typer.Option(
            callback=validate_networks,
            help="Comma-separated addresses or networks whose X-Forwarded-* headers are trusted.",
        ),
    ] = "127.0.0.1,::1",
) -> None:
    """Serve the HTTP API."""
    settings = load_settings(Settings)
    require_migrated_database(settings)
    configure_logging(settings.log_level)
    uvicorn.run(
        "porchnote.main:create_served_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=trusted_proxies,
        access_log=False,
        log_config=None,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=PROCESS_PING_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


@app.command("worker")
def run_worker(concurrency: Annotated[int, typer.Option(min=1, help="Number of job processes.")] = 2) -> None:
    """Run the background jobs: mail, alerts, missed visits and recurring visits."""
    settings = load_settings(Settings)
    require_migrated_database(settings)
    configure_logging(settings.log_level)
    create_celery_app(settings).worker_main(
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
