from hypothesis import given
from hypothesis import strategies as st

from kickstand.pricing import SaleProceeds, calculate_price_breakdown, calculate_sale_proceeds

cents = st.integers(min_value=0, max_value=100_000_000)


def test_price_is_due_without_a_trade():
    breakdown = calculate_price_breakdown(price_cents=1_000_000)

    assert (breakdown.due_cents, breakdown.fees_cents, breakdown.delivery_cents) == (1_000_000, 0, 0)


def test_trade_credit_reduces_the_amount_due():
    breakdown = calculate_price_breakdown(price_cents=1_000_000, offer_cents=300_000)

    assert (breakdown.trade_credit_cents, breakdown.due_cents) == (300_000, 700_000)


def test_negative_equity_is_added_to_the_amount_due():
    breakdown = calculate_price_breakdown(price_cents=1_000_000, offer_cents=300_000, lien_payoff_cents=450_000)

    assert (breakdown.negative_equity_cents, breakdown.due_cents) == (150_000, 1_150_000)


def test_equity_above_the_price_is_paid_out():
    breakdown = calculate_price_breakdown(price_cents=1_000_000, offer_cents=1_200_000)

    assert (breakdown.trade_credit_cents, breakdown.excess_payout_cents, breakdown.due_cents) == (1_000_000, 200_000, 0)


def test_lien_payoff_reduces_the_trade_credit():
    breakdown = calculate_price_breakdown(price_cents=1_000_000, offer_cents=1_200_000, lien_payoff_cents=500_000)

    assert (breakdown.excess_payout_cents, breakdown.due_cents) == (0, 300_000)


def test_sale_pays_the_lienholder_before_the_seller():
    proceeds = calculate_sale_proceeds(offer_cents=600_000, lien_payoff_cents=520_000)

    assert proceeds == SaleProceeds(lien_payoff_cents=520_000, seller_payout_cents=80_000, shortfall_cents=0)


def test_seller_covers_a_lien_above_the_offer():
    proceeds = calculate_sale_proceeds(offer_cents=400_000, lien_payoff_cents=520_000)

    assert proceeds == SaleProceeds(lien_payoff_cents=520_000, seller_payout_cents=0, shortfall_cents=120_000)


@given(price_cents=cents, offer_cents=cents, lien_payoff_cents=cents)
def test_operator_nets_the_price_less_the_offer(price_cents, offer_cents, lien_payoff_cents):
    breakdown = calculate_price_breakdown(price_cents, offer_cents, lien_payoff_cents)

    assert breakdown.due_cents - breakdown.excess_payout_cents - lien_payoff_cents == price_cents - offer_cents
