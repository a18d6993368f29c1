"""Simulates the passing of time by moving timestamps into the past."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Table, Update, update
from sqlmodel import SQLModel, UTCDateTime

from kickstand.core.context import AppContext


def build_backdate_statement(table: Table, elapsed: timedelta) -> Update:
    columns = [column for column in table.columns if isinstance(column.type, UTCDateTime)]
    return update(table).values({column: column - elapsed for column in columns})


async def backdate_row(context: AppContext, table_name: str, row_id: UUID, elapsed: timedelta) -> None:
    table = SQLModel.metadata.tables[table_name]
    async with context.open_system_session() as session:
        await session.exec(build_backdate_statement(table, elapsed).where(table.c.id == row_id))
