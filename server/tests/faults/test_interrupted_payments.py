"""The API loses its process, its database or its provider while money moves."""

import asyncio

import pytest
from httpx2 import AsyncClient, TransportError

from benchmarks.api_process import run_api_process
from dev.fake_payment_provider import PaymentBehavior
from kickstand.payments import attempts
from tests.helpers import read_error, read_json
from tests.orders.factories import create_paid_order, get_order, list_payments, post_cancellation, post_deposit

DEPOSIT = ("card_deposit", 50_000)
REFUND = ("card_refund", 50_000)


@pytest.fixture
def drop_connections_after(providers, drop_connections, monkeypatch):
    def patch_operation(operation_name):
        operation = getattr(providers.payments, operation_name)

        async def call_and_drop_connections(**arguments):
            result = await operation(**arguments)
            drop_connections()
            return result

        monkeypatch.setattr(providers.payments, operation_name, call_and_drop_connections)

    return patch_operation


async def test_charge_is_recorded_once_after_the_api_is_killed(
    rider, order, database_url, tmp_path, run_worker, list_provider_operations
):
    environment = {
        "PROVIDERS_FACTORY": "tests.faults.crashing_providers:create_providers",
        "PROVIDER_DATA_DIRECTORY": str(tmp_path),
    }
    with run_api_process(database_url, **environment) as api, pytest.raises(TransportError):
        async with AsyncClient(base_url=api.url, headers=rider.headers, timeout=60) as client:
            await post_deposit(client, order)

    assert read_error(await post_deposit(rider, order)) == (409, "payment_in_progress")
    await run_worker()

    order = await get_order(rider, order)
    assert (order["status"], list_payments(order), list_provider_operations()) == ("paid", [DEPOSIT], ["charge"])


async def test_charge_is_recorded_once_after_the_connections_drop(
    rider, order, drop_connections_after, run_worker, list_provider_operations
):
    drop_connections_after("charge_deposit")

    assert read_error(await post_deposit(rider, order)) == (503, "database_unavailable")
    await run_worker()

    order = await get_order(rider, order)
    assert (order["status"], list_payments(order), list_provider_operations()) == ("paid", [DEPOSIT], ["charge"])


async def test_refund_is_recorded_once_after_the_connections_drop(
    rider, staff, drop_connections_after, run_worker, list_provider_operations
):
    order = await create_paid_order(rider, staff)
    drop_connections_after("refund_payment")

    assert read_error(await post_cancellation(rider, order)) == (503, "database_unavailable")
    await run_worker()

    assert list_payments(await get_order(rider, order)) == [DEPOSIT, REFUND]
    assert list_provider_operations() == ["charge", "refund"]


async def test_provider_slower_than_the_timeout_leaves_the_order_payable(
    rider, order, providers, monkeypatch, run_worker, list_provider_operations
):
    providers.payments.set_behavior(PaymentBehavior.SLOW)
    with monkeypatch.context() as patch:
        patch.setattr(attempts, "PAYMENT_TIMEOUT_SECONDS", 0.01)
        assert read_json(await post_deposit(rider, order))["next_step"]["kind"] == "confirm_payment"
    providers.payments.set_behavior(PaymentBehavior.NORMAL)

    await run_worker()

    assert list_payments(read_json(await post_deposit(rider, order))) == [DEPOSIT]
    assert list_provider_operations() == ["charge"]


async def test_double_tap_on_pay_charges_once(rider, order, list_provider_operations):
    responses = await asyncio.gather(*(post_deposit(rider, order, "same-key") for _ in range(2)))

    assert [response.status_code for response in responses] == [200, 200]
    assert list_provider_operations() == ["charge"]


async def test_double_tap_on_cancel_refunds_once(rider, staff, list_provider_operations):
    order = await create_paid_order(rider, staff)

    await asyncio.gather(post_cancellation(rider, order), post_cancellation(rider, order))

    assert list_payments(await get_order(rider, order)) == [DEPOSIT, REFUND]
    assert list_provider_operations() == ["charge", "refund"]
