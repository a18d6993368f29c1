"""The public vehicle list. Building a statement costs more than running it, so each shape is built once."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    String,
    all_,
    bindparam,
    column,
    false,
    null,
    true,
    union_all,
)
from sqlmodel import and_, func, select
from sqlmodel.sql.expression import Select

from kickstand.core.guest_pool import GuestPool
from kickstand.core.pagination import AnySelect, Keyset
from kickstand.vehicles.models import VehicleSearchText, listed_vehicles_view
from kickstand.vehicles.schemas import VehiclePage, VehicleQuery, VehicleSort, VehicleSummary
from kickstand.vehicles.spelling import build_search_key, correct_search_query

MAX_TOTAL_COUNT = 1_000
SUMMARY_FIELDS = list(VehicleSummary.model_fields)

listed = listed_vehicles_view.c
# These columns name no table, so they also apply to a subquery and to `vehicle_search_texts`.
_columns = {source.name: column(source.name, source.type) for source in listed}

SELECT_SUMMARIES: AnySelect = Select(*(listed[name] for name in SUMMARY_FIELDS))
COUNT_LIMIT = bindparam("count_limit", type_=Integer)
KEYSETS: dict[VehicleSort, Keyset] = {
    "newest": Keyset(_columns["listed_at"], _columns["id"], is_descending=True),
    "price_asc": Keyset(_columns["price_cents"], _columns["id"]),
    "price_desc": Keyset(_columns["price_cents"], _columns["id"], is_descending=True),
}
TEXT_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "search_query": _columns["search_text"].like(all_(bindparam("search_query", type_=ARRAY(String)))),
    "type": _columns["type"].in_(bindparam("type")),
    "make": _columns["make_key"].in_(bindparam("make")),
    "year_min": _columns["year"] >= bindparam("year_min"),
    "year_max": _columns["year"] <= bindparam("year_max"),
}
CONDITIONS = TEXT_CONDITIONS | {
    "price_min_cents": listed.price_cents >= bindparam("price_min_cents"),
    "price_max_cents": listed.price_cents <= bindparam("price_max_cents"),
    "mileage_max": listed.mileage <= bindparam("mileage_max"),
}


async def search_vehicles(pool: GuestPool, query: VehicleQuery) -> VehiclePage:
    rows = await _fetch_rows(pool, query)
    corrected_query = None
    if not rows and query.search_query and (corrected_query := await correct_search_query(pool, query.search_query)):
        rows = await _fetch_rows(pool, query.model_copy(update={"search_query": corrected_query}))
    return VehiclePage(
        items=[dict(zip(SUMMARY_FIELDS, row, strict=False)) for row in rows[: query.limit]],
        next_cursor=KEYSETS[query.sort].build_next_cursor(rows, query),
        total_count=rows[0].total_count if rows else 0,
        corrected_query=corrected_query,
    )


async def _fetch_rows(pool: GuestPool, query: VehicleQuery) -> Sequence[Any]:
    values = _build_condition_values(query)
    build_statement = _build_search_statement if "search_query" in values else _build_list_statement
    statement = build_statement(tuple(values), query.sort, has_cursor=bool(query.cursor))
    parameters = values | KEYSETS[query.sort].build_parameters(query) | {"count_limit": MAX_TOTAL_COUNT}
    return await pool.fetch_rows(statement, parameters)


def build_term_patterns(search_query: str) -> list[str]:
    return [f"%{build_search_key(term)}%" for term in search_query.split()]


def _build_condition_values(query: VehicleQuery) -> dict[str, Any]:
    """Return the bound value of each criterion that is set."""
    values = {name: getattr(query, name) for name in CONDITIONS}
    values["search_query"] = build_term_patterns(query.search_query)
    values["make"] = [build_search_key(make) for make in query.make]
    return {name: value for name, value in values.items() if value not in (None, [])}


@lru_cache(maxsize=256)
def _build_list_statement(names: tuple[str, ...], sort: VehicleSort, *, has_cursor: bool) -> AnySelect:
    conditions = [CONDITIONS[name] for name in names]
    total_count: ColumnElement[Any] = null()
    if not has_cursor:
        total_count = _build_capped_count(*conditions)
        # When nothing matches, a scan in sort order would read the whole inventory.
        conditions.append(total_count > 0)
    statement: AnySelect = Select(*SELECT_SUMMARIES.selected_columns, total_count.label("total_count"))
    return KEYSETS[sort].build_statement(statement.where(*conditions), has_cursor=has_cursor)


@lru_cache(maxsize=256)
def _build_search_statement(names: tuple[str, ...], sort: VehicleSort, *, has_cursor: bool) -> AnySelect:
    """Count the matches through their distinct texts, which are far fewer than the vehicles.

    Few matches are all read and sorted. With many, a scan in sort order soon fills the page.
    """
    text_conditions = [CONDITIONS[name] for name in names if name in TEXT_CONDITIONS]
    range_conditions = [CONDITIONS[name] for name in names if name not in TEXT_CONDITIONS]
    search_texts = select(VehicleSearchText.search_text).where(*text_conditions).cte("search_texts")
    index_conditions = [listed.search_text.in_(search_texts.select()), *range_conditions]
    if "make" in names:
        # Two makes can share a text, because it does not mark where the model starts.
        index_conditions.append(_hide_from_planner(CONDITIONS["make"]))
    match_count = _build_capped_count(*index_conditions)

    # The limit keeps the planner from making this a scan in sort order too.
    few_matches = SELECT_SUMMARIES.where(match_count < COUNT_LIMIT, *index_conditions).limit(COUNT_LIMIT)
    scan_conditions = [_hide_from_planner(*text_conditions), *range_conditions]
    many_matches = SELECT_SUMMARIES.where(match_count == COUNT_LIMIT, *scan_conditions)
    matches = union_all(few_matches, KEYSETS[sort].build_statement(many_matches, has_cursor=has_cursor)).subquery()
    total_count = null() if has_cursor else match_count
    return KEYSETS[sort].build_statement(Select(*matches.c, total_count.label("total_count")), has_cursor=has_cursor)


def _build_capped_count(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    matches = select(true()).select_from(listed_vehicles_view).where(*conditions).limit(COUNT_LIMIT)
    totals = select(func.count().label("match_count")).select_from(matches.subquery()).cte("totals")
    return select(totals.c.match_count).scalar_subquery()


def _hide_from_planner(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """The planner takes words, make and type to be independent, and would choose an index for too few rows."""
    return func.coalesce(and_(*conditions), false())
