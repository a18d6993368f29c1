"""An offer request in each status, for the demo rider."""

import asyncio
from dataclasses import asdict, replace
from datetime import timedelta
from typing import Any
from uuid import UUID

from PIL import Image, ImageDraw
from sqlmodel import col, update

from dev.demo.client import DemoEnvironment, DemoUser
from dev.demo.illustrations import encode_jpeg
from dev.demo.vehicle_catalog import DEMO_VEHICLES, DemoVehicle
from dev.demo.vehicles import render_photos
from dev.settings import RIDER_EMAIL, STAFF_EMAIL
from kickstand.auth.models import Role
from kickstand.core.models import get_current_time
from kickstand.media.models import MediaPurpose
from kickstand.offers.models import OfferRequest, Payout
from kickstand.offers.tasks import expire_offers, send_due_payouts
from kickstand.vehicles.vin import STANDARD_VIN_LENGTH, calculate_check_digit

Offer = dict[str, Any]

BANK_ACCOUNT = {"account_holder": "Demo Rider", "routing_number": "021000021", "account_number": "000123456789"}
PICKUP_ADDRESS = {
    "name": "Demo Rider",
    "phone": "5125550142",
    "street": "100 Main St",
    "city": "Austin",
    "state": "TX",
    "zip": "78701",
}
VEHICLES_WITH_STANDARD_VIN = [vehicle for vehicle in DEMO_VEHICLES if len(vehicle.vin) == STANDARD_VIN_LENGTH]


def build_seller_vehicle(index: int) -> DemoVehicle:
    """Return a catalog model under a VIN that is not in stock."""
    vehicle = VEHICLES_WITH_STANDARD_VIN[index % len(VEHICLES_WITH_STANDARD_VIN)]
    vin = f"{vehicle.vin[:11]}9{index:05}"
    return replace(vehicle, vin=vin[:8] + calculate_check_digit(vin) + vin[9:])


def build_lien_fields(payoff_cents: int) -> dict[str, object]:
    return {"has_lien": True, "lienholder_name": "Demo Credit Union", "lien_payoff_cents": payoff_cents}


def render_document(label: str) -> bytes:
    image = Image.new("RGB", (1200, 800), "ivory")
    drawing = ImageDraw.Draw(image)
    drawing.rounded_rectangle((40, 40, 1160, 760), radius=32, outline="steelblue", width=12)
    drawing.text((600, 400), label, fill="steelblue", anchor="mm", font_size=110)
    return encode_jpeg(image)


async def submit_offer(seller: DemoUser, vehicle_index: int, **fields: object) -> Offer:
    vehicle = build_seller_vehicle(vehicle_index)
    photos = await asyncio.to_thread(render_photos, vehicle)
    photo_keys = await asyncio.gather(*(seller.upload_media(photo, MediaPurpose.OFFER_PHOTO) for photo in photos))
    body = {**asdict(vehicle), "kind": "sell", "zip": "78701", "photo_keys": photo_keys, **fields}
    offer: Offer = await seller.send_request("POST", "/offers", json=body)
    return offer


async def run_staff_action(staff: DemoUser, offer: Offer, action: str, **body: object) -> None:
    await staff.send_request("POST", f"/staff/offers/{offer['id']}/{action}", json=body or None)


async def create_priced_offer(
    seller: DemoUser, staff: DemoUser, vehicle_index: int, *, offer_cents: int | None = None, **fields: object
) -> Offer:
    offer = await submit_offer(seller, vehicle_index, **fields)
    typical_offer_cents = round(build_seller_vehicle(vehicle_index).price_cents * 4 // 5, -4)
    await run_staff_action(staff, offer, "price", offer_cents=offer_cents or typical_offer_cents)
    return offer


async def accept_with_paperwork(seller: DemoUser, offer: Offer) -> None:
    path = f"/offers/{offer['id']}"
    await seller.send_request("POST", f"{path}/accept")
    await seller.send_request("PUT", f"{path}/bank-account", json=BANK_ACCOUNT)
    documents = {
        field: [await seller.upload_media(render_document(label), MediaPurpose.DOCUMENT)]
        for field, label in [("doc_keys", "Sample title"), ("identity_doc_keys", "Sample ID")]
    }
    await seller.send_request("PUT", f"{path}/documents", json=documents)


async def create_accepted_trade(
    seller: DemoUser, staff: DemoUser, vehicle_index: int, *, offer_cents: int | None = None
) -> Offer:
    """The trade has its paperwork, so that an order can take it as far as delivery."""
    offer = await create_priced_offer(seller, staff, vehicle_index, offer_cents=offer_cents, kind="trade")
    await accept_with_paperwork(seller, offer)
    return offer


async def create_inspecting_offer(seller: DemoUser, staff: DemoUser, vehicle_index: int, **fields: object) -> Offer:
    offer = await create_priced_offer(seller, staff, vehicle_index, offer_cents=None, **fields)
    await accept_with_paperwork(seller, offer)
    await seller.send_request("PUT", f"/offers/{offer['id']}/pickup-address", json=PICKUP_ADDRESS)
    await run_staff_action(staff, offer, "start-pickup")
    return offer


async def seed_closed_offers(environment: DemoEnvironment, seller: DemoUser, staff: DemoUser) -> None:
    refused_offer = await submit_offer(seller, 0)
    await run_staff_action(staff, refused_offer, "refuse", note="We can't resell a vehicle with a salvage title.")
    declined_offer = await create_priced_offer(seller, staff, 1)
    await seller.send_request("POST", f"/offers/{declined_offer['id']}/decline")
    expired_offer = await create_priced_offer(seller, staff, 2)
    paid_offer = await create_inspecting_offer(seller, staff, 3)
    await run_staff_action(staff, paid_offer, "pass-inspection")

    # No route moves a deadline into the past.
    yesterday = get_current_time() - timedelta(days=1)
    async with environment.context.open_system_session() as session:
        is_expired_offer = col(OfferRequest.id) == UUID(expired_offer["id"])
        await session.exec(update(OfferRequest).where(is_expired_offer).values(offer_expires_at=yesterday))
        is_paid_offer = col(Payout.offer_id) == UUID(paid_offer["id"])
        await session.exec(update(Payout).where(is_paid_offer).values(send_on=yesterday.date()))
    await expire_offers(environment.context)
    await send_due_payouts(environment.context)


async def seed_open_offers(seller: DemoUser, staff: DemoUser) -> None:
    await create_inspecting_offer(seller, staff, 4)
    revised_offer = await create_inspecting_offer(seller, staff, 5)
    deduction = {"damage_type": "leaks", "description": "Both fork seals leak", "amount_cents": 30_000}
    await run_staff_action(
        staff, revised_offer, "revise", deductions=[{**deduction, "photo_keys": revised_offer["photo_keys"][1:2]}]
    )
    await create_accepted_trade(seller, staff, 6, offer_cents=300_000)
    accepted_offer = await create_priced_offer(seller, staff, 7)
    await seller.send_request("POST", f"/offers/{accepted_offer['id']}/accept")
    await submit_offer(seller, 8, known_damage=["scratches"], damage_notes="Light scuff on the left side.")
    await create_priced_offer(seller, staff, 9, offer_cents=None, **build_lien_fields(215_000))


async def seed_offers(environment: DemoEnvironment) -> None:
    """The demo orders add the remaining status, `applied`."""
    seller = await environment.sign_in(RIDER_EMAIL)
    staff = await environment.sign_in(STAFF_EMAIL, Role.STAFF)
    await seed_closed_offers(environment, seller, staff)
    await seed_open_offers(seller, staff)
    print("Created an offer request in each status.")
