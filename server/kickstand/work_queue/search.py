"""One search over orders, offers and vehicles, by any part of a VIN or an email, or by an order number."""

import re
from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy.sql import ColumnElement
from sqlmodel import col, false, select, union_all

from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession
from kickstand.core.models import Record
from kickstand.core.text_search import select_matching_ids
from kickstand.offers.models import OfferRequest
from kickstand.offers.queries import build_offer_summary
from kickstand.orders.models import Order
from kickstand.orders.views import build_order_summary
from kickstand.vehicles.models import Vehicle
from kickstand.vehicles.schemas import VehicleSummary
from kickstand.vehicles.vin import normalize_vin
from kickstand.work_queue.schemas import RecordSearchResults

RecordT = TypeVar("RecordT", bound=Record)

MAX_RESULTS_PER_TYPE = 20
ORDER_NUMBER_PATTERN = re.compile(r"#?\s*(?:KS[\s-]*)?([0-9]{1,9})", re.IGNORECASE)


async def search_records(session: DatabaseSession, search_query: str) -> RecordSearchResults:
    # A query of only hyphens normalises to "", which every VIN contains.
    vin = normalize_vin(search_query) or search_query
    customer_ids = select_matching_ids(Profile, ["email"], [search_query])
    vehicle_ids = select_matching_ids(Vehicle, ["vin"], [vin])
    number_match = ORDER_NUMBER_PATTERN.fullmatch(search_query)

    offer_conditions = [
        col(OfferRequest.id).in_(select_matching_ids(OfferRequest, ["vin"], [vin])),
        col(OfferRequest.user_id).in_(customer_ids),
    ]
    order_conditions = [
        col(Order.number) == int(number_match[1]) if number_match else false(),
        col(Order.vehicle_id).in_(vehicle_ids),
        col(Order.buyer_id).in_(customer_ids),
    ]

    orders = await _list_newest_matches(session, Order, order_conditions)
    offers = await _list_newest_matches(session, OfferRequest, offer_conditions)
    vehicles = await _list_newest_matches(session, Vehicle, [col(Vehicle.id).in_(vehicle_ids)])
    return RecordSearchResults(
        orders=[build_order_summary(order) for order in orders[:MAX_RESULTS_PER_TYPE]],
        offers=[build_offer_summary(offer) for offer in offers[:MAX_RESULTS_PER_TYPE]],
        vehicles=[VehicleSummary.model_validate(vehicle) for vehicle in vehicles[:MAX_RESULTS_PER_TYPE]],
        has_more=max(len(orders), len(offers), len(vehicles)) > MAX_RESULTS_PER_TYPE,
    )


async def _list_newest_matches(
    session: DatabaseSession, model: type[RecordT], conditions: Sequence[ColumnElement[bool]]
) -> Sequence[RecordT]:
    """Return the newest rows that meet any condition. In a UNION each one uses its own index, which an OR prevents."""
    # The extra row shows whether there are more.
    row_limit = MAX_RESULTS_PER_TYPE + 1
    newest_first = col(model.created_at).desc()
    id_statements = [
        select(model.id).where(condition).order_by(newest_first).limit(row_limit) for condition in conditions
    ]
    statement = select(model).where(col(model.id).in_(union_all(*id_statements)))
    return (await session.exec(statement.order_by(newest_first).limit(row_limit))).all()
