from pathlib import Path

from dev.fake_lender_provider import FakeLenderProvider
from dev.fake_payment_provider import FakePaymentProvider
from dev.settings import get_data_directory, get_database_url
from kickstand.core.providers import Providers


def create_fake_providers(data_directory: Path | None = None) -> Providers:
    data_directory = data_directory or get_data_directory(get_database_url())
    return Providers(payments=FakePaymentProvider(data_directory), lenders=FakeLenderProvider())
