from collections import Counter
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

import pytest
from anyio import from_thread, to_thread
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule, run_state_machine_as_test
from sqlalchemy import select

from dev.fake_payment_provider import PaymentBehavior
from kickstand.offers.models import OfferRequest
from kickstand.orders.models import Order
from kickstand.payments.models import LedgerEntry, PaymentAttempt
from kickstand.vehicles.models import Vehicle
from tests.helpers import advance_time
from tests.orders.factories import post_cancellation, post_deposit, post_staff_action
from tests.orders.marketplace import Marketplace

MACHINE_SETTINGS = hypothesis_settings(max_examples=6, stateful_step_count=20, suppress_health_check=list(HealthCheck))
ENDED_STATUSES = {"cancelled", "refunded"}
KIND_BY_PROVIDER_OPERATION = {"charge": "card_deposit", "refund": "card_refund", "payout": "payout"}

# (offer_cents, lien_payoff_cents)
NEGATIVE_EQUITY, EQUITY, EQUITY_ABOVE_PRICE = (300_000, 450_000), (1_200_000, 500_000), (1_500_000, 300_000)


@dataclass(frozen=True)
class Scenario:
    """The first order of a run. Random steps alone would seldom reach a delivery."""

    trade_amounts: tuple[int, int]
    is_financed: bool = False
    step_count: int = 0
    behavior: PaymentBehavior = PaymentBehavior.NORMAL


SCENARIOS = {
    "deposit timed out": Scenario(EQUITY, step_count=1, behavior=PaymentBehavior.TIMEOUT_AFTER_PAYMENT),
    "deposit paid": Scenario(NEGATIVE_EQUITY, step_count=1),
    "delivery scheduled": Scenario(EQUITY, step_count=4),
    "loan selected": Scenario(EQUITY, is_financed=True),
    "cash refund requested": Scenario(NEGATIVE_EQUITY, step_count=6),
    "loan refund requested": Scenario(NEGATIVE_EQUITY, is_financed=True, step_count=6),
    "excess paid out": Scenario(EQUITY_ABOVE_PRICE, step_count=4),
}

pair_indexes = st.integers(0, 1)
order_ages = st.integers(0, 2)
behaviors = st.sampled_from([behavior for behavior in PaymentBehavior if behavior != PaymentBehavior.SLOW])


class OrderMachine(RuleBasedStateMachine):
    """Hypothesis runs in a worker thread, and each rule sends its requests to the event loop that serves the API."""

    def __init__(self, context, database, staff, sign_in, scenario):
        super().__init__()
        self.marketplace = Marketplace(context, database, staff)
        self.database, self.staff, self.sign_in = database, staff, sign_in
        self.scenario = scenario
        self.provider = context.providers.payments

    def get_recent_order(self, age):
        orders = self.marketplace.orders
        return from_thread.run(self.marketplace.fetch_order, orders[-1 - age % len(orders)])

    @initialize()
    def start_first_order(self):
        scenario = self.scenario
        from_thread.run(self.marketplace.create_records, self.sign_in, [scenario.trade_amounts, EQUITY])
        self.place_order(buyer_index=0, vehicle_index=0, has_trade=True, is_financed=scenario.is_financed)
        self.take_next_steps(age=0, step_count=scenario.step_count, behavior=scenario.behavior)

    @rule(buyer_index=pair_indexes, vehicle_index=pair_indexes, has_trade=st.booleans(), is_financed=st.booleans())
    def place_order(self, buyer_index, vehicle_index, has_trade, is_financed):
        from_thread.run(self.marketplace.place_order, buyer_index, vehicle_index, has_trade, is_financed)

    @rule(age=order_ages, step_count=st.integers(1, 8), behavior=behaviors)
    def take_next_steps(self, age, step_count, behavior):
        self.provider.set_behavior(behavior)
        from_thread.run(self.marketplace.take_next_steps, self.get_recent_order(age), step_count)

    @rule(age=order_ages, idempotency_key=st.sampled_from(["first-key", "second-key"]), behavior=behaviors)
    def pay_deposit(self, age, idempotency_key, behavior):
        self.provider.set_behavior(behavior)
        order = self.get_recent_order(age)
        from_thread.run(post_deposit, self.marketplace.get_buyer(order), order, idempotency_key)

    @rule(age=order_ages, kind=st.sampled_from(["bank_transfer", "lender_funding", "shortfall"]))
    def record_partial_payment(self, age, kind):
        from_thread.run(self.marketplace.record_payment, self.get_recent_order(age), kind, 70_000)

    @rule(age=order_ages, behavior=behaviors)
    def cancel_as_buyer(self, age, behavior):
        self.provider.set_behavior(behavior)
        order = self.get_recent_order(age)
        from_thread.run(post_cancellation, self.marketplace.get_buyer(order), order)

    @rule(age=order_ages, action=st.sampled_from(["reject-refund", "fail-trade-inspection", "cancel"]))
    def refuse_as_staff(self, age, action):
        from_thread.run(partial(post_staff_action, self.staff, self.get_recent_order(age), action, note="A reason"))

    @rule(age=order_ages)
    def decline_loan(self, age):
        if quote_id := self.get_recent_order(age)["finance_quote_id"]:
            from_thread.run(partial(self.staff.post, f"/staff/loans/{quote_id}/decline", json={"reasons": ["Income"]}))

    @rule(elapsed=st.sampled_from([timedelta(minutes=31), timedelta(days=8)]))
    def advance_clock(self, elapsed):
        advance_time(self.database, Order, elapsed)

    @rule(behavior=behaviors)
    def run_jobs(self, behavior):
        self.provider.set_behavior(behavior)
        from_thread.run(self.marketplace.run_jobs)

    @invariant()
    def check_each_held_vehicle_has_one_active_order(self):
        held_ids = self.database.scalars(select(Vehicle.id).where(Vehicle.status.in_(["reserved", "sold"])))
        ordered_ids = self.database.scalars(select(Order.vehicle_id).where(Order.status.not_in(ENDED_STATUSES)))
        assert sorted(ordered_ids) == sorted(held_ids)

    @invariant()
    def check_each_applied_trade_has_one_active_order(self):
        applied_ids = select(OfferRequest.id).where(OfferRequest.status == "applied", OfferRequest.kind == "trade")
        traded_ids = select(Order.trade_offer_id).where(
            Order.status.not_in(ENDED_STATUSES), Order.trade_offer_id.is_not(None)
        )
        assert sorted(self.database.scalars(traded_ids)) == sorted(self.database.scalars(applied_ids))

    @invariant()
    def check_no_order_is_charged_twice(self):
        charged_ids = self.database.scalars(select(LedgerEntry.subject_id).where(LedgerEntry.kind == "card_deposit"))
        assert max(Counter(charged_ids).values(), default=0) <= 1

    def teardown(self):
        from_thread.run(self.marketplace.send_everything_owed)
        self.check_provider_matches_ledger()
        orders = [from_thread.run(self.marketplace.fetch_order, order) for order in self.marketplace.orders]
        for order in orders:
            self.check_order_money(order)
        for trade in self.marketplace.trades:
            self.check_trade_money(trade, [order for order in orders if order["trade_offer_id"] == trade["id"]])

    def sum_ledger(self, subject):
        totals = Counter()
        for entry in self.database.execute(select(LedgerEntry).where(LedgerEntry.subject_id == subject["id"])):
            totals[entry.kind] += entry.amount_cents
        return totals

    def check_provider_matches_ledger(self):
        provider_payments = Counter(
            (KIND_BY_PROVIDER_OPERATION[payment.operation], payment.amount_cents)
            for payment in self.provider.list_succeeded_payments()
        )
        ledger_statement = select(LedgerEntry.kind, LedgerEntry.amount_cents).where(
            LedgerEntry.kind.in_(KIND_BY_PROVIDER_OPERATION.values()), LedgerEntry.payment_ref.is_not(None)
        )
        assert provider_payments == Counter(map(tuple, self.database.execute(ledger_statement)))
        assert "pending" not in self.database.scalars(select(PaymentAttempt.status)).all()

    def check_order_money(self, order):
        totals = self.sum_ledger(order)
        held_by_source = [
            totals["card_deposit"] - totals["card_refund"],
            totals["bank_transfer"] - totals["transfer_refund"],
            totals["shortfall"] - totals["shortfall_refund"],
        ]
        buyer_cents, lender_cents = sum(held_by_source), totals["lender_funding"] - totals["lender_refund"]
        assert min(*held_by_source, lender_cents) >= 0
        match order["status"]:
            case "cancelled" | "pending_payment":
                assert (buyer_cents, lender_cents) == (0, 0)
            case "refunded":
                assert (buyer_cents, lender_cents) == (order["negative_equity_cents"], 0)
            case "scheduled" | "delivered":
                assert buyer_cents + lender_cents == order["due_cents"]
            case "paid" | "paperwork":
                assert buyer_cents + lender_cents <= order["due_cents"]

    def check_trade_money(self, trade, orders):
        totals = self.sum_ledger(trade)
        delivered_order = next((order for order in orders if order["delivered_at"]), None)
        if delivered_order is None:
            assert totals == {}
            return
        equity_cents = trade["offer_cents"] - trade["lien_payoff_cents"]
        spent_cents = 0 if delivered_order["status"] == "refunded" else delivered_order["price_cents"]
        assert totals["payout"] == max(equity_cents - spent_cents, 0)
        assert totals["lien_payoff"] == trade["lien_payoff_cents"]


@pytest.mark.parametrize("scenario", SCENARIOS.values(), ids=SCENARIOS.keys())
async def test_invariants_hold_over_orders_trades_payments_and_jobs(context, database, staff, sign_in, scenario):
    def create_machine():
        return OrderMachine(context, database, staff, sign_in, scenario)

    await to_thread.run_sync(partial(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS))
