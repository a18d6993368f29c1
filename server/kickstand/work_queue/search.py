"""One search over orders, offers and vehicles, by any part of a VIN or an email, or by an order number."""

import re

from sqlmodel import col, false, or_, select

from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession
from kickstand.offers.models import OfferRequest
from kickstand.offers.queries import build_offer_summary
from kickstand.orders.models import Order
from kickstand.orders.views import build_order_summary
from kickstand.vehicles.models import Vehicle
from kickstand.vehicles.schemas import VehicleSummary
from kickstand.vehicles.vin import normalize_vin
from kickstand.work_queue.schemas import RecordSearchResults

MAX_RESULTS_PER_TYPE = 20
ORDER_NUMBER_PATTERN = re.compile(r"#?\s*(?:KS[\s-]*)?([0-9]{1,9})", re.IGNORECASE)


async def search_records(session: DatabaseSession, search_query: str) -> RecordSearchResults:
    # A query of only hyphens normalises to "", which every VIN contains.
    vin = normalize_vin(search_query) or search_query
    customer_ids = select(Profile.id).where(col(Profile.email).icontains(search_query, autoescape=True))
    number_match = ORDER_NUMBER_PATTERN.fullmatch(search_query)

    is_matching_vehicle = col(Vehicle.vin).contains(vin, autoescape=True)
    is_matching_offer = or_(
        col(OfferRequest.vin).contains(vin, autoescape=True), col(OfferRequest.user_id).in_(customer_ids)
    )
    is_matching_order = or_(
        col(Order.number) == int(number_match[1]) if number_match else false(),
        col(Order.vehicle_id).in_(select(Vehicle.id).where(is_matching_vehicle)),
        col(Order.buyer_id).in_(customer_ids),
    )

    row_limit = MAX_RESULTS_PER_TYPE + 1
    select_orders = select(Order).where(is_matching_order).order_by(col(Order.created_at).desc())
    select_offers = select(OfferRequest).where(is_matching_offer).order_by(col(OfferRequest.created_at).desc())
    select_vehicles = select(Vehicle).where(is_matching_vehicle).order_by(col(Vehicle.created_at).desc())
    orders = (await session.exec(select_orders.limit(row_limit))).all()
    offers = (await session.exec(select_offers.limit(row_limit))).all()
    vehicles = (await session.exec(select_vehicles.limit(row_limit))).all()
    return RecordSearchResults(
        orders=[build_order_summary(order) for order in orders[:MAX_RESULTS_PER_TYPE]],
        offers=[build_offer_summary(offer) for offer in offers[:MAX_RESULTS_PER_TYPE]],
        vehicles=[VehicleSummary.model_validate(vehicle) for vehicle in vehicles[:MAX_RESULTS_PER_TYPE]],
        has_more=row_limit in {len(orders), len(offers), len(vehicles)},
    )
