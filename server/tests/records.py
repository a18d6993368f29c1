"""One customer's records of every kind, for the tests that cover all routes or all tables."""

from kickstand.alerts.tasks import send_vehicle_alerts
from tests.alerts.factories import create_saved_search, set_price
from tests.content.factories import create_published_content
from tests.financing.factories import create_loan
from tests.helpers import read_json
from tests.media.factories import upload_media
from tests.messages.factories import send_message
from tests.offers import factories as offers
from tests.orders import factories as orders
from tests.ride_guides.factories import ORIGIN, create_event, create_route
from tests.vehicles.factories import create_saved_vehicle


async def create_records(rider, staff, context):
    """Put a row in every table, and return each record's id under the name of its path parameter."""
    vehicle = await create_saved_vehicle(rider, staff, photo_keys=[await upload_media(staff, "vehicle_photo")])
    saved_search = await create_saved_search(rider)
    await set_price(staff, vehicle, 800_000)
    await send_vehicle_alerts(context)
    await set_price(staff, vehicle, 750_000)
    (await rider.put("/saved-vehicle-alerts/price_drop", json={"is_enabled": False})).raise_for_status()

    order = await orders.create_delivered_order(rider, staff)
    document_key = await upload_media(staff, "document")
    read_json(await orders.post_staff_action(staff, order, "documents", key=document_key, title="Temporary tag"))
    await send_message(rider, order["id"])
    _, quotes = await create_loan(rider, staff)

    offer = await offers.create_inspecting_offer(rider, staff, offer_cents=600_000, lien_payoff_cents=520_000)
    offer = read_json(await offers.post_staff_action(staff, offer, "pass-inspection"))
    read_json(await rider.post("/account/deletion"))
    (await rider.post("/auth/code", json={"email": rider.email})).raise_for_status()

    route_points = [[[ORIGIN["lat"], ORIGIN["lng"]], [ORIGIN["lat"] + 0.1, ORIGIN["lng"]]]]
    return {
        "vehicle_id": vehicle["id"],
        "saved_search_id": saved_search["id"],
        "order_id": order["id"],
        "thread_ref": order["id"],
        "quote_id": quotes[0]["id"],
        "offer_id": offer["id"],
        "payout_id": offer["payouts"][0]["id"],
        "key": document_key,
        "notification_id": read_json(await rider.get("/notifications"))["items"][0]["id"],
        "content_id": (await create_published_content(staff))["id"],
        "event_id": (await create_event(staff))["id"],
        "place_id": (await create_route(staff, route_points))["id"],
    }
