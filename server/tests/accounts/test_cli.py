import asyncio

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from porchnote import cli
from porchnote.audit.models import AuditEntry
from porchnote.core.database import create_owner_engine
from tests.support.database import build_database_url, create_temporary_database
from tests.support.processes import build_server_environment
from tests.support.server import create_user_client, parse_success


@pytest.fixture
def run_command(settings, smtp_server):
    environment = build_server_environment(settings) | {"SMTP_PORT": str(smtp_server.port)}

    def invoke_cli(*arguments, **variables):
        return asyncio.to_thread(
            CliRunner().invoke, cli.app, arguments, env=environment | variables, catch_exceptions=False
        )

    return invoke_cli


def list_failed_checks(result):
    return [line.split()[1].rstrip(":") for line in result.stdout.splitlines() if line.startswith("FAILED")]


async def get_role(client, org_id):
    agenda = parse_success(await client.get("/visits/agenda", headers={"X-Org-Id": org_id}))
    return agenda["organisation"]["role"]


@pytest.mark.parametrize("command", ["serve", "worker"])
@pytest.mark.parametrize(
    ("variable", "value", "expected_text"),
    [
        ("SECRET_KEY", "", "SECRET_KEY: Field required"),
        ("SECRET_KEY", "too short", "SECRET_KEY: "),
        ("MAIL_FROM", "not an address", "MAIL_FROM: "),
        ("DATABASE_URL", build_database_url("porchnote_missing"), "Cannot connect to the database"),
        ("DATABASE_URL", build_database_url("postgres"), "Run `porchnote migrate`"),
    ],
    ids=["no key", "short key", "invalid sender", "missing database", "unmigrated database"],
)
async def test_server_refuses_to_start_with_one_line(run_command, command, variable, value, expected_text):
    result = await run_command(command, **{variable: value})

    [line] = result.stderr.splitlines()
    assert expected_text in line
    assert result.exit_code != 0


async def test_serve_refuses_a_proxy_that_is_not_an_address(run_command):
    result = await run_command("serve", "--trusted-proxies", "10.0.0.0/8, *")

    assert result.stderr == "--trusted-proxies: '*' does not appear to be an IPv4 or IPv6 network\n"


async def test_failed_migration_is_reported_in_one_line(run_command):
    async with create_temporary_database() as database_url:
        async with create_owner_engine(database_url).begin() as connection:
            await connection.execute(text("DELETE FROM alembic_version"))

        result = await run_command("migrate", DATABASE_URL=database_url)

    [line] = result.stderr.splitlines()
    assert line.startswith("The migration failed and changed nothing: relation ")


async def test_check_config_passes_with_working_services(run_command):
    result = await run_command("check-config")

    assert (result.exit_code, list_failed_checks(result)) == (0, [])


@pytest.mark.parametrize(
    ("variable", "value", "expected_checks"),
    [
        ("DATABASE_URL", "postgresql://127.0.0.1:{port}/porchnote", ["Database", "Migrations"]),
        ("REDIS_URL", "redis://127.0.0.1:{port}", ["Redis"]),
        ("STORAGE_DIRECTORY", "{directory}/missing", ["Storage"]),
        ("SMTP_PORT", "{port}", ["Mail"]),
        ("SMTP_SECURITY", "starttls", ["Mail"]),
    ],
)
async def test_check_config_names_the_failure(
    run_command, closed_port, tmp_path, variable, value, expected_checks
):
    result = await run_command(
        "check-config", **{variable: value.format(port=closed_port, directory=tmp_path)}
    )

    assert (result.exit_code, list_failed_checks(result)) == (1, expected_checks)


async def test_check_config_detects_a_pending_migration(run_command):
    async with create_temporary_database() as database_url:
        async with create_owner_engine(database_url).begin() as connection:
            await connection.execute(text("UPDATE alembic_version SET version_num = '0001'"))

        result = await run_command("check-config", DATABASE_URL=database_url)

    assert "Run `porchnote migrate`" in result.stdout


async def test_migrate_reports_an_unreachable_database_on_one_line(run_command, closed_port):
    result = await run_command(
        "migrate", DATABASE_URL=f"postgresql://user:hunter2@127.0.0.1:{closed_port}/db"
    )

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot connect to the database of DATABASE_URL: ")
    assert "hunter2" not in line


@pytest.mark.parametrize("status", ["active", "invited", "deactivated"])
async def test_grant_admin_promotes_a_member(run_command, agency, status):
    member = await agency.add_member(status=status)

    await run_command("grant-admin", member.email.upper(), agency.id)

    assert await get_role(member, agency.id) == "admin"


async def test_grant_admin_adds_a_user_to_an_organisation_by_name(run_command, app, agency):
    user = await create_user_client(app)
    body = {"name": f"Agency {user.uid}", "timeZone": "UTC"}
    organisation = parse_success(await agency.admin.post("/orgs", json=body))

    await run_command("grant-admin", user.email, f"agency {user.uid}")

    assert await get_role(user, organisation["id"]) == "admin"


async def test_grant_admin_is_audited(run_command, agency):
    await run_command("grant-admin", agency.manager.email, agency.id)

    [entry] = await agency.list_rows(AuditEntry, action="admin_granted")
    assert str(entry.entity_id) == agency.manager.membership_id


async def test_grant_admin_lists_the_ids_for_an_ambiguous_name(run_command, agency, other_agency):
    result = await run_command("grant-admin", agency.manager.email, "Maple Home Care")

    assert result.exit_code == 1
    assert other_agency.id in result.stderr


async def test_grant_admin_requires_an_account(run_command, agency, unregistered_account):
    result = await run_command("grant-admin", unregistered_account.email, agency.id)

    assert result.stderr.startswith("No account has this address")
