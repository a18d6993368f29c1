"""What goes back to whom, as pure functions of an order and its ledger totals."""

from collections import Counter

from kickstand.orders.models import Order, OrderStatus
from kickstand.orders.schemas import RefundFigures
from kickstand.payments.models import PaymentKind


def calculate_refund_figures(order: Order, totals: Counter[PaymentKind]) -> RefundFigures:
    """Return each payment to its source. After delivery the trade-in stays sold, so its negative equity is kept."""
    is_trade_collected = order.delivered_at is not None
    negative_equity_cents = order.negative_equity_cents if is_trade_collected else 0
    kept_transfer_cents = min(negative_equity_cents, totals[PaymentKind.BANK_TRANSFER])
    kept_card_cents = min(negative_equity_cents - kept_transfer_cents, totals[PaymentKind.CARD_DEPOSIT])
    paid_shortfall_cents = totals[PaymentKind.SHORTFALL] - totals[PaymentKind.SHORTFALL_REFUND]
    return RefundFigures(
        card_refund_cents=totals[PaymentKind.CARD_DEPOSIT] - kept_card_cents,
        transfer_refund_cents=totals[PaymentKind.BANK_TRANSFER] - kept_transfer_cents,
        lender_refund_cents=totals[PaymentKind.LENDER_FUNDING],
        trade_payout_cents=order.trade_credit_cents if is_trade_collected else 0,
        negative_equity_cents=negative_equity_cents,
        shortfall_cents=negative_equity_cents - kept_transfer_cents - kept_card_cents - paid_shortfall_cents,
    )


def calculate_outstanding_refunds(order: Order, totals: Counter[PaymentKind]) -> Counter[PaymentKind]:
    """Return the cents of each kind of refund that the operator has yet to send."""
    owed_cents: Counter[PaymentKind] = Counter()
    if order.status in {OrderStatus.CANCELLED, OrderStatus.REFUNDED}:
        figures = calculate_refund_figures(order, totals)
        owed_cents[PaymentKind.CARD_REFUND] = figures.card_refund_cents
        owed_cents[PaymentKind.TRANSFER_REFUND] = figures.transfer_refund_cents
        owed_cents[PaymentKind.LENDER_REFUND] = figures.lender_refund_cents
    elif order.status == OrderStatus.DELIVERED:
        # The shortfall was paid for a refund request that was then rejected or withdrawn.
        owed_cents[PaymentKind.SHORTFALL_REFUND] = totals[PaymentKind.SHORTFALL]
    return owed_cents - totals
