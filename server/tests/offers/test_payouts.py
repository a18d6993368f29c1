import asyncio
from datetime import date, time, timedelta

import pytest
from sqlalchemy import select, update

from dev.fake_payment_provider import PaymentBehavior
from kickstand.offers.models import Payout
from kickstand.offers.tasks import reconcile_payouts, send_due_payouts
from kickstand.payments.models import LedgerEntry, PaymentAttempt
from tests.helpers import advance_time, read_error, read_json
from tests.offers.factories import (
    BANK_ACCOUNT,
    create_inspecting_offer,
    fetch_offer,
    list_notification_titles,
    post_staff_action,
)

pytestmark = pytest.mark.usefixtures("before_cutoff")


@pytest.fixture
async def offer(rider, staff):
    return await create_inspecting_offer(rider, staff, offer_cents=400_000)


async def pass_inspection(staff, offer, providers, behavior=PaymentBehavior.NORMAL):
    providers.payments.set_behavior(behavior)
    offer = read_json(await post_staff_action(staff, offer, "pass-inspection"))
    providers.payments.set_behavior(PaymentBehavior.NORMAL)
    return offer


def read_statuses(offer):
    return offer["status"], offer["payouts"][0]["status"]


def list_sent_amounts(providers):
    return [payment.amount_cents for payment in providers.payments.list_succeeded_payments()]


async def test_deposit_before_the_cutoff_is_sent_at_once(staff, offer, providers):
    offer = await pass_inspection(staff, offer, providers)

    assert read_statuses(offer) == ("paid", "sent")
    assert list_sent_amounts(providers) == [400_000]


async def test_deposit_after_the_cutoff_waits_for_its_day(rider, staff, offer, providers, context, settings):
    settings.payout_cutoff = time.min
    await pass_inspection(staff, offer, providers)

    await send_due_payouts(context)

    assert read_statuses(await fetch_offer(rider, offer)) == ("inspecting", "scheduled")


async def test_concurrent_jobs_send_a_due_deposit_once(staff, offer, providers, context, database, settings):
    settings.payout_cutoff = time.min
    await pass_inspection(staff, offer, providers)
    database.execute(update(Payout).values(send_on=date(2020, 1, 2)))

    await asyncio.gather(send_due_payouts(context), send_due_payouts(context))

    assert list_sent_amounts(providers) == [400_000]


async def test_passing_inspection_twice_pays_once(staff, offer, providers):
    await asyncio.gather(*(post_staff_action(staff, offer, "pass-inspection") for _ in range(2)))

    assert list_sent_amounts(providers) == [400_000]


async def test_failed_deposit_reopens_the_bank_form(staff, offer, providers):
    offer = await pass_inspection(staff, offer, providers, PaymentBehavior.REFUSING)

    assert read_statuses(offer) == ("inspecting", "failed")
    assert offer["missing_requirements"] == ["bank_account"]


async def test_failed_deposit_notifies_the_seller(rider, staff, offer, providers):
    await pass_inspection(staff, offer, providers, PaymentBehavior.REFUSING)

    assert (await list_notification_titles(rider))[0] == "Your deposit didn't go through"


async def test_failed_deposit_is_sent_to_the_new_account(rider, staff, offer, providers, context):
    await pass_inspection(staff, offer, providers, PaymentBehavior.REFUSING)

    await rider.put(f"/offers/{offer['id']}/bank-account", json=BANK_ACCOUNT)
    await send_due_payouts(context)

    assert read_statuses(await fetch_offer(rider, offer)) == ("paid", "sent")


async def test_deposit_is_retried_when_the_provider_was_unreachable(staff, offer, providers, context):
    await pass_inspection(staff, offer, providers, PaymentBehavior.UNREACHABLE)

    await send_due_payouts(context)

    assert list_sent_amounts(providers) == [400_000]


@pytest.mark.parametrize("behavior", [PaymentBehavior.TIMEOUT_BEFORE_PAYMENT, PaymentBehavior.TIMEOUT_AFTER_PAYMENT])
async def test_deposit_that_timed_out_is_paid_exactly_once(rider, staff, offer, providers, context, database, behavior):
    await pass_inspection(staff, offer, providers, behavior)
    advance_time(database, PaymentAttempt, timedelta(minutes=1))

    for run_job in (send_due_payouts, reconcile_payouts, send_due_payouts):
        await run_job(context)

    assert list_sent_amounts(providers) == [400_000]
    assert (await fetch_offer(rider, offer))["status"] == "paid"


async def test_bank_account_cannot_change_while_a_deposit_is_unconfirmed(rider, staff, offer, providers):
    await pass_inspection(staff, offer, providers, PaymentBehavior.TIMEOUT_AFTER_PAYMENT)

    response = await rider.put(f"/offers/{offer['id']}/bank-account", json=BANK_ACCOUNT)

    assert read_error(response) == (409, "action_not_allowed")


async def test_lien_payoff_stays_in_the_queue_until_staff_record_it(rider, staff, providers):
    offer = await pass_inspection(staff, await create_inspecting_offer(rider, staff, lien_payoff_cents=100), providers)

    queue = read_json(await staff.get("/staff/offers", params={"queue": "payouts"}))

    assert [item["id"] for item in queue["items"]] == [offer["id"]]


async def test_recorded_lien_payoff_enters_the_ledger_once(rider, staff, providers, database):
    offer = await create_inspecting_offer(rider, staff, offer_cents=600_000, lien_payoff_cents=520_000)
    [payout_id] = (await pass_inspection(staff, offer, providers))["recordable_payout_ids"]

    for _ in range(2):
        await post_staff_action(staff, offer, f"payouts/{payout_id}/record", reference="Wire 1042")

    entries = database.execute(select(LedgerEntry.kind, LedgerEntry.amount_cents)).all()
    assert sorted(entries) == [("lien_payoff", 520_000), ("payout", 80_000)]


async def test_staff_cannot_record_a_deposit_as_sent(staff, offer, providers, settings):
    settings.payout_cutoff = time.min
    [deposit] = (await pass_inspection(staff, offer, providers))["payouts"]

    response = await post_staff_action(staff, offer, f"payouts/{deposit['id']}/record", reference="Wire 1042")

    assert read_error(response) == (409, "action_not_allowed")
