"""The public vehicle list."""

import re

from sqlalchemy import ColumnElement
from sqlmodel import func, select
from sqlmodel.sql.expression import Select

from kickstand.core.database import DatabaseSession
from kickstand.core.pagination import Keyset, fetch_page
from kickstand.vehicles.models import listed_vehicles_view
from kickstand.vehicles.schemas import VehiclePage, VehicleQuery, VehicleSort, VehicleSummary

MAX_TOTAL_COUNT = 1_000

listed = listed_vehicles_view.c

KEYSETS = {
    VehicleSort.NEWEST: Keyset(listed.listed_at, listed.id, is_descending=True),
    VehicleSort.PRICE_ASC: Keyset(listed.price_cents, listed.id),
    VehicleSort.PRICE_DESC: Keyset(listed.price_cents, listed.id, is_descending=True),
}
SELECT_SUMMARIES: Select[*tuple[object, ...]] = Select(*(listed[name] for name in VehicleSummary.model_fields))


def build_search_key(text: str) -> str:
    """Apply the normalisation of the `make_key` and `search_text` columns."""
    return re.sub("[^a-z0-9]", "", text.lower())


def build_text_conditions(search_text: ColumnElement[str], search_query: str) -> list[ColumnElement[bool]]:
    return [search_text.like(f"%{build_search_key(term)}%") for term in search_query.split()]


def build_filter_conditions(query: VehicleQuery) -> list[ColumnElement[bool]]:
    conditions = build_text_conditions(listed.search_text, query.search_query)
    if query.type:
        conditions.append(listed.type.in_(query.type))
    if query.make:
        conditions.append(listed.make_key.in_([build_search_key(make) for make in query.make]))
    if query.year_min is not None:
        conditions.append(listed.year >= query.year_min)
    if query.year_max is not None:
        conditions.append(listed.year <= query.year_max)
    if query.price_min_cents is not None:
        conditions.append(listed.price_cents >= query.price_min_cents)
    if query.price_max_cents is not None:
        conditions.append(listed.price_cents <= query.price_max_cents)
    if query.mileage_max is not None:
        conditions.append(listed.mileage <= query.mileage_max)
    return conditions


async def search_vehicles(session: DatabaseSession, query: VehicleQuery) -> VehiclePage:
    conditions = build_filter_conditions(query)
    statement = SELECT_SUMMARIES.where(*conditions)
    page = await fetch_page(session, statement, KEYSETS[query.sort], query, VehicleSummary.model_validate)

    total_count = None
    if not query.cursor:
        total_count = await _count_matches(session, conditions) if page.next_cursor else len(page.items)
    return VehiclePage(items=page.items, next_cursor=page.next_cursor, total_count=total_count)


async def list_makes(session: DatabaseSession) -> list[str]:
    """Return the most common spelling of each make that is in stock."""
    statement = select(func.mode().within_group(listed.make)).group_by(listed.make_key).order_by(listed.make_key)
    return list(await session.exec(statement))


async def _count_matches(session: DatabaseSession, conditions: list[ColumnElement[bool]]) -> int:
    matches = select(listed.id).where(*conditions).limit(MAX_TOTAL_COUNT).subquery()
    return (await session.exec(select(func.count()).select_from(matches))).one()
