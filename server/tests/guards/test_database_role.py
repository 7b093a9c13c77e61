"""Sends raw SQL through the application's own connections. A new table is tested without a change here."""

from uuid import UUID, uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from porchnote.core.database import APPLICATION_ROLE
from porchnote.core.models import Base
from porchnote.notifications.jobs import notify_late_visits
from tests.guards.routes import ROUTES
from tests.guards.scenario import Scenario
from tests.support.agency import Agency
from tests.support.clock import START_TIME

# These are read before an organisation is selected, or belong to none. The services filter them.
GLOBAL_TABLES = {
    "attempt_counters",
    "auth_sessions",
    "icd10_codes",
    "memberships",
    "organisations",
    "outbox_messages",
    "users",
    "verification_codes",
}
# Every other tenant table, such as audit_entries, evv_events, signatures and chart_submissions, is immutable.
UPDATABLE_TABLES = {
    "agency_tasks",
    "diagnoses",
    "export_settings",
    "exported_visits",
    "idempotency_records",
    "medications",
    "notes",
    "notifications",
    "patients",
    "reason_codes",
    "referrals",
    "service_types",
    "visit_series",
    "visits",
    "worker_profiles",
}
TABLES = sorted(Base.metadata.tables)
TENANT_TABLES = [name for name in TABLES if name not in GLOBAL_TABLES]
APPEND_ONLY_TABLES = [name for name in TENANT_TABLES if name not in UPDATABLE_TABLES]


@pytest.fixture(scope="module")
async def org_id(app, session_clock):
    """An organisation that has rows in every tenant table."""
    session_clock.now = START_TIME
    agency = await Agency.create(app, session_clock)
    for route in ROUTES:
        if route.audit_action and route.requires_membership:
            scenario = Scenario(agency, owner=await agency.add_member())
            await scenario.call_route(route, scenario.get_allowed_client(route))
    await agency.create_visit()
    session_clock.advance_time(minutes=30)
    await agency.run_job(notify_late_visits)
    return UUID(agency.id)


@pytest.fixture
async def connection(runtime):
    """A transaction of the application, which is rolled back."""
    async with runtime.create_session() as session:
        yield await session.connection()


async def select_organisation(connection, org_id):
    await connection.execute(text("SELECT set_config('app.org_id', :org_id, true)"), {"org_id": str(org_id)})


async def list_visible_org_ids(connection, table):
    return list(await connection.scalars(text(f"SELECT DISTINCT org_id FROM {table}")))


async def test_catalogue_has_no_table_or_view_that_these_tests_omit(owner_connection):
    relations = await owner_connection.fetch("""
        SELECT relname FROM pg_class
        WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm', 'f')
    """)

    assert {name for (name,) in relations} == {*TABLES, "alembic_version"}


async def test_requests_run_as_a_role_without_special_attributes(connection):
    result = await connection.execute(
        text("""
            SELECT rolname, rolsuper OR rolbypassrls OR rolcreaterole OR rolcreatedb OR rolcanlogin
            FROM pg_roles WHERE rolname = current_user
        """)
    )

    assert result.one() == (APPLICATION_ROLE, False)


async def test_no_function_runs_with_the_privileges_of_its_owner(owner_connection):
    statement = "SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace AND prosecdef"

    assert await owner_connection.fetch(statement) == []


async def test_foreign_keys_between_tenant_tables_include_the_organisation(owner_connection):
    statement = """
        SELECT conname FROM pg_constraint
        WHERE contype = 'f' AND confrelid::regclass::text = ANY($1)
            AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (org_id, %'
    """

    assert await owner_connection.fetch(statement, TENANT_TABLES) == []


@pytest.mark.parametrize("table", TENANT_TABLES)
async def test_organisation_reads_its_own_rows(connection, org_id, table):
    await select_organisation(connection, org_id)

    assert await list_visible_org_ids(connection, table) == [org_id]


@pytest.mark.usefixtures("org_id")
@pytest.mark.parametrize("table", TENANT_TABLES)
async def test_other_organisation_reads_no_rows(connection, table):
    await select_organisation(connection, uuid4())

    assert await list_visible_org_ids(connection, table) == []


@pytest.mark.usefixtures("org_id")
@pytest.mark.parametrize("table", TENANT_TABLES)
async def test_transaction_without_an_organisation_reads_no_rows(connection, table):
    assert await list_visible_org_ids(connection, table) == []


@pytest.mark.parametrize("table", TENANT_TABLES)
async def test_row_cannot_be_inserted_for_another_organisation(connection, org_id, table):
    await select_organisation(connection, uuid4())

    with pytest.raises(DBAPIError, match="row-level security"):
        await connection.execute(text(f"INSERT INTO {table} (org_id) VALUES (:org_id)"), {"org_id": org_id})


@pytest.mark.parametrize("table", TENANT_TABLES)
async def test_row_cannot_be_moved_to_another_organisation(connection, org_id, table):
    await select_organisation(connection, org_id)

    with pytest.raises(DBAPIError, match=r"row-level security|permission denied"):
        await connection.execute(text(f"UPDATE {table} SET org_id = :org_id"), {"org_id": uuid4()})


@pytest.mark.usefixtures("org_id")
@pytest.mark.parametrize("table", sorted(UPDATABLE_TABLES))
async def test_other_organisation_updates_no_rows(connection, table):
    await select_organisation(connection, uuid4())

    result = await connection.execute(text(f"UPDATE {table} SET org_id = org_id"))

    assert result.rowcount == 0


@pytest.mark.parametrize("command", ["DELETE FROM", "TRUNCATE"])
@pytest.mark.parametrize("table", TABLES)
async def test_rows_cannot_be_removed(connection, table, command):
    with pytest.raises(DBAPIError, match="permission denied"):
        await connection.execute(text(f"{command} {table}"))


@pytest.mark.parametrize("statement", ["DROP TABLE {}", "ALTER TABLE {} DISABLE ROW LEVEL SECURITY"])
@pytest.mark.parametrize("table", TABLES)
async def test_table_definition_cannot_be_changed(connection, table, statement):
    with pytest.raises(DBAPIError, match="must be owner"):
        await connection.execute(text(statement.format(table)))


@pytest.mark.parametrize("table", APPEND_ONLY_TABLES)
async def test_no_column_of_an_append_only_table_can_be_updated(connection, org_id, table):
    await select_organisation(connection, org_id)

    for column in Base.metadata.tables[table].columns:
        with pytest.raises(DBAPIError, match="permission denied"):
            async with connection.begin_nested():
                await connection.execute(text(f'UPDATE {table} SET "{column.name}" = DEFAULT'))
