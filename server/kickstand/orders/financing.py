"""Financing a purchase: the amount to apply for, the buyer's choice of quote and the lender's decision."""

from uuid import UUID

from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError, InvalidFieldError
from kickstand.core.formatting import format_cents
from kickstand.core.settings import Settings
from kickstand.financing.applications import submit_application
from kickstand.financing.quotes import approve_quote, decline_quote
from kickstand.financing.schemas import ApplicationDetail
from kickstand.notifications.events import EventTopic, publish_event
from kickstand.notifications.models import TargetType
from kickstand.notifications.service import notify_user
from kickstand.orders.actions import check_buyer_action
from kickstand.orders.balance import attach_finance_quote, detach_declined_quote
from kickstand.orders.checkout import preview_order
from kickstand.orders.financing_queue import get_loan_order_id
from kickstand.orders.financing_schemas import FinanceApplicationCreate
from kickstand.orders.lifecycle import record_event
from kickstand.orders.models import Order, OrderEventKind, OrderStatus
from kickstand.orders.schemas import OrderAction, OrderPreviewRequest
from kickstand.orders.service import format_order_number, format_order_title, get_order, lock_order
from kickstand.orders.state import load_order_state


async def apply_for_financing(
    session: DatabaseSession, context: AppContext, user_id: UUID, request: FinanceApplicationCreate
) -> ApplicationDetail:
    """Apply for the amount due, which the server calculates. An application reserves nothing."""
    if request.order_id:
        order = await get_order(session, request.order_id)
        check_buyer_action(await load_order_state(session, order), context.settings, OrderAction.SELECT_FINANCING)
        due_cents, vin = order.due_cents, order.vehicle["vin"]
    elif request.vehicle_id:
        purchase = OrderPreviewRequest(vehicle_id=request.vehicle_id, trade_offer_id=request.trade_offer_id)
        preview = await preview_order(session, context.settings, purchase)
        due_cents, vin = preview.price.due_cents, preview.vehicle.vin
    else:
        raise InvalidFieldError("vehicle_id", "missing", "vehicle_id or order_id is required")

    if due_cents == 0:
        raise ConflictError("nothing_to_finance", "due_cents is 0, because the trade credit covers the price")
    return await submit_application(session, context.providers.lenders, user_id, request, due_cents, vin)


async def select_finance_quote(session: DatabaseSession, settings: Settings, order_id: UUID, quote_id: UUID) -> Order:
    async with lock_order(session, order_id) as order:
        # A repeated request finds its quote attached and changes nothing.
        if order.finance_quote_id != quote_id or order.status == OrderStatus.CANCELLED:
            check_buyer_action(await load_order_state(session, order), settings, OrderAction.SELECT_FINANCING)
            await attach_finance_quote(session, settings, order, quote_id)
    return order


async def approve_loan(session: DatabaseSession, quote_id: UUID, staff_id: UUID) -> None:
    async with lock_order(session, await get_loan_order_id(session, quote_id)) as order:
        _check_quote_attached(order, quote_id)
        quote = await approve_quote(session, quote_id, staff_id)
        await record_event(session, order, OrderEventKind.FINANCING_APPROVED)
        body = (
            f"{quote.lender_label} approved {format_cents(quote.amount_financed_cents)} for your "
            f"{format_order_title(order)}. We'll arrange delivery once the lender sends the money."
        )
        await _notify_decision(session, order, quote.application_id, "Your loan is approved", body)


async def decline_loan(session: DatabaseSession, quote_id: UUID, staff_id: UUID, reasons: list[str]) -> None:
    async with lock_order(session, await get_loan_order_id(session, quote_id)) as order:
        _check_quote_attached(order, quote_id)
        quote = await decline_quote(session, quote_id, staff_id, reasons)
        await detach_declined_quote(session, order)
        paragraphs = [
            f"{quote.lender_label} declined the loan for the {format_order_title(order)}. Its reasons:",
            "\n".join(f"• {reason}" for reason in reasons),
        ]
        if order.status == OrderStatus.PENDING_PAYMENT:
            paragraphs.append("We're still holding it for you. Open your order to pick another offer or pay by card.")
        await _notify_decision(session, order, quote.application_id, "Your loan was declined", "\n".join(paragraphs))


def _check_quote_attached(order: Order, quote_id: UUID) -> None:
    """The buyer can cancel, and select the same quote for another order, before the order's lock is granted."""
    if order.finance_quote_id != quote_id or order.status == OrderStatus.CANCELLED:
        raise ConflictError("quote_not_selected", f"quote_id={quote_id} no longer finances order_id={order.id}")


async def _notify_decision(session: DatabaseSession, order: Order, application_id: UUID, title: str, body: str) -> None:
    await notify_user(
        session,
        order.buyer_id,
        title=f"{title} · {format_order_number(order)}",
        body=body,
        target_type=TargetType.ORDER,
        target_id=order.id,
    )
    await publish_event(session, EventTopic.FINANCE_APPLICATIONS, application_id, user_id=order.buyer_id)
