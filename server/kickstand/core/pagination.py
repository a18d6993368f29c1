"""Keyset pagination: the cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, Uuid, tuple_
from sqlalchemy.sql import ColumnExpressionArgument
from sqlmodel import UTCDateTime
from sqlmodel.sql.expression import Select, SelectOfScalar

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import InvalidFieldError
from kickstand.core.schemas import RequestModel, ResponseModel

ItemT = TypeVar("ItemT")

CURSOR_VALUE_TYPES = {Integer: Annotated[int, Field(ge=0, lt=2**31)], UTCDateTime: AwareDatetime, Uuid: UUID}


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=100)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Keyset:
    """A total order over rows. The columns are integers, timestamps or UUIDs, and the last one is unique."""

    def __init__(self, *columns: ColumnExpressionArgument[Any], is_descending: bool = False) -> None:
        self._row_value = tuple_(*columns)
        self._columns = list(self._row_value.clauses)
        self._is_descending = is_descending
        value_types = [CURSOR_VALUE_TYPES[type(column.type)] for column in self._columns]
        cursor_type: Any = GenericAlias(tuple, tuple(value_types))
        self._cursor_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(cursor_type)
        self.order_by = [column.desc() if is_descending else column.asc() for column in self._columns]

    def encode_cursor(self, row: object) -> str:
        return urlsafe_b64encode(to_json([getattr(row, str(column.key)) for column in self._columns])).decode()

    def build_condition(self, cursor: str) -> ColumnExpressionArgument[bool]:
        try:
            values = self._cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError:
            raise InvalidFieldError("cursor", "invalid_cursor", "cursor was not issued for this list") from None
        return self._row_value < values if self._is_descending else self._row_value > values


async def fetch_page(
    session: DatabaseSession,
    statement: Select[*tuple[Any, ...]] | SelectOfScalar[Any],
    keyset: Keyset,
    query: PageQuery,
    build_item: Callable[[Any], ItemT],
) -> Page[ItemT]:
    """Fetch one page of `statement`, whose rows must expose the keyset's columns as attributes."""
    if query.cursor:
        statement = statement.where(keyset.build_condition(query.cursor))
    rows = (await session.exec(statement.order_by(*keyset.order_by).limit(query.limit + 1))).all()
    page_rows = rows[: query.limit]
    next_cursor = keyset.encode_cursor(page_rows[-1]) if len(rows) > query.limit else None
    return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)
