import pytest

from kickstand.offers.trades import get_trade
from kickstand.orders.bill_of_sale import build_bill_of_sale
from kickstand.orders.service import get_order
from tests.helpers import read_error, read_field_errors, read_json
from tests.media.factories import upload_media
from tests.offers.factories import create_accepted_trade
from tests.orders.factories import create_paid_order, post_staff_action


@pytest.fixture
async def order(rider, staff):
    return await create_paid_order(rider, staff)


async def attach_document(staff, order, key):
    return await post_staff_action(staff, order, "documents", key=key, title="Temporary tag")


async def test_bill_of_sale_waits_for_the_paperwork(rider, order):
    assert read_error(await rider.get(f"/orders/{order['id']}/bill-of-sale")) == (404, "document_not_found")


async def test_buyer_downloads_the_bill_of_sale_as_a_pdf(rider, staff, order):
    await post_staff_action(staff, order, "start-paperwork")

    response = await rider.get(f"/orders/{order['id']}/bill-of-sale")

    assert (response.headers["content-type"], response.content[:5]) == ("application/pdf", b"%PDF-")


async def test_bill_of_sale_itemises_the_amount_due(rider, staff, context):
    trade = await create_accepted_trade(rider, staff, offer_cents=300_000)
    order = await create_paid_order(rider, staff, trade=trade, price_cents=1_000_000)
    async with context.open_system_session() as session:
        stored_order = await get_order(session, order["id"])

    assert build_bill_of_sale(context.settings, stored_order, None).price_lines == [
        ("Price", 1_000_000),
        ("Trade credit", -300_000),
        ("Fees", 0),
        ("Delivery", 0),
        ("Amount due", 700_000),
    ]


async def test_bill_of_sale_states_where_the_value_of_the_trade_goes(rider, staff, context):
    trade = await create_accepted_trade(rider, staff, offer_cents=1_500_000, lien_payoff_cents=200_000)
    order = await create_paid_order(rider, staff, trade=trade, price_cents=1_000_000)
    async with context.open_system_session() as session:
        stored_order, stored_trade = await get_order(session, order["id"]), await get_trade(session, trade["id"])

    assert build_bill_of_sale(context.settings, stored_order, stored_trade).terms[2:5] == [
        "The buyer transfers the trade-in to the seller for $15,000.",
        "The seller pays $2,000 to the trade-in's lienholder.",
        "The seller pays the remaining $3,000 to the buyer.",
    ]


async def test_attached_file_belongs_to_the_buyer(rider, other_rider, staff, order):
    key = await upload_media(staff, "document")

    order = read_json(await attach_document(staff, order, key))

    assert order["documents"] == [{"key": key, "title": "Temporary tag", "content_type": "image/jpeg"}]
    assert [(await user.get(f"/media/{key}")).status_code for user in (rider, other_rider)] == [200, 404]


async def test_file_of_another_customer_cannot_be_attached(other_rider, staff, order):
    response = await attach_document(staff, order, await upload_media(other_rider, "document"))

    assert read_field_errors(response) == {"key": "unknown_media"}


async def test_removed_file_is_hidden_from_the_buyer(rider, staff, order):
    key = await upload_media(staff, "document")
    await attach_document(staff, order, key)

    order = read_json(await staff.delete(f"/staff/orders/{order['id']}/documents/{key}"))

    assert order["documents"] == []
    assert (await rider.get(f"/media/{key}")).status_code == 404
