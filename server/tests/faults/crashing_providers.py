"""Providers for an API process that exits, without any cleanup, right after a card is charged."""

import os
from pathlib import Path

from dev.fake_lender_provider import FakeLenderProvider
from dev.fake_payment_provider import FakePaymentProvider
from kickstand.core.providers import Providers


class CrashingPaymentProvider(FakePaymentProvider):
    async def charge_deposit(self, **arguments):
        await super().charge_deposit(**arguments)
        os._exit(1)


def create_providers():
    data_directory = Path(os.environ["PROVIDER_DATA_DIRECTORY"])
    return Providers(payments=CrashingPaymentProvider(data_directory), lenders=FakeLenderProvider())
