from tests.helpers import read_json
from tests.orders.factories import DELIVERY_ADDRESS, post_order
from tests.vehicles.factories import create_listed_vehicle


def build_application_body(vehicle, **overrides):
    return {
        "vehicle_id": vehicle["id"],
        "legal_name": "Test Rider",
        "date_of_birth": "1988-04-12",
        "address": DELIVERY_ADDRESS,
        "ssn": "123-45-6789",
        "employment": "employed",
        "income_cents": 7_200_000,
        "housing_cents": 140_000,
        "consent_version": "credit-check-1",
        **overrides,
    }


async def create_finance_application(rider, vehicle, **overrides):
    return read_json(await rider.post("/finance-applications", json=build_application_body(vehicle, **overrides)))


async def post_financed_order(rider, vehicle, quote):
    return await post_order(rider, vehicle, finance_quote_id=quote["id"])


async def create_loan(rider, staff):
    """Return a financed order, and its application's quotes with the selected one first."""
    vehicle = await create_listed_vehicle(staff)
    quotes = (await create_finance_application(rider, vehicle))["quotes"]
    return read_json(await post_financed_order(rider, vehicle, quotes[0])), quotes


async def decline_loan(staff, quote, reasons=("Limited credit history",)):
    return read_json(await staff.post(f"/staff/loans/{quote['id']}/decline", json={"reasons": list(reasons)}))


async def fetch_latest_application(rider):
    return read_json(await rider.get("/finance-applications/latest"))["application"]
