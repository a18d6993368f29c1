from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from kickstand.core.address import Address
from kickstand.core.pagination import PageQuery
from kickstand.core.schemas import (
    MAX_AMOUNT_CENTS,
    PositiveCents,
    RequestModel,
    ResponseModel,
    ShortText,
    reject_nul_character,
)
from kickstand.financing.schemas import QuoteTerms
from kickstand.media.models import ContentType
from kickstand.media.schemas import MediaKey
from kickstand.offers.trades import TradeIn
from kickstand.orders.models import OrderEventKind, OrderStatus
from kickstand.payments.models import PaymentKind
from kickstand.payments.schemas import LedgerLine
from kickstand.vehicles.models import VehicleType
from kickstand.vehicles.schemas import Mileage

OptionalNote = Annotated[str, StringConstraints(max_length=500), AfterValidator(reject_nul_character)]
Note = Annotated[str, StringConstraints(min_length=1, max_length=500), AfterValidator(reject_nul_character)]


class OrderAction(StrEnum):
    PAY_DEPOSIT = "pay_deposit"
    SELECT_FINANCING = "select_financing"
    CANCEL = "cancel"
    CONFIRM_TITLE = "confirm_title"
    REQUEST_REFUND = "request_refund"
    WITHDRAW_REFUND = "withdraw_refund"


class StaffOrderAction(StrEnum):
    RECORD_TRANSFER = "record_transfer"
    RECORD_FUNDING = "record_funding"
    RECORD_SHORTFALL = "record_shortfall"
    START_PAPERWORK = "start_paperwork"
    SCHEDULE_DELIVERY = "schedule_delivery"
    RECORD_DELIVERY = "record_delivery"
    RECORD_TITLE_SENT = "record_title_sent"
    RECORD_TITLE_RECEIVED = "record_title_received"
    COMPLETE_REFUND = "complete_refund"
    RECORD_REFUND = "record_refund"
    EXTEND_BALANCE = "extend_balance"
    EDIT_DOCUMENTS = "edit_documents"
    REJECT_REFUND = "reject_refund"
    FAIL_TRADE_INSPECTION = "fail_trade_inspection"
    CANCEL = "cancel"


class OrderPreviewRequest(RequestModel):
    vehicle_id: UUID
    trade_offer_id: UUID | None = None


class OrderCreate(OrderPreviewRequest):
    finance_quote_id: UUID | None = None
    # Negative equity can take the amount due above the highest price.
    expected_due_cents: int = Field(ge=0, le=2 * MAX_AMOUNT_CENTS)
    address: Address


class RefundRequest(RequestModel):
    reading: Mileage
    note: OptionalNote = ""


class StaffOrderQuery(PageQuery):
    status: OrderStatus | None = Field(default=None, description="Without it or `number`, the open orders are listed.")
    number: int | None = Field(default=None, ge=0, lt=10**9)


class StaffOrderRequest(RequestModel):
    expected_version: int | None = Field(default=None, description="Refuse the action if `version` has changed.")


class OrderReasonRequest(StaffOrderRequest):
    note: Note


class OrderNoteRequest(StaffOrderRequest):
    note: OptionalNote = ""


class OrderDateRequest(StaffOrderRequest):
    date: date


class OrderReadingRequest(StaffOrderRequest):
    reading: Mileage


class OrderDeliveryRequest(OrderReadingRequest):
    is_trade_collected: bool = Field(default=False, description="The trade-in passed inspection and was collected.")


class OrderPaymentRequest(StaffOrderRequest):
    kind: Literal[PaymentKind.BANK_TRANSFER, PaymentKind.LENDER_FUNDING, PaymentKind.SHORTFALL]
    amount_cents: PositiveCents


class OrderRefundRecordRequest(StaffOrderRequest):
    kind: PaymentKind


class OrderDocumentRequest(StaffOrderRequest):
    key: MediaKey
    title: ShortText


class OrderVehicle(ResponseModel):
    id: UUID
    vin: str
    type: VehicleType
    year: int
    make: str
    model: str
    mileage: int | None
    engine_hours: int | None
    photo_keys: list[str]


class OrderPrice(ResponseModel):
    price_cents: int
    trade_credit_cents: int
    negative_equity_cents: int
    excess_payout_cents: int
    fees_cents: int
    delivery_cents: int
    due_cents: int


class OrderPreview(ResponseModel):
    vehicle: OrderVehicle
    trade: TradeIn | None
    price: OrderPrice
    deposit_cents: int
    balance_cents: int = Field(description="The amount due after the deposit.")


class OrderPaymentState(StrEnum):
    UNPAID = "unpaid"
    DEPOSIT_PAID = "deposit_paid"
    FINANCING_SELECTED = "financing_selected"
    PAID_IN_FULL = "paid_in_full"
    REFUND_DUE = "refund_due"
    CLOSED = "closed"


class OrderSummary(OrderPrice):
    id: UUID
    number: str
    created_at: datetime
    status: OrderStatus
    payment_state: OrderPaymentState
    vehicle: OrderVehicle
    buyer_name: str | None
    payment_due_at: datetime
    balance_due_at: datetime | None
    delivery_date: date | None


class OrderActor(StrEnum):
    BUYER = "buyer"
    STAFF = "staff"
    LENDER = "lender"
    SYSTEM = "system"


class OrderStepKind(StrEnum):
    PAY_DEPOSIT = "pay_deposit"
    CONFIRM_PAYMENT = "confirm_payment"
    DECIDE_LOAN = "decide_loan"
    FUND_LOAN = "fund_loan"
    SEND_BALANCE = "send_balance"
    SEND_TRADE_PAPERWORK = "send_trade_paperwork"
    START_PAPERWORK = "start_paperwork"
    SCHEDULE_DELIVERY = "schedule_delivery"
    DELIVER = "deliver"
    SEND_TITLE = "send_title"
    CONFIRM_TITLE = "confirm_title"
    PAY_SHORTFALL = "pay_shortfall"
    REVIEW_REFUND = "review_refund"
    SEND_REFUND = "send_refund"


class OrderNextStep(ResponseModel):
    kind: OrderStepKind
    actor: OrderActor
    due_at: datetime | None


class OrderEventLine(ResponseModel):
    id: UUID
    created_at: datetime
    kind: OrderEventKind
    actor: OrderActor
    actor_id: UUID | None
    amount_cents: int | None
    note: str


class OrderDocument(ResponseModel):
    key: str
    title: str
    content_type: ContentType


class ReadingUnit(StrEnum):
    MILES = "miles"
    ENGINE_HOURS = "engine_hours"


class OrderGuarantee(ResponseModel):
    ends_at: datetime
    delivery_reading: int
    max_reading: int


class RefundFigures(ResponseModel):
    card_refund_cents: int
    transfer_refund_cents: int
    lender_refund_cents: int
    trade_payout_cents: int
    negative_equity_cents: int
    shortfall_cents: int = Field(description="The negative equity that the buyer has yet to pay.")


class OutstandingRefund(ResponseModel):
    kind: PaymentKind
    amount_cents: int
    is_sent_by_staff: bool


class OrderDetail(OrderSummary):
    version: int
    buyer_id: UUID
    vehicle_id: UUID
    trade_offer_id: UUID | None
    finance_quote_id: UUID | None
    address: Address | None
    trade: TradeIn | None
    finance_quote: QuoteTerms | None
    deposit_cents: int
    balance_cents: int
    was_deposit_declined: bool
    transfer_instructions: str | None
    payments: list[LedgerLine]
    events: list[OrderEventLine]
    next_step: OrderNextStep | None
    allowed_actions: list[OrderAction]
    has_bill_of_sale: bool
    documents: list[OrderDocument]
    delivered_at: datetime | None
    reading_unit: ReadingUnit
    refund_reading: int | None
    guarantee_days: int
    guarantee: OrderGuarantee | None
    refund: RefundFigures = Field(description="What a cancellation returns before delivery, or a refund after it.")
    outstanding_refunds: list[OutstandingRefund]


class StaffOrderDetail(OrderDetail):
    staff_actions: list[StaffOrderAction]
    emails_by_user_id: dict[UUID, str] = Field(description="The buyer and the actor of each event.")
