"""The order or offer that a thread is about."""

from typing import Any

from kickstand.offers.models import OfferRequest
from kickstand.orders.models import Order


def format_subject_title(subject: Order | OfferRequest) -> str:
    vehicle = _get_vehicle_fields(subject)
    return f"{vehicle['year']} {vehicle['make']} {vehicle['model']}"


def get_subject_photo_key(subject: Order | OfferRequest) -> str | None:
    return next(iter(_get_vehicle_fields(subject)["photo_keys"]), None)


def _get_vehicle_fields(subject: Order | OfferRequest) -> dict[str, Any]:
    return subject.vehicle if isinstance(subject, Order) else dict(subject)
