from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, String, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from kickstand.core.models import Record, build_enum_type, build_trigram_index
from kickstand.vehicles.models import VehicleDescription


class OfferKind(StrEnum):
    SELL = "sell"
    TRADE = "trade"


class OfferStatus(StrEnum):
    SUBMITTED = "submitted"
    OFFERED = "offered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    INSPECTING = "inspecting"
    PAID = "paid"
    APPLIED = "applied"
    CANCELLED = "cancelled"


class OfferCancellationReason(StrEnum):
    NO_OFFER = "no_offer"
    WITHDRAWN = "withdrawn"
    REJECTED = "rejected"


class DamageType(StrEnum):
    SCRATCHES = "scratches"
    DENTS_OR_CRACKS = "dents_or_cracks"
    RUST = "rust"
    WORN_TIRES = "worn_tires"
    TORN_SEAT = "torn_seat"
    LEAKS = "leaks"
    ENGINE = "engine"
    ELECTRICAL = "electrical"
    CRASH = "crash"


class PayoutKind(StrEnum):
    SALE_PROCEEDS = "sale_proceeds"
    TRADE_EXCESS = "trade_excess"
    TRADE_CREDIT = "trade_credit"
    LIEN_PAYOFF = "lien_payoff"
    SHORTFALL_REFUND = "shortfall_refund"


class PayoutStatus(StrEnum):
    SCHEDULED = "scheduled"
    CONFIRMING = "confirming"
    SENT = "sent"
    FAILED = "failed"


# The provider deposits these in the seller's account. Staff send the other kinds and record them.
DEPOSIT_KINDS = {PayoutKind.SALE_PROCEEDS, PayoutKind.TRADE_EXCESS, PayoutKind.TRADE_CREDIT}

OPEN_VIN_INDEX = "uq_offer_requests_open_vin"
IS_OPEN = text("status IN ('submitted', 'offered', 'accepted', 'inspecting', 'applied') AND collected_at IS NULL")


class OfferRequest(VehicleDescription, Record, table=True):
    __tablename__ = "offer_requests"
    __table_args__ = (
        # The target of the foreign key that ties an order's trade-in to its buyer.
        UniqueConstraint("id", "user_id"),
        Index(OPEN_VIN_INDEX, "user_id", "vin", unique=True, postgresql_where=IS_OPEN),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "created_at"),
        build_trigram_index("offer_requests", "vin"),
        Index(None, "offer_expires_at", postgresql_where=text("status = 'offered'")),
        Index(None, "credit_expires_at", postgresql_where=text("status = 'accepted'")),
    )

    user_id: UUID = Field(foreign_key="profiles.id")
    kind: OfferKind = Field(sa_type=build_enum_type(OfferKind))
    status: OfferStatus = Field(default=OfferStatus.SUBMITTED, sa_type=build_enum_type(OfferStatus))
    zip: str
    known_damage: list[str] = Field(sa_type=ARRAY(String))
    damage_notes: str
    has_lien: bool
    lienholder_name: str | None
    lien_payoff_cents: int
    response_due_at: datetime

    offer_cents: int | None = None
    offer_expires_at: datetime | None = None
    deductions: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    credit_expires_at: datetime | None = None
    has_used_credit_extension: bool = False
    cancellation_reason: OfferCancellationReason | None = Field(
        default=None, sa_type=build_enum_type(OfferCancellationReason)
    )
    cancellation_note: str = ""

    payout_ref: str | None = None
    payout_account_last_four: str | None = None
    pickup_address: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    # The pages of the title, or with a lien those of the payoff letter.
    doc_keys: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    identity_doc_keys: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    collected_at: datetime | None = None


class OfferEvent(Record, table=True):
    """One change of status. `actor_id` is null for a job."""

    __tablename__ = "offer_events"

    offer_id: UUID = Field(foreign_key="offer_requests.id", index=True)
    actor_id: UUID | None = Field(foreign_key="profiles.id")
    status: OfferStatus = Field(sa_type=build_enum_type(OfferStatus))
    offer_cents: int | None


class Payout(Record, table=True):
    """An amount that the operator owes on an offer. The ledger records it once it is sent."""

    __tablename__ = "payouts"
    __table_args__ = (
        UniqueConstraint("offer_id", "kind"),
        Index(None, "send_on", postgresql_where=text("status <> 'sent'")),
    )

    offer_id: UUID = Field(foreign_key="offer_requests.id")
    kind: PayoutKind = Field(sa_type=build_enum_type(PayoutKind))
    status: PayoutStatus = Field(default=PayoutStatus.SCHEDULED, sa_type=build_enum_type(PayoutStatus))
    amount_cents: int
    send_on: date
