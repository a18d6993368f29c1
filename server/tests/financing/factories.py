from tests.helpers import read_json

HOME_ADDRESS = {
    "name": "Test Rider",
    "phone": "8285550142",
    "street": "418 Ridge Rd",
    "city": "Asheville",
    "state": "NC",
    "zip": "28801",
}


def build_application_body(vehicle, **overrides):
    return {
        "vehicle_id": vehicle["id"],
        "legal_name": "Test Rider",
        "date_of_birth": "1988-04-12",
        "address": HOME_ADDRESS,
        "ssn": "123-45-6789",
        "employment": "employed",
        "income_cents": 7_200_000,
        "housing_cents": 140_000,
        "consent_version": "credit-check-1",
        **overrides,
    }


async def create_finance_application(rider, vehicle, **overrides):
    return read_json(await rider.post("/finance-applications", json=build_application_body(vehicle, **overrides)))
