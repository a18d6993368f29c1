from io import StringIO

from alembic import command
from sqlalchemy import text

from dev.database import build_alembic_config


def test_migrations_match_the_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_every_table_has_row_level_security(database):
    statement = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity")

    assert database.scalars(statement).all() == ["alembic_version"]
