from uuid import UUID

from kickstand.auth.models import Profile
from kickstand.core.address import Address
from kickstand.core.bill_of_sale import BillOfSale, Party, create_pdf
from kickstand.core.business_days import get_operator_date
from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.offers.actions import check_action_allowed, load_offer_state
from kickstand.offers.lifecycle import get_offer, get_offer_cents
from kickstand.offers.models import OfferKind, OfferRequest
from kickstand.offers.schemas import SellerOfferAction
from kickstand.pricing import calculate_sale_proceeds
from kickstand.vehicles.models import VehicleType
from kickstand.vehicles.text import format_vehicle_title

TERMS = [
    "The seller transfers the vehicle above to the buyer for the price shown, and confirms that they own it and that "
    "it is free of liens other than any listed here.",
    "The seller states that, to the best of their knowledge, any reading shown is the vehicle's actual reading.",
]
UNCOLLECTED_TERM = "This sale takes effect when the vehicle passes inspection and the buyer collects it."


async def render_offer_bill_of_sale(session: DatabaseSession, settings: Settings, offer_id: UUID) -> bytes:
    offer = await get_offer(session, offer_id)
    check_action_allowed(await load_offer_state(session, offer), SellerOfferAction.GET_BILL_OF_SALE)
    seller = await session.get_one(Profile, offer.user_id)
    return await create_pdf(build_bill_of_sale(offer, seller, settings))


def build_bill_of_sale(offer: OfferRequest, seller: Profile, settings: Settings) -> BillOfSale:
    address = offer.pickup_address
    return BillOfSale(
        reference=offer.id.hex[:8].upper(),
        sale_date=get_operator_date(offer.collected_at or get_current_time(), settings),
        seller=Party.from_address(Address(**address)) if address else Party(seller.name or seller.email),
        buyer=Party(settings.operator_name),
        vehicle_rows=_build_vehicle_rows(offer),
        price_lines=_build_price_lines(offer),
        terms=TERMS if offer.collected_at else [*TERMS, UNCOLLECTED_TERM],
    )


def _build_vehicle_rows(offer: OfferRequest) -> list[tuple[str, str]]:
    identifier_label = "Hull number" if offer.type == VehicleType.WATERCRAFT else "VIN"
    rows = [("Year, make and model", format_vehicle_title(offer)), (identifier_label, offer.vin)]
    if offer.mileage is not None:
        rows.append(("Odometer", f"{offer.mileage:,} miles"))
    if offer.engine_hours is not None:
        rows.append(("Engine hours", f"{offer.engine_hours:,}"))
    return rows


def _build_price_lines(offer: OfferRequest) -> list[tuple[str, int]]:
    proceeds = calculate_sale_proceeds(get_offer_cents(offer), offer.lien_payoff_cents)
    lines = [("Purchase price", get_offer_cents(offer))]
    if offer.has_lien:
        lines.append((f"Loan payoff to {offer.lienholder_name or 'the lienholder'}", -offer.lien_payoff_cents))
    if proceeds.shortfall_cents:
        return [*lines, ("Owed by the seller", proceeds.shortfall_cents)]
    total_label = "Trade-in value" if offer.kind == OfferKind.TRADE else "Payable to the seller"
    return [*lines, (total_label, proceeds.seller_payout_cents)]
