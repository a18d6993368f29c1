"""Valid request bodies with one value replaced, which get further than the generated ones."""

import json
from uuid import uuid4

import pytest

from tests.content.factories import build_content_input
from tests.financing.factories import build_application_body
from tests.offers.factories import BANK_ACCOUNT, build_offer_body, create_accepted_offer, create_submitted_offer
from tests.orders.factories import APPROVED_CARD, DELIVERY_ADDRESS, build_idempotency_header, create_unpaid_order
from tests.ride_guides.factories import build_event_body, build_place_body
from tests.vehicles.factories import build_vehicle_body, create_listed_vehicle

EXTREME_TEXTS = ["abc\x00", "abc\ud800", "٣" * 9, "0001-01-01T00:00:00+23:59", "9999-12-31"]
EXTREME_NUMBERS = [10**30, 2**31, -1, float("nan")]


def generate_variants(value):
    """Yield a copy of `value` for each extreme replacement of each of its scalars."""
    if isinstance(value, dict):
        for name, item in value.items():
            yield from (value | {name: variant} for variant in generate_variants(item))
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in generate_variants(value[0]))
    else:
        yield from EXTREME_TEXTS if isinstance(value, str) else EXTREME_NUMBERS


@pytest.fixture
async def valid_requests(rider, other_rider, staff):
    vehicle = await create_listed_vehicle(staff)
    order = await create_unpaid_order(rider, staff)
    new_offer, accepted_offer = await create_submitted_offer(rider), await create_accepted_offer(rider, staff)
    order_body = {"vehicle_id": vehicle["id"], "expected_due_cents": 850_000, "address": DELIVERY_ADDRESS}
    price_body = {"offer_cents": 400_000, "offer_expires_at": "2099-01-01T00:00:00Z"}
    return [
        (rider, "POST", "/auth/verify", {"email": rider.email, "code": "123456"}),
        (rider, "PATCH", "/profile", {"name": "Test Rider", "home_zip": "28801"}),
        (
            rider,
            "POST",
            "/saved-searches",
            {"search_query": "mt", "make": ["Yamaha"], "mileage_max": 1, "year_min": 2000},
        ),
        (rider, "POST", "/offers", await build_offer_body(rider, lien_payoff_cents=100_000, damage_notes="None")),
        (rider, "PUT", f"/offers/{accepted_offer['id']}/bank-account", BANK_ACCOUNT),
        (rider, "POST", "/finance-applications", build_application_body(vehicle)),
        (rider, "POST", f"/orders/{order['id']}/deposit", APPROVED_CARD),
        (rider, "POST", f"/threads/{order['id']}/messages", {"id": str(uuid4()), "body": "Hello"}),
        (other_rider, "POST", "/orders", order_body),
        (staff, "POST", f"/staff/offers/{new_offer['id']}/price", price_body),
        (staff, "POST", "/staff/vehicles", build_vehicle_body(description="Clean")),
        (staff, "POST", "/staff/content", build_content_input()),
        (staff, "POST", "/staff/events", build_event_body()),
        (staff, "POST", "/staff/places", build_place_body(category="route", route_points=[[[35, -82], [36, -82]]])),
    ]


async def test_extreme_value_in_any_field_causes_no_server_error(valid_requests, subtests):
    for client, method, path, body in valid_requests:
        for content in map(json.dumps, generate_variants(body)):
            headers = {"Content-Type": "application/json", **build_idempotency_header()}
            with subtests.test(f"{method} {path} {content}"):
                assert not (await client.request(method, path, content=content, headers=headers)).is_server_error
