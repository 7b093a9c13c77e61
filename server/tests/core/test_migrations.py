import asyncio

from alembic import command
from alembic.script import ScriptDirectory

from porchnote.migrations.runner import build_alembic_config


def test_migrations_form_one_chain(settings):
    assert len(ScriptDirectory.from_config(build_alembic_config(settings.database_url)).get_heads()) == 1


async def test_migrated_schema_matches_the_models(settings, tmp_path):
    config = build_alembic_config(settings.database_url)

    with (tmp_path / "output.txt").open("w") as config.stdout:
        await asyncio.to_thread(command.check, config)

    assert "No new upgrade operations" in (tmp_path / "output.txt").read_text()
