"""The interface to the operator's payment service."""

from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol

PAYMENT_TIMEOUT_SECONDS = 10


class PaymentProviderUnreachableError(Exception):
    """The request never reached the provider, so it moved no money. Any other exception leaves that unknown."""


class BankDetailsRejectedError(Exception):
    """The provider cannot pay this bank account."""


@dataclass(frozen=True)
class Card:
    number: str = field(repr=False)
    expiry_month: int
    expiry_year: int
    security_code: str = field(repr=False)


@dataclass(frozen=True)
class BankDetails:
    account_holder: str
    routing_number: str
    account_number: str = field(repr=False)


class PaymentStatus(StrEnum):
    SUCCEEDED = "succeeded"
    DECLINED = "declined"
    NOT_RECEIVED = "not_received"
    PENDING = "pending"


@dataclass(frozen=True)
class PaymentResult:
    status: PaymentStatus
    payment_ref: str | None = None


class PaymentProvider(Protocol):
    """A second call with the same `idempotency_key` must return the first result and move no money."""

    async def charge_deposit(self, *, idempotency_key: str, amount_cents: int, card: Card) -> PaymentResult: ...

    async def refund_payment(self, *, idempotency_key: str, amount_cents: int, payment_ref: str) -> PaymentResult: ...

    async def send_payout(self, *, idempotency_key: str, amount_cents: int, bank_token: str) -> PaymentResult: ...

    async def tokenise_bank_details(self, bank_details: BankDetails) -> str:
        """Return the token that `send_payout` takes, or raise BankDetailsRejectedError."""

    async def get_payment_status(self, idempotency_key: str) -> PaymentResult:
        """Return the result of an earlier call, with status NOT_RECEIVED if the provider has no record of it."""
