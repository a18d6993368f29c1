"""The public vehicle list. Building a statement costs more than running it, so each shape is built once."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Integer, String, all_, bindparam, column, null, true
from sqlmodel import func, select
from sqlmodel.sql.expression import Select

from kickstand.core.guest_pool import GuestPool
from kickstand.core.pagination import AnySelect, Keyset
from kickstand.vehicles.models import VehicleSearchText, listed_vehicles_view
from kickstand.vehicles.schemas import VehiclePage, VehicleQuery, VehicleSort, VehicleSummary
from kickstand.vehicles.spelling import build_search_key, correct_search_query

MAX_TOTAL_COUNT = 1_000
SUMMARY_FIELDS = list(VehicleSummary.model_fields)

listed = listed_vehicles_view.c
# These name no table, so they also apply to a subquery and to `vehicle_search_texts`.
_unqualified = {source.name: column(source.name, source.type) for source in listed}

KEYSETS: dict[VehicleSort, Keyset] = {
    "newest": Keyset(_unqualified["listed_at"], _unqualified["id"], is_descending=True),
    "price_asc": Keyset(_unqualified["price_cents"], _unqualified["id"]),
    "price_desc": Keyset(_unqualified["price_cents"], _unqualified["id"], is_descending=True),
}
# The conditions on the columns that `vehicle_search_texts` has too.
MODEL_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "search_query": _unqualified["search_text"].like(all_(bindparam("search_query", type_=ARRAY(String)))),
    "type": _unqualified["type"].in_(bindparam("type")),
    "make": _unqualified["make_key"].in_(bindparam("make")),
    "year_min": _unqualified["year"] >= bindparam("year_min"),
    "year_max": _unqualified["year"] <= bindparam("year_max"),
}
# The best index depends on the number of rows in a range, which a generic plan cannot see in a parameter.
CONDITIONS = MODEL_CONDITIONS | {
    "price_min_cents": listed.price_cents >= bindparam("price_min_cents", literal_execute=True),
    "price_max_cents": listed.price_cents <= bindparam("price_max_cents", literal_execute=True),
    "mileage_max": listed.mileage <= bindparam("mileage_max", literal_execute=True),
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
    build_statement = _build_search_statement if _is_model_search(query) else _build_list_statement
    keyset = KEYSETS[query.sort]
    statement = build_statement(tuple(values), keyset, has_cursor=bool(query.cursor))
    parameters = values | keyset.build_parameters(query) | {"count_limit": MAX_TOTAL_COUNT}
    return await pool.fetch_rows(statement, parameters)


def build_term_patterns(search_query: str) -> list[str]:
    return [f"%{build_search_key(term)}%" for term in search_query.split()]


def _is_model_search(query: VehicleQuery) -> bool:
    """Return False if one index lists the candidates in sort order, as it does for all vehicles and for one type."""
    return bool(query.search_query or query.make or query.year_min or query.year_max or len(query.type) > 1)


def _build_condition_values(query: VehicleQuery) -> dict[str, Any]:
    """Return the bound value of each criterion that is set."""
    values = {name: getattr(query, name) for name in CONDITIONS}
    values["search_query"] = build_term_patterns(query.search_query)
    values["make"] = [build_search_key(make) for make in query.make]
    return {name: value for name, value in values.items() if value not in (None, [])}


@lru_cache(maxsize=256)
def _build_list_statement(condition_names: tuple[str, ...], keyset: Keyset, *, has_cursor: bool) -> AnySelect:
    conditions = [CONDITIONS[name] for name in condition_names]
    total_count = null() if has_cursor else _build_capped_count(conditions)
    if not has_cursor:
        # When nothing matches, a scan in sort order would read the whole inventory.
        conditions.append(total_count > 0)
    statement = keyset.build_statement(_select_summaries(total_count).where(*conditions), has_cursor=has_cursor)
    # A literal limit shows the planner how early a scan in sort order ends.
    return statement.limit(bindparam("row_limit", type_=Integer, literal_execute=True))


@lru_cache(maxsize=256)
def _build_search_statement(condition_names: tuple[str, ...], keyset: Keyset, *, has_cursor: bool) -> AnySelect:
    """Find the matching texts, which are far fewer than the vehicles, and merge a page of index entries from each."""
    texts = (
        select(VehicleSearchText.search_text, VehicleSearchText.make_key)
        .where(*(CONDITIONS[name] for name in condition_names if name in MODEL_CONDITIONS))
        .cte("texts")
    )
    vehicle_conditions = [
        listed.search_text == texts.c.search_text,
        listed.make_key == texts.c.make_key,
        *(CONDITIONS[name] for name in condition_names if name not in MODEL_CONDITIONS),
    ]
    sort_keys: AnySelect = Select(*keyset.columns).where(*vehicle_conditions).correlate(texts)
    text_page = keyset.build_statement(sort_keys, has_cursor=has_cursor).lateral("text_page")
    page_ids = keyset.build_statement(select(text_page.c.id).join_from(texts, text_page, true()), has_cursor=False)
    total_count = null() if has_cursor else _build_capped_count(vehicle_conditions)
    return keyset.build_statement(_select_summaries(total_count).where(listed.id.in_(page_ids)), has_cursor=False)


def _select_summaries(total_count: ColumnElement[Any]) -> AnySelect:
    return Select(*(listed[name] for name in SUMMARY_FIELDS), total_count.label("total_count"))


def _build_capped_count(conditions: Sequence[ColumnElement[bool]]) -> ColumnElement[Any]:
    matches = select(true()).select_from(listed_vehicles_view).where(*conditions).limit(bindparam("count_limit"))
    totals = select(func.count().label("match_count")).select_from(matches.subquery()).cte("totals")
    return select(totals.c.match_count).scalar_subquery()
