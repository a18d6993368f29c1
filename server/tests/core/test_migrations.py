import pytest
from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import MetaData, insert, select

from dev.database import build_alembic_config, connect_as_owner, create_temporary_database


def reflect_tables(connection):
    metadata = MetaData()
    metadata.reflect(connection, only=lambda name, _: name != "alembic_version")
    return metadata.sorted_tables


def read_rows(connection, table):
    columns = [column for column in table.columns if column.computed is None]
    return [dict(row) for row in connection.execute(select(*columns).order_by(*table.primary_key)).mappings()]


@pytest.mark.usefixtures("records")
async def test_every_upgrade_keeps_the_rows_of_a_populated_database(database):
    expected_rows = {table.name: read_rows(database, table) for table in reflect_tables(database)}

    with create_temporary_database(revision="base") as database_url:
        config = build_alembic_config(database_url)
        with connect_as_owner(database_url) as connection:
            known_table_names = set()
            # Each table is filled as soon as it exists, so every later revision runs on its rows.
            for script in reversed(list(ScriptDirectory.from_config(config).walk_revisions())):
                command.upgrade(config, script.revision)
                for table in reflect_tables(connection):
                    if table.name not in known_table_names and not read_rows(connection, table):
                        connection.execute(insert(table), expected_rows[table.name])
                    known_table_names.add(table.name)

            assert {table.name: read_rows(connection, table) for table in reflect_tables(connection)} == expected_rows
