"""A lender network with fixed rates, and the dev route that sets its behaviour."""

from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from http import HTTPStatus

import anyio
from fastapi import APIRouter

from kickstand.core.dependencies import Context
from kickstand.core.lender_provider import ApplicationRefusedError, CreditApplication, LoanTerms
from kickstand.core.models import get_current_time
from kickstand.core.schemas import RequestModel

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
        # Like a careless real client, the errors quote the SSN, so that tests detect a leak of their text.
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


class LenderModeRequest(RequestModel):
    mode: LenderMode


router = APIRouter()


@router.put("/lender-provider", status_code=HTTPStatus.NO_CONTENT)
async def set_lender_mode(body: LenderModeRequest, context: Context) -> None:
    provider = context.providers.lenders
    if not isinstance(provider, FakeLenderProvider):
        raise TypeError(f"providers.lenders is a {type(provider).__name__}, not a FakeLenderProvider")
    provider.mode = body.mode
