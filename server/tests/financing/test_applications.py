from unittest.mock import AsyncMock

import pytest
from sqlalchemy.exc import ProgrammingError
from sqlmodel import select, update

from dev.fake_lender_provider import LenderMode, calculate_loan_terms
from kickstand.core.models import get_current_time
from kickstand.financing import applications
from kickstand.financing.models import FinanceApplication, LenderQuote
from tests.financing.factories import build_application_body, create_finance_application, fetch_latest_application
from tests.helpers import read_error, read_field_errors, read_json, use_database_role
from tests.offers.factories import create_accepted_trade
from tests.vehicles.factories import create_listed_vehicle


async def post_application(rider, vehicle, **overrides):
    return await rider.post("/finance-applications", json=build_application_body(vehicle, **overrides))


async def test_quotes_mark_the_lowest_cost_and_the_lowest_payment(rider, vehicle):
    application = await create_finance_application(rider, vehicle)

    quotes = application["quotes"]
    assert [(quote["monthly_cents"], quote["has_lowest_cost"], quote["has_lowest_payment"]) for quote in quotes] == [
        (21_339, True, False),
        (18_244, False, False),
        (14_936, False, True),
    ]


async def test_amount_financed_is_the_price_less_the_trade_credit(rider, staff, vehicle):
    trade = await create_accepted_trade(rider, staff, offer_cents=300_000)

    application = await create_finance_application(rider, vehicle, trade_offer_id=trade["id"])

    assert application["amount_cents"] == 600_000


async def test_application_is_refused_when_nothing_is_due(rider, staff, vehicle):
    trade = await create_accepted_trade(rider, staff, offer_cents=1_000_000)

    response = await post_application(rider, vehicle, trade_offer_id=trade["id"])

    assert read_error(response) == (409, "nothing_to_finance")


async def test_application_does_not_reserve_the_vehicle(rider, vehicle):
    await create_finance_application(rider, vehicle)

    assert read_json(await rider.get(f"/vehicles/{vehicle['id']}"))["status"] == "listed"


async def test_consent_is_stored_with_its_version_and_time(rider, vehicle, database):
    await create_finance_application(rider, vehicle)

    row = database.execute(select(FinanceApplication)).one()
    assert row.consent_version == "credit-check-1"
    assert row.consented_at >= row.created_at


async def test_provider_receives_the_ssn_as_nine_digits(rider, vehicle, providers):
    providers.lenders.route_application = AsyncMock(return_value=[])

    await create_finance_application(rider, vehicle, ssn=" 123-45-6789 ")

    assert providers.lenders.route_application.await_args.args[0].ssn.get_secret_value() == "123456789"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("ssn", "123-45-678", "invalid_ssn"),
        ("ssn", "000-45-6789", "invalid_ssn"),
        ("date_of_birth", f"{get_current_time().year - 17}-01-01", "invalid_age"),
        ("consent_version", None, "literal_error"),
        ("income_cents", -1, "greater_than_equal"),
        ("vehicle_id", None, "missing"),
    ],
)
async def test_invalid_field_is_named(rider, vehicle, field, value, expected_code):
    response = await post_application(rider, vehicle, **{field: value})

    assert read_field_errors(response) == {field: expected_code}


@pytest.mark.parametrize(
    ("mode", "expected_error"),
    [
        (LenderMode.SLOW, (503, "lender_timeout")),
        (LenderMode.UNREACHABLE, (503, "lender_unavailable")),
        (LenderMode.REFUSING, (422, "lender_refused")),
    ],
)
async def test_routing_failure_reports_its_cause(rider, vehicle, providers, monkeypatch, mode, expected_error):
    monkeypatch.setattr(applications, "ROUTING_TIMEOUT_SECONDS", 0.01)
    providers.lenders.mode = mode

    assert read_error(await post_application(rider, vehicle)) == expected_error


async def test_application_without_quotes_is_declined(rider, vehicle, providers):
    providers.lenders.mode = LenderMode.NO_QUOTES

    application = await create_finance_application(rider, vehicle)

    assert (application["status"], application["quotes"]) == ("declined", [])


@pytest.mark.parametrize(("amount_cents", "term_months"), [(900_000, 23), (900_000, 85), (800_000, 60)])
async def test_quote_with_another_amount_or_term_is_dropped(rider, vehicle, providers, amount_cents, term_months):
    terms = calculate_loan_terms("Lender", amount_cents, 600, term_months)
    providers.lenders.route_application = AsyncMock(return_value=[terms])

    assert (await create_finance_application(rider, vehicle))["quotes"] == []


async def test_eleventh_application_in_a_day_is_refused(rider, vehicle):
    for _ in range(10):
        await create_finance_application(rider, vehicle)

    assert read_error(await post_application(rider, vehicle)) == (429, "too_many_applications")


async def test_latest_application_is_the_newest_one_with_quotes(rider, staff, vehicle, providers):
    await create_finance_application(rider, await create_listed_vehicle(staff))
    expected_application = await create_finance_application(rider, vehicle)
    providers.lenders.mode = LenderMode.NO_QUOTES
    await create_finance_application(rider, vehicle)

    assert await fetch_latest_application(rider) == expected_application


@pytest.mark.parametrize("model", [FinanceApplication, LenderQuote])
async def test_row_rules_hide_another_users_rows(rider, other_rider, vehicle, database, model):
    await create_finance_application(rider, vehicle)

    with use_database_role(database, "kickstand_user", other_rider.user_id):
        assert database.execute(select(model)).all() == []


async def test_row_rules_stop_an_applicant_from_changing_a_quote(rider, vehicle, database):
    await create_finance_application(rider, vehicle)

    with use_database_role(database, "kickstand_user", rider.user_id), pytest.raises(ProgrammingError, match="denied"):
        database.execute(update(LenderQuote).values(apr_bp=0))


async def test_anonymized_application_keeps_no_identifying_column(rider, vehicle, context, database):
    await create_finance_application(rider, vehicle)

    async with context.open_system_session() as session:
        await applications.anonymize_applications(session, rider.user_id)

    row = database.execute(select(FinanceApplication)).one()
    assert (row.user_id, row.legal_name, row.date_of_birth, row.address) == (None, None, None, None)
