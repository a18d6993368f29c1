"""The limits of the money-back guarantee. Both include their last value."""

from datetime import datetime, timedelta

from kickstand.core.errors import InvalidFieldError
from kickstand.core.settings import Settings
from kickstand.orders.models import Order
from kickstand.orders.schemas import OrderGuarantee, ReadingUnit


def get_reading_unit(order: Order) -> ReadingUnit:
    has_only_engine_hours = order.vehicle["mileage"] is None and order.vehicle["engine_hours"] is not None
    return ReadingUnit.ENGINE_HOURS if has_only_engine_hours else ReadingUnit.MILES


def build_guarantee(order: Order, settings: Settings) -> OrderGuarantee | None:
    if order.delivered_at is None or order.delivery_reading is None:
        return None
    is_in_miles = get_reading_unit(order) == ReadingUnit.MILES
    allowance = settings.guarantee_miles if is_in_miles else settings.guarantee_engine_hours
    return OrderGuarantee(
        ends_at=order.delivered_at + timedelta(days=settings.guarantee_days),
        delivery_reading=order.delivery_reading,
        max_reading=order.delivery_reading + allowance,
    )


def is_guarantee_open(order: Order, settings: Settings, now: datetime) -> bool:
    guarantee = build_guarantee(order, settings)
    return guarantee is not None and now <= guarantee.ends_at


def check_reading_covered(order: Order, settings: Settings, reading: int) -> None:
    guarantee = build_guarantee(order, settings)
    if guarantee is None:
        raise ValueError(f"order_id={order.id} in status '{order.status}' has no delivery")
    if reading < guarantee.delivery_reading:
        message = f"reading={reading} is below delivery_reading={guarantee.delivery_reading}"
        raise InvalidFieldError("reading", "reading_below_delivery", message)
    if reading > guarantee.max_reading:
        message = f"reading={reading} is above max_reading={guarantee.max_reading}"
        raise InvalidFieldError("reading", "reading_above_guarantee", message)
