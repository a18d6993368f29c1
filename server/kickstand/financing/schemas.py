import re
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, SecretStr
from pydantic_core import PydanticCustomError

from kickstand.core.address import Address
from kickstand.core.models import get_current_time
from kickstand.core.schemas import Cents, RequestModel, ResponseModel, ShortText, remove_separators
from kickstand.financing.models import ApplicationStatus, Employment, QuoteStatus

MIN_APPLICANT_AGE = 18
MAX_APPLICANT_AGE = 120
# The Social Security Administration issues no number with a zero group, or with area 666 or 900 to 999.
SSN_PATTERN = re.compile(r"(?!000|666|9)[0-9]{3}(?!00)[0-9]{2}(?!0000)[0-9]{4}")


def normalize_ssn(value: SecretStr) -> SecretStr:
    digits = remove_separators(value.get_secret_value())
    if not SSN_PATTERN.fullmatch(digits):
        raise PydanticCustomError("invalid_ssn", "value is not a 9-digit Social Security number")
    return SecretStr(digits)


def check_applicant_age(date_of_birth: date) -> date:
    today = get_current_time().date()
    age = today.year - date_of_birth.year - ((today.month, today.day) < (date_of_birth.month, date_of_birth.day))
    if not MIN_APPLICANT_AGE <= age <= MAX_APPLICANT_AGE:
        raise PydanticCustomError("invalid_age", "date_of_birth must give an age from 18 to 120")
    return date_of_birth


class Applicant(RequestModel):
    legal_name: ShortText
    date_of_birth: Annotated[date, AfterValidator(check_applicant_age)]
    address: Address
    ssn: Annotated[SecretStr, Field(max_length=20), AfterValidator(normalize_ssn)]
    employment: Employment
    income_cents: Annotated[int, Field(ge=0, le=1_000_000_000, description="Annual income before tax.")]
    housing_cents: Annotated[Cents, Field(description="Monthly rent or mortgage payment.")]
    consent_version: Literal["credit-check-1"] = Field(description="The consent text that the applicant accepted.")


class QuoteTerms(ResponseModel):
    id: UUID
    status: QuoteStatus
    lender_label: str
    amount_financed_cents: int
    apr_bp: int
    term_months: int
    monthly_cents: int
    finance_charge_cents: int
    total_of_payments_cents: int
    expires_at: datetime
    decline_reasons: list[str]


class ComparedQuote(QuoteTerms):
    is_selectable: bool
    has_lowest_cost: bool
    has_lowest_payment: bool


class ApplicationDetail(ResponseModel):
    id: UUID
    created_at: datetime
    status: ApplicationStatus
    order_id: UUID | None
    amount_cents: int
    quotes: list[ComparedQuote]


class LatestApplication(ResponseModel):
    application: ApplicationDetail | None
