import pytest
from sqlalchemy import text

from dev.fake_payment_provider import PaymentBehavior
from kickstand.auth.models import Profile
from kickstand.notifications.outbox import send_outbox_emails
from kickstand.offers.bill_of_sale import build_bill_of_sale
from kickstand.offers.models import OfferRequest
from tests.helpers import read_error, read_field_errors, read_json
from tests.media.factories import PDF_CONTENT, upload_media
from tests.offers.factories import (
    BANK_ACCOUNT,
    complete_paperwork,
    create_accepted_offer,
    create_priced_offer,
    fetch_offer,
    post_staff_action,
)


async def put_bank_account(seller, offer, **overrides):
    return await seller.put(f"/offers/{offer['id']}/bank-account", json={**BANK_ACCOUNT, **overrides})


@pytest.fixture
async def offer(rider, staff):
    return await create_accepted_offer(rider, staff)


async def test_only_the_last_four_digits_of_the_account_are_stored(rider, offer, database):
    updated_offer = read_json(await put_bank_account(rider, offer, account_number="0001 2345 6789"))

    assert updated_offer["payout_account_last_four"] == "6789"
    assert "000123456789" not in database.scalar(text("SELECT offer_requests::text FROM offer_requests"))


@pytest.mark.parametrize(
    ("routing_number", "expected_code"),
    [
        ("021000022", "routing_number_checksum"),
        ("000000000", "routing_number_checksum"),
        ("02100002", "routing_number_length"),
    ],
)
async def test_bad_routing_number_is_a_field_error(rider, offer, routing_number, expected_code):
    response = await put_bank_account(rider, offer, routing_number=routing_number)

    assert read_field_errors(response) == {"routing_number": expected_code}


async def test_account_that_the_provider_refuses_is_a_field_error(rider, offer, providers):
    providers.payments.set_behavior(PaymentBehavior.REFUSING)

    assert read_field_errors(await put_bank_account(rider, offer)) == {"account_number": "bank_account_rejected"}


async def test_unreachable_provider_is_reported(rider, offer, providers):
    providers.payments.set_behavior(PaymentBehavior.UNREACHABLE)

    assert read_error(await put_bank_account(rider, offer)) == (503, "payments_unavailable")


async def test_bank_account_change_is_emailed(rider, offer, context, mail_sink):
    await put_bank_account(rider, offer)

    await send_outbox_emails(context)

    assert "Your payout account was updated" in [message["Subject"] for message in mail_sink.messages]


async def test_bank_account_is_refused_before_acceptance(rider, staff):
    offer = await create_priced_offer(rider, staff)

    assert read_error(await put_bank_account(rider, offer)) == (409, "action_not_allowed")


async def test_staff_are_told_which_documents_are_pdfs(rider, staff, offer):
    pdf_key, image_key = await upload_media(rider, "document", PDF_CONTENT), await upload_media(rider, "document")

    await rider.put(f"/offers/{offer['id']}/documents", json={"doc_keys": [pdf_key], "identity_doc_keys": [image_key]})

    assert read_json(await staff.get(f"/staff/offers/{offer['id']}"))["pdf_keys"] == [pdf_key]


async def test_staff_can_ask_for_the_documents_again(rider, staff, offer):
    await complete_paperwork(rider, offer)

    await post_staff_action(staff, offer, "request-documents", note="The title is out of focus.")

    assert (await fetch_offer(rider, offer))["missing_requirements"] == ["documents"]


async def test_accepted_offer_has_a_bill_of_sale(rider, offer):
    response = await rider.get(f"/offers/{offer['id']}/bill-of-sale")

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.content.startswith(b"%PDF-")


async def test_unaccepted_offer_has_no_bill_of_sale(rider, staff):
    offer = await create_priced_offer(rider, staff)

    assert read_error(await rider.get(f"/offers/{offer['id']}/bill-of-sale")) == (409, "action_not_allowed")


async def test_bill_of_sale_splits_the_price_between_lienholder_and_seller(rider, staff, context):
    offer = await create_accepted_offer(rider, staff, offer_cents=600_000, lien_payoff_cents=520_000)

    async with context.open_system_session() as session:
        seller = await session.get(Profile, rider.user_id)
        bill = build_bill_of_sale(await session.get(OfferRequest, offer["id"]), seller, context.settings)

    assert bill.price_lines == [
        ("Purchase price", 600_000),
        ("Loan payoff to Demo Credit Union", -520_000),
        ("Payable to the seller", 80_000),
    ]
