from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kickstand.core.pagination import PageQuery
from kickstand.core.schemas import RequestModel, ResponseModel
from kickstand.messages.models import SubjectType
from kickstand.payments.models import PaymentKind


class LedgerPeriod(StrEnum):
    THIS_MONTH = "this_month"
    LAST_MONTH = "last_month"
    THIS_YEAR = "this_year"
    LAST_YEAR = "last_year"
    ALL = "all"


class LedgerFilter(RequestModel):
    period: LedgerPeriod = LedgerPeriod.ALL


class LedgerQuery(LedgerFilter, PageQuery):
    pass


class LedgerReportLine(ResponseModel):
    id: UUID
    created_at: datetime
    kind: PaymentKind
    signed_amount_cents: int = Field(description="Positive when the operator received it.")
    subject_type: SubjectType
    subject_id: UUID
    order_number: str | None
    vehicle_title: str
    vin: str
    customer_name: str
    customer_email: str | None = Field(description="Null once the account is deleted.")
    payment_ref: str | None


class LedgerTotals(ResponseModel):
    received_cents: int
    sent_cents: int
    net_cents: int
