import csv
from datetime import UTC, datetime
from io import StringIO

import pytest
from sqlalchemy import update

from kickstand.ledger_reports import queries
from kickstand.payments.models import LedgerEntry
from tests.helpers import read_error, read_json
from tests.offers.factories import create_inspecting_offer
from tests.orders.factories import create_paid_order, post_cancellation, record_balance


async def fetch_ledger(staff, **params):
    return read_json(await staff.get("/staff/ledger", params=params))


async def export_rows(staff, **params):
    response = await staff.get("/staff/ledger/export", params=params)
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))


@pytest.mark.parametrize("path", ["/staff/ledger", "/staff/ledger/export"])
async def test_ledger_is_refused_to_a_rider(rider, path):
    assert read_error(await rider.get(path)) == (403, "staff_only")


async def test_entries_are_signed_and_newest_first(rider, staff):
    await post_cancellation(rider, await create_paid_order(rider, staff))

    lines = [(line["kind"], line["signed_amount_cents"]) for line in (await fetch_ledger(staff))["items"]]

    assert lines == [("card_refund", -50_000), ("card_deposit", 50_000)]


async def test_entry_of_an_offer_names_its_vehicle_and_seller(rider, staff):
    offer = await create_inspecting_offer(rider, staff, offer_cents=400_000, lien_payoff_cents=520_000)

    [line] = (await fetch_ledger(staff))["items"]

    assert (line["subject_type"], line["subject_id"]) == ("offer", offer["id"])
    assert (line["vehicle_title"], line["customer_email"]) == ("2019 Yamaha MT-07", rider.email)


async def test_totals_sum_the_received_and_sent_entries(rider, staff):
    order = await create_paid_order(rider, staff, price_cents=850_000)
    await record_balance(staff, order)
    await post_cancellation(rider, order)

    totals = read_json(await staff.get("/staff/ledger/totals"))

    assert totals == {"received_cents": 850_000, "sent_cents": 50_000, "net_cents": 800_000}


@pytest.mark.parametrize(
    ("period", "line_count"), [("this_month", 0), ("last_month", 1), ("this_year", 0), ("last_year", 1), ("all", 1)]
)
async def test_periods_follow_the_operator_time_zone(rider, staff, database, monkeypatch, period, line_count):
    await create_paid_order(rider, staff)
    # This is 11 pm on December 31 in Chicago.
    database.execute(update(LedgerEntry).values(created_at=datetime(2027, 1, 1, 5, tzinfo=UTC)))
    monkeypatch.setattr(queries, "get_current_time", lambda: datetime(2027, 1, 15, tzinfo=UTC))

    assert len((await fetch_ledger(staff, period=period))["items"]) == line_count


async def test_export_has_only_the_selected_period(rider, staff):
    await create_paid_order(rider, staff)

    assert await export_rows(staff, period="last_year") == []


async def test_export_keeps_a_negative_amount_numeric(rider, staff):
    order = await create_paid_order(rider, staff)
    await post_cancellation(rider, order)

    cells = [(row["Type"], row["Amount (USD)"], row["Order"]) for row in await export_rows(staff)]

    assert cells == [("Card deposit", "500.00", order["number"]), ("Card refund", "-500.00", order["number"])]


@pytest.mark.parametrize("name", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "\uff1d1+1"])
async def test_export_escapes_a_name_that_starts_a_formula(rider, staff, name):
    read_json(await rider.patch("/profile", json={"name": name}))
    await create_paid_order(rider, staff)

    [row] = await export_rows(staff)

    assert row["Customer"] == f"'{name}"


async def test_export_keeps_delimiters_and_quotes_within_one_cell(rider, staff):
    read_json(await rider.patch("/profile", json={"name": 'Zoë",=1+1;=2'}))
    await create_paid_order(rider, staff)

    [row] = await export_rows(staff)

    assert (row["Customer"], row["Email"]) == ('Zoë",=1+1;=2', rider.email)
