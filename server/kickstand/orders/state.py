"""An order together with the records that decide what can happen to it next."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from kickstand.core.database import DatabaseSession
from kickstand.core.payment_provider import PaymentStatus
from kickstand.financing.models import LenderQuote, QuoteStatus
from kickstand.offers.trades import TradeIn, get_trade
from kickstand.orders.models import Order, OrderStatus
from kickstand.orders.refund_amounts import calculate_outstanding_refunds, calculate_refund_figures
from kickstand.orders.schemas import OutstandingRefund, RefundFigures
from kickstand.payments.attempts import list_attempts
from kickstand.payments.ledger import list_ledger_entries, sum_by_kind
from kickstand.payments.models import LedgerEntry, PaymentAttempt, PaymentKind

PURCHASE_PAYMENT_KINDS = [PaymentKind.CARD_DEPOSIT, PaymentKind.BANK_TRANSFER, PaymentKind.LENDER_FUNDING]


@dataclass(frozen=True)
class OrderState:
    order: Order
    trade: TradeIn | None = None
    quote: LenderQuote | None = None
    ledger_entries: Sequence[LedgerEntry] = ()
    deposit_attempts: Sequence[PaymentAttempt] = ()
    refund_attempts: Sequence[PaymentAttempt] = ()

    @property
    def totals(self) -> Counter[PaymentKind]:
        return sum_by_kind(self.ledger_entries)

    @property
    def balance_cents(self) -> int:
        if self.order.status == OrderStatus.CANCELLED:
            return 0
        return self.order.due_cents - sum(self.totals[kind] for kind in PURCHASE_PAYMENT_KINDS)

    @property
    def deposit_status(self) -> PaymentStatus | None:
        return self.deposit_attempts[-1].status if self.deposit_attempts else None

    @property
    def card_refund_status(self) -> PaymentStatus | None:
        return self.refund_attempts[-1].status if self.refund_attempts else None

    @property
    def is_loan_approved(self) -> bool:
        return self.quote is not None and self.quote.status == QuoteStatus.APPROVED

    @property
    def is_trade_ready(self) -> bool:
        return self.trade is None or self.trade.has_paperwork

    @property
    def refund(self) -> RefundFigures:
        return calculate_refund_figures(self.order, self.totals)

    @property
    def outstanding_refunds(self) -> list[OutstandingRefund]:
        """A card refund goes through the provider. If the provider declines it, staff can send it another way."""
        is_card_closed = self.card_refund_status == PaymentStatus.DECLINED
        return [
            OutstandingRefund(
                kind=kind, amount_cents=cents, is_sent_by_staff=kind != PaymentKind.CARD_REFUND or is_card_closed
            )
            for kind, cents in calculate_outstanding_refunds(self.order, self.totals).items()
        ]

    def has_ledger_entry(self, kind: PaymentKind, idempotency_key: str) -> bool:
        return any((entry.kind, entry.idempotency_key) == (kind, idempotency_key) for entry in self.ledger_entries)


async def load_order_state(session: DatabaseSession, order: Order) -> OrderState:
    can_await_deposit = order.status in {OrderStatus.PENDING_PAYMENT, OrderStatus.CANCELLED}
    return OrderState(
        order=order,
        trade=await get_trade(session, order.trade_offer_id) if order.trade_offer_id else None,
        quote=await session.get(LenderQuote, order.finance_quote_id) if order.finance_quote_id else None,
        ledger_entries=await list_ledger_entries(session, order.id),
        deposit_attempts=await list_attempts(session, order.id, PaymentKind.CARD_DEPOSIT) if can_await_deposit else (),
        refund_attempts=await list_attempts(session, order.id, PaymentKind.CARD_REFUND) if order.is_refund_due else (),
    )
