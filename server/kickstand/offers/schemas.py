import re
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator
from pydantic_core import PydanticCustomError

from kickstand.core.address import Address, ZipCode
from kickstand.core.errors import InvalidFieldError
from kickstand.core.pagination import PageQuery
from kickstand.core.schemas import (
    Cents,
    LongText,
    PositiveCents,
    RequestModel,
    ResponseModel,
    ShortText,
    remove_separators,
)
from kickstand.media.schemas import MediaKey
from kickstand.offers.models import (
    DamageType,
    OfferCancellationReason,
    OfferKind,
    OfferStatus,
    PayoutKind,
    PayoutStatus,
)
from kickstand.vehicles.models import VehicleType, VinFormat
from kickstand.vehicles.schemas import VehicleDescriptionInput

ROUTING_NUMBER_WEIGHTS = (3, 7, 1) * 3


def normalize_routing_number(value: str) -> str:
    digits = remove_separators(value)
    if not re.fullmatch(r"[0-9]{9}", digits):
        raise PydanticCustomError("routing_number_length", "value is not 9 digits")
    checksum = sum(int(digit) * weight for digit, weight in zip(digits, ROUTING_NUMBER_WEIGHTS, strict=True))
    if checksum == 0 or checksum % 10 != 0:
        raise PydanticCustomError("routing_number_checksum", "value fails the ABA checksum")
    return digits


def normalize_account_number(value: str) -> str:
    digits = remove_separators(value)
    if not re.fullmatch(r"[0-9]{5,17}", digits):
        raise PydanticCustomError("account_number_length", "value is not 5 to 17 digits")
    return digits


def reject_duplicates(values: list[str]) -> list[str]:
    if len(set(values)) != len(values):
        raise PydanticCustomError("duplicate_items", "list contains an item more than once")
    return values


UniqueMediaKeys = Annotated[list[MediaKey], AfterValidator(reject_duplicates)]


class OfferCreate(VehicleDescriptionInput):
    kind: OfferKind
    zip: ZipCode
    known_damage: list[DamageType] = Field(default=[], max_length=len(DamageType))
    damage_notes: LongText = ""
    has_lien: bool = False
    lienholder_name: ShortText | None = None
    lien_payoff_cents: Cents = 0
    photo_keys: UniqueMediaKeys = Field(min_length=4, max_length=12)

    @model_validator(mode="after")
    def validate_lien(self) -> Self:
        if not self.has_lien:
            self.lienholder_name, self.lien_payoff_cents = None, 0
        elif self.lienholder_name is None:
            raise InvalidFieldError("lienholder_name", "missing", "has_lien=true needs lienholder_name")
        elif self.lien_payoff_cents == 0:
            raise InvalidFieldError("lien_payoff_cents", "missing", "has_lien=true needs lien_payoff_cents above 0")
        return self


class OfferAcceptance(RequestModel):
    expected_offer_cents: PositiveCents


class BankAccountInput(RequestModel):
    """Passed to the payment provider. Only its token and the last four digits are stored."""

    account_holder: ShortText
    routing_number: Annotated[str, Field(max_length=20), AfterValidator(normalize_routing_number)]
    account_number: Annotated[str, Field(max_length=30, repr=False), AfterValidator(normalize_account_number)]


class OfferDocumentsInput(RequestModel):
    doc_keys: UniqueMediaKeys = Field(min_length=1, max_length=4, description="The title, or the payoff letter.")
    identity_doc_keys: UniqueMediaKeys = Field(min_length=1, max_length=2)


class OfferPriceInput(RequestModel):
    offer_cents: PositiveCents
    lien_payoff_cents: Cents | None = Field(default=None, description="Replaces the seller's figure.")
    offer_expires_at: AwareDatetime | None = None


class DeductionInput(RequestModel):
    damage_type: DamageType | None = Field(description="Null for a difference that is not damage, such as mileage.")
    description: ShortText
    amount_cents: PositiveCents
    photo_keys: UniqueMediaKeys = Field(min_length=1, max_length=4)


class OfferRevisionInput(RequestModel):
    deductions: list[DeductionInput] = Field(min_length=1, max_length=10)


class OfferNoteInput(RequestModel):
    note: Annotated[LongText, Field(min_length=1)]


class ShortfallInput(RequestModel):
    amount_cents: PositiveCents


class PayoutRecordInput(RequestModel):
    reference: ShortText


class OfferQuery(PageQuery):
    is_usable_trade: bool = Field(default=False, description="Only the trade credits that checkout can apply now.")
    open_vin: str | None = Field(default=None, pattern=r"^[A-Z0-9]{5,17}$", description="Only this VIN's open request.")


class OfferQueue(StrEnum):
    PRICING = "pricing"
    PICKUP = "pickup"
    PAYOUTS = "payouts"
    ALL = "all"


class OfferQueueQuery(PageQuery):
    queue: OfferQueue = OfferQueue.PRICING


class SellerOfferAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    WITHDRAW = "withdraw"
    SET_BANK_ACCOUNT = "set_bank_account"
    SET_PICKUP_ADDRESS = "set_pickup_address"
    SET_DOCUMENTS = "set_documents"
    GET_BILL_OF_SALE = "get_bill_of_sale"


class StaffOfferAction(StrEnum):
    PRICE = "price"
    REFUSE = "refuse"
    REQUEST_DOCUMENTS = "request_documents"
    RECORD_SHORTFALL = "record_shortfall"
    START_PICKUP = "start_pickup"
    PASS_INSPECTION = "pass_inspection"  # noqa: S105 - not a password
    REVISE = "revise"
    REJECT = "reject"


class OfferRequirement(StrEnum):
    BANK_ACCOUNT = "bank_account"
    PICKUP_ADDRESS = "pickup_address"
    DOCUMENTS = "documents"
    SHORTFALL = "shortfall"


class OfferProceeds(ResponseModel):
    """For a trade, `seller_payout_cents` is the equity and `shortfall_cents` is the negative equity."""

    offer_cents: int
    lien_payoff_cents: int
    seller_payout_cents: int
    shortfall_cents: int


class OfferSummary(ResponseModel):
    id: UUID
    created_at: datetime
    kind: OfferKind
    status: OfferStatus
    type: VehicleType
    year: int
    make: str
    model: str
    mileage: int | None
    engine_hours: int | None
    photo_keys: list[str]
    offer_cents: int | None
    proceeds: OfferProceeds | None
    deadline: datetime | None = Field(description="When the offer or the trade credit expires, while it is valid.")
    is_revised: bool
    cancellation_reason: OfferCancellationReason | None
    collected_at: datetime | None


class DeductionDetail(ResponseModel):
    damage_type: DamageType | None
    description: str
    amount_cents: int
    photo_keys: list[str]


class PayoutDetail(ResponseModel):
    id: UUID
    kind: PayoutKind
    status: PayoutStatus
    amount_cents: int
    send_on: date


class OfferRecord(OfferSummary):
    vin: str
    vin_format: VinFormat
    condition: int
    zip: str
    known_damage: list[DamageType]
    damage_notes: str
    has_lien: bool
    lienholder_name: str | None
    lien_payoff_cents: int
    offer_expires_at: datetime | None
    deductions: list[DeductionDetail]
    cancellation_note: str
    payout_account_last_four: str | None
    pickup_address: Address | None
    doc_keys: list[str]
    identity_doc_keys: list[str]
    pdf_keys: list[str] = Field(description="The document keys that are PDFs. The others are images.")
    missing_requirements: list[OfferRequirement]
    shortfall_due_cents: int
    payouts: list[PayoutDetail]
    next_payout_date: date = Field(description="The day that a payout confirmed now would be sent.")


class OfferDetail(OfferRecord):
    allowed_actions: list[SellerOfferAction]
    staff_open_at: datetime | None = Field(description="Set outside business hours.")
    transfer_instructions: str | None = Field(description="Set while a lien shortfall is due.")


class OfferQueueItem(OfferSummary):
    vin_format: VinFormat
    response_due_at: datetime


class OfferHistoryEntry(ResponseModel):
    created_at: datetime
    status: OfferStatus
    offer_cents: int | None
    actor_email: str | None


class StaffOfferDetail(OfferRecord):
    allowed_actions: list[StaffOfferAction]
    recordable_payout_ids: list[UUID] = Field(description="The payouts that staff have yet to send and record.")
    has_bill_of_sale: bool
    response_due_at: datetime
    seller_name: str
    seller_email: str
    history: list[OfferHistoryEntry]
