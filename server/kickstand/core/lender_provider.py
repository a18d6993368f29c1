"""The interface to the service that routes a credit application to the operator's lenders."""

from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Protocol
from uuid import UUID

from pydantic import SecretStr

from kickstand.core.address import Address


@dataclass(frozen=True)
class CreditApplication:
    application_id: UUID
    amount_cents: int
    vin: str
    legal_name: str = field(repr=False)
    date_of_birth: date = field(repr=False)
    address: Address = field(repr=False)
    ssn: SecretStr
    employment: str
    annual_income_cents: int
    monthly_housing_cents: int


@dataclass(frozen=True)
class LoanTerms:
    """One lender's quote. `total_of_payments_cents` includes the adjusted last payment."""

    lender_label: str
    amount_financed_cents: int
    apr_bp: int
    term_months: int
    monthly_cents: int
    finance_charge_cents: int
    total_of_payments_cents: int
    expires_at: datetime


class ApplicationRefusedError(Exception):
    """The routing service rejected the application itself, for example because it could not verify the applicant."""


class LenderProvider(Protocol):
    async def route_application(self, application: CreditApplication) -> list[LoanTerms]:
        """Return the lenders' quotes, or none if no lender offers credit.

        Raises `ApplicationRefusedError` on a refusal. Any other exception means that the service is unavailable.
        """
