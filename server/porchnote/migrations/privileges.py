"""Grants and row-level security for migrations. Released migrations depend on this exact behaviour."""

from alembic import op

from porchnote.core.database import APPLICATION_ROLE

TENANT_CONDITION = "org_id = nullif(current_setting('app.org_id', true), '')::uuid"


def create_application_role() -> None:
    """Create the cluster-wide NOLOGIN role if it is missing, and let the current user assume it."""
    op.execute(f"""
        DO $$ BEGIN
            IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = '{APPLICATION_ROLE}') THEN
                CREATE ROLE {APPLICATION_ROLE} NOLOGIN;
                GRANT {APPLICATION_ROLE} TO CURRENT_USER;
            ELSIF NOT pg_has_role('{APPLICATION_ROLE}', 'MEMBER') THEN
                GRANT {APPLICATION_ROLE} TO CURRENT_USER;
            END IF;
        EXCEPTION WHEN unique_violation OR duplicate_object THEN
            NULL;  -- A concurrent migration of another database created the role.
        END $$
    """)


def grant_table_access(table_name: str, *, is_updatable: bool) -> None:
    """Grant SELECT and INSERT, UPDATE if `is_updatable`, and never DELETE."""
    privileges = "SELECT, INSERT, UPDATE" if is_updatable else "SELECT, INSERT"
    op.execute(f"GRANT {privileges} ON {table_name} TO {APPLICATION_ROLE}")


def secure_tenant_table(table_name: str, *, is_updatable: bool) -> None:
    """Grant access to the rows of the transaction's organisation only."""
    grant_table_access(table_name, is_updatable=is_updatable)
    op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
    op.execute(f"CREATE POLICY tenant_isolation ON {table_name} USING ({TENANT_CONDITION})")
