from functools import cache

from sqlalchemy import Insert, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel

from kickstand.core.database import DatabaseSession


async def insert_unless_duplicate(session: DatabaseSession, record: SQLModel) -> bool:
    """Return False, and write nothing, if `record` violates a unique constraint. It is not added to the session."""
    return await session.scalar(_build_insert(str(record.__tablename__)), record.model_dump()) is not None


@cache
def _build_insert(table_name: str) -> Insert:
    return insert(SQLModel.metadata.tables[table_name]).on_conflict_do_nothing().returning(true())
