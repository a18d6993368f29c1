from datetime import timedelta

import pytest

from kickstand.offers.models import OfferRequest
from tests.helpers import advance_time, read_error, read_json
from tests.offers.factories import create_accepted_offer, create_priced_offer, create_submitted_offer
from tests.orders.factories import create_paid_order, create_unpaid_order


async def fetch_comparables(rider, staff):
    """Return the comparables of a new request for a 2019 Yamaha MT-07."""
    offer = await create_submitted_offer(rider)
    return read_json(await staff.get(f"/staff/offers/{offer['id']}/comparables"))


async def test_comparables_are_refused_to_the_seller(rider):
    offer = await create_submitted_offer(rider)

    assert read_error(await rider.get(f"/staff/offers/{offer['id']}/comparables")) == (403, "staff_only")


async def test_offers_and_sales_of_the_model_are_listed(rider, staff):
    await create_accepted_offer(rider, staff, offer_cents=400_000, make="YAMAHA", model="mt 07")
    await create_paid_order(rider, staff, price_cents=600_000, model="MT-07 ABS")
    await create_priced_offer(rider, staff, model="MT-09")

    items = (await fetch_comparables(rider, staff))["items"]

    assert [(item["kind"], item["amount_cents"]) for item in items] == [("accepted_offer", 400_000), ("sale", 600_000)]


async def test_model_with_a_longer_number_is_another_model(rider, staff):
    await create_priced_offer(rider, staff, model="YZF-R125")
    offer = await create_submitted_offer(rider, model="YZF-R1")

    assert read_json(await staff.get(f"/staff/offers/{offer['id']}/comparables"))["scope"] == "make"


async def test_estimate_is_the_median_with_a_quarter_on_each_side(rider, staff):
    for offer_cents in (380_000, 400_000, 2_000_000):
        await create_priced_offer(rider, staff, offer_cents=offer_cents)

    estimate = (await fetch_comparables(rider, staff))["estimate"]

    assert estimate == {"typical_cents": 400_000, "min_cents": 300_000, "max_cents": 500_000}


async def test_sale_counts_at_80_percent_of_its_price(rider, staff):
    await create_paid_order(rider, staff, price_cents=500_000, model="MT-07")

    assert (await fetch_comparables(rider, staff))["estimate"]["typical_cents"] == 400_000


async def test_other_models_of_the_make_give_a_wider_range(rider, staff):
    await create_priced_offer(rider, staff, offer_cents=400_000, model="MT-09")

    comparables = await fetch_comparables(rider, staff)

    assert comparables["scope"] == "make"
    assert comparables["estimate"] == {"typical_cents": 400_000, "min_cents": 200_000, "max_cents": 600_000}


@pytest.mark.parametrize("difference", [{"make": "Honda"}, {"type": "atv"}, {"year": 2015}])
async def test_dissimilar_vehicle_gives_no_estimate(rider, staff, difference):
    await create_priced_offer(rider, staff, **difference)

    assert (await fetch_comparables(rider, staff))["estimate"] is None


async def test_unpaid_order_is_not_a_sale(rider, staff):
    await create_unpaid_order(rider, staff, model="MT-07")

    assert (await fetch_comparables(rider, staff))["items"] == []


async def test_offer_older_than_two_years_is_left_out(rider, staff, database):
    await create_priced_offer(rider, staff)
    advance_time(database, OfferRequest, timedelta(days=731))

    assert (await fetch_comparables(rider, staff))["items"] == []
