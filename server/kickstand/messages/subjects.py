"""The order or offer that a thread is about."""

from kickstand.offers.models import OfferRequest
from kickstand.orders.models import Order
from kickstand.orders.schemas import OrderVehicle
from kickstand.vehicles.text import format_vehicle_title


def format_subject_title(subject: Order | OfferRequest) -> str:
    return format_vehicle_title(_get_vehicle(subject))


def get_subject_photo_key(subject: Order | OfferRequest) -> str | None:
    return next(iter(_get_vehicle(subject).photo_keys), None)


def _get_vehicle(subject: Order | OfferRequest) -> OrderVehicle | OfferRequest:
    return OrderVehicle.model_validate(subject.vehicle) if isinstance(subject, Order) else subject
