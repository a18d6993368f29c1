"""Substring search for staff lists."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, String, Uuid, column, or_, select, table

from kickstand.core.models import Record


def select_matching_ids(model: type[Record], column_names: list[str], terms: Iterable[str]) -> Select[UUID]:
    """Select the rows that have each of `terms` in one of the columns, in any case. Needs the staff role.

    This reads the table's search view. Row security hides a table's text statistics from the planner, which then
    scans the whole table for a rare term.
    """
    view = table(f"{model.__tablename__}_search", column("id", Uuid), *(column(name, String) for name in column_names))
    conditions = [or_(*(view.c[name].icontains(term, autoescape=True) for name in column_names)) for term in terms]
    return select(view.c.id).where(*conditions)
