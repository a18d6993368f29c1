"""The external services that the operator supplies."""

from dataclasses import dataclass
from pkgutil import resolve_name

from kickstand.core.lender_provider import LenderProvider
from kickstand.core.payment_provider import PaymentProvider
from kickstand.core.settings import Settings


@dataclass(frozen=True)
class Providers:
    payments: PaymentProvider
    lenders: LenderProvider


def load_providers(settings: Settings) -> Providers:
    providers: Providers = resolve_name(settings.providers_factory)()
    return providers
