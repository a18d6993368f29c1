"""Turning a purchased or traded vehicle into a draft listing."""

from uuid import UUID

from sqlmodel import and_, col, exists, select

from kickstand.acquisitions.comparables import OFFER_TO_RETAIL_RATIO, round_to_hundred_dollars
from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError
from kickstand.core.schemas import MAX_AMOUNT_CENTS
from kickstand.media.copying import copy_images
from kickstand.media.models import MediaPurpose
from kickstand.offers.lifecycle import get_offer, get_offer_cents, publish_offer_change
from kickstand.offers.models import OfferRequest
from kickstand.vehicles.inventory import create_vehicle
from kickstand.vehicles.models import IN_STOCK_STATUSES, Vehicle
from kickstand.vehicles.schemas import VehicleCreate, VehicleDescriptionInput

# Matching by VIN also finds a vehicle that staff typed in or imported. An earlier sale of the VIN does not count.
IS_LISTING_OF_OFFER = and_(
    Vehicle.vin == OfferRequest.vin,
    col(Vehicle.status).in_(IN_STOCK_STATUSES) | (col(Vehicle.created_at) >= OfferRequest.created_at),
)
IS_AWAITING_LISTING = and_(col(OfferRequest.collected_at).is_not(None), ~exists().where(IS_LISTING_OF_OFFER))


async def find_listing_id(session: DatabaseSession, offer: OfferRequest) -> UUID | None:
    statement = select(Vehicle.id).join(OfferRequest, IS_LISTING_OF_OFFER).where(OfferRequest.id == offer.id)
    return (await session.exec(statement.order_by(col(Vehicle.created_at).desc()))).first()


async def get_or_create_listing(session: DatabaseSession, context: AppContext, offer_id: UUID, staff_id: UUID) -> UUID:
    """Return the id of the offer's vehicle in the inventory. The lock on the offer makes a repeated request safe."""
    offer = await get_offer(session, offer_id, for_update=True)
    if offer.collected_at is None:
        raise ConflictError("vehicle_not_collected", f"offer_id={offer_id} has no collected_at")
    if vehicle_id := await find_listing_id(session, offer):
        return vehicle_id

    draft = VehicleCreate(
        **offer.model_dump(include=set(VehicleDescriptionInput.model_fields)),
        price_cents=_suggest_price_cents(get_offer_cents(offer)),
        photo_keys=await copy_images(
            session, context, offer.photo_keys, owner_id=staff_id, purpose=MediaPurpose.VEHICLE_PHOTO
        ),
    )
    vehicle = await create_vehicle(session, draft)
    await publish_offer_change(session, offer)
    return vehicle.id


def _suggest_price_cents(offer_cents: int) -> int:
    retail_cents = round_to_hundred_dollars(offer_cents / OFFER_TO_RETAIL_RATIO)
    return min(max(retail_cents, offer_cents), MAX_AMOUNT_CENTS)
