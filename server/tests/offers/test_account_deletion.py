from datetime import time

from kickstand.offers.account_deletion import anonymize_offers, cancel_unaccepted_offers, list_outstanding_offers
from tests.helpers import read_json
from tests.offers.factories import (
    build_deduction,
    create_accepted_offer,
    create_inspecting_offer,
    create_priced_offer,
    fetch_offer,
    post_staff_action,
)


async def test_only_unaccepted_offers_are_cancelled(rider, staff, context):
    offers = [await create_priced_offer(rider, staff), await create_accepted_offer(rider, staff)]

    async with context.open_system_session() as session:
        await cancel_unaccepted_offers(session, context.settings, rider.user_id)

    assert [(await fetch_offer(rider, offer))["status"] for offer in offers] == ["cancelled", "accepted"]


async def test_uncollected_vehicles_and_unsent_money_are_outstanding(rider, staff, context, settings):
    settings.payout_cutoff = time.min
    await create_priced_offer(rider, staff)
    uncollected_offer = await create_accepted_offer(rider, staff)
    unpaid_offer = await create_inspecting_offer(rider, staff)
    await post_staff_action(staff, unpaid_offer, "pass-inspection")

    async with context.open_system_session() as session:
        outstanding_offers = await list_outstanding_offers(session, rider.user_id)

    assert [str(offer.id) for offer in outstanding_offers] == [uncollected_offer["id"], unpaid_offer["id"]]


async def test_anonymized_offer_keeps_its_amount_and_drops_personal_data(rider, staff, context):
    offer = await create_inspecting_offer(rider, staff, offer_cents=400_000)
    await post_staff_action(staff, offer, "revise", deductions=[await build_deduction(staff, amount_cents=30_000)])

    async with context.open_system_session() as session:
        await anonymize_offers(session, rider.user_id)

    offer = read_json(await staff.get(f"/staff/offers/{offer['id']}"))
    assert offer["offer_cents"] == 370_000
    assert not any(
        offer[field] for field in ("zip", "pickup_address", "payout_account_last_four", "photo_keys", "doc_keys")
    )
