import pytest

from dev.fake_lender_provider import calculate_loan_terms


def test_total_of_payments_includes_the_adjusted_last_payment():
    terms = calculate_loan_terms("Lender", principal_cents=1_200_000, apr_bp=600, term_months=60)

    assert (terms.monthly_cents, terms.total_of_payments_cents) == (23_199, 23_199 * 59 + 23_225)


@pytest.mark.parametrize(
    ("apr_bp", "term_months", "expected_charge_cents"), [(649, 48, 124_291), (799, 60, 194_674), (999, 84, 354_677)]
)
def test_finance_charge_is_the_sum_of_monthly_interest(apr_bp, term_months, expected_charge_cents):
    terms = calculate_loan_terms("Lender", principal_cents=900_000, apr_bp=apr_bp, term_months=term_months)

    assert terms.finance_charge_cents == expected_charge_cents
