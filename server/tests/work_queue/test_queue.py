from datetime import date, datetime, time, timedelta

import pytest
from sqlalchemy import update

from dev.database import record_statements
from kickstand.offers.models import OfferRequest, Payout
from kickstand.orders.models import Order
from kickstand.work_queue import offer_items
from tests.financing.factories import create_loan
from tests.helpers import advance_time, read_error, read_json
from tests.messages.factories import send_message
from tests.offers import factories as offers
from tests.orders import factories as orders


async def fetch_queue(staff, **params):
    return read_json(await staff.get("/staff/work-queue", params=params))


async def list_kinds(staff, **params):
    return [item["kind"] for item in (await fetch_queue(staff, **params))["items"]]


@pytest.mark.parametrize("path", ["/staff/work-queue", "/staff/search?search_query=rider"])
async def test_console_is_refused_to_a_rider(rider, path):
    assert read_error(await rider.get(path)) == (403, "staff_only")


async def test_submitted_offer_is_an_item_that_targets_the_offer(rider, staff):
    offer = await offers.create_submitted_offer(rider)

    [item] = (await fetch_queue(staff))["items"]

    assert (item["kind"], item["target_type"], item["target_id"]) == ("price_sale", "offer", offer["id"])
    assert item["vehicle_title"] == "2019 Yamaha MT-07"


async def test_priced_offer_leaves_the_queue(rider, staff):
    await offers.create_priced_offer(rider, staff)

    assert await list_kinds(staff) == []


async def test_items_of_all_sources_are_sorted_by_deadline(rider, staff, database):
    order = await orders.create_paid_order(rider, staff)
    await offers.create_submitted_offer(rider, kind="trade")
    await send_message(rider, order["id"])
    advance_time(database, Order, timedelta(days=10))
    advance_time(database, OfferRequest, timedelta(days=20))

    assert await list_kinds(staff) == ["price_trade", "collect_balance", "answer_message"]


async def test_pages_cover_the_queue_once(rider, staff):
    offer_ids = [(await offers.create_submitted_offer(rider))["id"] for _ in range(3)]

    first_page = await fetch_queue(staff, limit=2)
    last_page = await fetch_queue(staff, limit=2, cursor=first_page["next_cursor"])

    assert sorted(item["target_id"] for item in first_page["items"] + last_page["items"]) == sorted(offer_ids)
    assert last_page["next_cursor"] is None


async def test_category_filters_the_items_but_not_the_counts(rider, staff):
    await send_message(rider, (await offers.create_submitted_offer(rider))["id"])

    queue = await fetch_queue(staff, category="messages")

    assert [item["kind"] for item in queue["items"]] == ["answer_message"]
    assert {"category": "pricing", "item_count": 1} in queue["counts"]


async def test_answered_thread_leaves_the_queue(rider, staff):
    offer = await offers.create_priced_offer(rider, staff)
    await send_message(rider, offer["id"])

    await send_message(staff, offer["id"])

    assert await list_kinds(staff) == []


async def test_accepted_sale_waits_for_the_paperwork_of_the_seller(rider, staff):
    await offers.create_accepted_offer(rider, staff)

    assert await list_kinds(staff) == []


async def test_accepted_sale_with_paperwork_needs_a_pickup(rider, staff):
    await offers.complete_paperwork(rider, await offers.create_accepted_offer(rider, staff))

    assert await list_kinds(staff) == ["start_pickup"]


async def test_inspection_is_due_at_the_next_payout_cutoff(rider, staff, settings):
    await offers.create_inspecting_offer(rider, staff, offer_cents=600_000, lien_payoff_cents=520_000)

    [item] = (await fetch_queue(staff))["items"]

    assert (item["kind"], item["amount_cents"]) == ("inspect_sale", 80_000)
    assert datetime.fromisoformat(item["due_at"]).astimezone(settings.operator_time_zone).time() == time(14)


async def test_collected_sale_with_a_lien_needs_its_payoff_sent(rider, staff):
    await offers.create_collected_offer(rider, staff, offer_cents=600_000, lien_payoff_cents=520_000)

    [item] = (await fetch_queue(staff, category="payouts"))["items"]

    assert (item["kind"], item["amount_cents"]) == ("send_lien_payoff", 520_000)


async def test_failed_deposit_is_a_payout_item(rider, staff, database):
    await offers.create_collected_offer(rider, staff)
    database.execute(update(Payout).values(status="failed"))

    assert await list_kinds(staff, category="payouts") == ["resolve_failed_payout"]


async def test_scheduled_deposit_does_not_count_toward_the_record_limit(rider, staff, database, monkeypatch):
    monkeypatch.setattr(offer_items, "MAX_RECORDS_PER_SOURCE", 1)
    await offers.create_collected_offer(rider, staff, offer_cents=600_000, lien_payoff_cents=520_000)
    database.execute(update(Payout).where(Payout.kind == "sale_proceeds").values(status="scheduled", send_on=date.min))

    assert await list_kinds(staff, category="payouts") == ["send_lien_payoff"]


async def test_collected_vehicle_is_an_item_until_it_has_a_listing(rider, staff):
    offer = await offers.create_collected_offer(rider, staff)
    assert await list_kinds(staff) == ["create_listing"]

    read_json(await staff.put(f"/staff/offers/{offer['id']}/listing"))

    assert await list_kinds(staff) == []


async def test_undecided_loan_targets_its_quote(rider, staff):
    _, quotes = await create_loan(rider, staff)

    [item] = (await fetch_queue(staff))["items"]

    assert (item["kind"], item["target_type"], item["target_id"]) == ("record_loan_decision", "loan", quotes[0]["id"])


async def test_approved_loan_needs_its_funding_recorded(rider, staff):
    _, quotes = await create_loan(rider, staff)
    read_json(await staff.post(f"/staff/loans/{quotes[0]['id']}/approve"))

    assert await list_kinds(staff) == ["record_funding"]


async def test_balance_is_not_an_item_before_it_is_overdue(rider, staff):
    await orders.create_paid_order(rider, staff)

    assert await list_kinds(staff) == []


async def test_delivery_has_the_deadline_that_the_buyer_sees(rider, staff):
    order = await orders.schedule_order(staff, await orders.create_paid_order(rider, staff))

    [item] = (await fetch_queue(staff))["items"]

    assert (item["kind"], item["due_at"]) == ("deliver", order["next_step"]["due_at"])


async def test_delivered_order_needs_its_title_sent(rider, staff):
    await orders.create_delivered_order(rider, staff)

    assert await list_kinds(staff) == ["send_title"]


async def test_title_that_has_not_arrived_in_time_is_an_item(rider, staff, database):
    await orders.create_delivered_order(rider, staff)
    database.execute(update(Order).values(title_sent_at=Order.delivered_at - timedelta(days=20)))

    assert await list_kinds(staff) == ["trace_title"]


async def test_refund_request_needs_a_review(rider, staff):
    read_json(await orders.post_refund_request(rider, await orders.create_delivered_order(rider, staff)))

    assert await list_kinds(staff) == ["review_refund"]


async def test_refund_item_has_only_the_amount_that_staff_send(rider, staff):
    await orders.refund_order(rider, staff, await orders.create_delivered_order(rider, staff, price_cents=850_000))

    [item] = (await fetch_queue(staff))["items"]

    assert (item["kind"], item["amount_cents"]) == ("send_refund", 800_000)


async def test_query_count_does_not_grow_with_the_queue(rider, staff):
    async def add_work_and_count_queries():
        await orders.create_delivered_order(rider, staff)
        await offers.create_inspecting_offer(rider, staff)
        with record_statements() as statements:
            await fetch_queue(staff)
        return len(statements)

    assert await add_work_and_count_queries() == await add_work_and_count_queries()
