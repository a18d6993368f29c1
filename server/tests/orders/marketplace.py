"""Two buyers, their trade-ins and two vehicles, driven through the API by the state machine test.

A step may be refused, as a real user's request may. The invariants say what must hold either way.
"""

from dataclasses import dataclass, field
from datetime import date
from uuid import uuid4

from httpx2 import AsyncClient
from sqlalchemy import Connection, update

from dev.fake_payment_provider import PaymentBehavior
from kickstand.core.context import AppContext
from kickstand.offers import tasks as offer_tasks
from kickstand.offers.models import Payout
from kickstand.orders import tasks as order_tasks
from kickstand.payments.attempts import RECONCILIATION_DELAY
from kickstand.payments.models import PaymentAttempt
from tests.financing.factories import build_application_body
from tests.helpers import advance_time, read_json
from tests.offers.factories import BANK_ACCOUNT, complete_paperwork, create_accepted_trade
from tests.orders.factories import (
    DELIVERY_READING,
    format_future_date,
    post_deposit,
    post_order,
    post_refund_request,
    post_staff_action,
)
from tests.vehicles.factories import create_listed_vehicle

VEHICLE_PRICES_CENTS = [1_000_000, 1_400_000]


@dataclass
class Marketplace:
    context: AppContext
    database: Connection
    staff: AsyncClient
    buyers: list = field(default_factory=list)
    trades: list = field(default_factory=list)
    vehicles: list = field(default_factory=list)
    orders: list = field(default_factory=list)

    async def create_records(self, sign_in, trade_amounts):
        self.context.providers.payments.set_behavior(PaymentBehavior.NORMAL)
        self.vehicles = [await create_listed_vehicle(self.staff, price_cents=cents) for cents in VEHICLE_PRICES_CENTS]
        for offer_cents, lien_payoff_cents in trade_amounts:
            buyer = await sign_in(f"{uuid4().hex}@example.com")
            trade = await create_accepted_trade(
                buyer, self.staff, offer_cents=offer_cents, lien_payoff_cents=lien_payoff_cents
            )
            self.buyers.append(buyer)
            self.trades.append(await complete_paperwork(buyer, trade))

    def get_buyer(self, order):
        return next(buyer for buyer in self.buyers if str(buyer.user_id) == order["buyer_id"])

    async def fetch_order(self, order):
        return read_json(await self.staff.get(f"/staff/orders/{order['id']}"))

    async def fetch_trade(self, trade):
        return read_json(await self.staff.get(f"/staff/offers/{trade['id']}"))

    async def place_order(self, buyer_index, vehicle_index, has_trade, is_financed):
        buyer, vehicle = self.buyers[buyer_index], self.vehicles[vehicle_index]
        selection = {
            "vehicle_id": vehicle["id"],
            "trade_offer_id": self.trades[buyer_index]["id"] if has_trade else None,
        }
        preview = await buyer.post("/orders/preview", json=selection)
        due_cents = preview.json()["price"]["due_cents"] if preview.is_success else vehicle["price_cents"]
        if is_financed:
            application = await buyer.post("/finance-applications", json=build_application_body(vehicle, **selection))
            if application.is_success and application.json()["quotes"]:
                selection["finance_quote_id"] = application.json()["quotes"][0]["id"]
        response = await post_order(buyer, vehicle, **selection, expected_due_cents=due_cents)
        if response.is_success:
            self.orders.append(response.json())

    async def take_next_steps(self, order, step_count):
        for _ in range(step_count):
            await self._take_next_step(await self.fetch_order(order))

    async def _take_next_step(self, order):
        """Do what the order's next step asks. Once it is delivered, ask for the refund."""
        match order["next_step"] and order["next_step"]["kind"]:
            case "pay_deposit":
                await post_deposit(self.get_buyer(order), order)
            case "send_balance":
                await self.record_payment(order, "bank_transfer", order["balance_cents"])
            case "decide_loan":
                await self.staff.post(f"/staff/loans/{order['finance_quote_id']}/approve")
            case "fund_loan":
                await self.record_payment(order, "lender_funding", order["balance_cents"])
            case "start_paperwork":
                await post_staff_action(self.staff, order, "start-paperwork")
            case "schedule_delivery":
                await post_staff_action(self.staff, order, "schedule-delivery", date=format_future_date())
            case "deliver":
                await post_staff_action(self.staff, order, "deliver", reading=DELIVERY_READING, is_trade_collected=True)
            case "send_title":
                await post_refund_request(self.get_buyer(order), order)
            case "pay_shortfall":
                await self.record_payment(order, "shortfall", order["refund"]["shortfall_cents"])
            case "review_refund":
                await post_staff_action(self.staff, order, "complete-refund", reading=DELIVERY_READING)
            case "send_refund":
                await self._record_refunds(order)

    async def record_payment(self, order, kind, amount_cents):
        await post_staff_action(self.staff, order, "payments", kind=kind, amount_cents=amount_cents)

    async def run_jobs(self):
        advance_time(self.database, PaymentAttempt, RECONCILIATION_DELAY)
        self.database.execute(update(Payout).values(send_on=date.min))
        for job in [*order_tasks.PERIODIC_JOBS, *offer_tasks.PERIODIC_JOBS]:
            await job.run(self.context)

    async def send_everything_owed(self):
        self.context.providers.payments.set_behavior(PaymentBehavior.NORMAL)
        await self.run_jobs()
        for buyer, trade in zip(self.buyers, self.trades, strict=True):
            # A declined payout waits for a new bank account.
            await buyer.put(f"/offers/{trade['id']}/bank-account", json=BANK_ACCOUNT)
            for payout in (await self.fetch_trade(trade))["payouts"]:
                path = f"/staff/offers/{trade['id']}/payouts/{payout['id']}/record"
                await self.staff.post(path, json={"reference": "Check 1042"})
        # A job run sends one payout for each trade-in, which can have both an excess and a refunded credit.
        await self.run_jobs()
        await self.run_jobs()
        for order in self.orders:
            await self._record_refunds(await self.fetch_order(order))

    async def _record_refunds(self, order):
        for refund in order["outstanding_refunds"]:
            await post_staff_action(self.staff, order, "refunds", kind=refund["kind"])
