"""The public vehicle list. Building a statement costs more than running it, so each shape is built once."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, String, all_, any_, bindparam, null, true
from sqlmodel import col, func, select
from sqlmodel.sql.expression import Select

from kickstand.core.guest_pool import GuestPool
from kickstand.core.pagination import AnySelect, Keyset
from kickstand.vehicles.models import VehicleSearchText, listed_vehicles_view
from kickstand.vehicles.schemas import VehiclePage, VehicleQuery, VehicleSort, VehicleSummary
from kickstand.vehicles.spelling import build_search_key, correct_search_query

MAX_TOTAL_COUNT = 1_000
MAX_SEARCH_TEXT_COUNT = 250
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
ALL_TERM_PATTERNS = all_(bindparam("term_patterns", type_=ARRAY(String)))
CONDITIONS = FILTER_CONDITIONS | {
    "search_texts": listed.search_text == any_(bindparam("search_texts", type_=ARRAY(String))),
    "term_patterns": listed.search_text.like(ALL_TERM_PATTERNS),
}
SELECT_SEARCH_TEXTS = (
    select(VehicleSearchText.search_text)
    .where(col(VehicleSearchText.search_text).like(ALL_TERM_PATTERNS))
    .limit(MAX_SEARCH_TEXT_COUNT + 1)
)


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
    values = _build_filter_values(query) | await _fetch_search_values(pool, query.search_query)
    statement = _build_statement(tuple(values), query.sort, has_cursor=bool(query.cursor))
    parameters = values | KEYSETS[query.sort].build_parameters(query) | {"count_limit": MAX_TOTAL_COUNT}
    return await pool.fetch_rows(statement, parameters)


def build_term_patterns(search_query: str) -> list[str]:
    return [f"%{build_search_key(term)}%" for term in search_query.split()]


def _build_filter_values(query: VehicleQuery) -> dict[str, Any]:
    """Return the bound value of each filter that is set."""
    values = {name: getattr(query, name) for name in FILTER_CONDITIONS}
    values["make"] = [build_search_key(make) for make in query.make]
    return {name: value for name, value in values.items() if value not in (None, [])}


async def _fetch_search_values(pool: GuestPool, search_query: str) -> dict[str, Any]:
    """Return the bound value of the text condition.

    The texts that match are far fewer than the vehicles, and have an index and exact statistics. Terms that match
    many texts also match many vehicles, so a scan with their patterns soon fills the page.
    """
    if not search_query:
        return {}
    patterns = {"term_patterns": build_term_patterns(search_query)}
    search_texts = [search_text for (search_text,) in await pool.fetch_rows(SELECT_SEARCH_TEXTS, patterns)]
    return patterns if len(search_texts) > MAX_SEARCH_TEXT_COUNT else {"search_texts": search_texts}


@lru_cache(maxsize=256)
def _build_statement(value_names: tuple[str, ...], sort: VehicleSort, *, has_cursor: bool) -> AnySelect:
    conditions = [CONDITIONS[name] for name in value_names]
    total_count: ColumnElement[Any] = null()
    if not has_cursor:
        matches = select(true()).select_from(listed_vehicles_view).where(*conditions).limit(bindparam("count_limit"))
        totals = select(func.count()).select_from(matches.subquery()).cte("totals")
        total_count = select(*totals.c).scalar_subquery()
        # When nothing matches, a scan in sort order would read the whole inventory.
        conditions.append(total_count > 0)
    statement: AnySelect = Select(*(listed[name] for name in SUMMARY_FIELDS), total_count.label("total_count"))
    return KEYSETS[sort].build_statement(statement.where(*conditions), has_cursor=has_cursor)
