from uuid import uuid4

from tests.helpers import read_json
from tests.media.factories import upload_media
from tests.vehicles.factories import generate_vin

BANK_ACCOUNT = {"account_holder": "Demo Rider", "routing_number": "021000021", "account_number": "000123456789"}
PICKUP_ADDRESS = {
    "name": "Demo Rider",
    "phone": "5125550142",
    "street": "100 Main St",
    "city": "Austin",
    "state": "TX",
    "zip": "78701",
}


async def build_offer_body(seller, *, lien_payoff_cents=0, **overrides):
    lien = {"has_lien": True, "lienholder_name": "Demo Credit Union", "lien_payoff_cents": lien_payoff_cents}
    return {
        "kind": "sell",
        "vin": generate_vin(),
        "type": "motorcycle",
        "year": 2019,
        "make": "Yamaha",
        "model": "MT-07",
        "mileage": 9_120,
        "condition": 4,
        "zip": "78701",
        "photo_keys": [await upload_media(seller, "offer_photo") for _ in range(4)],
        **(lien if lien_payoff_cents else {"has_lien": False}),
        **overrides,
    }


async def post_offer(seller, **overrides):
    return await seller.post("/offers", json=await build_offer_body(seller, **overrides))


async def post_staff_action(staff, offer, action, **body):
    headers = {"Idempotency-Key": uuid4().hex}
    return await staff.post(f"/staff/offers/{offer['id']}/{action}", json=body or None, headers=headers)


async def fetch_offer(seller, offer):
    return read_json(await seller.get(f"/offers/{offer['id']}"))


async def create_submitted_offer(seller, **overrides):
    return read_json(await post_offer(seller, **overrides))


async def create_priced_offer(seller, staff, *, offer_cents=400_000, **overrides):
    offer = await create_submitted_offer(seller, **overrides)
    read_json(await post_staff_action(staff, offer, "price", offer_cents=offer_cents))
    return await fetch_offer(seller, offer)


async def create_accepted_offer(seller, staff, **overrides):
    offer = await create_priced_offer(seller, staff, **overrides)
    return read_json(await seller.post(f"/offers/{offer['id']}/accept"))


async def create_collected_offer(seller, staff, **overrides):
    offer = await create_inspecting_offer(seller, staff, **overrides)
    return read_json(await post_staff_action(staff, offer, "pass-inspection"))


async def create_accepted_trade(seller, staff, *, offer_cents=300_000, **overrides):
    return await create_accepted_offer(seller, staff, kind="trade", offer_cents=offer_cents, **overrides)


async def complete_paperwork(seller, offer):
    path = f"/offers/{offer['id']}"
    documents = {field: [await upload_media(seller, "document")] for field in ("doc_keys", "identity_doc_keys")}
    read_json(await seller.put(f"{path}/bank-account", json=BANK_ACCOUNT))
    if offer["kind"] == "sell":
        read_json(await seller.put(f"{path}/pickup-address", json=PICKUP_ADDRESS))
    return read_json(await seller.put(f"{path}/documents", json=documents))


async def create_inspecting_offer(seller, staff, **overrides):
    offer = await complete_paperwork(seller, await create_accepted_offer(seller, staff, **overrides))
    if offer["shortfall_due_cents"]:
        read_json(await post_staff_action(staff, offer, "shortfall", amount_cents=offer["shortfall_due_cents"]))
    return read_json(await post_staff_action(staff, offer, "start-pickup"))


async def build_deduction(staff, **overrides):
    return {
        "damage_type": "leaks",
        "description": "Both fork seals leak",
        "amount_cents": 30_000,
        "photo_keys": [await upload_media(staff, "offer_photo")],
        **overrides,
    }


async def list_notification_titles(user):
    return [notification["title"] for notification in read_json(await user.get("/notifications"))["items"]]
