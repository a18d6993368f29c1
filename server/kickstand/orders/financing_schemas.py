from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from kickstand.core.address import Address
from kickstand.core.pagination import PageQuery
from kickstand.core.schemas import RequestModel, ResponseModel, collapse_whitespace
from kickstand.financing.models import Employment
from kickstand.financing.schemas import Applicant, QuoteTerms
from kickstand.orders.schemas import OrderVehicle

MAX_DECLINE_REASON_COUNT = 4

DeclineReason = Annotated[str, StringConstraints(min_length=1, max_length=200), AfterValidator(collapse_whitespace)]


class FinanceApplicationCreate(Applicant):
    vehicle_id: UUID | None = Field(default=None, description="The vehicle of a purchase that is not yet an order.")
    trade_offer_id: UUID | None = None
    order_id: UUID | None = Field(default=None, description="An unpaid order, in place of a vehicle and a trade-in.")


class FinanceQuoteSelection(RequestModel):
    finance_quote_id: UUID


class LoanDecline(RequestModel):
    reasons: list[DeclineReason] = Field(min_length=1, max_length=MAX_DECLINE_REASON_COUNT)


class LoanStage(StrEnum):
    """The progress of a loan, which is a quote that a buyer selected for an order."""

    AWAITING_DECISION = "awaiting_decision"
    AWAITING_FUNDING = "awaiting_funding"
    FUNDED = "funded"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class LoanQuery(PageQuery):
    stage: LoanStage = LoanStage.AWAITING_DECISION


class LoanSummary(ResponseModel):
    id: UUID = Field(description="The id of the quote.")
    quote: QuoteTerms
    stage: LoanStage
    selected_at: datetime
    legal_name: str | None
    order_id: UUID
    order_number: str
    vehicle: OrderVehicle


class LoanApplicant(ResponseModel):
    date_of_birth: date | None
    address: Address | None
    employment: Employment
    income_cents: int
    housing_cents: int
    consent_version: str
    consented_at: datetime


class LoanDetail(LoanSummary):
    applicant: LoanApplicant
    decided_at: datetime | None
    balance_cents: int
    can_record_funding: bool
