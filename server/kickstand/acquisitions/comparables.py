"""Past offers and sales of similar vehicles, and the offer that they suggest."""

from datetime import timedelta
from statistics import median

from sqlalchemy.sql import ColumnElement
from sqlmodel import col, func, or_, select

from kickstand.acquisitions.schemas import Comparable, ComparableKind, ComparableScope, OfferComparables, OfferEstimate
from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.offers.lifecycle import get_effective_status, get_offer_cents
from kickstand.offers.models import OfferRequest, OfferStatus
from kickstand.orders.models import Order, OrderStatus
from kickstand.vehicles.models import Vehicle, VehicleDescription

MAX_AGE = timedelta(days=730)
MAX_YEAR_DIFFERENCE = 3
MAX_RECORDS_PER_TYPE = 4
# An offer is a wholesale amount and a sale a retail one. This ratio converts between them.
OFFER_TO_RETAIL_RATIO = 0.8
TOLERANCE_BY_SCOPE = {ComparableScope.MODEL: 0.25, ComparableScope.MAKE: 0.5}

UNSOLD_ORDER_STATUSES = [OrderStatus.PENDING_PAYMENT, OrderStatus.CANCELLED, OrderStatus.REFUNDED]
KIND_BY_OFFER_STATUS = {
    OfferStatus.OFFERED: ComparableKind.OPEN_OFFER,
    OfferStatus.ACCEPTED: ComparableKind.ACCEPTED_OFFER,
    OfferStatus.INSPECTING: ComparableKind.ACCEPTED_OFFER,
    OfferStatus.APPLIED: ComparableKind.ACCEPTED_OFFER,
    OfferStatus.PAID: ComparableKind.ACCEPTED_OFFER,
    OfferStatus.DECLINED: ComparableKind.UNACCEPTED_OFFER,
    OfferStatus.EXPIRED: ComparableKind.UNACCEPTED_OFFER,
}


async def find_comparables(session: DatabaseSession, offer: OfferRequest) -> OfferComparables:
    """Return records of the same model, or of the same make and type when the model has none."""
    for scope in [ComparableScope.MODEL, ComparableScope.MAKE]:
        items = [*await _list_past_offers(session, offer, scope), *await _list_past_sales(session, offer, scope)]
        if items:
            return OfferComparables(scope=scope, items=items, estimate=_estimate_offer(items, scope))
    return OfferComparables(scope=ComparableScope.MAKE, items=[], estimate=None)


def round_to_hundred_dollars(amount_cents: float) -> int:
    return int(round(amount_cents, -4))


async def _list_past_offers(session: DatabaseSession, offer: OfferRequest, scope: ComparableScope) -> list[Comparable]:
    statement = (
        select(OfferRequest)
        .where(*_build_similarity_conditions(OfferRequest, offer, scope))
        .where(OfferRequest.id != offer.id, col(OfferRequest.status).in_(KIND_BY_OFFER_STATUS))
        .where(OfferRequest.created_at > get_current_time() - MAX_AGE)
        .order_by(func.abs(col(OfferRequest.year) - offer.year), col(OfferRequest.created_at).desc())
        .limit(MAX_RECORDS_PER_TYPE)
    )
    return [
        Comparable(
            **past_offer.model_dump(exclude={"kind"}),
            kind=KIND_BY_OFFER_STATUS[get_effective_status(past_offer)],
            amount_cents=get_offer_cents(past_offer),
        )
        for past_offer in await session.exec(statement)
    ]


async def _list_past_sales(session: DatabaseSession, offer: OfferRequest, scope: ComparableScope) -> list[Comparable]:
    statement = (
        select(Order, Vehicle)
        .join(Vehicle)
        .where(*_build_similarity_conditions(Vehicle, offer, scope))
        .where(col(Order.status).not_in(UNSOLD_ORDER_STATUSES), Order.created_at > get_current_time() - MAX_AGE)
        .order_by(func.abs(col(Vehicle.year) - offer.year), col(Order.created_at).desc())
        .limit(MAX_RECORDS_PER_TYPE)
    )
    return [
        Comparable(
            **vehicle.model_dump(exclude={"id", "created_at"}),
            id=order.id,
            created_at=order.created_at,
            kind=ComparableKind.SALE,
            amount_cents=order.price_cents,
        )
        for order, vehicle in await session.exec(statement)
    ]


def _build_similarity_conditions(
    table: type[VehicleDescription], offer: OfferRequest, scope: ComparableScope
) -> list[ColumnElement[bool]]:
    conditions = [
        col(table.type) == offer.type,
        col(table.year).between(offer.year - MAX_YEAR_DIFFERENCE, offer.year + MAX_YEAR_DIFFERENCE),
        _normalize_name(table.make) == _normalize_name(offer.make),
    ]
    if scope == ComparableScope.MODEL:
        past_model, model = _normalize_name(table.model), _normalize_name(offer.model)
        conditions.append(or_(_build_trim_condition(past_model, model), _build_trim_condition(model, past_model)))
    return conditions


def _build_trim_condition(name: ColumnElement[str], base_name: ColumnElement[str]) -> ColumnElement[bool]:
    """A trim level extends the base name, as in "Ninja 400 ABS". More digits make another model: "R1" and "R125"."""
    return name.regexp_match(func.concat("^", base_name, "($|[a-z])"))


def _normalize_name(name: str) -> ColumnElement[str]:
    return func.regexp_replace(func.lower(name), "[^a-z0-9]", "", "g")


def _estimate_offer(items: list[Comparable], scope: ComparableScope) -> OfferEstimate:
    typical_cents = median(
        item.amount_cents * (OFFER_TO_RETAIL_RATIO if item.kind == ComparableKind.SALE else 1) for item in items
    )
    tolerance = TOLERANCE_BY_SCOPE[scope]
    return OfferEstimate(
        typical_cents=round_to_hundred_dollars(typical_cents),
        min_cents=round_to_hundred_dollars(typical_cents * (1 - tolerance)),
        max_cents=round_to_hundred_dollars(typical_cents * (1 + tolerance)),
    )
