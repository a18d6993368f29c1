"""What the buyer is told, in the app's inbox and by email, about each event."""

from kickstand.core.database import DatabaseSession
from kickstand.core.formatting import format_cents
from kickstand.notifications.models import TargetType
from kickstand.notifications.service import notify_user
from kickstand.orders.models import Order, OrderEvent, OrderEventKind
from kickstand.orders.service import format_order_number, format_order_title

# Each value is a title and a body. A lender's decision has its own notice, which lists the reasons.
NOTICE_TEMPLATES: dict[OrderEventKind, tuple[str, str]] = {
    OrderEventKind.DEPOSIT_PAID: ("Deposit paid", "We received {amount} for your {vehicle}. See what happens next."),
    OrderEventKind.COVERED_BY_TRADE: ("Order confirmed", "Your trade-in covers the full price of your {vehicle}."),
    OrderEventKind.FINANCING_SELECTED: ("Order confirmed", "Your {vehicle} is held while the lender decides."),
    OrderEventKind.PAYMENT_RECEIVED: ("Payment received", "We received {amount} toward your {vehicle}."),
    OrderEventKind.LATE_PAYMENT_RECEIVED: (
        "We're returning a payment",
        "{amount} arrived after your order for the {vehicle} was cancelled, so it's going back.",
    ),
    OrderEventKind.BALANCE_OVERDUE: (
        "Your balance is overdue",
        "We're still waiting for {amount} for your {vehicle}. Message us if you need more time.",
    ),
    OrderEventKind.BALANCE_EXTENDED: ("You have more time to pay", "The balance for your {vehicle} is now due {note}."),
    OrderEventKind.PAPERWORK_STARTED: ("Your bill of sale is ready", "We've started the paperwork for your {vehicle}."),
    OrderEventKind.DOCUMENT_ATTACHED: ("You have a new document", "We added “{note}” to your order for the {vehicle}."),
    OrderEventKind.DELIVERY_SCHEDULED: ("Delivery scheduled", "Your {vehicle} arrives on {note}."),
    OrderEventKind.DELIVERED: ("Enjoy the ride", "Your {vehicle} is delivered. Your money-back guarantee has started."),
    OrderEventKind.TITLE_SENT: ("Your title is on its way", "We sent the title for your {vehicle}. {note}"),
    OrderEventKind.EXPIRED: ("Your reservation ended", "Payment didn't arrive in time, so we released the {vehicle}."),
    OrderEventKind.CANCELLED: (
        "Order cancelled",
        "Your order for the {vehicle} is cancelled, and anything you paid goes back. {note}",
    ),
    OrderEventKind.TRADE_FAILED_INSPECTION: (
        "Your trade-in didn't pass inspection",
        "Your order for the {vehicle} is cancelled and anything you paid goes back. We'll review your offer. {note}",
    ),
    OrderEventKind.REFUND_REQUESTED: ("Refund requested", "We'll contact you to check and collect your {vehicle}."),
    OrderEventKind.REFUND_REJECTED: ("We couldn't approve your refund", "Your {vehicle} stays with you. {note}"),
    OrderEventKind.SHORTFALL_RECEIVED: ("Payment received", "We received {amount} toward returning your {vehicle}."),
    OrderEventKind.REFUNDED: ("Refund approved", "We collected the {vehicle}. Each payment goes back to its source."),
    OrderEventKind.REFUND_SENT: ("Refund sent", "We sent back {amount} of the money paid for the {vehicle}."),
}


async def notify_buyer(session: DatabaseSession, order: Order, event: OrderEvent) -> None:
    if event.kind not in NOTICE_TEMPLATES:
        return
    title, body_template = NOTICE_TEMPLATES[event.kind]
    amount = format_cents(event.amount_cents or 0)
    await notify_user(
        session,
        order.buyer_id,
        title=f"{title} · {format_order_number(order)}",
        body=body_template.format(vehicle=format_order_title(order), amount=amount, note=event.note).strip(),
        target_type=TargetType.ORDER,
        target_id=order.id,
    )
