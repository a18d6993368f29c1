from datetime import timedelta
from uuid import uuid4

from dev.fake_payment_provider import APPROVED_CARD_NUMBER
from kickstand.core.models import get_current_time
from tests.helpers import read_json
from tests.vehicles.factories import create_listed_vehicle

DELIVERY_ADDRESS = {
    "name": "Test Rider",
    "phone": "8285550142",
    "street": "418 Ridge Rd",
    "city": "Asheville",
    "state": "NC",
    "zip": "28801",
}
DELIVERY_READING = 8_210
APPROVED_CARD = {"number": APPROVED_CARD_NUMBER, "expiry_month": 12, "expiry_year": 2099, "security_code": "123"}


def build_idempotency_header(idempotency_key=None):
    return {"Idempotency-Key": idempotency_key or uuid4().hex}


def format_future_date(day_count=3):
    return (get_current_time() + timedelta(days=day_count)).date().isoformat()


async def post_order(rider, vehicle, idempotency_key=None, **overrides):
    body = {"vehicle_id": vehicle["id"], "expected_due_cents": vehicle["price_cents"], "address": DELIVERY_ADDRESS}
    return await rider.post("/orders", json=body | overrides, headers=build_idempotency_header(idempotency_key))


async def post_deposit(rider, order, idempotency_key=None, **overrides):
    headers = build_idempotency_header(idempotency_key)
    return await rider.post(f"/orders/{order['id']}/deposit", json=APPROVED_CARD | overrides, headers=headers)


async def post_staff_action(staff, order, action, idempotency_key=None, **body):
    headers = build_idempotency_header(idempotency_key)
    return await staff.post(f"/staff/orders/{order['id']}/{action}", json=body, headers=headers)


async def get_order(rider, order):
    return read_json(await rider.get(f"/orders/{order['id']}"))


async def get_vehicle_status(staff, order):
    return read_json(await staff.get(f"/staff/vehicles/{order['vehicle_id']}"))["status"]


def list_payments(order):
    return [(payment["kind"], payment["amount_cents"]) for payment in order["payments"]]


async def create_unpaid_order(rider, staff, *, trade=None, **vehicle_overrides):
    vehicle = await create_listed_vehicle(staff, **vehicle_overrides)
    selection = {"vehicle_id": vehicle["id"], "trade_offer_id": trade["id"] if trade else None}
    due_cents = read_json(await rider.post("/orders/preview", json=selection))["price"]["due_cents"]
    return read_json(await post_order(rider, vehicle, **selection, expected_due_cents=due_cents))


async def create_paid_order(rider, staff, **options):
    order = await create_unpaid_order(rider, staff, **options)
    return read_json(await post_deposit(rider, order)) if order["due_cents"] else order


async def record_balance(staff, order):
    kind = "lender_funding" if order["finance_quote_id"] else "bank_transfer"
    return read_json(await post_staff_action(staff, order, "payments", kind=kind, amount_cents=order["balance_cents"]))


async def schedule_order(staff, order):
    """Take a paid order to 'scheduled'. Its loan must be approved, and its trade-in must have its paperwork."""
    if order["balance_cents"]:
        await record_balance(staff, order)
    read_json(await post_staff_action(staff, order, "start-paperwork"))
    return read_json(await post_staff_action(staff, order, "schedule-delivery", date=format_future_date()))


async def deliver_order(staff, order):
    await schedule_order(staff, order)
    return read_json(
        await post_staff_action(staff, order, "deliver", reading=DELIVERY_READING, is_trade_collected=True)
    )


async def create_delivered_order(rider, staff, **options):
    return await deliver_order(staff, await create_paid_order(rider, staff, **options))


async def post_refund_request(rider, order, reading=DELIVERY_READING + 40):
    return await rider.post(f"/orders/{order['id']}/request-refund", json={"reading": reading})


async def post_cancellation(rider, order):
    return await rider.post(f"/orders/{order['id']}/cancel")


async def refund_order(rider, staff, order):
    """Take a delivered order to 'refunded'. The transfers that staff send stay outstanding."""
    shortfall_cents = read_json(await post_refund_request(rider, order))["refund"]["shortfall_cents"]
    if shortfall_cents:
        read_json(await post_staff_action(staff, order, "payments", kind="shortfall", amount_cents=shortfall_cents))
    return read_json(await post_staff_action(staff, order, "complete-refund", reading=DELIVERY_READING + 40))
