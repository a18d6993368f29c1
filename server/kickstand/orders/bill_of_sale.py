"""The generated bill of sale of an order."""

from kickstand.core.address import Address
from kickstand.core.bill_of_sale import BillOfSale, Party, create_pdf
from kickstand.core.business_days import get_operator_date
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import NotFoundError
from kickstand.core.formatting import format_cents
from kickstand.core.settings import Settings
from kickstand.offers.trades import TradeIn, get_trade
from kickstand.orders.guarantee import get_reading_unit
from kickstand.orders.models import Order, OrderStatus
from kickstand.orders.schemas import ReadingUnit
from kickstand.orders.service import format_order_number, format_order_title
from kickstand.vehicles.text import format_vehicle_title

STATUSES_WITHOUT_BILL_OF_SALE = {OrderStatus.PENDING_PAYMENT, OrderStatus.PAID, OrderStatus.CANCELLED}


def has_bill_of_sale(order: Order) -> bool:
    return order.status not in STATUSES_WITHOUT_BILL_OF_SALE and order.address is not None


async def create_bill_of_sale(session: DatabaseSession, settings: Settings, order: Order) -> bytes:
    if not has_bill_of_sale(order):
        raise NotFoundError("document_not_found", f"order_id={order.id} in status '{order.status}' has no bill of sale")
    trade = await get_trade(session, order.trade_offer_id) if order.trade_offer_id else None
    return await create_pdf(build_bill_of_sale(settings, order, trade))


def build_bill_of_sale(settings: Settings, order: Order, trade: TradeIn | None) -> BillOfSale:
    if get_reading_unit(order) == ReadingUnit.MILES:
        reading_label, listed_reading = "Odometer (miles)", order.vehicle["mileage"]
        allowance = f"{settings.guarantee_miles} miles"
    else:
        reading_label, listed_reading = "Engine hours", order.vehicle["engine_hours"]
        allowance = f"{settings.guarantee_engine_hours} engine hours"
    reading = listed_reading if order.delivery_reading is None else order.delivery_reading

    vehicle_rows = [
        ("Vehicle", format_order_title(order)),
        ("VIN or hull number", order.vehicle["vin"]),
        (reading_label, "Recorded at delivery" if reading is None else f"{reading:,}"),
    ]
    if trade:
        vehicle_rows += [("Trade-in", format_vehicle_title(trade)), ("Trade-in VIN", trade.vin)]
    trade_lines = [("Trade credit", -order.trade_credit_cents), ("Negative equity", order.negative_equity_cents)]

    return BillOfSale(
        reference=format_order_number(order),
        sale_date=get_operator_date(order.created_at, settings),
        seller=Party(settings.operator_name),
        buyer=Party.from_address(Address.model_validate(order.address)),
        vehicle_rows=vehicle_rows,
        price_lines=[
            ("Price", order.price_cents),
            *((label, amount_cents) for label, amount_cents in trade_lines if amount_cents),
            ("Fees", order.fees_cents),
            ("Delivery", order.delivery_cents),
            ("Amount due", order.due_cents),
        ],
        terms=[
            "The seller transfers the vehicle to the buyer on delivery, once the amount due is paid in full.",
            f"The buyer may return it within {settings.guarantee_days} days and {allowance} of delivery for a refund.",
            *(_build_trade_terms(order, trade) if trade else []),
            "Sales tax, title and registration are paid to the buyer's state and are not included.",
        ],
    )


def _build_trade_terms(order: Order, trade: TradeIn) -> list[str]:
    """State the amounts that the trade credit nets out. Most states need the trade-in's value to assess sales tax."""
    terms = [f"The buyer transfers the trade-in to the seller for {format_cents(trade.offer_cents)}."]
    if trade.lien_payoff_cents:
        terms.append(f"The seller pays {format_cents(trade.lien_payoff_cents)} to the trade-in's lienholder.")
    if order.excess_payout_cents:
        terms.append(f"The seller pays the remaining {format_cents(order.excess_payout_cents)} to the buyer.")
    return terms
