"""The public vehicle list. Building a statement costs more than running it, so each shape is built once."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, String, all_, bindparam, case, false, null, true
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import func, select
from sqlmodel.sql.expression import Select

from kickstand.core.pagination import AnySelect, Keyset
from kickstand.vehicles.models import listed_vehicles_view
from kickstand.vehicles.schemas import VehiclePage, VehicleQuery, VehicleSort, VehicleSummary
from kickstand.vehicles.spelling import build_search_key, correct_search_query

MAX_TOTAL_COUNT = 1_000
SUMMARY_FIELDS = list(VehicleSummary.model_fields)

listed = listed_vehicles_view.c

KEYSETS: dict[VehicleSort, Keyset] = {
    "newest": Keyset(listed.listed_at, listed.id, is_descending=True),
    "price_asc": Keyset(listed.price_cents, listed.id),
    "price_desc": Keyset(listed.price_cents, listed.id, is_descending=True),
}
FILTER_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "type": listed.type.in_(bindparam("type")),
    "make": listed.make_key.in_(bindparam("make")),
    "year_min": listed.year >= bindparam("year_min"),
    "year_max": listed.year <= bindparam("year_max"),
    "price_min_cents": listed.price_cents >= bindparam("price_min_cents"),
    "price_max_cents": listed.price_cents <= bindparam("price_max_cents"),
    "mileage_max": listed.mileage <= bindparam("mileage_max"),
}
CONDITIONS = FILTER_CONDITIONS | {
    "longest_term": listed.search_text.like(bindparam("longest_term")),
    # The planner takes the words of "africa twin" as independent, expects few matches, and sorts them all.
    # CASE hides the selectivity of the other terms, so it estimates from the longest one alone.
    "other_terms": case(
        (listed.search_text.like(all_(bindparam("other_terms", type_=ARRAY(String)))), true()), else_=false()
    ),
}


async def search_vehicles(connection: AsyncConnection, query: VehicleQuery) -> VehiclePage:
    rows = await _fetch_rows(connection, query)
    corrected_query = None
    if (
        not rows
        and query.search_query
        and (corrected_query := await correct_search_query(connection, query.search_query))
    ):
        rows = await _fetch_rows(connection, query.model_copy(update={"search_query": corrected_query}))
    return VehiclePage(
        items=[dict(zip(SUMMARY_FIELDS, row, strict=False)) for row in rows[: query.limit]],
        next_cursor=KEYSETS[query.sort].build_next_cursor(rows, query),
        total_count=rows[0].total_count if rows else 0,
        corrected_query=corrected_query,
    )


async def _fetch_rows(connection: AsyncConnection, query: VehicleQuery) -> Sequence[Any]:
    values = _build_filter_values(query)
    statement = _build_statement(tuple(values), query.sort, has_cursor=bool(query.cursor))
    parameters = values | KEYSETS[query.sort].build_parameters(query) | {"count_limit": MAX_TOTAL_COUNT}
    return (await connection.execute(statement, parameters)).all()


def build_term_patterns(search_query: str) -> list[str]:
    return [f"%{build_search_key(term)}%" for term in search_query.split()]


def _build_filter_values(query: VehicleQuery) -> dict[str, Any]:
    """Return the bound value of each filter that is set, and of each search term."""
    values = {name: getattr(query, name) for name in FILTER_CONDITIONS}
    values["make"] = [build_search_key(make) for make in query.make]
    if terms := sorted(map(build_search_key, query.search_query.split()), key=len):
        *other_patterns, longest_pattern = (f"%{term}%" for term in terms)
        values |= {"longest_term": longest_pattern, "other_terms": other_patterns}
    return {name: value for name, value in values.items() if value not in (None, [])}


@lru_cache(maxsize=256)
def _build_statement(value_names: tuple[str, ...], sort: VehicleSort, *, has_cursor: bool) -> AnySelect:
    conditions = [CONDITIONS[name] for name in value_names]
    matches = select(true()).select_from(listed_vehicles_view).where(*conditions)
    match_count = select(func.count()).select_from(matches.limit(bindparam("count_limit")).subquery()).scalar_subquery()
    total_count = (null() if has_cursor else match_count).label("total_count")
    statement: AnySelect = Select(*(listed[name] for name in SUMMARY_FIELDS), total_count)
    return KEYSETS[sort].build_statement(statement.where(*conditions), has_cursor=has_cursor)
