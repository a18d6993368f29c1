from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kickstand.core.pagination import Page, PageQuery
from kickstand.core.schemas import RequestModel, ResponseModel, reject_nul_character
from kickstand.offers.schemas import OfferSummary
from kickstand.orders.schemas import OrderSummary
from kickstand.vehicles.schemas import VehicleSummary


class WorkCategory(StrEnum):
    PRICING = "pricing"
    PAYOUTS = "payouts"
    MESSAGES = "messages"
    FINANCE = "finance"
    BALANCES = "balances"
    DELIVERIES = "deliveries"
    REFUNDS = "refunds"
    TITLES = "titles"
    INTAKE = "intake"


class WorkKind(StrEnum):
    PRICE_SALE = "price_sale"
    PRICE_TRADE = "price_trade"
    REVISE_TRADE = "revise_trade"
    INSPECT_SALE = "inspect_sale"
    SEND_LIEN_PAYOFF = "send_lien_payoff"
    RESOLVE_FAILED_PAYOUT = "resolve_failed_payout"
    ANSWER_MESSAGE = "answer_message"
    RECORD_LOAN_DECISION = "record_loan_decision"
    RECORD_FUNDING = "record_funding"
    COLLECT_BALANCE = "collect_balance"
    COLLECT_SHORTFALL = "collect_shortfall"
    COLLECT_TRADE_PAPERWORK = "collect_trade_paperwork"
    START_PAPERWORK = "start_paperwork"
    SCHEDULE_DELIVERY = "schedule_delivery"
    DELIVER = "deliver"
    REVIEW_REFUND = "review_refund"
    SEND_REFUND = "send_refund"
    SEND_TITLE = "send_title"
    TRACE_TITLE = "trace_title"
    START_PICKUP = "start_pickup"
    CREATE_LISTING = "create_listing"


KINDS_BY_CATEGORY = {
    WorkCategory.PRICING: [WorkKind.PRICE_SALE, WorkKind.PRICE_TRADE, WorkKind.REVISE_TRADE],
    WorkCategory.PAYOUTS: [WorkKind.INSPECT_SALE, WorkKind.SEND_LIEN_PAYOFF, WorkKind.RESOLVE_FAILED_PAYOUT],
    WorkCategory.MESSAGES: [WorkKind.ANSWER_MESSAGE],
    WorkCategory.FINANCE: [WorkKind.RECORD_LOAN_DECISION, WorkKind.RECORD_FUNDING],
    WorkCategory.BALANCES: [WorkKind.COLLECT_BALANCE, WorkKind.COLLECT_SHORTFALL],
    WorkCategory.DELIVERIES: [
        WorkKind.COLLECT_TRADE_PAPERWORK,
        WorkKind.START_PAPERWORK,
        WorkKind.SCHEDULE_DELIVERY,
        WorkKind.DELIVER,
    ],
    WorkCategory.REFUNDS: [WorkKind.REVIEW_REFUND, WorkKind.SEND_REFUND],
    WorkCategory.TITLES: [WorkKind.SEND_TITLE, WorkKind.TRACE_TITLE],
    WorkCategory.INTAKE: [WorkKind.START_PICKUP, WorkKind.CREATE_LISTING],
}
CATEGORY_BY_KIND = {kind: category for category, kinds in KINDS_BY_CATEGORY.items() for kind in kinds}


class WorkTarget(StrEnum):
    OFFER = "offer"
    ORDER = "order"
    LOAN = "loan"
    THREAD = "thread"


class WorkItem(ResponseModel):
    kind: WorkKind
    target_type: WorkTarget = Field(description="The type of the record on which staff act.")
    target_id: UUID
    due_at: datetime
    vehicle_title: str
    photo_key: str | None
    is_photo_private: bool
    amount_cents: int | None = None
    id: str = Field(default_factory=lambda fields: f"{fields['kind']}:{fields['target_id']}")


class WorkQueueQuery(PageQuery):
    category: WorkCategory | None = None


class WorkCategoryCount(ResponseModel):
    category: WorkCategory
    item_count: int


class WorkQueuePage(Page[WorkItem]):
    counts: list[WorkCategoryCount] = Field(description="Every category, whichever one the request selects.")
    next_payout_cutoff_at: datetime


class RecordSearchQuery(RequestModel):
    search_query: Annotated[str, Field(min_length=3, max_length=100), AfterValidator(reject_nul_character)]


class RecordSearchResults(ResponseModel):
    orders: list[OrderSummary]
    offers: list[OfferSummary]
    vehicles: list[VehicleSummary]
    has_more: bool
