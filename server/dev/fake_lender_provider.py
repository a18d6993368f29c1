"""A lender network with fixed rates."""

from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

import anyio

from kickstand.core.lender_provider import ApplicationRefusedError, CreditApplication, LoanTerms
from kickstand.core.models import get_current_time

QUOTE_LIFETIME = timedelta(days=30)
# Lender label, APR in basis points and term in months.
RATES = [("Switchback Credit", 649, 48), ("Open Road Bank", 799, 60), ("Trailhead Lending", 999, 84)]


class LenderMode(StrEnum):
    NORMAL = "normal"
    SLOW = "slow"
    UNREACHABLE = "unreachable"
    REFUSING = "refusing"
    NO_QUOTES = "no_quotes"


class FakeLenderProvider:
    def __init__(self) -> None:
        self.mode = LenderMode.NORMAL
        self.slow_delay_seconds = 8.0

    async def route_application(self, application: CreditApplication) -> list[LoanTerms]:
        # The errors quote the SSN, as a real client's can, so that tests detect a leak of their text.
        match self.mode:
            case LenderMode.SLOW:
                await anyio.sleep(self.slow_delay_seconds)
            case LenderMode.UNREACHABLE:
                raise ConnectionError(f"connection reset while sending ssn={application.ssn.get_secret_value()}")
            case LenderMode.REFUSING:
                raise ApplicationRefusedError(f"ssn={application.ssn.get_secret_value()} could not be verified")
            case LenderMode.NO_QUOTES:
                return []
        return [calculate_loan_terms(label, application.amount_cents, apr_bp, term) for label, apr_bp, term in RATES]


def round_to_cents(amount: Decimal) -> int:
    return int(amount.to_integral_value(ROUND_HALF_UP))


def calculate_loan_terms(lender_label: str, principal_cents: int, apr_bp: int, term_months: int) -> LoanTerms:
    """Amortise with interest rounded each month. The last payment absorbs the rounding."""
    monthly_rate = Decimal(apr_bp) / 10_000 / 12
    monthly_cents = round_to_cents(principal_cents * monthly_rate / (1 - (1 + monthly_rate) ** -term_months))
    balance_cents = principal_cents
    finance_charge_cents = 0
    for _ in range(term_months):
        interest_cents = round_to_cents(balance_cents * monthly_rate)
        finance_charge_cents += interest_cents
        balance_cents += interest_cents - monthly_cents
    return LoanTerms(
        lender_label=lender_label,
        amount_financed_cents=principal_cents,
        apr_bp=apr_bp,
        term_months=term_months,
        monthly_cents=monthly_cents,
        finance_charge_cents=finance_charge_cents,
        total_of_payments_cents=principal_cents + finance_charge_cents,
        expires_at=get_current_time() + QUOTE_LIFETIME,
    )
