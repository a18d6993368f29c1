from typing import Protocol


class PaymentProvider(Protocol):
    pass
