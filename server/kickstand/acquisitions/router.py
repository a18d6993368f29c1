from uuid import UUID

from fastapi import APIRouter, Depends

from kickstand.acquisitions import comparables, listings
from kickstand.acquisitions.schemas import OfferComparables, OfferListing
from kickstand.auth.dependencies import CurrentStaff, require_staff
from kickstand.core.dependencies import Context, Session
from kickstand.offers.lifecycle import get_offer

router = APIRouter(prefix="/staff/offers/{offer_id}", tags=["offers"], dependencies=[Depends(require_staff)])


@router.get("/comparables")
async def get_offer_comparables(offer_id: UUID, session: Session) -> OfferComparables:
    return await comparables.find_comparables(session, await get_offer(session, offer_id))


@router.get("/listing", tags=["vehicles"])
async def get_offer_listing(offer_id: UUID, session: Session) -> OfferListing:
    return OfferListing(vehicle_id=await listings.find_listing_id(session, await get_offer(session, offer_id)))


@router.put("/listing", tags=["vehicles"])
async def create_offer_listing(offer_id: UUID, staff: CurrentStaff, context: Context, session: Session) -> OfferListing:
    return OfferListing(vehicle_id=await listings.get_or_create_listing(session, context, offer_id, staff.id))
