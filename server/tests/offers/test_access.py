import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from kickstand.core.database import DatabaseRole
from tests.helpers import read_error, read_field_errors, read_json, use_database_role
from tests.offers.factories import (
    complete_paperwork,
    create_accepted_offer,
    create_inspecting_offer,
    create_submitted_offer,
    post_offer,
    post_staff_action,
)


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("GET", "/bill-of-sale"), ("POST", "/withdraw")])
async def test_another_users_offer_is_not_found(rider, other_rider, staff, method, suffix):
    offer = await create_accepted_offer(rider, staff)

    assert read_error(await other_rider.request(method, f"/offers/{offer['id']}{suffix}")) == (404, "offer_not_found")


async def test_list_omits_another_users_offers(rider, other_rider):
    await create_submitted_offer(rider)

    assert read_json(await other_rider.get("/offers"))["items"] == []


@pytest.mark.parametrize("field", ["photo_keys", "doc_keys", "identity_doc_keys"])
async def test_another_users_files_are_not_found(rider, other_rider, staff, field):
    offer = await complete_paperwork(rider, await create_accepted_offer(rider, staff))

    assert (await other_rider.get(f"/media/{offer[field][0]}")).status_code == 404


async def test_another_users_photos_cannot_be_attached(rider, other_rider):
    offer = await create_submitted_offer(rider)

    response = await post_offer(other_rider, photo_keys=offer["photo_keys"])

    assert read_field_errors(response) == {"photo_keys": "unknown_media"}


async def test_seller_cannot_price_their_own_offer(rider):
    offer = await create_submitted_offer(rider)

    assert read_error(await post_staff_action(rider, offer, "price", offer_cents=1)) == (403, "staff_only")


async def test_guest_cannot_list_offers(guest):
    assert read_error(await guest.get("/offers")) == (401, "unauthorized")


@pytest.mark.parametrize("assignment", ["offer_cents = 1", "status = 'paid'", "payout_ref = 'token'"])
async def test_row_rules_stop_a_seller_from_writing_protected_columns(rider, database, assignment):
    await create_submitted_offer(rider)

    with use_database_role(database, DatabaseRole.USER, rider.user_id), pytest.raises(ProgrammingError, match="denied"):
        database.execute(text(f"UPDATE offer_requests SET {assignment}"))


async def test_row_rules_hide_another_users_payouts(rider, other_rider, staff, database):
    read_json(await post_staff_action(staff, await create_inspecting_offer(rider, staff), "pass-inspection"))

    with use_database_role(database, DatabaseRole.USER, other_rider.user_id):
        assert database.scalar(text("SELECT count(*) FROM payouts")) == 0
