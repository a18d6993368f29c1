from typing import Protocol


class LenderProvider(Protocol):
    pass
