from dev.demo.client import DemoUser


async def create_finance_quote_ids(buyer: DemoUser, address: dict[str, str], **purchase: str | None) -> list[str]:
    """Apply for financing, and return the ids of the quotes from the lowest cost to the highest."""
    body = {
        **purchase,
        "legal_name": address["name"],
        "date_of_birth": "1988-04-12",
        "address": address,
        "ssn": "123-45-6789",
        "employment": "employed",
        "income_cents": 7_200_000,
        "housing_cents": 140_000,
        "consent_version": "credit-check-1",
    }
    application = await buyer.send_request("POST", "/finance-applications", json=body)
    return [quote["id"] for quote in application["quotes"]]
