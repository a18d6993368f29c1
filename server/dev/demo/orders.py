"""An order in each status. Each has a vehicle of its own, so that the Shop keeps the whole catalog."""

import asyncio
from dataclasses import asdict, dataclass
from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.demo.client import DemoEnvironment, DemoUser
from dev.demo.financing import create_finance_quote_ids
from dev.demo.offers import build_seller_vehicle, create_accepted_trade, render_document
from dev.demo.vehicles import render_photos
from dev.fake_payment_provider import APPROVED_CARD_NUMBER
from dev.settings import RIDER_EMAIL, STAFF_EMAIL
from kickstand.auth.models import Role
from kickstand.core.models import get_current_time
from kickstand.media.models import MediaPurpose

Order = dict[str, Any]

CARD = {"number": APPROVED_CARD_NUMBER, "expiry_month": 12, "expiry_year": 2099, "security_code": "123"}
DELIVERY_ADDRESS = {
    "name": "Demo Rider",
    "phone": "8285550142",
    "street": "418 Ridge Rd",
    "city": "Asheville",
    "state": "NC",
    "zip": "28801",
}


async def send_idempotent_request(user: DemoUser, path: str, body: dict[str, Any]) -> Order:
    order: Order = await user.send_request("POST", path, json=body, headers={"Idempotency-Key": uuid4().hex})
    return order


def get_listed_reading(order: Order) -> int:
    return int(order["vehicle"]["mileage"] or order["vehicle"]["engine_hours"] or 0)


@dataclass(frozen=True)
class DemoSale:
    buyer: DemoUser
    staff: DemoUser

    async def place_order(self, vehicle_index: int, *, trade_id: str | None = None, is_financed: bool = False) -> Order:
        vehicle = build_seller_vehicle(vehicle_index)
        photos = await asyncio.to_thread(render_photos, vehicle)
        photo_keys = [await self.staff.upload_media(photo, MediaPurpose.VEHICLE_PHOTO) for photo in photos]
        listing = {**asdict(vehicle), "photo_keys": photo_keys, "status": "listed"}
        vehicle_id = (await self.staff.send_request("POST", "/staff/vehicles", json=listing))["id"]

        body = {"vehicle_id": vehicle_id, "trade_offer_id": trade_id}
        preview = await self.buyer.send_request("POST", "/orders/preview", json=body)
        body |= {"expected_due_cents": preview["price"]["due_cents"], "address": DELIVERY_ADDRESS}
        if is_financed:
            quote_ids = await create_finance_quote_ids(
                self.buyer, DELIVERY_ADDRESS, vehicle_id=vehicle_id, trade_offer_id=trade_id
            )
            body["finance_quote_id"] = quote_ids[0]
        return await send_idempotent_request(self.buyer, "/orders", body)

    async def run_buyer_action(self, order: Order, action: str, **body: object) -> Order:
        return await send_idempotent_request(self.buyer, f"/orders/{order['id']}/{action}", body)

    async def run_staff_action(self, order: Order, action: str, **body: object) -> Order:
        return await send_idempotent_request(self.staff, f"/staff/orders/{order['id']}/{action}", body)

    async def create_paid_order(self, vehicle_index: int, trade_id: str | None = None) -> Order:
        return await self.run_buyer_action(await self.place_order(vehicle_index, trade_id=trade_id), "deposit", **CARD)

    async def create_paperwork_order(self, vehicle_index: int, trade_id: str | None = None) -> Order:
        order = await self.create_paid_order(vehicle_index, trade_id)
        await self.run_staff_action(order, "payments", kind="bank_transfer", amount_cents=order["balance_cents"])
        return await self.run_staff_action(order, "start-paperwork")

    async def create_scheduled_order(self, vehicle_index: int, trade_id: str | None = None) -> Order:
        order = await self.create_paperwork_order(vehicle_index, trade_id)
        key = await self.staff.upload_media(render_document("Sample temporary tag"), MediaPurpose.DOCUMENT)
        await self.run_staff_action(order, "documents", key=key, title="Temporary tag")
        delivery_date = (get_current_time() + timedelta(days=4)).date()
        return await self.run_staff_action(order, "schedule-delivery", date=delivery_date.isoformat())

    async def create_delivered_order(self, vehicle_index: int) -> Order:
        order = await self.create_scheduled_order(vehicle_index)
        return await self.run_staff_action(order, "deliver", reading=get_listed_reading(order))

    async def create_refund_request(self, vehicle_index: int) -> Order:
        order = await self.create_delivered_order(vehicle_index)
        note = "The seat is too tall for me."
        return await self.run_buyer_action(order, "request-refund", reading=get_listed_reading(order) + 8, note=note)


async def seed_orders(environment: DemoEnvironment) -> None:
    staff = await environment.sign_in(STAFF_EMAIL, Role.STAFF)
    rider_sale = DemoSale(await environment.sign_in(RIDER_EMAIL), staff)
    # These orders would keep the demo rider from checking out, or from financing.
    other_sale = DemoSale(await environment.sign_in("buyer@example.com"), staff)

    cancelled_order = await rider_sale.run_buyer_action(await rider_sale.create_paid_order(10), "cancel")
    await staff.send_request("POST", f"/staff/vehicles/{cancelled_order['vehicle_id']}/archive")
    refunded_order = await rider_sale.create_refund_request(11)
    await rider_sale.run_staff_action(refunded_order, "complete-refund", reading=refunded_order["refund_reading"])
    await rider_sale.run_staff_action(refunded_order, "refunds", kind="transfer_refund")
    await rider_sale.create_delivered_order(12)
    await rider_sale.create_paid_order(13)
    trade = await create_accepted_trade(rider_sale.buyer, staff, 14, offer_cents=250_000)
    await rider_sale.create_scheduled_order(15, trade["id"])

    await other_sale.create_refund_request(16)
    await other_sale.create_paperwork_order(17)
    approved_order = await other_sale.place_order(18, is_financed=True)
    await staff.send_request("POST", f"/staff/loans/{approved_order['finance_quote_id']}/approve")
    await other_sale.place_order(19, is_financed=True)
    declined_order = await DemoSale(await environment.sign_in("applicant@example.com"), staff).place_order(
        20, is_financed=True
    )
    decline = {"reasons": ["Limited credit history"]}
    await staff.send_request("POST", f"/staff/loans/{declined_order['finance_quote_id']}/decline", json=decline)
    print("Created an order in each status.")
