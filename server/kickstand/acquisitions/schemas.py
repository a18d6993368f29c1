from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kickstand.core.schemas import ResponseModel


class ComparableKind(StrEnum):
    OPEN_OFFER = "open_offer"
    ACCEPTED_OFFER = "accepted_offer"
    UNACCEPTED_OFFER = "unaccepted_offer"
    SALE = "sale"


class ComparableScope(StrEnum):
    MODEL = "model"
    MAKE = "make"


class Comparable(ResponseModel):
    id: UUID = Field(description="The id of the order for a sale, and of the offer otherwise.")
    kind: ComparableKind
    created_at: datetime
    year: int
    make: str
    model: str
    mileage: int | None
    engine_hours: int | None
    condition: int
    amount_cents: int


class OfferEstimate(ResponseModel):
    """The app asks for a confirmation when an amount is outside `min_cents` to `max_cents`."""

    typical_cents: int
    min_cents: int
    max_cents: int


class OfferComparables(ResponseModel):
    scope: ComparableScope
    items: list[Comparable]
    estimate: OfferEstimate | None


class OfferListing(ResponseModel):
    vehicle_id: UUID | None = Field(description="Null until the collected vehicle is in the inventory.")
