"""Keyset pagination: the cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, Uuid, bindparam, tuple_
from sqlalchemy.sql import ColumnExpressionArgument
from sqlmodel import UTCDateTime
from sqlmodel.sql.expression import Select, SelectOfScalar

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import InvalidFieldError
from kickstand.core.schemas import RequestModel, ResponseModel

ItemT = TypeVar("ItemT")
AnySelect = Select[*tuple[Any, ...]] | SelectOfScalar[Any]

CURSOR_VALUE_TYPES = {
    Integer: Annotated[int, Field(ge=0, lt=2**31)],
    # Near the ends of datetime's range, conversion to UTC overflows.
    UTCDateTime: Annotated[
        AwareDatetime, Field(gt=datetime(1000, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
    ],
    Uuid: UUID,
}


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=100)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Keyset:
    """A total order over rows. The columns are integers, timestamps or UUIDs, and the last one is unique."""

    def __init__(self, *columns: ColumnExpressionArgument[Any], is_descending: bool = False) -> None:
        row_value = tuple_(*columns)
        self.columns = list(row_value.clauses)
        self._order_by = [column.desc() if is_descending else column.asc() for column in self.columns]

        cursor_value = tuple_(*(bindparam(f"cursor_{column.key}", type_=column.type) for column in self.columns))
        self._is_after_cursor = row_value < cursor_value if is_descending else row_value > cursor_value

        value_types = tuple(CURSOR_VALUE_TYPES[type(column.type)] for column in self.columns)
        cursor_type: Any = GenericAlias(tuple, value_types)
        self._cursor_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(cursor_type)

    def build_statement(self, statement: AnySelect, *, has_cursor: bool) -> AnySelect:
        """Order and limit `statement`. The result holds no values, so it can be reused with `build_parameters`."""
        if has_cursor:
            statement = statement.where(self._is_after_cursor)
        return statement.order_by(*self._order_by).limit(bindparam("row_limit", type_=Integer))

    def build_parameters(self, query: PageQuery) -> dict[str, Any]:
        # The extra row shows whether another page follows.
        parameters = {"row_limit": query.limit + 1}
        if not query.cursor:
            return parameters
        try:
            values = self._cursor_adapter.validate_json(urlsafe_b64decode(query.cursor))
        except ValueError:
            raise InvalidFieldError("cursor", "invalid_cursor", "cursor was not issued for this list") from None
        return parameters | {f"cursor_{column.key}": value for column, value in zip(self.columns, values, strict=True)}

    def build_next_cursor(self, rows: Sequence[object], query: PageQuery) -> str | None:
        if len(rows) <= query.limit:
            return None
        last_row = rows[query.limit - 1]
        return urlsafe_b64encode(to_json([getattr(last_row, str(column.key)) for column in self.columns])).decode()


async def fetch_page(
    session: DatabaseSession, statement: AnySelect, keyset: Keyset, query: PageQuery, build_item: Callable[[Any], ItemT]
) -> Page[ItemT]:
    """Fetch one page of `statement`, whose rows must expose the keyset's columns as attributes."""
    page_statement = keyset.build_statement(statement, has_cursor=bool(query.cursor))
    rows = (await session.exec(page_statement, params=keyset.build_parameters(query))).all()
    return Page(
        items=[build_item(row) for row in rows[: query.limit]], next_cursor=keyset.build_next_cursor(rows, query)
    )
