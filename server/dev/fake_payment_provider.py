"""A payment provider that keeps its state in files, so that the API and the worker see the same payments."""

import asyncio
from enum import StrEnum
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel

from kickstand.core.payment_provider import (
    BankDetails,
    BankDetailsRejectedError,
    Card,
    PaymentProviderUnreachableError,
    PaymentResult,
    PaymentStatus,
)

APPROVED_CARD_NUMBER = "4242424242424242"
DECLINED_CARD_NUMBER = "4000000000000002"
SLOW_DELAY_SECONDS = 4


class PaymentBehavior(StrEnum):
    NORMAL = "normal"
    SLOW = "slow"
    UNREACHABLE = "unreachable"
    REFUSING = "refusing"
    TIMEOUT_BEFORE_PAYMENT = "timeout_before_payment"
    TIMEOUT_AFTER_PAYMENT = "timeout_after_payment"


class FakePayment(BaseModel):
    operation: str
    amount_cents: int
    result: PaymentResult


class FakePaymentProvider:
    def __init__(self, data_directory: Path) -> None:
        self._behavior_path = data_directory / "payment_behavior"
        self._payment_directory = data_directory / "payments"
        self._payment_directory.mkdir(parents=True, exist_ok=True)

    def set_behavior(self, behavior: PaymentBehavior) -> None:
        self._write_atomically(self._behavior_path, behavior)

    def list_succeeded_payments(self) -> list[FakePayment]:
        payments = [FakePayment.model_validate_json(path.read_text()) for path in self._payment_directory.iterdir()]
        return [payment for payment in payments if payment.result.status == PaymentStatus.SUCCEEDED]

    async def charge_deposit(self, *, idempotency_key: str, amount_cents: int, card: Card) -> PaymentResult:
        is_declined = card.number == DECLINED_CARD_NUMBER
        return await self._process_payment("charge", idempotency_key, amount_cents, is_declined=is_declined)

    async def refund_payment(self, *, idempotency_key: str, amount_cents: int, payment_ref: str) -> PaymentResult:
        return await self._process_payment("refund", idempotency_key, amount_cents)

    async def send_payout(self, *, idempotency_key: str, amount_cents: int, bank_token: str) -> PaymentResult:
        return await self._process_payment("payout", idempotency_key, amount_cents)

    async def tokenise_bank_details(self, bank_details: BankDetails) -> str:
        if await self._connect() == PaymentBehavior.REFUSING:
            raise BankDetailsRejectedError
        return f"bank_{uuid4().hex}"

    async def get_payment_status(self, idempotency_key: str) -> PaymentResult:
        await self._connect()
        return self._read_result(idempotency_key) or PaymentResult(PaymentStatus.NOT_RECEIVED)

    async def _connect(self) -> PaymentBehavior:
        path = self._behavior_path
        behavior = PaymentBehavior(path.read_text()) if path.exists() else PaymentBehavior.NORMAL
        if behavior == PaymentBehavior.UNREACHABLE:
            raise PaymentProviderUnreachableError
        if behavior == PaymentBehavior.SLOW:
            await asyncio.sleep(SLOW_DELAY_SECONDS)
        return behavior

    async def _process_payment(
        self, operation: str, idempotency_key: str, amount_cents: int, *, is_declined: bool = False
    ) -> PaymentResult:
        behavior = await self._connect()
        if behavior == PaymentBehavior.TIMEOUT_BEFORE_PAYMENT:
            raise TimeoutError
        result = self._read_result(idempotency_key)
        if result is None:
            is_refused = is_declined or behavior == PaymentBehavior.REFUSING
            status = PaymentStatus.DECLINED if is_refused else PaymentStatus.SUCCEEDED
            result = PaymentResult(status, f"{operation}_{uuid4().hex}")
            payment = FakePayment(operation=operation, amount_cents=amount_cents, result=result)
            self._write_atomically(self._payment_directory / idempotency_key, payment.model_dump_json())
        if behavior == PaymentBehavior.TIMEOUT_AFTER_PAYMENT:
            raise TimeoutError
        return result

    def _read_result(self, idempotency_key: str) -> PaymentResult | None:
        path = self._payment_directory / idempotency_key
        return FakePayment.model_validate_json(path.read_text()).result if path.exists() else None

    def _write_atomically(self, path: Path, content: str) -> None:
        temporary_path = self._payment_directory.with_name(f"{uuid4().hex}.tmp")
        temporary_path.write_text(content)
        temporary_path.replace(path)
