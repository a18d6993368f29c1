"""Finds the uploads that no record uses.

The text of every table is searched for keys, so a new column or JSON field that holds one needs no registration.
"""

from sqlalchemy import ColumnElement, Select, String, any_, cast, except_, literal, literal_column, table, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col, func, select, update

from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.media.models import MediaFile
from kickstand.media.schemas import KEY_PATTERN

# The catalog is queried because a process imports only some of the models. Each of our tables has row security.
SELECT_TABLE_NAMES = text("""
    SELECT tablename FROM pg_tables
    WHERE schemaname = current_schema() AND rowsecurity AND tablename <> 'media_files'
""")


async def mark_unreferenced_media(session: DatabaseSession) -> None:
    """Set `unreferenced_since` on each upload that no row names, and clear it on the others. Needs the system role."""
    connection = await session.connection()
    table_names = await connection.scalars(SELECT_TABLE_NAMES)
    keys = await connection.scalars(except_(select(MediaFile.key), *map(_select_keys_in_table, table_names)))
    is_unreferenced: ColumnElement[bool] = col(MediaFile.key) == any_(literal(keys.all(), ARRAY(String)))
    is_marked = col(MediaFile.unreferenced_since).is_not(None)
    now = get_current_time()
    await session.exec(update(MediaFile).where(is_unreferenced, ~is_marked).values(unreferenced_since=now))
    await session.exec(update(MediaFile).where(~is_unreferenced, is_marked).values(unreferenced_since=None))


def _select_keys_in_table(table_name: str) -> Select[str]:
    row_text = cast(literal_column("searched_row"), String)
    keys = func.unnest(func.regexp_matches(row_text, KEY_PATTERN, "g"), type_=String)
    return select(keys).select_from(table(table_name).alias("searched_row"))
